// Cleaning what people type into a form, and saying what is wrong with it.
import type { Bilingual } from '../vocabulary';

/** `field` is the input's dotted path in the request, as in a refusal. */
export interface FormProblem {
  field: string;
  message: Bilingual;
}

export const problem = (field: string, ja: string, en: string): FormProblem => ({
  field,
  message: { ja, en },
});

/** The problems of a part of the request, by their paths in the whole. */
export const under = (prefix: string, problems: FormProblem[]): FormProblem[] =>
  problems.map(({ field, message }) => ({ field: `${prefix}${field}`, message }));

/** NFKC would rewrite some name kanji, so it is applied to half-width kana alone. */
export const cleanText = (typed: string): string =>
  typed
    .replace(/[\uff61-\uff9f]+/g, (kana) => kana.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();

export const inKatakana = (text: string): string =>
  text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));

export const cleanKana = (typed: string): string => inKatakana(cleanText(typed.normalize('NFKC')));

/** For comparing only: width, case, spaces and the kind of kana make no difference. */
export const folded = (typed: string): string => cleanKana(typed).replace(/[ ・]/g, '').toLowerCase();

/** Digits as a Japanese keyboard gives them: full-width, with any of its dashes between them. */
export const plainDigits = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[‐-―−ー]/g, '-')
    .trim();

export const hasLengthUpTo = (text: string, most: number): boolean => text !== '' && [...text].length <= most;
