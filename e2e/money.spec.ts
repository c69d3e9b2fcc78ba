import { readFile } from 'node:fs/promises';
import { enterMarathon } from '../src/tests/support/memberData';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a runner pays by transfer, keeps the receipt, and gives an account when the race is called off', async ({
  page,
  standin,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const member = await standin.newMember();
  const id = await enterMarathon(standin, member);
  const { feeYen } = await standin.api('GET', `/entries/${id}`, { as: member });
  await openAs(page, member, `/my/entries/${id}`);

  await button('Copy: Payment reference').click();
  await expect(page.getByText('Copied: Payment reference')).toBeVisible();
  const reference = await page.evaluate(() => navigator.clipboard.readText());
  await standin.importSheet(
    'payments',
    'bank.csv',
    `日付,摘要,入金額\n2026/5/1,${reference} ｻﾝﾌﾟﾙ,${feeYen}`,
  );

  await page.reload();
  const download = page.waitForEvent('download');
  await button('Save the receipt').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(reference);

  await standin.importSheet('races', 'races.csv', '大会ID,中止・変更,中止時の返金額\nrace-open,中止,2000');
  await page.goto('/');
  await button(/Called off. Give an account for your refund of ¥2,000/).click();
  await button('Give a bank account').click();
  const typed = {
    Bank: 'みなと銀行',
    'Bank code (4 digits)': '0123',
    'Branch code (3 digits)': '045',
    'Account number': '1234567',
    'Account holder (kana or A to Z)': 'サンプル イチ',
  };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label, { exact: true }).fill(text);
  await expectAccessible(page);
  await button('Save the account').click();
  await expect(page.getByText('It will be paid into your みなと銀行 account ending in 4567.')).toBeVisible();
});
