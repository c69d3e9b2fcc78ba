import { pipeline } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { decodeText } from '../decodeText';
import { FileFault } from '../faults';
import type { Column } from '../../services/listings/column';
import { MAX_COLUMNS } from '../limits';
import { inPieces, PIECE_BYTES } from './pieces';
import { checkPosition } from './gridLimits';
import { findHeader, HEADER_SEARCH_ROWS } from './headers';

const DELIMITERS = [',', '\t', ';', '|'];

const LENIENT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  // The rest of an endless row becomes one cell, which checkPosition then refuses.
  ignore_last_delimiters: MAX_COLUMNS + 1,
};

const notText = () =>
  new FileFault({
    ja: 'テキストではないデータ（NUL文字）を含んでいます。CSV・TSV・xlsx で保存し直してください',
    en: 'The file holds data that is not text (NUL characters). Save it again as CSV, TSV or xlsx',
  });

/** The delimiter under which the first rows hold the best header. */
function delimiterOf(start: Buffer, columns: readonly Column[]): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { ...LENIENT, delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    return findHeader(parseAtOnce(start, options), columns).score;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Reads CSV or TSV. Blank lines are kept, so that a row's index gives its number in a spreadsheet. */
export async function readDelimited(bytes: Uint8Array, columns: readonly Column[]): Promise<string[][]> {
  const text = Buffer.from(decodeText(bytes));
  if (text.includes(0)) throw notText();
  const parser = parse({ ...LENIENT, delimiter: delimiterOf(text.subarray(0, PIECE_BYTES), columns) });
  const grid: string[][] = [];
  try {
    await pipeline(inPieces(text), parser, async (records: AsyncIterable<string[]>) => {
      for await (const record of records) checkPosition(grid.push(record), record.length);
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault(
      { ja: '引用符（"）が閉じていません', en: 'A quotation mark (") is opened and never closed' },
      parser.info.records + 1,
    );
  }
  return grid;
}
