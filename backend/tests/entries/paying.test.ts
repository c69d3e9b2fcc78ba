import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '@backend/db/tables/accounts';
import { races } from '@backend/db/tables/catalogue';
import { findByReference } from '@backend/services/entries/entrants';
import { recordPayment } from '@backend/services/entries/payments';
import { aDistance } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { entering, RUNNER } from './support';
import { scanPass } from './asEditor';

const context = siteUnderTest();
const { api, clock } = context;
const { attempt, entered, openEvent, openRace } = entering(context);
beforeEach(() => clock.freeze(TEST_NOW));

const LATER = '2026-05-12T00:00:00Z';
const pay = ({ id }, report = {}) => recordPayment(context.site, { entryId: id, ...report });

describe('a payment', () => {
  test("issues bibs that are unique across a race's distances", async () => {
    const race = await openRace({ distances: [aDistance(), aDistance(), aDistance({ feeYen: 0 })] });
    const [full, half, free] = await Promise.all(
      race.distances.map(({ id }) => entered(race, { distanceId: id })),
    );
    const paid = await Promise.all([pay(full.entry), pay(half.entry)]);
    expect(paid[0]).toMatchObject({
      outcome: 'paid',
      isRepeat: false,
      entry: { status: 'paid', hasPass: true },
    });
    expect([...paid, free].map(({ entry }) => entry.bibNumber).sort()).toEqual(['1', '2', '3']);

    clock.freeze(LATER);
    expect((await full.reread()).status).toBe('paid');
  });

  test('finds its entry by the reference as people type it', async () => {
    const { entry } = await entered(await openRace());
    const widened = entry.paymentReference
      .toLowerCase()
      .replaceAll('0', 'o')
      .replaceAll('1', 'l')
      .replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
    const typed = ` ${widened.slice(0, 5)}ー${widened.slice(5)} ﾀｶｻｷ`;
    expect((await findByReference(context.site, typed))?.id).toBe(entry.id);
    expect(await findByReference(context.site, '')).toBeUndefined();
    expect((await recordPayment(context.site, { reference: typed, amountYen: 12_000 })).outcome).toBe('paid');
  });

  test('is refused for an unknown entry or nothing to pay', async () => {
    await expect(pay({ id: 'nothing' })).rejects.toMatchObject({ status: 404 });
    const atVenue = await entered(await openEvent({ payment: 'at_venue' }));
    await expect(pay(atVenue.entry)).rejects.toMatchObject({ code: 'nothing_to_pay' });
  });

  test('counts once however often it is reported, but a second one is owed back', async () => {
    const race = await openRace();
    const [{ entry }, other] = [await entered(race), await entered(race)];
    const byHand = await Promise.all([pay(entry), pay(entry)]);
    expect(byHand.map(({ isRepeat }) => isRepeat).sort()).toEqual([false, true]);
    expect(await pay(entry, { externalId: 'bank-1' })).toMatchObject({ outcome: 'paid', isRepeat: true });
    await expect(pay(other.entry, { externalId: 'bank-1' })).rejects.toMatchObject({
      code: 'payment_id_reused',
    });

    for (const isRepeat of [false, true]) {
      expect(await pay(entry, { externalId: 'bank-2' })).toMatchObject({
        outcome: 'refund_due',
        isRepeat,
        entry: { status: 'paid', bibNumber: '1', refundDueYen: 12_000 },
      });
    }
  });

  test('made in time but reported late takes a place again, if one is left', async () => {
    const race = await openRace({}, { capacity: 2 });
    const [first, second] = [await entered(race), await entered(race)];
    clock.freeze(LATER);
    await entered(race);
    const inTime = { paidAt: first.entry.paymentDeadline };
    expect((await pay(first.entry, inTime)).entry.status).toBe('paid');
    expect((await pay(second.entry, inTime)).entry).toMatchObject({
      status: 'expired',
      refundDueYen: 12_000,
    });
    expect((await attempt(race)).body.code).toBe('full');
  });

  test('cannot oversell on a process whose clock is behind', async () => {
    const race = await openRace({}, { capacity: 1 });
    const { entry } = await entered(race);
    clock.freeze(LATER);
    await entered(race);
    clock.freeze(TEST_NOW);
    expect((await pay(entry)).outcome).toBe('refund_due');
  });

  test('is owed back when made late, after cancelling, or for a race that is called off', async () => {
    const [race, calledOff] = [await openRace(), await openRace()];
    const [late, cancelled, stranded] = [await entered(race), await entered(race), await entered(calledOff)];
    await cancelled.cancel();
    await context.site.db.update(races).set({ disruption: 'cancelled' }).where(eq(races.id, calledOff.id));
    await Promise.all([pay(cancelled.entry), pay(stranded.entry)]);
    clock.freeze(LATER);
    await pay(late.entry);

    for (const { reread } of [cancelled, stranded])
      expect(await reread()).toMatchObject({ status: 'cancelled', refundDueYen: 12_000 });
    expect(await late.reread()).toMatchObject({ status: 'expired', refundDueYen: 12_000, bibNumber: null });
  });
});

describe('a pass', () => {
  const passOf = ({ as, entry }) => api(`GET /entries/${entry.id}/pass`, { as });
  const verdictOf = async (code) => await scanPass(context.site, code);

  test('gives a name in kanji the initials that a Japanese desk expects', async () => {
    const own = await entered(await openRace({}, { feeYen: 0 }));
    await context.site.db.update(users).set({ name: '山田 花子' }).where(eq(users.id, own.as.id));
    expect((await passOf(own)).body.initials).toBe('山・花');
  });

  test('exists from payment until cancelling', async () => {
    const race = await openRace({ asksRunnerDetails: true });
    const own = await entered(race, { runner: RUNNER });
    expect(await passOf(own)).toMatchObject({ status: 404, body: { code: 'no_pass' } });

    clock.freeze('2026-05-02T00:00:00Z');
    await pay(own.entry);
    const { body: pass } = await passOf(own);
    expect(pass).toMatchObject({
      entryId: own.entry.id,
      bibNumber: '1',
      initials: 'T.Y.',
      issuedAt: '2026-05-02T00:00:00.000Z',
      listing: { name: race.name, distanceLabel: 'フルマラソン' },
    });
    expect(pass.codePayload).not.toContain(own.as.id);

    await own.cancel();
    expect([(await passOf(own)).status, await verdictOf(pass.codePayload)]).toEqual([404, 'cancelled']);
  });

  test('is valid at one desk only, and cannot be made up', async () => {
    const own = await entered(await openRace({}, { feeYen: 0 }));
    const { codePayload } = (await passOf(own)).body;
    for (const code of ['', own.entry.id, `${own.entry.id}.${'A'.repeat(22)}`, '\0']) {
      expect(await verdictOf(code)).toBe('unknown');
    }
    const verdicts = await Promise.all([verdictOf(codePayload), verdictOf(`${codePayload}\n`)]);
    expect(verdicts.sort()).toEqual(['already_used', 'valid']);
  });

  test('is not issued for an event', async () => {
    const own = await entered(await openEvent());
    expect((await pay(own.entry)).entry).toMatchObject({ status: 'paid', bibNumber: null, hasPass: false });
    expect((await passOf(own)).status).toBe(404);
  });
});
