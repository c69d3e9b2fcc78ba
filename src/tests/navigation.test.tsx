import { act, screen } from '@testing-library/react-native';
import { SCREEN_NAMES, SCREENS } from '@/config/screens';
import { currentScreen, goBack, openScreen } from '@/services/navigation';
import { currentPath, expectPath, launchApp, openLink, openTab, press, standin } from './support/app';

const back = () => act(async () => goBack());

test('starts on Home and switches tabs', async () => {
  await launchApp();
  expect(currentPath()).toBe('/');
  openTab('Search');
  await expectPath('/search');
  openTab('My');
  await expectPath('/my');
});

test('every screen opens by its link', async () => {
  await launchApp({ signedInAs: await standin.newMember() });
  for (const name of SCREEN_NAMES) {
    await openLink(`/${SCREENS[name].path.replace(/:section.*/, 'picks').replace(/:\w+/, 'none')}`);
    expect(currentScreen()?.[0]).toBe(name);
  }
});

test('a link that starts the app has a way back', async () => {
  await launchApp({ link: '/races/race-open' });
  expect(currentScreen()).toEqual(['Race', { id: 'race-open' }]);
  await back();
  expect(currentPath()).toBe('/search');
});

test('a search link carries its filters as text', async () => {
  await launchApp({ link: `/search?kind=races&q=${encodeURIComponent('富山 A&B')}&prefecture=13,14` });
  expect(currentScreen()).toEqual(['Search', { kind: 'races', q: '富山 A&B', prefecture: '13,14' }]);
});

test.each(['/nowhere', '/races/%E0%A4%A', '/feed/other'])('%s leads Home', async (link) => {
  await launchApp({ link });
  expect(currentPath()).toBe('/');
});

test('a detail screen opens inside the current tab, once for a double tap', async () => {
  await launchApp();
  await act(async () => {
    openScreen('Race', { id: 'race-open' });
    openScreen('Race', { id: 'race-open' });
  });
  await act(async () => openScreen('Race', { id: 'race-cheap' }));
  await back();
  expect(currentPath()).toBe('/races/race-open');
  await back();
  expect(currentPath()).toBe('/');
});

test("a guest who follows a link to a member's screen is asked to sign in", async () => {
  await launchApp({ link: '/my/entries', language: 'ja' });
  await press('ログイン・新規登録');
  expect(await screen.findByText('次のスタートラインへ')).toBeOnTheScreen();
  await press('閉じる');
  await expectPath('/my/entries');
});
