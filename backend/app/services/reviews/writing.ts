// A member's own review of a race.
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { commentStatusAfter, mayReview } from '@domain/reviews';
import type { OwnReview, WrittenReview } from '@domain/schemas/review';
import { isoInstant, tokyoDate } from '@domain/time';
import { orNotFound, Refusal } from '../../core/refusal';
import type { Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import { reviews } from '../../db/tables/raceGuide';
import type { Site } from '../site';
import { announceStars } from './stars';

const ofMember = (userId: string, raceId?: string) =>
  and(eq(reviews.userId, userId), raceId === undefined ? undefined : eq(reviews.raceId, raceId));

async function storedReview(db: Database, userId: string, raceId: string) {
  const [review] = await db.select().from(reviews).where(ofMember(userId, raceId));
  return review;
}

async function hasRun(
  { db, clock, catalogue, portal }: Site,
  userId: string,
  raceId: string,
): Promise<boolean> {
  const race = await catalogue.read(({ races }) => orNotFound(races.listedRow(raceId)));
  const results = await portal.results.of(userId);
  const paid = await db
    .select({ participants: entries.participants })
    .from(entries)
    .where(and(eq(entries.userId, userId), eq(entries.raceId, raceId), eq(entries.status, 'paid')));
  const member = {
    hasResult: results.some(({ result }) => result.raceId === raceId),
    hadPaidPlace: paid.some(({ participants }) => participants.some(({ isMember }) => isMember)),
  };
  return mayReview(race, member, tokyoDate(clock.now()));
}

const shown = ({ stars, comment, commentStatus }: typeof reviews.$inferSelect) => ({
  stars,
  comment,
  commentStatus,
});

export async function ownReview(site: Site, userId: string, raceId: string): Promise<OwnReview> {
  const review = await storedReview(site.db, userId, raceId);
  return { mayReview: await hasRun(site, userId, raceId), review: review ? shown(review) : null };
}

export async function saveReview(
  site: Site,
  userId: string,
  raceId: string,
  form: WrittenReview,
): Promise<OwnReview> {
  if (!(await hasRun(site, userId, raceId))) {
    throw new Refusal(409, 'not_run', {
      ja: 'レビューは、参加した大会の翌日から書けます',
      en: 'You can review a race that you ran, from the day after it',
    });
  }
  return site.db.transaction(async (tx) => {
    const [before] = await tx.select().from(reviews).where(ofMember(userId, raceId)).for('update');
    const comment = form.comment?.trim() || null;
    const kept =
      before?.comment === comment ? before : { id: randomUUID(), writtenAt: isoInstant(site.clock.now()) };
    const review = {
      ...kept,
      userId,
      raceId,
      stars: form.stars,
      comment,
      commentStatus: commentStatusAfter(before, comment),
    };
    await tx
      .insert(reviews)
      .values(review)
      .onConflictDoUpdate({ target: [reviews.userId, reviews.raceId], set: review });
    if (before?.stars !== form.stars) await announceStars(tx, [raceId]);
    return { mayReview: true, review: shown(review) };
  });
}

/** Of one race, or all of the member's. */
export const deleteReviews = (db: Database, userId: string, raceId?: string): Promise<void> =>
  db.transaction(async (tx) => {
    const deleted = await tx
      .delete(reviews)
      .where(ofMember(userId, raceId))
      .returning({ raceId: reviews.raceId });
    await announceStars(
      tx,
      deleted.map((review) => review.raceId),
    );
  });
