// What rounds and questions share: each belongs to a race, and may be for only some of its distances.
import { markChanged } from '../../../db/catalogueChanges';
import { isAmong, type Database } from '../../../db/database';
import { withRaceParts, type StoredDistance } from '../../../db/raceParts';
import { races } from '../../../db/tables/catalogue';
import { NONE, orNull, withoutSpaces } from '../cells/cellType';
import { kilometres } from '../cells/distances';
import { identifier, line, listOf } from '../cells/text';
import { column } from '../column';
import type { Draft } from '../planning/draft';
import type { ParsedRow } from '../sheet';

export interface RacePart {
  id: string;
  raceId: string;
  position: number;
  /** As the cell names them; `distanceIds` follows from it. */
  distanceNames: string[];
  distanceIds: string[];
}

export const raceIdColumn = column('大会ID', 'Race ID', identifier, { required: true });

export const distancesColumn = column(
  '対象種目',
  'Distances',
  { ...listOf(line(100)), blankSpellings: new RegExp(`${NONE.source}|^(全種目|すべて|全て|全部|共通|all)$`) },
  {
    aliases: ['種目', 'for distances'],
    hint: {
      ja: '種目名か距離。複数は ; で区切ります。空欄は全種目',
      en: 'Labels or kilometres, separated with ; Blank for all',
    },
  },
);

/** The races with their parts, by id. */
export async function racesById(db: Database, ids: unknown[]) {
  const wanted = [...new Set(ids)].filter((id) => typeof id === 'string');
  const rows = await db
    .select({ id: races.id, raceDate: races.raceDate })
    .from(races)
    .where(isAmong(races.id, wanted));
  return new Map<unknown, RaceWithParts>((await withRaceParts(db, rows)).map((race) => [race.id, race]));
}

export type RaceWithParts = Awaited<
  ReturnType<typeof withRaceParts<{ id: string; raceDate: string }>>
>[number];

function distancesCalled(name: string, distances: StoredDistance[]): StoredDistance[] {
  const km = orNull(kilometres, name);
  const likenesses: ((distance: StoredDistance) => boolean)[] = [
    ({ id }) => id === name,
    ({ label }) => withoutSpaces(label) === withoutSpaces(name),
    ({ distanceKm }) => km !== null && isPlainLength(name) && Math.abs((distanceKm ?? NaN) - km) <= km / 100,
  ];
  const found = likenesses.map((isLike) => distances.filter(isLike)).find((some) => some.length > 0);
  if (found || !/[・/]/.test(name)) return found ?? [];
  const each = name.split(/[・/]/).map((one) => distancesCalled(one.trim(), distances));
  return each.every((some) => some.length > 0) ? each.flat() : [];
}

/** `10km男子` is a label, and means no other 10 km. */
const isPlainLength = (name: string) =>
  /^([\d.,]+[a-z]*(キロ|マイル)?|(フル|ハーフ|full|half)?(マラソン|marathon)?)(の部|のみ)?$/.test(
    withoutSpaces(name),
  );

/** Each by its label, where that is read back as it alone, and otherwise by its id. */
export const distanceNames = (ids: string[], distances: StoredDistance[]): string[] =>
  distances
    .filter(({ id }) => ids.includes(id))
    .map(({ id, label }) =>
      /[;；、,，]/.test(label) || distancesCalled(label, distances).length > 1 ? id : label,
    );

const distanceIdsOf = (names: string[], { distances }: RaceWithParts): string[] =>
  names.flatMap((name) => distancesCalled(name, distances)).map(({ id }) => id);

/** Refuses a row whose race or distances are not stored, and spells its distances as an export would. */
export function resolveDistances(row: ParsedRow, raceId: unknown, race: RaceWithParts | undefined): void {
  const refuseRow = (key: string, ja: string, en: string) =>
    row.faults.push({ row: row.number, key, messages: { ja, en } });
  if (!race) {
    if (row.values.raceId)
      refuseRow('raceId', `ID「${raceId}」の大会は登録されていません`, `No race has the id "${raceId}"`);
    return;
  }
  const names = row.values.distanceNames as string[] | undefined;
  if (!names) return;
  const labels = race.distances.map(({ label }) => label).join(', ');
  for (const name of names.filter((name) => distancesCalled(name, race.distances).length === 0)) {
    refuseRow(
      'distanceNames',
      `この大会に「${name}」という種目はありません（${labels}）`,
      `The race has no distance "${name}" (${labels})`,
    );
  }
  row.values.distanceNames = distanceNames(distanceIdsOf(names, race), race.distances);
}

/** Gives a draft its distances' ids and, if it is new, the place after its race's other parts. */
export function placeInRace(
  { record, stored }: Draft<RacePart>,
  race: RaceWithParts,
  others: { position: number }[],
): void {
  record.distanceIds = distanceIdsOf(record.distanceNames, race);
  record.position = stored?.position ?? Math.max(-1, ...others.map(({ position }) => position)) + 1;
}

export const announceRaces = (tx: Database, parts: Pick<RacePart, 'raceId'>[]): Promise<void> =>
  markChanged(
    tx,
    'races',
    parts.map(({ raceId }) => raceId),
  );
