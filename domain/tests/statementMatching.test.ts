import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { accountNumberIn, cleanAccount, faultsOfAccount } from '../money/bankAccount';
import { likelyBills, matchTransfers } from '../money/matching';
import { nameKey } from '../money/payerNames';
import { noveltyOf } from '../money/repeats';

const aBill = (entryId, reference, name, more = {}) => ({
  entryId,
  payerId: entryId,
  reference,
  names: [nameKey(name)],
  sumsYen: [12_000],
  unseen: [],
  enteredOn: '2027-06-01',
  ...more,
});
const aTransfer = (payerText, amountYen = 12_000) => ({
  payerText,
  amountYen,
  paidAt: '2027-06-02T15:00:00Z',
});
const whose = (bills, ...transfers) =>
  matchTransfers(transfers, bills).map((match) => match.bill?.entryId ?? match.reason);

const KYOKO = aBill('kyoko', 'AB01CD23EF', 'サンプル キョウコ');
const KEN = aBill('ken', '7GH8JK9MNP', 'さとう けん');

describe('a transfer is matched', () => {
  test.each([
    'AB01CD23EF ｻﾝﾌﾟﾙ ｲﾁ',
    '振込１ / ｻﾝﾌﾟﾙ ｲﾁAB01CD23EF',
    'ａｂｏｌ ｃｄ２３－ｅｆ',
    'PAT SMITH AB01CD23EF 0603',
    'ｻﾄｳ ｹﾝ AB01CD23EF',
  ])('by the reference in %s, whatever the amount', (text) => {
    expect(whose([KYOKO, KEN], aTransfer(text, 500))).toEqual(['kyoko']);
  });

  test.each(['送金 / ｻﾝﾌﾟﾙ ｷﾖｳｺ', 'ﾌﾘｺﾐ ｻﾝﾌﾟﾙｷﾖｳｺ', '振込　サンプル　キヨウコ', '1234 ｻﾝﾌﾟﾙ ｷｮｳｺ'])(
    'by the name in %s with the amount',
    (text) => expect(whose([KYOKO, KEN], aTransfer(text))).toEqual(['kyoko']),
  );

  test('by a name whose long vowel the bank writes as a hyphen', () => {
    expect(whose([aBill('mary', 'QQQQQQQQQQ', 'メアリー・スミス')], aTransfer('ﾒｱﾘ- ｽﾐｽ'))).toEqual(['mary']);
  });
});

describe('a transfer is never guessed', () => {
  test('from a name with another amount, a longer name, or an entry made after it', () => {
    expect(whose([KEN], aTransfer('ｻﾄｳ ｹﾝ', 11_560), aTransfer('ｻﾄｳ ｹﾝｲﾁ'))).toEqual(['unknown', 'unknown']);
    expect(whose([{ ...KEN, enteredOn: '2027-06-04' }], aTransfer('ｻﾄｳ ｹﾝ'))).toEqual(['unknown']);
  });

  test("between namesakes, or between two members' references", () => {
    const namesake = aBill('other', 'ZZZZZZZZZZ', 'サトウ ケン');
    expect(whose([KEN, namesake], aTransfer('ｻﾄｳ ｹﾝ'))).toEqual(['ambiguous']);
    expect(whose([KEN, KYOKO], aTransfer('7GH8JK9MNP AB01CD23EF'))).toEqual(['ambiguous']);
  });

  test('for a bill that another line has paid', () => {
    expect(whose([KEN], aTransfer('ｻﾄｳ ｹﾝ'), aTransfer('ｻﾄｳ ｹﾝ'))).toEqual(['ken', 'unknown']);
    expect(whose([KEN], aTransfer('ｻﾄｳ ｹﾝ'), aTransfer('7GH8JK9MNP'))).toEqual(['unknown', 'ken']);
  });

  test('but its likely entries are offered, a mistyped reference first', () => {
    const likely = likelyBills(aTransfer('ｻﾄｳ ｹﾝ AB01DC23EF', 11_560), [KEN, KYOKO]);
    expect(likely.map(({ bill, likenesses }) => [bill.entryId, likenesses])).toEqual([
      ['kyoko', ['reference']],
      ['ken', ['name']],
    ]);
  });
});

describe('overlapping statements', () => {
  test('bring each line of the account exactly once, equal lines included', () => {
    const account = fc.array(fc.constantFrom('a', 'b', 'c'), { maxLength: 12 });
    fc.assert(
      fc.property(account, fc.array(fc.nat(12)), fc.boolean(), (keys, ends, hasBalances) => {
        const lines = keys.map((key, at) => ({ key, balanceYen: hasBalances ? at : null }));
        const stored = [];
        for (const end of [...ends, lines.length]) {
          const novelties = noveltyOf(lines.slice(0, end), stored);
          stored.push(...lines.slice(0, end).filter((_, at) => novelties[at] === 'new'));
        }
        expect(stored).toEqual(lines);
      }),
      { seed: 16 },
    );
  });

  test('leave a line that differs only in its balance to an editor', () => {
    expect(noveltyOf([{ key: 'a', balanceYen: 2 }], [{ key: 'a', balanceYen: 1 }])).toEqual(['maybe_repeat']);
    expect(noveltyOf([{ key: 'a', balanceYen: null }], [{ key: 'a', balanceYen: 1 }])).toEqual(['repeat']);
  });
});

describe('a bank account', () => {
  const typed = { bankName: ' みなと銀行', bankCode: '０１２３', branchCode: '045', type: 'ordinary' };

  test('is cleaned as people type it', () => {
    const clean = cleanAccount({ ...typed, number: '１２-３４５', holder: 'さんぷる　ｷｮｳｺ' });
    expect(clean).toMatchObject({ bankCode: '0123', number: '0012345', holder: 'サンプル キヨウコ' });
    expect(faultsOfAccount(clean)).toEqual({});
  });

  test('is refused at the field that is wrong', () => {
    const clean = cleanAccount({ ...typed, number: '12345671', holder: '佐藤 健' });
    expect(Object.keys(faultsOfAccount(clean))).toEqual(['number', 'holder']);
  });

  test("has its number found in the operator's instructions, unless that is in doubt", () => {
    expect(accountNumberIn('〒1000001 電話 03-1234-5678\n普通 １２３４５６７')).toBe('1234567');
    expect(accountNumberIn('普通 1234567 または 7654321')).toBeUndefined();
  });
});
