import { remembered } from '@domain/remembered';
import { seriesOfName } from '@domain/series';
import { stepsThrough, type Steps } from './keywordSteps';
import { scoreSteps } from './scoring';
import { runsOf } from './spelling';
import type { Tally } from './tally';
import { termKeysOf } from './termKeys';
import type { Term } from './terms';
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

/** Of two names that match equally, the keyword is more of the shorter. */
const COST_OF_A_NAME_CHARACTER = 0.0005;
const LONGEST_NAME_COUNTED = 60;
const KEYWORDS_REMEMBERED = 500;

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
  private lastScored: Tally | undefined;
  /** One search tries its keyword in several ways. They are forgotten when a listing is added. */
  private steps: Record<'exact' | 'withSlips', (keyword: string) => Steps<Term>> | undefined;

  /** Gives the listing the next slot. */
  add({ name, reading, englishName, otherNames, places, details }: ListingTexts): void {
    const slot = this.nameCosts.length;
    this.steps = undefined;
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

  /** The slots that match, empty ones included. They and their scores last until the next call. */
  score(keyword: string, { allowsSlips = false, namesOnly = false }): Tally {
    this.steps ??= { exact: this.stepFinder(false), withSlips: this.stepFinder(true) };
    // With no listing the dictionary may not be loaded.
    const { steps, end } = this.steps[allowsSlips ? 'withSlips' : 'exact'](
      this.nameCosts.length > 0 ? keyword : '',
    );
    this.lastScored?.release();
    return (this.lastScored = scoreSteps(steps, end, { nameCosts: this.nameCosts, namesOnly }));
  }

  private stepFinder(allowsSlips: boolean) {
    return remembered((keyword) => stepsThrough(keyword, this.vocabulary, allowsSlips), KEYWORDS_REMEMBERED);
  }

  private addTexts(slot: number, role: Role, texts: Text[]): void {
    const terms = this.terms[role];
    for (const text of texts) {
      for (const run of text ? runsOf(text) : []) {
        let term = terms.get(run.text);
        if (!term) {
          const { weight } = ROLES[role];
          terms.set(run.text, (term = { weight, isName: weight === NAME.weight, slots: [] }));
          this.vocabulary.addTerm(term, termKeysOf(run, ROLES[role]));
        }
        if (term.slots.at(-1) !== slot) term.slots.push(slot);
      }
    }
  }
}
