import { screen, waitFor } from '@testing-library/react-native';
import { expectPath, goOffline, launchApp, openLink, press, standin, type TestMember } from './support/app';
import { enterBehindTheApp, entriesOf, fillEntryForm, launchAsMember, seeText } from './support/entering';

const AFTER_THE_DEADLINE = '2026-05-08T15:00:01Z';

let member: TestMember;
let entry: { id: string };

async function enterAndOpen(link?: string) {
  member = await standin.newMember();
  entry = await enterBehindTheApp(member, 'race-cheap', '5k');
  await launchApp({ link: link ?? `/my/entries/${entry.id}`, signedInAs: member });
}

test('a new member has no entries, and a way to search', async () => {
  await launchAsMember('/my/entries');
  await seeText('No entries yet');
  await press('Search races');
  await screen.findByRole('searchbox');
});

test('races and events are listed together by date, the cancelled apart, also on a cold start offline', async () => {
  member = await standin.newMember();
  await enterBehindTheApp(member, 'race-open', '10k');
  const dropped = await enterBehindTheApp(member, 'race-cheap', '5k');
  await standin.api('POST', `/entries/${dropped.id}/cancel`, { as: member });
  const applied = await standin.api('POST', '/entries', {
    as: member,
    body: { eventId: 'event-beginner', agreedToTerms: true },
  });
  const order = [
    applied.listing.nameEn,
    'Minato Sea Breeze Marathon',
    'Cancelled, expired and not drawn',
    'Edogawa Sunset Run',
  ];
  async function expectList() {
    await seeText('Cancelled, expired and not drawn');
    expect(screen.getAllByText(new RegExp(order.join('|'))).map(({ props }) => props.children)).toEqual(
      order,
    );
  }
  await launchApp({ link: '/my/entries', signedInAs: member });
  await expectList();

  await goOffline();
  await launchApp({ link: '/my/entries' });
  await expectList();
  await press(/Minato Sea Breeze Marathon/);
  await seeText('Pay by the deadline to keep your place.');
  await seeText('Payment due: Fri, May 8 23:59');
  await seeText(/^Last updated/);
});

test('Pay on portal opens a link without the token, and the entry is fetched again on return', async () => {
  await enterAndOpen();
  await press('Pay on portal');
  const { uri } = (await screen.findByTestId('web-view')).props.source;
  expect(uri).toContain('/portal/pay/');
  expect(uri).not.toContain(member.token);
  await press('Done');

  await press('Pay on portal');
  await screen.findByTestId('web-view');
  await standin.pay(entry.id);
  await press('Done');
  await seeText('Confirmed');
  await press('Show check-in pass');
  await expectPath(`/my/entries/${entry.id}/pass`);
});

test('cancelling asks first, shows a failure, and then shows the refund that is due', async () => {
  member = await standin.newMember();
  entry = await enterBehindTheApp(member, 'race-cheap', '5k');
  await standin.pay(entry.id);
  await launchApp({ link: `/my/entries/${entry.id}`, signedInAs: member });
  await press('Cancel entry');
  await press('Keep it');
  await standin.fault({ route: 'POST /entries/{id}/cancel', status: 504 });
  await press('Cancel entry');
  await press('Yes, cancel it');
  await seeText(/^Something went wrong/);
  expect(await entriesOf(member)).toMatchObject([{ status: 'paid' }]);

  await press('Yes, cancel it');
  await seeText('Refund due: ¥2,500');
  expect(screen.queryByRole('button', { name: 'Show check-in pass' })).not.toBeOnTheScreen();
  await press('Race details');
  await screen.findByRole('button', { name: 'Enter', disabled: false });
});

test('an expired entry offers Enter again, which replaces it', async () => {
  await enterAndOpen('/races/race-cheap');
  await seeText('You have entered');
  await standin.setClock(AFTER_THE_DEADLINE);
  await openLink(`/my/entries/${entry.id}`);
  await seeText('Expired');
  expect(screen.queryByRole('button', { name: 'Pay on portal' })).not.toBeOnTheScreen();
  await press('Enter again');
  await fillEntryForm();
  await press('Enter again');
  await seeText('Entry received');
  const statuses = (await entriesOf(member)).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['cancelled', 'pending_payment']);
});

test("a cancelled event's notice is shown to those who applied, who are not asked to pay", async () => {
  const sheet = (more: string) =>
    `イベントID,イベント名,開始日,都道府県,参加料,支払方法,中止・変更,お知らせ\nnight,夜の練習会,2026-05-20,東京都,1000,事前払い,${more}`;
  await standin.importSheet('events', 'events.csv', sheet(','));
  member = await standin.newMember();
  entry = await standin.api('POST', '/entries', {
    as: member,
    body: { eventId: 'night', agreedToTerms: true },
  });
  expect(
    await standin.importSheet('events', 'events.csv', sheet('中止,台風のため中止します。')),
  ).toMatchObject({ updated: 1 });
  await launchApp({ link: `/my/entries/${entry.id}`, signedInAs: member });
  await seeText('台風のため中止します。');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Pay on portal' })).not.toBeOnTheScreen());
});

test("another member's entry is not found", async () => {
  entry = await enterBehindTheApp(await standin.newMember(), 'race-cheap', '5k');
  await launchAsMember(`/my/entries/${entry.id}`);
  await seeText('This entry was not found');
});
