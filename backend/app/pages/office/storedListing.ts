import { createHash } from 'node:crypto';
import type { Bilingual, Language } from '@domain/vocabulary';
import { orNotFound, Refusal } from '../../core/refusal';
import { listingCells } from '../../imports/editing';
import type { Cells } from '../../imports/kinds/column';
import { listingOf, type ListingKindName } from '../../imports/kinds/kinds';
import type { PlannedChange } from '../../imports/kinds/sheetKind';
import type { ImportError } from '../../imports/report';
import type { Site } from '../../services/site';

/** A row a distance for a race, else one row. */
export const storedRows = async (site: Site, kind: ListingKindName, id: string): Promise<Cells[]> =>
  orNotFound(await listingCells(site, kind, id));

export const nameOf = (kind: ListingKindName, [cells]: Cells[]) => cells?.[listingOf(kind).nameKey] ?? '';

/** A form carries this, so that saving it cannot silently undo what another editor did meanwhile. */
export const versionOf = (rows: Cells[]) => createHash('sha256').update(JSON.stringify(rows)).digest('hex');

/** For the log: the listing's name and the columns that differ. */
export function describeChange(kind: ListingKindName, { name, changedKeys }: PlannedChange): Bilingual {
  const changed = listingOf(kind).columns.filter(({ key }) => changedKeys.includes(key));
  const describe = (language: Language) =>
    changed.length > 0 ? `${name}: ${changed.map((column) => column[language]).join(', ')}` : name;
  return { ja: describe('ja'), en: describe('en') };
}

/** For a change made by a button, which has no form to show an error in. The message is in the editor's language. */
export function refuseOnError({ errors: [error] }: { errors: ImportError[] }): void {
  if (error) throw new Refusal(409, 'invalid', { ja: error.message, en: error.message });
}
