import { bookIdOf } from '@domain/entries/entryRecord';
import { isAmong } from '../../../db/database';
import type { StoredRound } from '../../../db/raceParts';
import { raceRounds } from '../../../db/tables/rounds';
import { withEntriesFollowing } from '../../entries/listingChanges';
import type { ListingStore } from '../planning/listingRules';
import { upsert } from '../planning/tableStore';
import { closingCell, closingFields } from './entryWindow';
import { announceRaces, distanceNames, racesById, type RacePart, type RaceWithParts } from './racePart';

export type RoundRow = Omit<StoredRound, 'closesWhenFull'> &
  RacePart & {
    /** As the cell names it; `losersRoundId` follows from it. */
    losersRound: string | null;
  };

export const roundRows = ({ rounds, distances }: RaceWithParts): RoundRow[] =>
  rounds.map(({ closesWhenFull, ...round }) => ({
    ...round,
    closesAt: closingCell(round.closesAt, closesWhenFull),
    distanceNames: distanceNames(round.distanceIds, distances),
    losersRound: rounds.find(({ id }) => id === round.losersRoundId)?.label ?? null,
  }));

export const roundStore: ListingStore<RoundRow> = {
  outline: (db, _keys, near) =>
    db
      .select({ id: raceRounds.id, raceId: raceRounds.raceId, label: raceRounds.label })
      .from(raceRounds)
      .where(near && isAmong(raceRounds.raceId, [...new Set(near.map(({ raceId }) => raceId))]))
      .orderBy(raceRounds.raceId, raceRounds.position, raceRounds.id),
  async load(db, ids) {
    const owners = await db
      .select({ raceId: raceRounds.raceId })
      .from(raceRounds)
      .where(isAmong(raceRounds.id, ids));
    const races = await racesById(
      db,
      owners.map(({ raceId }) => raceId),
    );
    return [...races.values()].flatMap(roundRows).filter(({ id }) => ids.includes(id));
  },
  save(tx, drafts, now) {
    const rounds = drafts.map(({ record }) => ({ ...record, ...closingFields(record.closesAt) }));
    const edited = drafts.flatMap(({ stored }) => (stored ? bookIdOf({ raceId: stored.raceId }) : []));
    return withEntriesFollowing(tx, [...new Set(edited)], now, () => upsert(tx, raceRounds, rounds));
  },
  announce: announceRaces,
};
