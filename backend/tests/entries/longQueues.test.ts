import { expect, test } from 'vitest';
import { siteUnderTest } from '../testSite';
import { runners } from './runners';
import { entering } from './support';

const context = siteUnderTest();
const { enter, openRace } = entering(context);
const { runner } = runners(context);
const WAIT = { waitlist: true };

test('a crowd that joins at once gets one position each, and a long queue moves up at once', async () => {
  const race = await openRace({}, { capacity: 1 });
  const holder = await runner(race);
  const members = await context.site.portal.accounts.enrol(120);
  const replies = await Promise.all(
    members.map(async (as) => ({ as, ...(await enter(as, race, WAIT)).body })),
  );
  const queue = replies.sort((a, b) => a.waitingPosition - b.waitingPosition);
  expect(queue.map(({ waitingPosition }) => waitingPosition)).toEqual(members.map((_, index) => index + 1));

  const positionOf = async ({ as, id }) =>
    (await context.api(`GET /entries/${id}`, { as })).body.waitingPosition;
  await context.api(`POST /entries/${queue[60].id}/cancel`, queue[60]);
  expect([await positionOf(queue[59]), await positionOf(queue[119])]).toEqual([60, 119]);
  await holder.cancel();
  await runner(race, WAIT);
  expect([await positionOf(queue[59]), await positionOf(queue[119])]).toEqual([59, 118]);
});
