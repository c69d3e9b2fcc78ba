import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { expect, test, vi } from 'vitest';
import { hashOfPassword } from '@backend/portal/accounts/passwords';
import { siteUnderTest } from '../testSite';
import { aNewcomer, theApp } from './app';
import { newBrowser, signedInBrowser } from './browser';
import { inbox } from './inbox';

const context = siteUnderTest();
const app = theApp(context);
inbox();

test('refreshes at once with one token all get the same tokens', async () => {
  const tokens = await app.signUp(aNewcomer());
  const replies = await Promise.all([1, 2, 3].map(() => app.refresh(tokens)));
  expect(new Set(replies.map(({ token }) => token)).size).toBe(1);
  expect(await app.isSignedIn(replies[0])).toBe(true);
});

test("signing out of the app ends the member's session in the phone's browser, and not their other phone", async () => {
  const member = aNewcomer();
  const [phone, otherPhone] = [await app.signUp(member), await app.signIn(member)];
  const browser = await signedInBrowser(context, member);
  await app.revoke(phone.refresh_token);
  expect((await browser.get('/portal/plans')).status).toBe(303);
  expect(await app.isSignedIn(otherPhone)).toBe(true);
});

/** Fills the queue of passwords with ones that wait until the returned function is called. */
function crowdTheQueue() {
  const { scrypt } = crypto;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = vi.spyOn(crypto, 'scrypt').mockImplementation((password, ...rest) => {
    if (password !== 'crowd') return scrypt(password, ...rest);
    void released.then(() => rest.at(-1)(null, Buffer.alloc(64)));
  });
  syncBuiltinESMExports();
  const crowd = Promise.allSettled(Array.from({ length: 300 }, () => hashOfPassword('crowd')));
  return async () => {
    const atOnce = spy.mock.calls.length;
    release();
    await crowd;
    spy.mockRestore();
    syncBuiltinESMExports();
    return atOnce;
  };
}

test('in a crowd two passwords are hashed at once, and a sign-up is either made whole or not at all', async () => {
  const { accounts } = context.site.portal;
  const [early, late] = [aNewcomer(), aNewcomer()];
  await accounts.createAccount(early);
  const disperse = crowdTheQueue();

  expect(await accounts.signIn({ ...early, clientAddress: '127.0.0.1' })).toHaveLength(1);
  const refused = await newBrowser(context).post('/portal/sign-up', late);
  expect([refused.status, refused.html]).toEqual([503, expect.stringContaining(late.email)]);
  expect(await disperse()).toBe(2);
  expect((await newBrowser(context).post('/portal/sign-up', late)).status).toBe(303);
});

test('only a flood from one network address is refused, and with the form', async () => {
  const signIn = vi.spyOn(context.site.portal.accounts, 'signIn').mockResolvedValue([]);
  const [carrier, member] = [newBrowser(context, { remoteAddress: '127.0.0.9' }), aNewcomer()];
  const post = () => carrier.post('/portal/sign-in', member);
  const statuses = (await Promise.all(Array.from({ length: 3000 }, post))).map(({ status }) => status);
  const refused = await post();
  signIn.mockRestore();
  expect(new Set(statuses)).toEqual(new Set([303]));
  expect([refused.status, refused.html]).toEqual([429, expect.stringContaining(`value="${member.email}"`)]);
});
