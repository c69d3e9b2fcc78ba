import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { packageFile } from '@backend/core/packageFiles';
import { entries } from '@backend/db/tables/entries';
import { buildServer } from '@backend/server';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { aResult, callAsPortal, enter, PORTAL_SECRET, publishRace, setVerified, signedCall } from './support';

const context = siteUnderTest({ portalSecret: PORTAL_SECRET });
const { api, clock } = context;
const NOTHING = { items: [] };
let member, race;

beforeEach(async () => {
  clock.freeze(TEST_NOW);
  member = await context.member();
  race = await publishRace(context);
});

const call = (kind, content, overrides?) => callAsPortal(context, kind, content, overrides);
const refusalOf = async (reply) => reply.then(({ status, body }) => `${status} ${body.code}`);

async function onAnotherServer(settings, kind, { body, headers }) {
  const server = await buildServer({ ...context.site, settings: { ...context.site.settings, ...settings } });
  const reply = await server.inject({
    method: 'POST',
    url: `/api/v1/portal/${kind}`,
    payload: body,
    headers,
  });
  await server.close();
  return reply.statusCode;
}

describe('the signature', () => {
  it('covers the secret, the time, the id, the path and every byte of the body', async () => {
    const { body, headers } = signedCall(context, 'results', NOTHING);
    const forgeries = [
      call('results', NOTHING, { secret: 'another-secret-altogether' }),
      api('POST /portal/plans', { body, headers }),
      api('POST /portal/results', { body: `${body} `, headers }),
      api('POST /portal/results', { body, headers: { ...headers, 'x-portal-id': 'other' } }),
      api('POST /portal/results', {
        body,
        headers: { ...headers, 'x-portal-time': headers['x-portal-time'] + 1 },
      }),
      api('POST /portal/results', { body, headers: { ...headers, 'x-portal-signature': 'ab' } }),
      api('POST /portal/results', { as: member, body: NOTHING }),
      api('POST /portal/results'),
    ];
    expect(new Set(await Promise.all(forgeries.map(refusalOf)))).toEqual(new Set(['401 bad_signature']));
    expect((await api('POST /portal/results', { body, headers })).status).toBe(200);
  });

  it.each([
    [-301, 401],
    [-300, 200],
    [300, 200],
    [301, 401],
  ])('made %d seconds from now gives %d', async (gap, status) => {
    expect((await call('results', NOTHING, { time: clock.now() / 1000 + gap })).status).toBe(status);
  });

  it('works once, on any server, and a late replay is stale', async () => {
    const signed = signedCall(context, 'results', NOTHING);
    const replies = await Promise.all([1, 2, 3].map(() => api('POST /portal/results', signed)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await onAnotherServer({}, 'results', signed)).toBe(409);
    clock.freeze('2026-05-01T11:00:00+09:00');
    await call('results', NOTHING);
    expect(await refusalOf(api('POST /portal/results', signed))).toBe('401 stale');
  });

  it('opens nothing on a site without a secret', async () => {
    const signed = signedCall(context, 'results', NOTHING, { secret: '' });
    expect(await onAnotherServer({ portalSecret: undefined }, 'results', signed)).toBe(404);
  });
});

describe('payments', () => {
  async function unpaidEntry() {
    const { id } = await enter(context, member, race);
    const [{ paymentReference }] = await context.site.db.select().from(entries).where(eq(entries.id, id));
    const payment = {
      paymentId: `bank-${id}`,
      reference: paymentReference,
      amountYen: 12_000,
      paidAt: TEST_NOW,
    };
    return { payment, status: async () => (await api(`GET /entries/${id}`, { as: member })).body.status };
  }

  it('are counted once', async () => {
    const { payment, status } = await unpaidEntry();
    expect(await refusalOf(call('payments', { ...payment, reference: 'none' }))).toBe('404 not_found');
    expect(await status()).toBe('pending_payment');
    expect((await call('payments', payment)).body).toMatchObject({ outcome: 'paid', isRepeat: false });
    expect((await call('payments', payment)).body).toMatchObject({ outcome: 'paid', isRepeat: true });
    expect(await status()).toBe('paid');
  });

  it.each([
    ['2026-05-08T23:59:00+09:00', 'paid', 'paid'],
    ['2026-05-09T00:01:00+09:00', 'refund_due', 'expired'],
  ])('reported late and made at %s are %s', async (paidAt, outcome, entryStatus) => {
    const { payment, status } = await unpaidEntry();
    clock.freeze('2026-05-12T10:00:00+09:00');
    expect((await call('payments', { ...payment, paidAt })).body.outcome).toBe(outcome);
    expect(await status()).toBe(entryStatus);
  });
});

describe('batches', () => {
  it('are refused whole, naming the item at fault', async () => {
    const good = aResult(member, race);
    const faultOf = async (change) =>
      (await call('results', { items: [good, { ...good, ...change }] })).body.field;
    expect(await faultOf({ raceId: 'none' })).toBe('items.1.raceId');
    expect(await faultOf({ raceId: 'a\0' })).toBe('items.1.raceId');
    expect(await faultOf({ distanceKm: 1e9 })).toBe('items.1.distanceKm');
    expect(await faultOf({ netTimeSec: 2, grossTimeSec: 1 })).toBe('items.1.netTimeSec');
    expect((await api('GET /me/records', { as: member })).body.items).toEqual([]);
    expect(await refusalOf(call('results', '{"items":'))).toBe('400 invalid');
    expect(await refusalOf(call('results', ' '.repeat(3_000_000)))).toBe('413 too_large');
    expect(
      (await call('activity', { items: [{ email: member.email, monthDistanceKm: 5 }] })).body.field,
    ).toBe('items.0.month');
  });

  it('add and remove plans, which the app lists as clips', async () => {
    const clips = async () => (await api('GET /me/clips', { as: member })).body.items;
    const plan = { email: member.email, raceId: race.id, planned: true };
    await call('plans', { items: [plan, plan] });
    await call('plans', { items: [plan] });
    expect(await clips()).toMatchObject([{ raceId: race.id, source: 'portal_plan' }]);
    await call('plans', { items: [plan, { ...plan, planned: false }] });
    expect(await clips()).toEqual([]);
  });

  it('skip and name the addresses of no verified member', async () => {
    await setVerified(context, member, false);
    const unmatched = [member.email, 'nobody@example.com'];
    const items = unmatched.map((email) => ({ email, rewardPoints: 5, raceId: race.id, planned: true }));
    for (const kind of ['activity', 'plans'])
      expect((await call(kind, { items })).body).toEqual({ applied: 0, unmatched });
  });
});

it('runs the example in the manual', async () => {
  const [, example] = (await readFile(packageFile('docs/portal-calls.md'), 'utf8')).match(/```js\n(.*?)```/s);
  await context.site.portal.accounts.createAccount({
    email: 'runner@example.com',
    name: 'Runner',
    password: 'long enough password',
  });
  clock.freeze(new Date().toISOString());
  const PUBLIC_URL = await context.server.listen({ host: '127.0.0.1', port: 0 });
  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', example], {
    env: { PUBLIC_URL, PORTAL_SECRET },
  });
  expect(stdout).toBe('200 {"applied":1,"unmatched":[]}\n');
});
