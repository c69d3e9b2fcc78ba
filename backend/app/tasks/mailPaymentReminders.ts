import { and, between, eq, sql } from 'drizzle-orm';
import { toPay } from '@domain/entries/balance';
import { groupedBy } from '@domain/lists';
import { FIRST_PAYMENT_REMINDER_MS, isMailOwed } from '@domain/reminders';
import { epochMs, isoInstant } from '@domain/time';
import { isAmong, LOCKS } from '../db/database';
import { entries } from '../db/tables/entries';
import { reminderDeliveries, topicChoices } from '../db/tables/member';
import { notices } from '../db/tables/notices';
import { CANCELLED_BOOKS } from '../services/entries/listingChanges';
import type { Storage } from '../services/entries/readEntries';
import { ENTRY_SUMS } from '../services/money/sums';
import { writeNotices } from '../services/notices/write';

/** A payment reminder that no device has scheduled or shown becomes a notice, and so a mail, if its topic is on. */
export const mailPaymentReminders = ({ db, clock }: Storage): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS.reminders})`);
    const now = clock.now();
    const { id, userId, raceId, eventId, paymentDeadline, createdAt } = entries;
    const isTurnedOff = and(
      eq(topicChoices.userId, userId),
      eq(topicChoices.key, 'payment_deadline'),
      eq(topicChoices.enabled, false),
    );
    const unpaid = await tx
      .select({ ...ENTRY_SUMS, id, userId, raceId, eventId, paymentDeadline, createdAt })
      .from(entries)
      .leftJoin(topicChoices, isTurnedOff)
      .where(
        and(
          between(entries.dueAt, isoInstant(now), isoInstant(now + FIRST_PAYMENT_REMINDER_MS)),
          eq(entries.status, 'pending_payment'),
          sql`${topicChoices.userId} is null and ${entries.bookId} not in (${CANCELLED_BOOKS})`,
        ),
      );
    if (unpaid.length === 0) return;

    const userIds = unpaid.map((entry) => entry.userId);
    const onDevices = groupedBy(
      await tx.select().from(reminderDeliveries).where(isAmong(reminderDeliveries.userId, userIds)),
      (delivery) => delivery.userId,
    );
    const told = groupedBy(
      await tx
        .select({
          entryId: notices.entryId,
          at: notices.createdAt,
          payBy: sql<string>`${notices.facts} ->> 'payBy'`,
        })
        .from(notices)
        .where(and(isAmong(notices.userId, userIds), sql`${notices.facts} ->> 'payBy' is not null`)),
      ({ entryId }) => entryId,
    );

    const owed = unpaid.filter((entry) => {
      const at = entry.paymentDeadline ?? now;
      const delivered = new Map(
        onDevices.get(entry.userId ?? '')?.map((each) => [each.reminderId, each.deadline]),
      );
      const toldAt = (told.get(entry.id) ?? []).filter(({ payBy }) => epochMs(payBy) === epochMs(at));
      const lastToldAt = Math.max(...toldAt.map((notice) => epochMs(notice.at)));
      return isMailOwed({ type: 'payment_deadline', subjectId: entry.id, at }, delivered, lastToldAt, now);
    });
    await writeNotices(
      tx,
      owed.map((entry) => ({
        userId: entry.userId,
        entryId: entry.id,
        raceId: entry.raceId,
        eventId: entry.eventId,
        notice: { kind: 'payment_reminder', ...toPay(entry) },
      })),
      now,
    );
  });
