import type { Site } from '../services/site';
import type { Cells } from '../services/listings/column';
import { sheetOf, type SheetName } from '../services/listings/allSheets';
import { writeSheet, type SheetFormat } from './spreadsheets/writeSheet';

function sheetWith(kind: SheetName, rows: Cells[], format: SheetFormat): Promise<Buffer> {
  const { columns } = sheetOf(kind);
  const body = rows.map((cells) => columns.map(({ key }) => cells[key] ?? ''));
  return writeSheet([columns.map(({ ja }) => ja), ...body], format);
}

/** Everything of a kind, withdrawn listings too, as a sheet that imports back unchanged. */
export const exportSheet = async (site: Site, kind: SheetName, format: SheetFormat): Promise<Buffer> =>
  sheetWith(kind, await sheetOf(kind).storedRows(site.db), format);

/** The header alone: a sample row left in by mistake would be published. */
export const templateSheet = (kind: SheetName, format: SheetFormat): Promise<Buffer> =>
  sheetWith(kind, [], format);
