import { beforeAll, describe, expect, test } from 'vitest';
import { PREFECTURES } from '@domain/prefectures';
import { aCourse, aRace, aTeam, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { EXACT_CASES, NAMED_RACES, NEAR_CASES } from './spellingCases';
import { browsing } from './support';

const context = siteUnderTest();
const { get, idsAt } = browsing(context);
const searchFor = (keyword: string, kind = 'races') =>
  get(`/${kind}?limit=100&q=${encodeURIComponent(keyword)}`);
const idsOf = ({ items }) => items.map(({ id }) => id);

beforeAll(() =>
  publish(context, {
    races: NAMED_RACES.map(([id, name, prefectureCode, town, more]) =>
      aRace({ id, name, prefectureCode, town, distances: [], ...more }),
    ),
    teams: PREFECTURES.map(({ code }) => aTeam({ id: `team-${code}`, prefectureCode: code })),
  }),
);

describe.each(Object.entries(EXACT_CASES))('%s', (_kind, cases) => {
  test.each(cases)('%s puts %s first', async (keyword, first, ...unwanted) => {
    const page = await searchFor(keyword);
    expect({ first: page.items[0]?.id, approximate: page.approximate }).toEqual({ first });
    expect(idsOf(page).filter((id) => unwanted.includes(id))).toEqual([]);
  });
});

test.each(NEAR_CASES)('%s is a near spelling of %s', async (keyword, first) => {
  const page = await searchFor(keyword);
  expect({ first: page.items[0]?.id, approximate: page.approximate }).toEqual({ first, approximate: true });
});

test.each(['高松マラソン', 'zzzz', '存在しない大会', '★', '%', '.*', '\\'])(
  '%s finds nothing',
  async (keyword) => {
    expect((await searchFor(keyword)).items).toEqual([]);
  },
);

test('every beginning of every name finds its race exactly, as it is typed', async () => {
  for (const [id, name] of NAMED_RACES.filter((_, index) => index % 3 === 0)) {
    for (let length = 1; length <= name.length; length += 1) {
      // ヴィ is typed in one go.
      if (name[length - 1] === 'ヴ') continue;
      const page = await searchFor(name.slice(0, length));
      expect.soft(page.approximate ? [] : idsOf(page), name.slice(0, length)).toContain(id);
    }
  }
});

test('every prefecture is found by its name, its reading and its English name', async () => {
  for (const { code, ja, kana, en } of PREFECTURES) {
    for (const keyword of [ja, kana, en]) {
      expect.soft(idsOf(await searchFor(keyword, 'teams')), keyword).toEqual([`team-${code}`]);
    }
  }
});

test.each([
  [
    ['九州', 'きゅうしゅう', 'kyushu'],
    [40, 41, 42, 43, 44, 45, 46],
  ],
  [
    ['関西', '近畿', 'かんさい', 'kinki'],
    [25, 26, 27, 28, 29, 30],
  ],
  [
    ['北陸', 'hokuriku'],
    [15, 16, 17, 18],
  ],
  [['甲信越'], [15, 19, 20]],
  [
    ['首都圏', 'しゅとけん'],
    [11, 12, 13, 14],
  ],
])('the region %j finds its prefectures and no others', async (keywords, codes) => {
  for (const keyword of keywords) {
    expect(idsOf(await searchFor(keyword, 'teams')).sort(), keyword).toEqual(
      codes.map((code) => `team-${code}`),
    );
  }
});

test("an editor's reading takes the place of the analyser's", async () => {
  await publish(context, {
    courses: [aCourse({ id: 'read', name: '向島緑道', reading: 'むかいしまりょくどう' })],
  });
  expect(idsOf(await searchFor('むかいしま', 'courses'))).toEqual(['read']);
  expect(idsOf(await searchFor('向島', 'courses'))).toEqual(['read']);
  expect((await searchFor('むこうじま', 'courses')).items).toEqual([]);
});

test('the edition or year that is asked for comes first, and otherwise the next one', async () => {
  await publish(context, {
    races: [
      aRace({ id: 'ninth', name: '第9回 あさぎり高原ラン', raceDate: '2026-10-04' }),
      aRace({ id: 'tenth', name: '第10回 あさぎり高原ラン', raceDate: '2027-10-03' }),
    ],
  });
  expect(await idsAt('/races?q=あさぎり&limit=1')).toEqual(['ninth', 'tenth']);
  expect(await idsAt('/races?q=あさぎり2027&limit=1')).toEqual(['tenth', 'ninth']);
  expect(await idsAt('/races?q=第十回あさぎり&limit=1')).toEqual(['tenth', 'ninth']);
});
