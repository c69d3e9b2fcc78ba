// The conditions that each kind of listing has a filter for. Any other word stays in the keyword.
import { distanceBand } from '../distance';
import { TIME_OF_DAY_FROM, timeOfDayAt } from '../timeOfDay';
import * as lists from '../vocabulary';
import { aboutKm, distanceRules, feeRules, PACE_RULES, RATING_RULE, TIME_LIMIT_RULES } from './amounts';
import { DATE_RULES } from './dates';
import { clockRules, dayRules, PARTS_OF_DAY, tonightRule } from './days';
import { AREA_RULE, nearnessRules } from './places';
import { choices, given, phrase, word, type Rule } from './rule';

/** How far "near" reaches until the runner says: people travel to a race, but not to a run. */
export const USUAL_RADIUS_KM = { races: 50, events: 10, courses: 10 };

const HAS_PLACES = phrase('空き(?:あり|有り?|[がの]ある)?|残席あり|(?:places|spots) (?:left|available)', {
  hasPlaces: 'true',
});
const ENTRY = '(?:(?:エントリー|申し?込み?|参加者?)(?:受付)?|受付|募集)';
const OPEN = `${ENTRY}(?:中|可能?|できる)|申し込める|(?:now |still )?open(?: now| for entry| for entries)?|entries open|accepting entries`;

const RACE_RULES: Rule[] = [
  ...DATE_RULES,
  ...dayRules({ weekday: { dayOfWeek: 'mon,tue,wed,thu,fri' }, weekend: { dayOfWeek: 'sat,sun' } }),
  word(PARTS_OF_DAY.morning, { startTo: '10:59' }),
  word(PARTS_OF_DAY.daytime, { startFrom: TIME_OF_DAY_FROM.daytime, startTo: '16:59' }),
  word(PARTS_OF_DAY.evening, { startFrom: TIME_OF_DAY_FROM.evening }),
  ...clockRules((startFrom, startTo) => given({ startFrom, startTo })),
  AREA_RULE,
  ...nearnessRules(USUAL_RADIUS_KM.races),
  ...choices('distance', lists.DISTANCE_BANDS, {
    half: 'ハーフ(?:マラソン)?|half(?:[ -]?marathons?)?|halves',
    full: 'フル(?:マラソン)?|full(?:[ -]?marathons?)?',
    ultra: 'ウルトラ(?:マラソン)?|ultras?(?:[ -]?marathons?)?',
  }),
  ...distanceRules((km) => ({ distance: distanceBand(km) })),
  ...choices('category', lists.RACE_CATEGORIES, {
    road: 'ロード(?:レース)?|road(?: races?)?',
    trail: 'トレラン|トレイル(?:ラン(?:ニング)?)?(?:レース)?|trails?(?: run(?:ning|s)?)?',
    ekiden: '駅伝|ekidens?',
    castle: 'お城(?:マラソン)?',
  }),
  ...feeRules(({ min, max }) => given({ feeMin: min, feeMax: max })),
  ...TIME_LIMIT_RULES,
  ...PACE_RULES,
  RATING_RULE,
  phrase(OPEN, { status: 'open' }),
  phrase(`${ENTRY}(?:開始)?(?:前|予定)|not (?:yet open|open yet)|opening soon`, { status: 'opening_soon' }),
  phrase(`${ENTRY}終了|締切済み?|closed`, { status: 'closed' }),
  phrase('締め?切り?(?:間近|直前)|(?:まもなく|もうすぐ)締め?切り?|closing soon', { soon: 'closing' }),
  phrase(`(?:まもなく|もうすぐ)${ENTRY}(?:開始)?`, { soon: 'opening' }),
  phrase('抽選(?:制(?!限))?|lotter(?:y|ies)|ballots?', { method: 'lottery' }),
  phrase(
    '先着順?|抽選(?:なし|無し|[がの]?ない|以外)|first[ -]come(?:,? first[ -]served)?|no (?:lottery|ballot)',
    { method: 'first_come' },
  ),
  HAS_PLACES,
  phrase('前日受付(?:なし|無し|不要|[がの]?ない)|no day-before pick-?up', { noDayBeforePickup: 'true' }),
];

const partsOfDayBetween = (from = '00:00', to = '23:59') =>
  lists.TIMES_OF_DAY.slice(
    lists.TIMES_OF_DAY.indexOf(timeOfDayAt(from)),
    lists.TIMES_OF_DAY.indexOf(timeOfDayAt(to)) + 1,
  );

const EVENT_RULES: Rule[] = [
  ...DATE_RULES,
  ...dayRules({ weekday: { days: 'weekday' }, weekend: { days: 'holiday' } }),
  phrase('祝日|holidays?', { days: 'holiday' }),
  ...choices('timeOfDay', lists.TIMES_OF_DAY, PARTS_OF_DAY),
  tonightRule({ timeOfDay: 'evening' }),
  ...clockRules((from, to) => ({ timeOfDay: partsOfDayBetween(from, to).join() })),
  AREA_RULE,
  ...nearnessRules(USUAL_RADIUS_KM.events),
  ...choices('level', lists.EVENT_LEVELS, {
    beginner: '初心者|初級者?|ビギナー|beginners?',
    intermediate: '中級者?|intermediate',
    advanced: '上級者?|advanced',
  }),
  ...choices('type', lists.EVENT_TYPES, {
    practice: '練習会|practices?(?: sessions?)?',
    seminar: 'セミナー|講習会|seminars?',
  }),
  ...distanceRules(aboutKm),
  ...feeRules(({ min, max }) => (min === undefined ? given({ feeMax: max }) : undefined)),
  ...PACE_RULES,
  phrase(OPEN, { hasPlaces: 'true' }),
  HAS_PLACES,
];

const FACILITIES: Record<lists.CourseFacility, string> = {
  toilets: 'トイレ|toilets?|restrooms?',
  water: '給水所?|水飲み場|水道|(?:drinking )?water(?: fountains?)?',
  lockers: '(?:コイン)?ロッカー|lockers?',
  showers: 'シャワー|ランステ|showers?',
  parking: '駐車場|parking',
  distanceMarkers: '距離表示|distance markers?',
};

const COURSE_RULES: Rule[] = [
  AREA_RULE,
  ...nearnessRules(USUAL_RADIUS_KM.courses),
  ...distanceRules(aboutKm),
  word(
    '照明|街灯|明るい|ナイター|ナイトラン|夜(?:間|ラン|でも)?|(?:well[ -])?lit|light(?:s|ed|ing)|night(?: run(?:ning)?)?',
    { lit: 'true' },
  ),
  ...lists.COURSE_FACILITIES.map((facility) => word(FACILITIES[facility], { facility })),
  phrase('信号(?:なし|無し|[がの]?ない)|(?:no|without) (?:traffic )?(?:signals|lights)', {
    noSignals: 'true',
  }),
  ...choices('terrain', lists.COURSE_TERRAINS, {
    flat: 'フラット|平坦|flat',
    hilly: '坂道?(?:[がの]?多い)?|アップダウン|hilly|hills',
  }),
  ...choices('shape', lists.COURSE_SHAPES, {
    loop: '周回|loops?',
    out_and_back: '往復|out[ -]and[ -]back',
    one_way: '片道|one[ -]way',
  }),
  ...choices('surface', lists.COURSE_SURFACES, {
    paved: '舗装路?|paved',
    trail: 'トレイル|トレラン|trails?',
  }),
];

export const RULES = {
  races: RACE_RULES,
  events: EVENT_RULES,
  courses: COURSE_RULES,
  teams: [],
} satisfies Record<lists.SearchKind, Rule[]>;
