import type { RaceCategory } from '@domain/vocabulary';
import { orElse } from '../cells/cellType';
import { choice, tick } from '../cells/choices';
import { calendarDate } from '../cells/dates';
import { decimal, wholeNumber } from '../cells/numbers';
import { firstOfSeveralDays } from '../cells/periods';
import { line } from '../cells/text';
import { column, listColumns } from '../column';
import { refuse, warn, type Draft } from '../planning/draft';
import { listingSheet } from '../planning/listingSheet';
import { spreadOverDays } from './distanceRows';
import {
  afterRaceDay,
  CLOSES_BEFORE_IT_OPENS,
  closesColumn,
  closingFields,
  lastRaceDay,
  opensColumn,
  periodColumn,
  withRaceYear,
} from './entryWindow';
import { checkDistances, mergeDistances } from './mergeDistances';
import { DISTANCE_COLUMNS } from './raceDistances';
import { DIVISION_COLUMNS, divisionRow } from './raceDivisions';
import { checkDistanceIds, checkEntries, checkRoundsAndQuestions } from './raceGuards';
import { guideColumns } from './raceGuide';
import { settingColumns } from './raceSettings';
import { raceStore, type RaceRow } from './raceStore';
import { englishName, enterableColumns, housekeepingColumns, idColumn, placeColumns } from './sharedColumns';

export const raceCategory = choice<RaceCategory>({
  road: ['ロード', 'Road', 'ロードレース', 'マラソン'],
  trail: ['トレイル', 'Trail', 'トレイルラン', 'トレイルランニング', 'トレラン'],
  ekiden: ['駅伝', 'Ekiden', 'リレー', 'リレーマラソン'],
  castle: ['お城', 'Castle', '城', 'お城マラソン'],
  other: ['その他', 'Other'],
});

const RACE_COLUMNS = listColumns<Omit<RaceRow, 'distances'>>({
  id: idColumn('大会ID', 'Race ID'),
  name: column('大会名', 'Name', line(), { required: true, aliases: ['大会名称', 'レース名', 'race name'] }),
  nameEn: englishName,
  raceDate: column('開催日', 'Date', calendarDate, {
    required: true,
    aliases: ['大会日', '開催年月日', '日付'],
    spread: (text) => ({ raceDate: firstOfSeveralDays(text) ?? text }),
  }),
  ...placeColumns,
  category: column('種別', 'Category', orElse('road', raceCategory), { aliases: ['カテゴリ', 'カテゴリー'] }),
  isCastleMarathon: column('お城マラソン', 'Castle marathon', tick, { aliases: ['castle'] }),
  series: column('シリーズ', 'Series', line(), {
    hint: {
      ja: '空欄なら、大会名から回数と年を除いた名前',
      en: 'Left blank, the name without its edition and year',
    },
  }),
  entryOpensAt: { ...opensColumn, ...withRaceYear('entryOpensAt') },
  entryClosesAt: { ...closesColumn, ...withRaceYear('entryClosesAt') },
  enteredElsewhere: column('外部申込', 'Entered elsewhere', tick, {
    hint: {
      ja: '主催者のサイトで申し込む大会',
      en: "Entered on the organiser's site",
    },
  }),
  ...settingColumns,
  ratingAvg: column('評価', 'Rating', decimal(1, 5, 1), { aliases: ['平均評価'] }),
  ratingCount: column('評価件数', 'Review count', orElse(0, wholeNumber(10_000_000, /件$/)), {
    aliases: ['レビュー数', 'レビュー件数', '評価数'],
  }),
  ...guideColumns,
  ...enterableColumns,
  ...housekeepingColumns,
});

function checkWindow(draft: Draft<RaceRow>) {
  const { entryOpensAt, raceDate, distances } = draft.record;
  const entryClosesAt = closingFields(draft.record.entryClosesAt).closesAt;
  if (entryOpensAt && entryClosesAt && entryOpensAt > entryClosesAt)
    refuse(draft, 'entryClosesAt', CLOSES_BEFORE_IT_OPENS);
  const lastDay = lastRaceDay(
    raceDate,
    distances.map(({ distanceDate }) => distanceDate),
  );
  for (const problem of afterRaceDay({ entryOpensAt, entryClosesAt }, lastDay)) refuse(draft, ...problem);
}

const FIRST_DAY_TAKEN = {
  ja: '初日を開催日にしました。2日目以降の種目には「種目の開催日」を入れてください',
  en: 'The first day is taken as the date. Give a distance that runs later its "Day of the distance"',
};

function checkDays(draft: Draft<RaceRow>) {
  const hasSeveralDays = firstOfSeveralDays(draft.rows[0].cells.raceDate ?? '') !== null;
  if (hasSeveralDays && draft.record.distances.every(({ distanceDate }) => distanceDate === null))
    warn(draft, 'raceDate', FIRST_DAY_TAKEN);
}

/** A row for each distance, followed by one for each of its divisions. */
function rowsOf(race: RaceRow): object[] {
  if (race.distances.length === 0) return [race];
  return race.distances.flatMap((distance) => {
    const { label, distanceKm, distanceId } = distance;
    const divisions = distance.divisions.map((division) => ({
      ...race,
      label,
      distanceKm,
      distanceId,
      ...divisionRow(division),
    }));
    return [{ ...race, ...distance }, ...divisions];
  });
}

/** The distance's columns stand where an editor looks first: after the race's name, date and place. */
const LEADING_COLUMNS = 6;

export const raceSheet = listingSheet<RaceRow>({
  title: { ja: '大会', en: 'Races' },
  columns: RACE_COLUMNS.toSpliced(LEADING_COLUMNS, 0, ...DISTANCE_COLUMNS, ...DIVISION_COLUMNS),
  combinedColumns: [periodColumn('entryOpensAt', 'entryClosesAt')],
  store: raceStore,
  nameKey: 'name',
  identity: ['name', 'raceDate', 'prefectureCode'],
  prepare: (groups) => groups.forEach(spreadOverDays),
  complete: mergeDistances,
  check(draft) {
    checkDays(draft);
    checkWindow(draft);
    checkDistances(draft);
  },
  async checkAll(drafts, context) {
    await checkDistanceIds(drafts, context);
    await checkRoundsAndQuestions(drafts, context);
    await checkEntries(drafts, context);
  },
  rowsOf,
});
