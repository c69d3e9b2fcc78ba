import { beforeEach, describe, expect, test } from 'vitest';
import { aDistance } from '../listings';
import { editorAt, errorAt, fieldsOn, postTargets } from '../office/editor';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { AFTER_THE_HOLD, IN_THE_HOLD, paying } from './support';

const context = siteUnderTest();
const { api, clock } = context;
const editor = editorAt(context);
const { attempt, enter, entered, noticesOf, openRace, pay, takingsOf } = paying(context);
beforeEach(() => clock.freeze(TEST_NOW));

const pageOf = ({ entry }) => `/office/payments?reference=${entry.paymentReference}`;
const record = (own, fields = {}) => editor.edit(pageOf(own), { paidOn: '2026-05-01', ...fields });

/** The correction pages of an entry's payments, the latest first. */
async function correctionsOf(own): Promise<string[]> {
  const { html } = await editor.get(pageOf(own));
  return html.match(/\/office\/payment\?id=[\w-]+/g);
}
const mark = (page: string, name: string) => editor.post(page.replace('?', `/${name}?`));

describe('a payment by hand', () => {
  test('has no day filled in, so a transfer that is seen late is not dated late', async () => {
    const own = await entered(await openRace());
    clock.freeze(AFTER_THE_HOLD);
    expect(fieldsOn(await editor.get(pageOf(own)))).toMatchObject({ amountYen: '12000', paidOn: '' });
    for (const paidOn of ['', '2026-05-13', '2026-04-30'])
      expect(errorAt(await record(own, { paidOn }), 'paidOn')).toBeTruthy();

    expect((await record(own, { paidOn: '2026-05-08' })).text).toContain('The payment is confirmed.');
    expect(await own.reread()).toMatchObject({ status: 'paid', refundDueYen: 0 });
  });

  test('that was dated late by mistake is corrected, and then pays for the entry', async () => {
    const own = await entered(await openRace());
    clock.freeze(AFTER_THE_HOLD);
    await record(own, { paidOn: '2026-05-12' });
    expect(await own.reread()).toMatchObject({ status: 'expired', refundDueYen: 12_000 });

    await editor.edit((await correctionsOf(own))[0], { paidOn: '2026-05-08' });
    expect(await own.reread()).toMatchObject({ status: 'paid', refundDueYen: 0 });
    expect((await editor.get('/office/log')).text).toMatch(/¥12,000 2026-05-12 \w+ → ¥12,000 2026-05-08/);
  });

  test('is a row whether it is short, over or a second one', async () => {
    const race = await openRace();
    const own = await entered(race);
    expect((await record(own, { amountYen: '１１，５６０円' })).text).toContain('It is too little');
    expect(await own.reread()).toMatchObject({ status: 'pending_payment', paidYen: 11_560, dueYen: 440 });
    await record(own, { amountYen: '500' });
    await record(own, { amountYen: '12000' });

    expect(await own.reread()).toMatchObject({ status: 'paid', bibNumber: '1', refundDueYen: 12_060 });
    expect(await takingsOf(race)).toMatchObject({ receivedYen: 24_060, keptYen: 12_000, owedYen: 12_060 });
    expect((await noticesOf(own)).map(({ kind }) => kind)).toEqual([
      'refund_due',
      'paid',
      'short',
      'entered',
    ]);
  });

  test("is the same money as a portal's report only if the amount and the day agree, and only once", async () => {
    const own = await entered(await openRace());
    clock.freeze('2026-05-04T10:00:00+09:00');
    await record(own, { paidOn: '2026-05-02' });
    const report = async (externalId, amountYen, day) =>
      (await pay(own.entry, { externalId, amountYen, paidAt: `${day}T21:00:00+09:00` })).isRepeat;

    expect(await report('a', 12_000, '2026-05-03')).toBe(false);
    expect(await report('b', 11_000, '2026-05-02')).toBe(false);
    expect(await report('c', 12_000, '2026-05-02')).toBe(true);
    expect(await report('d', 12_000, '2026-05-02')).toBe(false);
    expect((await own.reread()).refundDueYen).toBe(35_000);
  });
});

describe('a correction', () => {
  test('that voids the payment takes the pass back and gives the usual days to pay, and can be undone', async () => {
    const own = await entered(await openRace());
    await record(own);
    clock.freeze(AFTER_THE_HOLD);
    const [page] = await correctionsOf(own);
    await mark(page, 'void');
    await mark(page, 'void');
    expect(await own.reread()).toMatchObject({
      status: 'pending_payment',
      dueYen: 12_000,
      hasPass: false,
      paymentDeadline: '2026-05-19T14:59:59.999Z',
    });

    await mark(page, 'restore');
    expect(await own.reread()).toMatchObject({ status: 'paid', bibNumber: '1', paidYen: 12_000 });
  });

  test("moves money that was put on somebody else's entry", async () => {
    const race = await openRace();
    const [wrong, right] = [await entered(race), await entered(race)];
    await record(wrong);
    const [page] = await correctionsOf(wrong);
    expect(errorAt(await editor.edit(page, { reference: 'nobody' }), 'reference')).toBeTruthy();
    await editor.edit(page, { reference: right.entry.paymentReference });
    expect([(await wrong.reread()).status, (await right.reread()).status]).toEqual([
      'pending_payment',
      'paid',
    ]);
  });

  test('cannot take out money that has been paid back', async () => {
    const race = await openRace();
    const own = await entered(race);
    await record(own);
    await own.cancel();
    await editor.post(postTargets(await editor.get(`/office/refunds?book=race:${race.id}`))[0]);
    expect((await mark((await correctionsOf(own))[0], 'void')).text).toContain('undo that refund first');
    expect(await takingsOf(race)).toMatchObject({ receivedYen: 12_000, repaidYen: 12_000 });
  });
});

describe('a transfer on the last day', () => {
  const lastDay = { amountYen: 12_000, paidAt: '2026-05-08T15:00:00+09:00' };

  test('finds its place still kept when it is seen three days later', async () => {
    const race = await openRace({}, { capacity: 1 });
    const own = await entered(race);
    clock.freeze(IN_THE_HOLD);
    expect((await own.reread()).status).toBe('expired');
    expect((await attempt(race)).body.code).toBe('full');
    expect((await pay(own.entry, lastDay)).entry.status).toBe('paid');
  });

  test('pays for the new entry after "Enter again"', async () => {
    const race = await openRace({}, { capacity: 1 });
    const own = await entered(race);
    clock.freeze(IN_THE_HOLD);
    const { body: again } = await enter(own.as, race, { enterAgain: true });
    expect((await pay(own.entry, lastDay)).outcome).toBe('paid');

    expect((await api(`GET /entries/${again.id}`, own)).body).toMatchObject({ status: 'paid', dueYen: 0 });
    expect(await own.reread()).toMatchObject({ status: 'cancelled', refundDueYen: 0 });
  });
});

test('one payment covers all that a member owes for a race, and voiding it takes back just that', async () => {
  const race = await openRace({
    allowsSeveralDistances: true,
    distances: [aDistance(), aDistance({ feeYen: 3000 })],
  });
  const own = await entered(race);
  const { body: second } = await enter(own.as, race, { distanceId: race.distances[1].id });
  const statuses = async () => [
    (await own.reread()).status,
    (await api(`GET /entries/${second.id}`, own)).body.status,
  ];
  const { url } = (await api(`POST /entries/${own.entry.id}/pay-link`, own)).body;
  expect((await context.server.inject(url)).body).toContain('You owe ¥15,000 for this race in all');

  await record(own, { amountYen: '15000' });
  expect(await statuses()).toEqual(['paid', 'paid']);
  await editor.edit((await correctionsOf(own))[0], { amountYen: '12000' });
  expect(await statuses()).toEqual(['paid', 'pending_payment']);
});

test("a member sees the race's own instructions, and gets a receipt for what is kept", async () => {
  const own = await entered(await openRace({ name: '<b>杯</b>', paymentInstructions: '普通 7654321' }));
  const get = (path: string, as = own.as) => api(`GET /entries/${own.entry.id}/${path}`, { as });
  expect((await get('receipt')).body.code).toBe('no_receipt');
  await record(own, { amountYen: '13000' });

  expect((await get('money')).body).toMatchObject({
    instructions: '普通 7654321',
    payments: [{ amountYen: 13_000 }],
  });
  const { body: receipt } = await get('receipt');
  for (const text of ['¥12,000', '&lt;b&gt;杯', own.entry.paymentReference]) expect(receipt).toContain(text);
  expect((await get('receipt', await context.member())).status).toBe(404);
});
