import { canCancelEntry, entryStatusAt } from '@domain/entryRules';
import { sumOf } from '@domain/lists';
import { refundOnCancelling } from '@domain/money/refundTerms';
import type { Entry } from '@domain/schemas/entry';

/** A kept entry ages: once it has expired by the clock, nothing is due for it. */
export const dueNow = (entry: Entry, now: number): number =>
  entryStatusAt(entry, now) === 'expired' ? 0 : entry.dueYen;

export const refundIfCancelled = (entry: Entry, now: number): number =>
  canCancelEntry(entry, now) ? refundOnCancelling(entry, entry.refundDeadline, now) : entry.refundDueYen;

/** Deleting the account cancels what can be cancelled. */
export const owedOnLeaving = (entries: readonly Entry[], now: number): number =>
  sumOf(entries, (entry) => refundIfCancelled(entry, now));
