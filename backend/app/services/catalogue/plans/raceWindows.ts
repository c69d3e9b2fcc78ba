// What the clock makes of each race's rounds, as columns. A race is worked out again only when its next change is due.
import { listedFee } from '@domain/fees';
import {
  closesSoon,
  lastInstantsBeforeChanges,
  leadingRound,
  opensSoon,
  roundsOf,
  roundsServing,
  roundStatus,
} from '@domain/rounds';
import type { Round } from '@domain/schemas/round';
import { dayNumber, epochMs } from '@domain/time';
import { ROUND_METHODS, WINDOW_STATUSES } from '@domain/vocabulary';
import { bitsOf, Columns } from '../../search/columns';
import type { RaceRow } from '../rows';
import type { CatalogueView } from '../view';

const STATUS_RANKS = { open: 0, opening_soon: 1, unannounced: 2, closed: 3 };
/** More days than lie between any two races. */
const DAYS_A_RANK = 1_000_000;

const methodsOf = (rounds: Round[]) => bitsOf(ROUND_METHODS, ...rounds.map(({ method }) => method));

function earliest(rounds: Round[], end: 'opensAt' | 'closesAt'): number | null {
  return rounds.length > 0 ? Math.min(...rounds.map((round) => epochMs(round[end] ?? Infinity))) : null;
}

/** For all of a race's rounds, or those of one distance. */
function measuresOf(race: RaceRow, rounds: Round[], now: number) {
  const leading = leadingRound(rounds, now);
  const status = leading ? roundStatus(leading, now) : 'unannounced';
  const goesAhead = race.disruption === null;
  const isOffered = goesAhead || (status !== 'open' && status !== 'opening_soon');
  const offered = goesAhead ? rounds : [];
  const remaining = rounds.filter((round) => roundStatus(round, now) !== 'closed');
  const closesAt = epochMs(leading?.closesAt ?? NaN);
  return {
    status: bitsOf(WINDOW_STATUSES, isOffered ? status : null),
    statusThenDay: STATUS_RANKS[goesAhead ? status : 'closed'] * DAYS_A_RANK + dayNumber(race.raceDate),
    // A round that is over says nothing of how the race can still be entered.
    methods: methodsOf(remaining.length > 0 ? remaining : rounds),
    methodsInStatus: methodsOf(rounds.filter((round) => roundStatus(round, now) === status)),
    nextOpening: earliest(
      rounds.filter((round) => roundStatus(round, now) === 'opening_soon'),
      'opensAt',
    ),
    nextClosing: closesAt >= now ? closesAt : null,
    opening: earliest(
      offered.filter((round) => opensSoon(round, now)),
      'opensAt',
    ),
    closing: earliest(
      offered.filter((round) => closesSoon(round, now)),
      'closesAt',
    ),
  };
}

export type WindowMeasure = keyof ReturnType<typeof measuresOf>;

interface RaceWindows {
  races: Columns<WindowMeasure | 'differsByDistance' | 'from' | 'until'>;
  distances: Columns<WindowMeasure | 'fee'>;
  anyDiffersByDistance: boolean;
  /** They hold from this instant through `until`. */
  from: number;
  until: number;
}

type RacesAt = Pick<CatalogueView, 'races' | 'now'>;

function workOut(windows: RaceWindows, { races, now }: RacesAt, slot: number): void {
  const race = races.rowOrNoneAt(slot);
  if (!race) return windows.races.put(slot, { from: -Infinity, until: Infinity });

  const rounds = roundsOf(race);
  const measures = measuresOf(race, rounds, now);
  const differsByDistance = rounds.some(({ distanceIds }) => distanceIds.length > 0);
  const changes = rounds.flatMap(lastInstantsBeforeChanges);
  const from = Math.max(...changes.filter((instant) => instant < now)) + 1;
  const until = Math.min(...changes.filter((instant) => instant >= now));
  windows.races.put(slot, { differsByDistance: Number(differsByDistance), from, until, ...measures });
  windows.anyDiffersByDistance ||= differsByDistance;
  race.distances.forEach((distance, index) => {
    const own = differsByDistance ? measuresOf(race, roundsServing(rounds, [distance]), now) : measures;
    windows.distances.put(races.firstPartOf(slot) + index, { fee: listedFee(race, distance, now), ...own });
  });
}

const kept = new WeakMap<CatalogueView['races'], RaceWindows>();

/** Also called as races are loaded, a few at a time, so that no request has to work out a whole catalogue. */
export function raceWindows(view: RacesAt): RaceWindows {
  const { races, now } = view;
  const windows = kept.get(races) ?? {
    races: new Columns(),
    distances: new Columns(),
    anyDiffersByDistance: false,
    from: -Infinity,
    until: Infinity,
  };
  kept.set(races, windows);

  const known = windows.races.size;
  const allHold = windows.from <= now && now <= windows.until;
  if (!allHold) Object.assign(windows, { from: -Infinity, until: Infinity });
  const bound = (name: 'from' | 'until', slot: number) => windows.races.values(name)[slot] ?? NaN;
  for (let slot = allHold ? known : 0; slot < races.columns.size; slot += 1) {
    if (slot >= known || now < bound('from', slot) || now > bound('until', slot))
      workOut(windows, view, slot);
    windows.from = Math.max(windows.from, bound('from', slot));
    windows.until = Math.min(windows.until, bound('until', slot));
  }
  return windows;
}
