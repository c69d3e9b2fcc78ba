import { tokyoDate } from '@domain/time';
import type { RaceCategory } from '@domain/vocabulary';
import { orElse } from '../cells/cellType';
import { choice, tick } from '../cells/choices';
import { calendarDate, closingMoment, openingMoment } from '../cells/dates';
import { decimal, wholeNumber } from '../cells/numbers';
import { line } from '../cells/text';
import { refuse, type Draft } from '../planning/draft';
import { listingSheet } from '../planning/listingSheet';
import { column, listColumns } from '../column';
import { checkDistances, mergeDistances } from './mergeDistances';
import { DISTANCE_COLUMNS } from './raceDistances';
import { checkDistanceIds, checkEntries, raceStore, type RaceRow } from './raceStore';
import { englishName, enterableColumns, housekeepingColumns, idColumn, placeColumns } from './sharedColumns';

export const raceCategory = choice<RaceCategory>({
  road: ['ロード', 'Road', 'ロードレース', 'マラソン'],
  trail: ['トレイル', 'Trail', 'トレイルラン', 'トレイルランニング', 'トレラン'],
  ekiden: ['駅伝', 'Ekiden', 'リレー', 'リレーマラソン'],
  castle: ['お城', 'Castle', '城', 'お城マラソン'],
  other: ['その他', 'Other'],
});

type UneditedKey =
  | 'closesWhenFull'
  | 'asksAddress'
  | 'givesShirt'
  | 'allowsSeveralDistances'
  | 'daysToPay'
  | 'paymentInstructions'
  | 'refundDeadline'
  | 'changeDeadline'
  | 'tags'
  | 'certifications'
  | 'gifts'
  | 'hasWaitingList';

const RACE_COLUMNS = listColumns<Omit<RaceRow, 'distances' | UneditedKey>>({
  id: idColumn('大会ID', 'Race ID'),
  name: column('大会名', 'Name', line(), { required: true, aliases: ['大会名称', 'レース名', 'race name'] }),
  nameEn: englishName,
  raceDate: column('開催日', 'Date', calendarDate, {
    required: true,
    aliases: ['大会日', '開催年月日', '日付'],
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
  entryOpensAt: column('受付開始', 'Entry opens', openingMoment, {
    aliases: ['受付開始日', '受付開始日時', '申込開始', '申込開始日', 'エントリー開始', 'opens'],
  }),
  entryClosesAt: column('受付終了', 'Entry closes', closingMoment, {
    aliases: ['受付終了日', '受付終了日時', '申込締切', '申込締切日', 'エントリー締切', '締切', 'closes'],
  }),
  enteredElsewhere: column('外部申込', 'Entered elsewhere', tick, {
    hint: {
      ja: '抽選など、主催者のサイトで申し込む大会',
      en: "Entered on the organiser's site, as with a lottery",
    },
  }),
  asksRunnerDetails: column('参加者情報を尋ねる', 'Asks runner details', tick),
  bibPickup: column(
    'ゼッケン受取',
    'Bib pickup',
    choice({
      mail: ['郵送', 'By mail', '事前郵送', '事前発送'],
      day_before: ['前日', 'The day before', '前日受付'],
      race_day: ['当日', 'On race day', '当日受付'],
    }),
    { aliases: ['ゼッケン受け取り'] },
  ),
  ratingAvg: column('評価', 'Rating', decimal(1, 5, 1), { aliases: ['平均評価'] }),
  ratingCount: column('評価件数', 'Review count', orElse(0, wholeNumber(10_000_000, /件$/)), {
    aliases: ['レビュー数', 'レビュー件数', '評価数'],
  }),
  ...enterableColumns,
  ...housekeepingColumns,
});

function checkWindow(draft: Draft<RaceRow>) {
  const { entryOpensAt, entryClosesAt, raceDate } = draft.record;
  if (entryOpensAt && entryClosesAt && entryOpensAt > entryClosesAt) {
    refuse(draft, 'entryClosesAt', {
      ja: '受付開始より前になっています',
      en: 'Entry closes before it opens',
    });
  }
  for (const key of ['entryOpensAt', 'entryClosesAt'] as const) {
    const instant = draft.record[key];
    if (!instant || tokyoDate(instant) <= raceDate) continue;
    refuse(draft, key, { ja: '開催日より後になっています', en: 'This is after the day of the race' });
  }
}

/** The distance's columns stand where an editor looks first: after the race's name, date and place. */
const LEADING_COLUMNS = 6;

export const raceSheet = listingSheet<RaceRow>({
  title: { ja: '大会', en: 'Races' },
  columns: RACE_COLUMNS.toSpliced(LEADING_COLUMNS, 0, ...DISTANCE_COLUMNS),
  store: raceStore,
  nameKey: 'name',
  identity: ['name', 'raceDate', 'prefectureCode'],
  complete: mergeDistances,
  check(draft) {
    checkWindow(draft);
    checkDistances(draft);
  },
  async checkAll(drafts, context) {
    await checkDistanceIds(drafts, context);
    await checkEntries(drafts, context);
  },
  rowsOf: (race) =>
    race.distances.length > 0 ? race.distances.map((distance) => ({ ...race, ...distance })) : [race],
});
