import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Notice } from '@domain/notices/notice';
import { isoInstant } from '@domain/time';
import type { Database } from '../../db/database';

export interface OwedNotice {
  /** Null for a deleted account, which is told nothing. */
  userId: string | null;
  entryId: string | null;
  raceId: string | null;
  eventId: string | null;
  notice: Notice;
}

/** For a statement that writes more. `owed` is a list of OwedNotice as JSON, and `now` an ISO instant. */
export const noticeInsertion = (owed: string | Placeholder, now: string | Placeholder): SQL => sql`
  insert into notices (user_id, entry_id, race_id, event_id, facts, created_at, mail_due_at)
  select "userId", "entryId", "raceId", "eventId", notice, ${now}::timestamptz, ${now}::timestamptz
  from json_to_recordset(${owed}::text::json)
    as owed ("userId" text, "entryId" text, "raceId" text, "eventId" text, notice jsonb)
  where "userId" is not null`;

/** Belongs in the transaction that causes them. Their mails go out after it has committed. */
export async function writeNotices(tx: Database, owed: readonly OwedNotice[], now: number): Promise<void> {
  if (owed.length > 0) await tx.execute(noticeInsertion(JSON.stringify(owed), isoInstant(now)));
}
