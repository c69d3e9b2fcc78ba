import type { Notice } from '@domain/notices/notice';
import { isoInstant } from '@domain/time';
import type { Database } from '../../db/database';
import { givenRows } from '../../db/jsonRows';
import { prepared, send } from '../../db/pipelined';
import { notices } from '../../db/tables/notices';

export interface OwedNotice {
  /** Null for a deleted account, which is told nothing. */
  userId: string | null;
  entryId: string | null;
  raceId: string | null;
  eventId: string | null;
  notice: Notice;
}

const OWED = givenRows(notices, 'notices', [
  'userId',
  'entryId',
  'raceId',
  'eventId',
  'facts',
  'createdAt',
  'mailDueAt',
]);

/** With `noticeValues`, for a statement that writes more. */
export const NOTICE_INSERTION = OWED.insertion;

export const noticeValues = (owed: readonly OwedNotice[], createdAt: string) =>
  OWED.values(
    owed.flatMap(({ userId, entryId, raceId, eventId, notice: facts }) =>
      userId === null ? [] : { userId, entryId, raceId, eventId, facts, createdAt, mailDueAt: createdAt },
    ),
  );

const WRITE_NOTICES = prepared('', NOTICE_INSERTION);

/** Belongs in the transaction that causes them. Their mails go out after it has committed. */
export async function writeNotices(tx: Database, owed: readonly OwedNotice[], now: number): Promise<void> {
  if (owed.length > 0) await send(tx, WRITE_NOTICES, noticeValues(owed, isoInstant(now)));
}
