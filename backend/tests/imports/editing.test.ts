import { expect, test } from 'vitest';
import { deleteListing } from '@backend/services/listings/deleteListing';
import { findListings, saveCells } from '@backend/services/listings/editing';
import { entering } from '../entries/support';
import { aCourse, aTeam, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { importing, places, sheet } from './support';

const context = siteUnderTest();
const { load, cells, get } = importing(context);
const { entered, openRace, openEvent } = entering(context);
const save = (kind, rows, options = {}) =>
  saveCells(context.site, kind, rows, { language: 'en', ...options });

const RACE = { name: '川辺マラソン', raceDate: '2026-11-01', prefectureCode: '岐阜県', distanceKm: 'ハーフ' };

test('a form creates a race, and saving its stored cells again keeps the ids', async () => {
  const { id } = await save('races', [
    RACE,
    { distanceKm: '10', feeYen: '3000' },
    { distanceKm: '', feeYen: '' },
  ]);
  const [half, ten] = await cells('races', id);
  expect(
    await save(
      'races',
      [
        { ...half, distanceKm: '20' },
        { distanceId: ten.distanceId, distanceKm: '' },
      ],
      { isConfirmed: true },
    ),
  ).toMatchObject({ id, errors: [] });
  expect((await get(`/races/${id}`)).distances).toMatchObject([{ id: half.distanceId, distanceKm: 20 }]);
});

test("a form's errors name the field", async () => {
  expect(places(await save('races', [{ ...RACE, name: ' ' }, { distanceKm: 'far' }]))).toEqual([
    '1 name',
    '2 distanceKm',
  ]);
});

test('a new listing never overwrites another', async () => {
  const team = { name: '朝ラン会', prefectureCode: '東京都' };
  const { id } = await save('teams', [team], { isNew: true });
  expect((await save('teams', [team], { isNew: true })).id).not.toBe(id);
  expect(places(await save('teams', [{ ...team, id, name: '別の会' }], { isNew: true }))).toEqual(['1 id']);
});

test('editors find withdrawn listings, a page at a time', async () => {
  await publish(context, {
    teams: Array.from({ length: 60 }, (_, index) => aTeam({ name: `ＲＣ北${index}`, withdrawn: true })),
  });
  const found = await findListings(context.site, 'teams', { q: 'rc 北', page: 2 });
  expect(found).toMatchObject({ total: 60, pageCount: 2 });
  expect(found.items).toHaveLength(10);
});

test('featured courses are listed in their order', async () => {
  const featured = (id: string, featuredOrder) => aCourse({ id, featured: true, featuredOrder });
  await publish(context, { courses: [featured('a', null), featured('b', 2), featured('c', 1), aCourse()] });
  expect((await findListings(context.site, 'courses', { featured: true })).items.map(({ id }) => id)).toEqual(
    ['c', 'b', 'a'],
  );
});

test('only what has no entries or records is deleted', async () => {
  const [unused, withEntry, withRecord] = [
    await openRace(),
    await openRace(),
    await openRace({ raceDate: '2026-03-01' }),
  ];
  const event = await openEvent();
  await (await entered(withEntry)).cancel();
  await entered(event);
  await load('results', sheet('会員メール,大会ID,距離km,完走', `a@example.com,${withRecord.id},フル,○`));

  await deleteListing(context.site, 'races', unused.id);
  expect((await context.api(`GET /races/${unused.id}`)).status).toBe(404);
  await expect(deleteListing(context.site, 'races', unused.id)).rejects.toMatchObject({ status: 404 });
  for (const [kind, { id }] of [
    ['races', withEntry],
    ['races', withRecord],
    ['events', event],
  ] as const) {
    await expect(deleteListing(context.site, kind, id)).rejects.toMatchObject({ status: 409 });
  }
});
