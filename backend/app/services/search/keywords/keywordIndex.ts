import { seriesOfName } from '@domain/series';
import { stepsThrough, type Step } from './keywordSteps';
import { runsOf } from './spelling';
import { termKeysOf } from './termKeys';
import { Vocabulary } from './vocabulary';

type Text = string | null;

/** What a keyword can find a listing by. */
export interface ListingTexts {
  name: string;
  /** The editor's reading of the name. */
  reading: Text;
  englishName: Text;
  otherNames: Text[];
  places: Text[];
  details: Text[];
}

const NAME = { weight: 1, matchesInsideWords: true, usesAnalyserReadings: true, isTranslation: false };
const ROLES = {
  name: NAME,
  nameWithReading: { ...NAME, usesAnalyserReadings: false },
  englishName: { ...NAME, isTranslation: true },
  place: { ...NAME, weight: 0.55, matchesInsideWords: false, isTranslation: true },
  detail: { ...NAME, weight: 0.35, matchesInsideWords: false },
};
type Role = keyof typeof ROLES;

/** One run of text in one role, and the slots of the listings that have it. */
interface Term {
  weight: number;
  slots: number[];
}

/** Every listing starts from this score, which means that nothing of it has matched yet. */
export const NO_MATCH = 1;
/** A keyword that matches in one piece beats the same in two. */
const COST_OF_A_PIECE = 0.02;
/** Of two names that match equally, the keyword is more of the shorter. */
const COST_OF_A_NAME_CHARACTER = 0.0005;
const LONGEST_NAME_COUNTED = 60;

export class KeywordIndex {
  private readonly vocabulary = new Vocabulary<Term>();
  private readonly terms: Record<Role, Map<string, Term>> = {
    name: new Map(),
    nameWithReading: new Map(),
    englishName: new Map(),
    place: new Map(),
    detail: new Map(),
  };
  private readonly nameCosts: number[] = [];

  /** Gives the listing the next slot. */
  add({ name, reading, englishName, otherNames, places, details }: ListingTexts): void {
    const slot = this.nameCosts.length;
    const nameLength = Math.min(seriesOfName(name).length, LONGEST_NAME_COUNTED);
    this.nameCosts.push(nameLength * COST_OF_A_NAME_CHARACTER);
    this.addTexts(slot, reading ? 'nameWithReading' : 'name', [name]);
    this.addTexts(slot, 'name', [reading, ...otherNames]);
    this.addTexts(slot, 'englishName', [englishName]);
    this.addTexts(slot, 'place', places);
    this.addTexts(slot, 'detail', details);
  }

  settle(): void {
    this.vocabulary.settle();
  }

  /** A score for each slot, above NO_MATCH where the listing matches; undefined where none can. */
  scores(keyword: string, { allowsSlips }: { allowsSlips: boolean }): Float32Array | undefined {
    if (this.nameCosts.length === 0) return undefined;
    const { steps, end } = stepsThrough(keyword, this.vocabulary, allowsSlips);
    if (!steps.some(({ fits }) => fits)) return undefined;
    const scoresAt = new Map([[0, new Float32Array(this.nameCosts.length).fill(NO_MATCH)]]);
    for (const step of steps) {
      const before = scoresAt.get(step.from);
      if (!before) continue;
      const after = scoresAt.get(step.to) ?? new Float32Array(before.length);
      scoresAt.set(step.to, after);
      this.take(step, before, after);
    }
    return scoresAt.get(end);
  }

  private take({ fits, share }: Step<Term>, before: Float32Array, after: Float32Array): void {
    if (!fits) {
      for (let slot = 0; slot < before.length; slot += 1) {
        const score = before[slot] ?? 0;
        if (score > (after[slot] ?? 0)) after[slot] = score;
      }
      return;
    }
    const { nameCosts } = this;
    for (const [{ weight, slots }, fit] of fits.byTerm) {
      const gain = Math.max(share * weight * fit - COST_OF_A_PIECE, COST_OF_A_PIECE);
      const nameShare = weight === NAME.weight ? gain : 0;
      for (const slot of slots) {
        const reached = before[slot] ?? 0;
        if (reached === 0) continue;
        const score = reached + gain - nameShare * (nameCosts[slot] ?? 0);
        if (score > (after[slot] ?? 0)) after[slot] = score;
      }
    }
  }

  private addTexts(slot: number, role: Role, texts: Text[]): void {
    const terms = this.terms[role];
    for (const text of texts) {
      for (const run of text ? runsOf(text) : []) {
        let term = terms.get(run.text);
        if (!term) {
          terms.set(run.text, (term = { weight: ROLES[role].weight, slots: [] }));
          this.vocabulary.addTerm(term, termKeysOf(run, ROLES[role]));
        }
        if (term.slots.at(-1) !== slot) term.slots.push(slot);
      }
    }
  }
}
