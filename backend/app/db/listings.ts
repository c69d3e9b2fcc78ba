import { markChanged } from './catalogueChanges';
import { inChunks, type Database } from './database';
import { articles, CATALOGUE_TABLES, courses, events, raceDistances, races, teams } from './tables/catalogue';
import { raceQuestions, raceRounds } from './tables/rounds';

export type NewRace = typeof races.$inferInsert & {
  distances: Omit<typeof raceDistances.$inferInsert, 'raceId'>[];
  rounds?: Omit<typeof raceRounds.$inferInsert, 'raceId'>[];
  questions?: Omit<typeof raceQuestions.$inferInsert, 'raceId'>[];
};

export interface NewListings {
  races?: NewRace[];
  events?: (typeof events.$inferInsert)[];
  courses?: (typeof courses.$inferInsert)[];
  teams?: (typeof teams.$inferInsert)[];
  articles?: (typeof articles.$inferInsert)[];
}

/** Adds listings that a program made, such as the demo's. What people supply goes through the importer. */
export function insertListings(db: Database, listings: NewListings): Promise<void> {
  const partsOfRaces = <Part>(partsOf: (race: NewRace) => Part[] | undefined) =>
    inChunks(
      (listings.races ?? []).flatMap((race) =>
        (partsOf(race) ?? []).map((part, position) => ({ ...part, position, raceId: race.id })),
      ),
    );
  return db.transaction(async (tx) => {
    for (const kind of Object.keys(listings) as (keyof NewListings)[]) {
      const rows: { id: string }[] = listings[kind] ?? [];
      for (const chunk of inChunks(rows)) await tx.insert(CATALOGUE_TABLES[kind]).values(chunk as never);
      await markChanged(
        tx,
        kind,
        rows.map(({ id }) => id),
      );
    }
    for (const chunk of partsOfRaces((race) => race.distances)) await tx.insert(raceDistances).values(chunk);
    for (const chunk of partsOfRaces((race) => race.rounds)) await tx.insert(raceRounds).values(chunk);
    for (const chunk of partsOfRaces((race) => race.questions)) await tx.insert(raceQuestions).values(chunk);
  });
}
