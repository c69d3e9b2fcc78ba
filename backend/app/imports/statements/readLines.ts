import type { Transfer } from '@domain/money/matching';
import { PAYER_CELL_SEPARATOR } from '@domain/money/payerNames';
import type { Bilingual } from '@domain/vocabulary';
import { CellFault, unreadable, withoutSpaces } from '../../services/listings/cells/cellType';
import { openingMoment } from '../../services/listings/cells/moments';
import type { StatementColumns } from './columns';

export interface StatementLine extends Transfer {
  /** As a spreadsheet numbers it. */
  row: number;
  balanceYen: number | null;
}

export interface LineFault {
  row: number;
  column: string | null;
  messages: Bilingual;
}

export interface Statement {
  deposits: StatementLine[];
  withdrawalCount: number;
  faults: LineFault[];
}

const MAX_AMOUNT_YEN = 1_000_000_000;
const MAX_PAYER_LENGTH = 200;

const SIGNED_YEN = /^([-+△▲(]?)[¥\\]?([-+]?)(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?(?:円|jpy)?([-)]?)$/;
const OUTGOING = /出金|支払|払出|引出|引落|^出$|^払$|^2$|debit|withdraw|^dr$/;
const TOTALS = /合計|小計|総計|繰越|total/;

/** NaN for what is no sum. Accountants write a minus as △, ▲ or brackets, and Shift_JIS has \ for ¥. */
function signedYen(text: string): number {
  const spelling = withoutSpaces(text);
  if (/^[-ー*]*$/.test(spelling)) return 0;
  const [, lead = '', sign = '', digits, trail = ''] = SIGNED_YEN.exec(spelling) ?? [];
  return Number(digits?.replaceAll(',', '')) * (/[-△▲(]/.test(lead + sign + trail) ? -1 : 1);
}

function amountOf(text: string): number {
  const amountYen = signedYen(text);
  if (amountYen <= MAX_AMOUNT_YEN) return amountYen;
  unreadable('10億円までの整数の金額として読めません', 'This is not a whole amount of up to a billion yen');
}

/** The deposits of a statement. A day without a time counts from its start, so a transfer on the last day is in time. */
export function readLines(rows: readonly string[][], columns: StatementColumns): Statement {
  const statement: Statement = { deposits: [], withdrawalCount: 0, faults: [] };
  const header = rows[columns.headerRow] ?? [];

  rows.forEach((cells, index) => {
    const textAt = (position = -1) => cells[position]?.trim() ?? '';
    const dateText = columns.date.map(textAt).join('/');
    const isHeader = header.length > 0 && textAt(columns.amount) === header[columns.amount]?.trim();
    const isTotals = !/\d/.test(withoutSpaces(dateText)) && TOTALS.test(withoutSpaces(cells.join('')));
    if (index <= columns.headerRow || isHeader || isTotals || cells.every((text) => !text.trim())) return;

    const row = index + 1;
    let position = columns.amount;
    try {
      const amountYen = amountOf(textAt(position));
      if (amountYen <= 0 || OUTGOING.test(withoutSpaces(textAt(columns.direction)))) {
        statement.withdrawalCount += 1;
        return;
      }
      position = columns.date[0] ?? position;
      const payerText = columns.payer.map(textAt).filter(Boolean).join(PAYER_CELL_SEPARATOR);
      const balanceYen = textAt(columns.balance) ? signedYen(textAt(columns.balance)) : NaN;
      statement.deposits.push({
        row,
        paidAt: openingMoment.parse(dateText),
        amountYen,
        payerText: payerText.slice(0, MAX_PAYER_LENGTH).toWellFormed(),
        balanceYen: Number.isSafeInteger(balanceYen) ? balanceYen : null,
      });
    } catch (error) {
      if (!(error instanceof CellFault)) throw error;
      const quoted = position === columns.amount ? textAt(position) : dateText;
      const cell = quoted.slice(0, 40);
      const messages = { ja: `「${cell}」: ${error.messages.ja}`, en: `"${cell}": ${error.messages.en}` };
      statement.faults.push({ row, column: header[position]?.trim() || null, messages });
    }
  });
  return statement;
}
