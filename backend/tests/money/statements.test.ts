import { beforeEach, describe, expect, test } from 'vitest';
import { writeSheet } from '@backend/imports/spreadsheets/writeSheet';
import { findColumns, readColumnLetters } from '@backend/imports/statements/columns';
import { readLines } from '@backend/imports/statements/readLines';
import { readTakings } from '@backend/services/money/takings';
import { tokyoDate } from '@domain/time';
import { RUNNER } from '../entries/support';
import { encoded, places, sheet } from '../imports/support';
import { editorAt, postTargets } from '../office/editor';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { AFTER_THE_HOLD, paying, statementOf } from './support';

const context = siteUnderTest();
const editor = editorAt(context);
const { entered, load, openRace, pay } = paying(context);
beforeEach(() => context.clock.freeze(TEST_NOW));

const named = async (nameKana: string, race?) =>
  entered(race ?? (await openRace({ asksRunnerDetails: true })), { runner: { ...RUNNER, nameKana } });
const statusesOf = (...all) => Promise.all(all.map(async ({ reread }) => (await reread()).status));

describe("a bank's columns are found by their words", () => {
  test.each([
    [
      '年月日,お引出し,お預入れ,お取り扱い内容,残高,メモ',
      'R8.5.2,,"12,000",振込 ｻﾄｳ,"99,000",会費',
      'R8.5.3,440,,手数料,"98,560",',
    ],
    [
      '明細通番,日付,お引出金額,お預入金額,残高,お取引内容',
      '001,2026.05.02,,12000,99000,振込 ｻﾄｳ',
      '002,2026.05.03,440,0,98560,手数料',
    ],
    [
      '取引日,入出金(円),取引後残高(円),入出金先内容',
      '20260502,12000,99000,振込 ｻﾄｳ',
      '20260503,-440,98560,手数料',
    ],
    ['お取引日,金額,お取引内容,メモ', '2026年5月2日,￥１２，０００,振込 ｻﾄｳ', '2026年5月3日,△440,手数料'],
    ['勘定日,入払区分,取引金額,振込依頼人名', '2026/5/2,入金,12000,振込 ｻﾄｳ', '2026/5/3,出金,440,手数料'],
    [
      '操作日(年),操作日(月),操作日(日),操作時刻(時),摘要,お支払金額,お預り金額',
      '2026,5,2,9,振込 ｻﾄｳ,,12000',
      '2026,5,3,9,手数料,440,',
    ],
    [
      'Date,Description,Debit,Credit,Balance',
      '2026-05-02 09:30,振込 ｻﾄｳ,,12000.00,99000',
      '2026-05-03,手数料,440.00,,98560',
    ],
  ])('%s', (...lines) => {
    const cellsOf = (line: string) =>
      line.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/).map((cell) => cell.replaceAll('"', ''));
    const rows = ['照会日,口座名義,入金合計', '2026/5/9,ｶ)ﾚ-ｽ,12000', ...lines, '合計,,,,,,'].map(cellsOf);
    const { deposits, withdrawalCount, faults } = readLines(rows, findColumns(rows));
    expect({ withdrawalCount, faults }).toEqual({ withdrawalCount: 1, faults: [] });
    expect(deposits).toMatchObject([{ row: 4, amountYen: 12_000, payerText: '振込 ｻﾄｳ' }]);
    expect(tokyoDate(deposits[0].paidAt)).toBe('2026-05-02');
  });
});

test('a statement pays by the reference or by the kana name with the amount, and ignores withdrawals', async () => {
  const [byReference, byName] = [await entered(await openRace()), await named('サンプル キョウコ')];
  const file = sheet(
    'お客さま口座情報',
    '現在高：,"123,560",円,',
    '取引日,入出金明細ＩＤ,受入金額（円）,払出金額（円）,詳細１,詳細２,現在（貸付）高,',
    `20260508,1,12000,,送金,ｻﾝﾌﾟﾙ ｲﾁ${byReference.entry.paymentReference},112000,`,
    '20260508,2,12000,,送金,ｻﾝﾌﾟﾙ ｷﾖｳｺ,124000,',
    '20260509,3,,440,料　金,,123560,',
  );
  context.clock.freeze(AFTER_THE_HOLD);
  expect(await load('payments', encoded(file, 'SJIS'), { dryRun: true })).toMatchObject({
    created: 2,
    unmatched: 0,
  });
  expect(await statusesOf(byReference, byName)).toEqual(['expired', 'expired']);
  expect(await load('payments', encoded(file, 'SJIS'))).toMatchObject({
    created: 2,
    errors: [],
    warnings: [],
  });
  expect(await statusesOf(byReference, byName)).toEqual(['paid', 'paid']);
});

test('the same or an overlapping statement changes nothing twice, and two equal lines are two payments', async () => {
  const own = await entered(await openRace());
  const line = ['2026/5/1', own.entry.paymentReference, 12_000];
  const stranger = ['2026/5/1', 'ﾀﾞﾚｶ', 700];
  expect(await load('payments', statementOf(line, stranger))).toMatchObject({ created: 2, unmatched: 1 });
  const twice = await Promise.all([1, 2].map(() => load('payments', statementOf(stranger, line, line))));
  expect(twice.map(({ created, unchanged }) => [created, unchanged]).sort()).toEqual([
    [0, 3],
    [1, 2],
  ]);

  const workbook = await writeSheet(
    [
      ['日付', '摘要', '入金額'],
      ['2026-05-01', line[1], '12,000'],
    ],
    'xlsx',
  );
  expect(await load('payments', workbook)).toMatchObject({ created: 0, unchanged: 1 });
  expect(await own.reread()).toMatchObject({ status: 'paid', paidYen: 24_000, refundDueYen: 12_000 });
});

test('a line for money that was confirmed by hand counts once', async () => {
  const own = await named('テウチ タロウ');
  await pay(own.entry, { amountYen: 12_000 });
  expect(await load('payments', statementOf(['2026/5/1', 'ﾃｳﾁ ﾀﾛｳ', 12_000]))).toMatchObject({
    created: 0,
    updated: 1,
  });
  expect((await own.reread()).paidYen).toBe(12_000);
});

test('a line that cannot be read refuses the file, naming its cell', async () => {
  const own = await entered(await openRace());
  const file = statementOf(
    ['2026/5/1', own.entry.paymentReference, 12_000],
    ['5/1', 'ﾀﾞﾚｶ', 1],
    ['2026/5/1', 'ﾀﾞﾚｶ', 1.5],
  );
  expect(places(await load('payments', file))).toEqual(['3 日付', '4 預かり金額']);
  expect(await statusesOf(own)).toEqual(['pending_payment']);
  expect(await load('payments', file, { skipInvalid: true })).toMatchObject({ created: 1 });
});

test('an editor points out the columns where the rules fail, previews and applies', async () => {
  const own = await entered(await openRace());
  const file = sheet(`X1,2026/5/1,${own.entry.paymentReference},12000`);
  expect((await load('payments', file)).errors[0].message).toContain('Point them out');
  expect(
    await load('payments', file, { dryRun: true, statementColumns: readColumnLetters('b,d,c') }),
  ).toMatchObject({ created: 1 });

  const upload = await editor.upload('/office/statements', 'bank.csv', file);
  expect(upload.text).toContain('D: 12000');
  const pointed = `${upload.url}?date=B&amount=D&payer=C`;
  expect((await editor.get(pointed)).text).toContain('Pay for entries · ¥12,000');
  expect(await statusesOf(own)).toEqual(['pending_payment']);
  expect((await editor.post(pointed)).text).toContain('The statement is imported.');
  await editor.post(pointed);
  expect(await own.reread()).toMatchObject({ status: 'paid', paidYen: 12_000 });
});

test('what is ambiguous waits with its likely entries until an editor says whose it is', async () => {
  const race = await openRace({ asksRunnerDetails: true });
  const namesakes = [await named('ドウセイ ドウメイ', race), await named('ドウセイ ドウメイ', race)];
  const unmatchedYen = async () => (await readTakings(context.site.db)).unmatchedYen;
  const before = await unmatchedYen();
  const file = statementOf(['2026/5/1', 'ﾄﾞｳｾｲ ﾄﾞｳﾒｲ', 12_000], ['2026/4/1', 'ﾘｿｸ', 3]);
  await load('payments', file);
  expect(await statusesOf(...namesakes)).toEqual(['pending_payment', 'pending_payment']);
  expect(await unmatchedYen()).toBe(before + 12_003);
  expect((await editor.get('/office')).text).toContain('Unmatched payments');

  const queue = await editor.get('/office/unmatched');
  for (const { entry } of namesakes) expect(queue.text).toContain(entry.paymentReference);
  const choice = postTargets(queue).find((target) => target.includes('unmatched'));
  await editor.post(choice, { reference: namesakes[1].entry.paymentReference });
  expect((await editor.post(choice, { reference: namesakes[0].entry.paymentReference })).status).toBe(409);
  await editor.post(postTargets(queue).find((target) => target.includes('void')));

  expect(await load('payments', file)).toMatchObject({ created: 0 });
  expect(await statusesOf(...namesakes)).toEqual(['pending_payment', 'paid']);
  expect(await unmatchedYen()).toBe(before);
});
