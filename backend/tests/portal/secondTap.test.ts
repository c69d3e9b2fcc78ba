import { expect, test } from 'vitest';
import { formPosts } from '@backend/db/tables/formPosts';
import { discardOldPosts } from '@backend/services/formPosts';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { aNewcomer, authorizeUrl, theApp } from './app';
import { newBrowser, signedInBrowser } from './browser';
import { inbox } from './inbox';

const context = siteUnderTest();
const app = theApp(context);
const { linkFor, mailsTo } = inbox();

/** Taps twice together and once afterwards. Only the last answer reaches the member, so it is sent from a clean browser. */
async function tapRepeatedly(url: string, fields = {}, opener = newBrowser(context), page = url) {
  const _once = (await opener.get(page)).html.match(/name="_once" value="([^"]+)"/)![1];
  const tap = (browser) => browser.post(url, { ...fields, _once });
  const [first, second] = await Promise.all([tap(opener), tap(opener)]);
  const browser = page === url ? newBrowser(context) : opener;
  const last = await tap(browser);
  for (const repeat of [second, last])
    expect([repeat.status, repeat.location, repeat.text]).toEqual([first.status, first.location, first.text]);
  return { ...last, browser };
}

test('signing up from the app signs the member in', async () => {
  const member = aNewcomer();
  const { location: form } = await newBrowser(context).get(authorizeUrl({ prompt: 'create' }));
  const { location } = await tapRepeatedly(form, member);
  expect(await app.isSignedIn(await app.exchange(new URL(location)))).toBe(true);
  await linkFor(member.email, 'verify');
  expect(mailsTo(member.email)).toHaveLength(1);
});

test('asking for a reset sends one mail, and the new password is said to be set', async () => {
  const member = aNewcomer();
  await context.site.portal.accounts.createAccount(member);
  await tapRepeatedly('/portal/forgot-password', { email: member.email });
  const link = await linkFor(member.email, 'set-password');
  expect(mailsTo(member.email)).toHaveLength(1);

  const { browser, location } = await tapRepeatedly(link, { password: 'another long one' });
  expect((await browser.get(location)).text).toContain('Your password is set.');
});

test('the verification mail is sent once, and its button says verified', async () => {
  const member = aNewcomer();
  await context.site.portal.accounts.createAccount({ ...member, emailVerified: false });
  const browser = await signedInBrowser(context, member);
  await tapRepeatedly('/portal/verification-mail', {}, browser, '/portal/account');
  const link = await linkFor(member.email, 'verify');
  expect(mailsTo(member.email)).toHaveLength(1);
  expect((await tapRepeatedly(link)).text).toContain('Your address is verified.');
});

test('a kept answer shows no session, and is discarded after an hour', async () => {
  const member = aNewcomer();
  await context.site.portal.accounts.createAccount(member);
  const { browser } = await tapRepeatedly('/portal/sign-in', member);
  const [session] = Object.values(browser.cookies);
  const kept = () => context.site.db.select().from(formPosts);
  expect(JSON.stringify(await kept())).not.toContain(session.slice(0, 20));

  context.clock.freeze('2026-05-01T11:01:00+09:00');
  await discardOldPosts(context.site);
  context.clock.freeze(TEST_NOW);
  expect(await kept()).toEqual([]);
});
