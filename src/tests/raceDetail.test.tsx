import { screen, waitFor } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';
import { expectPath, goOffline, launchApp, press, standin } from './support/app';
import { phone } from './support/phone';
import { seeText, typeInto } from './support/entering';

const enterButton = () => screen.findByRole('button', { name: 'Enter' });

const GATED_RACE = {
  id: 'gated',
  name: '関門の多い大会',
  prefectureCode: 16,
  raceDate: '2026-11-01',
  entryOpensAt: '2026-04-01T01:00:00.000Z',
  entryClosesAt: '2026-05-01T08:00:00.000Z',
  notice: '駐車場はありません。',
  distances: [
    {
      id: 'gated-half',
      label: 'ハーフ',
      distanceKm: 21.0975,
      feeYen: 6000,
      timeLimitMin: 240,
      startTime: '09:10',
      gates: [{ km: 10.5, closesAt: '11:04' }],
    },
  ],
};

test('shows the race, each of its distances, and what prepares for it', async () => {
  await launchApp({ link: '/races/race-open' });
  await screen.findByRole('heading', { name: 'Minato Sea Breeze Marathon' });
  const facts = [
    'Thu, Jul 30, 2026',
    '潮風ひろば',
    '台場駅',
    'By post',
    '運河沿いを走る平坦なコースです。',
    'Tue, Apr 21, 2026 20:00',
    'Closes Sun, May 31 23:59',
    '¥4,000',
    '1 h 30 min',
    '10:00',
    '15.8 km 11:20',
    '30 km 13:00',
  ];
  for (const fact of facts) expect(screen.getByText(fact)).toBeOnTheScreen();
  expect(screen.getAllByText('100 places left').length).toBe(2);
  expect(screen.getByLabelText('Rated 4.5 in 120 reviews')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Events that prepare for it' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Articles about it' })).toBeOnTheScreen();
});

test('a long list of events is folded, so that what follows it can be reached', async () => {
  const events = [1, 2, 3, 4, 5].map((day) => ({
    id: `tune-up-${day}`,
    title: `Tune-up ${day}`,
    type: 'practice',
    prefectureCode: 13,
    startDate: `2026-05-1${day}`,
    raceId: GATED_RACE.id,
  }));
  await standin.addListings({ races: [GATED_RACE], events });
  await launchApp({ link: '/races/gated' });
  await seeText('Tune-up 3');
  expect(screen.queryByText('Tune-up 4')).not.toBeOnTheScreen();
  await press('Show more');
  await seeText('Tune-up 5');
});

test('check 3: a race whose entry has closed reads Closed, and Enter is disabled', async () => {
  await launchApp({ link: '/races/race-closed' });
  expect(await enterButton()).toBeDisabled();
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('a deadline reads in Tokyo time, beside the notice, and what is unknown reads 未定', async () => {
  await standin.addListings({ races: [GATED_RACE] });
  await launchApp({ link: '/races/gated', language: 'ja' });
  await seeText('本日 17:00 締切');
  await seeText('駐車場はありません。');
  await seeText('21.0975km');

  await launchApp({ link: '/races/race-unannounced' });
  await seeText('参加料が未定のため、アプリからは申し込めません');
  expect(screen.getAllByText('未定').length).toBeGreaterThanOrEqual(6);
  expect(screen.queryByText(/¥|無料/)).not.toBeOnTheScreen();
});

test('"Can I finish?" gives the margin at each gate and the pace that is needed', async () => {
  await standin.addListings({ races: [GATED_RACE] });
  await launchApp({ link: '/races/gated' });
  await press('Set my pace');
  await typeInto('Pace per km (min)', '8');
  await typeInto('Pace per km (sec)', '30');
  await typeInto('Start delay', '30');
  await press('Save');
  for (const text of ['Too slow for the cut-offs', 'Pace needed: 8:00/km', '6 min late', '30 min to spare'])
    await seeText(text);

  await press('Change my pace');
  await typeInto('Pace per km (sec)', '00');
  await press('Save');
  await seeText('You can finish at this pace');
});

test.each(['race-full', 'race-closed', 'race-cancelled'])('%s suggests open races', async (id) => {
  await launchApp({ link: `/races/${id}` });
  await screen.findByRole('heading', { name: 'Similar races that are open' });
  const [first] = (await standin.api('GET', `/races/${id}`)).alternatives;
  await press(new RegExp(first.nameEn));
  await expectPath(`/races/${first.id}`);
});

test('a race that cannot be entered here says why and links to the organiser', async () => {
  await launchApp({ link: '/races/race-elsewhere' });
  expect(await enterButton()).toBeDisabled();
  await seeText('The organiser takes the entries');
  await press("Organiser's site");
  expect(jest.mocked(WebBrowser.openBrowserAsync).mock.lastCall?.[0]).toBe(
    'https://organiser.example/miyako',
  );

  await launchApp({ link: '/races/race-cancelled' });
  expect(await enterButton()).toBeDisabled();
  await seeText('コースの復旧工事のため中止します。');
});

test('adds the race to the calendar, and shares its link, on both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchApp({ link: '/races/race-open' });
  await press('Add to calendar');
  await press(/^Minato Sea Breeze Marathon/);
  await waitFor(() => expect(phone.calendarForms).toHaveLength(1));
  await press(/^Entry closes: Minato/);
  await waitFor(() =>
    expect(phone.calendarForms).toMatchObject([
      { title: 'Minato Sea Breeze Marathon', startDate: new Date('2026-07-30T09:00+09:00') },
      { title: 'Entry closes: Minato Sea Breeze Marathon' },
    ]),
  );
  await press('Close');
  await press('Share');
  await waitFor(() =>
    expect(JSON.stringify(share.mock.lastCall)).toContain(`${standin.origin}/races/race-open`),
  );
});

test('paints from the card that led to it, also offline', async () => {
  await launchApp({ link: '/races/race-closed' });
  const [first] = (await standin.api('GET', '/races/race-closed')).alternatives;
  await seeText('Similar races that are open');
  await goOffline();
  await press(new RegExp(first.nameEn));
  await screen.findByRole('heading', { name: first.nameEn });
  await seeText(/^Last updated/);
});
