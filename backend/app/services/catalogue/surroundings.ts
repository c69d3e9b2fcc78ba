// A station or a town as the keyword also finds what is near it.
import { USUAL_RADIUS_KM } from '@domain/conditions/listingRules';
import { PREFECTURES, SPOKEN_REGIONS } from '@domain/prefectures';
import { placesNamed, STATION_WORD } from '../places/finding';
import type { Place } from '../places/gazetteer';
import { GENERAL_WORDS } from '../search/keywords/commonWords';
import { foldedKey } from '../search/keywords/spelling';
import type { Surroundings } from '../search/matching';
import { kmFrom, within, type Positions } from '../search/nearness';

export interface PlacesTyped {
  typed: string;
  places: Place[];
}

/** The first of a keyword's words, or all of them together, that some town or station is called. */
export function placesIn(keyword: string): PlacesTyped | undefined {
  const names = [keyword, ...keyword.split(' ')].map((typed) => ({ typed, places: placesNamed(typed) }));
  return names.find(({ places }) => places.length > 0);
}

const AREA_KEYS = new Set(
  [
    ...PREFECTURES.flatMap(({ short, kana, en }) => [short, kana, en]),
    ...SPOKEN_REGIONS.map(({ ja }) => ja),
  ].map(foldedKey),
);

/** 東京 means the prefecture and 公園 any park, although each is a station too. */
export function keywordAsPlace(keyword: string): PlacesTyped | undefined {
  const key = foldedKey(keyword);
  const places = key.length < 2 || AREA_KEYS.has(key) || GENERAL_WORDS.has(key) ? [] : placesNamed(keyword);
  return places.length > 0 ? { typed: keyword, places } : undefined;
}

export const surroundingsOf = (columns: Positions, { typed, places }: PlacesTyped): Surroundings => ({
  name: typed.replace(STATION_WORD, ''),
  isNear: within(columns, places, USUAL_RADIUS_KM.courses),
  km: kmFrom(columns, places),
  radiusKm: USUAL_RADIUS_KM.courses,
});
