import { orNotFound, Refusal } from '../../core/refusal';
import { listingOf, type EditedSheetName } from '../../services/listings/allSheets';
import type { Cells } from '../../services/listings/column';
import { listingCells } from '../../services/listings/editing';
import type { ImportError } from '../../services/listings/report';
import type { Site } from '../../services/site';

/** As a sheet would have them: for a race, a row for each distance and division. */
export const storedRows = async (site: Site, kind: EditedSheetName, id: string): Promise<Cells[]> =>
  orNotFound(await listingCells(site, kind, id));

export const nameOf = (kind: EditedSheetName, [cells]: Cells[]) => cells?.[listingOf(kind).nameKey] ?? '';

/** For a change made by a button, which has no form to show an error in. The message is in the editor's language. */
export function refuseOnError({ errors: [error] }: { errors: ImportError[] }): void {
  if (error) throw new Refusal(409, 'invalid', { ja: error.message, en: error.message });
}
