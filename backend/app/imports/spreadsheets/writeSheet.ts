import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { inChunks } from '../../db/database';
import { guardFormula } from './formulas';
import { writeWorkbook } from './writeWorkbook';

export const SHEET_MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export type SheetFormat = keyof typeof SHEET_MEDIA_TYPES;

type Slices = AsyncIterable<string[][]> | Iterable<string[][]>;

/** Lets the server answer requests after each slice. */
async function* unhurried(slices: Slices): AsyncGenerator<string[][]> {
  for await (const slice of slices) {
    yield slice;
    await setImmediate();
  }
}

/** Without the byte order mark, Japanese Excel reads a CSV file as Shift_JIS. */
async function writeCsv(slices: AsyncIterable<string[][]>): Promise<Buffer> {
  const pieces = [Buffer.from('\uFEFF')];
  for await (const slice of slices) {
    const guarded = slice.map((row) => row.map(guardFormula));
    pieces.push(Buffer.from(stringify(guarded, { record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ })));
  }
  return Buffer.concat(pieces);
}

/** As `writeSheet`, for rows that come a slice at a time and are never all in memory. */
export const writeSlices = (slices: Slices, format: SheetFormat): Promise<Buffer> =>
  (format === 'xlsx' ? writeWorkbook : writeCsv)(unhurried(slices));

/** The first row is the header. Every cell stays text, whatever it starts with. */
export const writeSheet = (rows: string[][], format: SheetFormat): Promise<Buffer> =>
  writeSlices(inChunks(rows), format);
