import { twoDigits } from '@domain/figures';
import { addDays } from '@domain/time';
import { NONE, plainSpelling, unreadable, type CellType } from './cellType';
import { isVague, onlyHinted, splitRemark } from './remarks';
import { durationText } from './times';

const YEAR_BEFORE_ERA: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAYS = ['日sun', '月mon', '火tue', '水wed', '木thu', '金fri', '土sat'];

const YEAR_FIRST = /^(令和|平成|r|h)? ?(\d{1,4}|元) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?!\d) ?日?/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})(?!\d)/;
const NAMED_MONTH = /^(?:(\d{1,2})[- ])?([a-z]{3})[a-z]*\.?[- ](?:(\d{1,2}),? )?(\d{4})(?!\d)/;
const WEEKDAY =
  /^ ?(?:\(([日月火水木金土]|sun|mon|tue|wed|thu|fri|sat)(?:曜日?|[a-z]*\.?)(?:[・,/ ]?[祝休振][^)]*)?\)|([日月火水木金土])曜日?)/;
/** 2027年(令和9年) and 令和9(2027)年. */
const YEAR_TWICE = /^((?:令和|平成|r|h)? ?(?:\d+|元))年? ?\(((?:令和|平成|r|h)? ?(?:\d+|元))年?\) ?年?/;
/** A year and a month, or a season. */
const PART_OF_A_YEAR = /^(令和|r)?\d+(年(\d+月|[春夏秋冬])|\/\d\d?)[中末]?$/;
const EXCEL_DAY_NUMBER = /^([3-6]\d{4})(\.\d+)?$/;

const ambiguous = (): never =>
  unreadable(
    '年・月・日の順序があいまいです。2027/3/7 のように西暦4桁から書いてください',
    'The order of year, month and day is ambiguous. Start with a four-digit year, as in 2027-03-07',
  );

export const notADate = (): never =>
  unreadable(
    '年月日のそろった日付を1つ書いてください（例: 2027/3/7、令和9年3月7日）',
    'Give one date with its year, month and day, such as 2027-03-07',
  );

function fullYear(text: string): number {
  const [, era = '', year] = /^(\D*?) ?(\d+|元)$/.exec(text) ?? [];
  return (YEAR_BEFORE_ERA[era] ?? 0) + (year === '元' ? 1 : Number(year));
}

const withOneYear = (text: string) =>
  text.replace(YEAR_TWICE, (_both, first: string, second: string) =>
    fullYear(first) === fullYear(second)
      ? `${fullYear(first)}年`
      : unreadable('西暦と和暦が合いません', 'The year and the year of the era do not agree'),
  );

/** What follows a date, without the remarks that leave its meaning as it is. One that holds a time counts as that. */
function withoutRemarks(text: string): string {
  const [head, remark] = splitRemark(text.replace(/^ ?\([祝休][^)]*\)/, ''));
  if (/^(~|または|or )/.test(remark)) notADate();
  if (/頃|ごろ|前後|以降/.test(head)) onlyHinted();
  const rest = head.replace(/^t(?=\d)|^, ?| ?予定$/g, '');
  // Words alone, such as 雨天決行 or 必着, unless they speak of a time or of further days.
  if (!/^[^\d朝昼夕夜午~]*~?$/.test(rest) || /翌|前日|または/.test(rest)) return rest;
  return /^(午[前後]|正午|\d\d?[:時])/.test(remark) ? (remark.split(' ')[0] ?? '') : '';
}

function leadingDate(text: string): [matched: string, year: number, month: number, day: number] {
  const [western, first, second, lastYear] = YEAR_LAST.exec(text) ?? [];
  if (western) {
    const [low, high] = [Number(first), Number(second)].sort((a, b) => a - b) as [number, number];
    return high > 12 || low === high ? [western, Number(lastYear), low, high] : ambiguous();
  }
  const [japanese, era, year, month, day] = YEAR_FIRST.exec(text) ?? [];
  if (japanese) {
    if (!era && year?.length !== 4) ambiguous();
    return [japanese, fullYear(`${era ?? ''}${year}`), Number(month), Number(day)];
  }
  const [digits, ...parts] = DIGITS_ONLY.exec(text) ?? [];
  if (digits) return [digits, Number(parts[0]), Number(parts[1]), Number(parts[2])];
  const [english, dayBefore, name = '', dayAfter, namedYear] = NAMED_MONTH.exec(text) ?? [];
  if (!english || !(dayBefore ?? dayAfter)) return notADate();
  return [english, Number(namedYear), MONTHS.indexOf(name) + 1, Number(dayBefore ?? dayAfter)];
}

/** The date that a text starts with, and what follows it. */
export function readDate(text: string): { date: string; rest: string } {
  const spelling = withOneYear(plainSpelling(text));
  // What is left of a date in a cell that has lost its format, or has one of the era formats.
  const [, dayNumber, fraction] = EXCEL_DAY_NUMBER.exec(spelling) ?? [];
  if (dayNumber) {
    const minute = Math.round(Number(fraction ?? 0) * 24 * 60);
    return { date: addDays('1899-12-30', Number(dayNumber)), rest: minute ? durationText(minute * 60) : '' };
  }
  if (!YEAR_FIRST.test(spelling) && (isVague(spelling) || PART_OF_A_YEAR.test(spelling))) onlyHinted();
  const [matched, year, month, day] = leadingDate(spelling);
  const midnight = new Date(Date.UTC(year, month - 1, day));
  if (year < 1952 || year > 2199 || midnight.getUTCMonth() !== month - 1 || midnight.getUTCDate() !== day) {
    unreadable('ありえない日付です', 'There is no such date, or its year is out of range');
  }
  const after = spelling.slice(matched.length);
  const [weekdayText = '', inBrackets, spelledOut] = WEEKDAY.exec(after) ?? [];
  const weekday = inBrackets ?? spelledOut;
  const actual = WEEKDAYS[midnight.getUTCDay()] ?? '';
  if (weekday && !actual.includes(weekday)) {
    unreadable(
      `この日は${actual[0]}曜日です。日付か曜日を直してください`,
      'The weekday does not match the date',
    );
  }
  return {
    date: `${year}-${twoDigits(month)}-${twoDigits(day)}`,
    rest: withoutRemarks(after.slice(weekdayText.length)),
  };
}

export const calendarDate: CellType<string> = {
  control: 'date',
  blankSpellings: NONE,
  parse(text) {
    const { date, rest } = readDate(text);
    // A time of day leaves no doubt of the date, unless it has a zone or is the next day's.
    return /^((午[前後])?([01]?\d|2[0-3])[:時][\d:分半]* ?(スタート|開始|~)?)?$/.test(rest)
      ? date
      : notADate();
  },
  format: (date) => date,
};

export const calendarMonth: CellType<string> = {
  control: 'text',
  hint: { ja: '例: 2027-03、2027年3月', en: 'Such as 2027-03' },
  parse(text) {
    // Excel turns a month into its first day.
    const month = plainSpelling(text).replace(/^([^-/.年]+[-/.年]\d{1,2})月?$/, '$1-1');
    return calendarDate.parse(month).slice(0, 7);
  },
  format: (month) => month,
};
