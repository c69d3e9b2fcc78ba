import { lockCatalogue } from '../db/catalogueChanges';
import { lendingConnection } from '../services/catalogue/lentConnection';
import type { Site } from '../services/site';
import { FileFault } from './faults';
import type {
  ImportPlan,
  ParsedRow,
  PlanContext,
  PlannedChange,
  SheetKind,
  SheetRow,
} from './kinds/sheetKind';
import { MAX_ERRORS } from './limits';
import type { ImportOptions } from './options';
import { parseRow } from './parseRow';
import { MAX_LISTED_CHANGES, refusedReport, type ImportReport } from './report';
import { inSlices } from './slices';

const tooManyErrors = () =>
  new FileFault({
    ja: `エラーが${MAX_ERRORS.toLocaleString('en')}件を超えました。先頭の数行だけで試してください`,
    en: `The file has more than ${MAX_ERRORS.toLocaleString('en')} errors. Try its first rows alone`,
  });

export async function parseRows(kind: SheetKind, rows: SheetRow[], { onProgress }: ImportOptions = {}) {
  const parsed: ParsedRow[] = [];
  let faultCount = 0;
  await inSlices(
    rows,
    (slice) => {
      for (const row of slice.flatMap((row) => parseRow(row, kind.columns) ?? [])) {
        parsed.push(row);
        faultCount += row.faults.length;
      }
      if (faultCount > MAX_ERRORS) throw tooManyErrors();
    },
    (done, total) => onProgress?.({ stage: 'checking', done, total }),
  );
  return parsed;
}

export type Outcome = Pick<ImportPlan, 'changes' | 'faults'> & { isRefused: boolean };

/** Plans and writes in one transaction, so that what was checked is what is stored. */
export async function applyPlan(
  site: Site,
  makePlan: (context: PlanContext) => Promise<ImportPlan>,
  { dryRun, skipInvalid, onProgress, beforeCommit }: ImportOptions = {},
): Promise<Outcome> {
  const isRefused = ({ faults }: ImportPlan) => faults.length > 0 && !skipInvalid;
  const isWritten = (plan: ImportPlan) => !dryRun && !isRefused(plan);

  const plan = await site.db.transaction(async (tx) => {
    await lockCatalogue(tx);
    const made = await lendingConnection(site, tx, async () => {
      const planned = await makePlan({ tx, now: site.clock.now() });
      if (isWritten(planned))
        await planned.write((done, total) => onProgress?.({ stage: 'saving', done, total }));
      return planned;
    });
    if (isWritten(made)) {
      await beforeCommit?.({ ...site, db: tx }, made.changes);
      await made.announce?.();
    }
    return made;
  });
  if (isWritten(plan)) await site.catalogue.refresh();
  return {
    changes: plan.changes,
    faults: plan.faults.sort((a, b) => a.row - b.row),
    isRefused: isRefused(plan),
  };
}

export function countChanges(changes: PlannedChange[]) {
  const count = (counted: PlannedChange['action']) =>
    changes.filter(({ action }) => action === counted).length;
  return { created: count('create'), updated: count('update'), unchanged: count('none') };
}

export function reportOf(
  { changes, faults, isRefused }: Outcome,
  headerOf: (key: string) => string,
  { language = 'en' }: ImportOptions,
): ImportReport {
  const errors = faults.map(({ row, key, messages }) => ({
    row,
    column: key && headerOf(key),
    message: messages[language],
  }));
  if (isRefused) return refusedReport(errors);
  const made = changes.flatMap(({ action, ...change }) => (action === 'none' ? [] : { ...change, action }));
  return {
    ...countChanges(changes),
    isRefused,
    errors,
    unusedColumns: [],
    changes: made
      .slice(0, MAX_LISTED_CHANGES)
      .map(({ changedKeys, ...change }) => ({ ...change, columns: changedKeys.map(headerOf) })),
  };
}

export const headersOf =
  ({ columns }: SheetKind, { language = 'en' }: ImportOptions, inFile: Record<string, string> = {}) =>
  (key: string): string =>
    inFile[key] ?? columns.find((column) => column.key === key)?.[language] ?? key;
