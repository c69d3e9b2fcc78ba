// Days, months and spans of them. Without a year, each is the next such one.
import { DATE_PRESETS, monthSpan, type DateSpan } from '../datePresets';
import { twoDigits } from '../figures';
import { addDays, addMonths, calendarDay } from '../time';
import { given, nameWord, numberIn, phrase, RANGE_MARK, word, type Conditions, type Rule } from './rule';

const days = (dateFrom: string, dateTo = dateFrom): DateSpan => ({ dateFrom, dateTo });
const yearOf = (date: string) => Number(date.slice(0, 4));
const wholeYear = (year: number) => days(`${year}-01-01`, `${year}-12-31`);
const sundayAfter = (today: string, weeks: number) => addDays(DATE_PRESETS.weekend(today).dateTo, 7 * weeks);
const week = (today: string, weeks: number) =>
  days(addDays(sundayAfter(today, weeks), -6), sundayAfter(today, weeks));

/** Longer words come before those that they begin with. */
const RELATIVE: [string, (today: string) => DateSpan][] = [
  ['今日|本日|today', DATE_PRESETS.today],
  ['明後日|あさって|(?:the )?day after tomorrow', (today) => days(addDays(today, 2))],
  ['明日(?!香)|あした|tomorrow', DATE_PRESETS.tomorrow],
  ['今週末|今度の週末|this weekend', DATE_PRESETS.weekend],
  ['来週末|next weekend', DATE_PRESETS.next_weekend],
  ['今週|this week', (today) => week(today, 0)],
  ['再来週', (today) => week(today, 2)],
  ['来週|next week', (today) => week(today, 1)],
  ['今月|this month', DATE_PRESETS.month],
  ['再来月', (today) => monthSpan(addMonths(today, 2))],
  ['来月|next month', DATE_PRESETS.next_month],
  ['今年|年内|this year', (today) => wholeYear(yearOf(today))],
  ['来年|next year', (today) => wholeYear(yearOf(today) + 1)],
];
const RELATIVE_TESTS = RELATIVE.map(([source, spanOf]) => ({
  pattern: new RegExp(`^(?:${source})`, 'i'),
  spanOf,
}));

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
// "mar" and "jun" begin other words, so they are months only beside a day.
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|march|apr(?:il)?|may|june|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const NTH = '\\d{1,2}(?:st|nd|rd|th)?(?![\\d:,.]| ?(?:k|m[i ]|h|yen))';

/** The first and last day of each part of a month. */
const PARTS: [string, number, number][] = [
  ['上旬|初旬|初め|early ', 1, 10],
  ['中旬|半ば|mid[ -]', 11, 20],
  ['下旬|末|late |end of ', 21, 31],
  ['前半', 1, 15],
  ['後半', 16, 31],
];
const PART = '(?:の?(?:上旬|初旬|初め|中旬|半ば|下旬|末|前半|後半))';

const YEAR = '(?:(?:20\\d\\d|令和\\d{1,2}|今|来)年の? ?|20\\d\\d )';
const DAY = `\\d{1,2}日(?!間)`;
const POINT = `(?:${[
  `${YEAR}?(?:\\d{1,2}|十[一二]?|[一二三四五六七八九])月(?!曜)(?: ?${DAY}|${PART})?`,
  '20\\d\\d[/.-]\\d{1,2}(?:[/.-]\\d{1,2})?(?!\\d)',
  '\\d{1,2}/\\d{1,2}(?!\\d)',
  `(?:${MONTH_NAME}|mar|jun)\\.? ${NTH}(?:,? 20\\d\\d)?`,
  `(?:${NTH} (?:of )?|early |mid[ -]|late |end of |next )?${MONTH_NAME}(?: 20\\d\\d| next year)?`,
  `(?:今月|再?来月)(?:の?${DAY}|${PART})`,
  ...RELATIVE.map(([source]) => source),
].join('|')})(?: ?\\([月火水木金土日祝・]+\\))?`;

interface Written {
  year?: number;
  month?: number;
  day?: number;
}

const REIWA_ZERO = 2018;

function writtenIn(text: string, today: string): Written {
  const found = (pattern: RegExp) => {
    const [, figure] = pattern.exec(text) ?? [];
    return figure === undefined ? undefined : numberIn(figure);
  };
  const reiwa = found(/令和(\d+)/);
  const yearsOn = /来年|next year/i.test(text) ? 1 : /今年/.test(text) ? 0 : undefined;
  const year =
    found(/(20\d\d)/) ??
    (reiwa && REIWA_ZERO + reiwa) ??
    (yearsOn === undefined ? undefined : yearOf(today) + yearsOn);
  const named = MONTH_NAMES.findIndex((name) => text.toLowerCase().includes(name)) + 1;
  if (named) return { year, month: named, day: found(/\b(\d{1,2})(?!\d)/) };
  if (/[月日]/.test(text))
    return { year, month: found(/(\d+|[一二三四五六七八九十]+)月/), day: found(/(\d+)日/) };
  const [month, day] = (text.replace(/20\d\d/, '').match(/\d+/g) ?? []).map(Number);
  return { year, month, day };
}

/** Undefined for a day that the month lacks. */
function withinMonth(month: string, text: string, day: number | undefined): DateSpan | undefined {
  const lastDay = Number(monthSpan(month).dateTo.slice(8));
  const [, first, last] = PARTS.find(([source]) => new RegExp(source, 'i').test(text)) ?? [
    '',
    day ?? 1,
    day ?? 31,
  ];
  if (first < 1 || first > lastDay) return undefined;
  const dated = (figure: number) => `${month.slice(0, 8)}${twoDigits(figure)}`;
  return days(dated(first), dated(Math.min(last, lastDay)));
}

/** The first such span that has not ended by `earliest`. */
function spanOf(point: string, today: string, earliest = today): DateSpan | undefined {
  const text = point.replace(/ ?\(.*/, '');
  const { year, month, day } = writtenIn(text, today);
  const relative = month === undefined && RELATIVE_TESTS.find(({ pattern }) => pattern.test(text));
  if (relative) {
    const span = relative.spanOf(today);
    return /^再?[今来]月./.test(text) ? withinMonth(span.dateFrom, text, day) : span;
  }
  if (month !== undefined && (month < 1 || month > 12)) return undefined;
  const inYear = (figure: number) => `${figure}-${twoDigits(month ?? 1)}-01`;
  if (year !== undefined) return withinMonth(inYear(year), text, day);
  const months = [0, 1].map((on) =>
    month === undefined ? addMonths(earliest, on) : inYear(yearOf(earliest) + on),
  );
  return months.map((each) => withinMonth(each, text, day)).find((span) => span && span.dateTo >= earliest);
}

/** A span that has begun is searched from today, and only one that is over reaches back. */
function conditionsOf({ dateFrom, dateTo }: Partial<DateSpan>, today: string): Conditions | undefined {
  if (dateFrom && dateTo && dateFrom > dateTo) return undefined;
  const hasBegun = dateFrom && dateTo && dateFrom < today && dateTo >= today;
  return given({ dateFrom: hasBegun ? today : dateFrom, dateTo });
}

/** The end comes first, so that 11月〜2月 in December is this winter. */
function rangeOf(from: string, to: string, today: string): Conditions | undefined {
  const lastYear = addMonths(today, -11);
  for (const earliest of [lastYear, today]) {
    const start = spanOf(from, today, earliest);
    const end = start && spanOf(to, today, start.dateFrom);
    if (start && end && (end.dateTo >= today || earliest === today))
      return conditionsOf(days(start.dateFrom, end.dateTo), today);
  }
  return undefined;
}

const pointRule = (source: string, ends: (span: DateSpan) => Partial<DateSpan>): Rule =>
  phrase(source, (match, today) => {
    const span = spanOf(match[1] ?? match[2] ?? '', today);
    return span && conditionsOf(ends(span), today);
  });

const SEASONS = [
  ['春|spring', 3, 5],
  ['夏|summer', 6, 8],
  ['秋|autumn|fall', 9, 11],
  ['冬|winter', 12, 2],
] as const;

const HOLIDAYS = [
  ['ゴールデンウ[ィイ]ーク|gw|golden week', '4/29', '5/6'],
  ['お盆|obon', '8/11', '8/16'],
  ['年末年始|お?正月|new year(?:.s)?', '12/28', '1/5'],
] as const;

const PERIOD_UNITS = { day: /日|day/i, week: /週|week/i, month: /月|month/i };

function within([text]: RegExpExecArray, today: string): Conditions {
  const unit = (['day', 'week', 'month'] as const).find((each) => PERIOD_UNITS[each].test(text));
  return { dateFrom: today, dateTo: calendarDay(today).add(numberIn(text), unit).format('YYYY-MM-DD') };
}

export const DATE_RULES: Rule[] = [
  phrase(
    `(?:from |between )?(${POINT})${RANGE_MARK}(${POINT}|${DAY})(?:まで)?`,
    ([, from = '', to = ''], today) => rangeOf(from, to, today),
  ),
  phrase(`(${YEAR}?\\d{1,2})${RANGE_MARK}(\\d{1,2}月)`, ([, from, to = ''], today) =>
    rangeOf(`${from}月`, to, today),
  ),
  pointRule(`(${POINT})(?:以降|以後|から|[~〜]| onwards?| or later)|from (${POINT})`, ({ dateFrom }) => ({
    dateFrom,
  })),
  pointRule(`(${POINT})(?:までに?|以前)|(?:until |by |[~〜])(${POINT})`, ({ dateTo }) => ({ dateTo })),
  pointRule(`after (${POINT})`, ({ dateTo }) => ({ dateFrom: addDays(dateTo, 1) })),
  pointRule(`before (${POINT})`, ({ dateFrom }) => ({ dateTo: addDays(dateFrom, -1) })),
  pointRule(`(${POINT})(?:中(?![国部])|頃|ごろ)?`, (span) => span),
  phrase(
    '\\d{1,2}(?:日|週間|[かカヶケヵ]月)以内|(?:within|(?:in )?the next|next) \\d{1,2} (?:day|week|month)s?',
    within,
  ),
  nameWord('(20\\d\\d)年?', ([, year], today) => conditionsOf(wholeYear(Number(year)), today)),
  ...HOLIDAYS.map(([name, first, last]) => word(name, (_, today) => rangeOf(first, last, today))),
  ...SEASONS.map(([name, first, last]) =>
    word(`(?:今年の|[今来]|この|this |next )?(?:${name})`, (_, today) =>
      rangeOf(`${first}月`, `${last}月`, today),
    ),
  ),
];

/** Several dates mean any of them: whole months with a gap between them are listed, and the rest are spanned. */
export function joinedDates(spans: Partial<DateSpan>[], today: string): Conditions {
  const closed = spans.filter((span): span is DateSpan => !!span.dateFrom && !!span.dateTo);
  if (closed.length < spans.length) return Object.assign({}, ...spans);
  closed.sort((a, b) => a.dateFrom.localeCompare(b.dateFrom));
  const isMonth = ({ dateFrom, dateTo }: DateSpan) =>
    [today, monthSpan(dateFrom).dateFrom].includes(dateFrom) && dateTo === monthSpan(dateFrom).dateTo;
  const hasGap = closed.some(
    ({ dateFrom }, index) => index > 0 && addDays(dateFrom, -1) > (closed[index - 1]?.dateTo ?? ''),
  );
  if (hasGap && closed.every(isMonth))
    return { month: [...new Set(closed.map(({ dateTo }) => dateTo.slice(0, 7)))].join() };
  return given({
    dateFrom: closed[0]?.dateFrom,
    dateTo: closed
      .map(({ dateTo }) => dateTo)
      .sort()
      .pop(),
  });
}
