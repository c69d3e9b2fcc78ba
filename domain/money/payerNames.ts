// Banks write a name in half-width katakana, with small kana large and a hyphen for the long vowel.
import { inKatakana } from '../form/typing';

const SMALL_KANA = 'ァィゥェォッャュョヮヵヶヲ';
const LARGE_KANA = 'アイウエオツヤユヨワカケオ';

/** What some banks put before the name. */
const BANK_WORDS = /^(フリコミ|ソウキン|フリカエ|ニユウキン|パソコン|インタネツト|モバイル)+/;

export const inLargeKatakana = (text: string): string =>
  inKatakana(text.normalize('NFKC')).replace(/[ァィゥェォッャュョヮヵヶヲ]/g, (kana) =>
    LARGE_KANA.charAt(SMALL_KANA.indexOf(kana)),
  );

const folded = (text: string) => inLargeKatakana(text).replace(/[\s\-‐-―−ー・.]/g, '');

/** A name as two spellings of it are compared. It is empty for a name that is not all kana. */
export function nameKey(name: string): string {
  const key = folded(name);
  return /^[ア-ヴ]+$/.test(key) ? key : '';
}

/** The cells of a statement's line are joined by this, so that a name never runs into the next cell. */
export const PAYER_CELL_SEPARATOR = ' / ';

/** Each whole run of kana, so that サトウケン is not found in サトウケンイチ. */
export function namesIn(payerText: string): string[] {
  const runs = folded(payerText).match(/[ア-ヴ]+/g) ?? [];
  return [...new Set(runs.flatMap((run) => [run, run.replace(BANK_WORDS, '')]))].filter(Boolean);
}
