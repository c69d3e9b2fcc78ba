import { isAmong, type Database } from './database';
import { raceDistances, type races } from './tables/catalogue';
import { raceQuestions, raceRounds } from './tables/rounds';

export type StoredDistance = typeof raceDistances.$inferSelect;
export type StoredRound = typeof raceRounds.$inferSelect;
export type StoredQuestion = typeof raceQuestions.$inferSelect;

interface RaceParts {
  distances: StoredDistance[];
  rounds: StoredRound[];
  questions: StoredQuestion[];
}

export type StoredRace = typeof races.$inferSelect & RaceParts;

const PART_TABLES = { distances: raceDistances, rounds: raceRounds, questions: raceQuestions };

/** Adds each race's distances, rounds and questions, in the editor's order. Copies of rows are quicker to read than Drizzle's own. */
export async function withRaceParts<Race extends { id: string }>(
  tx: Database,
  rows: readonly Race[],
): Promise<(Race & RaceParts)[]> {
  const byId = new Map<string, Race & RaceParts>(
    rows.map((row) => [row.id, { distances: [], rounds: [], questions: [], ...row }]),
  );
  for (const name of Object.keys(PART_TABLES) as (keyof RaceParts)[]) {
    const table = PART_TABLES[name];
    const parts = await tx
      .select()
      .from(table)
      .where(isAmong(table.raceId, [...byId.keys()]))
      .orderBy(table.position, table.id);
    for (const part of parts) byId.get(part.raceId)?.[name].push({ ...part } as never);
  }
  return [...byId.values()];
}
