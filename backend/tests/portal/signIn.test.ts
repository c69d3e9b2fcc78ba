import { describe, expect, test } from 'vitest';
import { isReturnAddress } from '@backend/portal/accounts/auth';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { aNewcomer, authorizeUrl, theApp } from './app';
import { newBrowser, signedInBrowser } from './browser';
import { inbox } from './inbox';

const context = siteUnderTest();
const app = theApp(context);
inbox();

async function anAccount() {
  const member = aNewcomer();
  await context.site.portal.accounts.createAccount(member);
  return member;
}

describe('signing in to the app', () => {
  test('a newcomer signs up and is sent straight back with a code', async () => {
    const member = aNewcomer();
    const returned = await app.returnAddress(member, { prompt: 'create' });
    expect(returned.href).toMatch(/^raceentry:\/\/signed-in\?code=/);
    expect(returned.searchParams.get('state')).toBe('the-state');

    const tokens = await app.exchange(returned);
    expect(tokens.headers['access-control-allow-origin']).toBe('*');
    const { body } = await context.api('GET /me', { as: tokens });
    expect(body).toMatchObject({
      displayName: '山田 花子',
      email: member.email,
      emailVerified: false,
      membershipStage: 'regular',
      linkedAt: new Date(TEST_NOW).toISOString(),
    });
  });

  test('a code needs its verifier, and using it twice ends the sign-in', async () => {
    const returned = await app.returnAddress(await anAccount());
    expect((await app.exchange(returned, { code_verifier: 'x'.repeat(50) })).error).toBe('invalid_grant');
    const tokens = await app.exchange(returned);
    expect(await app.isSignedIn(tokens)).toBe(true);
    expect((await app.exchange(returned)).error).toBe('invalid_grant');
    expect(await app.isSignedIn(tokens)).toBe(false);
  });

  test('a request without PKCE goes back with an error', async () => {
    const { location } = await newBrowser(context).get(authorizeUrl({ code_challenge_method: 'plain' }));
    expect(location).toMatch(/^raceentry:\/\/signed-in\?error=invalid_request/);
  });

  test("a browser's cookie signs nobody in to the app, and the app's sign-in leaves none", async () => {
    const member = await anAccount();
    const used = await signedInBrowser(context, member);
    expect((await used.get(authorizeUrl({ prompt: 'none' }))).location).toMatch(/^\/portal\/sign-in\?/);

    const fresh = newBrowser(context);
    await app.returnAddress(member, {}, fresh);
    expect((await fresh.get('/portal/account')).location).toMatch(/^\/portal\/sign-in\?/);
  });

  test.each(['http://localhost:8081/signed-in', 'http://127.0.0.1:8787/signed-in'])(
    'a site on loopback returns to %s',
    async (redirect_uri) => {
      const returned = await app.returnAddress(await anAccount(), { redirect_uri });
      expect(returned.href).toContain(`${redirect_uri}?code=`);
      expect(await app.isSignedIn(await app.exchange(returned))).toBe(true);
    },
  );

  test.each([
    { redirect_uri: 'https://other.example/signed-in' },
    { redirect_uri: 'raceentry://elsewhere' },
    { redirect_uri: 'http://localhost:8081/elsewhere' },
    { redirect_uri: 'http://localhost.other.example/signed-in' },
    { client_id: 'another-app' },
    { state: '\0' },
  ])('%o is refused with a page', async (request) => {
    const { status, location, html } = await newBrowser(context).get(authorizeUrl(request));
    expect({ status, location }).toEqual({ status: 400, location: undefined });
    expect(html).toContain('role="alert"');
  });

  test('a public site returns to no loopback address', () => {
    expect(isReturnAddress('https://races.example/signed-in', 'https://races.example')).toBe(true);
    expect(isReturnAddress('http://localhost:8081/signed-in', 'https://races.example')).toBe(false);
  });

  test("the library's other endpoints do not exist", async () => {
    const browser = await signedInBrowser(context, await anAccount());
    for (const path of ['oauth2/create-client', 'oauth2/register', 'update-user', 'sign-in/email']) {
      expect((await browser.post(`/portal/auth/${path}`)).status).toBe(404);
    }
  });
});

describe('tokens', () => {
  test('a refresh rotates them, and a repeat after a lost reply gets the same ones', async () => {
    const first = await app.signIn(await anAccount());
    const second = await app.refresh(first);
    expect(second.refresh_token).not.toBe(first.refresh_token);
    expect(await app.isSignedIn(second)).toBe(true);
    expect((await app.refresh(first)).token).toBe(second.token);
  });

  test('revoking ends that sign-in and no other, however often it is repeated', async () => {
    const member = await anAccount();
    const [phone, tablet] = [await app.signIn(member), await app.signIn(member)];
    const refreshed = await app.refresh(phone);
    await app.revoke(refreshed.refresh_token);
    expect((await app.revoke(refreshed.refresh_token)).status).toBe(200);

    expect(await Promise.all([phone, refreshed, tablet].map(app.isSignedIn))).toEqual([false, false, true]);
    expect((await app.refresh(refreshed)).error).toBe('invalid_grant');
  });

  test('tokens that arrive together each find their own member', async () => {
    const members = await context.site.portal.accounts.enrol(50);
    const tokens = [...members.map(({ token }) => token), 'unknown'];
    const holders = await Promise.all(
      tokens.map((token) => context.site.portal.accounts.memberOfToken({ token })),
    );
    expect(holders).toEqual([...members.map(({ id }) => id), null]);
  });

  test('an expired token is refused and then discarded, while an enrolled one lasts', async () => {
    const [enrolled, tokens] = [await context.member(), await app.signIn(await anAccount())];
    await context.site.db.execute(`update access_tokens set expires_at = now() where refresh_id is not null`);
    expect(await app.isSignedIn(tokens)).toBe(false);

    context.clock.freeze('2099-01-01T00:00:00Z');
    await context.site.portal.accounts.discardExpired();
    const { rows } = await context.site.db.execute(
      'select 1 from access_tokens where refresh_id is not null',
    );
    expect(rows).toEqual([]);
    expect(await app.isSignedIn(enrolled)).toBe(true);
    expect(await app.isSignedIn(await app.refresh(tokens))).toBe(true);
    context.clock.freeze(TEST_NOW);
  });
});

describe('the forms', () => {
  test('a refused sign-up keeps its input as text and names each fault', async () => {
    const fields = { name: '"><b>花子', email: 'hanako', password: 'hunter2' };
    const { status, html } = await newBrowser(context).post('/portal/sign-up', fields);
    expect(status).toBe(400);
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;花子"');
    expect(html).toMatch(/id="email-error">Enter a valid email address/);
    expect(html).toMatch(/id="password-error">A password has 8 to 128/);
    expect(html).not.toContain('hunter2');
  });

  test('an address is one address in any width or case', async () => {
    const browser = newBrowser(context);
    await browser.post('/portal/sign-up', { ...aNewcomer(), email: ' Ｔａｒｏ＠Example.com ' });
    const again = await browser.post('/portal/sign-up', { ...aNewcomer(), email: 'taro@example.com' });
    expect(again.status).toBe(409);
    expect((await browser.get('/portal/account')).text).toContain('taro@example.com');
  });

  test("the app's language is followed, and kept until the switch is used", async () => {
    const browser = newBrowser(context);
    const { location } = await browser.get(authorizeUrl({ ui_locales: 'ja' }), { 'accept-language': 'en' });
    expect((await browser.get(location)).html).toContain('<html lang="ja">');
    expect((await browser.get('/portal/sign-up')).text).toContain('新規登録');
    await browser.get('/portal/sign-up?lang=en');
    expect((await browser.get('/portal/sign-up', { 'accept-language': 'ja' })).text).toContain('Sign up');
  });

  test('sign-in leads back to our own page and to no other', async () => {
    const [member, browser] = [await anAccount(), newBrowser(context)];
    const { location } = await browser.get('/portal/account?lang=en');
    expect((await browser.post(location, member)).location).toBe('/portal/account?lang=en');
    expect((await browser.post('/portal/sign-in?next=//other.example', member)).location).toBe(
      '/portal/account',
    );
  });

  test('signing out ends the session on the server', async () => {
    const browser = await signedInBrowser(context, await anAccount());
    const kept = { ...browser.cookies };
    await browser.post('/portal/sign-out');
    Object.assign(browser.cookies, kept);
    expect((await browser.get('/portal/account')).status).toBe(303);
  });

  test("another site's post is refused", async () => {
    const headers = { origin: 'https://other.example' };
    expect((await newBrowser(context).post('/portal/sign-in', await anAccount(), headers)).status).toBe(403);
  });
});

test('guessing locks out one address for one account, and nobody else', async () => {
  const [target, neighbour] = [await anAccount(), await anAccount()];
  const carrier = newBrowser(context, { remoteAddress: '192.0.2.1' });
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () =>
      carrier.post('/portal/sign-in', { ...target, password: 'a wrong guess' }),
    ),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
  expect((await carrier.post('/portal/sign-in', target)).text).toContain('Try again in 15 min');

  expect((await carrier.post('/portal/sign-in', neighbour)).status).toBe(303);
  expect((await newBrowser(context).post('/portal/sign-in', target)).status).toBe(303);
});
