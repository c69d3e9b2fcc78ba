// Search against a plain reading of its rules, on invented races.
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { inventRaces } from '@backend/demo/inventRaces';
import { distanceBand } from '@domain/distance';
import { roundStatus } from '@domain/rounds';
import { finishOutlook } from '@domain/finishing';
import { DISTANCE_BANDS, RACE_CATEGORIES, RACE_SORTS, WINDOW_STATUSES } from '@domain/vocabulary';
import { publish } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, found, idsAt } = browsing(context);
const [NOW, TODAY] = [Date.parse(TEST_NOW), TEST_NOW.slice(0, 10)];
const RACES = inventRaces({ count: 300, today: TODAY, seed: 7 });

beforeAll(() => publish(context, { races: RACES }));

const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(undefined), weight: 3 });
const someOf = (values) => sometimes(fc.subarray([...values], { minLength: 1 }));
const oneOf = (values) => sometimes(fc.constantFrom(...values));

const queries = fc.record({
  prefecture: someOf(Array.from({ length: 47 }, (_, index) => index + 1)),
  dateFrom: oneOf(['2026-03-01', '2026-06-14', '2026-10-04']),
  distance: someOf(DISTANCE_BANDS),
  category: someOf(RACE_CATEGORIES),
  status: someOf(WINDOW_STATUSES),
  minRating: oneOf([3.5, 4, 4.2]),
  startTo: oneOf(['08:00', '09:00', '10:00']),
  minTimeLimit: oneOf([90, 180, 360]),
  feeMax: oneOf([3000, 6000, 12_000]),
  pace: sometimes(fc.integer({ min: 330, max: 640 })),
  startDelay: fc.integer({ min: 0, max: 40 }),
  sort: fc.constantFrom(...RACE_SORTS),
  limit: fc.integer({ min: 15, max: 100 }),
});

const asParams = (query) =>
  new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));

const atLeast = (value, bound) => bound === undefined || (value !== null && value >= bound);
const atMost = (value, bound) => bound === undefined || (value !== null && value <= bound);
const among = (value, list) => list?.includes(value) ?? true;

const distancesMeeting = (race, query) =>
  race.distances.filter(
    (distance) =>
      among(distanceBand(distance.distanceKm), query.distance) &&
      atMost(distance.startTime, query.startTo) &&
      atLeast(distance.timeLimitMin, query.minTimeLimit) &&
      atMost(distance.feeYen, query.feeMax) &&
      (!query.pace ||
        finishOutlook(distance, { paceSec: query.pace, startDelayMin: query.startDelay })?.canFinish),
  );

const meets = (race, query) =>
  among(race.prefectureCode, query.prefecture) &&
  race.raceDate >= (query.dateFrom ?? TODAY) &&
  among(race.category, query.category) &&
  among(
    roundStatus({ opensAt: race.entryOpensAt ?? null, closesAt: race.entryClosesAt ?? null }, NOW),
    query.status,
  ) &&
  atLeast(race.ratingAvg, query.minRating) &&
  distancesMeeting(race, query).length > 0;

function sortKey(race, query) {
  const ifAhead = (instant) => (Date.parse(instant) >= NOW ? Date.parse(instant) : Infinity);
  const dayAndPrefecture = `${race.raceDate} ${String(race.prefectureCode).padStart(2, '0')}`;
  const rank = ['open', 'opening_soon', 'unannounced', 'closed'].indexOf(
    roundStatus({ opensAt: race.entryOpensAt ?? null, closesAt: race.entryClosesAt ?? null }, NOW),
  );
  return {
    status: `${rank} ${dayAndPrefecture}`,
    date: dayAndPrefecture,
    closing: ifAhead(race.entryClosesAt),
    opening: ifAhead(race.entryOpensAt),
    fee: Math.min(...distancesMeeting(race, query).map(({ feeYen }) => feeYen ?? Infinity)),
    rating: -(race.ratingAvg ?? -Infinity),
  }[query.sort];
}

test('the pages hold each matching race once, in order, and the total is exact', () =>
  fc.assert(
    fc.asyncProperty(queries, async (query) => {
      const path = `/races?${asParams(query)}`;
      const expected = new Map(RACES.filter((race) => meets(race, query)).map((race) => [race.id, race]));
      const ids = await idsAt(path);
      expect(ids.toSorted()).toEqual([...expected.keys()].sort());
      expect((await get(path)).total).toBe(expected.size);
      const keys = ids.map((id) => sortKey(expected.get(id), query));
      expect(keys).toEqual(keys.toSorted((a, b) => (a < b ? -1 : Number(a > b))));
    }),
    { seed: 20_260_501, numRuns: 80 },
  ));

test('filters mean the same among the few races that a keyword finds', () =>
  fc.assert(
    fc.asyncProperty(queries, fc.constantFrom(...RACES), async (query, { town }) => {
      const [keyword, filters] = [`q=${encodeURIComponent(town)}`, asParams(query)];
      const named = await idsAt(`/races?dateFrom=2020-01-01&${keyword}`);
      const expected = RACES.filter((race) => named.includes(race.id) && meets(race, query));
      expect(await found(`/races?${keyword}&${filters}`)).toEqual(expected.map(({ id }) => id).sort());
    }),
    { seed: 20_260_501, numRuns: 80 },
  ));

test('any part of a name or of its reading finds the race exactly', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...RACES),
      fc.boolean(),
      fc.nat(),
      fc.nat(),
      async (race, asRead, from, extra) => {
        const text = asRead ? race.reading : race.name.replace(/第\d+回 |\d+/g, ' ');
        const start = from % text.length;
        const keyword = text.slice(start, start + 1 + (extra % 12));
        fc.pre(/^[^ ーァィゥェォャュョぁぃぅぇぉゃゅょ・&]/.test(keyword));
        const path = `/races?dateFrom=2020-01-01&prefecture=${race.prefectureCode}&q=${encodeURIComponent(keyword)}`;
        const { items, approximate } = await get(path);
        expect(approximate ? [] : items.map(({ id }) => id), `${keyword} in ${text}`).toContain(race.id);
      },
    ),
    { seed: 20_260_501, numRuns: 300 },
  ));

test('no keyword makes the server fail', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({
        unit: fc.oneof(
          fc.string({ unit: 'binary', maxLength: 1 }),
          fc.constantFrom(...'ーッヶ々ゝ第回十𠮷の山anh0.、'),
        ),
        maxLength: 50,
      }),
      async (keyword) => {
        const { status } = await context.api(`GET /races?q=${encodeURIComponent(keyword)}`);
        expect(status).toBe(keyword.includes('\0') ? 400 : 200);
      },
    ),
    { seed: 20_260_501, numRuns: 200 },
  ));
