import { beforeEach, describe, expect, test } from 'vitest';
import { aDistance } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { entering, formFor, tally, withKey } from './support';

const context = siteUnderTest();
const { clock, member } = context;
const { enter, openEvent, openRace } = entering(context);
beforeEach(() => clock.freeze(TEST_NOW));

describe('requests that arrive together', () => {
  test('fill a distance and an event exactly, and an unknown capacity sets no cap', async () => {
    const listings = [
      await openRace({}, { capacity: 25 }),
      await openEvent(),
      await openEvent({ capacity: null }),
    ];
    const members = await context.site.portal.accounts.enrol(60);
    const replies = await Promise.all(
      listings.map((listing) => Promise.all(members.map((as) => enter(as, listing)))),
    );
    expect(replies.map(tally)).toEqual([{ 201: 25, full: 35 }, { 201: 20, full: 40 }, { 201: 60 }]);
  });

  test('give a member one entry for two distances, and the same entry for one key', async () => {
    const race = await openRace({ distances: [aDistance(), aDistance()] });
    const [as, other] = [await member(), await member()];
    const both = await Promise.all(race.distances.map(({ id }) => enter(as, race, { distanceId: id })));
    expect(tally(both)).toEqual({ 201: 1, already_entered: 1 });

    const [first, second] = await Promise.all([1, 2].map(() => enter(other, race, {}, withKey('twice'))));
    expect([second.status, second.body]).toEqual([201, first.body]);
  });

  test('are not failed by the bad ones among them', async () => {
    const race = await openRace();
    const { id } = await member();
    const application = { userId: id, request: formFor(race), language: 'en' };
    const outcomes = await Promise.allSettled(
      [
        { ...application, userId: 'deleted' },
        { ...application, request: formFor(race, { distanceId: 'a"b\\{},' }) },
        { ...application, request: formFor(race, { agreedToTerms: false }) },
        application,
      ].map(context.site.entryQueue.enter),
    );
    expect(outcomes.map(({ reason, value }) => reason?.status ?? value.status)).toEqual([
      401,
      404,
      400,
      'pending_payment',
    ]);
  });

  test('are refused quickly once the queue is full', async () => {
    const request = formFor({ id: 'nothing' });
    const flood = Array.from({ length: 5001 }, () =>
      context.site.entryQueue
        .enter({ userId: 'nobody', request, language: 'en' })
        .catch((refusal) => refusal),
    );
    expect(await Promise.race(flood)).toMatchObject({ status: 503, details: { retryAfterSec: 2 } });
    await Promise.all(flood);
  });
});
