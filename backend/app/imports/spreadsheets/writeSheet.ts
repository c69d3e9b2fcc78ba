import { stringify } from 'csv-stringify/sync';
import { inSlices } from '../../services/slices';
import { guardFormula } from './formulas';
import { packWorkbook } from './workbookThread';

export const SHEET_MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export type SheetFormat = keyof typeof SHEET_MEDIA_TYPES;

/** Without the byte order mark, Japanese Excel reads a CSV file as Shift_JIS. */
async function writeCsv(rows: string[][]): Promise<Buffer> {
  const pieces = ['\uFEFF'];
  await inSlices(rows, (slice) => {
    const guarded = slice.map((row) => row.map(guardFormula));
    pieces.push(stringify(guarded, { record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ }));
  });
  return Buffer.from(pieces.join(''));
}

function textCell(text: string) {
  // A text cell of a workbook never runs, so only an apostrophe that reading would take off needs a guard.
  const guarded = text.startsWith("'") ? guardFormula(text) : text;
  // The format reads _x000D_ as a character's code, and the writer does not escape it.
  const value = guarded.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return text ? { value, format: '@' } : null;
}

const writeWorkbook = (rows: string[][]): Promise<Buffer> =>
  packWorkbook(rows, textCell, { stickyRowsCount: 1, columns: rows[0]?.map(() => ({ width: 18 })) });

/** The first row is the header. Every cell stays text, whatever it starts with. */
export const writeSheet = (rows: string[][], format: SheetFormat): Promise<Buffer> =>
  format === 'xlsx' ? writeWorkbook(rows) : writeCsv(rows);
