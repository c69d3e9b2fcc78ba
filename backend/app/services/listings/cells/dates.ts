import { addDays, endOfTokyoDay, isoInstant, startOfTokyoDay, tokyoWallClock } from '@domain/time';
import { plainSpelling, unreadable, type CellType } from './cellType';
import { DAY_SECONDS, durationText, readClock, twoDigits } from './times';

const YEAR_BEFORE_ERA: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAYS = ['日sun', '月mon', '火tue', '水wed', '木thu', '金fri', '土sat'];

const YEAR_FIRST = /^(令和|平成|r|h)? ?(\d{1,4}|元) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?!\d) ?日?/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})(?!\d)/;
const NAMED_MONTH = /^(?:(\d{1,2})[- ])?([a-z]{3})[a-z]*\.?[- ](?:(\d{1,2}),? )?(\d{4})(?!\d)/;
const WEEKDAY = /^ ?(?:\(([日月火水木金土]|[a-z]{3})[^)]*\)|\(祝\)|([日月火水木金土])曜日?)/;
const EXCEL_DAY_NUMBER = /^([3-6]\d{4})(\.\d+)?$/;

const ambiguous = (): never =>
  unreadable(
    '年・月・日の順序があいまいです。2027/3/7 のように西暦4桁から書いてください',
    'The order of year, month and day is ambiguous. Start with a four-digit year, as in 2027-03-07',
  );

const notADate = (): never =>
  unreadable(
    '年月日のそろった日付を1つ書いてください（例: 2027/3/7、令和9年3月7日）',
    'Give one date with its year, month and day, such as 2027-03-07',
  );

function leadingDate(text: string): [matched: string, year: number, month: number, day: number] {
  const [western, first, second, lastYear] = YEAR_LAST.exec(text) ?? [];
  if (western) {
    const [low, high] = [Number(first), Number(second)].sort((a, b) => a - b) as [number, number];
    return high > 12 || low === high ? [western, Number(lastYear), low, high] : ambiguous();
  }
  const [japanese, era, year, month, day] = YEAR_FIRST.exec(text) ?? [];
  if (japanese) {
    if (!era && year?.length !== 4) ambiguous();
    const fullYear = (YEAR_BEFORE_ERA[era ?? ''] ?? 0) + (year === '元' ? 1 : Number(year));
    return [japanese, fullYear, Number(month), Number(day)];
  }
  const [digits, ...parts] = DIGITS_ONLY.exec(text) ?? [];
  if (digits) return [digits, Number(parts[0]), Number(parts[1]), Number(parts[2])];
  const [english, dayBefore, name = '', dayAfter, namedYear] = NAMED_MONTH.exec(text) ?? [];
  if (!english || !(dayBefore ?? dayAfter)) return notADate();
  return [english, Number(namedYear), MONTHS.indexOf(name) + 1, Number(dayBefore ?? dayAfter)];
}

/** The date that a text starts with, and what follows it. */
function readDate(text: string): { date: string; rest: string } {
  const spelling = plainSpelling(text);
  // What is left of a date in a cell that has lost its format, or has one of the era formats.
  const [, dayNumber, fraction] = EXCEL_DAY_NUMBER.exec(spelling) ?? [];
  if (dayNumber) {
    const minute = Math.round(Number(fraction ?? 0) * 24 * 60);
    return { date: addDays('1899-12-30', Number(dayNumber)), rest: minute ? durationText(minute * 60) : '' };
  }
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
    rest: after.slice(weekdayText.length).replace(/^t|^,? |^(から|まで|~)$/, ''),
  };
}

export const calendarDate: CellType<string> = {
  control: 'date',
  parse(text) {
    const { date, rest } = readDate(text);
    return /^(0?0:00(:00)?)?$/.test(rest) ? date : notADate();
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

/** Excel makes this both of a date alone and of the day before with 24:00, which are a whole day apart. */
const ambiguousMidnight = (): never =>
  unreadable(
    '0:00:00 の締切は、この日いっぱいか前日の24:00か分かりません。最終日の日付だけを書くか、23:59 を付けてください',
    'A closing at 0:00:00 may mean the end of this day or of the day before. Give the last day alone, or with 23:59',
  );

const TOKYO_OFFSET_MINUTES = 9 * 60;

function moment(isClosing: boolean): CellType<string> {
  const withoutTime = isClosing ? endOfTokyoDay : startOfTokyoDay;
  return {
    control: 'text',
    hint: isClosing
      ? {
          ja: '例: 2027-03-07 17:00。時刻がなければその日いっぱい',
          en: 'Such as 2027-03-07 17:00, Tokyo time. A date alone means its end',
        }
      : {
          ja: '例: 2027-03-07 10:00。時刻がなければ 0:00',
          en: 'Such as 2027-03-07 10:00, Tokyo time. A date alone means 0:00',
        },
    parse(text) {
      const { date, rest } = readDate(text);
      if (!rest) return isoInstant(withoutTime(date));
      if (isClosing && rest === '00:00:00') ambiguousMidnight();
      const [zone = '', sign, hours, minutes] =
        /(?<=:\d\d(?:\.\d{1,3})? ?)(?:z|utc|([+-])(\d\d):?(\d\d))$/.exec(rest) ?? [];
      const offset = zone
        ? (sign === '-' ? -1 : 1) * (Number(hours ?? 0) * 60 + Number(minutes ?? 0))
        : TOKYO_OFFSET_MINUTES;
      if (sign === '-' && Number(hours) > 12) notADate();
      const seconds = readClock(rest.slice(0, rest.length - zone.length).replace(/jst$/, ''));
      const sinceMidnight = Math.round(seconds * 1000) - (isClosing && seconds === DAY_SECONDS ? 1 : 0);
      return isoInstant(startOfTokyoDay(date) + sinceMidnight + (TOKYO_OFFSET_MINUTES - offset) * 60_000);
    },
    format(instant) {
      const [date = '', time = ''] = tokyoWallClock(instant).toISOString().slice(0, -1).split('T');
      const isImplied = time === (isClosing ? '23:59:59.999' : '00:00:00.000');
      return isImplied ? date : `${date} ${time.replace(/(:00)?\.000$/, '')}`;
    },
  };
}

export const openingMoment = moment(false);
export const closingMoment = moment(true);
