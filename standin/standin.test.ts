import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startStandin } from './standin';

const NOW = '2026-05-01T10:00:00+09:00';
let standin;

async function call(route: string, { as, body }: { as?: { token: string }; body?: unknown } = {}) {
  const [method, path] = route.split(' ');
  const reply = await fetch(standin.url + (path.startsWith('/__') ? path : `/api/v1${path}`), {
    method,
    body: body && JSON.stringify(body),
    headers: {
      'accept-language': 'en',
      ...(body && { 'content-type': 'application/json' }),
      ...(as && { authorization: `Bearer ${as.token}` }),
    },
  });
  return { status: reply.status, headers: reply.headers, body: await reply.json() };
}

const control = (name: string, body?: unknown) => call(`POST /__control/${name}`, { body });
const newMember = async () => (await control('members', { count: 1 })).body.members[0];
const idsAt = async (path: string) => (await call(`GET ${path}`)).body.items.map(({ id }) => id);
const entriesOf = async (as) => (await call('GET /me/entries', { as })).body.items;
const enter = (as, raceId = 'race-open') =>
  call('POST /entries', {
    as,
    body: {
      raceId,
      distanceId: `${raceId}-10k`,
      answers: { tshirtSize: 'M', estimatedFinishMin: 60 },
      agreedToTerms: true,
    },
  });

beforeAll(async () => {
  standin = await startStandin({ port: 0 });
});
beforeEach(() => control('reset', { now: NOW }));
afterAll(() => standin.close());

describe('fixtures', () => {
  test('are dated from the clock', async () => {
    await control('reset', { now: '2031-12-31T23:30:00+09:00' });
    expect(await idsAt('/races?status=closed')).toEqual(['race-closed']);
    expect(await idsAt('/races?status=unannounced')).toEqual(['race-unannounced']);
    const { body: feed } = await call('GET /feed');
    expect(feed.openingSoon.map(({ id }) => id)).toEqual(['race-opening']);
    expect(feed.closingSoon.map(({ id }) => id)).toEqual(['race-closing']);
  });

  test('hold a full race that stays full', async () => {
    await control('clock', { now: '2026-05-15T10:00:00+09:00' });
    expect((await enter(await newMember(), 'race-full')).body).toMatchObject({
      code: 'full',
      message: 'Full',
    });
  });

  test('have one answer to the search for a weeknight session and to that for a lit loop', async () => {
    const sessions =
      '/events?prefecture=13&days=weekday&timeOfDay=evening&pace=450&feeMax=1500&hasPlaces=true';
    expect(await idsAt(sessions)).toEqual(['event-beginner', 'event-beginner-next']);
    expect(await idsAt('/courses?lit=true&shape=loop&facility=showers')).toEqual(['course-night-loop']);
  });
});

describe('reset', () => {
  test('empties the catalogue and forgets members, but keeps the badges of a new site', async () => {
    const member = await newMember();
    await enter(member);
    await control('reset', { fixtures: false });

    for (const kind of ['races', 'events', 'courses', 'teams']) expect(await idsAt(`/${kind}`)).toEqual([]);
    expect((await call('GET /me/entries', { as: member })).status).toBe(401);
    expect((await call('GET /me/badges', { as: await newMember() })).body.items).not.toEqual([]);
  });

  test('gives places back, clears faults and lets the clock follow real time', async () => {
    await enter(await newMember());
    await control('faults', { route: '*', status: 500, count: 'always' });
    const before = Date.now();
    const { body } = await control('reset');

    expect(Date.parse(body.now)).toBeGreaterThanOrEqual(before);
    expect((await call('GET /races/race-open')).body.distances[1].placesLeft).toBe(100);
  });
});

test('a token outlasts a change of the clock, until tokens are expired', async () => {
  const member = await newMember();
  await enter(member);
  await control('clock', { now: '2036-01-01T00:00:00+09:00' });
  expect(await entriesOf(member)).toMatchObject([{ status: 'expired' }]);

  await control('expire-tokens');
  expect((await call('GET /me/entries', { as: member })).status).toBe(401);
});

test('pay reports a payment by when it was made', async () => {
  const member = await newMember();
  const { body: entry } = await enter(member);
  await control('clock', { now: '2026-05-20T10:00:00+09:00' });
  await control('pay', { entryId: entry.id, paidAt: '2026-05-02T10:00:00+09:00' });
  expect(await entriesOf(member)).toMatchObject([{ status: 'paid', hasPass: true }]);
});

test.each(['2026-06-01', '2026-06-01T00:00+09:00', '2026-05-31T15:00:00Z', Date.UTC(2026, 4, 31, 15)])(
  'the clock is set by %s',
  async (now) => expect((await control('clock', { now })).body.now).toMatch(/^2026-05-31T15:00/),
);

test('listings adds rows as they are', async () => {
  await control('listings', { teams: [{ id: 'team-added', name: '走友会', prefectureCode: 2 }] });
  expect(await idsAt('/teams?prefecture=2')).toEqual(['team-added']);
});

test.each(['text/plain', 'application/json', 'application/x-www-form-urlencoded', undefined])(
  'import takes a file sent as %s',
  async (type) => {
    const body = Buffer.from(
      '大会ID,大会名,開催日,都道府県\nr1,里山ラン,2026-11-01,青森県\nr2,海辺ラン,未詳,青森県\n',
    );
    const send = async (query: string) => {
      const address = `${standin.url}/__control/import/races?name=races.csv${query}`;
      return (
        await fetch(address, { method: 'POST', body, headers: type && { 'content-type': type } })
      ).json();
    };
    expect(await send('')).toMatchObject({ created: 0, errors: [{ row: 3, column: '開催日' }] });
    expect(await send('&skipInvalid=true')).toMatchObject({ created: 1, updated: 0 });
    expect(await idsAt('/races?prefecture=2')).toEqual(['r1']);
  },
);

describe('faults', () => {
  test('refuse one route as often as asked', async () => {
    await control('faults', { route: 'GET /races/{id}', status: 503, retryAfterSec: 7, count: 2 });
    expect((await call('GET /races')).status).toBe(200);
    expect((await call('GET /races/race-open')).headers.get('retry-after')).toBe('7');
    expect((await call('GET /races/race-cheap')).status).toBe(503);
    expect((await call('GET /races/race-open')).status).toBe(200);
  });

  test('hold a request back while a later one is answered', async () => {
    await control('faults', { route: 'GET /feed', delayMs: 600_000 });
    const abandon = new AbortController();
    const ask = () =>
      fetch(`${standin.url}/api/v1/feed`, { signal: abandon.signal }).then(
        ({ ok }) => ok,
        () => 'held',
      );
    const asked = [ask(), ask()];
    await Promise.race(asked);
    abandon.abort();
    expect(new Set(await Promise.all(asked))).toEqual(new Set([true, 'held']));
  });

  test.each([
    ['request', 0],
    ['reply', 1],
  ])('a dropped %s leaves %i entries', async (drop, count) => {
    const member = await newMember();
    await control('faults', { route: 'POST /entries', drop });
    await expect(enter(member)).rejects.toThrow('fetch failed');
    expect(await entriesOf(member)).toHaveLength(count);
  });

  test('can be cleared', async () => {
    await control('faults', { route: '*', status: 401, count: 'always' });
    expect((await call('GET /feed')).body.code).toBe('unauthorized');
    await control('clear-faults');
    expect((await call('GET /feed')).status).toBe(200);
  });

  test('name a route that does not exist', async () => {
    const { status, body } = await control('faults', { route: 'GET /rases', status: 500 });
    expect([status, body.message]).toEqual([400, 'No route is GET /rases']);
  });
});
