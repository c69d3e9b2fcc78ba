import { afterEach, describe, expect, test } from 'vitest';
import { entering } from '../entries/support';
import { aRace, aTeam, publish } from '../listings';
import { newBrowser, signedInBrowser } from '../portal/browser';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { editorAt, errorAt, postTargets } from './editor';

const context = siteUnderTest();
const editor = editorAt(context);
const { enter, entered, openRace } = entering(context);
afterEach(() => context.clock.freeze(TEST_NOW));

async function anEntry() {
  const race = await openRace();
  const { as, entry, reread: now } = await entered(race);
  return { race, as, entry, now, paymentPage: `/office/payments?reference=${entry.paymentReference}` };
}

describe('payments', () => {
  test('one is found by its reference and confirmed, at the right amount only', async () => {
    const { as, entry, paymentPage, now } = await anEntry();
    expect((await editor.get(paymentPage)).text).toContain(as.email);
    expect((await editor.get('/office/payments?reference=0')).text).toContain('No entry has this');

    expect((await editor.edit(paymentPage, { amountYen: '1200' })).text).toContain('12,000');
    expect(errorAt(await editor.edit(paymentPage, { paidAt: '2026-05-02T10:00' }), 'paidAt')).toBeTruthy();
    expect((await now()).status).toBe('pending_payment');

    expect((await editor.edit(paymentPage)).text).toContain('The payment is confirmed.');
    expect(await now()).toMatchObject({ status: 'paid', bibNumber: '1' });
    expect((await editor.get('/office/log')).text).toContain(
      `Confirmed payment ${entry.paymentReference} ¥12,000`,
    );
  });

  test('one made in time counts although it is confirmed late', async () => {
    const { paymentPage, now } = await anEntry();
    context.clock.freeze('2026-05-11T10:00:00+09:00');
    await editor.edit(paymentPage, { paidAt: '2026-05-08T23:59' });
    expect((await now()).status).toBe('paid');
  });

  test('one made late is a refund due until it is settled', async () => {
    const { entry, paymentPage, now } = await anEntry();
    context.clock.freeze('2026-05-11T10:00:00+09:00');
    expect((await editor.edit(paymentPage)).text).toContain('It is listed under Refunds.');
    expect(await now()).toMatchObject({ status: 'expired', refundDueYen: 12_000 });

    const refunds = await editor.get('/office/refunds');
    expect(refunds.text).toContain('¥12,000 2026-05-11 10:00 Paid after the deadline');
    expect((await editor.post(postTargets(refunds)[0])).text).toContain('No refund is due.');
    expect((await now()).refundDueYen).toBe(0);
    expect((await editor.get('/office/log')).text).toContain(`Settled refund ${entry.paymentReference}`);
  });
});

test('an editor who cancels a race sees how much has been paid for it', async () => {
  const race = await openRace();
  const entries = [await entered(race), await entered(race), await entered(race), await entered(race)];
  for (const { entry } of entries.slice(1))
    await editor.edit(`/office/payments?reference=${entry.paymentReference}`);
  await entries[1].cancel();
  const held = 'Paid entries: 2, for ¥24,000 in all.';

  const form = `/office/races/notice?id=${race.id}`;
  expect((await editor.get(form)).text).toContain(held);
  const warning = `${held} Cancelling or moving does not list them under Refunds.`;
  expect((await editor.edit(form, { disruption: '中止' })).text).toContain(warning);
  expect((await editor.get(`/office/races/entrants?id=${race.id}`)).text).toContain(warning);
});

test('a pass is valid once, then used, and cancelled with its entry', async () => {
  const { as, entry, paymentPage } = await anEntry();
  await editor.edit(paymentPage);
  const code = (await context.api(`GET /entries/${entry.id}/pass`, { as })).body.codePayload;
  const check = async (code: string) => (await editor.post('/office/passes', { code })).text;

  expect(await check(code)).toContain('Valid.');
  expect(await check(code)).toContain('already used');
  expect(await check(`${code}x`)).toContain('not one of our passes');
  expect((await context.api(`POST /entries/${entry.id}/cancel`, { as })).body.code).toBe('checked_in');

  const other = await anEntry();
  await editor.edit(other.paymentPage);
  const otherPass = await context.api(`GET /entries/${other.entry.id}/pass`, other);
  await context.api(`POST /entries/${other.entry.id}/cancel`, other);
  expect(await check(otherPass.body.codePayload)).toContain('This entry is cancelled.');
});

test('entrants are listed a page at a time and exported whole, names as text', async () => {
  const race = aRace();
  race.distances[0].capacity = 200;
  await publish(context, { races: [race] });
  const members = await context.site.portal.accounts.enrol(101);
  await context.site.db.execute(`update users set name = '=1+1' where id = '${members[0].id}'`);
  await Promise.all(members.map((member) => enter(member, race)));

  const first = await editor.get(`/office/races/entrants?id=${race.id}`);
  const second = await editor.get(first.html.match(/href="([^"]+cursor=[^"]+)"/)[1].replace('&amp;', '&'));
  expect([first, second].map(({ text }) => text.match(/Awaiting payment/g).length)).toEqual([100, 1]);

  const { html: csv } = await editor.get(`/office/races/entrants/export?id=${race.id}&format=csv`);
  expect(csv.trim().split('\r\n')).toHaveLength(102);
  expect(csv).toContain(`'=1+1,${members[0].email}`);
});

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

  const { as, entry } = await anEntry();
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
      const { race } = await anEntry();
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
