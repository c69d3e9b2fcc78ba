// A cursor here is the id of the last row that was sent, so a made-up one finds nothing and can do no harm.
import { sql, type SQL } from 'drizzle-orm';
import type { PageOf } from '@domain/schemas/common';

export interface Paging {
  limit: number;
  cursor?: string;
}

/** The rows that sort after the cursor's own, which `isCursorRow` picks from `source`. */
export const afterCursor = (order: SQL, source: SQL, isCursorRow: SQL | undefined): SQL | undefined =>
  isCursorRow && sql`(${order}) > (select ${order} from ${source} where ${isCursorRow})`;

/** `items` were read with one more than the limit, which tells whether a page follows. */
export const toPage = <Item extends { id: string }>(items: Item[], limit: number): PageOf<Item> => ({
  items: items.slice(0, limit),
  nextCursor: items.length > limit ? (items[limit - 1]?.id ?? null) : null,
});
