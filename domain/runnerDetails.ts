// What a race may ask about its runners. The form and the server clean and check it with the same code.
import { ageOn, isMinorOn } from './form/age';
import { cleanKana, cleanText, hasLengthUpTo, plainDigits, problem, type FormProblem } from './form/typing';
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
/** A younger runner is far more likely a slip, such as this year in place of the year of birth. */
const YOUNGEST_AGE = 2;

const cleanPhone = (typed: string) => plainDigits(typed).replace(/[\s().-]/g, '');

/** Reads 1990-04-01, 1990/4/1, 1990年4月1日 and 19900401. */
function cleanDate(typed: string): string {
  const text = plainDigits(typed).replace(/\s/g, '');
  const parts = text.match(/^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$/) ?? text.match(/^(\d{4})(\d\d)(\d\d)$/);
  if (!parts) return text;
  const [, year, month = '', day = ''] = parts;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function isDate(date: string): boolean {
  const day = new Date(date);
  return !Number.isNaN(day.getTime()) && day.toISOString().slice(0, 10) === date && date >= '1900-01-01';
}

const isName = (name: string) => hasLengthUpTo(name, MAX_NAME_LENGTH);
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
  { clean(typed: string): string; isValid(value: string): boolean; message: Bilingual }
> = {
  name: {
    clean: cleanText,
    isValid: isName,
    message: {
      ja: `氏名を${MAX_NAME_LENGTH}文字以内で入力してください`,
      en: `Enter the full name, in up to ${MAX_NAME_LENGTH} characters`,
    },
  },
  nameKana: {
    clean: cleanKana,
    // Latin letters are for runners from abroad, who have no kana spelling.
    isValid: (kana) => isName(kana) && /^[ァ-ヺー・=\p{Script=Latin}'’. -]+$/u.test(kana),
    message: { ja: 'フリガナをカタカナで入力してください', en: 'Enter the name in kana or Latin letters' },
  },
  birthDate: {
    clean: cleanDate,
    isValid: isDate,
    message: {
      ja: '生年月日を西暦で入力してください（例: 1990/4/1）',
      en: 'Enter the birth date with the year first, such as 1990/4/1',
    },
  },
  sex: {
    clean: (chosen) => chosen,
    isValid: (sex) => RUNNER_SEXES.some((known) => known === sex),
    message: { ja: '性別を選んでください', en: 'Choose female, male or other' },
  },
  phone: phoneRule,
  emergencyName: {
    clean: cleanText,
    isValid: isName,
    message: {
      ja: `緊急連絡先の氏名を${MAX_NAME_LENGTH}文字以内で入力してください`,
      en: `Enter the emergency contact's name, in up to ${MAX_NAME_LENGTH} characters`,
    },
  },
  emergencyPhone: phoneRule,
};

/** The given fields, cleaned. One that was not typed is empty. */
export const cleanRunnerFields = (
  typed: Partial<RunnerDetails> | null | undefined,
  fields: readonly RunnerField[],
): Partial<RunnerDetails> =>
  Object.fromEntries(fields.map((field) => [field, RULES[field].clean(typed?.[field] ?? '')]));

export const cleanRunnerDetails = (typed?: Partial<RunnerDetails> | null): RunnerDetails =>
  cleanRunnerFields(typed, RUNNER_FIELDS) as RunnerDetails;

/** The fields that hold something. */
export const typedFields = (typed: Partial<RunnerDetails> | null | undefined): RunnerField[] =>
  RUNNER_FIELDS.filter((field) => typed?.[field]?.trim());

/** As YYYY-MM-DD; null where what was typed is not a date. */
export function birthDateOf(typed: Partial<RunnerDetails> | null | undefined): string | null {
  if (!typed?.birthDate) return null;
  const date = cleanDate(typed.birthDate);
  return isDate(date) ? date : null;
}

const domestic = (phone: string) => phone.replace(/^\+810?/, '0');

export function runnerProblems(
  typed: Partial<RunnerDetails> | null | undefined,
  now: number,
  fields: readonly RunnerField[] = RUNNER_FIELDS,
): FormProblem[] {
  if (fields.length === 0) return [];
  const runner = cleanRunnerDetails(typed);
  const today = tokyoDate(now);
  // A child may have no phone, or give a parent's.
  const isChild = isDate(runner.birthDate) && isMinorOn(runner.birthDate, today);

  return fields.flatMap((field) => {
    const [path, value] = [`runner.${field}`, runner[field]];
    if (field === 'phone' && isChild && value === '') return [];
    if (!RULES[field].isValid(value)) return { field: path, message: RULES[field].message };
    if (field === 'birthDate' && ageOn(value, today) < YOUNGEST_AGE)
      return problem(
        path,
        `${YOUNGEST_AGE}歳未満になっています。生まれた年をご確認ください`,
        `That makes the runner under ${YOUNGEST_AGE}. Check the year of birth`,
      );
    if (field === 'emergencyPhone' && !isChild && domestic(value) === domestic(runner.phone))
      return problem(
        path,
        'ご本人以外の、当日つながる電話番号を入力してください',
        "Enter somebody else's phone: the runner's own is no help in an emergency",
      );
    return [];
  });
}
