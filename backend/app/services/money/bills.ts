import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { neededYen } from '@domain/entries/pay';
import { groupedBy, sumOf } from '@domain/lists';
import type { Bill, Transfer } from '@domain/money/matching';
import { nameKey } from '@domain/money/payerNames';
import { referencesIn } from '@domain/money/references';
import { DAY_MS, epochMs, isoInstant, tokyoDate } from '@domain/time';
import { isAmong, type Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { entries, runnerProfiles } from '../../db/tables/entries';
import { payments } from '../../db/tables/money';
import { ENTRY_SUMS, LISTING_NAME } from './sums';

export interface ListedBill extends Bill {
  bookId: string;
  listingName: string;
  runnerName: string | null;
  neededYen: number;
}

/** An entry that expired longer than this before a transfer is found by its reference alone. */
const RECENTLY_EXPIRED_MS = 7 * DAY_MS;

/** The entries that these transfers could be meant for: those that they name, and those that want money. */
export async function readBills(db: Database, transfers: readonly Transfer[]): Promise<ListedBill[]> {
  if (transfers.length === 0) return [];
  const earliest = transfers.reduce((first, { paidAt }) => Math.min(first, epochMs(paidAt)), Infinity);
  const unseen = await db
    .select()
    .from(payments)
    .where(
      and(
        isNull(payments.statementKey),
        isNull(payments.voidedAt),
        gte(payments.paidAt, isoInstant(earliest - DAY_MS)),
      ),
    );
  const unseenByEntry = groupedBy(unseen, ({ entryId }) => entryId);
  const references = transfers.flatMap(({ payerText }) => referencesIn(payerText));

  const rows = await db
    .select({
      ...ENTRY_SUMS,
      id: entries.id,
      userId: entries.userId,
      bookId: entries.bookId,
      reference: entries.paymentReference,
      createdAt: entries.createdAt,
      listingName: LISTING_NAME,
      runnerName: sql<
        string | null
      >`coalesce(${entries.participants} -> 0 -> 'runner' ->> 'name', ${users.name})`,
      names: sql<(string | null)[]>`jsonb_path_query_array(${entries.participants}, '$[*].runner.nameKana')
        || jsonb_build_array(${runnerProfiles.runner} ->> 'nameKana', ${users.name})`,
    })
    .from(entries)
    .leftJoin(users, eq(users.id, entries.userId))
    .leftJoin(runnerProfiles, eq(runnerProfiles.userId, entries.userId))
    .where(
      or(
        isAmong(entries.paymentReference, references),
        isAmong(entries.id, [...unseenByEntry.keys()]),
        eq(entries.status, 'pending_payment'),
        sql`${entries.status} = 'paid' and ${entries.paidYen} - ${entries.repaidYen} < ${entries.feeYen}`,
        and(
          eq(entries.endReason, 'unpaid'),
          gte(entries.paymentDeadline, isoInstant(earliest - RECENTLY_EXPIRED_MS)),
        ),
      ),
    );

  const byPayer = groupedBy(rows, ({ id, userId, bookId }) => `${userId ?? id} ${bookId}`);
  return [...byPayer].flatMap(([payerId, own]) => {
    const unexpired = own.filter(({ status }) => status !== 'expired');
    const totals = [sumOf(own, neededYen), sumOf(unexpired, neededYen)];
    return own.map((row) => ({
      entryId: row.id,
      payerId,
      bookId: row.bookId,
      reference: row.reference,
      listingName: row.listingName,
      runnerName: row.runnerName,
      names: row.names.map((name) => nameKey(name ?? '')).filter(Boolean),
      neededYen: neededYen(row),
      sumsYen: neededYen(row) > 0 ? [neededYen(row), ...totals] : [],
      unseen: (unseenByEntry.get(row.id) ?? []).map(({ amountYen, paidAt }) => ({
        amountYen,
        day: tokyoDate(paidAt),
      })),
      enteredOn: tokyoDate(row.createdAt),
    }));
  });
}
