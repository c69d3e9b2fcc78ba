import { and, eq, isNull } from 'drizzle-orm';
import { entryStatusAt, isLive } from '@domain/entryRules';
import type { Database } from '../../db/database';
import { events, races } from '../../db/tables/catalogue';
import { entries } from '../../db/tables/entries';
import type { Site } from '../site';
import { bothNames, clipDeadlines, eventClipDeadlines, type MemberDeadline } from './clipDeadlines';

const liveEntriesOf = (db: Database, userId: string) =>
  db
    .select({
      id: entries.id,
      raceId: entries.raceId,
      eventId: entries.eventId,
      status: entries.status,
      paymentDeadline: entries.paymentDeadline,
      race: { name: races.name, nameEn: races.nameEn, disruption: races.disruption },
      event: { name: events.title, nameEn: events.titleEn, disruption: events.disruption },
    })
    .from(entries)
    .leftJoin(races, eq(races.id, entries.raceId))
    .leftJoin(events, eq(events.id, entries.eventId))
    .where(and(eq(entries.userId, userId), isNull(entries.endReason)));

/** Every deadline that a member can be reminded of, whatever the topics. */
export async function deadlinesOf(site: Site, userId: string, now: number): Promise<MemberDeadline[]> {
  const held = (await liveEntriesOf(site.db, userId)).filter((entry) => isLive(entryStatusAt(entry, now)));
  const deadlines = [
    ...(await clipDeadlines(site, userId, new Set(held.map(({ raceId }) => raceId)))),
    ...(await eventClipDeadlines(site, userId, new Set(held.map(({ eventId }) => eventId)))),
  ];

  for (const entry of held) {
    const listing = entry.race ?? entry.event;
    const isUnpaid = entry.status === 'pending_payment';
    if (!isUnpaid || !entry.paymentDeadline || !listing || listing.disruption === 'cancelled') continue;
    deadlines.push({
      type: 'payment_deadline',
      subjectId: entry.id,
      at: entry.paymentDeadline,
      name: bothNames(listing.name, listing.nameEn),
      raceId: entry.raceId,
      entryId: entry.id,
    });
  }
  return deadlines;
}
