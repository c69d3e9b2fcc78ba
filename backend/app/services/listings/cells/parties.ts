import type { Cells } from '../column';
import { orElse, unreadable, withoutSpaces } from './cellType';
import { choice } from './choices';
import { withRemarks } from './remarks';

export interface PartySize {
  min: number;
  max: number;
}

const MAX_PARTY = 30;

export const partySize = withRemarks<PartySize>({
  control: 'text',
  hint: {
    ja: '1組の人数（例: 2、4-10）。空欄は個人',
    en: 'Runners in a party, such as 2 or 4-10. Blank for individuals',
  },
  blank: { min: 1, max: 1 },
  parse(text) {
    const spelling = withoutSpaces(text)
      .replace(/^(ペア|pair)$/, '2')
      .replace(/^個人$/, '1')
      .replace(/\.0+$/, '')
      .replace(/^1(組|チーム)|1(組|チーム)$/, '');
    // Excel makes a date of 4-10, and keeps both figures.
    const [, least, most = least] =
      /^(?:\d{4}[-/])?(\d+)[人名]?(?:(?:[-~/月]|から|以上)(\d+)[人名日]?(?:以[下内]|まで)?)?$/.exec(
        spelling,
      ) ?? [];
    const [min, max] = [Number(least), Number(most)];
    if (min >= 1 && min <= max && max <= MAX_PARTY) return { min, max };
    unreadable(
      `1組の人数を${MAX_PARTY}人までで書いてください（例: 2、4-10）`,
      `Give a party's size up to ${MAX_PARTY}, such as 2 or 4-10`,
    );
  },
  format: ({ min, max }) => (max === 1 ? '' : min === max ? String(min) : `${min}~${max}`),
});

export const feeUnit = orElse(
  'person',
  choice({
    person: ['1人', 'A person', '1名', '人', '名', '一人', '個人', 'per person'],
    party: [
      '1組',
      'A party',
      '組',
      '一組',
      'ペア',
      '1ペア',
      'チーム',
      '1チーム',
      'per party',
      'team',
      'pair',
    ],
  }),
);

const FOR_A_PARTY = /組|ペア|チーム|pair|team/;
const FOR_A_PAIR = /ペア|pair|2[人名]1組/;

/** `3,000円/1組` also gives the fee's unit. */
export function spreadFee(text: string): Cells | undefined {
  const spelling = withoutSpaces(text);
  if (/(1|一|\/)[人名](?!1組)/.test(spelling)) return { feeUnit: '1人' };
  return FOR_A_PARTY.test(spelling)
    ? { feeUnit: '1組', party: FOR_A_PAIR.test(spelling) ? '2' : '' }
    : undefined;
}

/** `150ペア` also gives the party's size, unless it would then be a guess whom the fee is for. */
export function spreadCapacity(text: string, row: Cells): Cells | undefined {
  const hasUnit = row.feeUnit || spreadFee(row.feeYen ?? '');
  return hasUnit && FOR_A_PAIR.test(withoutSpaces(text)) ? { party: '2' } : undefined;
}
