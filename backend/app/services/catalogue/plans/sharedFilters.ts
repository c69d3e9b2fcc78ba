// The filters that several kinds of listing have.
import { monthSpan } from '@domain/datePresets';
import type { NearQuery } from '@domain/schemas/search';
import { dayNumber } from '@domain/time';
import { placeMeant } from '../../places/finding';
import type { Filters, Test } from '../../search/narrowing';
import { kmFrom, within, type Positions } from '../../search/nearness';
import type { RankKey } from '../../search/ranking';
import { ifGiven } from '../indexes/listing';

export const DATE_PARAMS = ['dateFrom', 'dateTo', 'month'] as const;
export const NEAR_PARAMS = ['near', 'withinKm'] as const;

export const nearFilter = (
  columns: Positions,
  { near, withinKm }: NearQuery,
  passesUnplaced?: boolean,
): Test | undefined =>
  near && withinKm !== undefined ? within(columns, [placeMeant(near)], withinKm, passesUnplaced) : undefined;

export const nearestFirst = (columns: Positions, { near }: NearQuery): RankKey =>
  near ? kmFrom(columns, [placeMeant(near)]) : () => 0;

interface DayColumns<Name> {
  between(name: Name, min: number | undefined, max?: number): Test | undefined;
  reader(name: Name): RankKey;
}

/** What has not yet taken place, unless the dates ask for the past. A listing of several days is on each of them. */
export function dateFilters<Name extends string>(
  columns: DayColumns<Name>,
  [firstDay, lastDay]: [NoInfer<Name>, NoInfer<Name>],
  { dateFrom, dateTo, month }: { dateFrom?: string; dateTo?: string; month?: string[] },
  today: number,
): Filters {
  const months = (month ?? []).toSorted().map((each) => {
    const span = monthSpan(each);
    const [first, last] = [dayNumber(span.dateFrom), dayNumber(span.dateTo)];
    return { first: last < today ? first : Math.max(first, today), last };
  });
  const last = ifGiven(dateTo, dayNumber) ?? months.at(-1)?.last;
  const first =
    ifGiven(dateFrom, dayNumber) ??
    months[0]?.first ??
    (last !== undefined && last < today ? undefined : today);
  const [from, to] = [columns.reader(firstDay), columns.reader(lastDay)];
  return [
    columns.between(lastDay, first),
    columns.between(firstDay, undefined, last),
    months.length > 0 && ((slot) => months.some((span) => to(slot) >= span.first && from(slot) <= span.last)),
  ];
}
