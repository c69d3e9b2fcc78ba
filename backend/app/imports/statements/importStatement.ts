import { yenText } from '@domain/figures';
import type { Bilingual } from '@domain/vocabulary';
import type { Runtime } from '../../db/runtime';
import type { ImportOptions } from '../../services/listings/options';
import { refusedReport, type ImportError, type ImportReport } from '../../services/listings/report';
import {
  previewDeposits,
  recordDeposits,
  type DepositOutcome,
  type JudgedDeposit,
} from '../../services/money/statements';
import { FileFault } from '../faults';
import { readGrids } from '../spreadsheets/readGrids';
import { findColumns, pointedColumns, USUAL_HEADERS } from './columns';
import { readLines } from './readLines';

export const OUTCOME_WORDS: Record<DepositOutcome, Bilingual> = {
  paid: { ja: '支払済みになります', en: 'Pays for its entry' },
  short: { ja: '金額が不足しています', en: 'Too little' },
  refund_due: { ja: '返金の対象になります', en: 'To be paid back' },
  unknown: { ja: '該当する申し込みがありません', en: 'No entry fits' },
  ambiguous: { ja: '該当する申し込みが複数あります', en: 'Several entries fit' },
  maybe_repeat: {
    ja: '取り込み済みの明細と、残高だけが違います',
    en: 'Differs from an imported line only in its balance',
  },
  known: { ja: '記録済みの入金です', en: 'Recorded already' },
  repeat: { ja: '取り込み済みです', en: 'Imported before' },
};

export const isQueued = ({ outcome }: JudgedDeposit): boolean =>
  outcome === 'unknown' || outcome === 'ambiguous' || outcome === 'maybe_repeat';

export const needsAttention = (deposit: JudgedDeposit): boolean =>
  isQueued(deposit) || deposit.outcome === 'short' || deposit.outcome === 'refund_due';

/** A statement is one transaction, which holds up entries to the races that it pays for. */
const MAX_DEPOSITS = 20_000;

const tooManyDeposits = () =>
  new FileFault({
    ja: '入金が20,000件を超えています。期間を分けてダウンロードしてください',
    en: 'The statement has more than 20,000 deposits. Download it in shorter periods',
  });

export class ColumnsUnknown extends FileFault {
  constructor() {
    super({
      ja: '日付・入金額・振込人の列が分かりませんでした。列を指定してください（コマンドでは --columns）',
      en: 'The columns for the date, the amount received and the payer were not found. Point them out (--columns)',
    });
  }
}

/** The statement's rows and their columns. Of a workbook, the first worksheet that has them. */
export async function readStatement(bytes: Uint8Array, pointed: ImportOptions['statementColumns']) {
  const grids = await readGrids(bytes, USUAL_HEADERS);
  const found = grids.map(({ rows }) => ({
    rows,
    columns: pointed ? pointedColumns(rows, pointed) : findColumns(rows),
  }));
  return found.find(({ columns }) => columns) ?? { rows: grids[0]?.rows ?? [], columns: undefined };
}

export interface StatementImport {
  report: ImportReport;
  deposits: JudgedDeposit[];
  withdrawalCount: number;
}

function reportOf(deposits: JudgedDeposit[], errors: ImportError[], language: keyof Bilingual): ImportReport {
  const count = (counted: DepositOutcome) => deposits.filter(({ outcome }) => outcome === counted).length;
  return {
    ...refusedReport(errors),
    isRefused: false,
    created: deposits.length - count('known') - count('repeat'),
    updated: count('known'),
    unchanged: count('repeat'),
    unmatched: deposits.filter(isQueued).length,
    warnings: deposits.filter(needsAttention).map(({ row, amountYen, outcome }) => ({
      row,
      column: null,
      message: `${yenText(amountYen)}: ${OUTCOME_WORDS[outcome][language]}`,
    })),
  };
}

/** All of a statement's deposits, or none. `created` counts the new payments, those that wait in the queue included. */
export async function importStatement(
  runtime: Runtime,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<StatementImport> {
  const { language = 'en', dryRun, skipInvalid, statementColumns } = options;
  const { rows, columns } = await readStatement(bytes, statementColumns);
  if (!columns) throw new ColumnsUnknown();
  const { deposits: lines, withdrawalCount, faults } = readLines(rows, columns);
  if (lines.length > MAX_DEPOSITS) throw tooManyDeposits();
  const errors = faults.map(({ row, column, messages }) => ({ row, column, message: messages[language] }));
  if (errors.length > 0 && !skipInvalid)
    return { report: refusedReport(errors), deposits: [], withdrawalCount };

  const deposits = dryRun
    ? await previewDeposits(runtime, lines)
    : await runtime.db.transaction((tx) => recordDeposits({ ...runtime, db: tx }, lines));
  return { report: reportOf(deposits, errors, language), deposits, withdrawalCount };
}
