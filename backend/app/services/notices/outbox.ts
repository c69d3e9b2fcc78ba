// Mail goes out after the change that caused it, and at least once: a process that dies between sending a mail and
// noting that sends it again, under the same Message-ID.
import { eq, inArray, isNotNull, lte, or, sql } from 'drizzle-orm';
import { nextMailAttemptAt } from '@domain/notices/retries';
import { isoInstant, MINUTE_MS } from '@domain/time';
import type { MailFailure } from '../../core/mail';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { notices } from '../../db/tables/notices';
import { letterOf } from './letters';
import { selectNotices, type NoticeRow } from './read';

const MAILS_AT_ONCE = 16;

/** How long mails are left to the process that took them. It outlasts the timeouts of a server that hangs. */
const LEASE_MS = MINUTE_MS;

/** No transaction stays open while the mail server is talked to. */
async function takeDueMail(db: Database, now: number, count: number): Promise<NoticeRow[]> {
  const due = db
    .select({ id: notices.id })
    .from(notices)
    .where(lte(notices.mailDueAt, isoInstant(now)))
    .orderBy(notices.mailDueAt, notices.id)
    .limit(count)
    .for('update', { skipLocked: true });
  const taken = await db
    .update(notices)
    .set({ mailDueAt: isoInstant(now + LEASE_MS) })
    .where(sql`${notices.id} = any(array(${due}))`)
    .returning({ id: notices.id });
  const ids = taken.map(({ id }) => id);
  return ids.length > 0 ? selectNotices(db).where(inArray(notices.id, ids)).orderBy(notices.id) : [];
}

function noteFailure({ db, clock }: Runtime, { stored }: NoticeRow, { fault, reply }: MailFailure) {
  const mailAttempts = stored.mailAttempts + 1;
  const nextAt = nextMailAttemptAt(mailAttempts, clock.now());
  return db
    .update(notices)
    .set({ mailAttempts, mailDueAt: nextAt ? isoInstant(nextAt) : null, mailFault: fault, mailReply: reply })
    .where(eq(notices.id, stored.id));
}

/** Sends up to `limit` of the mails that are due. It stops early where the server takes none. */
export async function sendOwedMail(runtime: Runtime, limit = Infinity): Promise<void> {
  const { db, clock, mailer, settings } = runtime;
  for (let tried = 0; tried < limit; tried += MAILS_AT_ONCE) {
    const rows = await takeDueMail(db, clock.now(), Math.min(MAILS_AT_ONCE, limit - tried));
    const outcomes = await Promise.all(
      rows.map(async (row) => {
        const letter = letterOf(row, settings.publicUrl);
        const failure = letter && (await mailer.send(letter));
        if (failure) await noteFailure(runtime, row, failure);
        return failure ? [] : [row.stored.id];
      }),
    );
    const sentIds = outcomes.flat();
    if (sentIds.length === 0) return;
    await db
      .update(notices)
      .set({ mailDueAt: null, mailFault: null, mailReply: null })
      .where(inArray(notices.id, sentIds));
  }
}

const isUnsent = or(isNotNull(notices.mailDueAt), isNotNull(notices.mailFault));

/** The mails that have failed and are still unsent. Those that only wait their turn need no editor. */
export const countUnsentMail = (db: Database): Promise<number> =>
  db.$count(notices, isNotNull(notices.mailFault));

/** What is unsent, by why. A null fault has not been tried yet. */
export const describeUnsentMail = (db: Database) =>
  db
    .select({
      fault: notices.mailFault,
      count: sql<number>`count(*)::int`,
      givenUp: sql<number>`(count(*) filter (where ${notices.mailDueAt} is null))::int`,
      oldestAt: sql`min(${notices.createdAt})`.mapWith(notices.createdAt),
      nextAt: sql<string | null>`min(${notices.mailDueAt})`.mapWith(notices.mailDueAt),
      reply: sql<string | null>`max(${notices.mailReply})`,
    })
    .from(notices)
    .where(isUnsent)
    .groupBy(notices.mailFault)
    .orderBy(notices.mailFault);

export const listFailedMail = (db: Database, limit: number): Promise<NoticeRow[]> =>
  selectNotices(db).where(isNotNull(notices.mailFault)).orderBy(notices.id).limit(limit);

export async function retryFailedMail({ db, clock }: Runtime): Promise<void> {
  await db
    .update(notices)
    .set({ mailDueAt: isoInstant(clock.now()), mailAttempts: 0 })
    .where(isNotNull(notices.mailFault));
}

/** For sample data, whose notices tell of nothing that has just happened. */
export async function dropOwedMail(db: Database): Promise<void> {
  await db.update(notices).set({ mailDueAt: null }).where(isNotNull(notices.mailDueAt));
}
