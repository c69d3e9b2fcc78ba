import type { Division } from '@domain/schemas/race';
import { MAX_DIVISIONS_A_DISTANCE } from '../limits';
import { noteChangedParts } from '../planning/changes';
import { refuse, sameAsRow, type Draft } from '../planning/draft';
import { freshId, overlay } from '../planning/overlay';
import { laidOver, pairUp, type Likeness } from '../planning/pairUp';
import type { ParsedRow, Part } from '../sheet';
import { DISTANCE_COLUMNS, type DistanceRow } from './raceDistances';
import { DIVISION_COLUMNS, divisionLabelFor, divisionRow, limitsIn, type DivisionRow } from './raceDivisions';

const COLUMNS = [...DIVISION_COLUMNS, ...DISTANCE_COLUMNS.filter(({ key }) => key === 'feeYen')];

const hasLimits: Likeness<DivisionRow> = (given, stored) =>
  (['sex', 'minAge', 'maxAge'] as const).every((key) => (given[key] ?? null) === stored[key]);
const hasLabel: Likeness<DivisionRow> = (given, stored) => given.divisionLabel === stored.divisionLabel;
const isTwin: Likeness<DivisionRow> = (given, stored) => hasLabel(given, stored) && hasLimits(given, stored);
const LIKENESSES: Likeness<DivisionRow>[] = [
  isTwin,
  hasLabel,
  (given, stored) => !given.divisionLabel && hasLimits(given, stored),
];

const divisionPart = (distance: DistanceRow, { divisionId, divisionLabel }: DivisionRow): Part => ({
  id: `${distance.distanceId}\n${divisionId}`,
  label: `${distance.label} ${divisionLabel}`,
});

function divisionOf(row: ParsedRow, stored: DivisionRow | undefined, draft: Draft<unknown>): DivisionRow {
  const given = overlay(COLUMNS, [row], stored, draft.faults) as DivisionRow;
  const divisionLabel = given.divisionLabel ?? divisionLabelFor(given);
  // A limit that the sheet has no column for was perhaps set by an editor.
  const isOpen = ([key]: [string, unknown]) =>
    !(key in row.values) && (key in row.cells || divisionLabel !== stored?.divisionLabel);
  const division = {
    ...given,
    ...Object.fromEntries(Object.entries(limitsIn(divisionLabel)).filter(isOpen)),
    divisionLabel,
    divisionId: stored?.divisionId ?? given.divisionId ?? freshId(),
  };
  if ((division.minAge ?? 0) > (division.maxAge ?? Infinity)) {
    refuse(
      draft,
      'maxAge',
      { ja: '年齢下限より小さくなっています', en: 'This is below the youngest age' },
      row.number,
    );
  }
  return division;
}

/** `distance` already has its own new values, and `stored` is what it was. */
export function mergeDivisions(
  draft: Draft<unknown>,
  rows: ParsedRow[],
  [stored, distance]: [DistanceRow | undefined, DistanceRow],
  isWholeList: boolean,
): Division[] {
  const before = stored?.divisions.map(divisionRow) ?? [];
  if (rows.length > MAX_DIVISIONS_A_DISTANCE) {
    refuse(draft, 'divisionLabel', {
      ja: `部門は1種目につき${MAX_DIVISIONS_A_DISTANCE}までです`,
      en: `A distance has at most ${MAX_DIVISIONS_A_DISTANCE} divisions`,
    });
    return [];
  }
  const pairs = pairUp(
    rows.map(({ values }) => values),
    before,
    'divisionId',
    LIKENESSES,
  );
  const given = rows.map((row, index) => divisionOf(row, pairs[index], draft));
  for (const [index, division] of given.entries()) {
    const first = given.findIndex(
      (other) => other.divisionId === division.divisionId || isTwin(other, division),
    );
    if (first < index)
      refuse(draft, 'divisionLabel', sameAsRow(rows[first]?.number ?? 0), rows[index]?.number);
  }
  // A division that only repeated its distance's fee would otherwise hide a new one.
  const following = before.map((old) =>
    old.feeYen !== null && old.feeYen === stored?.feeYen ? { ...old, feeYen: distance.feeYen } : old,
  );
  const after = isWholeList ? given : laidOver(following, given, 'divisionId');
  const partOf = (division: DivisionRow) => divisionPart(distance, division);
  if (stored)
    noteChangedParts(draft, { columns: COLUMNS, nameKey: 'divisionLabel', partOf }, [before, after]);
  return after.map(({ divisionId, divisionLabel, ...limits }) => ({
    id: divisionId,
    label: divisionLabel,
    ...limits,
  }));
}
