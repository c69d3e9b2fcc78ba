import { groupedDigits } from '@domain/figures';
import { FileFault } from '../faults';
import { MAX_SHEET_CHARACTERS } from '../limits';
import type { Grid } from './grid';
import { readDelimited } from './readDelimited';
import { isWorkbook, readWorkbook } from './readWorkbook';

const ROWS_A_PIECE = 250;

const tooMuchText = () =>
  new FileFault({
    ja: `セルの文字数の合計が多すぎます（上限は${groupedDigits(MAX_SHEET_CHARACTERS)}文字）。ファイルを分けてください`,
    en: `The cells hold more than ${groupedDigits(MAX_SHEET_CHARACTERS)} characters in all. Split the file`,
  });

/** Yields each worksheet, followed by its rows in slices. */
export async function* parseGrids(
  bytes: Uint8Array,
  headerNames: readonly string[],
): AsyncGenerator<Omit<Grid, 'rows'> | string[][]> {
  const grids = isWorkbook(bytes)
    ? await readWorkbook(bytes)
    : [{ name: null, isHidden: false, rows: readDelimited(bytes, headerNames) }];
  // A workbook stores a text once however many cells share it, but each would be a copy from here on.
  let characters = 0;
  for (const { rows } of grids) for (const row of rows) for (const text of row) characters += text.length;
  if (characters > MAX_SHEET_CHARACTERS) throw tooMuchText();

  for (const { rows, ...worksheet } of grids) {
    yield worksheet;
    for (let start = 0; start < rows.length; start += ROWS_A_PIECE)
      yield rows.slice(start, start + ROWS_A_PIECE);
  }
}
