import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stageFor } from '@domain/activity';
import { progressTowards } from '@domain/badges';
import { momentsOf, momentsOwed } from '@domain/reminders';
import { HOUR_MS } from '@domain/time';
import { RACE_CATEGORIES } from '@domain/vocabulary';

const check = (property) => fc.assert(property, { seed: 47, numRuns: 300 });

describe('reminders, for a device that syncs at any times', () => {
  const AT = 100 * HOUR_MS;
  const deadlines = fc.record({
    type: fc.constantFrom('clip_entry_open', 'clip_entry_close', 'payment_deadline'),
    subjectId: fc.constant('x'),
    at: fc.constant(AT),
    hasDraft: fc.boolean(),
  });
  const onTheDot = fc.constantFrom(28, 52, 76, 100).map((hours) => hours * HOUR_MS);
  const syncTimes = fc
    .array(fc.oneof(fc.integer({ min: 0, max: 110 * HOUR_MS }), onTheDot), { minLength: 1, maxLength: 8 })
    .map((times) => times.toSorted((a, b) => a - b));

  function shownOver(deadline, times) {
    const shown = [];
    let armed = [];
    for (const now of times) {
      shown.push(
        ...armed.filter(({ fireAt }) => fireAt <= now).map((moment) => ({ ...moment, at: moment.fireAt })),
      );
      const owed = momentsOwed(deadline, new Map(shown.map(({ id }) => [id, AT])), now);
      shown.push(...owed.filter(({ fireAt }) => fireAt <= now).map((moment) => ({ ...moment, at: now })));
      armed = owed.filter(({ fireAt }) => fireAt > now);
    }
    return [...shown, ...armed.map((moment) => ({ ...moment, at: moment.fireAt }))];
  }

  it('come once each, one at a time, never early and never after the deadline', () =>
    check(
      fc.property(deadlines, syncTimes, (deadline, times) => {
        const shown = shownOver(deadline, times);
        expect(new Set(shown.map(({ id }) => id)).size).toBe(shown.length);
        expect(new Set(shown.map(({ at }) => at)).size).toBe(shown.length);
        expect(shown.filter(({ at, fireAt }) => at < fireAt || at >= AT)).toEqual([]);
      }),
    ));

  it('miss no moment after the first sync, and always end with the last one', () =>
    check(
      fc.property(deadlines, syncTimes, (deadline, times) => {
        fc.pre(times[0] < AT);
        const ids = shownOver(deadline, times).map(({ id }) => id);
        const moments = momentsOf(deadline, new Map());
        expect(ids).toEqual(
          expect.arrayContaining(moments.filter(({ fireAt }) => fireAt >= times[0]).map(({ id }) => id)),
        );
        expect(ids.at(-1)).toBe(moments.at(-1).id);
      }),
    ));
});

describe('badges', () => {
  const finishes = fc.array(
    fc.record({
      distanceKm: fc.constantFrom(5, 9.99, 10, 21.09, 42.195, 100),
      category: fc.constantFrom(...RACE_CATEGORIES),
      prefectureCode: fc.integer({ min: 1, max: 47 }),
      castleSeries: fc.constantFrom(null, ...'abcdefg'),
    }),
    { maxLength: 300, size: 'max' },
  );
  const distinct = (values) => new Set(values.filter((value) => value !== null)).size;
  const RULES = [
    [{ kind: 'distance', rule: { minKm: 10 } }, (all) => all.some(({ distanceKm }) => distanceKm >= 10)],
    [
      { kind: 'category', rule: { category: 'trail' } },
      (all) => all.some(({ category }) => category === 'trail'),
    ],
    [
      { kind: 'prefecture_all', rule: {} },
      (all) => distinct(all.map(({ prefectureCode }) => prefectureCode)) === 47,
    ],
    [
      { kind: 'castle_title', rule: { stamps: 5 } },
      (all) => distinct(all.map(({ castleSeries }) => castleSeries)) >= 5,
    ],
  ];

  it.each(RULES)('%o goes to the first finish with which its rule holds', (definition, holds) =>
    check(
      fc.property(finishes, (all) => {
        const { earnedBy, progress } = progressTowards(definition, all);
        expect(earnedBy !== null).toBe(holds(all));
        if (progress) expect(progress.count === progress.target).toBe(holds(all));
        if (!earnedBy) return;
        const earlier = all.slice(0, all.indexOf(earnedBy));
        expect([holds(earlier), holds([...earlier, earnedBy])]).toEqual([false, true]);
      }),
    ),
  );
});

it('raises the stage at 100, 300 and 1,000 mileage points', () => {
  expect([0, 99, 100, 299, 300, 999, 1000].map(stageFor).join(' ')).toBe(
    'regular regular silver silver gold gold platinum',
  );
});
