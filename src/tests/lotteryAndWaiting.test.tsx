import { fireEvent, screen } from '@testing-library/react-native';
import { expectPath, launchApp, openLink, press, standin } from './support/app';
import { enterBehindTheApp, entriesOf, fillEntryForm, launchAsMember, seeText } from './support/entering';
import { HOUR } from './support/memberData';
import { enterTenKm, lotteryRace, ONE_PLACE_RACE, RESULT_AT } from './support/roundRaces';

async function drawLottery() {
  await standin.setClock(RESULT_AT + 1000);
  await standin.sweep();
}

async function payAndShowPass(entryId: string) {
  await screen.findByRole('button', { name: 'Pay on portal' });
  await standin.pay(entryId);
  await launchApp({ link: `/my/entries/${entryId}` });
  await press('Show check-in pass');
  await expectPath(`/my/entries/${entryId}/pass`);
  await seeText('Show this screen at the check-in desk');
}

/** Somebody who has paid for the only place. */
async function placeHolder() {
  await standin.addListings({ races: [ONE_PLACE_RACE] });
  const holder = await enterTenKm(standin, 'tiny');
  await standin.pay(holder.entry.id);
  return holder;
}

test('a lottery, from applying to the pass, on both platforms', async () => {
  await standin.addListings({ races: [lotteryRace(4)] });
  await enterTenKm(standin, 'lottery');
  const member = await launchAsMember('/races/lottery');
  await seeText('Result: Wed, May 20 12:00');
  await seeText('0.3 applicants per place so far');
  expect(screen.queryByText(/places? left/)).toBeNull();
  await press('Apply for the draw');
  await fillEntryForm();
  await press('Apply for the draw');

  await seeText('You are in the draw');
  expect(screen.getByText('2 applied for 4')).toBeOnTheScreen();
  expect(screen.getByText('0.5')).toBeOnTheScreen();
  expect(screen.queryByText(/places? left|confirmed|\bpay\b/i)).toBeNull();
  await launchApp({ link: '/' });
  await seeText('Lottery result');

  await drawLottery();
  const [{ id }] = await entriesOf(member);
  await launchApp({ link: `/my/entries/${id}` });
  await seeText('You have been drawn');
  await seeText('Payment due: Wed, May 27 23:59');
  await press('Check the draw');
  await seeText(/the seed matches its published hash, and you stand in the right order/);
  await press('Close');
  await payAndShowPass(id);
});

test("a payment that falls due before a draw's result is warned of, and a lost draw says so", async () => {
  await standin.addListings({ races: [lotteryRace(1)] });
  const applicants = [await enterTenKm(standin, 'lottery'), await enterTenKm(standin, 'lottery')];
  const [{ member, entry }] = applicants;
  await enterBehindTheApp(member, 'race-open', 'full');
  await launchApp({ link: `/my/entries/${entry.id}`, signedInAs: member });
  await seeText("Another payment falls due before this draw's result");
  await seeText('Minato Sea Breeze Marathon · Payment due: Fri, May 8 23:59');
  await openLink('/my/entries');
  await seeText("This payment falls due before a draw's result");

  await drawLottery();
  const { order } = await standin.api('GET', '/rounds/draw/draw');
  const loser = applicants.find((each) => each.entry.applicationNumber === order[1])!;
  await launchApp({ link: `/my/entries/${loser.entry.id}`, signedInAs: loser.member });
  await seeText(/You were not drawn this time/);
  expect(screen.queryByRole('button', { name: /Enter again|Cancel entry/ })).toBeNull();
});

test('a wait, from "Full" to the pass, on both platforms', async () => {
  const holder = await placeHolder();
  const member = await launchAsMember('/races/tiny');
  await seeText('Full; you can join the waiting list');
  await press('Enter');
  await fillEntryForm();
  await press('Submit entry');
  await press('Join the waiting list');
  await seeText('You are on the waiting list');
  expect(screen.getByText('No. 1')).toBeOnTheScreen();

  await standin.api('POST', `/entries/${holder.entry.id}/release`, { as: holder.member });
  await launchApp({ link: '/' });
  await seeText('A place has come free');
  fireEvent.press(screen.getByTestId('hero'));
  await standin.fault({ route: 'POST /entries/{id}/accept', drop: 'reply' });
  await press('Accept the place');
  const [{ id }] = await entriesOf(member);
  await payAndShowPass(id);

  await launchApp({ link: `/my/entries/${holder.entry.id}`, signedInAs: holder.member });
  await seeText('Handed on');
  expect(screen.getAllByText(/¥4,000/).length).toBeGreaterThan(0);
  expect(screen.queryByRole('button', { name: 'Show check-in pass' })).toBeNull();
});

test('a paid place is released, and the release taken back', async () => {
  const { member, entry } = await placeHolder();
  await launchApp({ link: `/my/entries/${entry.id}`, signedInAs: member });
  await press('Release my place');
  await seeText(/you are refunded ¥4,000/);
  await press('Release it');
  await seeText('Released');
  expect(screen.getByRole('button', { name: 'Show check-in pass' })).toBeOnTheScreen();
  await press('Take the release back');
  await press('Take it back');
  await screen.findByRole('button', { name: 'Release my place' });
  expect(await entriesOf(member)).toMatchObject([{ status: 'paid', releasedAt: null }]);
});

test("an event's waiting list shows the position and can be left", async () => {
  const wait = async () => {
    const member = await standin.newMember();
    const body = { eventId: 'event-full', agreedToTerms: true, waitlist: true };
    await standin.api('POST', '/entries', { as: member, body });
    return member;
  };
  await wait();
  const member = await wait();
  await launchApp({ link: '/my/entries', signedInAs: member });
  await press(/No\. 2 on the waiting list/);
  await press('Leave the waiting list');
  await press('Leave');
  await seeText('You have left the waiting list');
  expect(await entriesOf(member)).toMatchObject([{ status: 'cancelled' }]);
});

test('an offer that is left alone can no longer be accepted', async () => {
  const holder = await placeHolder();
  const { member, entry } = await enterTenKm(standin, 'tiny', { waitlist: true });
  await standin.api('POST', `/entries/${holder.entry.id}/cancel`, { as: holder.member });
  const [{ offerExpiresAt }] = await entriesOf(member);
  await standin.setClock(Date.parse(offerExpiresAt) + HOUR);
  await launchApp({ link: `/my/entries/${entry.id}`, signedInAs: member });
  await seeText('Offer lapsed');
  expect(screen.queryByRole('button', { name: 'Accept the place' })).toBeNull();
});
