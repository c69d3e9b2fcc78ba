// The account that a refund goes to. The app's form and the server clean and check it alike.
import type { Bilingual } from '../vocabulary';
import { inLargeKatakana } from './payerNames';

export const ACCOUNT_TYPES = ['ordinary', 'current', 'savings'] as const;

export interface BankAccount {
  bankName: string;
  bankCode: string;
  branchCode: string;
  type: (typeof ACCOUNT_TYPES)[number];
  number: string;
  holder: string;
}

export type AccountFaults = Partial<Record<keyof BankAccount, Bilingual>>;

const NUMBER_LENGTH = 7;

const digitsOf = (typed: string) => typed.normalize('NFKC').replace(/[\s\-‐−ー]/g, '');

export function cleanAccount(typed: BankAccount): BankAccount {
  const number = digitsOf(typed.number);
  return {
    bankName: typed.bankName.trim(),
    bankCode: digitsOf(typed.bankCode),
    branchCode: digitsOf(typed.branchCode),
    type: typed.type,
    number: number && number.padStart(NUMBER_LENGTH, '0'),
    holder: inLargeKatakana(typed.holder)
      .toUpperCase()
      .replace(/[\s・]+/g, ' ')
      .trim(),
  };
}

const RULES: [keyof BankAccount, RegExp, Bilingual][] = [
  [
    'bankName',
    /^.{1,60}$/,
    { ja: '金融機関名を60文字以内で入力してください', en: "Enter the bank's name, in up to 60 characters" },
  ],
  ['bankCode', /^\d{4}$/, { ja: '4桁の数字で入力してください', en: 'Enter four digits' }],
  ['branchCode', /^\d{3}$/, { ja: '3桁の数字で入力してください', en: 'Enter three digits' }],
  [
    'number',
    /^\d{7}$/,
    {
      ja: '7桁までの数字で入力してください。ゆうちょ銀行は、振込用の店番と口座番号を入力します',
      en: 'Enter up to seven digits. For Japan Post Bank, use the branch and number for transfers',
    },
  ],
  [
    'holder',
    /^[ア-ヴーA-Z0-9 ().\-/]{1,48}$/,
    {
      ja: '通帳のとおり、カタカナか英字で入力してください',
      en: 'Enter it as the bank has it, in katakana or A to Z',
    },
  ],
];

export const faultsOfAccount = (clean: BankAccount): AccountFaults =>
  Object.fromEntries(
    RULES.flatMap(([field, shape, fault]) => (shape.test(clean[field]) ? [] : [[field, fault]])),
  );

/** The account number in an operator's instructions, where they give exactly one. A phone or postal code has hyphens. */
export function accountNumberIn(instructions: string): string | undefined {
  const numbers = instructions.normalize('NFKC').match(/(^|[^\d〒-])\d{7}(?![\d-])/g) ?? [];
  const [only, ...others] = new Set(numbers.map((found) => found.slice(-NUMBER_LENGTH)));
  return others.length === 0 ? only : undefined;
}
