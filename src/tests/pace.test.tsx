import { act, screen } from '@testing-library/react-native';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { expectPath, launchApp, openLink, press, standin } from './support/app';
import { seeText, typeInto } from './support/entering';
import { inDays, raceNamed } from './support/homeFeed';
import { expectListed, openFilters } from './support/searching';

const YES = 'You can finish at this pace';
const ownPace = () => usePreferences.getState().paceSecPerKm;

async function launchAtPace(paceSecPerKm: number, link: string) {
  await launchApp({ link: '/my' });
  await act(async () => setPreferences({ paceSecPerKm }));
  await openLink(link);
}

const raceWith = (id: string, ...distances: object[]) =>
  raceNamed(id, inDays(-1), inDays(9), {
    prefectureCode: 47,
    distances: distances.map((distance, index) => ({
      id: `${id}-${index}`,
      startTime: '09:00',
      ...distance,
    })),
  });
const FULL = { label: 'フル', distanceKm: 42.195, timeLimitMin: 360 };
const HALF = { label: 'ハーフ', distanceKm: 21.0975, timeLimitMin: 120 };

test('a pace that is refused leaves the remembered one', async () => {
  await launchAtPace(570, '/search');
  await openFilters();
  await typeInto('Pace per km (min)', '4');
  await typeInto('Pace per km (min)', '45');
  expect(ownPace()).toBe(570);
});

test("a shared search's sheet shows the shared pace, which never becomes one's own", async () => {
  await launchAtPace(570, '/search?kind=races&pace=390&startDelay=10');
  await openFilters();
  expect(await screen.findByLabelText('Pace per km (min)')).toHaveDisplayValue('6');
  await screen.findByDisplayValue('10');
  await typeInto('Pace per km (min)', '7');
  await expectPath('/search?kind=races&pace=450&startDelay=10');
  expect(ownPace()).toBe(570);
});

describe('"Can I finish?"', () => {
  test('names the one distance that has a limit, and promises nothing for the other', async () => {
    await standin.addListings({ races: [raceWith('Two', FULL, { ...HALF, timeLimitMin: null })] });
    await launchAtPace(420, '/races/Two');
    await seeText(YES);
    expect(screen.getByRole('radio', { name: 'フル' })).toBeChecked();
    await press('ハーフ', 'radio');
    await seeText('Too little is known of the limits of ハーフ to tell.');
    expect(screen.queryByText(YES)).not.toBeOnTheScreen();
  });

  test('starts on the distance that was searched for', async () => {
    await standin.addListings({ races: [raceWith('Two', FULL, HALF)] });
    await launchAtPace(420, '/search?kind=races&prefecture=47&distance=half');
    await press(/^(?!Clip).*Two/);
    await seeText('Too slow for the cut-offs');
    expect(screen.getByRole('radio', { name: 'ハーフ' })).toBeChecked();
  });

  test('says no yes, and passes no filter, while gates have no start time to count from', async () => {
    const gates = [{ km: 30, closesAt: '13:00' }];
    const races = [
      raceWith('Timed', { ...FULL, gates }),
      raceWith('Untimed', { ...FULL, gates, startTime: null }),
    ];
    await standin.addListings({ races });
    await launchAtPace(420, '/search?kind=races&prefecture=47&myPace=true');
    await expectListed('Timed');
    expect(screen.queryByText('Untimed')).not.toBeOnTheScreen();
    await openLink('/races/Untimed');
    await seeText('The gates cannot be checked until the start time is known');
    expect(screen.queryByText(YES)).not.toBeOnTheScreen();
  });
});
