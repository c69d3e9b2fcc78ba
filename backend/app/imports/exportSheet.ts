import { sheetOf, type SheetName } from '../services/listings/allSheets';
import type { Site } from '../services/site';
import { writeSheet, writeSlices, type SheetFormat } from './spreadsheets/writeSheet';

const headerOf = (kind: SheetName) => sheetOf(kind).columns.map(({ ja }) => ja);

async function* slicesOf(site: Site, kind: SheetName): AsyncGenerator<string[][]> {
  const { columns, storedRows } = sheetOf(kind);
  yield [headerOf(kind)];
  for await (const rows of storedRows(site.db))
    yield rows.map((cells) => columns.map(({ key }) => cells[key] ?? ''));
}

/** Everything of a kind, withdrawn listings too, as a sheet that imports back unchanged. */
export const exportSheet = (site: Site, kind: SheetName, format: SheetFormat): Promise<Buffer> =>
  writeSlices(slicesOf(site, kind), format);

/** The header alone: a sample row left in by mistake would be published. */
export const templateSheet = (kind: SheetName, format: SheetFormat): Promise<Buffer> =>
  writeSheet([headerOf(kind)], format);
