// Sorts a race's rows by the distance that each is about.
import { addDays } from '@domain/time';
import type { Column, Values } from '../column';
import { MAX_DAYS_A_RACE } from '../limits';
import type { RowGroup } from '../planning/groupRows';
import type { ParsedRow } from '../sheet';
import { DISTANCE_COLUMNS } from './raceDistances';
import { DIVISION_COLUMNS } from './raceDivisions';

export interface DistanceRows {
  first: ParsedRow;
  /** The row that describes the distance alone. A distance with divisions need not have one. */
  own?: ParsedRow;
  divisions: ParsedRow[];
}

/** A row that has been emptied of all but its ids describes nothing. */
const describes = (columns: Column[], { values, faults }: ParsedRow) =>
  columns.some(({ key }) => {
    const isFilled = !key.endsWith('Id') && [values[key] ?? []].flat().length > 0;
    return isFilled || faults.some((fault) => fault.key === key);
  });

const NAMING_KEYS = ['distanceId', 'label', 'distanceKm'];

function isSameDistance(row: Values, { first: { values } }: DistanceRows): boolean {
  if (row.distanceId && values.distanceId) return row.distanceId === values.distanceId;
  const given = NAMING_KEYS.filter((key) => row[key]);
  const shared = given.filter((key) => values[key]);
  return (given.length === 0 || shared.length > 0) && shared.every((key) => row[key] === values[key]);
}

export function rowsByDistance(rows: ParsedRow[]): DistanceRows[] {
  const distances: DistanceRows[] = [];
  for (const row of rows) {
    const isDivision = describes(DIVISION_COLUMNS, row);
    if (!isDivision && (row.values.divisionId || !describes(DISTANCE_COLUMNS, row))) continue;
    const isNamed = NAMING_KEYS.some((key) => row.values[key]);
    const same = distances.findLast((distance) => isSameDistance(row.values, distance));
    const distance = same && (isDivision || (isNamed && !same.own)) ? same : { first: row, divisions: [] };
    if (distance !== same) distances.push(distance);
    if (isDivision) distance.divisions.push(row);
    else distance.own = row;
  }
  return distances;
}

/** Rows of one race that give days close together make a race from the first, with a day for each distance. */
export function spreadOverDays(rows: RowGroup): void {
  const days = [...new Set(rows.flatMap(({ values }) => (values.raceDate as string | null) ?? []))].sort();
  const [firstDay = '', lastDay = ''] = [days[0], days.at(-1)];
  if (days.length < 2 || lastDay > addDays(firstDay, MAX_DAYS_A_RACE)) return;
  let day: unknown;
  for (const row of rows) {
    day = row.values.raceDate ?? day;
    if (describes(DISTANCE_COLUMNS, row)) row.values.distanceDate ??= day ?? null;
    row.values.raceDate = firstDay;
  }
}
