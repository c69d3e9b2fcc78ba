import { asc } from 'drizzle-orm';
import { isAmong, type Database } from '../../../db/database';
import { withRaceParts } from '../../../db/raceParts';
import { users } from '../../../db/tables/accounts';
import { races } from '../../../db/tables/catalogue';
import { raceRecords } from '../../../db/tables/member';
import { identifier } from '../cells/text';
import { cellsOf, column, listColumns } from '../column';
import { requireValues } from '../planning/overlay';
import type { ParsedRow, RowFault, Sheet } from '../sheet';
import { memberColumn } from '../sheets/sharedColumns';
import { RESULT_COLUMNS } from './columns';
import { planResults, type RunnerResult } from './planResults';
import { splitColumnFor } from './splits';

const columns = listColumns({
  email: memberColumn,
  raceId: column('大会ID', 'Race ID', identifier, { required: true }),
  ...RESULT_COLUMNS,
  distanceKm: { ...RESULT_COLUMNS.distanceKm, required: true },
  finished: { ...RESULT_COLUMNS.finished, required: true },
});

const BLANK_ROW = Object.fromEntries(columns.map(({ key }) => [key, null]));

const noSuchRace = (id: unknown) => ({
  ja: `ID「${id}」の大会はありません`,
  en: `No race has the id "${id}"`,
});

const NOBODY_HAS_IT = {
  ja: 'このアドレスの会員はいません。入力ミスがないか確認してください。結果は、このアドレスが登録・確認されるまで保管されます',
  en: 'No member has this address. Check it for a slip. The result is kept until a member verifies the address',
};

const valuesAt = (rows: ParsedRow[], key: string) => [
  ...new Set(rows.flatMap(({ values }) => values[key] ?? [])),
];

async function knownAddresses(tx: Database, emails: unknown[]) {
  const found = await tx.select({ email: users.email }).from(users).where(isAmong(users.email, emails));
  return new Set(found.map(({ email }) => email));
}

const EXPORTED_AT_ONCE = 5000;

/** Results of any races, each for a member's address. */
export const resultSheet: Sheet = {
  title: { ja: '大会結果', en: 'Results' },
  columns,
  columnFor: splitColumnFor,

  async plan(rows, context) {
    const { tx } = context;
    const named = await tx
      .select()
      .from(races)
      .where(isAmong(races.id, valuesAt(rows, 'raceId')));
    const raceById = new Map((await withRaceParts(tx, named)).map((race) => [race.id, race]));
    const faults: RowFault[] = [];
    const results = rows.flatMap((row): RunnerResult[] => {
      const given = { ...BLANK_ROW, ...row.values } as Pick<
        RunnerResult,
        'email' | 'distanceKm' | 'finished'
      >;
      const { raceId } = row.values;
      const race = raceById.get(String(raceId));
      const own = [...row.faults];
      requireValues(columns, given, row, own);
      if (raceId && !race) own.push({ row: row.number, key: 'raceId', messages: noSuchRace(raceId) });
      faults.push(...own);
      const { email, distanceKm, finished } = given;
      return race && own.length === 0
        ? [{ row, race, email, distanceKm, finished, namedBy: ['email', email] }]
        : [];
    });

    const known = await knownAddresses(tx, valuesAt(rows, 'email'));
    const strangers = results
      .filter(({ email }) => !known.has(email))
      .map(({ row }) => ({ row: row.number, key: 'email', messages: NOBODY_HAS_IT }));
    const warnings = [...rows.flatMap((row) => row.warnings), ...strangers];
    return { ...(await planResults(results, faults, context)), warnings };
  },

  async *storedRows(db) {
    const order = [raceRecords.raceId, raceRecords.email, raceRecords.ordinal].map((each) => asc(each));
    for (let offset = 0; ; offset += EXPORTED_AT_ONCE) {
      const slice = await db
        .select()
        .from(raceRecords)
        .orderBy(...order)
        .limit(EXPORTED_AT_ONCE)
        .offset(offset);
      if (slice.length === 0) return;
      yield slice.map((result) => cellsOf(columns, result));
    }
  },
};
