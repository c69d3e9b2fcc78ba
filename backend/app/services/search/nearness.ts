// Distances from a place, for listings that have the measures `lat` and `lng`.
import { KM_A_DEGREE, kmBetween, type Position } from '@domain/nearness';
import type { Columns } from './columns';
import type { Test } from './narrowing';
import type { RankKey } from './ranking';
import { addBit, emptySet } from './slotSets';

export type Positions = Pick<Columns<'lat' | 'lng'>, 'size' | 'values' | 'withKeptSet'>;

/** To the nearest of some places; NaN for a listing that could not be placed. */
export function kmFrom(columns: Positions, places: Position[]): RankKey {
  const [lats, lngs] = [columns.values('lat'), columns.values('lng')];
  const position = { lat: 0, lng: 0 };
  return (slot) => {
    position.lat = lats[slot] ?? NaN;
    position.lng = lngs[slot] ?? NaN;
    let least = Infinity;
    for (const place of places) least = Math.min(least, kmBetween(place, position));
    return least;
  };
}

export function within(columns: Positions, places: Position[], km: number, passesUnplaced = false): Test {
  const [kmAt, lats] = [kmFrom(columns, places), columns.values('lat')];
  const isWithin = (slot: number) => (passesUnplaced ? !(kmAt(slot) > km) : kmAt(slot) <= km);
  const south = Math.min(...places.map(({ lat }) => lat)) - km / KM_A_DEGREE;
  const north = Math.max(...places.map(({ lat }) => lat)) + km / KM_A_DEGREE;

  const key = `near ${places.map(({ lat, lng }) => `${lat} ${lng}`)} ${km} ${passesUnplaced}`;
  return columns.withKeptSet(key, isWithin, () => {
    const set = emptySet(columns.size);
    for (let slot = 0; slot < columns.size; slot += 1) {
      const lat = lats[slot] ?? NaN;
      // Most are too far north or south to need the whole sum.
      if (!(lat < south || lat > north) && isWithin(slot)) addBit(set, slot, 1);
    }
    return set;
  });
}
