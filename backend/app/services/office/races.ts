import { and, eq } from 'drizzle-orm';
import { dayNextYear, momentNextYear, nameNextYear } from '@domain/nextEdition';
import { orNotFound } from '../../core/refusal';
import { lockCatalogue } from '../../db/catalogueChanges';
import type { Database } from '../../db/database';
import { insertListings, type NewRace } from '../../db/listings';
import { withRaceParts, type StoredRace } from '../../db/raceParts';
import { races } from '../../db/tables/catalogue';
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
  const copy = nextEditionOf(await readRace(tx, id));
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
  if (!existing) await insertListings(tx, { races: [copy] });
  return { id: existing?.id ?? copy.id, name: copy.name, isNew: !existing };
}
