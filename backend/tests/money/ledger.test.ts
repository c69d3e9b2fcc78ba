// Random things happen to a small race's money. The test keeps its own count of what came in and went out.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '@backend/core/refusal';
import { entries } from '@backend/db/tables/entries';
import { payments, refunds } from '@backend/db/tables/money';
import { catchUpBook } from '@backend/services/entries/changeBook';
import { correctPayment, isUnmatched } from '@backend/services/money/correcting';
import { listRefundsDue, settleRefunds, undoRefund } from '@backend/services/money/refunds';
import { recordDeposits } from '@backend/services/money/statements';
import { readTakings } from '@backend/services/money/takings';
import { dueYen } from '@domain/entries/balance';
import { keptYen } from '@domain/money/ledger';
import { DAY_MS, isoInstant } from '@domain/time';
import { aDistance } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { paying } from './support';

const context = siteUnderTest();
const { api, clock } = context;
const { editRace, enter, openRace, pay } = paying(context);

const STEPS = [
  ...[
    'enter',
    'enter',
    'enter',
    'pay',
    'pay',
    'pay',
    'statement',
    'stranger',
    'wait',
    'cancel',
    'accept',
    'release',
  ],
  ...['void', 'resize', 'assign', 'sendBack', 'settle', 'settle', 'undo', 'callOff', 'goAhead', 'leave'],
];
const aStep = fc.record({
  name: fc.constantFrom(...STEPS),
  pick: fc.nat(50),
  yen: fc.constantFrom(440, 3000, 3000, 11_560, 12_000, 12_000, 15_000),
});

test('money received always equals money kept, owed, repaid and unmatched', async () => {
  const { site } = context;
  const expected = { receivedYen: 0, repaidYen: 0 };
  const done = new Set<string>();
  let lineCount = 0;

  async function run(refundDeadline, steps) {
    clock.freeze(TEST_NOW);
    const distances = [aDistance({ capacity: 2 }), aDistance({ capacity: 1, feeYen: 3000 })];
    const race = await openRace({ allowsSeveralDistances: true, refundDeadline, distances });
    const members = await site.portal.accounts.enrol(3);
    const own = async () =>
      (await site.db.select().from(entries).orderBy(entries.createdAt, entries.id)).filter(
        ({ raceId }) => raceId === race.id,
      );
    const touched: string[] = [];

    async function act({ name, pick, yen }): Promise<unknown> {
      const one = (list) => list[pick % list.length];
      const entry = one(await own());
      const asOwner = { as: members.find(({ id }) => id === entry?.userId) };
      const recorded = one(
        (await site.db.select().from(payments)).filter(({ id, voidedAt }) => !voidedAt && !earlier.has(id)),
      );
      const deposit = async (payerText: string) => {
        const line = {
          row: 1,
          payerText: `${payerText} / ${++lineCount}`,
          amountYen: yen,
          paidAt: isoInstant(clock.now()),
          balanceYen: null,
        };
        const [{ outcome }] = await site.db.transaction((db) => recordDeposits({ db, clock }, [line]));
        if (outcome !== 'known') expected.receivedYen += yen;
        return true;
      };
      const correct = async (change, moreYen = 0) => {
        await correctPayment(site, recorded.id, () => change);
        expected.receivedYen += moreYen;
        return true;
      };

      switch (name) {
        case 'enter':
          return enter(one(members), race, {
            distanceId: distances[yen % 3 === 0 ? pick % 2 : 0].id,
            enterAgain: true,
            waitlist: true,
          });
        case 'pay':
          return entry && (await pay(entry, { amountYen: yen })) && (expected.receivedYen += yen);
        case 'statement':
          return entry && deposit(entry.paymentReference);
        case 'stranger':
          return deposit('ﾀﾞﾚｶ');
        case 'wait':
          clock.freeze(clock.now() + (1 + (pick % 9)) * DAY_MS);
          return catchUpBook(site, `race:${race.id}`).then(() => true);
        case 'cancel':
        case 'accept':
        case 'release':
          return entry && api(`POST /entries/${entry.id}/${name}`, asOwner);
        case 'void':
          return recorded && !recorded.returnedAt && correct({ voidedAt: TEST_NOW }, -recorded.amountYen);
        case 'resize':
          return recorded && !recorded.returnedAt && correct({ amountYen: yen }, yen - recorded.amountYen);
        case 'assign':
          // On another day, so that it is never taken for a payment that is recorded already.
          return (
            recorded &&
            entry &&
            !recorded.returnedAt &&
            correct({ entryId: entry.id, paidAt: isoInstant(-++lineCount * DAY_MS) })
          );
        case 'sendBack':
          return (
            recorded &&
            isUnmatched(recorded) &&
            (await correct({ returnedAt: TEST_NOW })) &&
            (expected.repaidYen += recorded.amountYen)
          );
        case 'settle': {
          const due = one(await listRefundsDue(site.db, `race:${race.id}`));
          if (due) await settleRefunds(site, [due]);
          return due && touched.push(due.entryId) && (expected.repaidYen += due.amountYen);
        }
        case 'undo': {
          const settled = one(
            (await site.db.select().from(refunds)).filter(({ entryId }) => touched.includes(entryId)),
          );
          const undone = settled && (await undoRefund(site, settled.id));
          if (undone) expected.repaidYen -= undone.amountYen;
          return undone;
        }
        case 'callOff':
          return editRace(race, { '中止・変更': '中止', 中止時の返金額: one(['', '0', '2000']) }).then(
            () => true,
          );
        case 'goAhead':
          return editRace(race, { '中止・変更': '' }).then(() => true);
        default:
          return api('DELETE /me', { as: one(members) });
      }
    }

    const earlier = new Set((await site.db.select().from(payments)).map(({ id }) => id));
    for (const step of [...members.map((_, pick) => ({ name: 'enter', pick, yen: 440 })), ...steps]) {
      const result = await act(step).catch((error) => {
        if (!(error instanceof Refusal && error.code === 'already_repaid')) throw error;
      });
      expect(result?.status ?? 200).toBeLessThan(500);
      if (result) done.add(step.name);

      const takings = await readTakings(site.db);
      expect(takings).toMatchObject(expected);
      expect(takings.keptYen + takings.owedYen + takings.repaidYen + takings.unmatchedYen).toBe(
        expected.receivedYen,
      );
      const listed = await listRefundsDue(site.db);
      expect(listed.reduce((sum, { amountYen }) => sum + amountYen, 0)).toBe(takings.owedYen);
      for (const entry of await own()) {
        expect(keptYen(entry)).toBeGreaterThanOrEqual(0);
        expect(keptYen(entry)).toBeLessThanOrEqual(entry.feeYen);
        // Exactly the entries that wait for their payment are asked for money.
        expect(dueYen(entry) > 0, entry.status).toBe(entry.status === 'pending_payment');
      }
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(null, 'never'), fc.array(aStep, { minLength: 25, maxLength: 35 }), run),
    {
      seed: 16,
      numRuns: 8,
      endOnFailure: true,
    },
  );
  expect([...done].sort()).toEqual([...new Set(STEPS)].sort());
});
