import { and, eq } from 'drizzle-orm';
import { dayNextYear, momentNextYear, nameNextYear } from '@domain/nextEdition';
import { orNotFound } from '../../core/refusal';
import { lockCatalogue } from '../../db/catalogueChanges';
import { isAmong, type Database } from '../../db/database';
import { insertListings, type NewRace } from '../../db/listings';
import { withRaceParts, type StoredRace } from '../../db/raceParts';
import { races } from '../../db/tables/catalogue';
import { distanceProfiles } from '../../db/tables/raceGuide';
import { freshId } from '../listings/planning/overlay';

/** As it is stored, withdrawn or not. */
export async function readRace(db: Database, id: string): Promise<StoredRace> {
  const [race] = await withRaceParts(db, await db.select().from(races).where(eq(races.id, id)));
  return orNotFound(race);
}

/** It starts withdrawn, since its dates are a guess until an editor has checked them. */
function nextEditionOf(race: StoredRace): NewRace {
  const idsFor = (parts: { id: string }[]) => {
    const ids = new Map(parts.map(({ id }) => [id, freshId()]));
    return (id: string) => ids.get(id) ?? id;
  };
  const [distanceId, roundId] = [idsFor(race.distances), idsFor(race.rounds)];
  return {
    ...race,
    id: freshId(),
    name: nameNextYear(race.name),
    nameEn: race.nameEn && nameNextYear(race.nameEn),
    raceDate: dayNextYear(race.raceDate),
    entryOpensAt: momentNextYear(race.entryOpensAt),
    entryClosesAt: momentNextYear(race.entryClosesAt),
    changeDeadline: momentNextYear(race.changeDeadline),
    refundDeadline: race.refundDeadline === 'never' ? 'never' : momentNextYear(race.refundDeadline),
    withdrawn: true,
    disruption: null,
    callOffRefundYen: null,
    notice: null,
    ratingAvg: null,
    ratingCount: 0,
    distances: race.distances.map((distance) => ({
      ...distance,
      id: distanceId(distance.id),
      date: distance.date && dayNextYear(distance.date),
    })),
    rounds: race.rounds.map((round) => ({
      ...round,
      id: roundId(round.id),
      opensAt: momentNextYear(round.opensAt),
      closesAt: momentNextYear(round.closesAt),
      resultAt: momentNextYear(round.resultAt),
      distanceIds: round.distanceIds.map(distanceId),
      losersRoundId: round.losersRoundId && roundId(round.losersRoundId),
    })),
    questions: race.questions.map((question) => ({
      ...question,
      distanceIds: question.distanceIds.map(distanceId),
    })),
  };
}

/** Gives the copy that is already there, if there is one. */
export async function copyForNextYear(tx: Database, id: string) {
  await lockCatalogue(tx);
  const race = await readRace(tx, id);
  const copy = nextEditionOf(race);
  const [existing] = await tx
    .select({ id: races.id })
    .from(races)
    .where(
      and(
        eq(races.name, copy.name),
        eq(races.raceDate, copy.raceDate),
        eq(races.prefectureCode, copy.prefectureCode),
      ),
    );
  if (existing) return { id: existing.id, name: copy.name, isNew: false };

  await insertListings(tx, { races: [copy] });
  const originals = race.distances.map((distance) => distance.id);
  for (const profile of await tx
    .select()
    .from(distanceProfiles)
    .where(isAmong(distanceProfiles.distanceId, originals))) {
    const distanceId = orNotFound(copy.distances[originals.indexOf(profile.distanceId)]).id;
    await tx.insert(distanceProfiles).values({ ...profile, distanceId });
  }
  return { id: copy.id, name: copy.name, isNew: true };
}
