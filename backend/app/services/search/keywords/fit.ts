// Whether a piece of a keyword may match a key that begins with it, and how well.
import type { TermKey } from './termKeys';

export interface Piece {
  text: string;
  isWholeRun: boolean;
  /** Such a piece may be a word that is not yet typed to its end. */
  endsRun: boolean;
  isLastRun: boolean;
  /** Some key begins with the whole of the piece's run. */
  isRunKnown: boolean;
}

/** One key that a piece stands for, and how it came from what was typed. */
export interface Spelling {
  key: string;
  form: 'kanji' | 'kana' | 'letters' | 'number' | 'kanjiReading' | 'mixedReading' | 'translation' | 'slip';
}

/** Text in kana shows no word boundaries, so this many kana in a row count as a word wherever they stand. */
const KANA_THAT_MAKE_A_WORD = 3;
/** From this length a slip may be in a word that is not typed to its end. */
const LONG_SLIP = 5;

const FORM_FITS: Record<Spelling['form'], number> = {
  kanji: 1,
  kana: 1,
  letters: 1,
  number: 1,
  kanjiReading: 0.95,
  mixedReading: 0.95,
  translation: 0.9,
  slip: 0.6,
};
const INSIDE_WORD_FIT = 0.7;
const UNFINISHED_WORD_FIT = 0.8;

function mayMatch(piece: Piece, { key, form }: Spelling, entry: TermKey, endsWord: boolean): boolean {
  const isKanaWord = entry.form === 'kana' && key.length >= KANA_THAT_MAKE_A_WORD;
  const isWord = isKanaWord || (entry.startsWord && endsWord && key.length > 1);
  switch (form) {
    case 'kanji':
      return true;
    case 'number':
      // 5 finds 50 only while it may still become 50.
      return piece.isLastRun || !/[\d.]/.test(entry.key.charAt(key.length));
    case 'kanjiReading':
      // 岡山 finds おかやま, but 仙台 does not find 川内.
      return isWord && entry.form !== 'reading';
    case 'mixedReading':
      return isWord || (entry.startsWord && piece.endsRun);
    case 'translation':
      return isKanaWord || endsWord || entry.startsWord;
    case 'slip':
      return (
        (entry.startsWord && endsWord && key.length > 1) ||
        ((entry.startsWord || isKanaWord) && key.length >= LONG_SLIP)
      );
    default: {
      // A run that is a word of the catalogue is not also read as another word and a stray character.
      const isTiny = key.length < (/^[a-z]/.test(key) ? 3 : 2) && !piece.isWholeRun;
      if (isTiny && piece.isRunKnown) return false;
      const mayStart = entry.startsWord || isKanaWord || (form === 'kana' && piece.isWholeRun);
      return mayStart && (endsWord || isKanaWord || piece.endsRun);
    }
  }
}

/** From 0, for no match, to 1, for whole words as they are written. */
export function fitOf(piece: Piece, spelling: Spelling, entry: TermKey): number {
  const endsWord = ((entry.wordEnds >>> spelling.key.length) & 1) === 1;
  if (!mayMatch(piece, spelling, entry, endsWord)) return 0;
  return (
    FORM_FITS[spelling.form] * (entry.startsWord ? 1 : INSIDE_WORD_FIT) * (endsWord ? 1 : UNFINISHED_WORD_FIT)
  );
}
