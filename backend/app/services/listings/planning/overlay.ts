import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { blankOf, type Column, type Values } from '../column';
import { rowName } from '../rowNumbers';
import type { ParsedRow, RowFault } from '../sheet';

/** Starts with a letter, so that no spreadsheet takes it for a number or a date. */
export const freshId = (): string => `x${randomBytes(8).toString('hex')}`;

const differsFromRow = (row: number) => ({
  ja: `${rowName(row).ja}の値と食い違っています。同じ値にするか、空欄にしてください`,
  en: `This differs from ${rowName(row).en}. Make it the same, or leave it blank`,
});

const isLeftBlank = (key: string, rows: ParsedRow[]) =>
  rows.some(({ cells }) => key in cells) && !rows.some(({ hintedKeys }) => hintedKeys.includes(key));

/** Lays rows over stored values. A column that they leave out keeps its value, and a blank cell clears it. */
export function overlay(
  columns: Column[],
  rows: ParsedRow[],
  stored: object | undefined,
  faults: RowFault[],
): Values {
  const record: Values = { ...stored };
  for (const column of columns) {
    const { key } = column;
    let first: ParsedRow | undefined;
    for (const row of rows) {
      if (!(key in row.values)) continue;
      first ??= row;
      if (first === row || isDeepStrictEqual(row.values[key], first.values[key])) continue;
      faults.push({ row: row.number, key, messages: differsFromRow(first.number) });
    }
    if (first) record[key] = first.values[key];
    else if (!stored || isLeftBlank(key, rows)) record[key] = blankOf(column);
  }
  return record;
}

export const differingKeys = (columns: Column[], before: object, after: object): string[] =>
  columns
    .map(({ key }) => key)
    .filter((key) => !isDeepStrictEqual((before as Values)[key], (after as Values)[key]));

/** Adds a fault for each required value that is missing, unless its cell already has one. */
export function requireValues(columns: Column[], record: object, row: ParsedRow, faults: RowFault[]): void {
  for (const { key, required } of columns) {
    if (!required || (record as Values)[key] !== null || row.faults.some((fault) => fault.key === key))
      continue;
    faults.push({
      row: row.number,
      key,
      messages: {
        ja: '必須です。空欄や未定にはできません',
        en: 'This is required, and cannot be blank or unknown',
      },
    });
  }
}
