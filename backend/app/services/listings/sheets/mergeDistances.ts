import { statedKilometres } from '../cells/numbers';
import { MAX_DISTANCES_A_RACE } from '../limits';
import { refuse, sameAsRow, type Draft } from '../planning/draft';
import { differingKeys, freshId, overlay, requireValues } from '../planning/overlay';
import { DISTANCE_COLUMNS, distanceProblem, labelFor, type DistanceRow } from './raceDistances';
import type { ParsedRow } from '../sheet';

type Given = Partial<DistanceRow>;

export interface WithDistances {
  /** `row` is where the sheet gives it. */
  distances: (DistanceRow & { row?: number })[];
}

const hasLabel = (given: Given, stored: DistanceRow) => given.label === stored.label;
const isAsLong = ({ distanceKm }: Given, stored: DistanceRow) =>
  stored.distanceKm !== null &&
  Math.abs((distanceKm ?? Infinity) - stored.distanceKm) <= stored.distanceKm / 100;

/** Ways to tell which stored distance a row without an id means, the surest first. */
const LIKENESSES: ((given: Given, stored: DistanceRow) => boolean)[] = [
  (given, stored) => hasLabel(given, stored) && given.distanceKm === stored.distanceKm,
  (given, stored) => given.distanceKm === stored.distanceKm,
  isAsLong,
  hasLabel,
  (given) => !given.label && !given.distanceKm,
];

/** Entries point to a distance's id, so a row keeps it whenever exactly one stored distance fits. */
function pairUp(rows: Given[], stored: DistanceRow[]): Map<Given, DistanceRow> {
  const pairs = new Map<Given, DistanceRow>();
  const free = new Set(stored);
  for (const isLike of [null, ...LIKENESSES]) {
    const waiting = rows.filter((given) => !pairs.has(given) && !given.distanceId === Boolean(isLike));
    const fits = isLike ?? ((given, { distanceId }) => given.distanceId === distanceId);
    for (const given of waiting) {
      const [only, another] = [...free].filter((distance) => fits(given, distance));
      if (!only || another || (isLike && waiting.some((rival) => rival !== given && fits(rival, only))))
        continue;
      pairs.set(given, only);
      free.delete(only);
    }
  }
  return pairs;
}

function distanceOf(row: ParsedRow, stored: DistanceRow | undefined, draft: Draft<WithDistances>) {
  const given = overlay(DISTANCE_COLUMNS, [row], stored, draft.faults) as Given;
  const hadOwnLabel = stored && stored.label !== labelFor(stored.distanceKm ?? 0);
  const label = row.values.label || hadOwnLabel ? given.label : null;
  const distanceKm = given.distanceKm ?? (statedKilometres(label ?? '') || null);
  requireValues(DISTANCE_COLUMNS, { distanceKm }, row, draft.faults);
  return {
    ...(given as DistanceRow),
    distanceId: stored?.distanceId ?? given.distanceId ?? freshId(),
    distanceKm: distanceKm ?? 0,
    label: label ?? labelFor(distanceKm ?? 0),
    row: row.number,
  };
}

/** A row that has been emptied of all but its id is a distance taken out. */
const describesDistance = ({ values, faults }: ParsedRow) =>
  DISTANCE_COLUMNS.some(({ key }) => {
    const isFilled = key !== 'distanceId' && [values[key] ?? []].flat().length > 0;
    return isFilled || faults.some((fault) => fault.key === key);
  });

/** Only a sheet that describes races in full lists all their distances. Any other leaves the unnamed ones alone. */
const listsEveryDistance = ([{ cells }]: Draft<unknown>['rows']) =>
  ['name', 'raceDate', 'prefectureCode'].every((key) => key in cells);

export function mergeDistances(draft: Draft<WithDistances>): void {
  const before = draft.stored?.distances ?? [];
  const rows = draft.rows.filter(describesDistance);
  draft.record.distances = before;
  if (rows.length > MAX_DISTANCES_A_RACE) {
    return refuse(draft, 'distanceKm', {
      ja: `種目は1大会につき${MAX_DISTANCES_A_RACE}までです`,
      en: `A race has at most ${MAX_DISTANCES_A_RACE} distances`,
    });
  }

  const pairs = pairUp(
    rows.map(({ values }) => values),
    before,
  );
  const given = rows.map((row) => distanceOf(row, pairs.get(row.values), draft));
  const isWholeList = listsEveryDistance(draft.rows) && draft.rows.some(({ cells }) => 'distanceKm' in cells);
  const updated = before.map((old) => given.find(({ distanceId }) => distanceId === old.distanceId) ?? old);
  const after = isWholeList ? given : [...new Set([...updated, ...given])];
  draft.record.distances = after;

  if (after.length !== before.length) draft.changedKeys.add('distanceKm');
  for (const [index, distance] of before.slice(0, after.length).entries()) {
    for (const key of differingKeys(DISTANCE_COLUMNS, distance, after[index] ?? {}))
      draft.changedKeys.add(key);
  }
}

export function checkDistances(draft: Draft<WithDistances>): void {
  const { distances } = draft.record;
  for (const distance of distances.filter(({ row }) => row)) {
    const { distanceId, label, distanceKm, row } = distance;
    const first = distances.find(
      (other) =>
        other.distanceId === distanceId || (other.label === label && other.distanceKm === distanceKm),
    );
    if (first?.row && first !== distance) refuse(draft, 'label', sameAsRow(first.row), row);
    const problem = distanceProblem(distance);
    if (problem) refuse(draft, ...problem, row);
  }
}
