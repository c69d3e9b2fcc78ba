import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@domain/time';
import {
  expectPath,
  goOffline,
  launchApp,
  press,
  returnToForeground,
  standin,
  type TestMember,
} from './support/app';
import { entryFor, inDays, raceNamed } from './support/homeFeed';

let member: TestMember;
beforeEach(async () => {
  member = await standin.newMember();
});

const clip = (raceId: string) => standin.api('PUT', '/me/clips', { as: member, body: { raceId } });
const enter = (raceId: string) => standin.api('POST', '/entries', { as: member, body: entryFor(raceId) });
const expectHero = (text: RegExp) =>
  waitFor(() => expect(screen.getByTestId('hero')).toHaveTextContent(text));

async function moveClock(now: string) {
  await standin.setClock(now);
  await returnToForeground();
}

test('a payment that is due leads to its pay page', async () => {
  const entry = await enter('race-open');
  await launchApp({ signedInAs: member });
  await expectHero(/Payment due7 days leftMinato Sea Breeze MarathonFri, May 8 23:59 · ¥4,000/);
  await press(/Go to payment/);
  await expectPath(`/my/entries/${entry.id}/pay`);
});

test('the nearest deadline leads, and gives way to the next as it passes', async () => {
  await enter('race-open');
  await clip('race-opening');
  await clip('race-closing');
  await launchApp({ signedInAs: member });
  await expectHero(/Entry opensIn 3 daysSapporo Poplar Avenue MarathonOpens Mon, May 4 20:00/);

  await moveClock(inDays(4, 10 * HOUR_MS + 1));
  await expectHero(/Entry closes4 hours leftSakura Canola HalfCloses today 23:59/);
  await moveClock(inDays(5));
  await expectHero(/Payment due2 days left/);
});

test('a paid race counts down to its day, also offline, and its clip no longer counts', async () => {
  await standin.addListings({
    races: [raceNamed('soon', inDays(-9), inDays(2), { raceDate: '2026-05-11' })],
  });
  await clip('soon');
  const entry = await enter('soon');
  await standin.pay(entry.id);
  await launchApp({ signedInAs: member });
  await expectHero(/Your next raceIn 10 dayssoonMon, May 11 10:00/);
  await goOffline();
  await launchApp();
  await expectHero(/Your next raceIn 10 days/);
});

test('on race day it offers the pass, and afterwards the top pick is back', async () => {
  await standin.addListings({
    races: [raceNamed('soon', inDays(-9), inDays(1), { raceDate: '2026-05-03' })],
  });
  const entry = await enter('soon');
  await standin.pay(entry.id);
  await standin.setClock(inDays(2, 3 * HOUR_MS));
  await launchApp({ signedInAs: member });
  await expectHero(/Your next raceToday/);
  await press(/Show check-in pass/);
  await expectPath(`/my/entries/${entry.id}/pass`);

  await standin.setClock(inDays(3));
  await launchApp();
  await expectHero(/Top pick/);
});

test('a race with a saved draft leads back to its form, even once it is unclipped', async () => {
  await launchApp({ signedInAs: member, link: '/races/race-opening/enter' });
  await press('M', 'radio');
  await press('Check and save');
  await waitFor(async () =>
    expect((await standin.api('GET', '/me/clips', { as: member })).items).toHaveLength(1),
  );
  await standin.api('DELETE', '/me/clips?raceId=race-opening', { as: member });

  await launchApp();
  await screen.findByRole('switch', { name: 'Clip Sapporo Poplar Avenue Marathon', checked: false });
  await expectHero(/Entry opensIn 3 daysSapporo.*Draft saved/);
  await press(/Open draft/);
  await expectPath('/races/race-opening/enter');
});

test('a cancelled or full race is no deadline', async () => {
  await clip('race-cancelled');
  await clip('race-full');
  await clip('race-opening-later');
  await launchApp({ signedInAs: member });
  await expectHero(/Entry opensIn 30 days/);
});
