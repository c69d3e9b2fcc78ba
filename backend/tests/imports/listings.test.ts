import { describe, expect, test } from 'vitest';
import { entering } from '../entries/support';
import { aRace, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { importing, places, sheet } from './support';

const context = siteUnderTest();
const { load, get } = importing(context);
const { entered, openEvent } = entering(context);

describe('events', () => {
  test('come from our own columns', async () => {
    const file = sheet(
      'イベントID,イベント名,開始日,開始時刻,都道府県,種別,参加料,支払方法,最速ペース,最遅ペース,レベル,更衣室,雨天時',
      'night,ゆっくり夜ラン,2026/5/21,午後7時,東京,練習会,"1,000円",当日払い,7:00,8:00,初心者,あり,小雨決行',
    );
    await load('events', file);
    expect((await get('/events?pace=450&prefecture=13')).items).toMatchObject([
      {
        id: 'night',
        type: 'practice',
        startTime: '19:00',
        payment: 'at_venue',
        level: 'beginner',
        changingRoom: true,
        lockers: null,
        rainPolicy: 'light_rain',
      },
    ]);
  });

  const municipal = (...rows: string[]) =>
    sheet(
      'NO,都道府県コード又は市区町村コード,名称,概要,説明,イベント種類,開始日,開始時刻,住所都道府県,主催団体,定員,料金(基本),申込期限日,申込期限時刻',
      ...rows,
    );

  test('have no cap where a cut-down municipal list gives 0', async () => {
    await load(
      'events',
      sheet('イベントID,名称,開始日,住所都道府県,定員', 'walk,健康ウォーク,2026-06-01,千葉県,0'),
    );
    expect((await get('/events/walk')).capacity).toBeNull();
  });

  test('come from municipal lists, whose numbers repeat between publishers', async () => {
    const first = await load(
      'events',
      municipal(
        '0001,082015,湖畔ウォーク,一周します,,健康・福祉、スポーツ,2026-06-07,,茨城県,市,0,,2026-06-01,17:00',
      ),
    );
    expect(first).toMatchObject({
      created: 1,
      unusedColumns: ['NO', 'イベント種類'],
    });
    expect(await get(`/events/${first.changes[0].id}`)).toMatchObject({
      description: '一周します',
      capacity: null,
      feeYen: null,
      startTime: null,
      applicationDeadline: '2026-06-01T08:00:00.000Z',
    });
    const second = await load(
      'events',
      municipal('0001,,親子体操,,,,2026-06-07,,栃木県,,20,0,,', '0002,,桜まつり,,,,,,栃木県,,,,,'),
      { skipInvalid: true },
    );
    expect(second).toMatchObject({ created: 1, updated: 0, errors: [{ row: 3, column: '開始日' }] });
  });

  test('of one name and day are told apart by their times', async () => {
    const twice = (fee: number) =>
      sheet(
        'イベント名,開始日,都道府県,開始時刻,参加料',
        '走り方教室,2026-06-06,大阪,10:00,500',
        `走り方教室,2026-06-06,大阪,14:00,${fee}`,
      );
    expect(await load('events', twice(500))).toMatchObject({ created: 2 });
    expect(await load('events', twice(800))).toMatchObject({ created: 0, updated: 1, unchanged: 1 });
  });

  test.each([
    ['終了日', '2026-06-05'],
    ['終了時刻', '9:00'],
    ['申込締切', '2026-06-07'],
    ['最遅ペース', '5:00'],
    ['支払方法', '無料'],
    ['対象大会ID', 'nowhere'],
    ['コースID', 'nowhere'],
    ['公式サイト', 'javascript:alert(1)'],
  ])('refuse %s %s', async (header, text) => {
    const file = sheet(
      `イベント名,開始日,都道府県,開始時刻,参加料,最速ペース,${header}`,
      `朝練,2026-06-06,大阪,10:00,500,6:00,${text}`,
    );
    expect(places(await load('events', file))).toEqual([`2 ${header}`]);
  });

  test('keep a place for everybody who applied', async () => {
    const event = await openEvent({ capacity: null });
    await entered(event);
    expect(places(await load('events', sheet('イベントID,定員', `${event.id},0`)))).toEqual(['2 定員']);
  });
});

test('courses keep unknown apart from no', async () => {
  await load(
    'courses',
    sheet(
      'コースID,コース名,都道府県,距離km,累積標高,おすすめ,形状,信号の数,トイレ,シャワー,ロッカー,テーマ,道順',
      'moat,お堀一周,大阪,3.5km,20m,○,周回,なし,○,×,,お城、ナイトラン,"門を出る\n右へ、堀沿いに"',
    ),
  );
  expect(await get('/courses/moat')).toMatchObject({
    featured: true,
    elevationGainM: 20,
    shape: 'loop',
    trafficSignals: 0,
    toilets: true,
    showers: false,
    lockers: null,
    themes: ['castle', 'night'],
    directions: ['門を出る', '右へ、堀沿いに'],
  });
});

test('a listing given twice is refused', async () => {
  const file = sheet(
    'チームID,チーム名,都道府県',
    't1,朝ラン会,東京',
    't1,夜ラン会,東京',
    ',走友会,千葉',
    ',走友会,千葉県',
  );
  expect(places(await load('teams', file))).toEqual(['3 チームID', '5 チーム名']);
});

test('articles and picks reach the feed, and point only to what exists', async () => {
  await publish(context, { races: [aRace({ id: 'harbour' })] });
  await load(
    'articles',
    sheet(
      '記事ID,タイトル,URL,タグ,関連大会ID',
      'gear,持ち物,https://magazine.example/gear,初心者、準備,harbour',
    ),
  );
  const picks = (...rows: string[]) => sheet('おすすめID,タイトル,対象の種類,対象ID', ...rows);
  expect(
    places(
      await load(
        'picks',
        picks('p,海沿い,イベント,harbour', 'gear,重複,大会,harbour', 'q,空,,', 'r,半端,,harbour'),
      ),
    ),
  ).toEqual(['2 対象ID', '3 おすすめID', '4 URL', '5 対象の種類']);
  await load('picks', picks('p,海沿い,大会,harbour'));
  expect(await get('/feed')).toMatchObject({
    articles: [{ id: 'gear', tags: ['初心者', '準備'], races: [{ id: 'harbour' }] }],
    picks: [{ id: 'p', race: { id: 'harbour' } }],
  });
});
