import { beforeAll, expect, test } from 'vitest';
import { saveResults } from '@backend/portal/results';
import { closeAccount } from '@backend/services/account';
import { entering } from '../entries/support';
import { aRace, publish } from '../listings';
import { editorAt, postTargets } from '../office/editor';
import { siteUnderTest, TEST_NOW } from '../testSite';

const context = siteUnderTest();
const editor = editorAt(context);
const get = async (path: string, as?) => (await context.api(`GET ${path}`, { as })).body;
const review = (as, body, raceId = 'ran') => context.api(`PUT /me/reviews/${raceId}`, { as, body });
const ratingOf = async (id: string) => {
  const { ratingAvg, ratingCount } = await get(`/races/${id}`);
  return [ratingAvg, ratingCount];
};
let first, second, stranger;

beforeAll(async () => {
  await publish(context, {
    races: [
      aRace({ id: 'before', name: '第1回 湖畔マラソン', raceDate: '2025-04-06' }),
      aRace({ id: 'ran', name: '第2回 湖畔マラソン', raceDate: '2026-04-05', ratingAvg: 3, ratingCount: 2 }),
      aRace({ id: 'next', name: '湖畔マラソン2027', raceDate: '2027-04-04' }),
      aRace({ id: 'namesake', name: '湖畔マラソン', prefectureCode: 1 }),
    ],
  });
  [first, second, stranger] = await context.site.portal.accounts.enrol(3);
  await saveResults(
    context.site.db,
    [first, second].map(({ email }) => ({ email, raceId: 'ran', distanceKm: 42.195, finished: true })),
  );
});

test('only a member who ran may review, with one to five stars', async () => {
  expect(await get('/me/reviews/ran', stranger)).toEqual({ mayReview: false, review: null });
  expect(await review(stranger, { stars: 5 })).toMatchObject({ status: 409, body: { code: 'not_run' } });
  expect((await review(first, { stars: 6 })).status).toBe(400);
});

test('stars count at once, for that edition and the later ones, and a second review replaces the first', async () => {
  await review(first, { stars: 1 });
  await review(first, { stars: 5, comment: ' <b>応援</b>がすごい ' });
  await review(second, { stars: 4, comment: '坂がきつい' });
  expect(await Promise.all(['before', 'ran', 'next', 'namesake'].map(ratingOf))).toEqual([
    [null, 0],
    [3.8, 4],
    [4.5, 2],
    [null, 0],
  ]);
  expect((await get('/races?minRating=4.5')).items.map(({ id }) => id)).toEqual(['next']);
  expect(await get('/races/ran/reviews')).toEqual({
    items: [],
    nextCursor: null,
    members: { ratingAvg: 4.5, ratingCount: 2 },
    imported: { ratingAvg: 3, ratingCount: 2 },
  });
});

const decisions = async () =>
  postTargets(await editor.get('/office/reviews')).filter((url) => url.includes('reviews'));

test('a comment shows once it is approved, and an approval is only of the words that were read', async () => {
  expect((await editor.get('/office/reviews')).html).toContain('&lt;b&gt;応援');
  const read = await decisions();
  await review(second, { stars: 4, comment: '書き直し' });
  const statuses = [];
  for (const url of read) statuses.push((await editor.post(url, { decision: 'approved' })).status);
  expect(statuses.sort()).toEqual([200, 409]);
  expect((await get('/races/next/reviews')).items).toMatchObject([
    { stars: 5, comment: '<b>応援</b>がすごい', raceDate: '2026-04-05' },
  ]);
  expect((await get('/me/reviews/ran', second)).review.commentStatus).toBe('waiting');

  await editor.post((await decisions())[0], { decision: 'approved' });
  const page = await get('/races/next/reviews?limit=1');
  const rest = await get(`/races/next/reviews?limit=1&cursor=${page.nextCursor}`);
  expect([...page.items, ...rest.items].map(({ stars }) => stars).sort()).toEqual([4, 5]);
  expect(rest.nextCursor).toBeNull();
});

test('deleting a review or its account takes its stars away', async () => {
  await context.api('DELETE /me/reviews/ran', { as: first });
  expect(await ratingOf('next')).toEqual([4, 1]);
  await closeAccount(context.site, second.id);
  expect([await ratingOf('ran'), await ratingOf('next')]).toEqual([
    [3, 2],
    [null, 0],
  ]);
});

test('a paid place counts as having run from the day after the race', async () => {
  const race = aRace({ raceDate: '2026-07-05' });
  race.distances[0].feeYen = 0;
  await publish(context, { races: [race] });
  await entering(context).enter(stranger, race);
  const mayReviewAt = async (instant: string) => {
    context.clock.freeze(instant);
    return (await get(`/me/reviews/${race.id}`, stranger)).mayReview;
  };
  expect([
    await mayReviewAt('2026-07-05T23:59:00+09:00'),
    await mayReviewAt('2026-07-06T00:00:00+09:00'),
  ]).toEqual([false, true]);
  context.clock.freeze(TEST_NOW);
});
