// Driven by the server's own route table, so that a new route is tried without being listed here.
import { beforeAll, expect, test } from 'vitest';
import { saveResults } from '@backend/portal/results';
import { recordPayment } from '@backend/services/entries/payments';
import { aRace, publish } from './listings';
import { signedInBrowser } from './portal/browser';
import { ACCOUNT } from './money/support';
import { siteUnderTest } from './testSite';

const context = siteUnderTest({ portalSecret: 'a-secret-for-this-test' });
let owner, stranger, ownedIds;

const routesFor = (...accesses) =>
  context.routes
    .filter(({ method, config }) => method !== 'HEAD' && accesses.includes(config?.access))
    .flatMap(({ method, url }) => [method].flat().map((verb) => ({ method: verb, url })));

const fillIn = (url: string, id = 'some-id') => url.replace(':kind', 'races').replace(/:\w+/g, id);

const call = ({ method, url }, headers = {}, id?) =>
  context.server.inject({
    method,
    url: fillIn(url, id),
    headers: { origin: context.site.settings.publicUrl, ...headers },
    payload: method === 'GET' ? undefined : url.endsWith('/refund-account') ? ACCOUNT : {},
  });

const bearer = ({ token }) => ({ authorization: `Bearer ${token}` });

beforeAll(async () => {
  const race = aRace();
  await publish(context, { races: [race] });
  [owner, stranger] = await context.site.portal.accounts.enrol(2);
  const answers = { tshirtSize: 'M', estimatedFinishMin: 270 };
  const request = { raceId: race.id, distanceId: race.distances[0].id, answers, agreedToTerms: true };
  const entry = (await context.api('POST /entries', { as: owner, body: request })).body;
  await recordPayment(context.site, { entryId: entry.id });
  await saveResults(context.site.db, [
    { email: owner.email, raceId: race.id, distanceKm: 42.195, finished: true },
  ]);
  const [record] = (await context.api('GET /me/records', { as: owner })).body.items;
  ownedIds = { '/api/v1/entries/': entry.id, '/api/v1/me/records/': record.id };
});

test('only the catalogue is open to guests in the API, and nothing in the back office', () => {
  // A wildcard only answers "not found".
  const open = routesFor('guest').filter(({ url }) => /^\/(api|office)[^*]*$/.test(url));
  const publicPath =
    /^\/api\/v1\/(openapi\.json|deleted-accounts|rounds|races|race-tags|places|events|courses|teams|articles|picks|feed)\b/;
  expect(open.filter(({ method, url }) => method !== 'GET' || !publicPath.test(url))).toEqual([]);
  expect(routesFor('member', 'visitor', 'signed').filter(({ url }) => url.startsWith('/office'))).toEqual([]);
});

test('a guest gets into no other route', async () => {
  const routes = routesFor('member', 'visitor', 'editor', 'signed');
  expect(routes.length).toBeGreaterThan(30);
  for (const route of routes) {
    const { statusCode, headers } = await call(route, bearer({ token: 'not-a-token' }));
    const isTurnedAway = [401, 403].includes(statusCode) || headers.location?.startsWith('/portal/sign-in');
    expect.soft(isTurnedAway, `${route.method} ${route.url} gave ${statusCode}`).toBe(true);
  }
});

test("a member gets into no editor's route, by cookie or by token", async () => {
  const browser = await signedInBrowser(context, stranger);
  const routes = routesFor('editor');
  expect(routes.length).toBeGreaterThan(10);
  for (const route of routes) {
    const url = fillIn(route.url);
    const { status } = await (route.method === 'GET' ? browser.get(url) : browser.post(url, {}));
    expect.soft(status, `${route.method} ${url}`).toBe(403);
    expect.soft((await call(route, bearer(stranger))).body).not.toContain('href="/office');
  }
});

test("another member's things are not found, and private replies are never cached", async () => {
  // A route by :raceId names a race, and only ever reaches the caller's own review of it.
  for (const route of routesFor('member').filter(({ url }) => /:(?!raceId)/.test(url))) {
    const id = Object.entries(ownedIds).find(([prefix]) => route.url.startsWith(prefix))?.[1];
    expect(id, `this test needs something of the owner's for ${route.url}`).toBeDefined();
    const refused = await call(route, bearer(stranger), id);
    expect.soft([refused.statusCode, refused.headers['cache-control']], route.url).toEqual([404, 'no-store']);
    if (route.method === 'GET')
      expect.soft((await call(route, bearer(owner), id)).statusCode, route.url).toBe(200);
  }
});

test("a member's lists hold nothing of another's", async () => {
  for (const route of routesFor('member').filter(
    ({ method, url }) => method === 'GET' && !url.includes(':'),
  )) {
    const { statusCode, body } = await call(route, bearer(stranger));
    expect.soft(statusCode, route.url).toBe(200);
    for (const secret of [owner.id, owner.email, ...Object.values(ownedIds)])
      expect.soft(body).not.toContain(secret);
  }
});
