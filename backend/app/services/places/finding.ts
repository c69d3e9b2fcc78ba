// The place that a runner means by what they typed: 府中, 東京都府中市, はかた, Toyosu Station.
import { kmBetween } from '@domain/nearness';
import { PREFECTURES } from '@domain/prefectures';
import { remembered } from '@domain/remembered';
import type { PlaceChoice } from '@domain/schemas/place';
import { Refusal } from '../../core/refusal';
import { romajiKeys, unfinishedRomajiKeys } from '../search/keywords/romaji';
import { foldedKey, hasKanji } from '../search/keywords/spelling';
import { ALL_SPELLINGS, showPlace, type Place, type PlaceKey } from './gazetteer';

/** A city and its station, or a ward and its station, are one answer to "where?" within this distance. */
const SAME_PLACE_KM = 10;
const MAX_SUGGESTIONS = 12;

export const STATION_WORD = /(?<=.)(?:駅|[ -](?:station|sta\.?|eki))$/i;
const TOWN_WORD = /[ -](?:city|town|village|ward|shi|ku|cho|machi|mura)$/i;
const PREFECTURE_IN_FRONT = new RegExp(
  `^(${PREFECTURES.map(({ ja, short }) => `${ja}|${short}(?= )`).join('|')}) ?(?=.)`,
);
const QUALIFIER = / ?\((.+)\)$|, ?(.+)$/;

/** Parts 東京都府中駅 and "Fuchu Station, Tokyo" into the name and what narrows it down. */
function parted(typed: string) {
  const text = typed.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const [, inFront] = PREFECTURE_IN_FRONT.exec(text) ?? [];
  const [, inBrackets, afterComma] = QUALIFIER.exec(text) ?? [];
  const qualifier = inBrackets ?? afterComma;
  const prefecture = PREFECTURES.find(({ ja, short, en }) =>
    [ja, short, en.toLowerCase()].includes((inFront ?? qualifier ?? '').toLowerCase()),
  );
  const name = text.replace(PREFECTURE_IN_FRONT, '').replace(QUALIFIER, '');
  const kind = STATION_WORD.test(name) ? 'station' : TOWN_WORD.test(name) ? 'town' : undefined;
  const fits = ({ place }: PlaceKey) =>
    (kind ?? place.kind) === place.kind &&
    (prefecture?.code ?? place.prefectureCode) === place.prefectureCode &&
    !(place.hasNamesake && inFront && inBrackets && showPlace(place).town !== inBrackets);
  return { stem: name.replace(STATION_WORD, '').replace(TOWN_WORD, ''), fits };
}

const keysFor = (stem: string, fromRomaji: (word: string) => string[]): string[] => {
  const key = foldedKey(stem);
  return /^[a-z]+$/.test(key) ? [key, ...fromRomaji(key)] : [key];
};

function entriesNamed(typed: string): PlaceKey[] {
  const { stem, fits } = parted(typed);
  const entries = keysFor(stem, romajiKeys)
    .flatMap((key) => ALL_SPELLINGS.flatMap((names) => names.withKey(key)))
    .filter(fits);
  // 府中市 is a city before it is the reading or the stem of anything else.
  const inFull = entries.filter(({ isStem, isReading }) => !isStem && !isReading);
  return inFull.length > 0 ? inFull : entries;
}

/** One place for each that the name may mean. */
export const placesNamed = remembered((typed): Place[] => {
  // A station is the finer position.
  const all = entriesNamed(typed)
    .map(({ place }) => place)
    .sort((a, b) => Number(a.kind === 'town') - Number(b.kind === 'town'));
  const isSame = (a: Place, b: Place) =>
    a === b || (kmBetween(a, b) < SAME_PLACE_KM && !(a.hasNamesake && b.hasNamesake));
  return all.filter((place, index) => !all.slice(0, index).some((earlier) => isSame(earlier, place)));
});

/** The one place that a search's `near` names. The search's prefectures settle a name that several share. */
export function placeMeant(near: string, prefectures?: readonly number[]): Place {
  const all = placesNamed(near);
  const inArea = all.filter(({ prefectureCode }) => prefectures?.includes(prefectureCode));
  const [place, other] = inArea.length > 0 ? inArea : all;
  if (place && !other) return place;
  const choices = all.map((each) => showPlace(each).near);
  const [code, messages] = place
    ? [
        'ambiguous_place',
        {
          ja: `「${near}」は複数あります。どれか指定してください：${choices.join('、')}`,
          en: `Several places are called ${near}. Give one of these: ${choices.join(', ')}`,
        },
      ]
    : [
        'unknown_place',
        { ja: `「${near}」という市区町村や駅は見つかりません`, en: `No town or station is called ${near}` },
      ];
  throw new Refusal(400, code, messages, { field: 'near' });
}

/** What to offer while a name is being typed: whole names before beginnings, towns before stations. */
export function suggestPlaces(typed: string): PlaceChoice[] {
  const { stem, fits } = parted(typed);
  const beginning = keysFor(stem, unfinishedRomajiKeys)
    .filter((key) => key.length > (hasKanji(key) ? 0 : 1))
    .flatMap((key) => ALL_SPELLINGS.flatMap((names) => names.startingWith(key)))
    .filter(fits);
  const rank = ({ place, key }: PlaceKey) =>
    Number(place.kind === 'station') * 100 + Number(place.name.includes(' ')) * 50 + key.length;
  const entries = [entriesNamed(typed), beginning].flatMap((group) =>
    group.toSorted((a, b) => rank(a) - rank(b)),
  );
  return [...new Set(entries.map(({ place }) => place))].slice(0, MAX_SUGGESTIONS).map(showPlace);
}
