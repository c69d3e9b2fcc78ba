import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { importFile } from '@backend/imports/importFile';
import { MAX_FILE_BYTES, MAX_ROWS, MAX_UNPACKED_XLSX_BYTES } from '@backend/imports/limits';
import { siteUnderTest } from '../testSite';
import { encoded, importing, places, sheet } from './support';

const context = siteUnderTest();
const { load } = importing(context);

const ROWS = [
  [
    '大会ID',
    '大会名',
    '開催日',
    '都道府県',
    '受付開始',
    '受付終了',
    '距離km',
    '参加料',
    '制限時間',
    'スタート時刻',
    'お城マラソン',
  ],
  [
    'takasaki',
    '髙﨑城①マラソン～春',
    '2027-03-07',
    '群馬県',
    '2026-10-01 10:00',
    '2026-12-20',
    '42.195',
    '12000',
    '390',
    '09:10',
    '○',
  ],
  [
    'takasaki',
    '髙﨑城①マラソン～春',
    '2027-03-07',
    '群馬県',
    '2026-10-01 10:00',
    '2026-12-20',
    '100',
    '0',
    '1800',
    '05:00',
    '○',
  ],
];
const joined = (delimiter: string) => sheet(...ROWS.map((row) => row.join(delimiter)));
const CLEAN = joined(',');

const dated = (iso: string, format: string) => ({ value: new Date(`${iso}Z`), type: Date, format });
const timed = (minutes: number, format: string) => ({ value: minutes / 1440, type: Number, format });
const workbook = () =>
  writeXlsxFile([
    { sheet: '記入の手引き', data: [['大会名は正式名称で']] },
    {
      sheet: '大会',
      data: [
        ['2027年 大会一覧'],
        [],
        ROWS[0],
        [
          'takasaki',
          ROWS[1][1],
          dated('2027-03-07T00:00', '[$-411]ggge"年"m"月"d"日"'),
          '群馬',
          dated('2026-10-01T10:00', 'yyyy/m/d h:mm'),
          dated('2026-12-20T00:00', 'yyyy/m/d'),
          42.195000000000007,
          12_000,
          timed(390, 'h:mm'),
          timed(550, 'h:mm'),
          true,
        ],
        [null, null, null, null, null, null, 100, 0, timed(1800, '[h]:mm'), timed(300, 'h:mm:ss')],
      ],
    },
  ]).toBuffer();

async function editedWorkbook(edit: (xml: string) => string) {
  const parts = unzipSync(await workbook());
  const name = 'xl/worksheets/sheet2.xml';
  return zipSync({ ...parts, [name]: strToU8(edit(strFromU8(parts[name]))) });
}

beforeAll(() => load('races', CLEAN));

test.each([
  ['UTF-8 with a byte order mark and CRLF', () => `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['Shift_JIS', () => encoded(CLEAN, 'SJIS')],
  ["Excel's Unicode text", () => Buffer.from(`\uFEFF${joined('\t')}`, 'utf16le')],
  ['semicolons', () => joined(';')],
  [
    'a title, notes and blank rows',
    () => `大会一覧, 2027年版\n※太字は必須\n\n${joined('\t').replaceAll('\n', '\n\t\t\n\n')}`,
  ],
  ['a header repeated for printing', () => sheet(...[0, 1, 0, 2].map((row) => ROWS[row].join(',')))],
  [
    'remarks in the header',
    () =>
      CLEAN.replace('大会名', '大会名（必須）')
        .replace('距離km', '距離（ｋｍ）')
        .replace('参加料', ' 参加料(円) '),
  ],
  [
    'English headers',
    () =>
      CLEAN.replace(
        /.*/,
        'id,name,date,prefecture,entry_opens,Entry closes,distanceKm,fee,time limit,start time,castle',
      ),
  ],
  ['a workbook with date and time cells', workbook],
])('%s gives the same as the clean sheet', async (_form, make) => {
  expect(await load('races', await make())).toMatchObject({ unchanged: 1, errors: [], unusedColumns: [] });
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const file = sheet('表題', '', 'チーム名,都道府県,紹介', 'A,東京,"1行目\n2行目"', '', 'B,江戸,');
  expect(places(await load('teams', file))).toEqual(['6 都道府県']);
});

test("a closing cell that shows 0:00 is refused, since Excel makes that of the day before's 24:00 too", async () => {
  const race = (name: string, format: string) => [
    name,
    dated('2027-03-07T00:00', format),
    '群馬',
    dated('2026-10-01T00:00', format),
    dated('2026-12-21T00:00', format),
  ];
  const data = [
    [],
    [null, '大会名', '開催日', '都道府県', '受付開始', '受付終了'],
    [null, ...race('A', 'yyyy/m/d')],
    [null, ...race('B', 'yyyy/m/d h:mm')],
    [null, ...race('C', 'm"月"d"日" h"時"mm"分"')],
  ];
  // Another worksheet's time in the place of A's closing says nothing about that cell.
  const notes = [[], [], Array(6).fill(dated('2026-12-21T09:00', 'yyyy/m/d h:mm'))];
  const sheets = [
    { sheet: 'メモ', data: notes },
    { sheet: '大会', data },
  ];
  const report = await load('races', await writeXlsxFile(sheets).toBuffer());
  expect(places(report)).toEqual(['4 受付終了', '5 受付終了']);
  expect(report.errors[0].message).toContain('the day before');
});

test("a formula's error in a workbook is refused, not read as blank", async () => {
  const file = await editedWorkbook((xml) =>
    xml.replace(/<c r="H4".*?<\/c>/, '<c r="H4" t="e"><v>#N/A</v></c>'),
  );
  expect(places(await load('races', file))).toEqual(['4 参加料']);
});

test('every worksheet of races is read, and the others are named', async () => {
  const header = ['大会名', '開催日', '都道府県'];
  const file = (day: string) =>
    writeXlsxFile([
      { sheet: '記入例', data: [header, ['例の大会', '2027/4/4', '東京']] },
      { sheet: '春', data: [header, ['桜ラン', '2027/4/4', '東京都港区']] },
      { sheet: '秋', data: [['下期'], header.toReversed(), ['京都府宇治市', day, '紅葉ラン']] },
      {
        sheet: '受付',
        data: [
          ['大会ID', '受付名', '受付開始'],
          ['takasaki', '一般', '2026/11/1'],
        ],
      },
    ]).toBuffer();
  expect((await load('races', await file('11/14'))).errors).toMatchObject([
    { row: 3, message: expect.stringMatching(/^\[秋\]/) },
  ]);
  const { changes, warnings } = await load('races', await file('2027/11/14'));
  expect(changes.map(({ name }) => name)).toEqual(['桜ラン', '紅葉ラン']);
  expect(warnings.map(({ message }) => message)).toEqual([
    expect.stringContaining('"記入例"'),
    expect.stringContaining('"受付"'),
  ]);
});

test('rows of units, totals and notes are named and skipped, unless a unit would change the figures', async () => {
  const file = (unit: string) =>
    sheet(
      '大会名,開催日,都道府県,距離km,参加料',
      `,yyyy/mm/dd,,(km),${unit}`,
      '計量マラソン,2027/3/7,東京都港区,10,4000',
      '合計,,,10,"4,000"',
      '※税込',
    );
  expect(await load('races', file('円'))).toMatchObject({
    created: 1,
    warnings: ['units', 'totals', 'note'].map((word) => ({ message: expect.stringContaining(word) })),
  });
  expect((await load('races', file('千円'))).errors).toMatchObject([
    { row: 2, message: expect.stringContaining('row of units') },
  ]);
});

describe('a file that cannot be imported', () => {
  test.each([
    ['empty', () => '', 'lacks these columns: 大会名'],
    ['of another kind', () => sheet('コース名,都道府県', 'a,東京'), '大会名 (Name), 開催日 (Date)'],
    ['with a column twice', () => sheet('大会名,開催日,都道府県,定員,定員'), '"定員" appears twice'],
    ['with an open quotation', () => `${CLEAN}x,"never closed\n`, 'never closed'],
    [
      'with a stray control character',
      () => CLEAN.replace('群馬', '群\x1b馬'),
      'Line 2 holds a control character (U+001B)',
    ],
    ['not text', () => `${CLEAN}\0`, 'NUL'],
    ['with a NUL inside a cell', () => CLEAN.replace('takasaki', 'taka\0saki'), 'NUL'],
    ['too large', () => Buffer.alloc(MAX_FILE_BYTES + 1), '32 MB'],
    ['too long', () => `大会名,開催日,都道府県\n${'a,,\n'.repeat(MAX_ROWS + 1)}`, '100,000 rows'],
    ['too wide', () => `${CLEAN}${','.repeat(100_000)}\n`, '256 columns'],
    ['a cut-off workbook', async () => (await workbook()).subarray(0, 900), 'cannot be read as xlsx'],
    ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'cannot be read as xlsx'],
    [
      'a workbook that unpacks without end',
      () => zipSync({ 'xl/a.xml': Buffer.alloc(MAX_UNPACKED_XLSX_BYTES + 1, ' ') }, { level: 1 }),
      '128 MB',
    ],
    [
      'a workbook with a cell far away',
      () => editedWorkbook((xml) => xml.replace('r="J5"', 'r="XFD5"')),
      '256 columns',
    ],
    [
      'a workbook with a row far away',
      () => editedWorkbook((xml) => xml.replace('</sheetData>', '<row r="99999999999"/></sheetData>')),
      '10,000,000 cells',
    ],
  ])('%s', async (_what, make, cause) => {
    expect(await load('races', await make())).toMatchObject({
      isRefused: true,
      errors: [{ column: null, message: expect.stringContaining(cause) }],
    });
  });

  test('still packed', async () => {
    const report = await importFile(context.site, 'gpx', {
      name: 'track.gpx.gz',
      bytes: Buffer.from([0x1f, 0x8b]),
    });
    expect(report.errors[0].message).toContain('Unpack');
  });
});
