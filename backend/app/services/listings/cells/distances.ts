import { HALF_MARATHON_KM, MARATHON_KM } from '@domain/distance';
import { plainSpelling, unreadable, withoutSpaces, type CellType } from './cellType';
import { readNumber, rounded } from './numbers';
import { splitRemark } from './remarks';

const KM_IN_UNIT: [RegExp, number][] = [
  [/^(k|キロ)/, 1],
  [/^(mi|マイル)/, 1.609344],
  [/^(m|メートル)/, 0.001],
];
const KM_OF_NAME: [RegExp, number][] = [
  [/ハーフ|half/, HALF_MARATHON_KM],
  [/クォーター|quarter/, MARATHON_KM / 4],
  [/フル|full/, MARATHON_KM],
];

const FIGURE =
  /(?<![\d.,]|標高差? ?|d\+ ?)(\d[\d.,]*) ?(km|k|キロメートル|キロ|miles?|mi|マイル|m|メートル)(?![a-z])/g;
// フルーツ and パワフル name no distance.
const NAME =
  /(?<![ァ-ヶーa-z])(フル|ハーフ|クォーター|full|half|quarter)(マラソン| ?marathon)?(?![ァ-ヶーa-z])/g;
/** Laps, legs, ranges and lists, of which no one figure is the distance. */
const NOT_ONE_LENGTH =
  /[×*+]|\d ?x|x ?\d|周|区間|以[上下]km|(km?|キロ)(以[上下]|~)|\d ?[-~・/、] ?[\d.]+ ?(k|キロ)/;

const kmOf = (table: [RegExp, number][], text = '') => table.find(([name]) => name.test(text))?.[1] ?? NaN;

/** The one length that a text gives with a unit or by name, as 親子ラン3km and ハーフ男子 do. Else NaN. */
export function statedKilometres(text: string): number {
  const spelling = plainSpelling(text);
  if (/^(マラソン|marathon)$/.test(spelling)) return MARATHON_KM;
  const lengths = [
    ...[...spelling.matchAll(NAME)].map(([name]) => kmOf(KM_OF_NAME, name)),
    ...[...spelling.matchAll(FIGURE)].map(
      ([, figure = '', unit]) => readNumber(figure) * kmOf(KM_IN_UNIT, unit),
    ),
  ];
  const [first = NaN] = lengths;
  // ハーフ(21km) gives one length twice.
  const isOne = lengths.every((km) => Math.abs(km - first) <= first * 0.03);
  return isOne && !NOT_ONE_LENGTH.test(spelling) ? rounded(first, 4) : NaN;
}

const lengthIn = (text: string) =>
  statedKilometres(text) || rounded(readNumber(withoutSpaces(text).replace(/^約/, '')), 4);

export const kilometres: CellType<number> = {
  control: 'text',
  hint: { ja: '例: 10、42.195km、ハーフ', en: 'Such as 10, 42.195km or half' },
  parse(text) {
    const [head, remark] = splitRemark(text);
    const [stated, remarked] = [lengthIn(head), statedKilometres(remark)];
    // 100マイル(163km) names the class, and then gives its length.
    const isClass = /マイル|mi/.test(head) && Math.abs(remarked - stated) < stated * 0.05;
    const km = (isClass ? remarked : stated) || (/\d/.test(head) ? NaN : remarked);
    // A remark such as 1周5km or 制限90分 says something else.
    const isDisputed = /^約?[\d.]+ ?km$/.test(remark) && Math.abs(remarked - km) > km * 0.03;
    if (km > 0 && km < 1000 && !isDisputed) return km;
    unreadable(
      '1,000km未満の距離を1つ書いてください（例: 10、42.195km、ハーフ。小数点は . ）',
      'Give one distance under 1,000 km, such as 10, 42.195km or half, with . as the decimal point',
    );
  },
  format: String,
};

/** A place on a course: kilometres from the start, or one whose kilometres depend on the course's length. */
export type CoursePoint = number | 'halfway' | 'finish';

/** Reads `5K`, `第1関門 5.2km付近`, `600m`, `中間点` and `Goal`. Null for a text that names no one place. */
export function coursePoint(text: string): CoursePoint | null {
  // Folding would turn ①5km into 15km.
  const spelling = plainSpelling(text.replace(/[①-⑳]/g, ' '))
    .replace(/第 ?\d+ ?(関門)?/, ' ')
    .replace(/^[\s;、,/・]+|地点|付近|[\s:=@・→-]+$/g, '');
  const km = /^[\d.]+$/.test(spelling) ? readNumber(spelling) : statedKilometres(spelling);
  if (km >= 0) return rounded(km, 4);
  if (/中間|halfway/.test(spelling)) return 'halfway';
  if (/ゴール|フィニッシュ|goal|finish/.test(spelling)) return 'finish';
  return /^(スタート|start)$/.test(spelling) ? 0 : null;
}

export function kmAt(point: CoursePoint, distanceKm: number): number {
  if (point === 'finish') return distanceKm;
  return point === 'halfway' ? rounded(distanceKm / 2, 4) : point;
}
