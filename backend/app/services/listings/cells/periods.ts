import { orNull, plainSpelling, unreadable } from './cellType';
import { readDate } from './dates';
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
