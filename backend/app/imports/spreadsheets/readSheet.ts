import { sumOf } from '@domain/lists';
import type { Cells, Column } from '../../services/listings/column';
import { placeOfRow, rowNumberIn } from '../../services/listings/rowNumbers';
import type { RowFault, SheetRow, UploadedSheet } from '../../services/listings/sheet';
import { inSlices } from '../../services/slices';
import { FileFault } from '../faults';
import { MAX_ROWS } from '../limits';
import { unguardFormula } from './formulas';
import { tooManyRows } from './gridLimits';
import { headerKey, locateColumns, namesOf } from './headers';
import { readGrids } from './readGrids';
import { specialRow } from './specialRows';
import { chooseWorksheets, missingFrom, type Worksheet } from './worksheets';

export interface SheetContents {
  rows: SheetRow[];
  /** The sheet's own, and those that only this file has. */
  columns: Column[];
  /** How the file spells each column that it has, by key. */
  headers: Record<string, string>;
  unusedColumns: string[];
  /** Of the rows and worksheets that were passed over. */
  warnings: RowFault[];
  worksheets: (string | null)[];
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

function positionsIn(
  { header, headerIndex, score }: Worksheet,
  sheet: UploadedSheet,
  known: Column[],
): Map<Column, number> {
  const row = score > 0 ? headerIndex + 1 : null;
  const positions = locateColumns(header, known);
  const missing = missingFrom(header, known);
  // With ids, a sheet may hold only the columns that it changes.
  const hasIds = positions.size > 1 && [...positions.keys()].some(({ key }) => key === 'id');
  if (missing.length > 0 && !hasIds) throw missingColumns(missing, row);

  const taken = new Set(positions.values());
  for (const [position, name] of header.entries()) {
    const column = name && !taken.has(position) && sheet.columnFor?.(name);
    if (column) positions.set(column, position);
  }
  const keys = header.map(headerKey);
  for (const position of positions.values()) {
    if (keys.lastIndexOf(keys[position] ?? '') === position) continue;
    const name = header[position];
    throw new FileFault(
      { ja: `「${name}」の列が2つあります`, en: `The column "${name}" appears twice` },
      row,
    );
  }
  return positions;
}

async function addWorksheet(
  contents: SheetContents,
  worksheet: Worksheet,
  sheet: UploadedSheet,
  known: Column[],
) {
  const { header, headerIndex, rows } = worksheet;
  const positions = positionsIn(worksheet, sheet, known);
  const keys = header.map(headerKey);
  const { foreignLayout } = sheet;
  const layout = foreignLayout?.isUsedBy((name) => keys.includes(headerKey(name))) ? foreignLayout : null;
  const extras = new Map(layout?.extraHeaders.map((name) => [name, keys.indexOf(headerKey(name))]));
  const used = new Set([...positions.values(), ...extras.values()]);
  for (const [column, position] of positions) {
    contents.headers[column.key] ??= header[position] ?? column.key;
    if (!contents.columns.some(({ key }) => key === column.key)) contents.columns.push(column);
  }
  const unused = header.filter((name, position) => name && !used.has(position));
  contents.unusedColumns = [...new Set([...contents.unusedColumns, ...unused])];

  let number = rowNumberIn(worksheet.position, headerIndex + 1);
  await inSlices(rows.slice(headerIndex + 1), (slice) => {
    for (const texts of slice) {
      number += 1;
      const textAt = (position = -1) => unguardFormula(texts[position]?.trim() ?? '');
      const isRepeatedHeader = header.every((name, position) => name === textAt(position));
      if (isRepeatedHeader) continue;
      const cells: Cells = {};
      for (const [{ key }, position] of positions) cells[key] = textAt(position);
      const special = specialRow(texts, cells);
      if (special?.isFault) throw new FileFault(special.messages, placeOfRow(number).row);
      if (special) contents.warnings.push({ row: number, key: null, messages: special.messages });
      else {
        contents.rows.push({
          number,
          cells: layout?.translate(cells, (name) => textAt(extras.get(name))) ?? cells,
          faults: texts.slice(header.length).some((text) => text.trim()) ? [surplusCells(number)] : [],
        });
      }
    }
  });
}

export async function readSheet(bytes: Uint8Array, sheet: UploadedSheet): Promise<SheetContents> {
  const known = [...sheet.columns, ...(sheet.combinedColumns ?? [])];
  const grids = await readGrids(bytes, known.flatMap(namesOf));
  const { read, warnings } = chooseWorksheets(grids, known);
  if (read.length === 0) throw missingColumns(missingFrom([], known), null);
  if (sumOf(read, ({ rows, headerIndex }) => rows.length - headerIndex - 1) > MAX_ROWS) throw tooManyRows();

  const worksheets = grids.map(({ name }) => name);
  const contents: SheetContents = {
    rows: [],
    columns: [...known],
    headers: {},
    unusedColumns: [],
    warnings,
    worksheets,
  };
  // A worksheet is named only where there are others to tell it from.
  for (const each of read)
    await addWorksheet(contents, read.length > 1 ? each : { ...each, position: 0 }, sheet, known);
  return contents;
}
