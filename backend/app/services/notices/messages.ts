// An editor's message to the entrants of a race or event.
import { randomUUID } from 'node:crypto';
import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import { bookIdOf } from '@domain/entries/entryRecord';
import { entryStatusAt } from '@domain/entryRules';
import type { NoticeWords } from '@domain/notices/wording';
import { isoInstant } from '@domain/time';
import type { EntryStatus } from '@domain/vocabulary';
import { inChunks, type Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import { entrantMessages } from '../../db/tables/notices';
import type { Storage } from '../entries/readEntries';
import { writeNotices } from './write';

export interface Listing {
  raceId: string | null;
  eventId: string | null;
}

/** Entries that the organiser called off are told apart from those that their members cancelled. */
export type AudienceStatus = EntryStatus | 'called_off';

export interface Audience extends Listing {
  /** Empty for all. */
  distanceIds: string[];
  statuses: AudienceStatus[];
}

/** One entry of each member, so that somebody with several gets the message once. */
export async function recipientsOf({ db, clock }: Storage, audience: Audience) {
  const { id, userId, status, endReason, paymentDeadline, heldUntil } = entries;
  const inDistances =
    audience.distanceIds.length > 0 ? inArray(entries.distanceId, audience.distanceIds) : undefined;
  const rows = await db
    .select({ id, userId, status, endReason, paymentDeadline, offerExpiresAt: heldUntil })
    .from(entries)
    .where(and(eq(entries.bookId, bookIdOf(audience)), isNotNull(userId), inDistances))
    .orderBy(entries.createdAt);
  const now = clock.now();
  const chosen = rows.filter(
    (row) =>
      row.endReason !== 'entered_again' &&
      audience.statuses.includes(row.endReason === 'called_off' ? 'called_off' : entryStatusAt(row, now)),
  );
  return [...new Map(chosen.map((row) => [row.userId, { userId: row.userId, entryId: row.id }])).values()];
}

const NOTICES_A_STATEMENT = 5000;

/** Writes the notices, and takes no book's lock. Resolves to how many members get one. */
export const sendMessage = (
  { db, clock }: Storage,
  audience: Audience,
  wording: { words: NoticeWords; wordsEn: NoticeWords | null },
): Promise<number> =>
  db.transaction(async (tx) => {
    const { raceId, eventId } = audience;
    const recipients = await recipientsOf({ db: tx, clock }, audience);
    const messageId = randomUUID();
    const now = clock.now();
    await tx.insert(entrantMessages).values({
      id: messageId,
      raceId,
      eventId,
      ...wording,
      recipients: recipients.length,
      sentAt: isoInstant(now),
    });
    const notice = { kind: 'message', messageId } as const;
    for (const chunk of inChunks(recipients, NOTICES_A_STATEMENT)) {
      await writeNotices(
        tx,
        chunk.map((recipient) => ({ ...recipient, raceId, eventId, notice })),
        now,
      );
    }
    return recipients.length;
  });

export const sentMessages = (db: Database, { raceId, eventId }: Listing) =>
  db
    .select()
    .from(entrantMessages)
    .where(raceId === null ? eq(entrantMessages.eventId, eventId ?? '') : eq(entrantMessages.raceId, raceId))
    .orderBy(desc(entrantMessages.sentAt));
