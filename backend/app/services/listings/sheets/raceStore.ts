import { bookIdOf } from '@domain/entries/entryRecord';
import { groupedBy } from '@domain/lists';
import { markChanged } from '../../../db/catalogueChanges';
import { isAmong, type Database } from '../../../db/database';
import { raceDistances, races } from '../../../db/tables/catalogue';
import { withEntriesFollowing } from '../../entries/listingChanges';
import type { Draft } from '../planning/draft';
import type { ListingStore } from '../planning/listingRules';
import { tableStore, upsert } from '../planning/tableStore';
import { closingCell, closingFields } from './entryWindow';
import type { WithDistances } from './mergeDistances';
import type { DistanceRow } from './raceDistances';

export type RaceRow = Omit<typeof races.$inferSelect, 'closesWhenFull'> & WithDistances;

export const counterpart = ({ distanceId }: DistanceRow, race?: RaceRow) =>
  race?.distances.find((other) => other.distanceId === distanceId);

export const droppedDistances = ({ stored, record }: Draft<RaceRow>) =>
  stored?.distances.filter((distance) => !counterpart(distance, record)) ?? [];

const KEYS_THAT_REACH_ENTRIES = ['raceDate', 'distanceDate', 'capacity', 'disruption', 'callOffRefundYen'];

const reachesEntries = ({ changedValues }: Draft<RaceRow>) =>
  changedValues.some(({ key }) => KEYS_THAT_REACH_ENTRIES.includes(key));

const racesAlone = tableStore('races', races, { order: [races.raceDate] });

async function saveRaces(tx: Database, drafts: Draft<RaceRow>[]): Promise<void> {
  const records = drafts.map(({ record }) => {
    const { closesAt, closesWhenFull } = closingFields(record.entryClosesAt);
    return { ...record, entryClosesAt: closesAt, closesWhenFull };
  });
  await upsert(tx, races, records);
  const droppedIds = drafts.flatMap(droppedDistances).map(({ distanceId }) => distanceId);
  await tx.delete(raceDistances).where(isAmong(raceDistances.id, droppedIds));
  const distances = records.flatMap((race) =>
    race.distances.map((distance, position) => ({
      ...distance,
      id: distance.distanceId,
      raceId: race.id,
      position,
      date: distance.distanceDate,
      partyMin: distance.party.min,
      partyMax: distance.party.max,
    })),
  );
  await upsert(tx, raceDistances, distances);
}

export const raceStore: ListingStore<RaceRow> = {
  outline: racesAlone.outline,
  announce: (tx, records) =>
    markChanged(
      tx,
      'races',
      records.map(({ id }) => id),
    ),
  async load(db, ids) {
    const stored = await racesAlone.load(db, ids);
    const distances = await db
      .select()
      .from(raceDistances)
      .where(isAmong(raceDistances.raceId, ids))
      .orderBy(raceDistances.position, raceDistances.id);
    const byRace = groupedBy(distances, ({ raceId }) => raceId);
    return stored.map(({ closesWhenFull, ...race }) => ({
      ...race,
      entryClosesAt: closingCell(race.entryClosesAt, closesWhenFull),
      distances: (byRace.get(race.id) ?? []).map(
        ({ id, raceId, position, date, partyMin, partyMax, ...distance }) => ({
          ...distance,
          distanceId: id,
          distanceDate: date,
          party: { min: partyMin, max: partyMax },
        }),
      ),
    }));
  },
  save(tx, drafts, now) {
    const bookIds = drafts.filter(reachesEntries).map(({ record }) => bookIdOf({ raceId: record.id }));
    return withEntriesFollowing(tx, bookIds, now, () => saveRaces(tx, drafts));
  },
};
