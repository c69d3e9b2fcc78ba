import { groupedDigits } from '@domain/figures';
import { NO_FIGURE, unreadable, withoutSpaces, type CellType } from './cellType';
import { onlyHinted, withRemarks } from './remarks';

/** A comma counts only between groups of three digits, so `42,195km` is never read as 42.195 or the reverse. */
const NUMBER = /^[-+]?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;

export const readNumber = (text: string): number =>
  NUMBER.test(text) ? Number(text.replaceAll(',', '')) : NaN;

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
  const [from, to] = [min, max].map(groupedDigits);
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
  blankSpellings: NO_FIGURE,
  parse: (text) => wholeAmount(withoutSpaces(text).replace(unit, ''), '120', max),
  format: String,
});

/** A remark that tells what a figure is made of, or what comes on top, gives no second figure. */
const isBreakdown = (remark: string) => /含|込|うち|内訳|別途|手数料|保険|incl/.test(remark);

export const people = withRemarks(
  wholeNumber(
    1_000_000,
    /^(先着|抽選|定員)順?|組[\d,]+[人名]$|(人|名様?|組|ペア|チーム|家族|台|枚|個)?(まで|限定)?$/g,
  ),
  // In 150組(300人) the remark counts the same places by the head.
  (remark, count) => {
    const other = readNumber(/([\d,]+) ?[人名]/.exec(remark)?.[1] ?? '');
    return other > 10 && other % count !== 0 && !isBreakdown(remark);
  },
);

const exactMetres = wholeNumber(100_000, /^(約|d?\+)|(m|メートル)$/g);
/** A measured length is always roughly so, and is read whether or not it says 約. */
export const metres: CellType<number> = {
  ...exactMetres,
  parse: (text) => withRemarks(exactMetres).parse(text.replace(/^約/, '')),
};

/** What a fee is for, before or after the amount: `1組3,000円`, `3,000円/人`. */
const FEE_BASIS =
  /^(親子)?(1|一|お一)?(人|名|組|ペア|チーム)(につき|あたり|:)?|\/(親子)?(1|一)?(人|名|組|ペア|チーム|台|回|person|pair|team)$/;

export const yen = withRemarks<number>(
  {
    control: 'text',
    hint: { ja: '円。無料は 0、空欄は未定', en: 'Yen. 0 is free; blank is unknown' },
    parse(text) {
      const spelling = withoutSpaces(text).replace(FEE_BASIS, '');
      if (/^(有料|実費)$|^[^~]+~$/.test(spelling)) onlyHinted();
      // Shift_JIS keeps the yen sign where ASCII has the backslash.
      const amount = spelling.replace(/^(税込み?)?(¥|\\|jpy)?|(円|yen|jpy|-)?(税込み?|\+.*手数料)?$/g, '');
      return /^(無料|なし|無し|不要|free)$/.test(amount) ? 0 : wholeAmount(amount, '12,000円', 10_000_000);
    },
    format: String,
  },
  (remark) => /税[別抜]/.test(remark) || (/\d ?円|[¥\\]\d|無料/.test(remark) && !isBreakdown(remark)),
);

export const rounded = (value: number, places: number) => Math.round(value * 10 ** places) / 10 ** places;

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
