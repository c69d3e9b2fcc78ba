import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { device, expectPath, launchApp, openLink, openTab, press, signIn, standin } from './support/app';
import { typeInto } from './support/entering';
import { choose, expectCount, expectListed, openFilters } from './support/searching';

const MINATO = 'Minato Sea Breeze Marathon';
const EDOGAWA = 'Edogawa Sunset Run';
const LANDMARK = 'City Landmark Marathon';

/** Through the platform's own picker, which speaks in the device's zone. */
async function pick(label: string, wallClock: Date) {
  const dialog = Platform.OS === 'android' && jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await press(label);
  const picker = dialog ? dialog.mock.lastCall![0] : screen.UNSAFE_getByProps({ display: 'spinner' }).props;
  await act(async () => picker.onValueChange({}, wallClock));
  if (!dialog) await press('Done');
}

test('check 2: Tokyo and a fee of up to ¥5,000 list only that, with the distances that meet it', async () => {
  await launchApp({ signedInAs: await standin.newMember() });
  openTab('Search');
  await expectCount('15 races');
  await openFilters();
  await press('Choose prefectures');
  await choose('Area', 'Tokyo');
  await screen.findByText('Show 3 races');
  await typeInto('Highest fee', '５０００');
  await press('Show 2 races');

  await expectListed(EDOGAWA, MINATO);
  expect(screen.getAllByText(/, Tokyo$/)).toHaveLength(2);
  expect(screen.getAllByText(/^¥/).map(({ props }) => props.children)).toEqual(['¥2,500', '¥4,000']);
  await expectPath('/search?kind=races&prefecture=13&feeMax=5000');

  await press('Remove Up to ¥5,000');
  await expectListed(EDOGAWA, MINATO, LANDMARK);
});

test('the sheet counts as it goes, filter by filter', async () => {
  await launchApp({ link: '/search' });
  await openFilters();
  for (const [filter, option, count] of [
    ['Area', 'Kanto', '6 races'],
    ['Dates', 'Next month', '5 races'],
    ['Distance', 'Half', '5 races'],
    ['Entry status', 'Opening soon', '2 races'],
    ['Entry period', 'Closing within 7 days', '1 race'],
    ['Fee', 'Free', '1 race'],
    ['Time limit', '7\u00A0h or more', '2 races'],
    ['Start time', 'Until 08:00', '1 race'],
    ['Rating', '★4 or more', '2 races'],
    ['Type', 'Trail', '1 race'],
  ] as const) {
    await choose(filter, option);
    await screen.findByText(`Show ${count}`);
    fireEvent.press(screen.getByText('Reset'));
    await screen.findByText('Show 15 races');
  }
});

test('places left, no day-before pickup and "can I finish" with a start delay', async () => {
  await launchApp({ link: '/search?prefecture=13,14' });
  await openFilters();
  await screen.findByText('Show 4 races');
  await press(/^Places left/, 'switch');
  await screen.findByText('Show 3 races');
  await press(/^No day-before pickup/, 'switch');
  await screen.findByText('Show 2 races');

  await typeInto('Pace per km (min)', '1');
  expect(screen.getByText('Enter a pace from 2:00/km to 30:00/km')).toBeOnTheScreen();
  await typeInto('Pace per km (min)', '9');
  await typeInto('Start delay', '5');
  await press('Show 1 race');
  await expectListed(EDOGAWA);
  expect(
    screen.getByRole('button', { name: 'Remove Can finish at 9:00/km · 5 min delay' }),
  ).toBeOnTheScreen();
});

test('dates and times come from the pickers, and a reversed range is explained and never sent, on both platforms', async () => {
  await launchApp({ link: '/search' });
  await openFilters();
  await pick('Earliest start', new Date(2020, 0, 15, 18, 0));
  await pick('From date', new Date(2026, 5, 1, 12));
  await screen.findByText('Show 1 race');
  await pick('To date', new Date(2026, 4, 20, 12));

  const message = 'The end (Wed, May 20) comes before the start (Mon, Jun 1).';
  expect(screen.getAllByText(message)).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled();
  await press('Close');
  expect(screen.queryByText(EDOGAWA)).not.toBeOnTheScreen();
  await press('Change it');
  await press('Clear To date');
  await press('Show 1 race');
  expect(device.requests.filter(({ line }) => line.includes('dateTo'))).toEqual([]);
});

test('a fee that is no number, or a reversed one in a link, gets a message', async () => {
  await launchApp({ link: '/search?feeMin=9000&feeMax=800&minRating=9&distance=sprint' });
  await screen.findByText('The minimum (¥9,000) is above the maximum (¥800).');
  await press('Change it');
  await typeInto('Highest fee', 'abc');
  expect(screen.getByText('Enter a number from 0 to 100,000,000')).toBeOnTheScreen();
  await typeInto('Highest fee', '12,000');
  await press('Show 3 races');
});

test('results follow the typing in one uncontrolled field, and stay until the next arrive', async () => {
  await launchApp({ link: '/search' });
  await expectCount('15 races');
  const field = screen.getByLabelText('Keyword');
  await standin.fault({ route: 'GET /races', delayMs: 1000 });
  for (const text of ['し', 'しお', 'しおk']) fireEvent.changeText(field, text);
  await expectPath(`/search?kind=races&q=${encodeURIComponent('しおk')}`);
  expect(screen.getByText(EDOGAWA)).toBeOnTheScreen();

  await expectCount('1 race');
  await expectListed(MINATO);
  expect(field).toBeOnTheScreen();
  expect(field.props.value).toBeUndefined();
  expect(device.requests.filter(({ line }) => line.includes('q='))).toHaveLength(1);
});

test('a near spelling is marked, and a keyword that led somewhere is offered again after a restart', async () => {
  await launchApp({ link: '/search' });
  await typeInto('Keyword', 'saporro');
  await screen.findByText('Nothing matches “saporro” exactly. These are near spellings.');
  await press(/Sapporo Poplar/);
  await expectPath('/races/race-opening');

  await launchApp({ link: '/search' });
  fireEvent(await screen.findByLabelText('Keyword'), 'focus');
  await press('saporro');
  await expectCount('1 race');
  await press('Clear Keyword');
  await press('Clear history');
  expect(screen.queryByRole('button', { name: 'saporro' })).not.toBeOnTheScreen();
});

test('no matches: the filter to loosen, hits elsewhere, and Clear filters', async () => {
  await launchApp({ link: '/search?prefecture=27&distance=full' });
  await screen.findByText('No matches');
  expect(screen.getByRole('button', { name: 'Without Osaka' })).toHaveTextContent(/5 races/);
  await press('Without Marathon');
  await expectListed('Yodogawa Blue Sky 10K');

  await typeInto('Keyword', '走友会');
  await press('1 team');
  await expectListed('Asahi Running Club');

  await press('Races', 'radio');
  await press('Clear filters');
  await expectCount('15 races');
  await expectPath('/search?kind=races');
  expect(screen.getByLabelText('Keyword').props.defaultValue).toBe('');
});

test('races that are open come before a closed one that is sooner, until Race date is chosen', async () => {
  const [OPEN, CLOSED] = [MINATO, 'Kawagoe Storehouse Half'];
  await launchApp({ link: '/search?prefecture=11,13' });
  await expectListed(OPEN, CLOSED);
  await press('Sort by: Open first');
  await press('Race date', 'radio');
  await expectListed(CLOSED, OPEN);
});

test('sorts; a link to the running app replaces the search, and a visit to another tab keeps it', async () => {
  await launchApp({ link: '/search?prefecture=13' });
  await press(/^Sort by/);
  await press('Top rated', 'radio');
  await expectListed(LANDMARK, MINATO, EDOGAWA);

  await openLink('/search?q=hakuba');
  await expectCount('1 race');
  expect(screen.getByLabelText('Keyword').props.defaultValue).toBe('hakuba');

  await typeInto('Keyword', 'half');
  await expectCount('5 races');
  openTab('My');
  openTab('Search');
  await expectPath('/search?kind=races&q=half');
  await openLink('/search');
  await expectCount('15 races');
});

test('a shared link carries my pace as a figure, and leaves the pace of whoever opens it alone', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchApp({ link: '/search?prefecture=13' });
  await press('Can I finish?');
  await typeInto('Pace per km (min)', '10');
  await press('Show 1 race');
  await press('Share this search');
  expect(JSON.stringify(share.mock.lastCall)).toContain(
    `${standin.origin}/search?kind=races&prefecture=13&pace=600"`,
  );

  await launchApp({ link: '/search?kind=races&prefecture=13&pace=300' });
  await press('Remove Can finish at 5:00/km');
  await press('Can I finish?');
  await screen.findByRole('button', { name: 'Remove Can finish at 10:00/km' });
});

test('a guest clips a row and comes back to the same search', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/search?kind=races&prefecture=13' });
  await press(`Clip ${EDOGAWA}`, 'switch');
  await signIn(member);
  await expectPath('/search?kind=races&prefecture=13');
  await screen.findByRole('switch', { name: `Clip ${EDOGAWA}`, checked: true });
});

test('a failed search offers Retry', async () => {
  await launchApp({ link: '/search' });
  await expectCount('15 races');
  await standin.fault({ route: 'GET /races', status: 500 });
  // The quick filter, which stands above the rows that also say Half.
  fireEvent.press(screen.getAllByRole('button', { name: 'Half' })[0]!);
  await press('Retry');
  await expectCount('5 races');
});
