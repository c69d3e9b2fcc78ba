import { addDays, addMonths, calendarDay } from './time';

export interface DateSpan {
  dateFrom: string;
  dateTo: string;
}

const span = (dateFrom: string, dateTo = dateFrom): DateSpan => ({ dateFrom, dateTo });
const comingSunday = (today: string) => addDays(today, (7 - calendarDay(today).day()) % 7);
const endOfMonth = (date: string) => calendarDay(date).endOf('month').format('YYYY-MM-DD');

/** The whole month that a date, or a month written YYYY-MM, is in. */
export function monthSpan(date: string): DateSpan {
  const first = `${date.slice(0, 7)}-01`;
  return span(first, endOfMonth(first));
}

/** The days that each preset means, given today's date in Tokyo. None reaches into the past. */
export const DATE_PRESETS = {
  today: (today) => span(today),
  tomorrow: (today) => span(addDays(today, 1)),
  weekend(today) {
    const sunday = comingSunday(today);
    return span(sunday === today ? today : addDays(sunday, -1), sunday);
  },
  next_weekend: (today) => span(addDays(comingSunday(today), 6), addDays(comingSunday(today), 7)),
  month: (today) => span(today, endOfMonth(today)),
  next_month: (today) => span(addDays(endOfMonth(today), 1), endOfMonth(addMonths(today, 1))),
  three_months: (today) => span(today, addMonths(today, 3)),
} satisfies Record<string, (today: string) => DateSpan>;

export type DatePreset = keyof typeof DATE_PRESETS;
