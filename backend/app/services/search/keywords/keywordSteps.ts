// A step matches the piece of a keyword between two points with some terms of the index, and a listing matches where
// its terms make steps from the first point to the last. So words need no spaces between them, come in any order,
// and may leave words of the name out.
import { sumOf } from '@domain/lists';
import { beginsEnglishWord, FILLER_WORDS, GENERAL_WORDS } from './commonWords';
import type { Placing } from './fit';
import { atomsOf, slipsOf, spellingsOf, textOf, type Spelling } from './pieces';
import { unfinishedRomajiKeys } from './romaji';
import { hasKanji, keyOf, runsOf, type Run } from './spelling';
import { MAX_KEY_LENGTH } from './termKeys';
import type { Fits, Vocabulary } from './vocabulary';

export interface Step<Term> {
  from: number;
  to: number;
  /** Null lets every listing pass. */
  fits: Fits<Term> | null;
  /** The part of its run that the step covers. */
  share: number;
}

/** Looking for slips costs more than an exact search, so it is done for keywords of a name's length only. */
const MAX_LENGTH_WITH_SLIPS = 40;
/** Shorter than this, kana or letters may be a common word by chance: the の of ながの. */
const SURE_WORD_LENGTH = 3;

/** An edition, a year still being typed, or the consonant that an input method shows before its kana. */
function isOptional(run: Run, before: Run | undefined, isLast: boolean): boolean {
  if (run.script === 'edition') return true;
  if (!isLast || !before) return false;
  if (run.script === 'digits') return /^2(0\d?)?$/.test(run.text);
  return before.script === 'japanese' && /^[b-df-hj-np-tv-z][yhs]?$/.test(run.text);
}

class StepFinder<Term> {
  readonly steps: Step<Term>[] = [];
  end = 0;

  constructor(
    private readonly vocabulary: Vocabulary<Term>,
    private readonly allowsSlips: boolean,
  ) {}

  addRun(run: Run, { isLastRun, maySkip }: { isLastRun: boolean; maySkip: boolean }): void {
    const atoms = atomsOf(run);
    const start = this.end;
    this.end += atoms.length;
    if (maySkip) this.steps.push({ from: start, to: this.end, fits: null, share: 0 });

    const isRunKnown = this.hasAny(spellingsOf(run.script, atoms, true));
    const reached = new Set([0]);
    for (const from of atoms.keys()) {
      const last = Math.min(atoms.length, from + MAX_KEY_LENGTH);
      for (let to = from + 1; reached.has(from) && to <= last; to += 1) {
        const piece = atoms.slice(from, to);
        const text = textOf(piece);
        const endsRun = to === atoms.length;
        const placing = { isWholeRun: endsRun && from === 0, endsRun, isLastRun, isRunKnown };
        const spellings = spellingsOf(run.script, piece, endsRun);

        const fits = this.fitsOf(placing, spellings);
        const isWord = placing.isWholeRun || text.length > SURE_WORD_LENGTH || hasKanji(run.text);
        for (const way of [...fits, ...(isWord && this.mayDrop(text) ? [null] : [])]) {
          this.steps.push({
            from: start + from,
            to: start + to,
            fits: way,
            share: text.length / run.text.length,
          });
          reached.add(to);
        }
        if (!this.mayGoOn(run, text, spellings)) break;
      }
    }
  }

  private hasAny(spellings: Spelling[]): boolean {
    return spellings.some(({ key }) => this.vocabulary.has(key));
  }

  private mayDrop(text: string): boolean {
    const key = keyOf(text);
    return FILLER_WORDS.has(key) || (this.allowsSlips && GENERAL_WORDS.has(key));
  }

  /** Whether a longer piece from the same point could still match. */
  private mayGoOn({ script }: Run, text: string, spellings: Spelling[]): boolean {
    if (this.allowsSlips || text.length <= SURE_WORD_LENGTH || this.hasAny(spellings)) return true;
    if (script !== 'latin') return false;
    return beginsEnglishWord(text) || unfinishedRomajiKeys(text).some((key) => this.vocabulary.has(key));
  }

  private fitsOf(placing: Placing, spellings: Spelling[]): Fits<Term>[] {
    const lookUp = (spelling: Spelling) => this.vocabulary.fitsOf(placing, spelling);
    const exact = spellings.map(lookUp);
    // A piece that is a whole word of the catalogue as it stands is taken to be meant.
    const maySlip = this.allowsSlips && exact.every(({ best }) => best < 1);
    const slips = maySlip
      ? slipsOf(spellings, placing.isWholeRun, (key) => this.vocabulary.oneSlipFrom(key))
      : [];
    return [...exact, ...slips.map(lookUp)].filter(({ best }) => best > 0);
  }
}

/** The steps that lie on some way through a keyword, in order, and the point at which it ends. */
export interface Steps<Term> {
  steps: Step<Term>[];
  end: number;
}

export function stepsThrough<Term>(
  keyword: string,
  vocabulary: Vocabulary<Term>,
  allowsSlips: boolean,
): Steps<Term> {
  const runs = runsOf(keyword);
  const length = sumOf(runs, ({ text }) => text.length);
  const finder = new StepFinder(vocabulary, allowsSlips && length <= MAX_LENGTH_WITH_SLIPS);
  runs.forEach((run, index) => {
    const isLastRun = index === runs.length - 1;
    finder.addRun(run, { isLastRun, maySkip: isOptional(run, runs[index - 1], isLastRun) });
  });

  const leadsToEnd = new Set([finder.end]);
  const steps = finder.steps
    .toReversed()
    .filter(({ from, to }) => leadsToEnd.has(to) && leadsToEnd.add(from));
  return { steps: steps.reverse(), end: finder.end };
}
