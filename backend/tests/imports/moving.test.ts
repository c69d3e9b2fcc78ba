import { expect, test } from 'vitest';
import { recordPayment } from '@backend/services/entries/payments';
import { entering } from '../entries/support';
import { siteUnderTest } from '../testSite';
import { importing, sheet } from './support';

const context = siteUnderTest();
const { load } = importing(context);
const { entered, openEvent, openRace } = entering(context);

const SEVENTH_DAY = '2026-05-08T14:59:59.999Z';

test("an unpaid entry's deadline follows its race's date, both ways", async () => {
  const race = await openRace({ entryClosesAt: '2026-05-02T00:00:00Z' });
  const [unpaid, paid] = [await entered(race), await entered(race)];
  await recordPayment(context.site, { entryId: paid.entry.id });
  const moveTo = (date: string) => load('races', sheet('大会ID,開催日', `${race.id},${date}`));

  await moveTo('2026-05-04');
  expect((await unpaid.reread()).paymentDeadline).toBe('2026-05-03T15:00:00.000Z');
  expect((await paid.reread()).paymentDeadline).toBe(SEVENTH_DAY);
  await moveTo('2026-11-01');
  expect((await unpaid.reread()).paymentDeadline).toBe(SEVENTH_DAY);
});

test("an application's deadline follows its event's start, unless that is already past", async () => {
  const event = await openEvent({ startDate: '2026-05-03' });
  const { reread } = await entered(event);
  const moveTo = (start: string) =>
    load('events', sheet('イベントID,開始日,開始時刻', `${event.id},${start}`));
  const atNine = { status: 'pending_payment', paymentDeadline: '2026-05-03T00:00:00.000Z' };

  await moveTo('2026-05-03,9:00');
  expect(await reread()).toMatchObject(atNine);
  expect(await moveTo('2025-05-03,9:00')).toMatchObject({ updated: 1 });
  expect(await reread()).toMatchObject(atNine);
});
