import { lockCatalogue } from '../../db/catalogueChanges';
import { lendingConnection } from '../catalogue/lentConnection';
import type { Site } from '../site';
import type { ImportOptions } from './options';
import { mustBeConfirmed } from './report';
import type { ImportPlan, Outcome, PlanContext, RowFault } from './sheet';

const byRow = (faults: RowFault[] = []) => faults.toSorted((a, b) => a.row - b.row);

function outcomeOf(
  { changes, faults, warnings, unmatched = 0 }: ImportPlan,
  options: ImportOptions,
): Outcome {
  const { dryRun, skipInvalid, isConfirmed } = options;
  const isFaulty = faults.length > 0 && !skipInvalid;
  const lacksConfirmation =
    !isFaulty && !dryRun && !isConfirmed && changes.some(({ losses }) => losses?.some(mustBeConfirmed));
  const isRefused = isFaulty || lacksConfirmation;
  return {
    changes,
    faults: byRow(faults),
    warnings: byRow(warnings),
    unmatched,
    isRefused,
    lacksConfirmation,
  };
}

/** Plans and writes in one transaction, so that what was checked is what is stored. */
export async function applyPlan(
  site: Site,
  makePlan: (context: PlanContext) => Promise<ImportPlan>,
  options: ImportOptions = {},
): Promise<Outcome> {
  const { dryRun, listsEveryPart, onProgress, beforeCommit } = options;
  const isWritten = ({ isRefused }: Outcome) => !dryRun && !isRefused;

  const applied = await site.db.transaction(async (tx) => {
    await lockCatalogue(tx);
    const [plan, outcome] = await lendingConnection(site, tx, async () => {
      const planned = await makePlan({ tx, now: site.clock.now(), listsEveryPart });
      const judged = outcomeOf(planned, options);
      if (isWritten(judged))
        await planned.write((done, total) => onProgress?.({ stage: 'saving', done, total }));
      return [planned, judged] as const;
    });
    if (isWritten(outcome)) {
      await beforeCommit?.({ ...site, db: tx }, plan.changes);
      await plan.announce?.();
    }
    return outcome;
  });
  if (isWritten(applied)) await site.catalogue.refresh();
  return applied;
}
