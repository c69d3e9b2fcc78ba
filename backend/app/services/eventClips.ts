import { and, eq } from 'drizzle-orm';
import { MAX_CLIPS } from '@domain/activity';
import { eventEnd } from '@domain/eventDays';
import type { EventClip } from '@domain/schemas/following';
import { epochMs } from '@domain/time';
import { orNotFound, Refusal } from '../core/refusal';
import type { Database } from '../db/database';
import { eventClips } from '../db/tables/following';
import type { Site } from './site';

/** Those still to come, the soonest first. Sessions are many and soon over, so past and withdrawn ones drop out. */
export async function eventClipsOf({ db, catalogue }: Site, userId: string): Promise<EventClip[]> {
  const clips = await db.select().from(eventClips).where(eq(eventClips.userId, userId));
  if (clips.length === 0) return [];
  const coming = await catalogue.read((view, show) =>
    clips.flatMap(({ eventId }) => {
      const row = view.events.listedRow(eventId);
      return row && eventEnd(row) >= view.now ? { eventId, event: show.event(row) } : [];
    }),
  );
  return coming.sort(
    (a, b) => epochMs(a.event.date) - epochMs(b.event.date) || a.eventId.localeCompare(b.eventId),
  );
}

export async function clipEvent(site: Site, userId: string, eventId: string): Promise<EventClip> {
  const event = await site.catalogue.read((view, show) =>
    show.event(orNotFound(view.events.listedRow(eventId))),
  );
  const others = (await eventClipsOf(site, userId)).filter((clip) => clip.eventId !== eventId);
  if (others.length >= MAX_CLIPS) {
    throw new Refusal(409, 'too_many_clips', {
      ja: `クリップできるイベントは${MAX_CLIPS}件までです。不要なクリップを外してください`,
      en: `A member can clip up to ${MAX_CLIPS} events. Remove some first`,
    });
  }
  await site.db.insert(eventClips).values({ userId, eventId }).onConflictDoNothing();
  return { eventId, event };
}

export async function unclipEvent(db: Database, userId: string, eventId: string): Promise<void> {
  await db.delete(eventClips).where(and(eq(eventClips.userId, userId), eq(eventClips.eventId, eventId)));
}
