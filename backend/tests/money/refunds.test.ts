import { beforeEach, describe, expect, test } from 'vitest';
import { payees } from '@backend/db/tables/money';
import { runEveryTask } from '@backend/tasks/schedule';
import { aDistance } from '../listings';
import { editorAt, errorAt, postTargets } from '../office/editor';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { inbox } from '../portal/inbox';
import { ACCOUNT, AFTER_THE_HOLD, paying } from './support';

const context = siteUnderTest();
const { api, clock } = context;
const editor = editorAt(context);
const { editRace, enter, entered, noticesOf, openRace, paidUp, pay, takingsOf } = paying(context);
inbox();
beforeEach(() => clock.freeze(TEST_NOW));

const refundsOf = ({ id }, list = '') => editor.get(`/office/refunds${list}?book=race:${id}`);
const press = (page, action: string) =>
  editor.post(postTargets(page).find((target) => target.includes(action)));
const giveAccount = ({ as, entry }, changes = {}) =>
  api(`PUT /entries/${entry.id}/refund-account`, { as, body: { ...ACCOUNT, ...changes } });
const keptFor = async ({ entry }) =>
  (await context.site.db.select().from(payees)).find(({ entryId }) => entryId === entry.id);

describe('cancelling', () => {
  test.each([
    [null, 12_000],
    ['2026-05-01T01:00:00.000Z', 12_000],
    ['2026-05-01T00:59:59.999Z', 0],
    ['never', 0],
  ])('with the refund deadline %s gives back ¥%i', async (refundDeadline, refundDueYen) => {
    const race = await openRace({ refundDeadline });
    const { body } = await (await paidUp(race)).cancel();
    expect(body).toMatchObject({ status: 'cancelled', refundDeadline, refundDueYen, dueYen: 0 });
    expect(await takingsOf(race)).toMatchObject({ keptYen: 12_000 - refundDueYen, owedYen: refundDueYen });
  });

  test('always gives back money that bought no place, and what was paid too much', async () => {
    const race = await openRace({ refundDeadline: 'never' });
    const [short, over] = [await entered(race), await entered(race)];
    await pay(short.entry, { amountYen: 5000 });
    await pay(over.entry, { amountYen: 12_500 });
    expect([(await short.cancel()).body.refundDueYen, (await over.cancel()).body.refundDueYen]).toEqual([
      5000, 500,
    ]);
  });
});

describe('a refund', () => {
  test('goes to the bank in a file, is settled once, has its account erased, and can be undone', async () => {
    const race = await openRace();
    const [own, silent] = [await paidUp(race), await paidUp(race)];
    expect((await giveAccount(own)).body.code).toBe('not_owed');
    await Promise.all([own.cancel(), silent.cancel()]);
    expect((await giveAccount(own, { bankCode: '12' })).body).toMatchObject({
      code: 'invalid',
      field: 'bankCode',
    });
    expect((await giveAccount({ ...own, as: silent.as })).status).toBe(404);
    expect((await giveAccount(own)).body.hasRefundAccount).toBe(true);

    const made = await press(await refundsOf(race), 'file/make');
    const file = await editor.get(`/office/refunds/file?format=csv&book=race:${race.id}`);
    expect(file.html).toContain(`0123,045,1,1234567,ｻﾝﾌﾟﾙ ｷﾖｳｺ,12000,${own.entry.paymentReference}`);
    expect((await giveAccount(own, { number: '1' })).body.code).toBe('being_paid');

    await press(made, 'file/settle');
    expect((await press(made, 'file/settle')).status).toBe(409);
    expect(await own.reread()).toMatchObject({ refundDueYen: 0, repaidYen: 12_000, hasRefundAccount: false });
    expect((await keptFor(own)).account).toBeNull();
    expect(await takingsOf(race)).toMatchObject({ receivedYen: 24_000, owedYen: 12_000, repaidYen: 12_000 });
    expect((await noticesOf(own))[0]).toMatchObject({
      kind: 'refund_paid',
      body: 'We have paid back ¥12,000.',
    });

    const settled = await refundsOf(race, '/settled');
    await press(settled, 'undo');
    await press(settled, 'undo');
    expect(await own.reread()).toMatchObject({ refundDueYen: 12_000, repaidYen: 0 });
  });

  async function overtakenFile() {
    const race = await openRace();
    const own = await paidUp(race);
    await editRace(race, { '中止・変更': '中止' });
    await giveAccount(own);
    const made = await press(await refundsOf(race), 'file/make');
    await editRace(race, { '中止・変更': '' });
    await runEveryTask(context.site);

    expect((await refundsOf(race)).text).toContain(`make another: ${own.entry.paymentReference}`);
    return { race, own, made };
  }

  test('that is no longer owed once it is in a file is pointed out, and can be withdrawn', async () => {
    const { own, made } = await overtakenFile();
    expect((await press(made, 'file/withdraw')).text).toContain('No refund is due.');
    expect(await own.reread()).toMatchObject({ status: 'paid', repaidYen: 0 });
  });

  test('that the bank has paid all the same is recorded, and the fee is asked for again', async () => {
    const { race, own, made } = await overtakenFile();
    await press(made, 'file/settle');
    expect(await own.reread()).toMatchObject({
      status: 'pending_payment',
      dueYen: 12_000,
      repaidYen: 12_000,
    });
    expect(await takingsOf(race)).toMatchObject({ receivedYen: 12_000, keptYen: 0, repaidYen: 12_000 });
  });

  test('that has gone to a new entry since the bank paid it is taken out of that entry', async () => {
    const race = await openRace();
    const own = await entered(race);
    clock.freeze(AFTER_THE_HOLD);
    await pay(own.entry);
    await giveAccount(own);
    const made = await press(await refundsOf(race), 'file/make');
    const again = (await enter(own.as, race, { enterAgain: true })).body;
    expect(again.status).toBe('paid');

    await press(made, 'file/settle');
    const { body } = await api(`GET /entries/${again.id}`, own);
    expect(body).toMatchObject({ status: 'pending_payment', dueYen: 12_000 });
    expect(await takingsOf(race)).toMatchObject({ receivedYen: 12_000, keptYen: 0, repaidYen: 12_000 });
  });

  test('of a deleted account keeps whom to pay, until it is paid', async () => {
    const race = await openRace();
    const own = await paidUp(race);
    expect((await api('DELETE /me', own)).status).toBe(204);
    expect((await refundsOf(race)).text).toContain(`Account deleted ${own.as.email} ¥12,000`);

    const form = `/office/refunds/account?reference=${own.entry.paymentReference}`;
    expect(errorAt(await editor.edit(form, { ...ACCOUNT, holder: '佐藤' }), 'holder')).toBeTruthy();
    await editor.edit(form, ACCOUNT);
    await runEveryTask(context.site);
    expect((await press(await refundsOf(race), 'yen=12000')).text).toContain('No refund is due.');

    clock.freeze('2026-05-09T10:00:00+09:00');
    await runEveryTask(context.site);
    expect(await keptFor(own)).toBeUndefined();
  });
});

describe('a race that is called off', () => {
  test('owes its fixed refund also to a runner who had not yet paid for a dearer distance', async () => {
    const [cheap, dear] = [aDistance({ label: '10km', feeYen: 5000 }), aDistance()];
    const race = await openRace({ distances: [cheap, dear] });
    const own = await paidUp(race);
    await api(`PATCH /entries/${own.entry.id}`, { as: own.as, body: { distanceId: dear.id } });
    await editRace(race, { '中止・変更': '中止', 中止時の返金額: '3000' });
    expect(await own.reread()).toMatchObject({ feeYen: 12_000, paidYen: 5000, refundDueYen: 3000 });
  });

  test('ends its entries, voids its passes, and owes each paid runner, also after race day', async () => {
    const race = await openRace({}, { feeYen: 10_000 });
    const [paid, unpaid] = [await paidUp(race), await entered(race)];
    await editRace(race, { '中止・変更': '中止' });

    expect(await unpaid.reread()).toMatchObject({ status: 'cancelled', endReason: 'called_off', dueYen: 0 });
    expect((await api(`GET /entries/${paid.entry.id}/pass`, paid)).status).toBe(404);
    expect((await noticesOf(paid))[0]).toMatchObject({
      kind: 'called_off',
      body: expect.stringContaining('¥10,000'),
    });
    clock.freeze('2026-12-01T10:00:00+09:00');
    expect(await paid.reread()).toMatchObject({ hasPass: false, refundDueYen: 10_000 });

    await press(await refundsOf(race), 'yen=10000');
    await paid.cancel();
    expect((await refundsOf(race)).text).toContain('No refund is due.');
  });

  test('follows the choice of a fixed refund or none, but keeps no money that bought no place', async () => {
    const race = await openRace();
    const [paid, short] = [await paidUp(race), await entered(race)];
    await pay(short.entry, { amountYen: 9000 });
    const owed = async () => [(await paid.reread()).refundDueYen, (await short.reread()).refundDueYen];

    await editRace(race, { '中止・変更': '中止', 中止時の返金額: 'なし' });
    expect(await owed()).toEqual([0, 9000]);
    await editRace(race, { 中止時の返金額: '3000円' });
    expect(await owed()).toEqual([3000, 9000]);
    await editRace(race, { 中止時の返金額: '20000' });
    expect(await owed()).toEqual([12_000, 9000]);
  });

  test('by mistake gives everybody their place back', async () => {
    const race = await openRace({}, { capacity: 2 });
    const all = [await paidUp(race), await entered(race), await entered(race, { waitlist: true })];
    await editRace(race, { '中止・変更': '中止' });
    await editRace(race, { '中止・変更': '' });

    expect(await Promise.all(all.map(({ reread }) => reread()))).toMatchObject([
      { status: 'paid', bibNumber: '1', refundDueYen: 0 },
      { status: 'pending_payment', dueYen: 12_000 },
      { status: 'waitlisted', waitingPosition: 1 },
    ]);
  });
});

test('a moved race keeps its entries, passes and payment reminders, and tells its entrants once', async () => {
  const race = await openRace();
  const [paid, unpaid] = [await paidUp(race), await entered(race)];
  await editRace(race, { '中止・変更': '延期', 開催日: '2026-12-06' });
  await editRace(race, { お知らせ: '会場は同じです' });

  expect((await api(`GET /entries/${paid.entry.id}/pass`, paid)).body.listing.date).toBe('2026-12-06');
  expect((await api('GET /me/reminders', unpaid)).body.items).toHaveLength(2);
  expect(await noticesOf(unpaid)).toMatchObject([
    { kind: 'moved', body: expect.stringContaining('6 Dec 2026') },
    { kind: 'entered' },
  ]);
});
