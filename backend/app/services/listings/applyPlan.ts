import { lockCatalogue } from '../../db/catalogueChanges';
import { lendingConnection } from '../catalogue/lentConnection';
import type { Site } from '../site';
import type { ImportOptions } from './options';
import { MAX_LISTED_CHANGES, refusedReport, type ImportReport } from './report';
import type { ImportPlan, PlanContext, PlannedChange, RowFault, Sheet } from './sheet';

export type Outcome = Required<Pick<ImportPlan, 'changes' | 'faults' | 'warnings'>> & { isRefused: boolean };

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
    warnings: (plan.warnings ?? []).sort((a, b) => a.row - b.row),
    isRefused: isRefused(plan),
  };
}

export function countChanges(changes: PlannedChange[]) {
  const count = (counted: PlannedChange['action']) =>
    changes.filter(({ action }) => action === counted).length;
  return { created: count('create'), updated: count('update'), unchanged: count('none') };
}

export function reportOf(
  { changes, faults, warnings, isRefused }: Outcome,
  headerOf: (key: string) => string,
  { language = 'en' }: ImportOptions,
): ImportReport {
  const describe = ({ row, key, messages }: RowFault) => ({
    row,
    column: key && headerOf(key),
    message: messages[language],
  });
  const remarks = { errors: faults.map(describe), warnings: warnings.map(describe) };
  if (isRefused) return { ...refusedReport([]), ...remarks };
  const made = changes.flatMap(({ action, ...change }) => (action === 'none' ? [] : { ...change, action }));
  return {
    ...countChanges(changes),
    isRefused,
    ...remarks,
    unusedColumns: [],
    changes: made
      .slice(0, MAX_LISTED_CHANGES)
      .map(({ changedKeys, ...change }) => ({ ...change, columns: changedKeys.map(headerOf) })),
  };
}

export const headersOf =
  ({ columns }: Sheet, { language = 'en' }: ImportOptions, inFile: Record<string, string> = {}) =>
  (key: string): string =>
    inFile[key] ?? columns.find((column) => column.key === key)?.[language] ?? key;
