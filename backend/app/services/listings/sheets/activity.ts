import { eq, isNotNull, or } from 'drizzle-orm';
import { groupedBy } from '@domain/lists';
import type { ActivityReport } from '@domain/schemas/portalCalls';
import { inChunks, type Database } from '../../../db/database';
import { users } from '../../../db/tables/accounts';
import { activityFigures, monthDistances } from '../../../db/tables/member';
import { saveActivity } from '../../../portal/activity';
import { verifiedMemberIds } from '../../../portal/verifiedMembers';
import { choice } from '../cells/choices';
import { calendarMonth } from '../cells/dates';
import { decimal, wholeNumber } from '../cells/numbers';
import { sameAsRow } from '../planning/draft';
import { differingKeys, overlay, requireValues } from '../planning/overlay';
import { inSlices } from '../../slices';
import { cellsOf, column, listColumns } from '../column';
import { memberColumn } from './sharedColumns';
import type { ParsedRow, PlannedChange, Sheet, RowFault } from '../sheet';

const points = wholeNumber(1_000_000_000, /(ポイント|マイル|pts?|p)$/);
const DERIVED = {
  ja: '空欄なら、完走と支払いから計算します',
  en: 'Left blank, it is derived from finishes and payments',
};

const FIGURE_COLUMNS = listColumns<Required<Omit<ActivityReport, 'month' | 'monthDistanceKm'>>>({
  email: memberColumn,
  mileagePoints: column('マイレージポイント', 'Mileage points', points, {
    aliases: ['マイレージ'],
    hint: DERIVED,
  }),
  rewardPoints: column('リワードポイント', 'Reward points', points, { aliases: ['ポイント'], hint: DERIVED }),
  membershipStage: column(
    '会員ステージ',
    'Membership stage',
    choice({
      regular: ['レギュラー', 'Regular'],
      silver: ['シルバー', 'Silver'],
      gold: ['ゴールド', 'Gold'],
      platinum: ['プラチナ', 'Platinum'],
    }),
    { aliases: ['ステージ', 'stage'], hint: DERIVED },
  ),
});

const MONTH_COLUMNS = listColumns({
  month: column('対象月', 'Month', calendarMonth, { aliases: ['月', '年月'] }),
  monthDistanceKm: column('月間距離km', 'Month distance km', decimal(0, 99_999.9, 1, /(km|キロ)$/), {
    aliases: ['月間距離', '月間走行距離', '月間走行距離km'],
  }),
});

/** A row for each member and month, with the member's figures on every one. */
const storedActivity = (db: Database) =>
  db
    .select({
      email: users.email,
      mileagePoints: activityFigures.mileagePoints,
      rewardPoints: activityFigures.rewardPoints,
      membershipStage: activityFigures.membershipStage,
      month: monthDistances.month,
      monthDistanceKm: monthDistances.distanceKm,
    })
    .from(users)
    .leftJoin(activityFigures, eq(activityFigures.userId, users.id))
    .leftJoin(monthDistances, eq(monthDistances.userId, users.id))
    .where(or(isNotNull(activityFigures.userId), isNotNull(monthDistances.userId)))
    .orderBy(users.email, monthDistances.month);

type StoredActivity = Awaited<ReturnType<typeof storedActivity>>;

const NOT_A_MEMBER = {
  ja: 'このアドレスを確認済みの会員はいません',
  en: 'No member has verified this address',
};
const NEEDS_MONTH = { ja: '月間距離には対象月が必要です', en: 'A distance needs its month' };

/** What one member's rows report, or their faults. */
function planMember(rows: [ParsedRow, ...ParsedRow[]], stored: StoredActivity, isMember: boolean) {
  const [first] = rows;
  const faults: RowFault[] = rows.flatMap((row) => row.faults);
  const figures = overlay(FIGURE_COLUMNS, rows, stored[0], faults);
  requireValues(FIGURE_COLUMNS, figures, first, faults);
  if (figures.email && !isMember) faults.push({ row: first.number, key: 'email', messages: NOT_A_MEMBER });

  const { month: _month, monthDistanceKm: _distance, ...report } = figures as ActivityReport;
  const reports: ActivityReport[] = [report];
  const changedKeys = new Set(differingKeys(FIGURE_COLUMNS, stored[0] ?? {}, report));
  for (const { number, values } of rows) {
    const { month, monthDistanceKm } = values as Partial<ActivityReport>;
    if (typeof monthDistanceKm !== 'number') continue;
    const earliest = rows.find((row) => row.values.month === month)?.number ?? number;
    if (!month) faults.push({ row: number, key: 'month', messages: NEEDS_MONTH });
    else if (earliest < number) faults.push({ row: number, key: 'month', messages: sameAsRow(earliest) });
    reports.push({ email: report.email, month, monthDistanceKm });
    if (stored.some((known) => known.month === month && known.monthDistanceKm === monthDistanceKm)) continue;
    changedKeys.add('monthDistanceKm');
  }
  const change: PlannedChange = {
    row: first.number,
    id: report.email,
    name: report.email,
    action: stored.length === 0 ? 'create' : changedKeys.size > 0 ? 'update' : 'none',
    changedKeys: stored.length === 0 ? [] : [...changedKeys],
  };
  return { faults, reports, change };
}

const columns = [...FIGURE_COLUMNS, ...MONTH_COLUMNS];

export const activitySheet: Sheet = {
  title: { ja: '会員のアクティビティ', en: "Members' activity" },
  columns,
  async plan(rows, { tx }) {
    const byMember = groupedBy(rows, (row) => String(row.values.email ?? row.number));
    const members = await verifiedMemberIds(tx, [...byMember.keys()]);
    const stored = groupedBy(await storedActivity(tx), ({ email }) => email);
    const planned: ReturnType<typeof planMember>[] = [];
    await inSlices([...byMember], (slice) => {
      for (const [email, [first, ...others]] of slice) {
        if (first) planned.push(planMember([first, ...others], stored.get(email) ?? [], members.has(email)));
      }
    });
    const sound = planned.filter(({ faults }) => faults.length === 0);
    return {
      changes: sound.map(({ change }) => change),
      faults: planned.flatMap(({ faults }) => faults),
      warnings: rows.flatMap(({ warnings }) => warnings),
      write: (onDone) =>
        inSlices(
          sound,
          (slice) =>
            saveActivity(
              tx,
              slice.flatMap(({ reports }) => reports),
            ),
          onDone,
        ),
    };
  },
  async *storedRows(db) {
    for (const slice of inChunks(await storedActivity(db)))
      yield slice.map((values) => cellsOf(columns, values));
  },
};
