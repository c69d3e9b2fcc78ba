import { addDays, DAY_MS } from '@domain/time';
import { orNull } from '../cells/cellType';
import { kmAt, statedKilometres } from '../cells/distances';
import { minutes } from '../cells/times';
import { MAX_DAYS_A_RACE, MAX_DISTANCES_A_RACE, MAX_ROWS_A_RACE } from '../limits';
import { noteChangedParts } from '../planning/changes';
import { refuse, sameAsRow, warn, type Draft } from '../planning/draft';
import { freshId, overlay, requireValues } from '../planning/overlay';
import { laidOver, pairUp, type Likeness } from '../planning/pairUp';
import type { ParsedRow, PlanContext } from '../sheet';
import { rowsByDistance, type DistanceRows } from './distanceRows';
import { mergeDivisions } from './mergeDivisions';
import { bibRangeProblem } from './raceDayColumns';
import {
  DISTANCE_COLUMNS,
  distancePart,
  distanceProblem,
  durationIn,
  labelFor,
  type DistanceRow,
} from './raceDistances';

export interface WithDistances {
  raceDate: string;
  /** `row` is where the sheet gives it. */
  distances: (DistanceRow & { row?: number })[];
}

const hasLabel: Likeness<DistanceRow> = (given, stored) => given.label === stored.label;
const hasLength: Likeness<DistanceRow> = (given, stored) =>
  Boolean(given.distanceKm) && given.distanceKm === stored.distanceKm;

export const isAsLong: Likeness<DistanceRow> = ({ distanceKm }, stored) =>
  Math.abs((distanceKm ?? NaN) - (stored.distanceKm ?? NaN)) <= (stored.distanceKm ?? 0) / 100;

/** Ways to tell which stored distance a row without an id means, the surest first. */
const LIKENESSES: Likeness<DistanceRow>[] = [
  (given, stored) => hasLabel(given, stored) && hasLength(given, stored),
  hasLength,
  isAsLong,
  hasLabel,
  (given) => !given.label && !given.distanceKm,
];

/** A division's fee is its own, and its distance is named by the first row. */
function withoutOwnCells(row: ParsedRow, isFirst: boolean): ParsedRow {
  const isShared = ([key]: [string, unknown]) =>
    key !== 'feeYen' && (isFirst || !['label', 'distanceKm'].includes(key));
  const shared = <Value>(all: Record<string, Value>) =>
    Object.fromEntries(Object.entries(all).filter(isShared));
  return { ...row, cells: shared(row.cells), values: shared(row.values) };
}

/** A distance that has only its divisions' rows costs what the dearest does. */
function feeOfDivisions({ divisions }: DistanceRows, draft: Draft<unknown>): number | null {
  const fees = new Set(divisions.flatMap(({ values }) => (values.feeYen as number | null) ?? []));
  const unpriced = divisions.find(
    ({ values, faults }) => (values.feeYen ?? null) === null && faults.length === 0,
  );
  if (unpriced && fees.size > 1) {
    const messages = {
      ja: '部門によって参加料が違うため、この部門の参加料も書いてください',
      en: "The divisions' fees differ, so give this one's too",
    };
    refuse(draft, 'feeYen', messages, unpriced.number);
  }
  return fees.size > 0 ? Math.max(...fees) : null;
}

function distanceOf(
  rows: DistanceRows,
  stored: DistanceRow | undefined,
  draft: Draft<WithDistances>,
  isWholeList: boolean,
) {
  const { first, own, divisions } = rows;
  const shared = divisions.map((row) => withoutOwnCells(row, !own && row === first));
  const given = overlay(
    DISTANCE_COLUMNS,
    own ? [own, ...shared] : shared,
    stored,
    draft.faults,
  ) as Partial<DistanceRow>;
  const hadOwnLabel = stored && stored.label !== labelFor(stored.distanceKm ?? 0);
  const label = (own ?? first).values.label || hadOwnLabel ? given.label : null;
  const distanceKm =
    given.distanceKm ?? (statedKilometres(label ?? String(first.values.divisionLabel)) || null);
  const duration = distanceKm === null ? durationIn(label ?? '') : undefined;
  const isTimed = duration ?? (stored?.distanceKm === null && given.timeLimitMin && label);
  if (!isTimed) requireValues(DISTANCE_COLUMNS, { distanceKm }, first, draft.faults);

  const distance = {
    ...(given as DistanceRow),
    distanceId: stored?.distanceId ?? given.distanceId ?? freshId(),
    distanceKm,
    label: label ?? labelFor(distanceKm ?? 0),
    timeLimitMin: given.timeLimitMin ?? (duration ? orNull(minutes, duration) : null),
    gates: (given.gates ?? [])
      .map((gate) => ({ ...gate, km: kmAt(gate.km, distanceKm ?? 0) }))
      .sort((a, b) => a.km - b.km),
    row: first.number,
  };
  if (!own && (isWholeList || !stored) && 'feeYen' in first.cells && !first.hintedKeys.includes('feeYen')) {
    distance.feeYen = feeOfDivisions(rows, draft);
  }
  const listsEveryDivision = isWholeList && draft.rows.some(({ cells }) => 'divisionLabel' in cells);
  distance.divisions = mergeDivisions(draft, divisions, [stored, distance], listsEveryDivision);
  return distance;
}

/** Only a sheet that describes races in full lists all their distances. Any other leaves the unnamed ones alone. */
const listsEveryDistance = (rows: ParsedRow[]) =>
  ['name', 'raceDate', 'prefectureCode', 'distanceKm'].every((key) => rows.some(({ cells }) => key in cells));

/** A race that moves takes the days of its distances along. */
function onNewDays({ stored, record }: Draft<WithDistances>): DistanceRow[] {
  const days = (Date.parse(record.raceDate) - Date.parse(stored?.raceDate ?? '')) / DAY_MS;
  return (stored?.distances ?? []).map((distance) =>
    days && distance.distanceDate
      ? { ...distance, distanceDate: addDays(distance.distanceDate, days) }
      : distance,
  );
}

export function mergeDistances(draft: Draft<WithDistances>, { listsEveryPart }: PlanContext): void {
  const before = onNewDays(draft);
  const rows = draft.rows.length > MAX_ROWS_A_RACE ? null : rowsByDistance(draft.rows);
  draft.record.distances = before;
  if (!rows || rows.length > MAX_DISTANCES_A_RACE) {
    return refuse(draft, 'distanceKm', {
      ja: `種目は1大会につき${MAX_DISTANCES_A_RACE}まで、部門と合わせて${MAX_ROWS_A_RACE}行までです`,
      en: `A race has at most ${MAX_DISTANCES_A_RACE} distances, and ${MAX_ROWS_A_RACE} rows with their divisions`,
    });
  }

  const isWholeList = listsEveryPart ?? listsEveryDistance(draft.rows);
  const pairs = pairUp(
    rows.map(({ own, first }) => (own ?? first).values),
    before,
    'distanceId',
    LIKENESSES,
  );
  const given = rows.map((ofOne, index) => distanceOf(ofOne, pairs[index], draft, isWholeList));
  draft.record.distances = isWholeList ? given : laidOver(before, given, 'distanceId');
  noteChangedParts(draft, { columns: DISTANCE_COLUMNS, nameKey: 'label', partOf: distancePart }, [
    draft.stored?.distances ?? [],
    draft.record.distances,
  ]);
}

export function checkDistances(draft: Draft<WithDistances>): void {
  const { distances, raceDate } = draft.record;
  for (const distance of distances.filter(({ row }) => row)) {
    const { distanceId, label, distanceKm, distanceDate, party, feeUnit, row } = distance;
    const first = distances.find(
      (other) =>
        other.distanceId === distanceId || (other.label === label && other.distanceKm === distanceKm),
    );
    if (first?.row && first !== distance) refuse(draft, 'label', sameAsRow(first.row), row);
    const problem = distanceProblem(distance) ?? bibRangeProblem(distance, distances);
    if (problem) refuse(draft, ...problem, row);
    if (distanceDate && (distanceDate < raceDate || distanceDate > addDays(raceDate, MAX_DAYS_A_RACE))) {
      refuse(draft, 'distanceDate', OUTSIDE_THE_RACE, row);
    }
    if (feeUnit === 'party' && party.max === 1) warn(draft, 'party', PARTY_OF_ONE, row);
  }
}

const OUTSIDE_THE_RACE = {
  ja: `大会の開催日から${MAX_DAYS_A_RACE}日後までの日にしてください`,
  en: `Give a day from the race's date to ${MAX_DAYS_A_RACE} days after it`,
};

const PARTY_OF_ONE = {
  ja: '1組あたりの参加料ですが人数がないため、代表者1人だけを尋ねます',
  en: 'The fee is for a party whose size is not given, so only one runner is asked for',
};
