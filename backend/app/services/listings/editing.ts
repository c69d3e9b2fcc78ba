// What the back office's forms and lists call. A form is a sheet of one listing, and passes the same checks.
import type { Site } from '../site';
import { applyPlan, reportOf } from './applyPlan';
import { meansUnknown, withoutSpaces } from './cells/cellType';
import type { Cells } from './column';
import { listingOf, type ListingSheetName } from './allSheets';
import { freshId } from './planning/overlay';
import type { ImportOptions } from './options';
import { parseRow } from './parseRow';
import type { ImportError } from './report';

/** A row a distance for a race, else one row. */
export const listingCells = async (site: Site, kind: ListingSheetName, id: string): Promise<Cells[] | null> =>
  (await listingOf(kind).cellsById(site.db, [id])).get(id) ?? null;

const ID_IN_USE = { ja: 'このIDはすでに使われています', en: 'This id is in use' };

/** An error's row counts `rows` from 1, and its column is the column's key. */
export async function saveCells(
  site: Site,
  kind: ListingSheetName,
  rows: Cells[],
  { language, isNew, beforeCommit }: ImportOptions & { isNew?: boolean },
): Promise<{ id: string | null; errors: ImportError[] }> {
  const listing = listingOf(kind);
  // With an id on every row, a form never changes a namesake and its rows stay one listing.
  const typedId = rows[0]?.id?.trim();
  const id = typedId && !meansUnknown(typedId) ? typedId : freshId();
  const parsed = rows.flatMap(
    (cells, index) => parseRow({ number: index + 1, cells: { ...cells, id } }, listing.columns) ?? [],
  );
  const outcome = await applyPlan(
    site,
    async (context) => {
      const plan = await listing.plan(parsed, context);
      if (isNew && plan.changes.some(({ action }) => action !== 'create')) {
        plan.faults.push({ row: 1, key: 'id', messages: ID_IN_USE });
      }
      return plan;
    },
    { beforeCommit },
  );
  return { id: outcome.isRefused ? null : id, errors: reportOf(outcome, (key) => key, { language }).errors };
}

const LISTINGS_A_PAGE = 50;
const SEARCHED_KEYS = ['id', 'nameEn', 'titleEn', 'reading', 'town', 'raceDate', 'startDate'];

interface ListingQuery {
  q?: string;
  page?: number;
  /** Only featured courses, in the collection's order. */
  featured?: boolean;
}

/** Searches what is stored, withdrawn listings included. Every word must occur. */
export async function findListings(
  site: Site,
  kind: ListingSheetName,
  { q = '', page = 1, featured }: ListingQuery,
) {
  const { store, nameKey, cellsById } = listingOf(kind);
  const words = q.split(/\s+/).map(withoutSpaces).filter(Boolean);
  const keys = words.length > 0 ? [nameKey, ...SEARCHED_KEYS] : [];
  const outline = await store.outline(site.db, [...keys, 'featured', 'featuredOrder']);

  const found = outline.filter((listing) => {
    const text = withoutSpaces(keys.map((key) => listing[key]).join('|'));
    return (!featured || listing.featured) && words.every((word) => text.includes(word));
  });
  const orderOf = (listing: (typeof found)[number]) =>
    Number(listing.featuredOrder ?? Number.MAX_SAFE_INTEGER);
  if (featured) found.sort((a, b) => orderOf(a) - orderOf(b));

  const ids = found.slice((page - 1) * LISTINGS_A_PAGE, page * LISTINGS_A_PAGE).map(({ id }) => id);
  const items = [...(await cellsById(site.db, ids))].map(([id, [cells = {}]]) => ({
    id,
    name: cells[nameKey] ?? id,
    cells,
  }));
  return { items, total: found.length, pageCount: Math.ceil(found.length / LISTINGS_A_PAGE) };
}
