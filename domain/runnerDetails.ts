// What a race may ask about its runners. The form and the server clean and check it with the same code.
import { tokyoDate } from './time';
import type { Bilingual } from './vocabulary';

export const RUNNER_SEXES = ['female', 'male', 'other'] as const;
export const RUNNER_FIELDS = [
  'name',
  'nameKana',
  'birthDate',
  'sex',
  'phone',
  'emergencyName',
  'emergencyPhone',
] as const;
export type RunnerField = (typeof RUNNER_FIELDS)[number];
export type RunnerDetails = Record<RunnerField, string>;

const MAX_NAME_LENGTH = 60;

/** NFKC would rewrite some name kanji, so it is applied to half-width kana alone. */
const cleanName = (typed: string) =>
  typed
    .replace(/[\uff61-\uff9f]+/g, (kana) => kana.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();

const cleanKana = (typed: string) =>
  cleanName(typed.normalize('NFKC')).replace(/[ぁ-ゖ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + 0x60),
  );

/** Digits as a Japanese keyboard gives them: full-width, with any of its dashes between them. */
const plainDigits = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[‐-―−ー]/g, '-')
    .trim();

const cleanPhone = (typed: string) => plainDigits(typed).replace(/[\s().-]/g, '');

/** Reads 1990-04-01, 1990/4/1, 1990年4月1日 and 19900401. */
function cleanDate(typed: string): string {
  const text = plainDigits(typed).replace(/\s/g, '');
  const parts = text.match(/^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$/) ?? text.match(/^(\d{4})(\d\d)(\d\d)$/);
  if (!parts) return text;
  const [, year, month = '', day = ''] = parts;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function isBirthDate(date: string, now: number): boolean {
  const day = new Date(date);
  const exists = !Number.isNaN(day.getTime()) && day.toISOString().slice(0, 10) === date;
  return exists && date >= '1900-01-01' && date <= tokyoDate(now);
}

const isName = (name: string) => name !== '' && [...name].length <= MAX_NAME_LENGTH;
const isPhone = (phone: string) => /^(0\d{9,10}|\+\d{7,15})$/.test(phone);

const phoneRule = {
  clean: cleanPhone,
  isValid: isPhone,
  message: {
    ja: '電話番号を市外局番から入力してください（例: 090-1234-5678）',
    en: 'Enter a phone number such as 090-1234-5678, or with + and its country code',
  },
};

const RULES: Record<
  RunnerField,
  { clean(typed: string): string; isValid(value: string, now: number): boolean; message: Bilingual }
> = {
  name: {
    clean: cleanName,
    isValid: isName,
    message: {
      ja: `氏名を${MAX_NAME_LENGTH}文字以内で入力してください`,
      en: `Enter your name, in up to ${MAX_NAME_LENGTH} characters`,
    },
  },
  nameKana: {
    clean: cleanKana,
    // Latin letters are for runners from abroad, who have no kana spelling.
    isValid: (kana) => isName(kana) && /^[ァ-ヺー・=\p{Script=Latin}'’. -]+$/u.test(kana),
    message: { ja: 'フリガナをカタカナで入力してください', en: 'Enter your name in kana or Latin letters' },
  },
  birthDate: {
    clean: cleanDate,
    isValid: isBirthDate,
    message: {
      ja: '生年月日を西暦で入力してください（例: 1990/4/1）',
      en: 'Enter your birth date with the year first, such as 1990/4/1',
    },
  },
  sex: {
    clean: (chosen) => chosen,
    isValid: (sex) => RUNNER_SEXES.some((known) => known === sex),
    message: { ja: '性別を選んでください', en: 'Choose female, male or other' },
  },
  phone: phoneRule,
  emergencyName: {
    clean: cleanName,
    isValid: isName,
    message: {
      ja: `緊急連絡先の氏名を${MAX_NAME_LENGTH}文字以内で入力してください`,
      en: `Enter your emergency contact's name, in up to ${MAX_NAME_LENGTH} characters`,
    },
  },
  emergencyPhone: phoneRule,
};

export const cleanRunnerDetails = (typed: Partial<RunnerDetails> = {}): RunnerDetails =>
  Object.fromEntries(
    RUNNER_FIELDS.map((field) => [field, RULES[field].clean(typed[field] ?? '')]),
  ) as RunnerDetails;

/** `field` is the input's dotted path in the request, as in a refusal. */
export interface FormProblem {
  field: string;
  message: Bilingual;
}

export function runnerProblems(typed: Partial<RunnerDetails> | undefined, now: number): FormProblem[] {
  const runner = cleanRunnerDetails(typed);
  return RUNNER_FIELDS.filter((field) => !RULES[field].isValid(runner[field], now)).map((field) => ({
    field: `runner.${field}`,
    message: RULES[field].message,
  }));
}
