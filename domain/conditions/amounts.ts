// Fees, distances, time limits, paces and ratings.
import { MARATHON_KM } from '../distance';
import { isWithin, SEARCH_LIMITS } from '../searchLimits';
import { given, NUMBER, numberIn, phrase, RANGE_MARK, word, type Conditions, type Rule } from './rule';

export interface Bounds {
  min?: number;
  max?: number;
}

interface Amount {
  /** With its unit. */
  source: string;
  value?(text: string): number;
  /** The least by which two values differ, for 未満 and 超. */
  step: number;
  limits: readonly [number, number];
}

const AT_MOST = '(?: ?(?:以下|以内|まで|or (?:less|under)))';
const AT_LEAST = '(?: ?(?:以上|から|[~〜+]|or (?:more|over|longer)))';

/** 1〜2万円 begins at 1万. */
function withSharedUnit([first = '', second = '']: string[]): string[] {
  const [unit = ''] = /^\d\d?(\.\d)?$/.test(first) ? (/[千万]/.exec(second) ?? []) : [];
  return [first + unit, second];
}

/** An amount with a bound or two: 5000円以下, 10〜20km, over 6 hours. */
function boundedRules(
  { source, value = numberIn, step, limits }: Amount,
  read: (bounds: Bounds) => Conditions | undefined,
): Rule[] {
  const amount = `(${source})`;
  const rule = (pattern: string, boundsOf: (first: number, second: number) => Bounds) =>
    phrase(pattern, (match) => {
      const [first = 0, second = 0] = withSharedUnit(match.slice(1).filter(Boolean)).map(value);
      const { min = limits[0], max = limits[1] } = boundsOf(first, second);
      const isSound = min <= max && isWithin(min, limits) && isWithin(max, limits);
      return isSound ? read(boundsOf(first, second)) : undefined;
    });
  const rounded = (figure: number) => Number(figure.toFixed(4));
  return [
    rule(`(?:between |from )?(${source}|${NUMBER})${RANGE_MARK}${amount}(?:まで)?`, (min, max) => ({
      min,
      max,
    })),
    rule(`${amount}${AT_MOST}|(?:under|below|up to|within|max|at most|[~〜<≤]) ?${amount}`, (max) => ({
      max,
    })),
    rule(`${amount}${AT_LEAST}|(?:over|above|from|min|at least|[>≥]) ?${amount}`, (min) => ({ min })),
    rule(`${amount}未満|(?:less|shorter|cheaper) than ${amount}`, (max) => ({ max: rounded(max - step) })),
    rule(`${amount}超え?|(?:more|longer) than ${amount}`, (min) => ({ min: rounded(min + step) })),
  ];
}

const ABOUT = '(?:くらい|ぐらい|程度|前後|ほど)?';

/** The amount alone, which the kind takes as it sees fit. */
const bareRule = (
  make: typeof word,
  { source, value = numberIn, limits }: Amount,
  read: (figure: number) => Conditions | undefined,
) =>
  make(`(?:約|about |around )?(${source})${ABOUT}`, ([, text = '']) =>
    isWithin(value(text), limits) ? read(value(text)) : undefined,
  );

const YEN: Amount = {
  source: `[¥\\\\] ?${NUMBER}|${NUMBER} ?(?:円|yen|jpy)|[\\d.]+万(?=以|まで|未満)`,
  step: 1,
  limits: SEARCH_LIMITS.yen,
};

/** A fee alone is a budget. */
export const feeRules = (read: (bounds: Bounds) => Conditions | undefined): Rule[] => [
  ...boundedRules(YEN, read),
  bareRule(phrase, YEN, (max) => read({ max })),
  phrase('無料|free(?: of charge| entry)?', () => read({ max: 0 })),
];

const KM_A_MILE = 1.609;
// 30km走 and 10キロ走 are kinds of session, and 6分/km is a pace.
export const KM_SOURCE = `${NUMBER} ?(?:kms?|k|kilomet(?:er|re)s?|キロ(?:メートル)?|マイル|miles?)(?![a-z]|走(?![れるり]))`;

const KM: Amount = {
  source: KM_SOURCE,
  value: (text) => (/マイル|mile/i.test(text) ? Math.round(numberIn(text) * KM_A_MILE) : numberIn(text)),
  step: 0.01,
  limits: SEARCH_LIMITS.courseKm,
};

/** A fifth either way. */
export const aboutKm = (km: number): Conditions =>
  given({
    distanceMin: Number((km * 0.8).toFixed(2)),
    distanceMax: Math.min(Number((km * 1.2).toFixed(2)), SEARCH_LIMITS.courseKm[1]),
  });

export const distanceRules = (readFigure: (km: number) => Conditions): Rule[] => [
  ...boundedRules(KM, ({ min, max }) => given({ distanceMin: min, distanceMax: max })),
  bareRule(word, KM, readFigure),
];

const HOURS = `(?:${NUMBER} ?(?:時間(?:半|\\d+分)?|-?hours?|hrs?|h(?![a-z]))|\\d{2,4}分)`;
const LIMIT = '(?:制限時間|制限|time limit|limit|cut-?off)';

function minutesIn(text: string): number {
  const [, minutes = 0] = /(\d+)分/.exec(text) ?? [];
  if (!/時間|h/i.test(text)) return Number(minutes);
  return Math.round(numberIn(text) * 60) + (text.includes('半') ? 30 : Number(minutes));
}

const timeLimit: Rule['read'] = ([text]) =>
  isWithin(minutesIn(text), SEARCH_LIMITS.timeLimitMin)
    ? given({ minTimeLimit: minutesIn(text) })
    : undefined;

export const TIME_LIMIT_RULES: Rule[] = [
  word(`${NUMBER}時間半?(?!以[下内]|リレー|耐久|走)`, timeLimit),
  phrase(`${LIMIT}(?:[がは:]| of)? ?(?:at least |over )?${HOURS}${AT_LEAST}?(?!以下|以内)`, timeLimit),
  phrase(`(?:at least |over )?${HOURS}${AT_LEAST}?の? ?${LIMIT}|${HOURS}${AT_LEAST}`, timeLimit),
];

const paceOf = (seconds: number) =>
  isWithin(seconds, SEARCH_LIMITS.paceSec) ? given({ pace: seconds }) : undefined;

const LAP = '\\d{1,2}(?:[:\']\\d\\d"?|分(?:半|\\d{1,2}秒?)?| ?min)';

function typedPace([text]: RegExpExecArray) {
  const [, minutes, seconds = 0] = /(\d+)(?:[:'分](\d+))?/.exec(text.replace(/^1(km|キロ)/i, '')) ?? [];
  return Number(seconds) < 60
    ? paceOf(Number(minutes) * 60 + (text.includes('半') ? 30 : Number(seconds)))
    : undefined;
}

export const PACE_RULES: Rule[] = [
  phrase(
    `(?:(?:ペース|pace) ?)?${LAP} ?(?:/ ?(?:km|キロ)|per km)(?: ?(?:ペース|pace))?|${LAP} ?(?:ペース|pace)|(?:ペース|pace) ?${LAP}`,
    typedPace,
  ),
  phrase(`(?:1km|1?キロ) ?${LAP}(?:ペース)?|キロ\\d(?![\\d月/,.千万円時])`, typedPace),
  // The pace of a marathon in that many hours.
  word('(?:サブ|sub)[ -]?(\\d(?:\\.5)?)', ([, hours]) =>
    paceOf(Math.floor((Number(hours) * 3600) / MARATHON_KM)),
  ),
];

const STARS = '[1-5](?:\\.\\d)?';
export const RATING_RULE = phrase(
  `(?:評価|[★☆]|星|rated |rating )${STARS}${AT_LEAST}?|${STARS}\\+? ?stars?${AT_LEAST}?`,
  ([text]) =>
    isWithin(numberIn(text), SEARCH_LIMITS.rating) ? given({ minRating: numberIn(text) }) : undefined,
);
