// Reviews' comments, as runners read them and as editors approve them.
import { and, asc, desc, eq, inArray, sql } from 'drizzle-orm';
import { ratingOfStars, type CommentStatus } from '@domain/reviews';
import type { ReviewPage } from '@domain/schemas/review';
import { epochMs, isoInstant } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import type { Database } from '../../db/database';
import { races } from '../../db/tables/catalogue';
import { reviews } from '../../db/tables/raceGuide';
import { cursorsFor } from '../search/cursor';
import type { Site } from '../site';
import { reviewedEditions, totalStars } from './stars';

const commentsWithRaces = (db: Database) =>
  db
    .select({
      id: reviews.id,
      stars: reviews.stars,
      comment: sql<string>`${reviews.comment}`,
      writtenAt: reviews.writtenAt,
      raceName: races.name,
      raceDate: races.raceDate,
    })
    .from(reviews)
    .innerJoin(races, eq(races.id, reviews.raceId));

/** The approved comments of this edition and those before it, the newest first. They name nobody. */
export async function reviewsOf(
  { db, secret }: Site,
  raceId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<ReviewPage> {
  const [stored] = await db
    .select()
    .from(races)
    .where(and(eq(races.id, raceId), eq(races.withdrawn, false)));
  const race = orNotFound(stored);
  const editions = (await reviewedEditions(db, [race]))(race);
  const cursors = cursorsFor(secret, `reviews ${raceId}`);
  const after = cursor ? cursors.read(cursor) : undefined;
  const comments = await commentsWithRaces(db)
    .where(
      and(
        inArray(
          reviews.raceId,
          editions.map(({ id }) => id),
        ),
        eq(reviews.commentStatus, 'approved'),
        after && sql`(${reviews.writtenAt}, ${reviews.id}) < (${isoInstant(after[0])}, ${after[2]})`,
      ),
    )
    .orderBy(desc(reviews.writtenAt), desc(reviews.id))
    .limit(limit + 1);
  const last = comments.length > limit ? comments[limit - 1] : undefined;
  return {
    items: comments
      .slice(0, limit)
      .map(({ id, stars, comment, raceDate }) => ({ id, stars, comment, raceDate })),
    nextCursor: last ? cursors.write([epochMs(last.writtenAt), 0, last.id]) : null,
    members: ratingOfStars(totalStars(editions)),
    imported: { ratingAvg: race.ratingAvg, ratingCount: race.ratingCount },
  };
}

/** Those that wait come oldest first, and those decided newest first. */
export const commentsIn = (
  db: Database,
  status: CommentStatus,
  { limit, offset }: { limit: number; offset: number },
) =>
  commentsWithRaces(db)
    .where(eq(reviews.commentStatus, status))
    .orderBy((status === 'waiting' ? asc : desc)(reviews.writtenAt), reviews.id)
    .limit(limit)
    .offset(offset);

export const countWaitingComments = ({ db }: Site): Promise<number> =>
  db.$count(reviews, eq(reviews.commentStatus, 'waiting'));

/** Undefined where the member has since changed or deleted the comment. */
export async function decideComment(db: Database, id: string, commentStatus: 'approved' | 'declined') {
  const [decided] = await db
    .update(reviews)
    .set({ commentStatus })
    .where(and(eq(reviews.id, id), sql`${reviews.comment} is not null`))
    .returning({ raceId: reviews.raceId });
  return decided;
}
