// One race's results as its timing company sends them.
import { bookIdOf } from '@domain/entries/entryRecord';
import { takesParty } from '@domain/form/rules';
import { folded } from '@domain/form/typing';
import { bibKey } from '@domain/raceDay/bibNumbers';
import { isSameLength, lackOfResults } from '@domain/raceDay/results';
import type { Bilingual } from '@domain/vocabulary';
import type { Clock } from '../../core/clock';
import type { StoredRace } from '../../db/raceParts';
import { withoutSpaces } from '../listings/cells/cellType';
import { line } from '../listings/cells/text';
import { column, listColumns } from '../listings/column';
import { sameAsRow } from '../listings/planning/draft';
import { RESULT_COLUMNS } from '../listings/results/columns';
import { planResults, type RunnerResult } from '../listings/results/planResults';
import {
  DID_NOT_FINISH,
  DID_NOT_START,
  FINISH_MAT_KEY,
  splitColumnFor,
  splitsOf,
} from '../listings/results/splits';
import type { ParsedRow, RowFault, UploadedSheet } from '../listings/sheet';
import { bibColumn, NAME_ALIASES } from './bibColumn';
import { paidRunners, type Runner } from './runners';

const columns = listColumns({
  bibNumber: bibColumn,
  name: column('氏名', 'Name', line(), { aliases: NAME_ALIASES }),
  ...RESULT_COLUMNS,
  status: column('状態', 'Status', line(), { aliases: ['ステータス', '備考', 'remarks'] }),
});

const TIME_KEYS = ['netTimeSec', 'grossTimeSec', FINISH_MAT_KEY];

const NO_TIME_COLUMN = {
  ja: 'タイムの列がありません（記録、ネットタイム、グロスタイムなど）',
  en: 'No column gives the time, such as 記録, Net time or Official Time',
};
const NEEDS_LENGTH = {
  ja: '時間走の結果には、走った距離の列（距離km）が必要です',
  en: 'A timed run needs the length that was run, in Distance km',
};

const otherName = (name: string) => ({
  ja: `このゼッケンの申込者は「${name}」です。別の大会のファイルでないか確認してください`,
  en: `The entrant with this bib is ${name}. Check that the file is of this race`,
});
const notMembersOwn = (count: number) => ({
  ja: `同伴者、ペア、リレーの${count}行は、会員の記録にはしません`,
  en: `${count} rows are of companions, pairs or relays, and become no member's record`,
});

/** Null for a runner who did not start, and so has no result. */
function hasFinished(row: ParsedRow, distanceKm: number): boolean | null {
  const marks = [...TIME_KEYS, 'finished', 'status', 'rank'].map((key) =>
    withoutSpaces(row.cells[key] ?? ''),
  );
  if (marks.some((mark) => DID_NOT_START.test(mark))) return null;
  if (marks.some((mark) => DID_NOT_FINISH.test(mark))) return false;
  if (typeof row.values.finished === 'boolean') return row.values.finished;
  if (TIME_KEYS.some((key) => row.values[key])) return true;
  return splitsOf(row, distanceKm) ? false : null;
}

/** Timers also write names in Latin letters, which cannot be compared. */
function isOtherName({ participant: { runner } }: Runner, { values }: ParsedRow): boolean {
  const name = folded(String(values.name ?? ''));
  return Boolean(runner?.name) && /\p{Script=Han}/u.test(name) && name !== folded(runner?.name ?? '');
}

export const resultsByBib = (race: StoredRace, clock: Clock): UploadedSheet => ({
  columns,
  columnFor: splitColumnFor,
  async plan(rows, context) {
    const hasTimes = rows.every(({ cells }) => TIME_KEYS.some((key) => key in cells));
    const lack = lackOfResults(race, context.now) ?? (hasTimes ? null : NO_TIME_COLUMN);
    if (lack) return planResults([], [{ row: 0, key: null, messages: lack }], context);

    const runners = await paidRunners({ db: context.tx, clock }, bookIdOf({ raceId: race.id }));
    const byBib = new Map(runners.map((runner) => [bibKey(runner.participant.bibNumber ?? ''), runner]));
    const firstRowOf = new Map<Runner, number>();
    const [results, faults, warnings] = [[] as RunnerResult[], [] as RowFault[], [] as RowFault[]];
    let [unmatched, ofOthers] = [0, 0];

    for (const row of rows) {
      const remark = (key: string, messages: Bilingual) => ({ row: row.number, key, messages });
      const runner = row.values.bibNumber ? byBib.get(bibKey(String(row.values.bibNumber))) : undefined;
      const distance = race.distances.find(({ id }) => id === runner?.entry.distanceId);
      const { memberEmail: email, entry, participant } = runner ?? {};
      if (!runner || !distance || !email || !entry?.userId) unmatched += 1;
      else if (!participant?.isMember || takesParty(distance)) ofOthers += 1;
      else if (firstRowOf.has(runner))
        faults.push(remark('bibNumber', sameAsRow(firstRowOf.get(runner) ?? 0)));
      else {
        firstRowOf.set(runner, row.number);
        // The file has the last word on the length, since runners are moved to a shorter one on the day.
        const [given, entered] = [row.values.distanceKm as number | undefined, distance.distanceKm];
        const distanceKm = given && !(entered && isSameLength(given, entered)) ? given : entered;
        const finished = hasFinished(row, distanceKm ?? 0);
        if (isOtherName(runner, row)) warnings.push(remark('name', otherName(runner.name ?? '')));
        if (row.faults.length > 0) faults.push(...row.faults);
        else if (finished === null) continue;
        else if (!distanceKm) faults.push(remark('distanceKm', NEEDS_LENGTH));
        else {
          const name = `${participant.bibNumber} ${runner.name ?? ''}`;
          results.push({
            row,
            race,
            email,
            userId: entry.userId,
            distanceKm,
            finished,
            namedBy: ['bibNumber', name],
          });
        }
      }
    }
    if (ofOthers > 0) warnings.push({ row: 0, key: null, messages: notMembersOwn(ofOthers) });
    return { ...(await planResults(results, faults, context)), warnings, unmatched };
  },
});
