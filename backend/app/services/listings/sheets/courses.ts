import { courses } from '../../../db/tables/catalogue';
import { unreadable, type CellType } from '../cells/cellType';
import { choice, tick, yesOrNo } from '../cells/choices';
import { calendarDate } from '../cells/dates';
import { kilometres } from '../cells/distances';
import { decimal, metres, wholeNumber } from '../cells/numbers';
import { line, lines, listOf, paragraphs, splitList } from '../cells/text';
import { listingSheet } from '../planning/listingSheet';
import { tableStore } from '../planning/tableStore';
import { column, listColumns } from '../column';
import {
  englishName,
  housekeepingColumns,
  idColumn,
  imageColumn,
  placeColumns,
  stationColumn,
} from './sharedColumns';

type CourseRow = typeof courses.$inferSelect;

const shape = choice({
  loop: ['周回', 'Loop', '周回コース'],
  out_and_back: ['往復', 'Out and back', '折り返し'],
  one_way: ['片道', 'One way', 'ワンウェイ'],
});

const surface = choice({
  paved: ['舗装', 'Paved', '舗装路', 'ロード', 'アスファルト'],
  soft: ['ソフト', 'Soft', 'ゴムチップ', 'ウッドチップ', '土', '芝'],
  trail: ['トレイル', 'Trail', '山道'],
  mixed: ['混在', 'Mixed', '混合', 'ミックス'],
});

const lighting = choice({
  all: ['全区間', 'All the way', '全体', '全部'],
  part: ['一部', 'In part', '一部あり'],
  none: ['なし', 'None', '無し', '無', '×'],
});

const theme = choice({
  castle: ['お城', 'Castles', '城'],
  waterside: ['水辺', 'Waterside', 'Lakes and rivers', '湖・川', '湖', '川', '海', '海沿い'],
  night: ['ナイトラン', 'Night running', '夜'],
  hills: ['坂道', 'Hills', '坂', 'アップダウン'],
});

const signalCount = wholeNumber(1000, /[かヶ箇]所$|[基個]$/);
const signals: CellType<number> = {
  ...signalCount,
  blankSpellings: undefined,
  parse: (text) => (/^(なし|無し?)$/.test(text) ? 0 : signalCount.parse(text)),
};

const MAX_PROFILE_HEIGHTS = 4000;
const height = decimal(-500, 9000, 2);
const profile: CellType<number[]> = {
  control: 'textarea',
  hint: {
    ja: 'スタートからゴールまで等間隔の標高(m)。GPXを取り込むと入ります',
    en: 'Heights in metres at even steps from start to finish. A GPX file fills it in',
  },
  parse(text) {
    const heights = splitList(text, /[;；\s]/, height.parse, MAX_PROFILE_HEIGHTS);
    return heights.length > 1
      ? heights
      : unreadable('標高を2つ以上、空白で区切ってください', 'Give two heights or more, with spaces between');
  },
  format: (heights) => heights.join(' '),
};

const columns = listColumns<CourseRow>({
  id: idColumn('コースID', 'Course ID'),
  name: column('コース名', 'Name', line(), { required: true, aliases: ['名称', 'course name'] }),
  nameEn: englishName,
  ...placeColumns,
  nearestStation: stationColumn,
  distanceKm: column('距離km', 'Distance km', kilometres, { required: true, aliases: ['距離', 'distance'] }),
  elevationGainM: column('累積標高', 'Elevation gain', metres, {
    aliases: ['累積標高m', '獲得標高', '獲得標高m', 'gain'],
  }),
  shape: column('形状', 'Shape', shape, { aliases: ['コース形状'] }),
  surface: column('路面', 'Surface', surface),
  lighting: column('照明', 'Lighting', lighting, { aliases: ['夜間照明', '街灯'] }),
  trafficSignals: column('信号の数', 'Traffic signals', signals, { aliases: ['信号'] }),
  toilets: column('トイレ', 'Toilets', yesOrNo),
  water: column('水飲み場', 'Water', yesOrNo, { aliases: ['給水'] }),
  lockers: column('ロッカー', 'Lockers', yesOrNo),
  showers: column('シャワー', 'Showers', yesOrNo),
  showerHours: column('シャワー利用時間', 'Shower hours', line()),
  parking: column('駐車場', 'Parking', yesOrNo),
  distanceMarkers: column('距離表示', 'Distance markers', yesOrNo),
  routeText: column('コース説明', 'Route description', paragraphs, { aliases: ['説明', 'description'] }),
  routeTextEn: column('コース説明(英語)', 'Route description in English', paragraphs),
  directions: column('道順', 'Directions', lines),
  featured: column('おすすめ', 'Featured', tick),
  featuredOrder: column('おすすめ順', 'Featured order', wholeNumber(1_000_000)),
  featuredReason: column('おすすめ理由', 'Why it is featured', line(500)),
  featuredReasonEn: column('おすすめ理由(英語)', 'Why it is featured, in English', line(500)),
  themes: column('テーマ', 'Themes', listOf(theme)),
  sources: column('出典', 'Sources', lines, { aliases: ['source', 'source address'] }),
  factsDate: column('情報確認日', 'Date of the facts', calendarDate),
  imageUrl: imageColumn,
  profile: column('標高プロファイル', 'Elevation profile', profile),
  ...housekeepingColumns,
});

export const courseSheet = listingSheet<CourseRow>({
  title: { ja: 'コース', en: 'Courses' },
  columns,
  store: tableStore('courses', courses, { order: [courses.prefectureCode, courses.name] }),
  nameKey: 'name',
  identity: ['name', 'prefectureCode'],
});
