import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { ANSWERS, entering } from '../entries/support';
import { importing, places, sheet } from '../imports/support';
import { aDistance, aRace, publish } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { editorAt, postTargets } from './editor';
import { FAMILY, raceDayAt } from './raceDaySupport';

const context = siteUnderTest();
const editor = editorAt(context);
const { entered, freeRace, preview } = raceDayAt(context, editor);
const { load, get } = importing(context);
afterEach(() => context.clock.freeze(TEST_NOW));

const SOON = { raceDate: '2026-05-03', entryClosesAt: '2026-05-02T00:00:00.000Z' };
const runIt = () => context.clock.freeze('2026-05-03T16:00:00+09:00');
const recordsOf = async (as) => (await get('/me/records', as)).items;
const earnedBy = async (as) => (await get('/me/badges', as)).items.filter(({ earnedAt }) => earnedAt);

describe("a timing company's file", () => {
  test('gives records with ranks and splits by bib, and they can be listed and removed', async () => {
    const race = await freeRace(SOON);
    const [finisher, dropOut, absentee] = [await entered(race), await entered(race), await entered(race)];
    const file = [
      '第1回 みなと潮風マラソン 記録一覧',
      '総合順位,ナンバー,氏名,記録,ネットタイム,5km,5km Lap,10km,中間点,Goal',
      '12位,０００１,山田,3:35:20,3:33:01,25:00,25:00,-,1:46:00,3:35:20',
      ',2,佐藤,DNF,,30:00,30:00,,,',
      ',3,鈴木,DNS,,,,,,',
      '1,9001,招待選手,記録なし?,,,,,,',
    ];
    expect((await preview('results', race.id, ...file)).text).toContain('not run until 2026-05-03');

    runIt();
    const shown = await preview('results', race.id, ...file);
    expect(shown.text).toContain('New 2 Changed 0 Unchanged 0 Match no entrant 1 Errors 0');
    await editor.post(shown.url);
    const splits = [
      { km: 5, timeSec: 1500 },
      { km: 21.0975, timeSec: 6360 },
      { km: 42.195, timeSec: 12_920 },
    ];
    expect(await recordsOf(finisher.as)).toMatchObject([
      { rank: 12, grossTimeSec: 12_920, netTimeSec: 12_781, splits, finished: true },
    ]);
    expect(await recordsOf(dropOut.as)).toMatchObject([{ finished: false, rank: null, splits: [{ km: 5 }] }]);
    expect(await recordsOf(absentee.as)).toEqual([]);
    expect(await load('results', sheet(...file), { raceId: race.id })).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
    });

    const listed = await editor.get(`/office/races/results?id=${race.id}`);
    expect(listed.text).toContain(`${finisher.as.email} 42.195km 12 3:35:20 3:33:01`);
    expect(await earnedBy(finisher.as)).not.toEqual([]);
    await editor.post(postTargets(listed).find((target) => target.includes('/remove'))!);
    expect([await recordsOf(finisher.as), await earnedBy(finisher.as)]).toEqual([[], []]);
    expect(await recordsOf(dropOut.as)).toHaveLength(1);
    await editor.post(`/office/races/results/clear?id=${race.id}`, { sure: '○' });
    expect(await recordsOf(dropOut.as)).toEqual([]);
  });

  test("makes no member's record or badge of a companion's result or a pair's", async () => {
    const distances = [
      aDistance({ feeYen: 0 }),
      aDistance({ label: 'ペア', feeYen: 0, partyMin: 2, partyMax: 2 }),
    ];
    const race = await freeRace({ ...SOON, distances });
    const parent = await entered(race, { ...FAMILY, participants: FAMILY.participants.slice(1) });
    const pair = await entered(race, { ...FAMILY, distanceId: distances[1].id });
    runIt();
    const file = sheet('Bib,Official Time', '1,4:00:00', '2,4:10:00', '3,4:10:00');
    const report = await load('results', file, { raceId: race.id });
    expect(report).toMatchObject({ created: 0, unmatched: 0, errors: [] });
    expect(report.warnings[0].message).toContain('3 rows are of companions');
    for (const { as } of [parent, pair]) expect([await recordsOf(as), await earnedBy(as)]).toEqual([[], []]);
  });

  test('keeps a result for each distance where a race allows several', async () => {
    const distances = [aDistance({ feeYen: 0 }), aDistance({ label: '10km', distanceKm: 10, feeYen: 0 })];
    const race = await freeRace({ ...SOON, distances, allowsSeveralDistances: true });
    const { as } = await entered(race);
    await entering(context).enter(as, race, { distanceId: distances[1].id, answers: ANSWERS });
    runIt();
    for (const time of ['50:00', '49:00'])
      await load('results', sheet('ゼッケン,タイム', '1,4:00:00', `2,${time}`), { raceId: race.id });
    expect((await recordsOf(as)).map(({ grossTimeSec }) => grossTimeSec).sort()).toEqual([14_400, 2940]);
  });

  test.each([
    ['No column gives the time', ['ナンバー,氏名', '1,山田']],
    ['This repeats row 2', ['ナンバー,記録', '1,4:00:00', '01,4:10:00']],
    ['not a likely time', ['ナンバー,記録', '1,3:45']],
  ])('is refused with "%s"', async (words, lines) => {
    const race = await freeRace(SOON);
    await entered(race);
    runIt();
    const { isRefused, errors } = await load('results', sheet(...lines), { raceId: race.id });
    expect([isRefused, errors[0].message]).toEqual([true, expect.stringContaining(words)]);
  });
});

describe('a sheet by address', () => {
  const HEADER = '会員メール,大会ID,距離km,完走';
  beforeAll(() =>
    publish(context, {
      races: [
        aRace({ id: 'past', raceDate: '2026-03-01' }),
        aRace({ id: 'called-off', raceDate: '2026-03-01', disruption: 'cancelled' }),
        aRace({ id: 'coming' }),
      ],
    }),
  );

  test('refuses what nobody can have run, and warns of an address that no member has', async () => {
    const rows = ['called-off,フル', 'coming,フル', 'past,10'].map((what) => `a@example.com,${what},○`);
    expect(places(await load('results', sheet(HEADER, ...rows)))).toEqual([
      '2 大会ID',
      '3 大会ID',
      '4 距離km',
    ]);

    const { email } = await context.member();
    const report = await load(
      'results',
      sheet(HEADER, `${email},past,42.2,○`, 'slip@exmaple.com,past,フル,○'),
    );
    expect(report).toMatchObject({ created: 2, warnings: [{ row: 3, column: '会員メール' }] });
  });

  test.each([
    ['スプリット', '5km 0:25:00; 10km -; 15km --:--:--; 20km 1:40:00', [5, 20]],
    ['スプリット', '5K 25:00、10 km 50:10(25:10)', [5, 10]],
    ['スプリット', '中間点 1:46:00; Goal 3:35:20', [21.0975, 42.195]],
    ['5K,10km地点,Half,Full Name', '25:00,0:00:00,1:46:00,Taro', [5, 21.0975]],
  ])('reads the splits in %s: %s', async (headers, cells, lengths) => {
    const member = await context.member();
    const file = sheet(`${HEADER},Official Time,${headers}`, `${member.email},past,フル,○,3:35:20,${cells}`);
    expect((await load('results', file)).errors).toEqual([]);
    expect(await recordsOf(member)).toMatchObject([
      { grossTimeSec: 12_920, splits: lengths.map((km) => ({ km })) },
    ]);
  });
});
