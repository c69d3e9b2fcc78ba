// Which of a workbook's worksheets are imported, and what is said of the others.
import type { Bilingual } from '@domain/vocabulary';
import type { Column } from '../../services/listings/column';
import type { RowFault } from '../../services/listings/sheet';
import { findHeader, headerKey, locateColumns, namesOf } from './headers';
import type { Grid } from './grid';

const EXAMPLES = /記入例|入力例|記載例|見本|サンプル|^例$|example|sample/i;

export interface Worksheet extends Grid {
  /** In the workbook, from 1. */
  position: number;
  headerIndex: number;
  header: string[];
  /** How many known columns the header names. */
  score: number;
}

export const missingFrom = (header: string[], columns: Column[]): Column[] => {
  const found = locateColumns(header, columns);
  return columns.filter((column) => column.required && !column.isPart && !found.has(column));
};

function whyNotRead({ name, isHidden }: Worksheet): Bilingual {
  if (isHidden) return { ja: '非表示のため', en: 'it is hidden' };
  if (EXAMPLES.test(name ?? '')) return { ja: '記入例のため', en: 'it holds examples' };
  return { ja: '必要な列の見出しがないため', en: 'its header lacks the required columns' };
}

function notRead(worksheet: Worksheet): RowFault {
  const { ja, en } = whyNotRead(worksheet);
  const { name } = worksheet;
  const messages = {
    ja: `シート「${name}」は、${ja}取り込みません`,
    en: `The worksheet "${name}" is not read: ${en}`,
  };
  return { row: 0, key: null, messages };
}

/**
 * Every worksheet that has the required columns is read. Where none has, the one with the best header is, with any
 * that has the same. An id column alone is not enough, since a worksheet of rounds has 大会ID too.
 */
export function chooseWorksheets(
  grids: Grid[],
  columns: Column[],
): { read: Worksheet[]; warnings: RowFault[] } {
  const names = columns.flatMap(namesOf);
  const all = grids.map((grid, index): Worksheet => {
    const { index: headerIndex, score } = findHeader(grid.rows, names);
    const header = (grid.rows[headerIndex] ?? []).map((name) => name.trim());
    return { ...grid, position: index + 1, headerIndex, header, score };
  });
  const meant = all.filter(
    ({ name, isHidden, score }) => score > 0 && !isHidden && !EXAMPLES.test(name ?? ''),
  );
  const [best] = (meant.length > 0 ? meant : all).toSorted((a, b) => b.score - a.score);
  const spelling = (worksheet?: Worksheet) => worksheet?.header.map(headerKey).filter(Boolean).sort().join();
  const whole = meant.filter(({ header }) => missingFrom(header, columns).length === 0);
  const read =
    whole.length > 0
      ? whole
      : all.filter((each) => each === best || (meant.includes(each) && spelling(each) === spelling(best)));
  const others = all.filter((each) => !read.includes(each) && each.rows.some((row) => row.some(Boolean)));
  return { read, warnings: others.map(notRead) };
}
