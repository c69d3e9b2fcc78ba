import { act, screen, waitFor } from '@testing-library/react-native';
import { setPreferences } from '@/stores/preferences';
import { launchApp, openLink, pause, press, standin } from './support/app';
import {
  agreeToTerms,
  enterBehindTheApp,
  entriesOf,
  fillEntryForm,
  launchAsMember,
  seeText,
  submittedKeys,
  typeFinishTime,
} from './support/entering';
import { enterBoth, familyRace } from './support/familyRace';

const plainRace = (overrides = {}) => familyRace({ asksAddress: false, questions: [], ...overrides });
const minutes = () => screen.getByLabelText('Estimated finish time (min)');

test.each([
  ['choosing another distance', () => press(/10km/, 'radio')],
  ['unticking the terms', agreeToTerms],
])('%s stops a resend', async (_name, change) => {
  const member = await launchAsMember('/races/race-open/enter');
  await press(/フルマラソン/, 'radio');
  await fillEntryForm();
  await standin.fault({ route: 'POST /entries', status: 503, retryAfterSec: 1 });
  await press('Submit entry');
  await seeText('The server is busy');
  await change();
  await seeText('Your entry is not confirmed');
  await pause(2100);
  expect(submittedKeys()).toHaveLength(1);
  expect(await entriesOf(member)).toEqual([]);
});

test('an application is refused if the date changed while its form was open, and the form shows the new one', async () => {
  const sheet = (date) =>
    `イベントID,イベント名,開始日,開始時刻,都道府県,参加料\njog,朝ラン,${date},07:00,東京都,0`;
  await standin.importSheet('events', 'events.csv', sheet('2026-05-16'));
  const member = await launchAsMember('/events/jog/apply');
  await agreeToTerms();
  await standin.importSheet('events', 'events.csv', sheet('2026-05-23'));
  await press('Submit application');
  await seeText(/^The date has changed/);
  await seeText('Sat, May 23, 2026 07:00');
  expect(await entriesOf(member)).toEqual([]);
  await press('Submit application');
  await seeText('Application received');
});

test('the time is filled in from the last entry at that length, or else the pace; a saved draft keeps what it showed', async () => {
  const member = await standin.newMember();
  await enterBehindTheApp(member, 'race-osaka', '10k');
  await launchApp({ link: '/races/race-open/enter', signedInAs: member });
  await act(async () => setPreferences({ paceSecPerKm: 360 }));
  await press(/10km/, 'radio');
  await waitFor(() => expect(minutes()).toHaveDisplayValue('45'));
  await agreeToTerms();
  await standin.fault({ route: 'POST /entries', status: 409, code: 'full', message: 'Full' });
  await press('Submit entry');
  await seeText('Full');
  await press(/フルマラソン/, 'radio');
  expect(minutes()).toHaveDisplayValue('13');

  await openLink('/races/race-opening/enter');
  await press('Check and save');
  await standin.api('PUT', '/me/runner', { as: member, body: { tshirtSize: 'S', runner: null } });
  await launchApp({ link: '/races/race-cheap/enter' });
  await screen.findByRole('radio', { name: 'S', checked: true });
  await openLink('/races/race-opening/enter');
  await screen.findByRole('radio', { name: 'L', checked: true });
});

test('"Enter again" starts from the entry that expired', async () => {
  const member = await standin.newMember();
  await enterBehindTheApp(member, 'race-open', '10k');
  await standin.setClock('2026-05-10T00:00:00Z');
  await launchApp({ link: '/races/race-open/enter', signedInAs: member });
  await screen.findByRole('radio', { name: /10km/, checked: true });
  expect(minutes()).toHaveDisplayValue('45');
  await agreeToTerms();
  await press('Enter again');
  await seeText('Entry received');
});

test('a full distance promises nothing, and "Full" goes once another is chosen', async () => {
  await standin.addListings({ races: [plainRace()] });
  await enterBoth(standin, await standin.newMember());
  await launchAsMember('/races/family/enter');
  await press(/^Fun run/, 'radio');
  await fillEntryForm();
  await typeFinishTime('0', '20');
  await seeText(/^It is full\./);
  expect(screen.queryByText(/Payment deadline|you lose the place|confirmed/)).not.toBeOnTheScreen();
  await press('Submit entry');
  await seeText('Full');
  await press(/^Half/, 'radio');
  expect(screen.queryByText('Full')).not.toBeOnTheScreen();
});

test("a full session's form promises no place, and leads to its waiting list", async () => {
  const member = await launchAsMember('/events/event-full/apply');
  await seeText(/^It is full\./);
  expect(screen.queryByText(/confirmed/)).not.toBeOnTheScreen();
  await agreeToTerms();
  await press('Submit application');
  await press('Join the waiting list');
  await waitFor(async () => expect(await entriesOf(member)).toMatchObject([{ status: 'waitlisted' }]));
});

test("a lottery's form promises no place, and asks for the round, who may enter and whether to wait", async () => {
  const window = { opensAt: '2026-04-01T01:00:00.000Z', closesAt: '2026-05-20T14:59:59.999Z' };
  const draw = { ...window, method: 'lottery', resultAt: '2026-05-25T03:00:00.000Z' };
  const rounds = [
    { ...draw, id: 'general', label: 'General' },
    { ...draw, id: 'locals', label: 'Locals', eligibility: 'Those who work in Otsu', feeYen: 1200 },
  ];
  await standin.addListings({ races: [plainRace({ rounds })] });
  await enterBoth(standin, await standin.newMember());
  const member = await launchAsMember('/races/family/enter');
  await press(/^Fun run/, 'radio');
  expect(screen.getByRole('radio', { name: /^General/ })).toBeChecked();
  await seeText('Applicants per place');
  await press(/^Locals/, 'radio');
  await fillEntryForm();
  await typeFinishTime('0', '20');
  await press(/^Join the waiting list if I am not drawn/, 'checkbox');
  await seeText('Mon, May 25, 2026 12:00');
  const terms = (await standin.api('GET', '/races/family')).terms;
  const promises = screen
    .queryAllByText(/places? left|confirmed|\bpay/i)
    .map(({ props }) => String(props.children));
  expect(promises.filter((text) => text !== terms)).toEqual([]);

  await press('Apply for the draw');
  await seeText('Confirm that you may enter in this round');
  await press(/^I may enter in this round/, 'checkbox');
  await press('Apply for the draw');
  await waitFor(async () =>
    expect(await entriesOf(member)).toMatchObject([
      { status: 'applied', roundId: 'locals', feeYen: 1200, wantsToWait: true },
    ]),
  );
});

test('the change form offers only the distances that the entry may move to', async () => {
  const window = { opensAt: '2026-04-01T01:00:00.000Z', closesAt: '2026-05-20T14:59:59.999Z' };
  const rounds = [
    { ...window, id: 'fun', label: 'Fun', method: 'first_come', distanceIds: ['family-2k'] },
    { ...window, id: 'draw', label: 'Draw', method: 'lottery', distanceIds: ['family-half'] },
    { ...window, id: 'teams', label: 'Teams', method: 'first_come', distanceIds: ['family-relay'] },
  ];
  await standin.addListings({ races: [plainRace({ rounds })] });
  const member = await standin.newMember();
  const { id } = await enterBoth(standin, member);
  await launchApp({ link: `/my/entries/${id}/change`, signedInAs: member });
  await seeText('Relay');
  expect(screen.getByRole('radio', { name: /^Fun run/ })).toBeChecked();
  expect(screen.queryByText('Half')).not.toBeOnTheScreen();
});

test('a fee that is not announced does not read as free', async () => {
  const distances = [{ id: 'family-10k', label: '10K', distanceKm: 10, feeYen: null }];
  await standin.addListings({ races: [plainRace({ distances })] });
  await launchAsMember('/races/family/enter');
  await seeText('TBA');
  expect(screen.queryByText('Free')).not.toBeOnTheScreen();
});

test('the form does not tell somebody who has only applied for a draw that they have entered', async () => {
  const window = { opensAt: '2026-04-01T01:00:00.000Z', closesAt: '2026-05-20T14:59:59.999Z' };
  const rounds = [{ ...window, id: 'draw', label: 'Draw', method: 'lottery' }];
  await standin.addListings({ races: [plainRace({ rounds })] });
  const member = await standin.newMember();
  await enterBoth(standin, member);
  await launchApp({ link: '/races/family/enter', signedInAs: member });
  await seeText('Applied');
  expect(screen.queryByText('You have entered')).not.toBeOnTheScreen();
});
