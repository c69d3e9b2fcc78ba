import { createHash } from 'node:crypto';
import type { Bilingual, Language } from '@domain/vocabulary';
import { orNotFound, Refusal } from '../../core/refusal';
import { listingCells } from '../../services/listings/editing';
import type { Cells } from '../../services/listings/column';
import { listingOf, type ListingSheetName } from '../../services/listings/allSheets';
import type { PlannedChange } from '../../services/listings/sheet';
import type { ImportError } from '../../services/listings/report';
import type { Site } from '../../services/site';

/** A row a distance for a race, else one row. */
export const storedRows = async (site: Site, kind: ListingSheetName, id: string): Promise<Cells[]> =>
  orNotFound(await listingCells(site, kind, id));

export const nameOf = (kind: ListingSheetName, [cells]: Cells[]) => cells?.[listingOf(kind).nameKey] ?? '';

/** A form carries this, so that saving it cannot silently undo what another editor did meanwhile. */
export const versionOf = (rows: Cells[]) => createHash('sha256').update(JSON.stringify(rows)).digest('hex');

/** For the log: the listing's name and the columns that differ. */
export function describeChange(kind: ListingSheetName, { name, changedKeys }: PlannedChange): Bilingual {
  const changed = listingOf(kind).columns.filter(({ key }) => changedKeys.includes(key));
  const describe = (language: Language) =>
    changed.length > 0 ? `${name}: ${changed.map((column) => column[language]).join(', ')}` : name;
  return { ja: describe('ja'), en: describe('en') };
}

/** For a change made by a button, which has no form to show an error in. The message is in the editor's language. */
export function refuseOnError({ errors: [error] }: { errors: ImportError[] }): void {
  if (error) throw new Refusal(409, 'invalid', { ja: error.message, en: error.message });
}
