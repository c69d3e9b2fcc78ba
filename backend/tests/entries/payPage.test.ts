import { beforeEach, describe, expect, test } from 'vitest';
import { recordPayment } from '@backend/services/entries/payments';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { entering } from './support';

function payPageOn(settings) {
  const context = siteUnderTest(settings);
  const { entered, openRace } = entering(context);
  beforeEach(() => context.clock.freeze(TEST_NOW));

  async function linked(language = 'en', race = {}) {
    const own = await entered(await openRace(race));
    const headers = { 'accept-language': language };
    const { body: link } = await context.api(`POST /entries/${own.entry.id}/pay-link`, {
      as: own.as,
      headers,
    });
    const { pathname, search } = new URL(link.url);
    const open = (method = 'GET', path = pathname) => context.server.inject({ method, url: path + search });
    return { ...own, link, pathname, open };
  }
  return { context, linked };
}

describe('the real service', () => {
  const { context, linked } = payPageOn({});

  test.each([
    ['ja', '2026年5月8日(金) 23:59', '支払番号をお伝えください'],
    ['en', 'Fri 8 May 2026, 23:59', 'quote your payment reference'],
  ])('shows in %s what to pay, by when and how', async (language, deadline, instructions) => {
    const { entry, open } = await linked(language, { name: '<b>杯</b>' });
    const page = await open();
    for (const text of ['¥12,000', deadline, entry.paymentReference, instructions, '&lt;b&gt;杯']) {
      expect(page.body).toContain(text);
    }
    expect(page.headers['content-security-policy']).toContain("frame-ancestors 'self'");
  });

  test('has no test payment', async () => {
    const { open, reread } = await linked();
    expect((await open()).body).not.toContain('<form');
    expect((await open('POST')).statusCode).toBe(404);
    expect((await reread()).status).toBe('pending_payment');
  });

  test('opens by a link that expires and that serves one entry', async () => {
    const [own, other] = [await linked(), await linked()];
    expect(own.link.url).not.toContain(own.as.token);
    expect((await own.open('GET', own.pathname.replace(own.entry.id, other.entry.id))).statusCode).toBe(410);

    context.clock.freeze(own.link.expiresAt);
    expect((await own.open()).statusCode).toBe(200);
    context.clock.freeze(Date.parse(own.link.expiresAt) + 1);
    expect((await own.open()).body).toContain('open it again from the app');
  });

  test('shows a refund that is due, and no longer how to pay', async () => {
    const { entry, cancel, open } = await linked();
    await cancel();
    await recordPayment(context.site, { entryId: entry.id });
    const { body } = await open();
    expect(body).toContain('Refund due');
    expect(body).not.toContain('How to pay');
  });
});

describe('the demo', () => {
  const { linked } = payPageOn({ isDemo: true });

  test('takes a test payment once', async () => {
    const { open, reread } = await linked();
    expect((await open()).body).toContain('Make a test payment');
    expect([(await open('POST')).statusCode, (await open('POST')).statusCode]).toEqual([303, 303]);
    expect((await open()).body).toContain('Your payment is confirmed');
    expect(await reread()).toMatchObject({ status: 'paid', refundDueYen: 0 });
  });
});
