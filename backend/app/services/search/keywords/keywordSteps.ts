// A keyword is a row of atoms: its words in kanji, its kana, its letters. A step matches the atoms between two points
// with some terms of the index, and a listing matches where its terms make steps from the first point to the last. So
// words need no spaces between them, come in any order, and may leave words of the name out.
import { wordsOf } from './analyser';
import { beginsEnglishWord, FILLER_WORDS, GENERAL_WORDS, translatedKeys } from './commonWords';
import { fitOf, type Piece, type Spelling } from './fit';
import type { Lexicon } from './lexicon';
import { romajiKeys, unfinishedRomajiKeys } from './romaji';
import { hasKanji, keyOf, runsOf, type Run } from './spelling';
import { MAX_KEY_LENGTH, type TermKey } from './termKeys';

export interface Step<Term> {
  from: number;
  to: number;
  /** How well each term fits, from 0 to 1. Null lets every listing pass. */
  fits: Map<Term, number> | null;
  /** The part of its run that the step covers. */
  share: number;
}

export type LexiconOf<Term> = Lexicon<TermKey & { term: Term }>;

interface Atom {
  written: string;
  readings: string[];
}

/** Looking for slips costs more than an exact search, so it is done for keywords of a name's length only. */
const MAX_ATOMS_WITH_SLIPS = 40;

function atomsOf({ script, text }: Run): Atom[] {
  const atomOf = (written: string) => ({ written, readings: [written] });
  if (script === 'latin') return [...text].map(atomOf);
  if (script !== 'japanese') return [atomOf(text)];
  return wordsOf(text).flatMap((word) =>
    hasKanji(word.written)
      ? word
      : (word.written.match(/.[ーァィゥェォャュョぁぃぅぇぉゃゅょ]*/g) ?? []).map(atomOf),
  );
}

function spellingsOf(script: Run['script'], atoms: Atom[], mayBeUnfinished: boolean): Spelling[] {
  const text = atoms.map(({ written }) => written).join('');
  const spelt = (form: Spelling['form'], keys: string[]) => keys.map((key) => ({ form, key }));
  if (script === 'latin') {
    return [
      { form: 'letters', key: text },
      ...spelt('letters', mayBeUnfinished ? unfinishedRomajiKeys(text) : romajiKeys(text)),
      ...spelt('translation', translatedKeys(text, mayBeUnfinished)),
    ];
  }
  if (script !== 'japanese') return [{ form: 'number', key: text }];
  if (!hasKanji(text)) return [{ form: 'kana', key: keyOf(text) }];

  const readRest = atoms.slice(1).map(({ readings }) => readings[0]);
  const readings = (atoms[0]?.readings ?? []).map((reading) => keyOf(reading + readRest.join('')));
  const isAllKanji = atoms.every(({ written }) => hasKanji(written));
  return [
    { form: 'kanji', key: keyOf(text) },
    ...spelt(isAllKanji ? 'kanjiReading' : 'mixedReading', readings),
  ];
}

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
    private readonly lexicon: LexiconOf<Term>,
    private readonly allowsSlips: boolean,
  ) {}

  addRun(run: Run, { isLastRun, maySkip }: { isLastRun: boolean; maySkip: boolean }): void {
    const atoms = atomsOf(run);
    const start = this.end;
    this.end += atoms.length;
    if (maySkip) this.steps.push({ from: start, to: this.end, fits: null, share: 0 });

    const isRunKnown = spellingsOf(run.script, atoms, true).some(({ key }) => this.lexicon.has(key));
    const reached = new Set([0]);
    for (let from = 0; from < atoms.length; from += 1) {
      const last = Math.min(atoms.length, from + MAX_KEY_LENGTH);
      for (let to = from + 1; reached.has(from) && to <= last; to += 1) {
        const pieceAtoms = atoms.slice(from, to);
        const text = pieceAtoms.map(({ written }) => written).join('');
        const endsRun = to === atoms.length;
        const piece = { text, isWholeRun: endsRun && from === 0, endsRun, isLastRun, isRunKnown };
        const spellings = spellingsOf(run.script, pieceAtoms, endsRun);

        const step = { from: start + from, to: start + to, share: text.length / run.text.length };
        const fits = this.fitsOf(piece, spellings);
        const mayDrop = FILLER_WORDS.has(keyOf(text)) || (this.allowsSlips && GENERAL_WORDS.has(keyOf(text)));
        const isWord = piece.isWholeRun || text.length > 3 || hasKanji(run.text);
        if (fits.size > 0) this.steps.push({ ...step, fits });
        if (mayDrop && isWord) this.steps.push({ ...step, fits: null });
        if (fits.size > 0 || (mayDrop && isWord)) reached.add(to);
        if (!this.mayGoOn(run, text, spellings)) break;
      }
    }
  }

  /** Whether a longer piece from the same point could still match. */
  private mayGoOn({ script }: Run, text: string, spellings: Spelling[]): boolean {
    if (this.allowsSlips || text.length < 4) return true;
    if (spellings.some(({ key }) => this.lexicon.has(key))) return true;
    if (script !== 'latin') return false;
    return beginsEnglishWord(text) || unfinishedRomajiKeys(text).some((key) => this.lexicon.has(key));
  }

  private fitsOf(piece: Piece, exact: Spelling[]): Map<Term, number> {
    const fits = new Map<Term, number>();
    for (const spelling of this.allowsSlips ? [...exact, ...this.slipsOf(piece, exact)] : exact) {
      for (const entry of spelling.key ? this.lexicon.startingWith(spelling.key) : []) {
        const fit = fitOf(piece, spelling, entry);
        if (fit > (fits.get(entry.term) ?? 0)) fits.set(entry.term, fit);
      }
    }
    return fits;
  }

  /** The keys one slip away, and for kanji their reading itself: the wrong conversion of the right sound. */
  private slipsOf({ isWholeRun }: Piece, spellings: Spelling[]): Spelling[] {
    return spellings.flatMap(({ form, key }) => {
      if (form === 'number' || form === 'translation') return [];
      const isReading = form === 'kanjiReading' || form === 'mixedReading';
      const isLatin = /^[a-z]/.test(key);
      const shortest = (isLatin ? 4 : 3) + Number(!isWholeRun || isReading);
      const slips = key.length >= shortest ? this.lexicon.oneSlipFrom(key) : [];
      return [...(isReading ? [key] : []), ...slips].map((slip): Spelling => ({ form: 'slip', key: slip }));
    });
  }
}

/** The steps that lie on some way through the keyword, in order, and the point at which it ends. */
export function stepsThrough<Term>(keyword: string, lexicon: LexiconOf<Term>, allowsSlips: boolean) {
  const runs = runsOf(keyword);
  const atomCount = runs.reduce((count, { text }) => count + text.length, 0);
  const finder = new StepFinder(lexicon, allowsSlips && atomCount <= MAX_ATOMS_WITH_SLIPS);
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
