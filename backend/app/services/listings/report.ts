export interface ImportError {
  /** As the spreadsheet numbers it; in a feed, the item's position. Null for a fault of the whole file. */
  row: number | null;
  /** The header as the file spells it. */
  column: string | null;
  message: string;
}

export interface ListedChange {
  row: number;
  id: string;
  name: string;
  action: 'create' | 'update';
  /** For an update, the headers of what differs. */
  columns: string[];
}

/** What an import wrote or, in a dry run, would write. Listings are counted, not rows. */
export interface ImportReport {
  created: number;
  updated: number;
  unchanged: number;
  /** The errors stopped the whole file. */
  isRefused: boolean;
  errors: ImportError[];
  /** What was left unknown or skipped without refusing its row. */
  warnings: ImportError[];
  unusedColumns: string[];
  /** The first MAX_LISTED_CHANGES. */
  changes: ListedChange[];
}

export const MAX_LISTED_CHANGES = 200;

export const refusedReport = (errors: ImportError[]): ImportReport => ({
  created: 0,
  updated: 0,
  unchanged: 0,
  isRefused: true,
  errors,
  warnings: [],
  unusedColumns: [],
  changes: [],
});

export interface Progress {
  stage: 'checking' | 'saving';
  done: number;
  total: number;
}
