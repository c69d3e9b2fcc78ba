import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { device, expectPath, goOffline, launchApp, openLink, quitApp, press, standin } from './support/app';
import { seeText, typeInto } from './support/entering';

const TRACK = `<gpx version="1.1" creator="test"><trk><trkseg>
  <trkpt lat="35.60" lon="139.7"><ele>5</ele></trkpt><trkpt lat="35.61" lon="139.7"><ele>25</ele></trkpt>
</trkseg></trk></gpx>`;

const heading = (name: string) => screen.findByRole('heading', { name });
const cardsShown = () =>
  screen
    .getAllByText(/Loop$|Climb$/)
    .map(({ props }) => props.children)
    .filter((name) => name !== 'Loop');

describe('course detail', () => {
  test('shows all that is known, and leads to its events and its neighbours', async () => {
    await launchApp({ link: '/courses/course-night-loop' });
    await heading('Canal Night Loop');
    const facts = [
      '14 m',
      'Bright at night, with no signals.',
      'One lap of the canal promenade.',
      'ひろばから運河沿いに南へ進みます。',
      '7:00〜22:30',
      'Paved',
      'None',
      '現地調査',
      'Wed, Apr 1, 2026',
    ];
    for (const fact of facts) expect(screen.getByText(fact)).toBeOnTheScreen();
    expect(screen.getAllByText('Yes')).toHaveLength(5);
    expect(screen.getAllByText('No')).toHaveLength(1);
    expect(screen.getAllByRole('button', { name: /First Night Run/ })).toHaveLength(2);
    await press(/Toyosu Meadow Loop/);
    await expectPath('/courses/course-dark-loop');
  });

  test('shows what is unknown as unknown, and offers nothing that it lacks', async () => {
    await launchApp({ language: 'ja', link: '/courses/course-unknown' });
    await heading('石狩川堤防コース');
    // The gain, six facilities, six facts, the source and its date.
    expect(screen.getAllByText('不明')).toHaveLength(15);
    for (const absent of ['なし', '高低図', '周回計算', 'GPXをダウンロード'])
      expect(screen.queryByText(absent)).not.toBeOnTheScreen();
  });

  test('counts the laps, and times the course once my pace is set', async () => {
    await launchApp({ link: '/courses/course-castle' });
    await seeText('4 laps and 1.6 km');
    await press('Set my pace to see the time');
    await typeInto('Pace per km (min)', '7');
    await typeInto('Pace per km (sec)', '30');
    await press('Save');
    await seeText('16 min');
    await press('Half', 'radio');
    await seeText('10 laps and 0.0975 km');
    await seeText('2 h 38 min at 7:30/km');
  });

  test('the profile is summed up aloud, stepped through by a screen reader and read by a finger', async () => {
    await launchApp({ link: '/courses/course-hill' });
    const chart = await screen.findByRole('adjustable', {
      name: 'Elevation profile. Starts at 40 metres and finishes at 40. The highest point is 520 metres, at kilometre 6; the lowest is 40.',
    });
    const swipe = (actionName: string) =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
    swipe('decrement');
    expect(chart).toHaveAccessibilityValue({ text: 'Kilometre 0, 40 metres high, 4.7% uphill' });
    swipe('increment');
    expect(chart).toHaveAccessibilityValue({ text: 'Kilometre 1.5, 110 metres high, 6.3% uphill' });

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 240 } } });
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 120 } });
    expect(chart).toHaveAccessibilityValue({ text: 'Kilometre 6, 520 metres high, level' });
    fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 999 } });
    expect(chart).toHaveAccessibilityValue({ text: 'Kilometre 12, 40 metres high, 4.7% downhill' });
  });

  test('hands over its GPX and its link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await standin.importSheet('gpx', 'track.gpx', TRACK, '&course=course-unknown');
    await launchApp({ link: '/courses/course-unknown' });
    await press('Download GPX');
    await waitFor(() =>
      expect(device.sharedFiles).toEqual([
        { name: expect.stringContaining('Ishikari-Riverbank.gpx'), text: expect.stringContaining('<trkpt') },
      ]),
    );
    await press('Share');
    await waitFor(() => expect(JSON.stringify(share.mock.calls)).toContain('/courses/course-unknown'));
  });
});

describe('saved courses', () => {
  async function restartOfflineWithoutCache(link: string) {
    await launchApp({ link: '/my' });
    await goOffline();
    await quitApp();
    for (const key of device.storage.keys()) if (key.includes('/reply/')) device.storage.delete(key);
    await launchApp({ link });
  }

  test('one opens on an offline cold start, after the cache has let it go, and can be removed', async () => {
    await launchApp({ link: '/courses/course-night-loop' });
    await press('Save course');
    await restartOfflineWithoutCache('/search?kind=courses');
    await press(/Saved courses/);
    await press(/^(?!Remove).*Canal Night Loop/);
    await seeText('ひろばから運河沿いに南へ進みます。');
    expect(screen.getByRole('adjustable')).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
    expect(screen.queryByText('Events on this course')).not.toBeOnTheScreen();

    await openLink('/saved-courses');
    await press('Remove Canal Night Loop from saved courses');
    await seeText('No saved courses yet');
  });

  test('one that is withdrawn is marked, offline too, and can still be read', async () => {
    await launchApp({ link: '/courses/course-night-loop' });
    await press('Save course');
    await standin.importSheet('courses', 'withdraw.csv', 'コースID,掲載停止\ncourse-night-loop,○\n');
    await launchApp({ link: '/saved-courses' });
    await seeText('No longer listed');
    await restartOfflineWithoutCache('/courses/course-night-loop');
    await seeText('No longer listed');
    await seeText('ひろばから運河沿いに南へ進みます。');
  });

  test('the copy follows what the editors change', async () => {
    await launchApp({ link: '/courses/course-unknown' });
    await press('Save course');
    await standin.importSheet('gpx', 'track.gpx', TRACK, '&course=course-unknown');
    await launchApp({ link: '/courses/course-unknown' });
    await heading('Elevation profile');
    await restartOfflineWithoutCache('/courses/course-unknown');
    await heading('Elevation profile');
    await press(/^Saved\./);
    await seeText('No connection');
  });
});

test("the featured collection is in the editors' order, by theme, region and prefecture", async () => {
  await launchApp({ link: '/search?kind=courses' });
  await press('See all: Featured courses');
  await seeText('3 prefectures · 3 courses');
  expect(cardsShown()).toEqual(['Canal Night Loop', 'Hikone Moat Loop', 'Rokko Lookout Climb']);
  expect(screen.queryByRole('radio', { name: /Hokkaido/ })).not.toBeOnTheScreen();

  await press('Kansai 2', 'radio');
  await press('Hyogo 1', 'radio');
  await waitFor(() => expect(cardsShown()).toEqual(['Rokko Lookout Climb']));
  expect(screen.queryByRole('checkbox', { name: /Castles/ })).not.toBeOnTheScreen();
  await press('All 2', 'radio');
  await press(/Castles/, 'checkbox');
  await waitFor(() => expect(cardsShown()).toEqual(['Hikone Moat Loop']));
  expect(screen.getByRole('radio', { name: 'Kansai 1' })).toBeChecked();
  await press(/The keep is in view all the way/);
  await expectPath('/courses/course-castle');
});
