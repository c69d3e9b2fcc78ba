// A member follows an organiser, or one of its series, by name: neither has a row of its own.
import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { eventStart } from '@domain/entryWindow';
import type { Followed, FollowedEvent, FollowTarget } from '@domain/schemas/following';
import { DAY_MS } from '@domain/time';
import { invalidInput, Refusal } from '../core/refusal';
import type { Database } from '../db/database';
import { follows } from '../db/tables/following';
import { eventsOf } from './catalogue/plans/events';
import type { Site } from './site';

const MAX_FOLLOWS = 100;
const EVENTS_SHOWN = 20;
const NEW_FOR_MS = 7 * DAY_MS;

function followOf({ organiser, series }: FollowTarget): Followed {
  if (!organiser && !series)
    throw invalidInput('organiser', {
      ja: '主催かシリーズを指定してください',
      en: 'Give an organiser or a series',
    });
  const id = hash('sha256', JSON.stringify([organiser, series]), 'base64url');
  return { id, organiser: organiser ?? null, series: series ?? null };
}

const isFollow = (userId: string, id: string) => and(eq(follows.userId, userId), eq(follows.id, id));

const storedFollows = (db: Database, userId: string) =>
  db.select().from(follows).where(eq(follows.userId, userId)).orderBy(follows.organiser, follows.series);

export const followsOf = async (db: Database, userId: string): Promise<Followed[]> =>
  (await storedFollows(db, userId)).map(({ id, organiser, series }) => ({ id, organiser, series }));

export async function startFollowing(
  { db, catalogue }: Site,
  userId: string,
  target: FollowTarget,
): Promise<Followed> {
  const follow = followOf(target);
  if ((await followsOf(db, userId)).filter(({ id }) => id !== follow.id).length >= MAX_FOLLOWS) {
    throw new Refusal(409, 'too_many_follows', {
      ja: `フォローできるのは${MAX_FOLLOWS}件までです。不要なフォローを外してください`,
      en: `A member can follow up to ${MAX_FOLLOWS} series and organisers. Unfollow some first`,
    });
  }
  const firstShown = await catalogue.read((view) =>
    Object.fromEntries(eventsOf(view, follow).map(({ id }) => [id, 0])),
  );
  await db
    .insert(follows)
    .values({ userId, ...follow, firstShown })
    .onConflictDoNothing();
  return follow;
}

export async function stopFollowing(db: Database, userId: string, target: FollowTarget): Promise<void> {
  await db.delete(follows).where(isFollow(userId, followOf(target).id));
}

/** The coming dates of all that a member follows: the new ones, then the soonest. It notes which it has now shown. */
export async function followedEvents({ db, catalogue }: Site, userId: string): Promise<FollowedEvent[]> {
  const stored = await storedFollows(db, userId);
  if (stored.length === 0) return [];
  const { updates, items } = await catalogue.read((view, show) => {
    const dates = stored.map((follow) => ({
      follow,
      shown: eventsOf(view, follow).map((row) => ({ row, at: follow.firstShown[row.id] ?? view.now })),
    }));
    const all = dates.flatMap(({ shown }) => shown).filter(({ row }) => row.disruption !== 'cancelled');
    const newIds = new Set(all.filter(({ at }) => view.now - at < NEW_FOR_MS).map(({ row }) => row.id));
    return {
      updates: dates
        .map(({ follow, shown }) => ({
          follow,
          firstShown: Object.fromEntries(shown.map(({ row, at }) => [row.id, at])),
        }))
        .filter(({ follow, firstShown }) => !isDeepStrictEqual(follow.firstShown, firstShown)),
      items: [...new Set(all.map(({ row }) => row))]
        .sort((a, b) => Number(newIds.has(b.id)) - Number(newIds.has(a.id)) || eventStart(a) - eventStart(b))
        .slice(0, EVENTS_SHOWN)
        .map((row) => ({ event: show.event(row), isNew: newIds.has(row.id) })),
    };
  });
  for (const { follow, firstShown } of updates)
    await db.update(follows).set({ firstShown }).where(isFollow(userId, follow.id));
  return items;
}
