import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { markChanged } from '@backend/db/catalogueChanges';
import { insertListings } from '@backend/db/listings';
import { raceDistances, races, teams } from '@backend/db/tables/catalogue';
import { MAX_CHANGES_AWAITED } from '@backend/services/catalogue/following';
import { ROWS_AT_A_TIME } from '@backend/services/catalogue/rows';
import { aRace, aTeam } from '../listings';
import { siteUnderTest } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, found } = browsing(context);

/** Writes as another process would: nothing tells this one to refresh. */
const commit = (kind: string, id: string, write) =>
  context.site.db.transaction(async (tx) => {
    await write(tx);
    await markChanged(tx, kind, [id]);
  });

test('the next request sees an addition, a change and a deletion', async () => {
  expect(await found('/races')).toEqual([]);
  await insertListings(context.site.db, { races: [aRace({ id: 'one', name: '若葉マラソン' })] });
  expect((await get('/races/one')).name).toBe('若葉マラソン');
  expect(await found('/races?q=若葉')).toEqual(['one']);

  await commit('races', 'one', async (tx) => {
    await tx.update(races).set({ name: '紅葉マラソン' });
    await tx.update(raceDistances).set({ feeYen: 100 });
  });
  expect(await found('/races?q=若葉')).toEqual([]);
  expect(await found('/races?q=紅葉&feeMax=100')).toEqual(['one']);

  await commit('races', 'one', (tx) => tx.delete(races).where(eq(races.id, 'one')));
  expect(await get('/races')).toMatchObject({ items: [], total: 0 });
});

test('a change whose reading failed is read by the next request', async () => {
  await insertListings(context.site.db, { races: [aRace({ id: 'late' })] });
  const outage = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  vi.spyOn(context.site.db, 'transaction').mockRejectedValueOnce(outage);
  expect((await context.api('GET /races')).status).toBe(503);
  expect(await found('/races')).toEqual(['late']);
});

test('search answers from the old copy while a very large change is read, and then has all of it', async () => {
  await insertListings(context.site.db, { teams: [aTeam()] });
  expect((await get('/teams')).total).toBe(1);
  const ids = Array.from({ length: MAX_CHANGES_AWAITED + 1 }, (_, index) => `many-${index}`);
  await context.site.db.transaction(async (tx) => {
    await tx.execute(sql`
      insert into ${teams} (id, name, prefecture_code) select unnest(${sql.param(ids)}::text[]), '走友会', 1`);
    await markChanged(tx, 'teams', ids);
  });

  expect((await get('/teams')).total).toBe(1);
  await context.site.catalogue.refresh();
  expect((await get('/teams')).total).toBe(ids.length + 1);
});

test('search answers while this process takes in its own import, and has all of it once that is done', async () => {
  const { total } = await get('/races');
  const imported = Array.from({ length: 4 * ROWS_AT_A_TIME }, () => aRace({ distances: [] }));
  await insertListings(context.site.db, { races: imported });

  const refreshing = context.site.catalogue.refresh();
  expect((await get('/races')).total).toBeLessThan(total + imported.length);
  await refreshing;
  expect((await get('/races')).total).toBe(total + imported.length);
});
