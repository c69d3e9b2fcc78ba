import { groupedDigits, yenText } from '@domain/figures';
import { sumOf } from '@domain/lists';
import { tokyoDate } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import { columnLetter, type StatementColumns } from '../../../imports/statements/columns';
import {
  isQueued,
  needsAttention,
  OUTCOME_WORDS,
  type StatementImport,
} from '../../../imports/statements/importStatement';
import type { JudgedDeposit } from '../../../services/money/statements';
import { field } from '../../kit/forms';
import { html, type Content } from '../../kit/html';
import type { Say } from '../../kit/language';
import { button, figureCard, grid, heading, muted, notice, table, tag } from '../../kit/parts';
import { entryLink, MONEY } from './moneyParts';

const MAX_LINES_SHOWN = 200;
const ROW = { ja: '行', en: 'Row' };

const isOld = ({ outcome }: JudgedDeposit) => outcome === 'repeat' || outcome === 'known';

const TALLIES: [Bilingual, (deposit: JudgedDeposit) => boolean][] = [
  [{ ja: '支払済みになる入金', en: 'Pay for entries' }, ({ outcome }) => outcome === 'paid'],
  [{ ja: '金額不足', en: 'Too little' }, ({ outcome }) => outcome === 'short'],
  [{ ja: '返金の対象', en: 'To be paid back' }, ({ outcome }) => outcome === 'refund_due'],
  [{ ja: '未照合', en: 'Unmatched' }, isQueued],
  [{ ja: '記録済み', en: 'Recorded before' }, isOld],
];

/** What the page shows, small enough to keep. The lines that want a look come first, then those matched by name. */
export function summaryOf({ deposits, withdrawalCount, report }: StatementImport) {
  const rank = (deposit: JudgedDeposit) =>
    needsAttention(deposit) ? 0 : isOld(deposit) ? 3 : deposit.match?.by === 'name' ? 1 : 2;
  return {
    tallies: TALLIES.map(([label, counts]) => {
      const counted = deposits.filter(counts);
      return { label, count: counted.length, totalYen: sumOf(counted, ({ amountYen }) => amountYen) };
    }),
    lines: [...deposits].sort((a, b) => rank(a) - rank(b)).slice(0, MAX_LINES_SHOWN),
    depositCount: deposits.length,
    withdrawalCount,
    errors: report.errors.slice(0, MAX_LINES_SHOWN),
    changesAnything: report.created + report.updated > 0,
  };
}

export type StatementSummary = ReturnType<typeof summaryOf>;

function lineCells(say: Say, deposit: JudgedDeposit): Content[] {
  const { row, paidAt, amountYen, payerText, outcome, match } = deposit;
  return [
    row,
    tokyoDate(paidAt),
    yenText(amountYen),
    payerText,
    tag(
      say(OUTCOME_WORDS[outcome]),
      needsAttention(deposit) ? 'error' : outcome === 'paid' ? 'success' : 'plain',
    ),
    match && [
      entryLink(match.bill.reference),
      ` ${match.bill.runnerName ?? ''} · ${match.bill.listingName}`,
      match.by === 'name' && say({ ja: '（名前と金額で照合）', en: ' (by name and amount)' }),
    ],
  ];
}

export function statementView(say: Say, summary: StatementSummary, next: Content): Content {
  const { tallies, lines, depositCount, withdrawalCount, errors } = summary;
  const cards = tallies
    .filter(({ count }) => count > 0)
    .map(({ label, count, totalYen }) =>
      figureCard(`${say(label)} · ${yenText(totalYen)}`, groupedDigits(count)),
    );
  const headings = [
    ROW,
    MONEY.paidOn,
    MONEY.amount,
    MONEY.payer,
    { ja: '結果', en: 'Result' },
    { ja: '申し込み', en: 'Entry' },
  ];
  return [
    depositCount > 0
      ? html`<div class="tallies">${cards}</div>`
      : notice(say({ ja: 'この明細に入金はありません。', en: 'This statement has no deposit.' })),
    withdrawalCount > 0 &&
      muted(
        say({
          ja: `入金でない${groupedDigits(withdrawalCount)}行は無視します。`,
          en: `Lines that are no deposit, and are ignored: ${groupedDigits(withdrawalCount)}.`,
        }),
      ),
    errors.length > 0 && [
      heading(say({ ja: '読めない行', en: 'Lines that cannot be read' })),
      table(
        say({ ja: 'エラー', en: 'Errors' }),
        [ROW, { ja: '列', en: 'Column' }, { ja: '内容', en: 'Fault' }].map(say),
        errors.map(({ row, column, message }) => [row, column, message]),
      ),
    ],
    next,
    lines.length > 0 &&
      table(
        say({ ja: '入金', en: 'Deposits' }),
        headings.map(say),
        lines.map((line) => lineCells(say, line)),
      ),
    depositCount > lines.length &&
      muted(
        say({
          ja: `ほか${groupedDigits(depositCount - lines.length)}件`,
          en: `And ${groupedDigits(depositCount - lines.length)} more.`,
        }),
      ),
  ];
}

const SAMPLE_ROWS = 12;

/** Each column is offered with its first few cells, so that an editor can tell them without opening the file. */
export function columnForm(
  say: Say,
  rows: readonly string[][],
  found: StatementColumns | undefined,
): Content {
  const top = rows.slice(Math.max(found?.headerRow ?? 0, 0)).slice(0, SAMPLE_ROWS);
  const width = Math.max(0, ...top.map((cells) => cells.length));
  const widest = top.filter((cells) => cells.length === width);
  const options = Array.from({ length: width }, (_, position) => {
    const samples = widest.flatMap((cells) => cells[position]?.trim().slice(0, 20) || []).slice(0, 3);
    return { value: columnLetter(position), label: `${columnLetter(position)}: ${samples.join(' | ')}` };
  });
  const choice = (name: string, label: Bilingual, position: number | undefined) =>
    field({
      name,
      label: say(label),
      value: position === undefined ? '' : columnLetter(position),
      options: [{ value: '', label: '' }, ...options],
      input: { required: name !== 'payer2' },
    });
  return html`<form>
    ${grid(
      choice('date', { ja: '日付の列', en: 'Date' }, found?.date[0]),
      choice('amount', { ja: '入金額の列', en: 'Amount received' }, found?.amount),
      choice('payer', { ja: '振込人の列', en: "Payer's text" }, found?.payer[0]),
      choice(
        'payer2',
        { ja: '振込人の列（2つ目、任意）', en: "More of the payer's text (optional)" },
        found?.payer[1],
      ),
    )}
    ${button(say({ ja: 'この列で読み直す', en: 'Read with these columns' }), found ? 'quiet' : 'primary')}
  </form>`;
}
