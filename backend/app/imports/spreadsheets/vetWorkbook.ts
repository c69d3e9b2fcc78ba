import { Unzip, UnzipInflate, Zip, ZipPassThrough } from 'fflate';
import { groupedDigits } from '@domain/figures';
import { FileFault } from '../faults';
import { inMegabytes, MAX_UNPACKED_XLSX_BYTES, MAX_WORKBOOK_CELLS } from '../limits';
import { xmlGuard } from '../xmlGuard';
import { checkPosition } from './gridLimits';

/** Small, since each may unpack to a thousand times its size before that is noticed. */
const PIECE_BYTES = 16 * 1024;

const unpacksTooLarge = () =>
  new FileFault({
    ja: `展開後のサイズが大きすぎます（上限は${inMegabytes(MAX_UNPACKED_XLSX_BYTES)}）`,
    en: `The workbook unpacks to more than the limit of ${inMegabytes(MAX_UNPACKED_XLSX_BYTES)}`,
  });

const tooManyCells = () =>
  new FileFault({
    ja: `セルが多すぎます（上限は${groupedDigits(MAX_WORKBOOK_CELLS)}個）。不要なシートを削除してください`,
    en: `The workbook spans more than ${groupedDigits(MAX_WORKBOOK_CELLS)} cells. Remove the worksheets that are not needed`,
  });

/** The row and the column of an address such as `F5`, both counted from 1. */
export function cellPosition(address: string): [row: number, column: number] {
  const [, letters = '', row] = /^([A-Z]*)(\d*)/.exec(address) ?? [];
  return [Number(row), [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0)];
}

type ElementWatcher = (name: string, attributes: Record<string, string>, part: string) => void;

/** The reader fills the whole rectangle up to the farthest cell, so that is what is counted. */
function extentWatcher(onGrowth: (cells: number) => void): ElementWatcher {
  let [rows, columns, address] = [0, 1, ''];
  return (name, { r = '' }) => {
    const before = rows * columns;
    if (name === 'c') address = r;
    else if (name === 'row') rows = Math.max(rows + 1, Number(r) || 0);
    else if (name === 'v' || name === 'is') {
      const [row, column] = cellPosition(address);
      checkPosition(Math.max(rows, row), column);
      columns = Math.max(columns, column);
    }
    onGrowth(rows * columns - before);
  };
}

/** The reader gives #REF! and its like as empty, which would clear a stored value. As text they are refused. */
const errorsAsText = (xml: string) => xml.replaceAll(' t="e"', ' t="str"');

/**
 * Unpacks a workbook's XML within the limits, whatever size it declares. The reader gets a
 * copy of just what was checked.
 */
export function vetWorkbook(bytes: Uint8Array, onElement: ElementWatcher): Buffer {
  const copy: Uint8Array[] = [];
  const zip = new Zip((_error, piece) => copy.push(piece));
  let [unpackedBytes, cells] = [0, 0];

  const unzip = new Unzip((file) => {
    const part = /\.(xml|rels)$/.test(file.name) ? new ZipPassThrough(file.name) : null;
    if (!part) return;
    if ((file.originalSize ?? 0) > MAX_UNPACKED_XLSX_BYTES) throw unpacksTooLarge();
    zip.add(part);
    const watchExtent = extentWatcher((added) => {
      if ((cells += added) > MAX_WORKBOOK_CELLS) throw tooManyCells();
    });
    const guard = xmlGuard({
      onOpen(name, attributes) {
        watchExtent(name, attributes, file.name);
        onElement(name, attributes, file.name);
      },
    });
    let unfinishedTag = '';
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      if ((unpackedBytes += piece.length) > MAX_UNPACKED_XLSX_BYTES) throw unpacksTooLarge();
      const xml = unfinishedTag + Buffer.from(piece).toString('latin1');
      const tagStart = xml.lastIndexOf('<');
      const end = isLast || tagStart <= 0 ? xml.length : tagStart;
      unfinishedTag = xml.slice(end);
      guard.write(xml.slice(0, end));
      part.push(Buffer.from(errorsAsText(xml.slice(0, end)), 'latin1'), isLast);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += PIECE_BYTES)
    unzip.push(bytes.subarray(start, start + PIECE_BYTES));
  unzip.push(new Uint8Array(), true);
  zip.end();
  return Buffer.concat(copy);
}
