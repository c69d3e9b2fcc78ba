import type { Bilingual } from '@domain/vocabulary';
import type { Database } from '../../db/database';
import type { Cells, Column, Values } from './column';

/** What is wrong with one row. `key` is the column at fault, where there is one. */
export interface RowFault {
  row: number;
  key: string | null;
  messages: Bilingual;
}

export interface SheetRow {
  number: number;
  cells: Cells;
  faults?: RowFault[];
  warnings?: RowFault[];
}

export interface ParsedRow extends SheetRow {
  /** Of the cells that are filled in and could be read. */
  values: Values;
  faults: RowFault[];
  warnings: RowFault[];
  /** Of the cells that only hint at a value, and so leave the stored one alone. */
  hintedKeys: string[];
}

/** A distance, a division or an option. */
export interface Part {
  id: string;
  label: string;
}

/** One column's old and new text. */
export interface ChangedValue {
  key: string;
  part: Part | null;
  before: string;
  after: string;
  /** The texts list a listing's parts. */
  isList?: boolean;
}

export interface PlannedLoss {
  /** `resized` is a distance whose length changes under its entries. */
  kind: 'removed' | 'resized' | 'cleared';
  /** How many have entered what it touches. */
  entrants: number;
  messages: Bilingual;
}

export interface PlannedChange {
  row: number;
  id: string;
  name: string;
  action: 'create' | 'update' | 'none';
  changedKeys: string[];
  values?: ChangedValue[];
  losses?: PlannedLoss[];
}

/** What a set of rows would do. Rows with a fault have no change, and `write` leaves them out. */
export interface ImportPlan {
  changes: PlannedChange[];
  faults: RowFault[];
  /** What was left unknown or skipped without refusing its row. */
  warnings?: RowFault[];
  /** Rows that are about nobody here, as a timing company's are for those who entered elsewhere. */
  unmatched?: number;
  write(onDone: (done: number, total: number) => void): Promise<void>;
  /** Tells the catalogue's readers, as the last thing before the commit. */
  announce?(): Promise<void>;
}

export interface Outcome extends Required<Pick<ImportPlan, 'changes' | 'faults' | 'warnings' | 'unmatched'>> {
  isRefused: boolean;
  /** It is refused only because it would remove something. */
  lacksConfirmation: boolean;
}

export interface PlanContext {
  tx: Database;
  now: number;
  listsEveryPart?: boolean;
}

/** A layout that others publish, read as it is. */
export interface ForeignLayout {
  isUsedBy(hasHeader: (header: string) => boolean): boolean;
  /** Headers that have no column of ours, but that `translate` reads. */
  extraHeaders: string[];
  translate(cells: Cells, extra: (header: string) => string): Cells;
}

/** A sheet that is only ever read. */
export type UploadedSheet = Omit<Sheet, 'title' | 'storedRows'>;

/** The one description of a sheet that importing, exporting and the back office's forms all work from. */
export interface Sheet {
  title: Bilingual;
  columns: Column[];
  /** Read from files but never written: each spreads over other columns, as an entry period does. */
  combinedColumns?: Column[];
  /** Asked about each header that no column took, for sheets whose columns are not all known beforehand. */
  columnFor?(header: string): Column | null;
  foreignLayout?: ForeignLayout;
  plan(rows: ParsedRow[], context: PlanContext): Promise<ImportPlan>;
  /** A slice at a time, so that an export never holds them all. */
  storedRows(db: Database): AsyncIterable<Cells[]>;
}
