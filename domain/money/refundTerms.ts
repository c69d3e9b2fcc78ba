// What goes back when an entry ends. The form, the cancel dialog and the server all ask here.
import { epochMs } from '../time';
import type { EntryStatus } from '../vocabulary';

/** Null is always, and `never` is never. */
export type RefundDeadline = string | null;

export const isCancellingRefunded = (deadline: RefundDeadline, now: number): boolean =>
  deadline === null || (deadline !== 'never' && now <= epochMs(deadline));

interface Sums {
  status: EntryStatus;
  feeYen: number;
  paidYen: number;
  repaidYen: number;
}

const moneyInHand = ({ paidYen, repaidYen }: Sums) => paidYen - repaidYen;

/** The part of the fee that has been paid for a confirmed place. Money that bought no place is never kept. */
const feePaid = (entry: Sums) => (entry.status === 'paid' ? Math.min(entry.feeYen, moneyInHand(entry)) : 0);

export const keptOnCancelling = (entry: Sums, deadline: RefundDeadline, now: number): number =>
  isCancellingRefunded(deadline, now) ? 0 : feePaid(entry);

/** All that is owed back once the member has cancelled, an overpayment included. */
export const refundOnCancelling = (entry: Sums, deadline: RefundDeadline, now: number): number =>
  moneyInHand(entry) - keptOnCancelling(entry, deadline, now);

/** `refundYen` is the organiser's choice for each place: null for all of the fee, 0 for none of it. */
export const keptOnCallOff = (entry: Sums & { places: number }, refundYen: number | null): number => {
  if (refundYen === null) return 0;
  // The sum comes off what was paid, which is less than the fee while a change of distance is still owed for.
  const restYen = Math.min(entry.feeYen, entry.paidYen) - refundYen * entry.places;
  return Math.max(Math.min(feePaid(entry), restYen), 0);
};
