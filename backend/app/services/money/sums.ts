import { sql } from 'drizzle-orm';
import { entries } from '../../db/tables/entries';

const { status, endReason, feeYen, waivedYen, paidYen, repaidYen, paysAtVenue } = entries;

/** The columns that an entry's balance is worked out from. */
export const ENTRY_SUMS = { status, endReason, feeYen, waivedYen, paidYen, repaidYen, paysAtVenue };

export const LISTING_NAME = sql<string>`coalesce(
  (select name from races where id = entries.race_id), (select title from events where id = entries.event_id))`;
