import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isoInstant } from '@domain/time';
import { COURSE_THEMES, EVENT_LEVELS, RACE_CATEGORIES } from '@domain/vocabulary';
import { articles, courses, events, raceDistances, races, teams } from '@backend/db/tables/catalogue';
import { meansUnknown } from '@backend/services/listings/cells/cellType';
import { exportSheet, templateSheet } from '@backend/imports/exportSheet';
import { SHEET_NAMES } from '@backend/services/listings/allSheets';
import { aTeam, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { importing } from './support';

const context = siteUnderTest();
const { load } = importing(context);

const AWKWARD = [
  '=1+1',
  "'",
  '"',
  ',',
  '\\',
  '-',
  '@',
  '+',
  '<b>',
  '&amp;',
  '_x000D_',
  '007',
  '髙',
  '𠮷',
  'ﾊｰﾌ',
  '１',
  '〜',
  '👟',
  ' ',
  '走',
];
const textOf = (...more: string[]) =>
  fc
    .string({ unit: fc.constantFrom(...AWKWARD, ...more), minLength: 1, maxLength: 6 })
    .filter((text) => text.trim() === text && !meansUnknown(text));
const [name, prose] = [textOf(';'), textOf(';', '\n', '\t')];
const maybe = (value) => fc.option(value, { freq: 3 });
const whole = (max: number, min = 0) => fc.integer({ min, max });
const km = whole(9_999_999, 1).map((units) => units / 10_000);
const day = (year: number) => whole(364).map((days) => isoInstant(Date.UTC(year, 0, 1 + days)).slice(0, 10));
const time = whole(1439).map((minute) => isoInstant(minute * 60_000).slice(11, 16));
const instant = (year: number) =>
  fc
    .tuple(day(year), fc.oneof(fc.constantFrom(0, -1, 60_000), whole(86_400_000)))
    .map(([date, ms]) => isoInstant(Date.parse(`${date}T00:00+09:00`) + ms));
const listed = {
  reading: maybe(name),
  aliases: fc.uniqueArray(
    textOf().filter((text) => !text.includes(';')),
    { maxLength: 2 },
  ),
  withdrawn: fc.boolean(),
};
const placed = { ...listed, prefectureCode: whole(47, 1), town: maybe(name) };

const distance = fc.record({
  label: name,
  distanceKm: km,
  feeYen: maybe(whole(50_000)),
  timeLimitMin: maybe(whole(4000, 1000)),
  startTime: maybe(time),
  capacity: maybe(whole(40_000)),
});

const LISTINGS = {
  races: fc.record({
    ...placed,
    name,
    raceDate: day(2028),
    entryOpensAt: maybe(instant(2024)),
    entryClosesAt: maybe(instant(2026)),
    category: fc.constantFrom(...RACE_CATEGORIES),
    ratingAvg: maybe(whole(50, 10).map((tenths) => tenths / 10)),
    description: maybe(prose),
    distances: fc.uniqueArray(distance, { maxLength: 3, selector: ({ label }) => label }),
  }),
  events: fc.record({
    ...placed,
    title: name,
    startDate: day(2028),
    startTime: maybe(time),
    applicationDeadline: maybe(instant(2026)),
    level: maybe(fc.constantFrom(...EVENT_LEVELS)),
    slowestPaceSec: maybe(whole(1800, 120)),
    lockers: maybe(fc.boolean()),
    capacity: maybe(whole(3)),
  }),
  courses: fc.record({
    ...placed,
    name,
    distanceKm: km,
    profile: maybe(
      fc.array(
        whole(9000, -40).map((tenths) => tenths / 10),
        { minLength: 2 },
      ),
    ),
    themes: fc.subarray([...COURSE_THEMES]),
    directions: fc.array(name, { maxLength: 3 }),
  }),
  teams: fc.record({ ...placed, name, intro: maybe(prose) }),
  articles: fc.record({ ...listed, title: name, body: prose, publishedAt: instant(2026) }),
};

const TABLES = [raceDistances, races, events, courses, teams, articles];
const everything = () =>
  Promise.all(TABLES.map((table) => context.site.db.select().from(table).orderBy(table.id)));
async function empty() {
  for (const table of TABLES) await context.site.db.delete(table);
}

const withIds = (listings) =>
  listings.map((listing, index) => ({
    ...listing,
    id: `0${index}`,
    distances: listing.distances?.map((distance, position) => ({ ...distance, id: `${index}-${position}` })),
  }));

const CASES = Object.keys(LISTINGS).flatMap((kind) => ['csv', 'xlsx'].map((format) => [kind, format]));

test.each(CASES)(
  '%s exported as %s import back unchanged, and rebuild an empty site',
  async (kind, format) => {
    const property = fc.asyncProperty(
      fc.array(LISTINGS[kind], { minLength: 15, maxLength: 25 }),
      async (listings) => {
        await empty();
        await publish(context, { [kind]: withIds(listings) });
        const before = await everything();
        const file = await exportSheet(context.site, kind, format);
        expect(await load(kind, file)).toMatchObject({
          errors: [],
          changes: [],
          unchanged: listings.length,
          unusedColumns: [],
        });
        await empty();
        await load(kind, file);
        expect(await everything()).toEqual(before);
      },
    );
    await fc.assert(property, { seed: 8, numRuns: 3, endOnFailure: true });
  },
);

test('an export opens in Japanese Excel with its formulas as text', async () => {
  await empty();
  await publish(context, { teams: [aTeam({ name: '=1+1', intro: '@home' })] });
  const file = await exportSheet(context.site, 'teams', 'csv');
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(file, { bom: true, columns: true })).toMatchObject([{ チーム名: "'=1+1", 紹介: "'@home" }]);
});

test.each(SHEET_NAMES)('the template of %s has only columns that are read', async (kind) => {
  expect(await load(kind, await templateSheet(kind, 'xlsx'))).toMatchObject({
    errors: [],
    unusedColumns: [],
  });
});
