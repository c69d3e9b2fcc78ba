import { fireEvent, screen } from '@testing-library/react-native';
import { expectPath, launchApp, press, standin } from './support/app';
import { typeInto } from './support/entering';
import { choose, expectCount, expectListed } from './support/searching';

const race = (name: string, raceDate: string, town: string, feeYen: number | null) => ({
  id: name,
  name,
  prefectureCode: 13,
  town,
  raceDate,
  distances: [{ id: name, label: 'Half', distanceKm: 21.0975, feeYen }],
});

beforeEach(async () => {
  await standin.reset({ fixtures: false });
  await standin.addListings({
    races: [
      race('Bay', '2027-03-07', '江東区', 5000),
      race('Valley', '2027-03-14', '青梅市', null),
      race('Park', '2027-04-04', '府中市', 4000),
      race('Bygone', '2026-01-11', '港区', 4000),
    ],
  });
});

test('typed conditions are chips; removing one keeps the others, and unknown fees can be shown', async () => {
  await launchApp({ link: '/search' });
  await typeInto('Keyword', 'half in March under 5000 yen');
  await expectCount('1 race');
  await screen.findByText('1 more is hidden only because a value is unknown');
  await press('Include unknown values');
  await expectListed('Bay', 'Valley');

  await press('Remove Mar');
  await expectPath('/search?kind=races&distance=half&feeMax=5000&includeUnknown=true');
  await expectCount('3 races');
  await press('Dates');
  await choose('Dates', 'Apr');
  await screen.findByText('Show 1 race');
});

test('a town is chosen among its namesakes, sorts the races, and is offered again as my town', async () => {
  await launchApp({ link: '/search' });
  await press('Near');
  await typeInto('Town or station', 'fuchu');
  const namesakes = await screen.findAllByText('Fuchu');
  expect(namesakes).toHaveLength(3);
  fireEvent.press(namesakes[0]);
  await press('Show 3 races');
  await press(/^Sort by/);
  await press('Nearest', 'radio');
  await expectListed('Park', 'Valley', 'Bay');
  expect(screen.getByText(/^23.km away · Ome, Tokyo$/)).toBeOnTheScreen();

  await press('Courses', 'radio');
  await press('Near');
  await press('My town: Fuchu', 'checkbox');
  await screen.findByRole('checkbox', { name: /^Within 10.km$/, checked: true });
});

test('a race that has been run is offered', async () => {
  await launchApp({ link: '/search?q=Bygone' });
  await press(/^See the past ones/);
  await expectListed('Bygone');
});
