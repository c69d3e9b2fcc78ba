import { isDeepStrictEqual } from 'node:util';
import type { Bilingual } from '@domain/vocabulary';
import { CellFault, meansUnknown, unreadable, withoutSpaces } from './cells/cellType';
import { blankOf, type Column } from './column';
import type { ParsedRow, SheetRow } from './sheet';

const CONTROL_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\uFFFD-\uFFFF]/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|#{3,})$/;
const MAX_CELL_LENGTH = 32_767;
const QUOTED_LENGTH = 40;

const LEFT_AS_IT_IS = {
  ja: '確定した値ではないため取り込みません。登録済みの値があればそのままです',
  en: 'This only hints at a value, so it is left unknown, or as it is stored',
};

function checkText(text: string): void {
  if (text.length > MAX_CELL_LENGTH) unreadable('長すぎます', 'This is too long');
  if (CONTROL_CHARACTERS.test(text) || !text.isWellFormed()) {
    unreadable('文字化け、または使えない文字があります', 'This holds garbled or control characters');
  }
  if (FORMULA_ERROR.test(text))
    unreadable('数式のエラーが残っています', "This is a formula's error, not a value");
}

function valueOf(column: Column, text: string): unknown {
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

function setValue({ values }: ParsedRow, column: Column, text: string): void {
  const value = valueOf(column, text);
  const earlier = values[column.key] ?? null;
  if (earlier !== null && value !== null && !isDeepStrictEqual(earlier, value)) {
    unreadable(`${column.ja}が、ほかの列と食い違っています`, `Another column gives a different ${column.en}`);
  }
  values[column.key] = value ?? earlier;
}

/**
 * Reads each filled cell by its column's type. Null for a blank row. A form is strict: there, a cell that only
 * hints at a value is a fault, since whoever typed it can mend it at once.
 */
export function parseRow(given: SheetRow, columns: Column[], { isStrict = false } = {}): ParsedRow | null {
  const { number, cells, faults = [], warnings = [] } = given;
  const row: ParsedRow = {
    number,
    cells,
    values: {},
    faults: [...faults],
    warnings: [...warnings],
    hintedKeys: [],
  };

  for (const source of columns) {
    const text = cells[source.key]?.trim().replace(/\r\n?/g, '\n');
    if (!text) continue;
    const attempt = (target: Column, read: () => void) => {
      try {
        read();
      } catch (error) {
        if (!(error instanceof CellFault)) throw error;
        const isLetPass = error.isHint && !target.required && !isStrict;
        const messages = quoting(text, isLetPass ? LEFT_AS_IT_IS : error.messages);
        row[isLetPass ? 'warnings' : 'faults'].push({ row: number, key: source.key, messages });
        if (isLetPass) row.hintedKeys.push(target.key);
      }
    };
    attempt(source, () => {
      checkText(text);
      const spread = meansUnknown(text) ? undefined : source.spread?.(text, cells);
      if (!spread) return setValue(row, source, text);
      for (const target of columns) {
        const piece = spread[target.key] ?? (target === source ? text : '');
        if (piece) attempt(target, () => setValue(row, target, piece));
      }
    });
  }
  return row.faults.length + row.warnings.length + Object.keys(row.values).length > 0 ? row : null;
}
