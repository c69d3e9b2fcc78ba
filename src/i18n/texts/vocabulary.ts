import { defineTexts } from '../textTree';

/** The labels of the closed lists in domain/vocabulary.ts, reached as `common.<list>.<value>`. */
export const vocabularyTexts = defineTexts({
  searchKind: {
    races: { ja: '大会', en: 'Races' },
    events: { ja: 'イベント', en: 'Events' },
    courses: { ja: 'コース', en: 'Courses' },
    teams: { ja: 'チーム', en: 'Teams' },
  },
  disruption: {
    cancelled: { ja: '開催中止', en: 'Cancelled' },
    moved: { ja: '日程変更', en: 'Rescheduled' },
  },
  windowStatus: {
    open: { ja: '受付中', en: 'Open' },
    opening_soon: { ja: '受付前', en: 'Opening soon' },
    closed: { ja: '受付終了', en: 'Closed' },
    unannounced: { ja: '受付期間未定', en: 'Not announced' },
  },
  raceCategory: {
    road: { ja: 'ロード', en: 'Road' },
    trail: { ja: 'トレイル', en: 'Trail' },
    ekiden: { ja: '駅伝', en: 'Ekiden' },
    castle: { ja: 'お城マラソン', en: 'Castle' },
    other: { ja: 'その他', en: 'Other' },
  },
  distanceBand: {
    under_10k: { ja: '10km未満', en: 'Under 10 km' },
    '10k': { ja: '10km台', en: '10K' },
    half: { ja: 'ハーフ', en: 'Half' },
    '30k': { ja: '30km前後', en: '30K' },
    full: { ja: 'フル', en: 'Marathon' },
    ultra: { ja: 'ウルトラ', en: 'Ultra' },
  },
  bibPickup: {
    mail: { ja: '事前郵送', en: 'By post' },
    both_days: { ja: '前日・当日受付', en: 'The day before or on race day' },
    day_before: { ja: '前日受付', en: 'The day before' },
    race_day: { ja: '当日受付', en: 'On race day' },
  },
  raceSort: {
    status: { ja: '受付中優先', en: 'Open first' },
    date: { ja: '開催日順', en: 'Race date' },
    closing: { ja: '締切が近い順', en: 'Closing first' },
    opening: { ja: '受付開始順', en: 'Opening first' },
    fee: { ja: '参加料が安い順', en: 'Lowest fee' },
    rating: { ja: '評価が高い順', en: 'Top rated' },
  },
  eventType: {
    practice: { ja: '練習会', en: 'Practice' },
    seminar: { ja: 'セミナー', en: 'Seminar' },
    other: { ja: 'その他', en: 'Other' },
  },
  eventLevel: {
    beginner: { ja: '初心者', en: 'Beginner' },
    intermediate: { ja: '中級者', en: 'Intermediate' },
    advanced: { ja: '上級者', en: 'Advanced' },
    all: { ja: 'レベル不問', en: 'All levels' },
  },
  eventPayment: {
    free: { ja: '無料', en: 'Free' },
    at_venue: { ja: '当日払い', en: 'Pay at the venue' },
    in_advance: { ja: '事前払い', en: 'Pay in advance' },
  },
  rainPolicy: {
    held: { ja: '雨天決行', en: 'Held rain or shine' },
    light_rain: { ja: '小雨決行', en: 'Held in light rain' },
    cancelled: { ja: '雨天中止', en: 'Cancelled if it rains' },
    indoors: { ja: '屋内開催', en: 'Held indoors' },
  },
  dayKind: {
    weekday: { ja: '平日', en: 'Weekdays' },
    holiday: { ja: '土日祝', en: 'Weekends & holidays' },
  },
  timeOfDay: {
    morning: { ja: '朝', en: 'Morning' },
    daytime: { ja: '昼', en: 'Daytime' },
    evening: { ja: '夜', en: 'Evening' },
  },
  eventSort: {
    date: { ja: '開催日順', en: 'Date' },
    closing: { ja: '締切が近い順', en: 'Closing first' },
    fee: { ja: '参加料が安い順', en: 'Lowest fee' },
  },
  courseShape: {
    loop: { ja: '周回', en: 'Loop' },
    out_and_back: { ja: '往復', en: 'Out and back' },
    one_way: { ja: '片道', en: 'One way' },
  },
  courseSurface: {
    paved: { ja: '舗装路', en: 'Paved' },
    soft: { ja: '土・ゴムチップ', en: 'Soft surface' },
    trail: { ja: 'トレイル', en: 'Trail' },
    mixed: { ja: '混在', en: 'Mixed' },
  },
  courseLighting: {
    all: { ja: '照明あり', en: 'Fully lit' },
    part: { ja: '一部照明', en: 'Partly lit' },
    none: { ja: '照明なし', en: 'Unlit' },
  },
  courseTerrain: {
    flat: { ja: 'フラット', en: 'Flat' },
    rolling: { ja: 'ゆるやかな起伏', en: 'Rolling' },
    hilly: { ja: '坂が多い', en: 'Hilly' },
  },
  courseTheme: {
    castle: { ja: 'お城', en: 'Castles' },
    waterside: { ja: '水辺', en: 'Waterside' },
    night: { ja: 'ナイトラン', en: 'Night running' },
    hills: { ja: '坂・丘', en: 'Hills' },
  },
  courseSort: {
    featured: { ja: 'おすすめ順', en: 'Featured' },
    distance: { ja: '距離順', en: 'Distance' },
    gain: { ja: '累積標高順', en: 'Elevation gain' },
  },
  courseFacility: {
    toilets: { ja: 'トイレ', en: 'Toilets' },
    water: { ja: '水飲み場', en: 'Water' },
    lockers: { ja: 'ロッカー', en: 'Lockers' },
    showers: { ja: 'シャワー', en: 'Showers' },
    parking: { ja: '駐車場', en: 'Parking' },
    distanceMarkers: { ja: '距離表示', en: 'Distance markers' },
  },
  pickTarget: {
    race: { ja: '大会', en: 'Race' },
    event: { ja: 'イベント', en: 'Event' },
    course: { ja: 'コース', en: 'Course' },
    article: { ja: '記事', en: 'Article' },
  },
  entryStatus: {
    pending_payment: { ja: '支払い待ち', en: 'Payment pending' },
    paid: { ja: 'エントリー確定', en: 'Confirmed' },
    cancelled: { ja: 'キャンセル済み', en: 'Cancelled' },
    expired: { ja: '支払期限切れ', en: 'Expired' },
    applied: { ja: '抽選待ち', en: 'Applied' },
    not_selected: { ja: '落選', en: 'Not selected' },
    waitlisted: { ja: 'キャンセル待ち', en: 'Waiting' },
    offered: { ja: '繰り上げ案内中', en: 'Place offered' },
  },
  topicKey: {
    clip_entry_open: { ja: 'クリップした大会の受付開始', en: 'Entry opens for a clipped race' },
    clip_entry_close: { ja: 'クリップした大会の締切', en: 'Entry closes for a clipped race' },
    payment_deadline: { ja: '支払期限', en: 'Payment deadlines' },
    news: { ja: '新着の記事・おすすめ', en: 'New articles and picks' },
  },
  languageName: {
    ja: { ja: '日本語', en: '日本語' },
    en: { ja: 'English', en: 'English' },
  },
});
