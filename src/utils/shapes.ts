// Checks for what comes back from the device's storage. The schemas would bring zod into the app, so these name
// only what a screen cannot be drawn without.
import { PREFECTURES } from '@domain/prefectures';
import { RACE_CATEGORIES } from '@domain/vocabulary';

export type Shape = (value: unknown) => boolean;

export const isText: Shape = (value) => typeof value === 'string';
export const isFlag: Shape = (value) => typeof value === 'boolean';
export const isAmount: Shape = Number.isFinite;
export const isEpochMs: Shape = (value) =>
  typeof value === 'number' && !Number.isNaN(new Date(value).getTime());
export const isDated: Shape = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const among =
  (values: readonly unknown[]): Shape =>
  (value) =>
    values.includes(value);

export const orAbsent =
  (shape: Shape): Shape =>
  (value) =>
    value === null || value === undefined || shape(value);

export const listOf =
  (shape: Shape): Shape =>
  (value) =>
    Array.isArray(value) && value.every(shape);

export const recordOf =
  (shape: Shape): Shape =>
  (value) =>
    isRecord(value) && Object.values(value).every(shape);

export const withFields =
  (fields: Record<string, Shape>): Shape =>
  (value) =>
    isRecord(value) && Object.entries(fields).every(([name, shape]) => shape(value[name]));

const NAMED = {
  name: isText,
  nameEn: orAbsent(isText),
  prefectureCode: among(PREFECTURES.map(({ code }) => code)),
};

export const isRace = withFields({
  ...NAMED,
  id: isText,
  raceDate: isDated,
  entryOpensAt: orAbsent(isDated),
  entryClosesAt: orAbsent(isDated),
  category: among(RACE_CATEGORIES),
  distances: listOf(withFields({ label: isText, distanceKm: orAbsent(isAmount) })),
});

export const isCourse = withFields({
  ...NAMED,
  id: isText,
  distanceKm: isAmount,
  profile: orAbsent(listOf(isAmount)),
  themes: listOf(isText),
  directions: listOf(isText),
  sources: listOf(isText),
});

export const isEntryListing = withFields({ ...NAMED, date: isDated, distanceKm: orAbsent(isAmount) });

export const isEntry = withFields({
  id: isText,
  paymentDeadline: orAbsent(isDated),
  listing: isEntryListing,
});
