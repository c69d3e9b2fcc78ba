// Whether a piece of a keyword may match a key that begins with it, and how well.
import { GENERAL_WORDS } from './commonWords';
import type { Spelling } from './pieces';
import type { TermKey } from './termKeys';

/** Where a piece stands in its keyword. */
export interface Placing {
  isWholeRun: boolean;
  /** Such a piece may be a word that is not yet typed to its end. */
  endsRun: boolean;
  isLastRun: boolean;
  /** Some key begins with the whole of the piece's run. */
  isRunKnown: boolean;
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
  reading: 0.95,
  mixedReading: 0.95,
  translation: 0.9,
  otherReading: 0.85,
  slip: 0.6,
};
const INSIDE_WORD_FIT = 0.7;
const UNFINISHED_WORD_FIT = 0.8;

/** A run that begins a word of the catalogue is not also read as another word and a stray character. */
export const isStray = ({ isWholeRun, isRunKnown }: Placing, { key, form }: Spelling): boolean =>
  (form === 'kana' || form === 'letters') &&
  isRunKnown &&
  !isWholeRun &&
  key.length < (/^[a-z]/.test(key) ? 3 : 2);

function mayMatch(placing: Placing, { key, form }: Spelling, entry: TermKey, endsWord: boolean): boolean {
  const isLong = key.length >= KANA_THAT_MAKE_A_WORD;
  if (entry.form === 'otherReading' && !isLong && !(endsWord && key.length > 1)) return false;
  const isKanaWord = entry.form === 'kana' && (isLong || GENERAL_WORDS.has(key));
  const isWholeWord = entry.startsWord && endsWord && key.length > 1;
  switch (form) {
    case 'kanji':
      return true;
    case 'number':
      // 5 finds 50 only while it may still become 50.
      return placing.isLastRun || !/[\d.]/.test(entry.key.charAt(key.length));
    case 'reading':
    case 'otherReading':
      // 岡山 finds おかやま, but 仙台 does not find 川内.
      return isKanaWord || (isWholeWord && (entry.form === 'kana' || entry.form === 'romaji'));
    case 'mixedReading':
      return isKanaWord || isWholeWord || (entry.startsWord && placing.endsRun);
    case 'translation':
      return isKanaWord || endsWord;
    case 'slip':
      return isWholeWord || ((entry.startsWord || isKanaWord) && key.length >= LONG_SLIP);
    case 'kana':
    case 'letters': {
      const mayStart = entry.startsWord || isKanaWord || (form === 'kana' && placing.isWholeRun);
      return mayStart && (endsWord || isKanaWord || placing.endsRun);
    }
  }
}

/** From 0, for no match, to 1, for whole words as they are written. */
export function fitOf(placing: Placing, spelling: Spelling, entry: TermKey): number {
  const endsWord = ((entry.wordEnds >>> spelling.key.length) & 1) === 1;
  if (!mayMatch(placing, spelling, entry, endsWord)) return 0;
  return (
    FORM_FITS[spelling.form] *
    (entry.form === 'otherReading' ? FORM_FITS.otherReading : 1) *
    (entry.startsWord ? 1 : INSIDE_WORD_FIT) *
    (endsWord ? 1 : UNFINISHED_WORD_FIT)
  );
}
