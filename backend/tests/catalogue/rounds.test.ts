import { beforeEach, describe, expect, test } from 'vitest';
import { aDistance, aDivision, aQuestion, aRace, aRound } from '../listings';
import { TEST_NOW, siteUnderTest } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, found, idsAt, listOnly } = browsing(context);
const at = (day: string, time = '10:00') => new Date(`2026-${day}T${time}+09:00`).toISOString();
const goTo = (day: string) => context.clock.freeze(at(day, '12:00'));
const during = (opens: string, closes: string) => ({ opensAt: at(opens), closesAt: at(closes) });
const feedIds = async (section: string) => (await get('/feed'))[section].map(({ id }) => id);

beforeEach(() => context.clock.freeze(TEST_NOW));

test('a race without rounds has one, made from its own window', async () => {
  const race = aRace();
  await listOnly({ races: [race] });
  expect((await get(`/races/${race.id}`)).rounds).toMatchObject([
    { method: 'first_come', status: 'open', opensAt: race.entryOpensAt, closesAt: race.entryClosesAt },
  ]);
});

test('the status, the filters and the feed follow the rounds as time passes', async () => {
  const rounds = [
    aRound({ label: '県民枠', eligibility: '県内にお住まいの方', ...during('04-28', '05-05') }),
    aRound({ label: '一般枠', method: 'lottery', ...during('05-10', '05-30'), resultAt: at('06-10') }),
    aRound({ label: '追加募集', ...during('07-01', '07-20') }),
  ];
  await listOnly({ races: [aRace({ id: 'city', rounds })] });

  expect(await get('/races/city')).toMatchObject({ status: 'open', entryClosesAt: at('05-05') });
  expect([await feedIds('openingSoon'), await feedIds('closingSoon')]).toEqual([['city'], ['city']]);
  expect(await found('/races?method=lottery')).toEqual(['city']);
  expect(await found('/races?method=lottery&status=open')).toEqual([]);

  goTo('05-07');
  expect(await get('/races/city')).toMatchObject({ status: 'opening_soon', entryOpensAt: at('05-10') });
  expect(await found('/races?status=open')).toEqual([]);

  goTo('05-20');
  expect(await found('/races?method=lottery&status=open')).toEqual(['city']);
  expect(await found('/races?method=first_come&status=open')).toEqual([]);

  goTo('07-02');
  expect(await found('/races?method=lottery')).toEqual([]);
  expect(await found('/races?method=first_come&status=open')).toEqual(['city']);

  goTo('08-01');
  const over = await get('/races/city');
  expect(over).toMatchObject({ status: 'closed', entryClosesAt: at('07-20'), changeDeadline: at('08-03') });
});

test("under a distance filter only that distance's rounds count", async () => {
  const [full, half] = [aDistance(), aDistance({ label: 'ハーフ', distanceKm: 21.0975 })];
  const rounds = [
    aRound({ distanceIds: [full.id], ...during('04-01', '05-03') }),
    aRound({ distanceIds: [half.id], method: 'lottery', ...during('06-01', '06-30') }),
  ];
  const plainHalf = aRace({
    id: 'plain',
    raceDate: '2026-12-01',
    distances: [aDistance({ distanceKm: 21 })],
  });
  await listOnly({ races: [aRace({ id: 'split', distances: [full, half], rounds }), plainHalf] });

  expect(await found('/races?distance=full&status=open')).toEqual(['split']);
  expect(await found('/races?distance=half&status=open')).toEqual(['plain']);
  expect(await found('/races?distance=full&method=lottery')).toEqual([]);
  expect(await found('/races?distance=half&soon=closing')).toEqual([]);
  expect(await idsAt('/races?sort=status')).toEqual(['split', 'plain']);
  expect((await get('/races?distance=half&sort=status')).items).toMatchObject([
    { id: 'plain' },
    { id: 'split', status: 'opening_soon', entryOpensAt: at('06-01') },
  ]);
});

test('one known end says that entry is over or still to come, and a closing alone is in Closing soon', async () => {
  await listOnly({
    races: [
      aRace({ id: 'closing', entryOpensAt: null, entryClosesAt: at('05-05') }),
      aRace({ id: 'opening', entryOpensAt: at('05-05'), entryClosesAt: null }),
      aRace({ id: 'until-full', entryClosesAt: null, closesWhenFull: true }),
    ],
  });
  expect([await feedIds('openingSoon'), await feedIds('closingSoon')]).toEqual([['opening'], ['closing']]);
  goTo('10-31');
  expect(await found('/races?status=closed')).toEqual(['closing']);
  expect(await found('/races?status=unannounced')).toEqual(['opening']);
  expect(await found('/races?status=open')).toEqual(['until-full']);
  goTo('11-01');
  expect(await found('/races?status=open')).toEqual([]);
});

describe('the fee of a race', () => {
  test("is never a child's", async () => {
    const divisions = [aDivision({ label: '小学生', maxAge: 12, feeYen: 1000 }), aDivision({ feeYen: 4000 })];
    const dash = () => aDistance({ label: '小学生の部', distanceKm: 2, feeYen: 500 });
    await listOnly({
      races: [
        aRace({ id: 'divided', distances: [aDistance({ distanceKm: 5, feeYen: 1000, divisions })] }),
        aRace({ id: 'with-dash', distances: [aDistance({ feeYen: 3000 }), dash()] }),
        aRace({ id: 'for-children', distances: [dash()] }),
      ],
    });
    expect(await found('/races?feeMax=2000')).toEqual(['for-children']);
    const { items } = await get('/races?sort=fee');
    expect(items.map(({ id, distances }) => [id, distances[0].feeYen])).toEqual([
      ['for-children', 500],
      ['with-dash', 3000],
      ['divided', 4000],
    ]);
  });

  test('is that of the round that anybody can enter now', async () => {
    const rounds = [
      aRound({ label: '町民枠', eligibility: '町民', feeYen: 2000 }),
      aRound({ label: '早割', feeYen: 9000, ...during('04-01', '05-10') }),
      aRound({ label: '通常', ...during('05-11', '06-30') }),
    ];
    await listOnly({ races: [aRace({ id: 'early', rounds })] });
    expect(await found('/races?feeMax=5000')).toEqual([]);
    expect((await get('/races?feeMax=10000')).items).toMatchObject([{ distances: [{ feeYen: 9000 }] }]);
    goTo('05-12');
    expect(await found('/races?feeMax=10000')).toEqual([]);
  });
});

test('the detail has the divisions, the parties and the questions', async () => {
  const relay = aDistance({
    distanceKm: null,
    timeLimitMin: 240,
    partyMin: 4,
    partyMax: 10,
    feeUnit: 'party',
  });
  const distances = [relay, aDistance({ divisions: [aDivision({ label: '女子', sex: 'female' })] })];
  await listOnly({ races: [aRace({ id: 'relay', distances, questions: [aQuestion()], givesShirt: false })] });
  expect(await get('/races/relay')).toMatchObject({
    givesShirt: false,
    distances: [{ distanceKm: null, partyMin: 4, partyMax: 10 }, { divisions: [{ label: '女子' }] }],
    questions: [{ id: 'parking', options: [{ feeYen: 1000, stockLeft: 10 }] }],
  });
});

test('places left are never given for a lottery, and follow a quota and a stock', async () => {
  const distance = aDistance({ capacity: 10 });
  const rounds = [aRound({ quota: 2 }), aRound({ label: '二次', ...during('08-01', '08-10') })];
  await listOnly({
    races: [
      aRace({ id: 'drawn', rounds: [aRound({ method: 'lottery' })] }),
      aRace({ id: 'quota', distances: [distance], rounds, questions: [aQuestion()] }),
    ],
  });
  expect((await get('/races?method=lottery')).items).toMatchObject([{ distances: [{ placesLeft: null }] }]);
  expect(await get('/races/drawn')).toMatchObject({
    isFull: false,
    distances: [{ placesLeft: null }],
    rounds: [{ odds: [{ applied: 0, places: 100 }] }],
  });

  const answers = { tshirtSize: 'M', estimatedFinishMin: 240, questions: { parking: '利用する' } };
  const body = { raceId: 'quota', distanceId: distance.id, answers, agreedToTerms: true };
  expect((await context.api('POST /entries', { as: await context.member(), body })).status).toBe(201);
  expect(await get('/races/quota')).toMatchObject({
    distances: [{ placesLeft: 1 }],
    rounds: [{ placesLeft: { [distance.id]: 1 } }, { placesLeft: { [distance.id]: 8 } }],
    questions: [{ options: [{ stockLeft: 9 }] }],
  });
});

test("the calendar holds each round's ends and a draw, and takes whole days where no start is known", async () => {
  const rounds = [
    aRound({ label: '先行', ...during('04-01', '04-10') }),
    aRound({ label: '一般', method: 'lottery', ...during('05-01', '05-10'), resultAt: at('05-20') }),
  ];
  const distances = [aDistance({ startTime: null }), aDistance({ date: '2026-11-02' })];
  await listOnly({ races: [aRace({ id: 'ics', name: '港ラン', rounds, distances })] });
  const lines = (await context.api('GET /races/ics/calendar.ics?lang=ja')).body.split('\r\n');
  expect(lines).toContain('DTEND;VALUE=DATE:20261103');
  expect(lines.filter((line) => line.startsWith('SUMMARY:')).map((line) => line.slice(8))).toEqual([
    '港ラン',
    '受付開始: 港ラン 先行',
    '申込締切: 港ラン 先行',
    '受付開始: 港ラン 一般',
    '申込締切: 港ラン 一般',
    '抽選結果: 港ラン 一般',
  ]);
});
