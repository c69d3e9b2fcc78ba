import { expect, test } from 'vitest';
import { lockForEditing } from '@backend/services/entries/places';
import { siteUnderTest } from '../testSite';
import { runners } from './runners';
import { entering, tally } from './support';

const context = siteUnderTest();
const { attempt, openRace } = entering(context);
const { runner } = runners(context);

test('races that an import has locked hold up neither entries nor changes for any other', async () => {
  const locked = await Promise.all(Array.from({ length: 12 }, () => openRace()));
  const entered = await Promise.all(locked.map((race) => runner(race)));
  const free = await openRace();

  let heldUp;
  await context.site.db.transaction(async (tx) => {
    await lockForEditing(
      tx,
      locked.map(({ id }) => `race:${id}`),
      context.clock.now(),
    );
    const cancel = ({ as, entry }) => context.api(`POST /entries/${entry.id}/cancel`, { as });
    heldUp = Promise.all([...locked.map((race) => attempt(race)), ...entered.map(cancel)]);
    for (let turn = 0; turn < 3; turn++)
      expect((await (await runner(free)).cancel()).status).toBe('cancelled');
  });
  expect(tally(await heldUp)).toEqual({ 200: 12, 201: 12 });
});
