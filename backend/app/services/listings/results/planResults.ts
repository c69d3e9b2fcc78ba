import { groupedBy } from '@domain/lists';
import { impossibility, isSameLength, timingProblems } from '@domain/raceDay/results';
import { isAmong } from '../../../db/database';
import type { StoredRace } from '../../../db/raceParts';
import { raceRecords } from '../../../db/tables/member';
import { saveResults } from '../../../portal/results';
import { inSlices } from '../../slices';
import { cellsOf, listColumns } from '../column';
import { sameAsRow } from '../planning/draft';
import { differingKeys } from '../planning/overlay';
import type { ImportPlan, ParsedRow, PlanContext, PlannedChange, RowFault } from '../sheet';
import { RESULT_COLUMNS } from './columns';
import { FINISH_MAT_KEY, splitsOf } from './splits';

type StoredResult = typeof raceRecords.$inferSelect;

/** A row whose runner and race are known. */
export interface RunnerResult extends Pick<StoredResult, 'email' | 'distanceKm' | 'finished'> {
  row: ParsedRow;
  race: StoredRace;
  /** The column that names the runner, and its text. */
  namedBy: [key: string, name: string];
  /** Known from the entry, for a row that was matched by its bib. */
  userId?: string;
}

const COLUMNS = listColumns(RESULT_COLUMNS);

/** A column that the sheet leaves out keeps its stored value, and a blank cell clears it. */
function timingOf({ row, distanceKm, finished }: RunnerResult, stored: StoredResult | undefined) {
  const given = (key: 'netTimeSec' | 'grossTimeSec' | 'rank') =>
    ((key in row.cells ? row.values[key] : stored?.[key]) as number | undefined) ?? null;
  const hasTimeColumn = 'netTimeSec' in row.cells || 'grossTimeSec' in row.cells;
  const atFinishMat = hasTimeColumn ? undefined : (row.values[FINISH_MAT_KEY] as number | undefined);
  const splits = splitsOf(row, distanceKm);
  return {
    distanceKm,
    finished,
    netTimeSec: given('netTimeSec'),
    grossTimeSec: atFinishMat ?? given('grossTimeSec'),
    rank: given('rank'),
    splits: splits === undefined ? (stored?.splits ?? null) : splits,
  };
}

/** A runner has one result in a race, or one for each distance where the race allows several. */
const isCorrectedBy =
  ({ race, distanceKm }: RunnerResult) =>
  (other: { distanceKm: number }) =>
    !race.allowsSeveralDistances || isSameLength(distanceKm, other.distanceKm);

function planOne(result: RunnerResult, stored: StoredResult | undefined, now: number) {
  const { row, race, namedBy } = result;
  const timing = timingOf(result, stored);
  const changedKeys = stored ? differingKeys(COLUMNS, stored, timing) : [];
  const action = !stored ? 'create' : changedKeys.length > 0 ? 'update' : 'none';
  const impossible = impossibility(race, timing.distanceKm, now);
  // What is stored passes as it is, so that an export always imports.
  const problems = action === 'none' ? [] : impossible ? [impossible] : timingProblems(timing);
  const changed = COLUMNS.filter(({ key }) => changedKeys.includes(key));
  const [before, after] = [cellsOf(changed, stored ?? {}), cellsOf(changed, timing)];
  const change: PlannedChange = {
    row: row.number,
    id: stored?.id ?? '',
    name: namedBy[1],
    action,
    changedKeys,
    values: changedKeys.map((key) => ({
      key,
      part: null,
      before: before[key] ?? '',
      after: after[key] ?? '',
    })),
  };
  return { timing, change, faults: problems.map(([key, messages]) => ({ row: row.number, key, messages })) };
}

const runnerKey = (email: string, raceId: string) => `${email} ${raceId}`;

/** `faults` are those of the rows that gave no result. */
export async function planResults(
  results: RunnerResult[],
  faults: RowFault[],
  { tx, now }: PlanContext,
): Promise<ImportPlan> {
  const raceIds = [...new Set(results.map(({ race }) => race.id))];
  const stored = groupedBy(
    await tx.select().from(raceRecords).where(isAmong(raceRecords.raceId, raceIds)),
    ({ email, raceId }) => runnerKey(email, raceId),
  );
  const changes: PlannedChange[] = [];
  const written: Parameters<typeof saveResults>[1][number][] = [];

  await inSlices([...groupedBy(results, ({ email, race }) => runnerKey(email, race.id))], (slice) => {
    for (const [key, ofRunner] of slice) {
      const kept = stored.get(key) ?? [];
      let lastOrdinal = Math.max(-1, ...kept.map(({ ordinal }) => ordinal));
      for (const result of ofRunner) {
        const { row, race, email, userId, namedBy } = result;
        const first = ofRunner.find(isCorrectedBy(result)) ?? result;
        if (first !== result) {
          faults.push({ row: row.number, key: namedBy[0], messages: sameAsRow(first.row.number) });
          continue;
        }
        const corrected = kept.find(isCorrectedBy(result));
        const planned = planOne(result, corrected, now);
        faults.push(...planned.faults);
        if (planned.faults.length > 0) continue;
        changes.push(planned.change);
        if (planned.change.action === 'none' && (!userId || corrected?.userId)) continue;
        const ordinal = corrected?.ordinal ?? (lastOrdinal += 1);
        written.push({ ...planned.timing, email, userId, raceId: race.id, ordinal });
      }
    }
  });

  return {
    changes,
    faults,
    write: (onDone) => inSlices(written, async (slice) => void (await saveResults(tx, slice)), onDone),
  };
}
