// What the clock makes of each race's entry window, as columns that are kept until some race's next change.
import { closesSoon, lastInstantsBeforeChanges, opensSoon, windowStatus } from '@domain/entryWindow';
import { WINDOW_STATUSES } from '@domain/vocabulary';
import { bitsOf, Columns } from '../../search/columns';
import type { CatalogueView } from '../view';

interface RaceWindows {
  columns: Columns<'status' | 'statusThenDay' | 'opening' | 'closing'>;
  /** They hold from this instant through `until`. */
  from: number;
  until: number;
}

const STATUS_RANKS = { open: 0, opening_soon: 1, unannounced: 2, closed: 3 };
/** More days than lie between any two races. */
const DAYS_A_RANK = 1_000_000;

const kept = new WeakMap<CatalogueView['races'], RaceWindows>();

export function raceWindows({ races, now }: CatalogueView): RaceWindows {
  let windows = kept.get(races);
  if (!windows || now < windows.from || now > windows.until) {
    kept.set(races, (windows = { columns: new Columns(), from: now, until: Infinity }));
  }

  const { columns } = windows;
  const known = (measure: 'opensAt' | 'closesAt', slot: number) => {
    const instant = races.columns.values(measure)[slot] ?? NaN;
    return Number.isNaN(instant) ? null : instant;
  };
  for (let slot = columns.size; slot < races.columns.size; slot += 1) {
    const window = { entryOpensAt: known('opensAt', slot), entryClosesAt: known('closesAt', slot) };
    const status = windowStatus(window, now);
    const goesAhead = races.columns.values('goesAhead')[slot] === 1;
    const day = races.columns.values('day')[slot] ?? 0;
    const isOffered = goesAhead || (status !== 'open' && status !== 'opening_soon');
    columns.append({
      status: bitsOf(WINDOW_STATUSES, isOffered ? status : null),
      statusThenDay: STATUS_RANKS[goesAhead ? status : 'closed'] * DAYS_A_RANK + day,
      opening: Number(goesAhead && opensSoon(window, now)),
      closing: Number(goesAhead && closesSoon(window, now)),
    });
    windows.from = now;
    for (const instant of lastInstantsBeforeChanges(window)) {
      if (instant >= now && instant < windows.until) windows.until = instant;
    }
  }
  return windows;
}
