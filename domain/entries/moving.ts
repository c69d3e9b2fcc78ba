import { changesEndAt } from '../entryRules';
import { epochMs } from '../time';
import type { EntryBook } from './book';
import type { EntryRecord } from './entryRecord';
import { poolOf } from './guidelines';
import { awaitPayment, deadlineFor } from './steps';

/**
 * Gives an unpaid entry the deadline that its listing's new start would have given it. A start that is already past
 * moves nothing, so that a mistyped year expires nobody.
 */
export function moveDeadline(book: EntryBook, entry: EntryRecord): void {
  if (changesEndAt(poolOf(book.guidelines, entry).listing) <= book.now) return;
  const placed = entry.history.findLast(({ kind }) => kind === 'entered' || kind === 'won');
  awaitPayment(book, entry, deadlineFor(book, entry, epochMs(placed?.at ?? entry.createdAt)));
}
