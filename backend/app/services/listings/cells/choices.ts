import { PREFECTURES, prefectureOf } from '@domain/prefectures';
import { orElse, unreadable, withoutSpaces, type CellType } from './cellType';
import { isVague, onlyHinted, splitRemark } from './remarks';

const choiceKey = (text: string) => withoutSpaces(text).replace(/[-_]/g, '');

/** The Japanese name, which is the one written out; the English name; then other spellings. */
export type ChoiceNames = readonly [ja: string, en: string, ...others: string[]];

function oneOf<Value>(choices: [Value, ChoiceNames][]): CellType<Value> {
  const byName = new Map(
    choices.flatMap(([value, names]) => [String(value), ...names].map((name) => [choiceKey(name), value])),
  );
  const labels = choices.map(([, [ja, en]]) => ({ ja, en }));
  const japaneseNames = new Map(choices.map(([value, [ja]]) => [value, ja]));
  return {
    control: 'select',
    options: labels.map((label) => ({ value: label.ja, label })),
    parse: (text) =>
      byName.get(choiceKey(text)) ??
      byName.get(choiceKey(splitRemark(text)[0])) ??
      (isVague(text) ? onlyHinted() : undefined) ??
      unreadable(
        `次のいずれかにしてください: ${labels.map(({ ja }) => ja).join('、')}`,
        `Use one of: ${labels.map(({ ja, en }) => `${en} (${ja})`).join(', ')}`,
      ),
    format: (value) => japaneseNames.get(value) ?? String(value),
  };
}

export const choice = <Code extends string>(names: Record<Code, ChoiceNames>): CellType<Code> =>
  oneOf(Object.entries(names) as [Code, ChoiceNames][]);

const YES = ['○', '〇', '◯', '●', '◎', '✓', '✔', '有', '有り', 'はい', '可', 'y', '1'];
const NO = ['×', '✕', '✗', 'x', '無', '無し', 'いいえ', '不可', 'n', '0'];

/** Yes, no, or unknown when blank. */
export const yesOrNo = oneOf<boolean>([
  [true, ['あり', 'Yes', ...YES]],
  [false, ['なし', 'No', ...NO]],
]);

export const TICKED = '○';

/** Yes, or no when blank. */
export const tick: CellType<boolean> = {
  control: 'checkbox',
  blank: false,
  parse: yesOrNo.parse,
  format: (isTicked) => (isTicked ? TICKED : ''),
};

/** Yes or no, and yes when blank. */
export const yesUnlessNo = orElse(true, yesOrNo);

export const finishedOrNot = oneOf<boolean>([
  [true, ['完走', 'Finished', 'yes', ...YES]],
  [
    false,
    [
      '未完走',
      'Did not finish',
      'no',
      'DNF',
      'DNS',
      'DSQ',
      'DQ',
      '棄権',
      '途中棄権',
      'リタイア',
      '欠場',
      '失格',
      ...NO,
    ],
  ],
]);

const PREFECTURE_CODES = new Map(
  PREFECTURES.flatMap(({ code, ja, short, kana, en }) =>
    [ja, short, kana, en, String(code), String(code).padStart(2, '0')].map((name) => [choiceKey(name), code]),
  ),
);

/** Parts 山形県天童市 into its prefecture and its town. Null for any other text, such as two prefectures. */
export function splitPlace(text: string): [prefecture: string, town: string] | null {
  const name = PREFECTURES.find(({ ja }) => text.startsWith(ja))?.ja;
  const town = text.slice(name?.length).replace(/^[\s(（・]+|[)）]$/g, '');
  if (!name || PREFECTURES.some(({ ja }) => ja !== name && town.includes(ja))) return null;
  return /^[^、,/／]*[市区町村郡]/.test(town) ? [name, town] : null;
}

export const prefecture: CellType<number> = {
  control: 'select',
  options: PREFECTURES.map(({ ja, en }) => ({ value: ja, label: { ja, en } })),
  parse: (text) =>
    PREFECTURE_CODES.get(choiceKey(text).replace(/prefecture$|(内|全域|各地)$/, '')) ??
    unreadable(
      '都道府県を1つ書いてください（例: 東京都、東京、13）',
      'Name one prefecture, such as 東京都, Tokyo or 13',
    ),
  format: (code) => prefectureOf(code).ja,
};
