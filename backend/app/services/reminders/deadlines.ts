import { and, eq, inArray, isNull } from 'drizzle-orm';
import { entryStatusAt, holdsPlace } from '@domain/entryRules';
import type { Deadline } from '@domain/reminders';
import type { Bilingual } from '@domain/vocabulary';
import type { Database } from '../../db/database';
import { events, races } from '../../db/tables/catalogue';
import { entries } from '../../db/tables/entries';
import type { Site } from '../site';

export interface MemberDeadline extends Deadline {
  name: Bilingual;
  raceId: string | null;
  entryId: string | null;
}

const bothNames = (name: string, nameEn: string | null): Bilingual => ({ ja: name, en: nameEn ?? name });

const liveEntriesOf = (db: Database, userId: string) =>
  db
    .select({
      id: entries.id,
      raceId: entries.raceId,
      status: entries.status,
      paymentDeadline: entries.paymentDeadline,
      race: { name: races.name, nameEn: races.nameEn, disruption: races.disruption },
      event: { name: events.title, nameEn: events.titleEn, disruption: events.disruption },
    })
    .from(entries)
    .leftJoin(races, eq(races.id, entries.raceId))
    .leftJoin(events, eq(events.id, entries.eventId))
    .where(and(eq(entries.userId, userId), inArray(entries.status, ['pending_payment', 'paid'])));

async function clipDeadlines({ db, portal }: Site, userId: string, enteredRaceIds: Set<string | null>) {
  const drafts = new Map((await portal.plans.of(userId)).map(({ raceId, hasDraft }) => [raceId, hasDraft]));
  const { id, name, nameEn, entryOpensAt, entryClosesAt } = races;
  const clipped = await db
    .select({ id, name, nameEn, entryOpensAt, entryClosesAt })
    .from(races)
    .where(and(inArray(id, [...drafts.keys()]), isNull(races.disruption), eq(races.withdrawn, false)));

  const deadlines: MemberDeadline[] = [];
  for (const race of clipped) {
    const about = {
      subjectId: race.id,
      raceId: race.id,
      entryId: null,
      name: bothNames(race.name, race.nameEn),
    };
    if (race.entryOpensAt) {
      deadlines.push({
        ...about,
        type: 'clip_entry_open',
        at: race.entryOpensAt,
        hasDraft: drafts.get(race.id),
      });
    }
    if (race.entryClosesAt && !enteredRaceIds.has(race.id)) {
      deadlines.push({ ...about, type: 'clip_entry_close', at: race.entryClosesAt });
    }
  }
  return deadlines;
}

/** Every deadline that a member can be reminded of, whatever the topics. */
export async function deadlinesOf(site: Site, userId: string, now: number): Promise<MemberDeadline[]> {
  const held = (await liveEntriesOf(site.db, userId)).filter((entry) =>
    holdsPlace(entryStatusAt(entry, now)),
  );
  const deadlines = await clipDeadlines(site, userId, new Set(held.map(({ raceId }) => raceId)));

  for (const entry of held) {
    const listing = entry.race ?? entry.event;
    const isUnpaid = entry.status === 'pending_payment';
    if (!isUnpaid || !entry.paymentDeadline || !listing || listing.disruption) continue;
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
