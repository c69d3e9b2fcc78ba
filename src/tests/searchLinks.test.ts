import { courseQuerySchema } from '@domain/schemas/course';
import { eventQuerySchema } from '@domain/schemas/event';
import { raceQuerySchema } from '@domain/schemas/race';
import { placeQuery } from '@domain/schemas/search';
import { LANGUAGES, SEARCH_KINDS } from '@domain/vocabulary';
import fc from 'fast-check';
import { translator } from '@/i18n';
import { FORMATS } from '@/i18n/formats';
import { destinationOf, pathTo } from '@/services/links';
import type { Criteria } from '@/utils/search/filter';
import { SEARCH_FORMS } from '@/utils/search/searchForms';
import { readOnScale, SCALES } from '@/utils/search/scales';
import { activeChips, apiQueryOf, filtersSetIn, readSearch } from '@/utils/search/search';

const SCHEMAS = {
  races: raceQuerySchema,
  events: eventQuerySchema,
  courses: courseQuerySchema,
  teams: placeQuery,
};
const TODAY = '2026-05-01';
const MINE = { paceSecPerKm: 450, startDelayMin: 10 };
const WORDINGS = LANGUAGES.map((language) => ({
  t: translator.getFixedT(language),
  format: FORMATS[language],
  language,
  today: TODAY,
}));

const anyValue = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 120 }),
  fc.integer({ min: -5, max: 2000 }).map(String),
  fc.constantFrom(
    ...['true', 'false', 'weekend', 'half,full,half', 'open,x', 'loop', 'showers,water', 'fee', '13,0,48,27'],
    ...[
      '2026-02-30',
      '2026-13-01',
      '0000-01-01',
      '2026-06-01',
      '24:00',
      '09:30',
      '1e9',
      '4.5',
      '1,5',
      '\0',
      'a\uD83C',
    ],
    ...['constructor', '東京 & 10%+#?'],
  ),
);

describe.each(SEARCH_KINDS)('%s', (kind) => {
  const params = ['q', 'sort', 'cursor', ...SEARCH_FORMS[kind].filters.flatMap((filter) => filter.params)];
  const anySearch = fc
    .record(Object.fromEntries(params.map((param) => [param, anyValue])), { requiredKeys: [] })
    .map((given) => readSearch({ ...given, kind }, MINE));
  const holds = (check: (search: ReturnType<typeof readSearch>) => void) =>
    fc.assert(fc.property(anySearch, check), { seed: 7, numRuns: 200 });

  test('every parameter of the API has a filter', () => {
    expect(params).toEqual(
      expect.arrayContaining(Object.keys(SCHEMAS[kind].shape).filter((key) => key !== 'limit')),
    );
  });

  test('whatever a link says, the API takes the query', () =>
    holds((search) =>
      expect(SCHEMAS[kind].strict().safeParse(apiQueryOf(search, TODAY)).error).toBeUndefined(),
    ));

  test('a search comes back the same from its link', () =>
    holds((search) =>
      expect(readSearch(destinationOf(pathTo('Search', search))[1] as Criteria, MINE)).toEqual(search),
    ));

  test('removing the chips one by one leaves no filter', () =>
    holds((search) => {
      let left = search;
      for (let chips = activeChips(left, WORDINGS[0]!).length; chips > 0; chips -= 1) {
        left = readSearch({ ...left, ...activeChips(left, WORDINGS[0]!)[0]!.removal }, MINE);
      }
      expect(filtersSetIn(left)).toEqual([]);
    }));

  test('each option survives the link and makes one chip, with a name of its own', () => {
    const options = SEARCH_FORMS[kind].filters.flatMap((filter) =>
      'options' in filter ? filter.options : 'option' in filter ? [filter.option] : [],
    );
    for (const wording of WORDINGS) {
      const labels = options.flatMap((option) =>
        activeChips(readSearch({ kind, ...option.toggle({}) }, MINE), wording).map(({ label }) => label),
      );
      expect(new Set(labels).size).toBe(options.length);
    }
  });
});

test.each([
  ['５，０００円', '5000'],
  ['￥3000', '3000'],
  [' 0 ', '0'],
  ['1,5', undefined],
  ['-1', undefined],
  ['1.5', undefined],
  ['999999999999', undefined],
])('the fee %p reads as %p', (typed, read) => expect(readOnScale(SCALES.yen, typed)).toBe(read));

test.each([
  ['かなz', 'かな'],
  ['東京 ｍ', '東京'],
  ['あおぞら10k', 'あおぞら10k'],
  ['kanazawa', 'kanazawa'],
])('the keyword %p is searched as %p', (q, searched) => {
  expect(apiQueryOf({ kind: 'races', q }, TODAY).q).toBe(searched);
});
