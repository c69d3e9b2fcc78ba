import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CellFault } from '@backend/services/listings/cells/cellType';
import { prefecture, tick } from '@backend/services/listings/cells/choices';
import { calendarDate, calendarMonth } from '@backend/services/listings/cells/dates';
import { closingMoment, openingMoment } from '@backend/services/listings/cells/moments';
import { kilometres } from '@backend/services/listings/cells/distances';
import { people, yen } from '@backend/services/listings/cells/numbers';
import { identifier, line, webAddress } from '@backend/services/listings/cells/text';
import { endingTime, finishTime, minutes, pace, timeOfDay } from '@backend/services/listings/cells/times';
import { SHEET_NAMES, sheetOf } from '@backend/services/listings/allSheets';
import { headerKey } from '@backend/imports/spreadsheets/headers';

const TYPES = {
  yen,
  people,
  kilometres,
  minutes,
  finishTime,
  pace,
  timeOfDay,
  endingTime,
  calendarDate,
  calendarMonth,
  openingMoment,
  closingMoment,
  prefecture,
  tick,
  webAddress,
  identifier,
  line: line(10),
};
const tokyo = (time: string) => new Date(`${time}+09:00`).toISOString();

describe('spellings', () => {
  test.each([
    [
      'yen',
      12_000,
      [
        '12000',
        '¥12,000',
        '￥１２，０００',
        '\\12,000',
        '12,000円',
        '12,000円（税込）',
        '1万2千円',
        '1.2万円',
        '12000.0',
      ],
    ],
    [
      'yen',
      3000,
      ['3,000円/1組', '1人3,000円', '3,000円(保険料100円を含む)', '税込3,000円', '3,000円 ※記念品付き'],
    ],
    ['people', 150, ['150ペア', '先着150組300名', '150組(300人)', '150人(先着順)']],
    ['kilometres', 10, ['10kmの部', '約10km', '10km(5km×2周)', 'ショート(10km)', '10K ※公認']],
    ['kilometres', 21.0975, ['ハーフ(21.0975km)', 'ハーフマラソン（21km）']],
    ['minutes', 360, ['6時間(午後3:00まで)', '号砲から6時間', '6時間 ※関門あり']],
    ['timeOfDay', '09:00', ['9:00(受付8:00)', '9:00号砲']],
    [
      'calendarDate',
      '2027-11-14',
      [
        '2027年11月14日(日)雨天決行',
        '2027年(令和9年)11月14日(日)',
        '令和9(2027)年11月14日',
        '2027/11/14(予定)',
        '2027/11/14 ※予備日11/21',
      ],
    ],
    [
      'closingMoment',
      tokyo('2027-09-12T17:00'),
      ['2027/9/12(日)17時締切', '2027/9/12(17:00まで)', '2027/9/12 17:00 ※必着'],
    ],
    ['yen', 10_000, ['1万円']],
    ['yen', 0, ['無料', '0円', 'Free']],
    ['people', 3000, ['3,000人', '先着3000名', '３千人']],
    [
      'kilometres',
      42.195,
      ['42.195', '42.195km', '４２．１９５ＫＭ', '42.195㎞', 'フル', 'フルマラソン', '42,195m'],
    ],
    ['kilometres', 21.0975, ['ハーフ', 'ﾊｰﾌ', 'Half Marathon', '21.0975']],
    ['kilometres', 160.9344, ['100マイル', '100 miles']],
    [
      'minutes',
      390,
      ['390', '390分', '6:30', '6:30:00', '6時間30分', '6時間半', '6.5時間', '６時間３０分以内', '6h30'],
    ],
    ['kilometres', 163, ['100マイル(163km)']],
    ['minutes', 1800, ['30:00', '30時間', '1,800']],
    ['finishTime', 13_512, ['3:45:12', '3時間45分12秒', '3:45:11.2', `3:45'12"`, '3°45′12″']],
    ['finishTime', 2910, ['48:30', '0:48:30', `48'30"`]],
    ['pace', 390, ['6:30', '6:30/km', 'キロ6分半', '6分30秒', '0:06:30', '6:30:00']],
    ['timeOfDay', '17:00', ['17:00', '17:00:00', '１７：００', '午後5時', '5 pm', '5:00 PM', '17時00分']],
    ['timeOfDay', '12:00', ['正午', '午後0時', '12:00 PM']],
    ['timeOfDay', '09:30', ['9:30', '午前9時半', '9時30分スタート']],
    ['endingTime', '23:59', ['24:00']],
    [
      'calendarDate',
      '2027-03-07',
      [
        '2027-03-07',
        '2027/3/7',
        '2027.3.7',
        '2027年3月7日(日)',
        '２０２７年３月７日（日・祝）',
        '2027年3月7日 日曜日',
        '令和9年3月7日',
        'R9.3.7',
        '20270307',
        '2027/3/7 0:00',
        '7-Mar-2027',
        'March 7, 2027',
        '46453',
      ],
    ],
    ['calendarDate', '2019-05-01', ['令和元年5月1日']],
    ['calendarDate', '2027-03-21', ['3/21/2027', '21/3/2027']],
    ['calendarMonth', '2027-03', ['2027-03', '2027年3月', '令和9年3月', '2027/3/1']],
    ['openingMoment', tokyo('2027-03-07T00:00'), ['2027/3/7', '2027/3/6 24:00']],
    [
      'openingMoment',
      tokyo('2027-03-07T12:00'),
      [
        '2027年3月7日(日)正午',
        '2027/3/7 12:00〜',
        '2027-03-07T12:00:00+09:00',
        '2027-03-07T03:00:00Z',
        '46453.5',
      ],
    ],
    [
      'closingMoment',
      tokyo('2027-03-07T23:59:59.999'),
      ['2027/3/7', '2027/3/7 24:00', '2027年3月7日24時', '2027年3月7日まで'],
    ],
    ['closingMoment', tokyo('2027-03-07T17:00'), ['令和9年3月7日(日) 午後5時まで']],
    ['prefecture', 13, ['東京都', '東京', 'とうきょう', 'TOKYO', '１３']],
    ['prefecture', 26, ['京都', '京都府']],
    ['tick', true, ['○', '〇', 'TRUE', 'はい', '1']],
    ['line', 'ＡＢ ﾊｰﾌ', ['ＡＢ ﾊｰﾌ', 'ＡＢ\nﾊｰﾌ']],
  ])('%s reads %s', (type, value, spellings) => {
    expect(spellings.map((text) => TYPES[type].parse(text))).toEqual(spellings.map(() => value));
  });

  test.each([
    [
      'yen',
      [
        '例年13,000円前後',
        '5000〜8000',
        '12.000',
        '12,00',
        '-500',
        '100.5',
        '99999999999',
        '5,000円(高校生3,000円)',
      ],
    ],
    [
      'kilometres',
      ['42,195', '5,10', '0', '1000', 'ウルトラ', '5〜10km', '5km・10km', '10km(5km)', 'フルーツ'],
    ],
    ['minutes', ['6.5', '6:75', '0', '6:30:15']],
    ['timeOfDay', ['9', '25:00', '9:60', '午後12時', '9:00〜12:00', '24:00']],
    [
      'calendarDate',
      [
        '3/7/2027',
        '27/3/7',
        '3月7日',
        '2027年3月',
        '2027/2/29',
        '0000-01-01',
        '2027年3月7日(土)',
        '2027/3/7〜8',
        '令和4年4月下旬',
        '2027年(令和8年)11月14日',
        '2027/11/13・14',
        '2027/11/14または21日',
      ],
    ],
    ['closingMoment', ['2027/3/7 10:00-17:00', '2027/3/7 夕方']],
    ['prefecture', ['48', '関東', '東京・埼玉']],
    ['webAddress', ['javascript:alert(1)', 'www.example.jp', 'https://a b.example', 'ftp://a.example']],
    ['identifier', ['..', '1.23457E+11']],
    ['line', ['12345678901']],
  ])('%s refuses what is unclear', (type, spellings) => {
    for (const text of spellings) expect(() => TYPES[type].parse(text), text).toThrow(CellFault);
  });
});

const cellTypes = [...new Set(SHEET_NAMES.flatMap((kind) => sheetOf(kind).columns.map(({ cell }) => cell)))];

test('any text is refused with a reason, or gives a value that is written and read back the same', () => {
  const piece = fc.constantFrom(
    ...'0 1 2 5 9 12 24 30 2027 2027/3/7 : . , - / ; 年 月 日 時 分 万 円 km 午後 z + x'.split(' '),
    ' ',
  );
  const text = fc
    .string({ unit: piece, minLength: 1, maxLength: 5 })
    .filter((typed) => typed.trim() === typed);
  const property = fc.property(text, (typed) => {
    for (const cell of cellTypes) {
      let value;
      try {
        value = cell.parse(typed);
      } catch (error) {
        if (error instanceof CellFault) continue;
        throw error;
      }
      const written = cell.format(value);
      expect(written ? cell.parse(written) : cell.blank).toEqual(value);
    }
  });
  fc.assert(property, { seed: 8, numRuns: 1000 });
});

test.each(SHEET_NAMES)('no two columns of %s answer to one header', (kind) => {
  const names = sheetOf(kind).columns.flatMap(({ ja, en, key, aliases = [] }) => [
    ...new Set([ja, en, key, ...aliases].map(headerKey)),
  ]);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
