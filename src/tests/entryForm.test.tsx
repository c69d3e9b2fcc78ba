import { screen, waitFor } from '@testing-library/react-native';
import {
  device,
  expectPath,
  launchApp,
  openLink,
  press,
  returnToForeground,
  signUp,
  standin,
} from './support/app';
import {
  agreeToTerms,
  enterBehindTheApp,
  entriesOf,
  expectFormKept,
  fillEntryForm,
  launchAsMember,
  seeText,
  submittedKeys,
  typeFinishTime,
  typeInto,
} from './support/entering';
import { NEIGHBOURING_JOG } from './support/memberData';

const OPENS_AT = Date.parse('2026-05-04T11:00:00Z');

test('check 5: a guest signs up, enters, and finds the entry in Upcoming, pending with its deadline', async () => {
  await launchApp({ link: '/races/race-open' });
  await press('Enter');
  await signUp();
  await expectPath('/races/race-open/enter');
  await press(/フルマラソン/, 'radio');
  await fillEntryForm();
  await seeText('Fri, May 8, 2026 23:59');
  await seeText('Entry terms');
  expect(screen.getAllByText('¥12,000').length).toBe(2);

  await press('Submit entry');
  await seeText('Entry received');
  await press('All upcoming entries');
  await screen.findByRole('button', { name: /Minato Sea Breeze Marathon/ });
  await seeText('Payment pending');
  await seeText('Payment due: Fri, May 8 23:59');
});

test('check 4: a full distance is refused with "Full", and the form is kept', async () => {
  const member = await launchAsMember('/races/race-full');
  await press('Enter');
  await fillEntryForm();
  await press('Submit entry');
  await seeText('Full');
  await expectFormKept();
  expect(await entriesOf(member)).toEqual([]);
});

test('each problem stands beside its field, and nothing is sent until all are mended', async () => {
  await launchAsMember('/races/race-open/enter');
  await press('Submit entry');
  for (const text of ['Choose a distance', 'Choose a T-shirt size', 'You must agree to the entry terms'])
    await seeText(text);

  await fillEntryForm();
  await press(/10km/, 'radio');
  await typeFinishTime('1', '31');
  await press('Submit entry');
  await seeText('Enter an estimated finish time from 0:10 to 1:30');
  expect(submittedKeys()).toEqual([]);

  await typeFinishTime('１', '３０');
  await press('Submit entry');
  await seeText('Entry received');
  await seeText('1 h 30 min');
});

test('runner details are stored as typed, and prefilled with the shirt size next time', async () => {
  const member = await launchAsMember('/races/race-details/enter');
  await fillEntryForm();
  await press('Submit entry');
  await seeText('Enter the name in kana or Latin letters');
  const typed = {
    'Full name': '髙﨑 𠮷田',
    'Name in kana': 'ﾀｶｻｷ',
    'Birth date': '１９９００４０１',
    Phone: '０９０－１２３４－５６７８',
    'Emergency contact': "O'Brien-Smith",
    "Emergency contact's phone": '03-1234-5678',
  };
  for (const [label, text] of Object.entries(typed)) await typeInto(label, text);
  await press('Female', 'radio');
  await press('Submit entry');
  await seeText('Entry received');
  expect((await standin.api('GET', '/me/runner', { as: member })).runner).toMatchObject({
    name: '髙﨑 𠮷田',
    nameKana: 'タカサキ',
    birthDate: '1990-04-01',
    phone: '09012345678',
    emergencyName: "O'Brien-Smith",
  });

  await press('Cancel entry');
  await press('Yes, cancel it');
  await seeText('Your entry is cancelled');
  await seeText('This entry was cancelled.');
  await openLink('/races/race-details/enter');
  await screen.findByDisplayValue('髙﨑 𠮷田');
  expect(screen.getByRole('radio', { name: 'M' })).toBeChecked();
});

test('warns of an entry on a neighbouring day', async () => {
  const member = await standin.newMember();
  await enterBehindTheApp(member, 'race-cheap', '5k');
  await standin.addListings({ events: [NEIGHBOURING_JOG] });
  await launchApp({ link: '/events/eve/apply', signedInAs: member });
  await seeText('You have another entry on or next to this day');
  await seeText('Mon, Jun 15 Edogawa Sunset Run');
});

// The device's own clock is today's, far from the stand-in's.
test("a prepared entry survives a restart, and Enter comes on by the server's clock with no refresh", async () => {
  const member = await launchAsMember('/races/race-opening');
  expect(await screen.findByRole('button', { name: 'Enter' })).toBeDisabled();
  await press('Prepare entry');
  await fillEntryForm();
  await seeText('Mon, May 11, 2026 23:59');
  expect(screen.getByRole('button', { name: 'Submit entry' })).toBeDisabled();
  await press('Check and save');
  await seeText('Draft saved. You have not entered yet');
  const reminderTimes = async () =>
    (await standin.api('GET', '/me/reminders', { as: member })).items.map(({ fireAt }) => fireAt);
  await waitFor(async () => expect(await reminderTimes()).toContain('2026-05-04T10:50:00.000Z'));

  await standin.setClock(OPENS_AT - 30 * 60_000);
  await launchApp({ link: '/races/race-opening' });
  await seeText(/^Opens in (30:00|29:\d\d)$/);
  expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();
  expect(screen.getByRole('switch', { name: /^Clip/ })).toBeChecked();
  expect(screen.queryByText('You have entered')).not.toBeOnTheScreen();

  await standin.setClock(OPENS_AT - 3000);
  await returnToForeground();
  await press('Enter');
  await expectFormKept();
  await press('Submit entry');
  await seeText('Entry received');
  expect(submittedKeys()).toHaveLength(1);
  expect(device.storage.get('v2/member/entryDrafts')).not.toContain('race-opening');
});

test('discarding a draft removes its reminder and leaves the clip', async () => {
  const member = await launchAsMember('/races/race-opening/enter');
  const clips = async () => (await standin.api('GET', '/me/clips', { as: member })).items;
  await press('Check and save');
  await waitFor(async () => expect(await clips()).toMatchObject([{ hasDraft: true }]));
  await press('Discard draft');
  await press('Discard');
  await waitFor(async () => expect(await clips()).toMatchObject([{ hasDraft: false }]));
});

test('a guest applies for an event on the same form, which asks only for the terms', async () => {
  await launchApp({ link: '/events/event-beginner' });
  await press('Apply');
  await signUp();
  await agreeToTerms();
  expect(screen.queryByText('T-shirt size')).not.toBeOnTheScreen();
  await press('Submit application');
  await seeText('Application received');
  await screen.findByRole('button', { name: 'Pay on portal' });
});

test('an event that is paid at the venue is confirmed at once, and a cancelled one takes nobody', async () => {
  await launchAsMember('/events/event-osaka/apply');
  await agreeToTerms();
  await press('Submit application');
  await seeText('Confirmed');
  await seeText(/^Pay ¥.+ at the venue on the day\.$/);
  expect(screen.queryByRole('button', { name: /Pay on portal|pass/ })).not.toBeOnTheScreen();

  await openLink('/events/event-cancelled/apply');
  expect(await screen.findByRole('button', { name: 'Submit application' })).toBeDisabled();
  await seeText('The organiser has cancelled it');
});
