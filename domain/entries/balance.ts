import type { EntryStatus } from '../vocabulary';
import type { EntryRecord } from './entryRecord';

export type Sums = Pick<
  EntryRecord,
  'status' | 'feeYen' | 'waivedYen' | 'paidYen' | 'repaidYen' | 'paysAtVenue'
>;

const NOT_CHARGED_YET: readonly EntryStatus[] = ['applied', 'waitlisted', 'offered'];

export const chargedYen = ({ status, feeYen, waivedYen, paysAtVenue }: Sums): number =>
  paysAtVenue || NOT_CHARGED_YET.includes(status) ? 0 : feeYen - waivedYen;

const balanceYen = (entry: Sums) => chargedYen(entry) - entry.paidYen + entry.repaidYen;

export const dueYen = (entry: Sums): number => Math.max(balanceYen(entry), 0);
export const refundDueYen = (entry: Sums): number => Math.max(-balanceYen(entry), 0);

/** What a notice says about paying. */
export const toPay = (entry: Sums & Pick<EntryRecord, 'paymentDeadline'>) => ({
  dueYen: dueYen(entry),
  payBy: entry.status === 'pending_payment' ? entry.paymentDeadline : null,
});
