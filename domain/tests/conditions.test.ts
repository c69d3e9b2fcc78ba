import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readConditions } from '../conditions/readConditions';

/** A Wednesday. */
const TODAY = '2026-12-09';
const MARCH = 'dateFrom=2027-03-01 dateTo=2027-03-31';
const JANUARY = 'dateFrom=2027-01-01 dateTo=2027-01-31';
const KANTO = 'prefecture=8,9,10,11,12,13,14';

function read(typed: string, kind) {
  const reading = readConditions(typed, kind, TODAY);
  const params = { ...reading?.conditions, ...(reading?.keyword && { q: reading.keyword }) };
  return Object.entries(params)
    .map((pair) => pair.join('='))
    .sort();
}

const CASES = {
  races: [
    ['3月 フルマラソン', `${MARCH} distance=full`],
    ['３月のフル', `${MARCH} distance=full`],
    ['三月にフルマラソン大会', `${MARCH} distance=full`],
    ['来月東京', `${JANUARY} prefecture=13`],
    ['来月に横浜で走れる大会', `${JANUARY} q=横浜`],
    ['来月にいがた', `${JANUARY} q=にいがた`],
    ['関東ハーフ2月', `${KANTO} distance=half dateFrom=2027-02-01 dateTo=2027-02-28`],
    ['関東', KANTO],
    ['長野マラソン2026 抽選', 'method=lottery q=長野マラソン2026'],
    ['2027年のフル', 'dateFrom=2027-01-01 dateTo=2027-12-31 distance=full'],
    ['GWのハーフ', 'dateFrom=2027-04-29 dateTo=2027-05-06 distance=half'],
    ['1〜2万円', 'feeMin=10000 feeMax=20000'],
    ['フル 7時間', 'distance=full minTimeLimit=420'],
    ['3月の大会を探しています', MARCH],
    ['トレラン 長野', 'category=trail prefecture=20'],
    ['東京か神奈川', 'prefecture=13,14'],
    ['東京都のハーフかフル', 'prefecture=13 distance=half,full'],
    ['half marathons in Osaka in March', `${MARCH} distance=half prefecture=27`],
    ['marathons next month', `${JANUARY} q=marathon`],
    ['12月', 'dateFrom=2026-12-09 dateTo=2026-12-31'],
    ['11月', 'dateFrom=2027-11-01 dateTo=2027-11-30'],
    ['2026年3月', 'dateFrom=2026-03-01 dateTo=2026-03-31'],
    ['来年12月', 'dateFrom=2027-12-01 dateTo=2027-12-31'],
    ['11月〜2月', 'dateFrom=2026-12-09 dateTo=2027-02-28'],
    ['3月から5月まで', 'dateFrom=2027-03-01 dateTo=2027-05-31'],
    ['3～5月', 'dateFrom=2027-03-01 dateTo=2027-05-31'],
    ['3月1日〜15日', 'dateFrom=2027-03-01 dateTo=2027-03-15'],
    ['3月 4月', 'dateFrom=2027-03-01 dateTo=2027-04-30'],
    ['3月か5月', 'month=2027-03,2027-05'],
    ['3月下旬', 'dateFrom=2027-03-21 dateTo=2027-03-31'],
    ['来月上旬', 'dateFrom=2027-01-01 dateTo=2027-01-10'],
    ['3/14(日)', 'dateFrom=2027-03-14 dateTo=2027-03-14'],
    ['2027-03-14', 'dateFrom=2027-03-14 dateTo=2027-03-14'],
    ['Mar 14th', 'dateFrom=2027-03-14 dateTo=2027-03-14'],
    ['14 March 2028', 'dateFrom=2028-03-14 dateTo=2028-03-14'],
    ['March 10km', `${MARCH} distance=10k`],
    ['march to may', 'dateFrom=2027-03-01 dateTo=2027-05-31'],
    ['3月以降', 'dateFrom=2027-03-01'],
    ['before March', 'dateTo=2027-02-28'],
    ['今週末', 'dateFrom=2026-12-12 dateTo=2026-12-13'],
    ['来週の土曜', 'dateFrom=2026-12-14 dateTo=2026-12-20 dayOfWeek=sat'],
    ['3か月以内', 'dateFrom=2026-12-09 dateTo=2027-03-09'],
    ['春のハーフ', 'dateFrom=2027-03-01 dateTo=2027-05-31 distance=half'],
    ['5000円以下', 'feeMax=5000'],
    ['参加費が1万5千円まで', 'feeMax=15000'],
    ['1万円未満', 'feeMax=9999'],
    ['3,000〜5,000円', 'feeMin=3000 feeMax=5000'],
    ['under ¥8,000', 'feeMax=8000'],
    ['10キロ 無料', 'distance=10k feeMax=0'],
    ['50km以上', 'distanceMin=50'],
    ['5-10km', 'distanceMin=5 distanceMax=10'],
    ['制限時間6時間半以上のフル', 'minTimeLimit=390 distance=full'],
    ['7 hour time limit', 'minTimeLimit=420'],
    ['エントリー受付中', 'status=open'],
    ['抽選なしのフル', 'method=first_come distance=full'],
    ['lottery', 'method=lottery'],
    ['トレイル以外', 'category=road,ekiden,castle,other'],
    ['キロ7分半で完走できるフル', 'pace=450 distance=full'],
    ['9時以降スタート', 'startFrom=09:00'],
    ['評価4以上', 'minRating=4'],
    ['初心者向けのハーフ', 'distance=half q=初心者'],
    ['大阪周辺のハーフ', 'withinKm=50 distance=half q=大阪'],
    ['横浜から30km以内', 'withinKm=30 q=横浜'],
    ['「フル」 3月', `${MARCH} q=「フル」`],
  ],
  events: [
    ['平日夜', 'days=weekday timeOfDay=evening'],
    ['水曜の夜 皇居', 'dayOfWeek=wed timeOfDay=evening q=皇居'],
    ['土日の朝 初心者向け練習会', 'days=holiday timeOfDay=morning level=beginner type=practice'],
    ['今夜', 'dateFrom=2026-12-09 dateTo=2026-12-09 timeOfDay=evening'],
    ['19時以降 1000円以内', 'timeOfDay=evening feeMax=1000'],
    ['6:30/km', 'pace=390'],
    ['キロ6分 20km', 'pace=360 distanceMin=16 distanceMax=24'],
    ['free beginner sessions on Saturday morning', 'feeMax=0 level=beginner dayOfWeek=sat timeOfDay=morning'],
  ],
  courses: [
    ['lit, with showers', 'lit=true facility=showers'],
    ['夜走れるコース', 'lit=true'],
    [
      '照明付きでシャワーとロッカーがある5キロ',
      'lit=true facility=showers,lockers distanceMin=4 distanceMax=6',
    ],
    ['信号なし 周回コース 大阪', 'noSignals=true shape=loop prefecture=27'],
    ['flat loop near Umeda', 'terrain=flat shape=loop withinKm=10 q=Umeda'],
  ],
};

describe.each(Object.entries(CASES))('%s', (kind, cases) => {
  test.each(cases)('%s', (typed, params) => expect(read(typed, kind)).toEqual(params.split(' ').sort()));
});

test.each([
  [
    'races',
    [
      '富山マラソン2026',
      '富士五湖100',
      '東京',
      'フルーツマラソン',
      'ふるさと',
      '五月山',
      '朝霧高原',
      '春日部',
      '2月30日',
      '13月',
      'kanazawa mar',
      'fullerton',
      '大阪城',
      '明日香',
    ],
  ],
  ['events', ['30km走', '朝倉', '上級者殿堂']],
  ['courses', ['照明なし', '3月', '松坂', '水道橋']],
  ['teams', ['3月 フル']],
])('among %s, these state no condition: %j', (kind, keywords) => {
  expect(keywords.filter((typed) => read(typed, kind).length > 0)).toEqual([]);
});

test('conditions read the same in any order, with or without spaces and particles', () => {
  const words = ['3月', 'フル', '関西', '5000円以下', '受付中', '抽選', '日曜', '制限時間6時間'];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(words, { minLength: 2 }),
      fc.constantFrom('', ' ', '　', 'の', 'で', '、'),
      (chosen, joint) => {
        expect(read(chosen.join(joint), 'races')).toEqual(
          chosen.flatMap((each) => read(each, 'races')).sort(),
        );
      },
    ),
    { seed: 17, numRuns: 300 },
  );
});
