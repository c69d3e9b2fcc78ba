import { FileFault } from '../faults';
import type { Cells, Column } from '../../services/listings/column';
import type { RowFault, Sheet, SheetRow } from '../../services/listings/sheet';
import { MAX_ROWS } from '../limits';
import { inSlices } from '../../services/slices';
import { unguardFormula } from './formulas';
import { tooManyRows } from './gridLimits';
import { findHeader, headerKey, locateColumns } from './headers';
import { readDelimited } from './readDelimited';
import { isWorkbook, readWorkbook } from './readWorkbook';

export interface SheetContents {
  rows: SheetRow[];
  /** The sheet's own, and those that only this file has. */
  columns: Column[];
  /** How the file spells each column that it has, by key. */
  headers: Record<string, string>;
  unusedColumns: string[];
}

const missingColumns = (missing: Column[], row: number | null) =>
  new FileFault(
    {
      ja: `見出しに必要な列がありません: ${missing.map(({ ja }) => ja).join('、')}。CSV・TSV・xlsx を読み込めます`,
      en: `The header lacks these columns: ${missing.map(({ ja, en }) => `${ja} (${en})`).join(', ')}. A sheet is CSV, TSV or xlsx`,
    },
    row,
  );

const surplusCells = (row: number): RowFault => ({
  row,
  key: null,
  messages: {
    ja: '見出しより列が多い行です。カンマを含む値は " で囲んでください',
    en: 'This row has more cells than the header. Put " around a value that holds the delimiter',
  },
});

/** Of a workbook, the worksheet with the best header. */
async function readGrid(bytes: Uint8Array, columns: Column[]): Promise<string[][]> {
  if (!isWorkbook(bytes)) return readDelimited(bytes, columns);
  const grids = await readWorkbook(bytes);
  const scores = grids.map((grid) => findHeader(grid, columns).score);
  return grids[scores.indexOf(Math.max(...scores))] ?? [];
}

function checkHeader(
  header: string[],
  row: number | null,
  positions: Map<Column, number>,
  columns: Column[],
) {
  const missing = columns.filter((column) => column.required && !column.isPart && !positions.has(column));
  // With ids, a sheet may hold only the columns that it changes.
  const hasIds = positions.size > 1 && [...positions.keys()].some(({ key }) => key === 'id');
  if (missing.length > 0 && !hasIds) throw missingColumns(missing, row);
  const keys = header.map(headerKey);
  for (const position of positions.values()) {
    if (keys.lastIndexOf(keys[position] ?? '') === position) continue;
    const name = header[position];
    throw new FileFault(
      { ja: `「${name}」の列が2つあります`, en: `The column "${name}" appears twice` },
      row,
    );
  }
}

export async function readSheet(bytes: Uint8Array, kind: Sheet): Promise<SheetContents> {
  const known = [...kind.columns, ...(kind.combinedColumns ?? [])];
  const grid = await readGrid(bytes, known);
  const { index, score } = findHeader(grid, known);
  const header = (grid[index] ?? []).map((name) => name.trim());
  const positions = locateColumns(header, known);
  const taken = new Set(positions.values());
  for (const [position, name] of header.entries()) {
    const column = name && !taken.has(position) && kind.columnFor?.(name);
    if (column) positions.set(column, position);
  }
  checkHeader(header, score > 0 ? index + 1 : null, positions, kind.columns);
  if (grid.length - index - 1 > MAX_ROWS) throw tooManyRows();

  const keys = header.map(headerKey);
  const layout = kind.foreignLayout?.isUsedBy((name) => keys.includes(headerKey(name)))
    ? kind.foreignLayout
    : null;
  const extras = new Map(layout?.extraHeaders.map((name) => [name, keys.indexOf(headerKey(name))]));
  const used = new Set([...positions.values(), ...extras.values()]);

  const rows: SheetRow[] = [];
  let number = index + 1;
  await inSlices(grid.slice(index + 1), (slice) => {
    for (const texts of slice) {
      number += 1;
      const textAt = (position = -1) => unguardFormula(texts[position]?.trim() ?? '');
      const isRepeatedHeader = header.every((name, position) => name === textAt(position));
      if (isRepeatedHeader) continue;
      const cells: Cells = {};
      for (const [{ key }, position] of positions) cells[key] = textAt(position);
      rows.push({
        number,
        cells: layout?.translate(cells, (name) => textAt(extras.get(name))) ?? cells,
        faults: texts.slice(header.length).some((text) => text.trim()) ? [surplusCells(number)] : [],
      });
    }
  });

  return {
    rows,
    columns: [...new Set([...known, ...positions.keys()])],
    headers: Object.fromEntries([...positions].map(([{ key }, position]) => [key, header[position] ?? key])),
    unusedColumns: header.filter((name, position) => name && !used.has(position)),
  };
}
