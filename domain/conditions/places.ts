import { PREFECTURES, SPOKEN_REGIONS } from '../prefectures';
import { isWithin, SEARCH_LIMITS } from '../searchLimits';
import { KM_SOURCE } from './amounts';
import { given, nameWord, numberIn, phrase, type Rule } from './rule';

const AREAS = new Map<string, readonly number[]>([
  ...SPOKEN_REGIONS.flatMap(({ ja, en, prefectureCodes }) =>
    [ja, en].map((name) => [name.toLowerCase(), prefectureCodes] as const),
  ),
  ...PREFECTURES.flatMap(({ code, ja, short, en }) =>
    [ja, short, en].map((name) => [name.toLowerCase(), [code]] as const),
  ),
  ['都内', [13]],
  ['道内', [1]],
]);

const longestFirst = [...AREAS.keys()].sort((a, b) => b.length - a.length);

export const AREA_RULE = nameWord(
  `(${longestFirst.join('|')})(?:地方|エリア|[内圏]| prefecture| region| area)?`,
  ([, name = '']) => given({ prefecture: AREAS.get(name.toLowerCase())?.join() }),
);

/** These give only the radius. The place is among the words that remain, and the server looks it up. */
export const nearnessRules = (usualKm: number): Rule[] => [
  phrase(
    '周辺|付近|近辺|近郊|近く|near(?:by| to)?|close to|around(?! ?[\\d¥])',
    given({ withinKm: usualKm }),
  ),
  phrase(
    `(?:から|半径) ?${KM_SOURCE}(?:以内|圏内)|${KM_SOURCE}圏内|within ${KM_SOURCE} (?:of|from)`,
    ([text]) =>
      isWithin(numberIn(text), SEARCH_LIMITS.withinKm) ? given({ withinKm: numberIn(text) }) : undefined,
  ),
];
