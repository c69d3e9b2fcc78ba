import { afterEach, describe, expect, test } from 'vitest';
import { exportSheet } from '@backend/imports/exportSheet';
import { saveResults } from '@backend/portal/results';
import { entering } from '../entries/support';
import { aDistance, aRace, publish } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { aNewcomer, theApp } from './app';
import { newBrowser, signedInBrowser } from './browser';
import { inbox } from './inbox';

const context = siteUnderTest();
const app = theApp(context);
const { attempt, enter } = entering(context);
const { linkFor, mailsTo } = inbox();
afterEach(() => context.clock.freeze(TEST_NOW));

const accountOf = async (as) => (await context.api('GET /me', { as })).body;
const canSignIn = async (member) =>
  (await newBrowser(context).post('/portal/sign-in', member)).status === 303;

describe('verifying an address', () => {
  test("the link's button verifies it, once, and brings in the results that were waiting", async () => {
    const [member, race] = [aNewcomer(), aRace({ raceDate: '2026-03-01' })];
    await publish(context, { races: [race] });
    const as = await app.signUp(member);
    await saveResults(context.site.db, [
      { email: member.email, raceId: race.id, distanceKm: 42.195, finished: true },
    ]);
    const records = async () => (await context.api('GET /me/records', { as })).body.items;

    const [link, browser] = [await linkFor(member.email, 'verify'), newBrowser(context)];
    await browser.get(link);
    expect((await accountOf(as)).emailVerified).toBe(false);
    expect(await records()).toEqual([]);

    expect((await browser.post(link)).text).toContain('Your address is verified.');
    expect((await accountOf(as)).emailVerified).toBe(true);
    expect(await records()).toHaveLength(1);
    expect((await browser.get(link)).status).toBe(410);
  });

  test('the mail is sent again in the language asked for, five times an hour at most', async () => {
    const member = aNewcomer();
    const as = await app.signUp(member);
    await linkFor(member.email, 'verify');
    const resend = () =>
      context.api('POST /me/verification-mail', { as, headers: { 'accept-language': 'ja' } });
    for (let sent = 1; sent < 5; sent += 1) expect((await resend()).status).toBe(204);
    expect(mailsTo(member.email).at(-1)).toContain('メールアドレスの確認');

    expect(await resend()).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
    context.clock.freeze('2026-05-01T11:00:00+09:00');
    expect((await resend()).status).toBe(204);
  });
});

describe('resetting a password', () => {
  async function resetLink(email: string) {
    await newBrowser(context).post('/portal/forgot-password', { email });
    return linkFor(email, 'set-password');
  }

  test('it ends every session, token, code and link from before', async () => {
    const member = aNewcomer();
    const tokens = await app.signUp(member);
    const [oldBrowser, unusedCode] = [
      await signedInBrowser(context, member),
      await app.returnAddress(member),
    ];
    const [earlierLink, link] = [await resetLink(member.email), await resetLink(member.email)];

    const browser = newBrowser(context);
    expect((await browser.post(link, { password: 'short' })).status).toBe(400);
    const { location } = await browser.post(link, { password: 'a new password' });
    expect((await browser.get(location)).text).toContain('Your password is set.');
    expect((await browser.get('/portal/account')).status).toBe(303);

    expect(await app.isSignedIn(tokens)).toBe(false);
    expect((await app.refresh(tokens)).error).toBe('invalid_grant');
    expect((await app.exchange(unusedCode)).status).toBe(400);
    expect((await oldBrowser.get('/portal/account')).status).toBe(303);
    for (const spent of [earlierLink, link]) {
      expect((await browser.post(spent, { password: 'yet another one' })).status).toBe(410);
    }
    expect(await canSignIn(member)).toBe(false);
    expect(await canSignIn({ ...member, password: 'a new password' })).toBe(true);
  });

  test('it also ends the sign-ins and refreshes that run alongside it', async () => {
    const member = aNewcomer();
    let tokens = await app.signUp(member);
    const link = await resetLink(member.email);
    const browsers = [];

    async function keepRefreshing() {
      for (let next = tokens; next.token; next = await app.refresh(tokens)) tokens = next;
    }
    async function keepSigningIn() {
      do browsers.push(newBrowser(context));
      while ((await browsers.at(-1).post('/portal/sign-in', member)).status === 303);
    }
    const reset = newBrowser(context).post(link, { password: 'a new password' });
    await Promise.all([reset, keepRefreshing(), keepSigningIn()]);

    expect(await app.isSignedIn(tokens)).toBe(false);
    for (const browser of browsers) expect((await browser.get('/portal/account')).status).toBe(303);
  });

  test('its link lasts an hour, and a verification link does not do its job', async () => {
    const member = aNewcomer();
    await app.signUp(member);
    const misused = (await linkFor(member.email, 'verify')).replace('verify', 'set-password');
    expect((await newBrowser(context).post(misused, { password: 'a new password' })).status).toBe(410);

    const link = await resetLink(member.email);
    context.clock.freeze('2026-05-01T11:00:00+09:00');
    expect((await newBrowser(context).get(link)).status).toBe(410);
  });

  test('an unknown address gets the same page and no mail', async () => {
    const ask = async (email: string) =>
      (await newBrowser(context).post('/portal/forgot-password', { email })).html;
    expect(await ask('nobody@example.com')).toBe(await ask((await context.member()).email));
    expect(mailsTo('nobody@example.com')).toEqual([]);
  });
});

describe('appointing an editor', () => {
  test('whoever signed up with the address unverified loses every way in', async () => {
    const squatter = aNewcomer();
    const tokens = await app.signUp(squatter);
    const theirBrowser = await signedInBrowser(context, squatter);
    const link = await context.site.portal.accounts.appointEditor(squatter.email);

    expect(await canSignIn(squatter)).toBe(false);
    expect(await app.isSignedIn(tokens)).toBe(false);
    expect((await app.refresh(tokens)).error).toBe('invalid_grant');

    const editor = newBrowser(context);
    expect((await editor.post(link, { password: 'the real editor' })).location).toBe('/office');
    expect((await editor.get('/office/races')).status).toBe(200);
    expect((await theirBrowser.get('/office/races')).status).toBe(303);
  });

  test('a verified member keeps their password', async () => {
    const member = await context.member();
    await context.site.portal.accounts.appointEditor(member.email);
    expect((await (await signedInBrowser(context, member)).get('/office/races')).status).toBe(200);
  });

  test('signing up cannot ask for the role', async () => {
    const browser = newBrowser(context);
    await browser.post('/portal/sign-up', { ...aNewcomer(), isEditor: 'true', emailVerified: 'true' });
    expect((await browser.get('/office/races')).status).toBe(403);
    expect((await browser.get('/portal/account')).text).toContain('not verified yet');
  });
});

test('deleting an account frees its place and its address, and ends its tokens', async () => {
  const [member, race] = [aNewcomer(), aRace({ distances: [aDistance({ capacity: 1 })] })];
  await publish(context, { races: [race] });
  const as = await app.signUp(member);
  await enter(as, race);
  await context.api('PUT /me/clips', { as, body: { raceId: race.id } });
  expect((await attempt(race)).body.code).toBe('full');

  expect((await context.api('DELETE /me', { as })).status).toBe(204);
  expect(await app.isSignedIn(as)).toBe(false);
  expect((await app.refresh(as)).error).toBe('invalid_grant');
  expect((await attempt(race)).body.status).toBe('pending_payment');
  expect((await context.api('GET /me/entries', { as: await app.signUp(member) })).body.items).toEqual([]);
});

test.each([
  ['verified', true, false],
  ['never verified', false, true],
])(
  'results from before an account whose address was %s, once it is deleted',
  async (_, emailVerified, areKept) => {
    const [member, race] = [aNewcomer(), aRace({ raceDate: '2026-03-01' })];
    await publish(context, { races: [race] });
    await saveResults(context.site.db, [
      { email: member.email, raceId: race.id, distanceKm: 10, finished: true },
    ]);
    await context.site.portal.accounts.createAccount({ ...member, emailVerified });

    expect((await context.api('DELETE /me', { as: await app.signIn(member) })).status).toBe(204);
    expect(String(await exportSheet(context.site, 'results', 'csv')).includes(member.email)).toBe(areKept);
  },
);
