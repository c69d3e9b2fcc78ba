// What an organiser's cancelling or moving does to the entries.
import { changesEndAt, isLive } from '../entryRules';
import { keptOnCallOff } from '../money/refundTerms';
import type { Notice, NoticeKind } from '../notices/notice';
import { epochMs } from '../time';
import { dueYen, refundDueYen, toPay } from './balance';
import type { EntryBook } from './book';
import { hasRoomFor } from './capacity';
import type { EntryRecord } from './entryRecord';
import { poolOf } from './guidelines';
import { awaitPayment, confirm, deadlineFor, end } from './steps';
import { firstSoldOut } from './stock';

const calledOffNotice = (entry: EntryRecord): Notice => ({
  kind: 'called_off',
  refundDueYen: refundDueYen(entry),
});

const wasConfirmed = (entry: EntryRecord) => entry.confirmedAt !== null;

/** Ends a live entry, and owes back what the organiser has chosen. One that is called off already follows a new choice. */
export function callOff(book: EntryBook, entry: EntryRecord): void {
  const wasCalledOff = entry.endReason === 'called_off';
  if (!wasCalledOff && !isLive(entry.status)) return;
  const status = wasCalledOff && wasConfirmed(entry) ? 'paid' : entry.status;
  const waivedYen = entry.feeYen - keptOnCallOff({ ...entry, status }, book.guidelines.callOffRefundYen);
  if (wasCalledOff && waivedYen === entry.waivedYen) return;
  end(book, entry, { status: 'cancelled', reason: 'called_off', waivedYen }, calledOffNotice);
}

const reinstatedNotice = (entry: EntryRecord): Notice => ({ kind: 'reinstated', ...toPay(entry) });

function reinstateOne(book: EntryBook, entry: EntryRecord): void {
  const heldPlace = wasConfirmed(entry) || entry.paymentDeadline !== null;
  if (heldPlace && hasRoomFor(book, entry) && !firstSoldOut(book, entry)) {
    if (dueYen({ ...entry, waivedYen: 0 }) === 0) confirm(book, entry, reinstatedNotice);
    else awaitPayment(book, { ...entry, confirmedAt: null }, deadlineFor(book, entry), reinstatedNotice);
  } else if (!heldPlace || (entry.queueNumber !== null && !wasConfirmed(entry))) {
    const status = entry.queueNumber === null ? 'applied' : 'waitlisted';
    const hoping = { ...entry, status, endReason: null, waivedYen: 0, paymentDeadline: null } as const;
    book.record(hoping, reinstatedNotice(hoping));
  }
}

/** A cancellation that is taken back, as after a slip in a sheet, costs nobody their place. Those who held one come first. */
export function reinstate(book: EntryBook, entries: readonly EntryRecord[]): void {
  const turnOf = (entry: EntryRecord) => (wasConfirmed(entry) ? 0 : entry.paymentDeadline === null ? 2 : 1);
  const calledOff = entries.filter(({ endReason, userId }) => endReason === 'called_off' && userId !== null);
  for (const entry of calledOff.sort((a, b) => turnOf(a) - turnOf(b))) reinstateOne(book, entry);
}

/** The steps that start the days to pay. */
const ASKING_KINDS: readonly NoticeKind[] = ['entered', 'won', 'payment_corrected', 'reinstated'];

/**
 * The entry stands, and its member is told. An unpaid one gets the deadline that the new day would have given it. A
 * day that is already past moves no deadline, so that a mistyped year expires nobody.
 */
export function move(book: EntryBook, entry: EntryRecord): void {
  if (!isLive(entry.status)) return;
  const { listing } = poolOf(book.guidelines, entry);
  const notice: Notice = { kind: 'moved', date: listing.date };
  if (entry.status !== 'pending_payment' || changesEndAt(listing) <= book.now)
    return void book.record(entry, notice);
  const askedAt =
    entry.history.filter(({ kind }) => ASKING_KINDS.includes(kind)).at(-1)?.at ?? entry.createdAt;
  awaitPayment(book, entry, deadlineFor(book, entry, epochMs(askedAt)), notice);
}
