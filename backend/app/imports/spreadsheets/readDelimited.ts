import { CsvError, parse, type Options } from 'csv-parse/sync';
import { decodeText } from '../decodeText';
import { FileFault } from '../faults';
import { MAX_COLUMNS } from '../limits';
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

const SAMPLE_BYTES = 16 * 1024;

/** The delimiter under which the first rows hold the best header or, failing that, the most cells. */
function delimiterOf(start: Buffer, headerNames: readonly string[]): string | undefined {
  const tried = DELIMITERS.map((delimiter) => {
    const rows = parse(start, {
      ...LENIENT,
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    });
    return { delimiter, score: findHeader(rows, headerNames).score, cells: rows.flat().length };
  });
  return tried.sort((a, b) => b.score - a.score || b.cells - a.cells)[0]?.delimiter;
}

/** Reads CSV or TSV. Blank lines are kept, so that a row's index gives its number in a spreadsheet. */
export function readDelimited(bytes: Uint8Array, headerNames: readonly string[]): string[][] {
  const text = Buffer.from(decodeText(bytes));
  // One NUL byte can make a whole file pass for UTF-16, which then reads as a line or two of nonsense.
  const isOneLine = text.indexOf('\n') === text.lastIndexOf('\n');
  const isNonsense = () =>
    findHeader([text.toString('utf8', 0, SAMPLE_BYTES).split(/[,\t;|\n]/)], headerNames).score === 0;
  if (text.includes(0) || (bytes.includes(0) && isOneLine && isNonsense())) throw notText();
  let count = 0;
  function checked(record: string[]) {
    checkPosition(++count, record.length);
    return record;
  }
  try {
    return parse(text, {
      ...LENIENT,
      delimiter: delimiterOf(text.subarray(0, SAMPLE_BYTES), headerNames),
      on_record: checked,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault(
      { ja: '引用符（"）が閉じていません', en: 'A quotation mark (") is opened and never closed' },
      count + 1,
    );
  }
}
