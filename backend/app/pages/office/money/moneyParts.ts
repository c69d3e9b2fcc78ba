// What the pages about money have in common.
import { z } from 'zod';
import { yenText } from '@domain/figures';
import type { PaymentSource } from '@domain/money/sameMoney';
import { isoInstant, startOfTokyoDay, tokyoDate } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import { invalidInput } from '../../../core/refusal';
import { CellFault, type CellType } from '../../../services/listings/cells/cellType';
import { calendarDate } from '../../../services/listings/cells/dates';
import { yen as yenCell } from '../../../services/listings/cells/numbers';
import type { ListedPayment } from '../../../services/money/queue';
import type { Payment } from '../../../services/money/receiving';
import { field } from '../../kit/forms';
import type { Say } from '../../kit/language';
import { grid, link, table, tag } from '../../kit/parts';
import { stateOf, type FormState, type FormValues } from '../../kit/submission';
import { officePath, pageQuery, ROWS_A_PAGE } from '../frame';

export const MONEY = {
  amount: { ja: '金額', en: 'Amount' },
  paidOn: { ja: '入金日', en: 'Paid on' },
  payer: { ja: '振込人', en: 'Payer' },
  reference: { ja: '支払番号', en: 'Payment reference' },
  listing: { ja: '大会・イベント', en: 'Race or event' },
  name: { ja: '氏名', en: 'Name' },
  action: { ja: '操作', en: 'Action' },
};

const SOURCES: Record<PaymentSource, Bilingual> = {
  editor: { ja: '手入力', en: 'By hand' },
  statement: { ja: '入出金明細', en: 'Statement' },
  portal: { ja: 'ポータル', en: 'Portal' },
  test: { ja: 'テスト決済', en: 'Test payment' },
};

export const bookQuery = pageQuery.extend({
  book: z
    .string()
    .max(300)
    .regex(/^[^\0]*$/)
    .optional(),
});

/** One row more than is shown, which tells whether a page follows. */
export const sliceOf = (page: number, size = ROWS_A_PAGE) => ({ limit: size + 1, offset: (page - 1) * size });

export const entryLink = (reference: string) => link(officePath('payments', { reference }), reference);

export function paymentState(say: Say, { entryId, voidedAt, returnedAt }: Payment) {
  if (voidedAt) return tag(say({ ja: '無効', en: 'Void' }));
  if (returnedAt) return tag(say({ ja: '振込人に返金済み', en: 'Sent back' }));
  return entryId === null && tag(say({ ja: '未照合', en: 'Unmatched' }), 'error');
}

export const paymentTable = (say: Say, listed: readonly ListedPayment[]) =>
  table(
    say({ ja: '入金', en: 'Payments' }),
    [MONEY.paidOn, MONEY.amount, MONEY.payer, MONEY.reference, MONEY.listing, MONEY.action].map(say),
    listed.map(({ payment, reference, listingName }) => [
      tokyoDate(payment.paidAt),
      yenText(payment.amountYen),
      payment.payerText ?? say(SOURCES[payment.source]),
      [reference && entryLink(reference), ' ', paymentState(say, payment)],
      listingName,
      link(officePath('payment', { id: payment.id }), say({ ja: '訂正・取り消し', en: 'Correct or void' })),
    ]),
  );

const PAID_ON_HINT = {
  ja: '通帳や明細にある日付です。期限内かどうかは、この日付で判定します。',
  en: "The day on the bank's statement. It decides whether the money was in time.",
};

/** The day is never filled in for a new payment: a transfer is seen days after it is made. */
export const moneyFields = (say: Say, form: FormState) =>
  grid(
    field({
      ...stateOf(form, 'amountYen'),
      label: say({ ja: '入金額（円）', en: 'Amount received (yen)' }),
      input: { inputmode: 'numeric', required: true },
    }),
    field({
      ...stateOf(form, 'paidOn'),
      label: say(MONEY.paidOn),
      hint: say(PAID_ON_HINT),
      input: { type: 'date', required: true },
    }),
  );

/** Reads a field as a sheet's cell would be read, and refuses it at that field. */
export function readField<Value>(values: FormValues, name: string, cell: CellType<Value>): Value {
  const text = values[name]?.trim();
  if (!text) throw invalidInput(name, { ja: '入力してください', en: 'Fill this in' });
  try {
    return cell.parse(text);
  } catch (error) {
    throw error instanceof CellFault ? invalidInput(name, error.messages) : error;
  }
}

export function readMoney(values: FormValues, now: number): Pick<Payment, 'amountYen' | 'paidAt'> {
  const amountYen = readField(values, 'amountYen', yenCell);
  if (amountYen === 0)
    throw invalidInput('amountYen', { ja: '1円以上を入力してください', en: 'Enter ¥1 or more' });
  const day = readField(values, 'paidOn', calendarDate);
  if (day > tokyoDate(now))
    throw invalidInput('paidOn', {
      ja: '今日までの日付を入力してください',
      en: 'Enter today or an earlier day',
    });
  return { amountYen, paidAt: isoInstant(startOfTokyoDay(day)) };
}
