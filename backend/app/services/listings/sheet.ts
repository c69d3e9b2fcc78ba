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
}

export interface ParsedRow extends SheetRow {
  /** Of the cells that are filled in and could be read. */
  values: Values;
  faults: RowFault[];
}

export interface PlannedChange {
  row: number;
  id: string;
  name: string;
  action: 'create' | 'update' | 'none';
  changedKeys: string[];
}

/** What a set of rows would do. Rows with a fault have no change, and `write` leaves them out. */
export interface ImportPlan {
  changes: PlannedChange[];
  faults: RowFault[];
  /** What was left unknown or skipped without refusing its row. */
  warnings?: RowFault[];
  write(onDone: (done: number, total: number) => void): Promise<void>;
  /** Tells the catalogue's readers, as the last thing before the commit. */
  announce?(): Promise<void>;
}

export interface PlanContext {
  tx: Database;
  now: number;
}

/** A layout that others publish, read as it is. */
export interface ForeignLayout {
  isUsedBy(hasHeader: (header: string) => boolean): boolean;
  /** Headers that have no column of ours, but that `translate` reads. */
  extraHeaders: string[];
  translate(cells: Cells, extra: (header: string) => string): Cells;
}

/** The one description of a sheet that importing, exporting and the back office's forms all work from. */
export interface Sheet {
  title: Bilingual;
  columns: Column[];
  foreignLayout?: ForeignLayout;
  plan(rows: ParsedRow[], context: PlanContext): Promise<ImportPlan>;
  storedRows(db: Database): Promise<Cells[]>;
}
