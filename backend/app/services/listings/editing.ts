// What the back office's forms and lists call. A form is a sheet of one listing, and passes the same checks.
import { daysBetween, tokyoDate } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import type { Database } from '../../db/database';
import type { Site } from '../site';
import { applyPlan } from './applyPlan';
import { meansUnknown, withoutSpaces } from './cells/cellType';
import type { Cells, Values } from './column';
import { listingOf, type EditedSheetName, type ListingSheetName, type RacePartSheetName } from './allSheets';
import { freshId } from './planning/overlay';
import type { ImportOptions } from './options';
import { parseRow } from './parseRow';
import { reportOf, type ImportReport } from './report';

/** A row a distance for a race, else one row. */
export const listingCells = async (site: Site, kind: EditedSheetName, id: string): Promise<Cells[] | null> =>
  (await listingOf(kind).cellsById(site.db, [id])).get(id) ?? null;

/** A race's rounds or questions by id, in their order. */
export async function racePartCells(
  site: Site,
  kind: RacePartSheetName,
  raceId: string,
): Promise<Map<string, Cells[]>> {
  const { store, cellsById } = listingOf(kind);
  const parts = await store.outline(site.db, [], [{ raceId }]);
  return cellsById(
    site.db,
    parts.map(({ id }) => id),
  );
}

const ID_IN_USE = { ja: 'このIDはすでに使われています', en: 'This id is in use' };

/** An error's row counts the form's rows from 1, and its column is the column's key. */
export interface Saved extends Pick<ImportReport, 'errors' | 'warnings' | 'losses'> {
  /** Null if nothing was saved. */
  id: string | null;
  /** Nothing is wrong, but the losses must be confirmed. */
  needsConfirmation: boolean;
}

async function save(
  site: Site,
  kind: EditedSheetName,
  rowsIn: (tx: Database) => Promise<Cells[]>,
  { isNew, ...options }: ImportOptions & { isNew?: boolean },
): Promise<Saved> {
  const listing = listingOf(kind);
  const outcome = await applyPlan(
    site,
    async (context) => {
      const rows = (await rowsIn(context.tx)).flatMap(
        (cells, index) => parseRow({ number: index + 1, cells }, listing.columns, { isStrict: true }) ?? [],
      );
      const plan = await listing.plan(rows, context);
      if (isNew && plan.changes.some(({ action }) => action !== 'create')) {
        plan.faults.push({ row: 1, key: listing.idKey, messages: ID_IN_USE });
      }
      return plan;
    },
    options,
  );
  const { isRefused, lacksConfirmation, changes } = outcome;
  const { errors, warnings, losses } = reportOf(
    { ...outcome, lacksConfirmation: false },
    (key) => key,
    options,
  );
  return {
    id: isRefused ? null : (changes[0]?.id ?? null),
    errors,
    warnings,
    losses,
    needsConfirmation: lacksConfirmation,
  };
}

/** With an id on every row, a form never changes a namesake and its rows stay one listing. */
function withId(
  kind: EditedSheetName,
  rows: Cells[],
  given = rows[0]?.[listingOf(kind).idKey]?.trim(),
): Cells[] {
  const id = given && !meansUnknown(given) ? given : freshId();
  return rows.map((cells) => ({ ...cells, [listingOf(kind).idKey]: id }));
}

export const saveCells = (
  site: Site,
  kind: EditedSheetName,
  rows: Cells[],
  options: ImportOptions & { isNew?: boolean },
): Promise<Saved> => save(site, kind, async () => withId(kind, rows), options);

/** Saves what `revise` makes of the stored rows. It runs under the lock, so no other editor's change is missed. */
export const reviseListing = (
  site: Site,
  kind: EditedSheetName,
  id: string,
  revise: (stored: Cells[]) => Cells[],
  options: ImportOptions,
): Promise<Saved> =>
  save(
    site,
    kind,
    async (tx) => {
      const { cellsById, idKey } = listingOf(kind);
      const stored = orNotFound((await cellsById(tx, [id])).get(id));
      return withId(kind, revise(stored), stored[0]?.[idKey]);
    },
    options,
  );

const LISTINGS_A_PAGE = 50;
const SEARCHED_KEYS = ['id', 'nameEn', 'titleEn', 'reading', 'town', 'raceDate', 'startDate'];

interface ListingQuery {
  q?: string;
  page?: number;
  /** Only featured courses, in the collection's order. */
  featured?: boolean;
}

/** Races and events to come, the soonest first, then past ones, the latest first. Other kinds keep their order. */
const comingFirst = (today: string) => (a: Values, b: Values) => {
  const [first = today, second = today] = [a, b].map(
    ({ raceDate, startDate }) => (raceDate ?? startDate) as string | undefined,
  );
  return Math.sign(daysBetween(second, first)) * (first < today || second < today ? -1 : 1);
};

/** Searches what is stored, withdrawn listings included. Every word must occur. */
export async function findListings(
  site: Site,
  kind: ListingSheetName,
  { q = '', page = 1, featured }: ListingQuery,
) {
  const { store, nameKey, cellsById } = listingOf(kind);
  const words = q.split(/\s+/).map(withoutSpaces).filter(Boolean);
  const keys = words.length > 0 ? [nameKey, ...SEARCHED_KEYS] : [];
  const outline = await store.outline(site.db, [
    ...keys,
    'featured',
    'featuredOrder',
    'raceDate',
    'startDate',
  ]);

  const found = outline.filter((listing) => {
    const text = withoutSpaces(keys.map((key) => listing[key]).join('|'));
    return (!featured || listing.featured) && words.every((word) => text.includes(word));
  });
  const orderOf = (listing: (typeof found)[number]) =>
    Number(listing.featuredOrder ?? Number.MAX_SAFE_INTEGER);
  found.sort(featured ? (a, b) => orderOf(a) - orderOf(b) : comingFirst(tokyoDate(site.clock.now())));

  const ids = found.slice((page - 1) * LISTINGS_A_PAGE, page * LISTINGS_A_PAGE).map(({ id }) => id);
  const items = [...(await cellsById(site.db, ids))].map(([id, [cells = {}]]) => ({
    id,
    name: cells[nameKey] ?? id,
    cells,
  }));
  return { items, total: found.length, pageCount: Math.ceil(found.length / LISTINGS_A_PAGE) };
}
