// Whose money a line of a bank statement is. Where that is not certain, it is nobody's until an editor says.
import { sumOf } from '../lists';
import { tokyoDate } from '../time';
import { namesIn } from './payerNames';
import { isNearReference, referencesIn } from './references';

export interface Transfer {
  payerText: string;
  amountYen: number;
  paidAt: string;
}

/** An entry that money may be meant for. */
export interface Bill {
  entryId: string;
  /** The same for all of one member's entries in one race, since one payment can cover them all. */
  payerId: string;
  reference: string;
  /** As `nameKey` spells them. */
  names: string[];
  /** The sums that would settle it, alone or with the member's other entries. Empty if nothing is owed. */
  sumsYen: number[];
  /** Payments that an editor or a portal has recorded, and that no statement has shown yet. */
  unseen: { amountYen: number; day: string }[];
  enteredOn: string;
}

export const QUEUE_REASONS = ['unknown', 'ambiguous', 'maybe_repeat'] as const;
export type QueueReason = (typeof QUEUE_REASONS)[number];

export type Match<Listed extends Bill = Bill> =
  { bill: Listed; by: 'reference' | 'name'; reason?: undefined } | { bill: null; reason: QueueReason };

function indexed<Listed extends Bill>(bills: readonly Listed[], keysOf: (bill: Bill) => string[]) {
  const index = new Map<string, Listed[]>();
  for (const bill of bills) {
    for (const key of new Set(keysOf(bill))) index.set(key, [...(index.get(key) ?? []), bill]);
  }
  return (keys: string[]) => keys.flatMap((key) => index.get(key) ?? []);
}

function onlyPayerOf<Listed extends Bill>(bills: Listed[], by: 'reference' | 'name'): Match<Listed> {
  const [bill] = bills;
  if (!bill) return { bill: null, reason: 'unknown' };
  return bills.every(({ payerId }) => payerId === bill.payerId)
    ? { bill, by }
    : { bill: null, reason: 'ambiguous' };
}

function awaits({ sumsYen, unseen, enteredOn }: Bill, { amountYen, paidAt }: Transfer): boolean {
  const day = tokyoDate(paidAt);
  return (
    (enteredOn <= day && sumsYen.includes(amountYen)) ||
    unseen.some((payment) => payment.amountYen === amountYen && payment.day === day)
  );
}

/**
 * By the reference anywhere in the payer's text, then by the kana name with the amount. A name pays a member's bill
 * once, and not where a reference has: a second such line may be a namesake's.
 */
export function matchTransfers<Listed extends Bill>(
  transfers: readonly Transfer[],
  bills: readonly Listed[],
): Match<Listed>[] {
  const withReferences = indexed(bills, ({ reference }) => [reference]);
  const withNames = indexed(bills, ({ names }) => names);
  const matches = transfers.map(({ payerText }) =>
    onlyPayerOf(withReferences(referencesIn(payerText)), 'reference'),
  );
  const paidFor = new Set(matches.map(({ bill }) => bill?.payerId));

  return transfers.map((transfer, index) => {
    const byReference = matches[index];
    if (byReference && (byReference.bill || byReference.reason === 'ambiguous')) return byReference;
    const named = withNames(namesIn(transfer.payerText));
    const match = onlyPayerOf(
      named.filter((bill) => !paidFor.has(bill.payerId) && awaits(bill, transfer)),
      'name',
    );
    paidFor.add(match.bill?.payerId);
    return match;
  });
}

export type Likeness = 'reference' | 'name' | 'amount';

const MAX_LIKELY = 5;
const WEIGHTS: Record<Likeness, number> = { reference: 4, name: 2, amount: 1 };

/** What an editor chooses from, the likeliest first. The amount alone counts only where it singles out a few. */
export function likelyBills<Listed extends Bill>(transfer: Transfer, bills: readonly Listed[]) {
  const references = referencesIn(transfer.payerText);
  const names = namesIn(transfer.payerText);
  const alike = bills.flatMap((bill) => {
    const likenesses: Likeness[] = [];
    if (references.some((typed) => isNearReference(typed, bill.reference))) likenesses.push('reference');
    if (bill.names.some((name) => names.includes(name))) likenesses.push('name');
    if (bill.sumsYen.includes(transfer.amountYen)) likenesses.push('amount');
    const score = sumOf(likenesses, (likeness) => WEIGHTS[likeness]);
    return score > 0 ? { bill, likenesses, score } : [];
  });
  const telling = alike.length > MAX_LIKELY ? alike.filter(({ score }) => score > WEIGHTS.amount) : alike;
  return telling.sort((a, b) => b.score - a.score).slice(0, MAX_LIKELY);
}
