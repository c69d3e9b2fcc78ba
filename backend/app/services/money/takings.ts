import { and, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import { groupedBy, sumOf } from '@domain/lists';
import { takingsOf, type Takings } from '@domain/money/ledger';
import type { Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import { payments } from '../../db/tables/money';
import { ENTRY_SUMS, LISTING_NAME } from './sums';

export interface BookTakings extends Takings {
  bookId: string;
  listingName: string;
  /** From the payments, where the other sums come from the entries. The two must agree. */
  receivedYen: number;
  paidEntries: number;
  distances: (Takings & { label: string | null })[];
}

const DISTANCE_LABEL = sql<string | null>`(select label from race_distances where id = entries.distance_id)`;

/** Both tables are read at one moment, so that the sums agree while money is coming in. */
export const readTakings = (db: Database, bookId?: string) =>
  db.transaction(
    async (tx) => {
      const inBook = bookId ? eq(entries.bookId, bookId) : undefined;
      const received = await tx
        .select({
          bookId: entries.bookId,
          isReturned: sql<boolean>`${payments.returnedAt} is not null`,
          yen: sql`sum(${payments.amountYen})`.mapWith(Number),
        })
        .from(payments)
        .leftJoin(entries, eq(entries.id, payments.entryId))
        .where(and(isNull(payments.voidedAt), inBook))
        .groupBy(sql`1, 2`);
      const rows = await tx
        .select({ ...ENTRY_SUMS, bookId: entries.bookId, listingName: LISTING_NAME, label: DISTANCE_LABEL })
        .from(entries)
        .where(and(inBook, or(gt(entries.paidYen, 0), inArray(entries.status, ['pending_payment', 'paid']))));

      const receivedBy = (fits: (sum: (typeof received)[number]) => boolean) =>
        sumOf(received.filter(fits), ({ yen }) => yen);
      const books = [...groupedBy(rows, (row) => row.bookId)].map(([id, own]): BookTakings => ({
        bookId: id,
        listingName: own[0]?.listingName ?? '',
        receivedYen: receivedBy((sum) => sum.bookId === id),
        paidEntries: own.filter(({ status, paidYen }) => status === 'paid' && paidYen > 0).length,
        ...takingsOf(own),
        distances: [...groupedBy(own, ({ label }) => label)].map(([label, inDistance]) => ({
          label,
          ...takingsOf(inDistance),
        })),
      }));
      const ofEntries = takingsOf(rows);
      return {
        books: books.sort((a, b) => b.receivedYen - a.receivedYen || a.bookId.localeCompare(b.bookId)),
        ...ofEntries,
        receivedYen: receivedBy(() => true),
        repaidYen: ofEntries.repaidYen + receivedBy(({ isReturned }) => isReturned),
        unmatchedYen: receivedBy((sum) => sum.bookId === null && !sum.isReturned),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

export type SiteTakings = Awaited<ReturnType<typeof readTakings>>;
