import type { Bilingual } from '@domain/vocabulary';
import { CellFault, meansUnknown, unreadable, withoutSpaces } from './cells/cellType';
import { blankOf, type Column, type Values } from './column';
import type { ParsedRow, SheetRow } from './sheet';

const CONTROL_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\uFFFD-\uFFFF]/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|#{3,})$/;
const MAX_CELL_LENGTH = 32_767;
const QUOTED_LENGTH = 40;

function parseCell(column: Column, text: string): unknown {
  if (text.length > MAX_CELL_LENGTH) unreadable('長すぎます', 'This is too long');
  if (CONTROL_CHARACTERS.test(text) || !text.isWellFormed()) {
    unreadable('文字化け、または使えない文字があります', 'This holds garbled or control characters');
  }
  if (FORMULA_ERROR.test(text))
    unreadable('数式のエラーが残っています', "This is a formula's error, not a value");
  const isBlank = meansUnknown(text) || column.cell.blankSpellings?.test(withoutSpaces(text));
  return isBlank ? blankOf(column) : column.cell.parse(text);
}

function quoting(text: string, { ja, en }: Bilingual): Bilingual {
  const start = text
    .slice(0, QUOTED_LENGTH)
    .toWellFormed()
    .replace(/\p{Cc}/gu, ' ');
  const quoted = text.length > QUOTED_LENGTH ? `${start}…` : start;
  return { ja: `「${quoted}」: ${ja}`, en: `"${quoted}": ${en}` };
}

/** Reads each filled cell by its column's type. Null for a blank row. */
export function parseRow(
  { number, cells, faults: earlier = [] }: SheetRow,
  columns: Column[],
): ParsedRow | null {
  const values: Values = {};
  const faults = [...earlier];
  for (const column of columns) {
    const text = cells[column.key]?.trim().replace(/\r\n?/g, '\n');
    if (!text) continue;
    try {
      values[column.key] = parseCell(column, text);
    } catch (error) {
      if (!(error instanceof CellFault)) throw error;
      faults.push({ row: number, key: column.key, messages: quoting(text, error.messages) });
    }
  }
  return faults.length > 0 || Object.keys(values).length > 0 ? { number, cells, values, faults } : null;
}
