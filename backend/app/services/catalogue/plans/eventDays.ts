// Which days an event is on, as far as a search is concerned. It matters for those that last several.
import { dayOfWeekOn } from '@domain/daysOfWeek';
import { remembered } from '@domain/remembered';
import type { EventQuery } from '@domain/schemas/event';
import { dateOfDay, dayNumber } from '@domain/time';
import type { Test } from '../../search/narrowing';
import { isPublicHoliday, kindOfDay, lastDayNumberOf } from '../indexes/events';
import { ifGiven } from '../indexes/listing';
import type { EventRow } from '../rows';
import type { CatalogueView } from '../view';

type DayCriteria = Pick<EventQuery, 'dateFrom' | 'dateTo' | 'month' | 'days' | 'dayOfWeek'>;

const DAYS_COUNTED = 8 * 7;
/** Days are looked at no further than this, whatever an editor typed as the last one. */
const LONGEST_DAYS = 400;

const isOfKind = ({ days, dayOfWeek }: DayCriteria, day: number): boolean =>
  (!days || kindOfDay(day) === days) && (!dayOfWeek || dayOfWeek.includes(dayOfWeekOn(day)));

/** Whether a search looks back, at dates or months that are over. */
export const asksForThePast = (
  { today }: CatalogueView,
  { dateFrom, dateTo, month = [] }: DayCriteria,
): boolean =>
  [dateFrom, dateTo].some((date) => date !== undefined && dayNumber(date) < today) ||
  month.some((each) => each < dateOfDay(today).slice(0, 7));

function* wantedDays(view: CatalogueView, query: DayCriteria, firstDay: number, lastDay: number) {
  const from = ifGiven(query.dateFrom, dayNumber) ?? (asksForThePast(view, query) ? firstDay : view.today);
  const first = Math.max(firstDay, from);
  const last = Math.min(lastDay, ifGiven(query.dateTo, dayNumber) ?? Infinity, first + LONGEST_DAYS);
  for (let day = first; day <= last; day += 1) {
    if (isOfKind(query, day) && (query.month?.includes(dateOfDay(day).slice(0, 7)) ?? true)) yield day;
  }
}

/** One and the same day must be among the dates and of the kind asked for. */
export function onWantedDay(view: CatalogueView, query: DayCriteria): Test | undefined {
  if (!query.days && !query.dayOfWeek) return undefined;
  const [firstDay, lastDay] = [view.events.columns.reader('firstDay'), view.events.columns.reader('lastDay')];
  return (slot) =>
    firstDay(slot) === lastDay(slot) || !wantedDays(view, query, firstDay(slot), lastDay(slot)).next().done;
}

/** The days under which an event of several is listed: each wanted one in the weeks that are counted, or else the first. */
export function listedDays(view: CatalogueView, query: DayCriteria, event: EventRow): string[] {
  const days = [...wantedDays(view, query, dayNumber(event.startDate), lastDayNumberOf(event))];
  return days.filter((day, index) => index === 0 || day < view.today + DAYS_COUNTED).map(dateOfDay);
}

/** How many of these events are on each wanted day of the coming eight weeks. A day without any is left out. */
export function countByDay(
  { events: { columns }, today }: CatalogueView,
  query: DayCriteria,
  slots: Int32Array,
): Record<string, number> {
  const [firstDay, lastDay] = [columns.values('firstDay'), columns.values('lastDay')];
  const counts = new Int32Array(DAYS_COUNTED);
  for (let index = 0; index < slots.length; index += 1) {
    const slot = slots[index] ?? 0;
    // As integers, these index the counts several times faster.
    const last = Math.min(((lastDay[slot] ?? 0) - today) | 0, DAYS_COUNTED - 1);
    for (let day = Math.max(((firstDay[slot] ?? 0) - today) | 0, 0); day <= last; day += 1) {
      counts[day] = (counts[day] ?? 0) + 1;
    }
  }
  const byDate: Record<string, number> = {};
  counts.forEach((count, index) => {
    if (count && isOfKind(query, today + index)) byDate[dateOfDay(today + index)] = count;
  });
  return byDate;
}

export const comingHolidays = remembered((today: number) =>
  Array.from({ length: DAYS_COUNTED }, (_, index) => dateOfDay(today + index)).filter(isPublicHoliday),
);
