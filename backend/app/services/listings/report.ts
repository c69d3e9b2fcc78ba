import type { Bilingual } from '@domain/vocabulary';
import type { ImportOptions } from './options';
import { placeOfRow } from './rowNumbers';
import type { Outcome, PlannedChange, PlannedLoss, RowFault, Sheet } from './sheet';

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
  /** `part` names the distance, the division or the option. */
  values: { column: string; part: string | null; before: string; after: string }[];
}

export interface Loss
  extends Pick<ListedChange, 'row' | 'id' | 'name'>, Pick<PlannedLoss, 'kind' | 'entrants'> {
  message: string;
}

/** What an import wrote or, in a dry run, would write. Listings are counted, not rows. */
export interface ImportReport {
  created: number;
  updated: number;
  unchanged: number;
  /** Rows that are about nobody here. They are no errors. */
  unmatched: number;
  /** The errors stopped the whole file. */
  isRefused: boolean;
  errors: ImportError[];
  /** What was left unknown or skipped without refusing its row. */
  warnings: ImportError[];
  /** All that needs confirming, then the first MAX_LISTED_CHANGES of what is cleared; most entrants first. */
  losses: Loss[];
  needsConfirmation: boolean;
  unusedColumns: string[];
  /** The first MAX_LISTED_CHANGES. */
  changes: ListedChange[];
}

const MAX_LISTED_CHANGES = 200;

export const refusedReport = (errors: ImportError[]): ImportReport => ({
  created: 0,
  updated: 0,
  unchanged: 0,
  unmatched: 0,
  isRefused: true,
  errors,
  warnings: [],
  losses: [],
  needsConfirmation: false,
  unusedColumns: [],
  changes: [],
});

export function countChanges(changes: PlannedChange[]) {
  const count = (counted: PlannedChange['action']) =>
    changes.filter(({ action }) => action === counted).length;
  return { created: count('create'), updated: count('update'), unchanged: count('none') };
}

export const mustBeConfirmed = ({ kind }: Pick<PlannedLoss, 'kind'>): boolean => kind !== 'cleared';

function listLosses(changes: PlannedChange[], language: keyof Bilingual): Loss[] {
  const all = changes
    .flatMap(({ row, id, name, losses = [] }) =>
      losses.map(({ messages, ...loss }) => ({ row, id, name, ...loss, message: messages[language] })),
    )
    .sort((a, b) => b.entrants - a.entrants);
  return [
    ...all.filter(mustBeConfirmed),
    ...all.filter((loss) => !mustBeConfirmed(loss)).slice(0, MAX_LISTED_CHANGES),
  ];
}

const unconfirmed = ({ row, name, message }: Loss): RowFault => ({
  row,
  key: null,
  messages: {
    ja: `${name}: ${message}。よければ、確認のうえ取り込み直してください（コマンドでは --confirm）`,
    en: `${name}: ${message}. If that is meant, import again and confirm it (--confirm)`,
  },
});

/** `worksheets` names those of a workbook, in its order. */
export function reportOf(
  { changes, faults, warnings, unmatched, isRefused, lacksConfirmation }: Outcome,
  headerOf: (key: string) => string,
  { language = 'en' }: ImportOptions,
  worksheets: (string | null)[] = [],
): ImportReport {
  const describe = ({ row: number, key, messages }: RowFault): ImportError => {
    const { worksheet, row } = placeOfRow(number);
    const where = worksheet ? `[${worksheets[worksheet - 1]}] ` : '';
    return { row: row || null, column: key && headerOf(key), message: where + messages[language] };
  };
  const losses = listLosses(changes, language);
  const toConfirm = losses.filter(mustBeConfirmed);
  const remarks = {
    errors: [...faults, ...(lacksConfirmation ? toConfirm.map(unconfirmed) : [])].map(describe),
    warnings: warnings.map(describe),
    losses: losses.map((loss) => ({ ...loss, row: placeOfRow(loss.row).row })),
    needsConfirmation: toConfirm.length > 0,
  };
  if (isRefused) return { ...refusedReport([]), ...remarks };

  const made = changes.flatMap(({ action, ...change }) => (action === 'none' ? [] : { ...change, action }));
  return {
    ...countChanges(changes),
    unmatched,
    isRefused,
    ...remarks,
    unusedColumns: [],
    changes: made.slice(0, MAX_LISTED_CHANGES).map(({ row, id, name, action, changedKeys, values = [] }) => ({
      row: placeOfRow(row).row,
      id,
      name,
      action,
      columns: changedKeys.map(headerOf),
      values: values.map(({ key, part, before, after }) => ({
        column: headerOf(key),
        part: part?.label ?? null,
        before,
        after,
      })),
    })),
  };
}

export const headersOf =
  (
    { columns }: Pick<Sheet, 'columns'>,
    { language = 'en' }: ImportOptions,
    inFile: Record<string, string> = {},
  ) =>
  (key: string): string =>
    inFile[key] ?? columns.find((column) => column.key === key)?.[language] ?? key;
