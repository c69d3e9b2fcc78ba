import { screen, waitFor } from '@testing-library/react-native';
import { goOffline, goOnline, launchApp, openLink, press, signIn, standin } from './support/app';
import { seeText, typeInto } from './support/entering';
import { inDays, raceNamed } from './support/homeFeed';
import { clipBehindTheApp, enterMarathon } from './support/memberData';
import { synced } from './support/myPages';
import { phone } from './support/phone';
import { enterTenKm, lotteryRace } from './support/roundRaces';
import { expectListed } from './support/searching';

const expectHero = (words: RegExp) =>
  waitFor(() => expect(screen.getByTestId('hero')).toHaveTextContent(words));

test('the season lists entries, applications and clips by month, with next dates, fees and crowding', async () => {
  const member = await standin.newMember();
  const near = raceNamed('Too Near', inDays(3), inDays(9), { raceDate: '2026-08-02' });
  await standin.addListings({ races: [lotteryRace(10), near] });
  await enterMarathon(standin, member);
  await enterTenKm(standin, 'lottery', {}, member);
  for (const id of ['race-open', 'Too Near', 'race-past']) await clipBehindTheApp(standin, member, id);
  await standin.api('PUT', '/me/clips', { as: member, body: { raceId: 'race-cheap', mark: 'drawn' } });
  await launchApp({ link: '/my', signedInAs: member });
  await synced();
  await goOffline();
  await press(/My season/);

  await expectListed(
    ...['June 2026', 'Edogawa Sunset Run', 'July 2026', 'Minato Sea Breeze Marathon'],
    ...['August 2026', 'Too Near', 'October 2026', 'Night View Run'],
  );
  for (const text of [
    ...['Pay by: Fri, May 8 23:59', 'Opens: Mon, May 4 09:00', 'Result: Wed, May 20 12:00'],
    ...['¥14,500', /^¥4,000 more if/, 'Only 3 days from Minato Sea Breeze Marathon'],
  ])
    await seeText(text);
  expect(screen.queryByText(/from Too Near|Matsue/)).not.toBeOnTheScreen();
});

test('a mark made offline stops its reminders, leads Home, counts as a clash and reaches the backend', async () => {
  const member = await standin.newMember();
  await standin.addListings({
    races: [raceNamed('Next Day', inDays(-1), inDays(9), { raceDate: '2026-07-31' })],
  });
  await clipBehindTheApp(standin, member, 'race-open');
  await launchApp({ signedInAs: member });
  await expectHero(/Entry closes/);
  await waitFor(() => expect(phone.scheduled.size).toBe(1));

  await goOffline();
  await openLink('/my/clips');
  await press(/^Status and note/);
  await press('Entered elsewhere', 'radio');
  await press('10km', 'radio');
  await typeInto('Note', ' Hotel booked ');
  await press('Close');
  await seeText('Hotel booked');
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
  await launchApp();
  await expectHero(/Your next raceIn 90 daysMinato.*Entered elsewhere/);

  await goOnline();
  await synced();
  expect((await standin.api('GET', '/me/clips', { as: member })).items).toMatchObject([
    { mark: 'entered_elsewhere', distanceId: 'race-open-10k', note: 'Hotel booked' },
  ]);
  await openLink('/races/Next Day/enter');
  await seeText('Thu, Jul 30 Minato Sea Breeze Marathon');
});

test("a guest marks a race on its own page, and an unclip's Undo brings the mark back", async () => {
  await launchApp({ link: '/races/race-elsewhere' });
  await press(/Status and note/);
  await signIn(await standin.newMember());
  await press('Applied', 'radio');
  await press('Save');
  await screen.findByRole('button', { name: /Applied/ });
  await synced();
  await press(/^Clip Kyoto/, 'switch');
  await synced();
  await press(/^Undo/);
  await synced();
  await screen.findByRole('button', { name: /Applied/ });
});
