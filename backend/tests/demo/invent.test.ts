import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inventCourses } from '@backend/demo/inventCourses';
import { inventEvents } from '@backend/demo/inventEvents';
import { inventRaces } from '@backend/demo/inventRaces';
import { inventTeams } from '@backend/demo/inventTeams';
import { stagedRaces } from '@backend/demo/staged/races';
import { roundStatus } from '@domain/rounds';
import { addDays, calendarDay, DAY_MS, minutesOfDay, tokyoDate } from '@domain/time';

const statusOf = ({ entryOpensAt: opensAt, entryClosesAt: closesAt }, now) =>
  roundStatus({ opensAt, closesAt }, now);

const START = Date.parse('2026-01-01T00:00:00+09:00');
const instants = fc.integer({ min: START, max: START + 3000 * DAY_MS });
const orders = fc.record({
  count: fc.integer({ min: 0, max: 300 }),
  today: instants.map(tokyoDate),
  seed: fc.nat(),
});
const forAll = (arbitrary, check, numRuns = 12) =>
  fc.assert(fc.property(arbitrary, check), { seed: 1, numRuns });

test.each([inventRaces, inventEvents, inventCourses, inventTeams])(
  '%o gives as many marked rows as ordered, and the same ones again',
  (invent) =>
    forAll(orders, (order) => {
      const rows = invent(order);
      expect(new Set(rows.filter(({ isSample }) => isSample).map(({ id }) => id)).size).toBe(order.count);
      expect(invent(order)).toEqual(rows);
    }),
);

test('a race is on a weekend, after its entry closes, with gates inside its time limit', () =>
  forAll(orders, (order) => {
    for (const { raceDate, entryOpensAt, entryClosesAt, distances } of inventRaces(order)) {
      expect([0, 6]).toContain(calendarDay(raceDate).day());
      if (entryOpensAt)
        expect(entryOpensAt < entryClosesAt && tokyoDate(entryClosesAt) < raceDate).toBe(true);
      for (const { gates, startTime, timeLimitMin } of distances) {
        const minutes = [
          ...gates.map(({ closesAt }) => minutesOfDay(closesAt) - minutesOfDay(startTime)),
          timeLimitMin,
        ];
        expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
      }
    }
  }));

test('events fall in the coming eight weeks', () =>
  forAll(orders, (order) => {
    const lastDay = addDays(order.today, 56);
    expect(
      inventEvents(order).filter(({ startDate }) => startDate < order.today || startDate > lastDay),
    ).toEqual([]);
  }));

test("a course's profile rises by its stated gain", () =>
  forAll(orders, (order) => {
    for (const { profile, elevationGainM } of inventCourses(order)) {
      const rise = profile
        .slice(1)
        .reduce((sum, height, step) => sum + Math.max(0, height - profile[step]), 0);
      expect(Math.abs(rise - elevationGainM)).toBeLessThan(1);
    }
  }));

test('at any hour, one race opens later today and one closes today', () =>
  forAll(
    instants,
    (now) => {
      const race = (id: string) => stagedRaces(now).find((staged) => staged.id === id);
      expect(statusOf(race('sample-opening-today'), now)).toBe('opening_soon');
      expect(tokyoDate(race('sample-opening-today').entryOpensAt)).toBe(tokyoDate(now));
      expect(statusOf(race('sample-closing-today'), now)).toBe('open');
      expect(tokyoDate(race('sample-closing-today').entryClosesAt)).toBe(tokyoDate(now));
    },
    100,
  ));
