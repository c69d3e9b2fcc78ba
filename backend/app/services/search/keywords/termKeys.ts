// The keys under which one run of a listing's text can be found. A keyword matches the beginning of a key, so there
// is a key for each point at which a match may start.
import { PREFECTURES } from '@domain/prefectures';
import { wordsOf, type Word } from './analyser';
import { romajiKeys } from './romaji';
import { hasKanji, keyOf, type Run } from './spelling';

export interface TermKey {
  key: string;
  /**
   * `kana` and `plain` are the text as it is written, and `romaji` a name in Latin letters read as kana. `reading` is
   * how text in kanji sounds, and `otherReading` how it may sound.
   */
  form: 'kana' | 'plain' | 'romaji' | 'reading' | 'otherReading';
  startsWord: boolean;
  /** Bit N is set where a word ends after N characters of the key. */
  wordEnds: number;
}

export interface Indexing {
  /** A name matches anywhere; a place only from the start of a word. */
  matchesInsideWords: boolean;
  /** Off where an editor has given the reading. */
  usesAnalyserReadings: boolean;
  /** Its Latin letters spell out Japanese that is written elsewhere, as in an English name. */
  isTranslation: boolean;
}

/** Longer keywords match in pieces. The limit keeps `wordEnds` within 32 bits. */
export const MAX_KEY_LENGTH = 24;

const PREFECTURE_SUFFIX_READINGS: Record<string, string> = { 都: 'と', 府: 'ふ', 県: 'けん' };

/** Each prefecture's full name as a key, in kanji and in kana, with the length of the part before 都, 府 or 県. */
const PREFECTURE_KEYS = PREFECTURES.flatMap(({ ja, short, kana }) => [
  { full: keyOf(ja), stemLength: keyOf(short).length },
  { full: keyOf(kana + (PREFECTURE_SUFFIX_READINGS[ja.slice(-1)] ?? '')), stemLength: keyOf(kana).length },
]);

/** 京都 is not in 東京都, nor きょうと in とうきょうと, even where a race's name holds them. */
function startsInsidePrefecture(run: string): (offset: number) => boolean {
  const runKey = keyOf(run);
  const held = PREFECTURE_KEYS.filter(({ full }) => runKey.includes(full));
  return (offset) =>
    held.some(({ full, stemLength }) => {
      const depth = keyOf(run.slice(0, offset)).length - runKey.indexOf(full);
      return depth > 0 && depth < stemLength;
    });
}

function termKey(words: string[], form: TermKey['form'], startsWord: boolean): TermKey {
  let text = '';
  let key = '';
  let wordEnds = 0;
  for (const word of words) {
    key = keyOf((text += word));
    if (key.length > MAX_KEY_LENGTH) break;
    wordEnds |= 1 << key.length;
  }
  return { key: key.slice(0, MAX_KEY_LENGTH), form, startsWord, wordEnds };
}

const wholeKey = (key: string, form: TermKey['form']): TermKey => ({
  key: key.slice(0, MAX_KEY_LENGTH),
  form,
  startsWord: true,
  wordEnds: key.length > MAX_KEY_LENGTH ? 0 : 1 << key.length,
});

/** In 東京都府中市 a place starts at 府中, but not at 都 or 市, nor at a lone kanji that the analyser split off. */
const startsPlace = (word: Word, before: Word | undefined): boolean =>
  !before || (!word.isSuffix && (before.isSuffix || word.written.length > 1));

function japaneseKeys(run: string, { matchesInsideWords, usesAnalyserReadings }: Indexing): TermKey[] {
  const words = wordsOf(run);
  const isInsidePrefecture = startsInsidePrefecture(run);
  const keys: TermKey[] = [];
  let offset = 0;
  words.forEach((word, index) => {
    const rest = words.slice(index + 1, index + MAX_KEY_LENGTH);
    const writtenRest = rest.map(({ written }) => written);
    const form = hasKanji(word.written) ? 'plain' : 'kana';

    if (matchesInsideWords ? !isInsidePrefecture(offset) : startsPlace(word, words[index - 1])) {
      keys.push(termKey([word.written, ...writtenRest], form, true));
      if (usesAnalyserReadings && (form === 'plain' || rest.length > 0)) {
        const startsInKana = !hasKanji(word.written.slice(0, 2));
        const readRest = rest.map(({ reading }) => reading);
        keys.push(termKey([word.reading, ...readRest], startsInKana ? 'kana' : 'reading', true));
        for (const other of word.otherReadings)
          keys.push(termKey([other, ...readRest], 'otherReading', true));
      }
    }
    for (let inner = 1; matchesInsideWords && inner < word.written.length; inner += 1) {
      const tail = word.written.slice(inner, inner + 2 * MAX_KEY_LENGTH);
      if (/^[ーァィゥェォャュョぁぃぅぇぉゃゅょ々]/.test(tail) || isInsidePrefecture(offset + inner))
        continue;
      keys.push(termKey([tail, ...writtenRest], form, false));
    }
    offset += word.written.length;
  });
  return keys;
}

export function termKeysOf({ script, text }: Run, indexing: Indexing): TermKey[] {
  if (script === 'japanese') return japaneseKeys(text, indexing);
  const readings = script === 'latin' ? romajiKeys(text) : [];
  const form = indexing.isTranslation ? 'reading' : 'romaji';
  return [wholeKey(text, 'plain'), ...readings.map((key) => wholeKey(key, form))];
}
