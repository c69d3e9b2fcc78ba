import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { device, expectPath, goOffline, launchApp, openTab, press, standin } from './support/app';
import { enterBehindTheApp, seeText, typeInto } from './support/entering';

const editRace = (columns: string, cells: string) =>
  standin.importSheet('races', 'races.csv', `大会ID,${columns}\nrace-open,${cells}\n`);

async function anEntry({ isPaid = false } = {}) {
  const member = await standin.newMember();
  const entry = await enterBehindTheApp(member, 'race-open', '10k');
  if (isPaid) await standin.pay(entry.id);
  const fee = `¥${entry.feeYen.toLocaleString('en')}`;
  return {
    member,
    entry,
    fee,
    open: (link = `/my/entries/${entry.id}`) => launchApp({ link, signedInAs: member }),
  };
}

test('the reference and the account are copied, and the receipt is saved, on both platforms', async () => {
  await editRace('Payment instructions', 'みなと銀行 本店 普通 7654321');
  const { entry, fee, open } = await anEntry();
  await open();
  await press('Copy: Payment reference');
  await press('Copy: Account number');
  await seeText('Copied: Account number');
  expect(jest.mocked(setStringAsync).mock.calls).toEqual([[entry.paymentReference], ['7654321']]);

  await standin.pay(entry.id);
  await open();
  await press('Save the receipt');
  await waitFor(() =>
    expect(device.sharedFiles).toEqual([
      { name: `Receipt-${entry.paymentReference}.html`, text: expect.stringContaining(fee) },
    ]),
  );
});

test('a race that is called off is pinned to Home, until after race day, and leads to giving an account', async () => {
  const { fee, open } = await anEntry({ isPaid: true });
  await editRace('中止・変更', '中止');
  await standin.setClock('2027-06-01T00:00:00Z');
  await open('/');
  await press(new RegExp(`Called off. Give an account for your refund of ${fee}`));
  await press('Give a bank account');
  expect(screen.queryByRole('button', { name: 'Show check-in pass' })).toBeNull();

  await typeInto('Bank', 'みなと銀行');
  await typeInto('Bank code (4 digits)', '12');
  await typeInto('Branch code (3 digits)', '０４５');
  await typeInto('Account number', '12345');
  await typeInto('Account holder (kana or A to Z)', 'さんぷる きょうこ');
  await press('Save the account');
  await seeText('Enter four digits');
  await typeInto('Bank code (4 digits)', '0123');
  await press('Save the account');
  await seeText('It will be paid into your みなと銀行 account ending in 2345.');
  expect([...device.storage.values()].join()).not.toContain('0012345');
});

test('cancelling and deleting the account each state the exact sum', async () => {
  const { fee, open } = await anEntry({ isPaid: true });
  await open('/my/settings');
  await press('Delete account');
  await seeText(new RegExp(`You are owed ${fee}`));

  await editRace('返金期限', 'なし');
  await open();
  await seeText(`If you cancel after paying, ${fee} is not refunded.`);
  await press('Cancel entry');
  await seeText(new RegExp(`The ${fee} that you paid is not refunded`));
});

test('notices are counted on My, read by opening them, lead to their entry, and show offline', async () => {
  const { entry, open } = await anEntry({ isPaid: true });
  await editRace('開催日', '2026-12-06');
  await open('/');
  await seeText('Moved. Now listed for Sun, Dec 6, 2026');
  openTab('My');
  await press(/3 unread/);
  await waitFor(() => expect(screen.getAllByText('New')).toHaveLength(3));
  await waitFor(() =>
    expect(screen.queryByText('3 unread', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
  await press(/Payment received: Minato Sea Breeze Marathon/);
  await expectPath(`/my/entries/${entry.id}`);

  await goOffline();
  await launchApp({ link: '/my/notices' });
  await seeText('Moved: Minato Sea Breeze Marathon');
});
