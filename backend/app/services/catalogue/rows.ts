import { asc, gt } from 'drizzle-orm';
import { isAmong, type Database } from '../../db/database';
import { withRaceParts, type StoredDistance, type StoredRace } from '../../db/raceParts';
import {
  articles,
  CATALOGUE_TABLES,
  courses,
  courseTracks,
  events,
  teams,
  type CatalogueKind,
} from '../../db/tables/catalogue';
import { withMembersStars } from '../reviews/stars';

export type DistanceRow = StoredDistance;
export type RaceRow = StoredRace;
export type EventRow = typeof events.$inferSelect;
export type CourseRow = typeof courses.$inferSelect & { hasGpx: boolean };
export type TeamRow = typeof teams.$inferSelect;
export type ArticleRow = typeof articles.$inferSelect;

export interface RowOfKind {
  races: RaceRow;
  events: EventRow;
  courses: CourseRow;
  teams: TeamRow;
  articles: ArticleRow;
}

/** Small enough that indexing them holds up other requests for only a moment. */
export const ROWS_AT_A_TIME = 500;

async function withTrackFlags(tx: Database, rows: { id: string }[]) {
  const tracks = await tx
    .select({ id: courseTracks.courseId })
    .from(courseTracks)
    .where(
      isAmong(
        courseTracks.courseId,
        rows.map(({ id }) => id),
      ),
    );
  const tracked = new Set(tracks.map(({ id }) => id));
  return rows.map((row) => ({ hasGpx: tracked.has(row.id), ...row }));
}

const COMPLETIONS: Partial<
  Record<CatalogueKind, (tx: Database, rows: { id: string }[]) => Promise<object[]>>
> = {
  races: async (tx, rows) => withMembersStars(tx, await withRaceParts(tx, rows as RaceRow[])),
  courses: withTrackFlags,
};

/** The listings with these ids, or the next ones in the order of their ids. */
export function readRows<Kind extends CatalogueKind>(
  db: Database,
  kind: Kind,
  which: { ids: readonly string[] } | { afterId: string },
): Promise<RowOfKind[Kind][]> {
  const table: (typeof CATALOGUE_TABLES)[CatalogueKind] = CATALOGUE_TABLES[kind];
  const condition = 'ids' in which ? isAmong(table.id, which.ids) : gt(table.id, which.afterId);
  // One snapshot, so that a race and its parts are of the same commit.
  return db.transaction(
    async (tx) => {
      const rows = await tx
        .select()
        .from(table)
        .where(condition)
        .orderBy(asc(table.id))
        .limit(ROWS_AT_A_TIME);
      return ((await COMPLETIONS[kind]?.(tx, rows)) ?? rows.map((row) => ({ ...row }))) as RowOfKind[Kind][];
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
