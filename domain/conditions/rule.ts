/** A search's parameters, spelt as in its address. */
export type Conditions = Record<string, string>;

/** One way in which runners state a condition. */
export interface Rule {
  pattern: RegExp;
  /** Undefined where the words make no sense after all, such as 2月30日. They then stay in the keyword. */
  read(match: RegExpExecArray, today: string): Conditions | undefined;
  /** Names hold such words too: ハーフ, but not 5000円以下. They count only where they stand apart from other words. */
  isFoundInNames: boolean;
  /** Names begin or end with such words, as 長野マラソン2026 does. They count only beside another condition. */
  needsCompany?: boolean;
}

type Meaning = Conditions | Rule['read'];

const ruleOf =
  (isFoundInNames: boolean) =>
  (source: string, meaning: Meaning): Rule => ({
    pattern: new RegExp(source, 'gi'),
    read: typeof meaning === 'function' ? meaning : () => meaning,
    isFoundInNames,
  });

/** For words that can only be a condition. */
export const phrase = ruleOf(false);
/** For words that may also be part of a name. */
export const word = ruleOf(true);

export const nameWord = (source: string, meaning: Meaning): Rule => ({
  ...word(source, meaning),
  needsCompany: true,
});

export const NEGATION = {
  before: '(?:no|not|non|without|except)[ -]',
  after: '(?:以外|を?除く|なし|無し|[がの]?ない|じゃない)',
};

/** A rule for each value of a list parameter. Negated, as in トレイル以外, it means all the others. */
export const choices = <Value extends string>(
  param: string,
  all: readonly Value[],
  sources: Partial<Record<Value, string>>,
): Rule[] =>
  all.flatMap((value) => {
    const source = sources[value];
    if (source === undefined) return [];
    const others = all.filter((other) => other !== value).join();
    return [
      word(source, { [param]: value }),
      phrase(`${NEGATION.before}(?:${source})|(?:${source})${NEGATION.after}`, { [param]: others }),
    ];
  });

export const RANGE_MARK = ' ?(?:[~〜\\-–]|から| to | and ) ?';

const KANJI_DIGITS = '一二三四五六七八九';
const KANJI_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };

/** 5,000, 5千, 1.5万, 1万5000, 十二. */
export const NUMBER = `(?:\\d[\\d,]*(?:\\.\\d+)?|[${KANJI_DIGITS}十百])(?:[十百千万][\\d,${KANJI_DIGITS}]*){0,3}[${KANJI_DIGITS}]?`;

/** The first number in some text. */
export function numberIn(text: string): number {
  const [written = ''] = new RegExp(NUMBER).exec(text) ?? [];
  let [total, figure] = [0, 0];
  for (const piece of written.replace(/,/g, '').match(/[\d.]+|./g) ?? []) {
    const unit = KANJI_UNITS[piece];
    if (piece === '万') [total, figure] = [(total + figure) * 10_000, 0];
    else if (unit) [total, figure] = [total + (figure || 1) * unit, 0];
    else figure = KANJI_DIGITS.indexOf(piece) + 1 || Number(piece);
  }
  return total + figure;
}

/** Leaves out the parameters that have no value. */
export const given = (values: Record<string, number | string | undefined>): Conditions =>
  Object.fromEntries(
    Object.entries(values).flatMap(([param, value]) => (value === undefined ? [] : [[param, String(value)]])),
  );
