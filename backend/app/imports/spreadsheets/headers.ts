import { withoutSpaces } from '../../services/listings/cells/cellType';
import type { Column } from '../../services/listings/column';

/** How far down a header is looked for, past titles and notes. */
export const HEADER_SEARCH_ROWS = 30;

const REMARKS = /[([【](必須|任意|円|税込み?|人|名|分|required|optional|yen|jpy|min|minutes)[)\]】]|[*※]/g;

export const headerKey = (header: string): string =>
  withoutSpaces(header.slice(0, 100))
    .replace(REMARKS, '')
    .replace(/[-_()[\]]/g, '');

export const namesOf = ({ ja, en, key, aliases = [] }: Column) => [ja, en, key, ...aliases].map(headerKey);

/** Where each column stands in a header row. Of two headers for one column, its own name beats an alias. */
export function locateColumns(header: readonly string[], columns: readonly Column[]): Map<Column, number> {
  const keys = header.map(headerKey);
  return new Map(
    columns.flatMap((column) => {
      const name = namesOf(column).find((name) => keys.includes(name));
      return name === undefined ? [] : [[column, keys.indexOf(name)] as const];
    }),
  );
}

/** Of the first rows, the one that names the most columns. */
export function findHeader(grid: readonly string[][], names: readonly string[]) {
  const known = new Set(names.map(headerKey));
  const scores = grid
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row) => new Set(row.map(headerKey).filter((key) => known.has(key))).size);
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}
