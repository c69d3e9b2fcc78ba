// Where the bibs are posted: one address for an entry, in Japan or abroad.
import { prefectureOf, PREFECTURES } from '../prefectures';
import type { Language } from '../vocabulary';
import { cleanText, hasLengthUpTo, plainDigits, problem, type FormProblem } from './typing';

export interface Address {
  /** Null in Japan. */
  country: string | null;
  postalCode: string;
  /** Null abroad. */
  prefectureCode: number | null;
  city: string;
  street: string;
}

const MAX_LINE_LENGTH = 100;

export const POSTAL_CODE_PROBLEM = problem(
  'address.postalCode',
  '郵便番号を7桁で入力してください',
  'Enter the 7 digits of the postal code',
);

/** Reads 100-0001, 1000001 and 〒１００－０００１; null for anything else. */
export function readPostalCode(typed: string): string | null {
  const digits = plainDigits(typed).replace(/[〒\s-]/g, '');
  return /^\d{7}$/.test(digits) ? `${digits.slice(0, 3)}-${digits.slice(3)}` : null;
}

export function cleanAddress(typed: Partial<Address> | null | undefined): Address {
  const { country = null, postalCode = '', prefectureCode = null, city = '', street = '' } = typed ?? {};
  const lines = { city: cleanText(city), street: cleanText(street) };
  return country === null
    ? { country, postalCode: readPostalCode(postalCode) ?? postalCode, prefectureCode, ...lines }
    : { country: cleanText(country), postalCode: plainDigits(postalCode), prefectureCode: null, ...lines };
}

function lineProblems(field: keyof Address, line: string, ja: string, en: string): FormProblem[] {
  if (hasLengthUpTo(line, MAX_LINE_LENGTH)) return [];
  const path = `address.${field}`;
  return line === ''
    ? [problem(path, `${ja}を入力してください`, `Enter the ${en}`)]
    : [
        problem(
          path,
          `${MAX_LINE_LENGTH}文字以内で入力してください`,
          `Use up to ${MAX_LINE_LENGTH} characters`,
        ),
      ];
}

function residentsOnly(field: keyof Address, prefectureCodes: readonly number[]): FormProblem {
  const names = prefectureCodes.map(prefectureOf);
  return problem(
    `address.${field}`,
    `この受付は${names.map(({ ja }) => ja).join('・')}にお住まいの方が対象です`,
    `This round is for residents of ${names.map(({ en }) => en).join(', ')}`,
  );
}

/** `prefectureCodes` are those that a round is limited to; none for anywhere. */
export function addressProblems(
  typed: Partial<Address> | null | undefined,
  prefectureCodes: readonly number[] = [],
): FormProblem[] {
  const { country, postalCode, prefectureCode, city, street } = cleanAddress(typed);
  const isLimited = prefectureCodes.length > 0;
  const problems: FormProblem[] = [];

  // Many countries have no postal codes.
  if (country !== null) {
    if (isLimited) problems.push(residentsOnly('country', prefectureCodes));
    else problems.push(...lineProblems('country', country, '国・地域', 'country'));
  } else {
    if (!readPostalCode(postalCode)) problems.push(POSTAL_CODE_PROBLEM);
    if (prefectureCode === null || !PREFECTURES.some(({ code }) => code === prefectureCode))
      problems.push(problem('address.prefectureCode', '都道府県を選んでください', 'Choose a prefecture'));
    else if (isLimited && !prefectureCodes.includes(prefectureCode))
      problems.push(residentsOnly('prefectureCode', prefectureCodes));
  }
  return [
    ...problems,
    ...lineProblems('city', city, '市区町村', 'city or town'),
    ...lineProblems('street', street, '番地', 'street address'),
  ];
}

/** As on an envelope. */
export function addressLine(address: Address, language: Language = 'ja'): string {
  const { country, postalCode, prefectureCode, city, street } = address;
  if (prefectureCode === null) return [street, city, postalCode, country].filter(Boolean).join(', ');
  const prefecture = prefectureOf(prefectureCode)[language];
  return `〒${postalCode} ${prefecture}${language === 'ja' ? '' : ' '}${city} ${street}`;
}
