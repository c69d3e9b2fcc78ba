import { toKatakana } from 'wanakana';
import { PREFECTURES } from '@domain/prefectures';
import { remembered } from '@domain/remembered';
import { once, stemOf, townTable } from '../../../core/placeTables';
import { dictionaryReadings, tokensOf } from './dictionary';
import { hasKanji, keyOf } from './spelling';

export interface Word {
  written: string;
  /** In kana. A word that the dictionary lacks stands for its own reading. */
  reading: string;
  /** The dictionary's other readings, for where the analyser chose wrongly. */
  otherReadings: string[];
  /** 県, 市, 駅 and the like. */
  isSuffix: boolean;
}

const PREFECTURE_READINGS = new Map(PREFECTURES.map(({ short, kana }) => [short, kana]));
const PREFECTURE_KEYS = new Set(PREFECTURES.map(({ kana }) => keyOf(kana)));
const LONGEST_COMPOUND = 12;

const LONGEST_TOWN_IN_WORDS = 4;

/** The dictionary dates from 2007, and lacks 北杜 and other towns that were made since. */
const townReadings = once(() => {
  const readings = new Map<string, string[]>();
  for (const { name, kana } of townTable().map(stemOf)) {
    if (name.length > 1) readings.set(name, [...(readings.get(name) ?? []), toKatakana(kana)]);
  }
  return readings;
});

const readingsOf = remembered((word) => [...dictionaryReadings(word), ...(townReadings().get(word) ?? [])]);

/** A prefecture has one reading, and no hamlet's rare reading may pass for it: 川内 is not こうち. */
function wordOf(written: string, reading: string, isSuffix: boolean): Word {
  const asPrefecture = PREFECTURE_READINGS.get(written);
  if (asPrefecture) return { written, reading: asPrefecture, otherReadings: [], isSuffix: false };
  const others = readingsOf(written).filter(
    (other) => other !== reading && !PREFECTURE_KEYS.has(keyOf(other)),
  );
  return { written, reading, otherReadings: [...new Set(others)], isSuffix };
}

/** The dictionary holds 姫路城 and 水戸黄門 whole. They part where a word that it also holds begins the reading. */
function partsOf(word: Word): Word[] {
  const { written, reading } = word;
  if (word.otherReadings.length > 0 || PREFECTURE_READINGS.has(written)) return [word];
  for (let cut = Math.min(written.length - 1, LONGEST_COMPOUND); cut >= 2; cut -= 1) {
    const [head, tail] = [written.slice(0, cut), written.slice(cut)];
    const headReading = readingsOf(head).find((start) => reading.startsWith(start) && reading !== start);
    if (headReading && hasKanji(head.slice(-1)) && hasKanji(tail)) {
      return [wordOf(head, headReading, false), wordOf(tail, reading.slice(headReading.length), true)];
    }
  }
  return [word];
}

const kanaWord = (written: string): Word => ({
  written,
  reading: written.replace(/^[ヶヵ]$/, 'が'),
  otherReadings: [],
  isSuffix: false,
});

/** Joins the single characters into which the analyser cut a town that it does not know, and so misread it. */
function withTownsJoined(words: Word[]): Word[] {
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(words.length, start + LONGEST_TOWN_IN_WORDS); end > start + 1; end -= 1) {
      const parts = words.slice(start, end);
      const written = parts.map((part) => part.written).join('');
      const [reading] = townReadings().get(written) ?? [];
      if (!reading || dictionaryReadings(written).length > 0 || written.length > parts.length) continue;
      const asCut = parts.map((part) => part.reading).join('');
      if (keyOf(asCut) === keyOf(reading)) continue;
      words.splice(start, parts.length, { written, reading, otherReadings: [asCut], isSuffix: false });
      break;
    }
  }
  return words;
}

/** The words of a Japanese run. Kana in a row stay one word, since the analyser cuts names in kana at random. */
export const wordsOf = remembered((run): Word[] => {
  if (!hasKanji(run)) return [kanaWord(run)];
  const words: Word[] = [];
  for (const { surface_form: written, reading = written, pos_detail_1: detail } of tokensOf(run)) {
    const last = words.at(-1);
    if (hasKanji(written)) words.push(...partsOf(wordOf(written, reading, detail === '接尾')));
    else if (last && !hasKanji(last.written)) words.splice(-1, 1, kanaWord(last.written + written));
    else words.push(kanaWord(written));
  }
  return withTownsJoined(words);
});
