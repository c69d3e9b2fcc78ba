import { existingIds, isAmong } from '../../../db/database';
import { raceDistances, races } from '../../../db/tables/catalogue';
import { distancePool, lockHeldPlaces } from '../../entries/places';
import { movePaymentDeadlines, type MovedListing } from '../../paymentDeadlines';
import { belowPlacesHeld, cutsCapacity } from '../planning/capacity';
import { refuse, type Draft } from '../planning/draft';
import type { ListingStore } from '../planning/listingRules';
import { tableStore, upsert } from '../planning/tableStore';
import { groupedBy } from '../../slices';
import type { WithDistances } from './mergeDistances';
import type { DistanceRow } from './raceDistances';
import type { PlanContext } from '../sheet';

export type RaceRow = typeof races.$inferSelect & WithDistances;

const counterpart = ({ distanceId }: DistanceRow, race?: RaceRow) =>
  race?.distances.find((other) => other.distanceId === distanceId);

const droppedDistances = ({ stored, record }: Draft<RaceRow>) =>
  stored?.distances.filter((distance) => !counterpart(distance, record)) ?? [];

const cutDistances = ({ stored, record }: Draft<RaceRow>) =>
  record.distances.filter((distance) => cutsCapacity(counterpart(distance, stored), distance));

/** Kept its id by its length while its name went to another row, so that either could be the one meant. */
const doubtfulDistances = ({ stored, record, rows }: Draft<RaceRow>) =>
  stored?.distances.filter((before) => {
    const after = counterpart(before, record);
    const isNamedById = rows.some(({ values }) => values.distanceId === before.distanceId);
    const takesItsName = (other: DistanceRow) =>
      other.label === before.label && counterpart(other, stored)?.label !== before.label;
    return after && after.label !== before.label && !isNamedById && record.distances.some(takesItsName);
  }) ?? [];

const isMoved = ({ stored, record }: Draft<RaceRow>) =>
  stored !== undefined && stored.raceDate !== record.raceDate;

const idOf = ({ distanceId }: DistanceRow) => distanceId;

const racesAlone = tableStore('races', races, { order: [races.raceDate] });

export const raceStore: ListingStore<RaceRow> = {
  ...racesAlone,
  async load(db, ids) {
    const stored = await racesAlone.load(db, ids);
    const distances = await db
      .select()
      .from(raceDistances)
      .where(isAmong(raceDistances.raceId, ids))
      .orderBy(raceDistances.position, raceDistances.id);
    const byRace = groupedBy(distances, ({ raceId }) => raceId);
    return stored.map((race) => ({
      ...race,
      distances: (byRace.get(race.id) ?? []).map(({ id, raceId, position, ...distance }) => ({
        ...distance,
        distanceId: id,
      })),
    }));
  },
  async save(tx, drafts, now) {
    await racesAlone.save(tx, drafts, now);
    await tx
      .delete(raceDistances)
      .where(isAmong(raceDistances.id, drafts.flatMap(droppedDistances).map(idOf)));
    const distances = drafts.flatMap(({ record }) =>
      record.distances.map((distance, position) => ({
        ...distance,
        id: distance.distanceId,
        raceId: record.id,
        position,
      })),
    );
    await upsert(tx, raceDistances, distances);
    const moved = drafts.filter(isMoved).map(({ record: { id, raceDate } }): MovedListing => ({
      kind: 'race',
      id,
      date: raceDate,
      startTime: null,
    }));
    await movePaymentDeadlines(tx, moved, now);
  },
};

/** A copied row brings its distance's id along, which would move that distance and its entries to the copy. */
export async function checkDistanceIds(drafts: Draft<RaceRow>[], { tx }: PlanContext): Promise<void> {
  const claims = drafts.flatMap((draft) =>
    draft.rows.flatMap(({ number, values }) => {
      const given = values as DistanceRow;
      return given.distanceId && !counterpart(given, draft.stored)
        ? { draft, number, id: given.distanceId }
        : [];
    }),
  );
  const taken = await existingIds(
    tx,
    raceDistances,
    claims.map(({ id }) => id),
  );
  for (const { draft, number, id } of claims) {
    if (taken.has(id)) {
      refuse(
        draft,
        'distanceId',
        {
          ja: '別の大会の種目IDです。新しい種目では空欄にしてください',
          en: "This is the id of another race's distance. Leave it blank for a new one",
        },
        number,
      );
    }
    taken.add(id);
  }
}

/** Also takes the locks under which the deadlines of a moved race are saved. */
export async function checkEntries(drafts: Draft<RaceRow>[], { tx, now }: PlanContext): Promise<void> {
  const distanceIds = drafts
    .flatMap((draft) =>
      isMoved(draft)
        ? (draft.stored?.distances ?? [])
        : [...droppedDistances(draft), ...cutDistances(draft), ...doubtfulDistances(draft)],
    )
    .map(idOf);
  if (distanceIds.length === 0) return;
  const held = await lockHeldPlaces(tx, { distanceIds, eventIds: [] }, now);
  for (const draft of drafts) {
    for (const { distanceId, label } of droppedDistances(draft)) {
      if (!held.has(distancePool(distanceId))) continue;
      refuse(draft, 'distanceKm', {
        ja: `「${label}」には申込があるため、削除できません。この種目の行を残してください`,
        en: `"${label}" has entries and cannot be dropped. Keep its row`,
      });
    }
    for (const { distanceId, label } of doubtfulDistances(draft)) {
      if (!held.has(distancePool(distanceId))) continue;
      refuse(draft, 'label', {
        ja: `「${label}」には申込があり、どの行に引き継ぐか判断できません。その行の種目IDに ${distanceId} と書いてください`,
        en: `"${label}" has entries, and two rows could be it. Write ${distanceId} under 種目ID (Distance ID) in the one that is`,
      });
    }
    for (const distance of cutDistances(draft)) {
      const problem = belowPlacesHeld(distance, held.get(distancePool(distance.distanceId)));
      if (problem) refuse(draft, 'capacity', problem, distance.row);
    }
  }
}
