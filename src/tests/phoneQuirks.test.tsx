import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { raiseBrightness } from '@/services/fullBrightness';
import { toServerTime } from '@/services/serverClock';
import { expectPath, launchApp, openLink, press, standin } from './support/app';
import { deviceEvents, setDeviceClock } from './support/device';
import { enterMarathon, HOUR, PAY_BY } from './support/memberData';
import { synced } from './support/myPages';
import { phone, restartPhoneAt } from './support/phone';

test('a link closes the sheet that was open, and a shared https link opens its screen, on both platforms', async () => {
  await launchApp({ link: '/search' });
  await press('Filters');
  await screen.findByRole('button', { name: 'Close' });
  await openLink('/teams/team-tokyo');
  await expectPath('/teams/team-tokyo');
  expect(screen.queryByRole('button', { name: 'Close', includeHiddenElements: true })).toBeNull();

  await act(async () => deviceEvents.link.emit({ url: `${standin.origin}/races/race-open` }));
  await expectPath('/races/race-open');
});

test('a reminder that fell due while the phone was off arrives once, on both platforms', async () => {
  const member = await standin.newMember();
  await enterMarathon(standin, member);
  await launchApp({ link: '/my/settings', signedInAs: member });
  await waitFor(() => expect(phone.scheduled.size).toBe(2));
  await synced();

  const deviceTime = PAY_BY - 70 * HOUR - toServerTime(0);
  await standin.setClock(PAY_BY - 70 * HOUR);
  setDeviceClock(deviceTime);
  restartPhoneAt(deviceTime);
  expect(phone.delivered).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  for (let launch = 0; launch < 2; launch++) {
    await launchApp();
    await synced();
    expect(phone.delivered.map(({ identifier }) => identifier)).toEqual([expect.stringContaining(':4320:')]);
  }
});

test('the pass is brightened where Android cannot read the brightness, on both platforms', async () => {
  phone.isBrightnessUnreadable = Platform.OS === 'android';
  const restore = raiseBrightness();
  await waitFor(() => expect(phone.brightness).toBe(1));
  restore();
  await waitFor(() => expect(phone.brightness).toBe(0.4));
});

test.each(['http://magazine.example/a', 'https://expired.example/a'])(
  'an article at %s is offered in the browser, not called offline, on both platforms',
  async (url) => {
    await standin.importSheet(
      'articles',
      'articles.csv',
      `記事ID,タイトル,URL,公開日時\nunsafe,Old site,${url},2026-04-01 10:00`,
    );
    await launchApp({ link: '/articles/unsafe' });
    expect(await screen.findByText('This page has no secure connection')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Open in browser' })).not.toHaveLength(0);
  },
);
