import { HALF_MARATHON_KM, MARATHON_KM } from '@domain/distance';
import { unreadable, withoutSpaces, type CellType } from './cellType';

/** A comma counts only between groups of three digits, so `42,195km` is never read as 42.195 or the reverse. */
const NUMBER = /^[-+]?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;

const readNumber = (text: string): number => (NUMBER.test(text) ? Number(text.replaceAll(',', '')) : NaN);

/** Also reads `1万2千` and `1.5万`. */
function readAmount(text: string): number {
  const [, myriads, thousands, rest] = /^(?:([\d.]+)万)?(?:(\d)千)?([\d,]*)$/.exec(text) ?? [];
  if (!myriads && !thousands) return readNumber(text);
  const part = (digits?: string) => (digits ? readNumber(digits) : 0);
  return Math.round(part(myriads) * 10_000 + part(thousands) * 1000 + part(rest));
}

function within(value: number, min: number, max: number): number {
  // Adding 0 turns -0, which is written as 0, into 0.
  if (value >= min && value <= max) return value + 0;
  const [from, to] = [min, max].map((bound) => bound.toLocaleString('en'));
  unreadable(`${from}から${to}までの値にしてください`, `Give a value from ${from} to ${to}`);
}

function wholeAmount(text: string, example: string, max: number): number {
  const amount = readAmount(text);
  // 12.000 is twelve thousand in much of the world.
  if (Number.isInteger(amount) && !/\.\d{3}$/.test(text)) return within(amount, 0, max);
  unreadable(
    `確定した1つの整数で書いてください（例: ${example}）。決まっていなければ「未定」と書きます`,
    `Give one exact whole number, such as ${example}, or 未定 if it is not known`,
  );
}

export const wholeNumber = (max: number, unit = /$/): CellType<number> => ({
  control: 'text',
  parse: (text) => wholeAmount(withoutSpaces(text).replace(unit, ''), '120', max),
  format: String,
});

export const people = wholeNumber(1_000_000, /^先着|[人名組]$|チーム$/g);
export const metres = wholeNumber(100_000, /(m|メートル)$/);

export const yen: CellType<number> = {
  control: 'text',
  hint: { ja: '円。無料は 0、空欄は未定', en: 'Yen. 0 is free; blank is unknown' },
  parse(text) {
    // Shift_JIS keeps the yen sign where ASCII has the backslash.
    const amount = withoutSpaces(text).replace(/^(¥|\\|jpy)|(円|yen|jpy|-)?(\(税込み?\))?$/g, '');
    return /^(無料|free)$/.test(amount) ? 0 : wholeAmount(amount, '12,000円', 10_000_000);
  },
  format: String,
};

const rounded = (value: number, places: number) => Math.round(value * 10 ** places) / 10 ** places;

export const decimal = (min: number, max: number, places: number, unit = /$/): CellType<number> => ({
  control: 'text',
  parse(text) {
    const value = readNumber(withoutSpaces(text).replace(unit, ''));
    if (Number.isNaN(value)) {
      unreadable('数値で書いてください（小数点は . ）', 'Give a number, with . as the decimal point');
    }
    return within(rounded(value, places), min, max);
  },
  format: String,
});

const NAMED_DISTANCES: [RegExp, number][] = [
  [/^(フル|full)(マラソン|marathon)?$|^(マラソン|marathon)$/, MARATHON_KM],
  [/^(ハーフ|half)(マラソン|marathon)?$/, HALF_MARATHON_KM],
  [/^(クォーター|quarter)(マラソン|marathon)?$/, MARATHON_KM / 4],
];
const KM_IN_UNIT: [RegExp, number][] = [
  [/(km|k|キロ|キロメートル)$/, 1],
  [/(m|メートル)$/, 0.001],
  [/(mi|miles?|マイル)$/, 1.609344],
];

/** The distance that a text names or gives with its unit; NaN for any other text. */
export function statedKilometres(text: string): number {
  const spelling = withoutSpaces(text);
  const named = NAMED_DISTANCES.find(([name]) => name.test(spelling));
  const [unit, km] = KM_IN_UNIT.find(([unit]) => unit.test(spelling)) ?? [/$/, NaN];
  return rounded(named ? named[1] : readNumber(spelling.replace(unit, '')) * km, 4);
}

export const kilometres: CellType<number> = {
  control: 'text',
  hint: { ja: '例: 10、42.195km、ハーフ', en: 'Such as 10, 42.195km or half' },
  parse(text) {
    const km = statedKilometres(text) || rounded(readNumber(withoutSpaces(text)), 4);
    if (km > 0 && km < 1000) return km;
    unreadable(
      '1,000km未満の距離を1つ書いてください（例: 10、42.195km、ハーフ。小数点は . ）',
      'Give one distance under 1,000 km, such as 10, 42.195km or half, with . as the decimal point',
    );
  },
  format: String,
};
