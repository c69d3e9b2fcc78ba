import { afterEach, describe, expect, test } from 'vitest';
import { entering } from '../entries/support';
import { aTeam, publish } from '../listings';
import { newBrowser, signedInBrowser } from '../portal/browser';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { editorAt, errorAt, postTargets } from './editor';

const context = siteUnderTest();
const editor = editorAt(context);
const { entered, openRace } = entering(context);
afterEach(() => context.clock.freeze(TEST_NOW));

test.each(['accepted', 'declined'])('a team request is %s', async (status) => {
  const [team, as] = [aTeam(), await context.member()];
  await publish(context, { teams: [team] });
  await context.api('POST /team-requests', { as, body: { teamId: team.id } });

  const waiting = await editor.get('/office/team-requests');
  expect(waiting.text).toContain(as.email);
  expect((await editor.post(postTargets(waiting)[0], { status })).text).toContain('No request is waiting.');
  expect((await context.api('GET /me/team-requests', { as })).body.items).toMatchObject([{ status }]);
});

test("the operator's texts reach the entry and the pay page", async () => {
  expect(errorAt(await editor.edit('/office/texts', { termsJa: ' ' }), 'termsJa')).toBeTruthy();
  await editor.edit('/office/texts', {
    termsEn: 'Run safely.\r\nBe kind.',
    paymentEn: 'Transfer to account 1234.',
  });

  const { as, entry } = await entered(await openRace());
  expect(entry.terms).toBe('Run safely.\nBe kind.');
  const { url } = (await context.api(`POST /entries/${entry.id}/pay-link`, { as })).body;
  expect((await newBrowser(context).get(url)).text).toContain('Transfer to account 1234.');
});

test('every page follows the language switch, and an unknown one is a page too', async () => {
  const browser = await signedInBrowser(context, editor.account);
  expect((await browser.get('/office/races?q=x&lang=ja')).text).toContain('見つかりませんでした。');
  const missing = await browser.get('/office/nothing', { referer: 'http://localhost/office/races' });
  expect(missing.status).toBe(404);
  expect(missing.html).toContain('href="/office/races">戻る');
});

describe('who gets in', () => {
  test('a guest is sent to sign in, and a member is refused by cookie and by token', async () => {
    const member = await context.member();
    const browser = await signedInBrowser(context, member);
    expect((await newBrowser(context).get('/office/log')).location).toBe(
      '/portal/sign-in?next=%2Foffice%2Flog',
    );
    expect((await browser.get('/office/log')).status).toBe(403);
    expect((await browser.post('/office/passes', { code: 'x' })).status).toBe(403);
    expect(
      (await newBrowser(context).get('/office/log', { authorization: `Bearer ${member.token}` })).status,
    ).toBe(303);
  });

  test.each(['https://other.example', 'null', undefined])(
    "a post with an editor's cookie from %s is refused",
    async (origin) => {
      const race = await openRace();
      const { statusCode } = await context.server.inject({
        method: 'POST',
        url: `/office/races/withdraw?id=${race.id}`,
        cookies: editor.browser().cookies,
        headers: origin ? { origin } : {},
      });
      expect(statusCode).toBe(403);
      expect((await editor.get(`/office/races/edit?id=${race.id}`)).text).not.toContain('Publish again');
    },
  );
});
