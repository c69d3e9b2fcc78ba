// What the indexes of races, events, courses, teams and articles share.
import { placeOfListing, type Located } from '../../places/placing';
import { PREFECTURE_TEXTS } from './prefectureTexts';

/** The position of what an editor has not ordered, which follows what they have. */
export const AFTER_THE_ORDERED = 2 ** 31;

export const ifGiven = <Value, Result>(value: Value | undefined | null, convert: (value: Value) => Result) =>
  value === undefined || value === null ? undefined : convert(value);

export function placeMeasures(listing: Located) {
  const place = placeOfListing(listing);
  return { prefecture: listing.prefectureCode, lat: place?.lat ?? null, lng: place?.lng ?? null };
}

export const placeTexts = ({ prefectureCode, town, nearestStation = null }: Located): (string | null)[] => [
  PREFECTURE_TEXTS[prefectureCode - 1] ?? null,
  town,
  nearestStation && !nearestStation.includes('駅') ? `${nearestStation}駅` : nearestStation,
];
