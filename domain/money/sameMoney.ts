// One transfer can be heard of three times: from an editor, from a portal and from a statement.
import { tokyoDate } from '../time';

export const PAYMENT_SOURCES = ['editor', 'statement', 'portal', 'test'] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

export interface Report {
  amountYen: number;
  paidAt: string;
  /** The portal's own id for it, once a portal has reported it. */
  externalId: string | null;
  /** Its line, once a statement has shown it. */
  statementKey: string | null;
}

/**
 * The recorded payment that a portal's report or a statement's line is another word of: the amount and the day agree,
 * and that kind of word has not come for it yet. What an editor records is always more money.
 */
export function sameMoneyAs<Recorded extends Report>(report: Report, recorded: readonly Recorded[]) {
  const marks = (['externalId', 'statementKey'] as const).filter((mark) => report[mark] !== null);
  if (marks.length === 0) return undefined;
  return recorded.find(
    (payment) =>
      marks.every((mark) => payment[mark] === null) &&
      payment.amountYen === report.amountYen &&
      tokyoDate(payment.paidAt) === tokyoDate(report.paidAt),
  );
}
