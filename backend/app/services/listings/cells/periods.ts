import { addDays } from '@domain/time';
import { MAX_DAYS_A_RACE } from '../limits';
import { orNull, plainSpelling, unreadable } from './cellType';
import { calendarDate, readDate } from './dates';
import { isVague, onlyHinted } from './remarks';

const BETWEEN = /~|から|より| - | to |(?<=[日)])-|(?<=\/\d\d?)-/;

/** Gives an end such as `9月12日` or `30日` the year and the month that it leaves to its start. */
function completed(end: string, start: string): string {
  const [short, month, day] = /^(?:(\d\d?) ?[/.月] ?)?(\d\d?)(?:日|(?![\d/.:年月時-]))/.exec(end) ?? [];
  const from = short && orNull({ parse: readDate }, start)?.date;
  if (!from) return end;
  const [startYear = 0, startMonth = 0] = from.split('-').map(Number);
  const endMonth = Number(month ?? startMonth);
  return `${startYear + Number(endMonth < startMonth)}/${endMonth}/${day}${end.slice(short.length)}`;
}

/** The two ends of `2027年6月20日~9月12日`, either of which may be empty. Null for a text that is no range. */
export function splitRange(text: string): [start: string, end: string] | null {
  const spelling = plainSpelling(text);
  const between = BETWEEN.exec(spelling);
  if (!between || /[(※][^)]*$/.test(spelling.slice(0, between.index))) return null;
  const start = spelling.slice(0, between.index).trim();
  return [start, completed(spelling.slice(between.index + between[0].length).trim(), start)];
}

export function splitPeriod(text: string): [start: string, end: string] {
  const ends = splitRange(text) ?? (/まで|締切/.test(text) ? ['', text] : null);
  if (ends) return ends;
  if (isVague(text)) onlyHinted();
  unreadable(
    '始まりと終わりを「~」でつないでください（例: 2027/6/20~9/12）',
    'Join the start and the end with ~, as in 2027/6/20~9/12',
  );
}

const LISTED_DAY = /(?<=[日)]) ?[・,、] ?(?=\d)/;

/** The first day of `2027年9月18日~19日` or `18日・19日`. Null for one day, and for days too far apart to be one race. */
export function firstOfSeveralDays(text: string): string | null {
  const ends = splitRange(plainSpelling(text).replace(LISTED_DAY, '~')) ?? [];
  const [first, last] = ends.map((end) => orNull(calendarDate, end));
  return first && last && first < last && last <= addDays(first, MAX_DAYS_A_RACE) ? first : null;
}

const WITHOUT_YEAR = /^(\d\d?) ?(?:月 ?(\d\d?) ?日|\/(\d\d?)(?![\d/]))/;
/** A day that would lie further back is more likely a slip for one just after the race. */
const MOST_DAYS_BEFORE = 335;

/** Gives a text that starts with `6月20日` the year in which that day last comes before the race. Any other stays. */
export function inYearBefore(text: string, raceDateText = ''): string {
  const spelling = plainSpelling(text);
  const [short, month, day, dayAfterSlash] = WITHOUT_YEAR.exec(spelling) ?? [];
  const raceDate = short && (firstOfSeveralDays(raceDateText) ?? orNull(calendarDate, raceDateText));
  if (!raceDate) return text;
  const raceYear = Number(raceDate.slice(0, 4));
  const date = [raceYear, raceYear - 1]
    .map((year) => orNull(calendarDate, `${year}/${month}/${day ?? dayAfterSlash}`))
    .find((each) => each && each <= raceDate && each >= addDays(raceDate, -MOST_DAYS_BEFORE));
  return date ? date.replaceAll('-', '/') + spelling.slice(short.length) : text;
}
