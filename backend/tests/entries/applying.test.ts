import { beforeEach, describe, expect, test } from 'vitest';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { ANSWERS, entering } from './support';

const context = siteUnderTest();
const { clock } = context;
const { attempt, entered, openEvent } = entering(context);
beforeEach(() => clock.freeze(TEST_NOW));

describe('an event application', () => {
  test('has no answers, and must be paid by the start', async () => {
    const event = await openEvent({ startDate: '2026-05-03', meetingPoint: '東口' });
    const { entry, reread } = await entered(event, { answers: ANSWERS });
    expect(entry).toMatchObject({
      eventId: event.id,
      raceId: null,
      status: 'pending_payment',
      paymentDeadline: '2026-05-03T10:00:00.000Z',
      listing: { kind: 'event', name: event.title, venue: '東口' },
    });
    expect(entry.answers).toEqual({});
    expect(await reread()).toEqual(entry);
  });

  test.each([
    [{ feeYen: 0, payment: 'free' }, false],
    [{ feeYen: 500, payment: 'at_venue' }, true],
  ])('%j is confirmed at once, with no pass', async (overrides, paysAtVenue) => {
    const { entry } = await entered(await openEvent(overrides));
    expect(entry).toMatchObject({
      status: 'paid',
      paymentDeadline: null,
      bibNumber: null,
      hasPass: false,
      paysAtVenue,
    });
  });

  test.each([
    [{ startDate: '2026-05-01', startTime: '10:00' }, 201],
    [{ startDate: '2026-05-01', startTime: '09:59' }, 409],
    [{ startDate: '2026-05-01', startTime: null }, 201],
    [{ applicationDeadline: '2026-05-01T00:59:59Z' }, 409],
    [{ disruption: 'cancelled' }, 409],
    [{ feeYen: null }, 409],
  ])('%j gets %i', async (overrides, status) => {
    expect((await attempt(await openEvent(overrides))).status).toBe(status);
  });
});
