import type { Division } from '@domain/schemas/race';
import { NONE, plainSpelling } from '../cells/cellType';
import { choice } from '../cells/choices';
import { wholeNumber } from '../cells/numbers';
import { identifier, line } from '../cells/text';
import { column, listColumns } from '../column';

/** A division as its row gives it. Its fee stands in the distance's column. */
export type DivisionRow = Omit<Division, 'id' | 'label'> & { divisionId: string; divisionLabel: string };

export const divisionRow = ({ id, label, ...limits }: Division): DivisionRow => ({
  divisionId: id,
  divisionLabel: label,
  ...limits,
});

const sex = {
  ...choice({
    female: ['女子', 'Women', '女', '女性', 'woman', 'f', 'w'],
    male: ['男子', 'Men', '男', '男性', 'man', 'm'],
  }),
  blankSpellings: new RegExp(`${NONE.source}|^(男女.*|混合|共通|問わない|mixed|both|all)$`),
};

const ON_RACE_DAY = { ja: '大会当日の年齢', en: 'On race day' };

export const DIVISION_COLUMNS = listColumns<Omit<DivisionRow, 'feeYen'>>({
  divisionLabel: column('部門', 'Division', line(100), {
    aliases: ['部門名'],
    hint: {
      ja: '「男子40歳以上」のような名前からは、性別と年齢も読み取ります',
      en: 'A name such as 男子40歳以上 also gives the sex and the ages',
    },
  }),
  sex: column('性別', 'Sex', sex, { aliases: ['gender'] }),
  minAge: column('年齢下限', 'Youngest age', wholeNumber(120, /[歳才]?(以上|~)?$/), {
    aliases: ['minimum age'],
    hint: ON_RACE_DAY,
  }),
  maxAge: column('年齢上限', 'Oldest age', wholeNumber(120, /^~|[歳才]?(以下|まで)?$/g), {
    aliases: ['maximum age'],
    hint: ON_RACE_DAY,
  }),
  divisionId: column('部門ID', 'Division ID', identifier, {
    hint: { ja: '新しい部門では空欄にします', en: 'Leave it blank for a new division' },
  }),
}).map((described) => ({ ...described, isPart: true }));

type Limits = Partial<Pick<Division, 'sex' | 'minAge' | 'maxAge'>>;

const AGE_WORDINGS: [RegExp, (first: number, second: number) => Limits][] = [
  [/^(\d+)歳?(?:[-~]|から|以上)(\d+)歳未満/, (minAge, above) => ({ minAge, maxAge: above - 1 })],
  [/^(\d+)歳?(?:[-~]|から|以上)(\d+)歳(?!代)\D*$/, (minAge, maxAge) => ({ minAge, maxAge })],
  [/^(\d+)(?:歳|歳?代)(?:以上|~)\D*$/, (minAge) => ({ minAge })],
  [/^(\d+)歳(?:以下|まで)\D*$/, (maxAge) => ({ maxAge })],
  [/^(\d+)歳未満\D*$/, (above) => ({ maxAge: above - 1 })],
  [/^(\d0)歳?代以下\D*$/, (decade) => ({ maxAge: decade + 9 })],
  [/^(\d0)歳?代\D*$/, (minAge) => ({ minAge, maxAge: minAge + 9 })],
];

/** Who a division is for, as far as its name leaves no doubt. Otherwise 男子60歳以上 would take anybody. */
export function limitsIn(label: string): Limits {
  const name = plainSpelling(label)
    .replace(/[\d.]+ ?(km|キロ)/g, '')
    .replaceAll('才', '歳');
  if (/親子|ペア|合計|混合/.test(name)) return {};
  const [isForMen, isForWomen] = [/男|\b(men|male)\b/.test(name), /女|\b(women|female)\b/.test(name)];
  const ages = name.replace(/^\D+| /g, '');
  const [wording, limits] = AGE_WORDINGS.find(([wording]) => wording.test(ages)) ?? [];
  const [, first, second] = wording?.exec(ages) ?? [];
  return {
    ...(isForMen !== isForWomen && { sex: isForMen ? 'male' : 'female' }),
    ...limits?.(Number(first), Number(second)),
  };
}

/** For a division whose row gives only who it is for. */
export function divisionLabelFor({ sex: only, minAge, maxAge }: Limits): string {
  const ages =
    minAge && maxAge ? `${minAge}~${maxAge}歳` : minAge ? `${minAge}歳以上` : maxAge ? `${maxAge}歳以下` : '';
  return (only ? sex.format(only) : '') + ages || '一般';
}
