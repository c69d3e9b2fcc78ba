import type { Database } from '../../db/database';
import { cellsOf, type Cells, type Values } from '../kinds/column';
import type { PlanContext, SheetKind } from '../kinds/sheetKind';
import { inSlices } from '../slices';
import type { Draft, Listing } from './draft';
import { planListings } from './planListings';

export interface ListingStore<Row> {
  /** The id and the given fields of every listing, in the order of an export. `near` may narrow them. */
  outline(db: Database, keys: readonly string[], near?: Values[]): Promise<(Listing & Values)[]>;
  load(db: Database, ids: string[]): Promise<Row[]>;
  save(tx: Database, drafts: Draft<Row>[], now: number): Promise<void>;
  announce?(tx: Database, ids: string[]): Promise<void>;
}

export interface ListingRules<Row> extends Pick<SheetKind, 'title' | 'columns' | 'foreignLayout'> {
  store: ListingStore<Row>;
  nameKey: keyof Row & string;
  /** What matches a row that has no id to a stored listing. */
  identity: (keyof Row & string)[];
  /** Tells apart listings of one identity. */
  tieBreak?: keyof Row & string;
  /** Fills in what follows from other fields, and takes in a race's distances. */
  complete?(draft: Draft<Row>, now: number): void;
  /** Checks fields against each other. Only a listing whose cells could all be read gets here. */
  check?(draft: Draft<Row>): void;
  /** Checks against the database, in a fixed number of queries. */
  checkAll?(drafts: Draft<Row>[], context: PlanContext): Promise<void>;
  /** The values of each of its rows, where it has several. */
  rowsOf?(record: Row): object[];
}

export interface ListingKind<Row = Listing> extends SheetKind {
  nameKey: string;
  store: ListingStore<Row>;
  /** The rows of each listing, in the order of `ids`. */
  cellsById(db: Database, ids: string[]): Promise<Map<string, Cells[]>>;
}

export function listingKind<Row extends Listing>(rules: ListingRules<Row>): ListingKind<Row> {
  const { title, columns, foreignLayout, nameKey, store, rowsOf = (record) => [record] } = rules;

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
    foreignLayout,
    nameKey,
    store,
    cellsById,
    plan: (rows, context) => planListings(rules, rows, context),
    async storedRows(db) {
      const ids = (await store.outline(db, [])).map(({ id }) => id);
      return [...(await cellsById(db, ids)).values()].flat();
    },
  };
}
