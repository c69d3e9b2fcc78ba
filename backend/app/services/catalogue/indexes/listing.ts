// What the indexes of races, events, courses, teams and articles share.
import { DAY_MS } from '@domain/time';
import { placeOfListing, type Located } from '../../places/placing';
import { PREFECTURE_TEXTS } from './prefectureTexts';

/** The position of what an editor has not ordered, which follows what they have. */
export const AFTER_THE_ORDERED = 2 ** 31;

/** A date as a count of days, for a column. */
export const dayNumber = (date: string): number => Date.parse(date) / DAY_MS;

// Each search of events names some hundred days, and formatting a date is slow.
const dates: string[] = [];

export const dateOfDay = (day: number): string =>
  (dates[day] ??= new Date(day * DAY_MS).toISOString().slice(0, 10));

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
