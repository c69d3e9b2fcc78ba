// Money that was recorded by mistake, and money that has gone back.
import type { Notice } from '../notices/notice';
import { dueYen, refundDueYen, toPay } from './balance';
import type { EntryBook } from './book';
import { hasCheckedIn, type EntryRecord } from './entryRecord';
import { payersEntries } from './pay';
import { Rejection } from './rejection';
import { takeReleaseBack } from './release';
import { awaitPayment, confirm, deadlineFor } from './steps';

const correctionNotice = (entry: EntryRecord): Notice => ({
  kind: 'payment_corrected',
  ...toPay(entry),
  refundDueYen: refundDueYen(entry),
});

const without = (entry: EntryRecord, yen: number): EntryRecord => ({
  ...entry,
  paidYen: entry.paidYen - yen,
});

function debit(book: EntryBook, before: EntryRecord, yen: number): EntryRecord {
  const entry = without(before, yen);
  const deadline = deadlineFor(book, entry);
  // The runner was told that the place was theirs, so they get the usual days to pay again, from now.
  if (entry.status === 'paid' && dueYen(entry) > 0 && deadline > book.now && !hasCheckedIn(entry)) {
    takeReleaseBack(book, before);
    return awaitPayment(
      book,
      { ...without(book.get(entry.id), yen), confirmedAt: null },
      deadline,
      correctionNotice,
    );
  }
  // An entry that has ended is not asked for money again.
  const after = entry.endReason === null ? entry : { ...entry, waivedYen: entry.waivedYen + dueYen(entry) };
  return book.record(after, correctionNotice(after));
}

const notInHand = () =>
  new Rejection('already_repaid', {
    ja: 'この入金は、返金済みか、退会した会員の別の申し込みに充てられています。返金済みの場合は、先に返金を取り消してください',
    en: 'This money has been paid back, or went to another entry of a deleted account. If it was paid back, undo that refund first',
  });

/**
 * `namedYen` gives what the payments that name an entry add up to, without the mistaken money. That money comes out
 * of the entries that hold more, which is where it had gone.
 */
export function takeBack(
  book: EntryBook,
  named: EntryRecord,
  amountYen: number,
  namedYen: (entryId: string) => number,
): EntryRecord | Rejection {
  let left = amountYen;
  const shares = payersEntries(book, named).map(({ id, paidYen, repaidYen }) => {
    const yen = Math.min(Math.max(paidYen - Math.max(namedYen(id), repaidYen), 0), left);
    left -= yen;
    return { id, yen };
  });
  if (left > 0) return notInHand();
  for (const { id, yen } of shares) if (yen > 0) debit(book, book.get(id), yen);
  return book.get(named.id);
}

/** Notes that money has gone back. The sum is the one that the editor saw, which may no longer be owed. */
export function repay(book: EntryBook, entry: EntryRecord, yen: number): EntryRecord | Rejection {
  if (yen > refundDueYen(entry)) {
    return new Rejection('not_owed', {
      ja: 'この金額は返金予定ではありません。すでに返金済みか、金額が変わっています',
      en: 'This sum is not owed. It has been settled already, or has changed',
    });
  }
  return book.record({ ...entry, repaidYen: entry.repaidYen + yen }, { kind: 'refund_paid', yen });
}

/**
 * For a sum that the bank has paid from a file, and that must be recorded even if less is owed by now. The excess
 * comes out of the entries that it has gone to meanwhile, which are judged again.
 */
export function repaySent(book: EntryBook, entry: EntryRecord, yen: number): EntryRecord | Rejection {
  const owedYen = Math.min(refundDueYen(entry), yen);
  const excessYen = yen - owedYen;
  let left = excessYen;
  for (const { id } of payersEntries(book, book.record({ ...entry, repaidYen: entry.repaidYen + owedYen }))) {
    const holder = book.get(id);
    const share = Math.min(holder.paidYen - holder.repaidYen, left);
    if (share > 0) debit(book, holder, share);
    left -= share;
  }
  if (left > 0) return notInHand();
  const after = book.get(entry.id);
  return book.record(
    { ...after, paidYen: after.paidYen + excessYen, repaidYen: after.repaidYen + excessYen },
    { kind: 'refund_paid', yen },
  );
}

/** For a refund that never went out, or came back from the bank. */
export function undoRepayment(book: EntryBook, entry: EntryRecord, yen: number): EntryRecord {
  const after = { ...entry, repaidYen: entry.repaidYen - yen };
  if (after.status === 'pending_payment' && dueYen(after) === 0)
    return confirm(book, after, correctionNotice);
  return book.record(after, correctionNotice(after));
}
