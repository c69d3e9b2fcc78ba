import type { Database } from '../../../db/database';
import type { Values } from '../column';
import type { PlanContext, Sheet } from '../sheet';
import type { Draft, Listing } from './draft';

export interface ListingStore<Row> {
  /** The id and the given fields of every listing, in the order of an export. `near` may narrow them. */
  outline(db: Database, keys: readonly string[], near?: Values[]): Promise<(Listing & Values)[]>;
  load(db: Database, ids: string[]): Promise<Row[]>;
  save(tx: Database, drafts: Draft<Row>[], now: number): Promise<void>;
  announce?(tx: Database, records: Row[]): Promise<void>;
}

export interface ListingRules<Row> extends Pick<
  Sheet,
  'title' | 'columns' | 'combinedColumns' | 'columnFor' | 'foreignLayout'
> {
  store: ListingStore<Row>;
  /** The column that holds its id, if that is not `id`. */
  idKey?: string;
  nameKey: keyof Row & string;
  /** What matches a row that has no id to a stored listing. */
  identity: (keyof Row & string)[];
  /** Tell apart listings of one identity. With `town` among them, one in another town is never the same. */
  tieBreaks?: (keyof Row & string)[];
  /** Reads rows in the light of each other and of the database, before they are matched. */
  prepare?(groups: Draft<Row>['rows'][], context: PlanContext): Promise<void> | void;
  /** Fills in what follows from other fields, and takes in a race's distances. */
  complete?(draft: Draft<Row>, context: PlanContext): void;
  /** Checks fields against each other. Only a listing whose cells could all be read gets here. */
  check?(draft: Draft<Row>): void;
  /** Checks against the database, in a fixed number of queries. */
  checkAll?(drafts: Draft<Row>[], context: PlanContext): Promise<void>;
  /** The values of each of its rows, where it has several. */
  rowsOf?(record: Row): object[];
}
