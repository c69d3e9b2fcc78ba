import { fireEvent, screen, within } from '@testing-library/react-native';
import { expectPath, launchApp, press, standin } from './support/app';
import { launchAsMember, seeText } from './support/entering';
import { THREE_ROUND_RACE } from './support/roundRaces';

beforeEach(() => standin.addListings({ races: [THREE_ROUND_RACE] }));

test('race detail has a timeline of the rounds, with its divisions and parties', async () => {
  await launchAsMember('/races/zelkova');
  const stops = await screen.findAllByTestId(/^round-/);
  expect(stops.map(({ props }) => props.testID)).toEqual([
    'round-athletes',
    'round-residents',
    'round-general',
  ]);
  const [athletes, residents, general] = stops;
  expect(athletes).toHaveTextContent(/Closed.*10kmを35分以内で走れる方/);
  expect(within(athletes).queryByRole('button')).toBeNull();
  expect(residents).toHaveTextContent(
    /Open.*Tue, May 5 23:59.*Residents of Miyagi.*一般の部.*¥3,000.*100 places/,
  );
  expect(general).toHaveTextContent(/Opening soon.*Lottery.*Anybody.*Result: Wed, Jun 10 12:00.*In 8 days/);

  for (const fact of ['Women · 19 and over', '¥1,500', '¥7,000 a party', '50 parties', '4–10 runners'])
    expect(screen.getByText(fact)).toBeOnTheScreen();
  expect(screen.getByText('県民枠 · Closes Tue, May 5 23:59')).toBeOnTheScreen();

  fireEvent.press(within(general).getByRole('button', { name: 'Prepare entry · 一般枠' }));
  await expectPath('/races/zelkova/enter?roundId=general');
  await seeText('Fill this in before entry opens');
});

test('Home lists the race under both sections, each time by the round that is meant', async () => {
  await launchApp();
  const card = async (section: string) =>
    within(await screen.findByTestId(`${section}-rail`)).getByRole('button', { name: /^(?!Clip).*Zelkova/ });
  expect(await card('opening')).toHaveTextContent(/Opens Sat, May 9 20:00.*一般枠.*Opening soon.*Lottery/);
  expect(await card('closing')).toHaveTextContent(/Closes Tue, May 5 23:59.*県民枠/);
});

test("the lottery filter finds it, and its row tells equal lengths apart at an adult's fee", async () => {
  await launchApp({ link: '/search?kind=races&method=lottery' });
  await seeText('1 race');
  const row = screen.getByRole('button', { name: /^(?!Clip).*Zelkova/ });
  expect(row).toHaveTextContent(/一般の部.*¥4,000/);
  expect(row).toHaveTextContent(/ペア.*¥7,000 a party/);
  expect(row).not.toHaveTextContent(/¥1,500|¥3,000/);
  await press(/^(?!Clip).*Zelkova/);
  await expectPath('/races/zelkova');
});
