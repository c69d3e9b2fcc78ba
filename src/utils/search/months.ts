import { monthSpan } from '@domain/datePresets';
import { calendarDay } from '@domain/time';
import type { Criteria, FilterOption } from './filter';

const MONTHS_OFFERED = 12;
const MAX_MONTHS = 24;

/** The months of a link, in order. */
export const monthsIn = ({ month = '' }: Criteria): string[] =>
  [...new Set(month.split(','))]
    .filter((each) => /^20\d\d-(0[1-9]|1[0-2])$/.test(each))
    .sort()
    .slice(0, MAX_MONTHS);

/** The year is left out where the month is the next one of its name. */
export const monthOption = (month: string): FilterOption => ({
  label: ({ format, today }) =>
    comingMonths(today).includes(month) ? format.month(month) : format.yearMonth(month),
  isOn: (criteria) => monthsIn(criteria).includes(month),
  toggle(criteria) {
    const others = monthsIn(criteria).filter((each) => each !== month);
    const months = others.length < monthsIn(criteria).length ? others : [...others, month];
    return { when: undefined, dateFrom: undefined, dateTo: undefined, month: months.join() || undefined };
  },
});

export const comingMonths = (today: string): string[] =>
  Array.from({ length: MONTHS_OFFERED }, (_, on) => calendarDay(today).add(on, 'month').format('YYYY-MM'));

/** Dates that are one whole month, or all that is left of this one, as that month. */
export function asMonth({ dateFrom, dateTo }: Criteria, today: string): Criteria {
  const span = dateTo && monthSpan(dateTo);
  const first = span && span.dateFrom < today && span.dateTo >= today ? today : span && span.dateFrom;
  return span && dateTo === span.dateTo && dateFrom === first
    ? { dateFrom: undefined, dateTo: undefined, month: dateTo.slice(0, 7) }
    : {};
}
