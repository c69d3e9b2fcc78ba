import { recordPayment } from '@backend/services/entries/payments';
import { readTakings } from '@backend/services/money/takings';
import { entering } from '../entries/support';
import { importing, sheet } from '../imports/support';

export const ACCOUNT = {
  bankName: 'みなと銀行',
  bankCode: '0123',
  branchCode: '045',
  type: 'ordinary',
  number: '1234567',
  holder: 'サンプル キョウコ',
};

/** The last instant to pay for an entry made at TEST_NOW is the end of 8 May, and its place is kept through the 11th. */
export const IN_THE_HOLD = '2026-05-11T10:00:00+09:00';
export const AFTER_THE_HOLD = '2026-05-12T10:00:00+09:00';

/** A statement with two amount columns. A line is a day, the payer's text and the sum. */
export const statementOf = (...lines: [string, string, number][]) =>
  sheet('日付,摘要,支払い金額,預かり金額', ...lines.map(([day, payer, yen]) => `${day},${payer},,${yen}`));

export function paying(context) {
  const { load } = importing(context);
  const { entered, ...rest } = entering(context);
  const pay = ({ id }, report = {}) => recordPayment(context.site, { entryId: id, ...report });
  return {
    ...rest,
    entered,
    load,
    pay,
    async paidUp(listing, overrides = {}) {
      const own = await entered(listing, overrides);
      await pay(own.entry);
      return own;
    },
    /** Changes a race as an editor's sheet would. */
    async editRace({ id }, cells: Record<string, string>) {
      const { errors } = await load(
        'races',
        sheet(['大会ID', ...Object.keys(cells)].join(), [id, ...Object.values(cells)].join()),
      );
      if (errors.length > 0) throw new Error(errors[0].message);
    },
    takingsOf: ({ id }) => readTakings(context.site.db, `race:${id}`),
    /** The newest first. */
    noticesOf: async ({ as }) => (await context.api('GET /me/notices', { as })).body.items,
  };
}
