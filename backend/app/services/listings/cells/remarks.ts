import { CellFault, plainSpelling, type CellType } from './cellType';

const VAGUE =
  /例年|昨年|前回|約|およそ|前後|程度|頃|ごろ|[くぐ]らい|見込|目安|予定|[上中下]旬|未定|調整中|後日|決まり次第|若干|問い?合|参照|による|異な|approx|about|around|circa/;

/** Whether a text speaks of a value without giving it, as 例年11,000円前後 does. */
export const isVague = (text: string): boolean => VAGUE.test(plainSpelling(text));

export function onlyHinted(): never {
  throw new CellFault(
    {
      ja: '確定した値ではありません。1つの値を書くか、「未定」としてください',
      en: 'This only hints at a value. Give one exact value, or 未定 if it is not known',
    },
    true,
  );
}

/** Parts `6時間(午後3時まで)` into what it says and what it adds, in brackets or after a ※. */
export function splitRemark(text: string): [head: string, remark: string] {
  const [, head = '', remark = ''] = /^([^([【※*]*)(.*)$/.exec(plainSpelling(text)) ?? [];
  return [head.trim(), remark.replace(/[()[\]【】※*]/g, ' ').trim()];
}

/**
 * Lets a cell hold a remark after its value. `givesAnother` tells the remarks that hold a second value, between
 * which nothing is guessed.
 */
export const withRemarks = <Value>(
  cell: CellType<Value>,
  givesAnother: (remark: string, value: Value) => boolean = () => false,
): CellType<Value> => ({
  ...cell,
  parse(text) {
    const [head, remark] = splitRemark(text);
    if (isVague(head) || /^(予定|見込み?|目安|(例年|昨年|前回)(実績|参考)?)$/.test(remark)) onlyHinted();
    const value = cell.parse(head || text);
    if (!remark || !givesAnother(remark, value)) return value;
    throw new CellFault({
      ja: '値が2つあります。1つだけ書いてください。部門ごとに違うときは行を分けます',
      en: 'This gives two values. Give one, with a row for each division where they differ',
    });
  },
});
