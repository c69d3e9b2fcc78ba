import { groupedDigits } from '@domain/figures';
import { FileFault } from '../faults';
import { MAX_COLUMNS, MAX_ROWS } from '../limits';
import { HEADER_SEARCH_ROWS } from './headers';

export const tooManyRows = () =>
  new FileFault({
    ja: `行が多すぎます（上限は${groupedDigits(MAX_ROWS)}行）。ファイルを分けてください`,
    en: `The sheet has more than ${groupedDigits(MAX_ROWS)} rows. Split it into several files`,
  });

/** Refuses a cell that stands beyond the limits, before the rest of its sheet is read. */
export function checkPosition(row: number, column: number): void {
  if (row > MAX_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
  if (column <= MAX_COLUMNS) return;
  throw new FileFault(
    { ja: `列が多すぎます（上限は${MAX_COLUMNS}列）`, en: `The sheet has more than ${MAX_COLUMNS} columns` },
    row,
  );
}
