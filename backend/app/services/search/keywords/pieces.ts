// A keyword's run is a row of atoms: its words in kanji, its kana, its letters. A piece is some atoms in a row.
import { wordsOf, type Word } from './analyser';
import { englishWords, GENERAL_WORDS, translatedKeys } from './commonWords';
import { mendedSpellings, romajiKeys, unfinishedRomajiKeys } from './romaji';
import { hasKanji, keyOf, type Run } from './spelling';

export type Atom = Omit<Word, 'isSuffix'>;

/** One key that a piece stands for, and how it came from what was typed. */
export interface Spelling {
  key: string;
  form:
    | 'kanji'
    | 'kana'
    | 'letters'
    | 'number'
    | 'reading'
    | 'otherReading'
    | 'mixedReading'
    | 'translation'
    | 'slip';
}

const SYLLABLE = /.[ーァィゥェォャュョぁぃぅぇぉゃゅょ]*/g;

const SHORTEST_WITH_A_SLIP = 3;
const LONGEST_MENDED = 16;
const VOICING_MARK = '\u3099';

/** The first kana of a word keeps its voicing; only later ones change in compounds. */
const withOneVoicingChanged = (key: string): string[] =>
  [...key.slice(1)].map((kana, index) => {
    const [plain = kana, mark] = kana.normalize('NFD');
    return (
      key.slice(0, index + 1) + (mark ? plain : (plain + VOICING_MARK).normalize()) + key.slice(index + 2)
    );
  });

const spelt = (form: Spelling['form'], keys: string[]): Spelling[] => keys.map((key) => ({ form, key }));

export const textOf = (atoms: Atom[]): string => atoms.map(({ written }) => written).join('');

export function atomsOf({ script, text }: Run): Atom[] {
  const atomOf = (written: string): Atom => ({ written, reading: written, otherReadings: [] });
  if (script === 'latin') return [...text].map(atomOf);
  if (script !== 'japanese') return [atomOf(text)];
  return wordsOf(text).flatMap((word) =>
    hasKanji(word.written) || word.written.length === 1
      ? word
      : (word.written.match(SYLLABLE) ?? []).map(atomOf),
  );
}

export function spellingsOf(script: Run['script'], atoms: Atom[], mayBeUnfinished: boolean): Spelling[] {
  const text = textOf(atoms);
  if (script === 'latin') {
    return [
      ...spelt('letters', [text, ...(mayBeUnfinished ? unfinishedRomajiKeys(text) : romajiKeys(text))]),
      ...spelt('translation', translatedKeys(text, mayBeUnfinished)),
    ];
  }
  if (script !== 'japanese') return [{ form: 'number', key: text }];

  const key = keyOf(text);
  const inEnglish = spelt('translation', englishWords(key));
  const [first, ...rest] = atoms;
  if (!first || !hasKanji(text)) return [{ form: 'kana', key }, ...inEnglish];

  const readFrom = (reading: string) => keyOf(reading + rest.map((atom) => atom.reading).join(''));
  const isAllKanji = atoms.every(({ written }) => hasKanji(written));
  return [
    { form: 'kanji', key },
    { form: isAllKanji ? 'reading' : 'mixedReading', key: readFrom(first.reading) },
    ...spelt('otherReading', first.otherReadings.map(readFrom)),
    ...inEnglish,
  ];
}

/** What a piece may have been meant as: a key one slip away, or the same sound converted to the wrong kanji. */
export function slipsOf(
  spellings: Spelling[],
  isWholeRun: boolean,
  oneSlipFrom: (key: string) => string[],
): Spelling[] {
  const keys = spellings.flatMap(({ form, key }) => {
    if (form === 'number' || form === 'translation') return [];
    if (form === 'otherReading') return [key];
    // Kanji were chosen by their sound, so 松坂 may be 松阪 (まつざか, まつさか) but 高松 is not 若松.
    if (form === 'reading' || form === 'mixedReading') return [key, ...withOneVoicingChanged(key)];
    const isLatin = /^[a-z]/.test(key);
    if (key.length === 2 && isWholeRun) return oneSlipFrom(key).filter((slip) => GENERAL_WORDS.has(slip));
    if (key.length < SHORTEST_WITH_A_SLIP + Number(isLatin) + Number(!isWholeRun)) return [];
    const mended = isLatin && isWholeRun && key.length <= LONGEST_MENDED ? mendedSpellings(key) : [];
    return [
      ...oneSlipFrom(key),
      ...mended.flatMap((word) => [...romajiKeys(word), ...translatedKeys(word, false)]),
    ];
  });
  return spelt('slip', [...new Set(keys)]);
}
