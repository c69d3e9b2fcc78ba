// Where several worksheets are read, a row's number also holds its worksheet's: 2,000,005 is row 5 of the second.
import type { Bilingual } from '@domain/vocabulary';

const ROWS_A_WORKSHEET = 1_000_000;

export const rowNumberIn = (worksheet: number, row: number): number => worksheet * ROWS_A_WORKSHEET + row;

/** The worksheet is 0 where only one was read. */
export const placeOfRow = (number: number) => ({
  worksheet: Math.floor(number / ROWS_A_WORKSHEET),
  row: number % ROWS_A_WORKSHEET,
});

export function rowName(number: number): Bilingual {
  const { worksheet, row } = placeOfRow(number);
  return worksheet
    ? { ja: `${worksheet}枚目のシートの${row}行目`, en: `row ${row} of worksheet ${worksheet}` }
    : { ja: `${row}行目`, en: `row ${row}` };
}
