import type { Site } from '../services/site';
import type { Cells } from './kinds/column';
import { sheetOf, type SheetKindName } from './kinds/kinds';
import { writeSheet, type SheetFormat } from './sheets/writeSheet';

function sheetWith(kind: SheetKindName, rows: Cells[], format: SheetFormat): Promise<Buffer> {
  const { columns } = sheetOf(kind);
  const body = rows.map((cells) => columns.map(({ key }) => cells[key] ?? ''));
  return writeSheet([columns.map(({ ja }) => ja), ...body], format);
}

/** Everything of a kind, withdrawn listings too, as a sheet that imports back unchanged. */
export const exportSheet = async (site: Site, kind: SheetKindName, format: SheetFormat): Promise<Buffer> =>
  sheetWith(kind, await sheetOf(kind).storedRows(site.db), format);

/** The header alone: a sample row left in by mistake would be published. */
export const templateSheet = (kind: SheetKindName, format: SheetFormat): Promise<Buffer> =>
  sheetWith(kind, [], format);
