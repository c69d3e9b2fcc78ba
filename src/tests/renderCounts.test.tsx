import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@domain/time';
import { queryClient } from '@/services/queryCache';
import { noteServerTime, serverNow } from '@/services/serverClock';
import { launchApp, pause, standin } from './support/app';
import { inDays, raceNamed } from './support/homeFeed';
import { plansOf } from './support/memberData';

/** The titles of the cards in which anything has rendered. */
const mockRendered = new Set<string>();

jest.mock('@/components/common/ListingCards', () => {
  const { Profiler } = require('react');
  const cards = jest.requireActual('@/components/common/ListingCards');
  const profiled = (Card) =>
    function ProfiledCard(props) {
      return (
        <Profiler id={props.title} onRender={(title) => mockRendered.add(title)}>
          <Card {...props} />
        </Profiler>
      );
    };
  return { ...cards, ListingRow: profiled(cards.ListingRow), RailCard: profiled(cards.RailCard) };
});

const clipButton = (name: string) => screen.findByRole('switch', { name: `Clip ${name}` });

async function untilQuiet() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await pause(0);
}

async function showCards(link: string) {
  const member = await standin.newMember();
  const raceDate = '2026-05-02';
  await standin.addListings({
    races: [
      raceNamed('minutes-left', inDays(-1), inDays(0, 50 * MINUTE_MS), { raceDate }),
      raceNamed('hours-left', inDays(-1), inDays(0, 330 * MINUTE_MS), { raceDate }),
    ],
  });
  await launchApp({ link, signedInAs: member });
  await clipButton('minutes-left');
  await untilQuiet();
  expect([...mockRendered]).toEqual(expect.arrayContaining(['minutes-left', 'hours-left']));
  mockRendered.clear();
  return member;
}

beforeEach(() => mockRendered.clear());

describe.each([
  ['Home', '/'],
  ['Search', '/search?kind=races'],
])('on %s', (_screen, link) => {
  test('a tick renders only the card whose countdown has changed', async () => {
    await showCards(link);
    act(() => noteServerTime(serverNow() + MINUTE_MS, Date.now(), Date.now()));
    expect([...mockRendered]).toEqual(['minutes-left']);
  });

  test('a clip renders only its own card, from the tap until the backend has it', async () => {
    const member = await showCards(link);
    fireEvent.press(await clipButton('minutes-left'));
    await waitFor(async () => expect(await plansOf(standin, member)).toEqual(['minutes-left']));
    await untilQuiet();
    expect([...mockRendered]).toEqual(['minutes-left']);
  });
});
