import { inChunks, type Database } from '../../../db/database';
import { cellsOf, type Cells } from '../column';
import type { Sheet } from '../sheet';
import { inSlices } from '../../slices';
import type { Listing } from './draft';
import type { ListingRules, ListingStore } from './listingRules';
import { planListings } from './planListings';

/** Small, so that a slice's rows are collected while young and never swell the heap. */
const LISTINGS_AN_EXPORT_SLICE = 100;

export interface ListingSheet<Row = Listing> extends Sheet {
  idKey: string;
  nameKey: string;
  store: ListingStore<Row>;
  /** The rows of each listing, in the order of `ids`. */
  cellsById(db: Database, ids: string[]): Promise<Map<string, Cells[]>>;
}

export function listingSheet<Row extends Listing>(rules: ListingRules<Row>): ListingSheet<Row> {
  const {
    title,
    columns,
    combinedColumns,
    columnFor,
    foreignLayout,
    idKey = 'id',
    nameKey,
    store,
    rowsOf = (record) => [record],
  } = rules;

  async function cellsById(db: Database, ids: string[]) {
    const found = new Map<string, Cells[]>();
    await inSlices(ids, async (slice) => {
      const records = new Map((await store.load(db, slice)).map((record) => [record.id, record]));
      for (const record of slice.flatMap((id) => records.get(id) ?? [])) {
        found.set(
          record.id,
          rowsOf(record).map((values) => cellsOf(columns, values)),
        );
      }
    });
    return found;
  }

  return {
    title,
    columns,
    combinedColumns,
    columnFor,
    foreignLayout,
    idKey,
    nameKey,
    store,
    cellsById,
    plan: (rows, context) => planListings(rules, rows, context),
    async *storedRows(db) {
      const ids = (await store.outline(db, [])).map(({ id }) => id);
      for (const slice of inChunks(ids, LISTINGS_AN_EXPORT_SLICE))
        yield [...(await cellsById(db, slice)).values()].flat();
    },
  };
}
