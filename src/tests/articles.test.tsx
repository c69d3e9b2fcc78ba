import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { BackHandler, Platform, Share } from 'react-native';
import { goBack } from '@/services/navigation';
import { queryClient } from '@/services/queryCache';
import { device, expectPath, goOffline, goOnline, launchApp, press, standin } from './support/app';
import { watchTimeouts } from './support/timeouts';

const PACKING = /初マラソンの持ち物/;
const OFFLINE = "You're offline, so this article can't load";

const webView = () => screen.findByTestId('web-view');
const pageLoaded = async () => {
  await webView();
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
};
const articleRail = async () => within(await screen.findByTestId('articles-rail'));
const openPacking = async () => fireEvent.press((await articleRail()).getByText('初マラソンの持ち物'));

test('a new article opens in the web view, and is marked as read from then on', async () => {
  await launchApp();
  expect((await articleRail()).getAllByText('New')).toHaveLength(1);
  await openPacking();
  await pageLoaded();
  expect(device.requests.map(({ line }) => line)).toContainEqual(
    expect.stringContaining('GET /portal/articles/article-packing?lang=en'),
  );
  await waitFor(() => expect(device.storage.has('v2/personal/guest/readArticles')).toBe(true));

  await launchApp();
  expect((await articleRail()).getAllByText('Read')).toHaveLength(1);
  expect((await articleRail()).queryByText('New')).not.toBeOnTheScreen();
});

test('offline it shows the message, the summary and the related races, and Retry loads it', async () => {
  await launchApp();
  await articleRail();
  await goOffline();
  await openPacking();
  await screen.findByText(OFFLINE);
  expect(screen.getByText('前日までにそろえるものをまとめました。')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Minato Sea Breeze Marathon/ })).toBeOnTheScreen();

  await launchApp();
  expect((await articleRail()).queryByText('Read')).not.toBeOnTheScreen();
  await openPacking();
  await screen.findByText(OFFLINE);
  await goOnline();
  await press('Retry');
  await pageLoaded();
  expect(screen.queryByText(OFFLINE)).not.toBeOnTheScreen();
});

test('a page that answers with an error offers Retry, and does not count as read', async () => {
  await standin.addListings({
    articles: [
      {
        id: 'gone',
        title: 'Gone',
        url: `${standin.origin}/portal/articles/nowhere`,
        publishedAt: '2026-05-01T00:00:00Z',
      },
    ],
  });
  await launchApp({ link: '/articles/gone' });
  await screen.findByText('Not found');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await act(async () => goBack());
  expect((await articleRail()).queryByText('Read')).not.toBeOnTheScreen();
});

test('it shows progress, and follows only http(s) addresses', async () => {
  await launchApp({ link: '/articles/article-partner' });
  await pageLoaded();
  const view = await webView();
  fireEvent(view, 'loadProgress', { nativeEvent: { progress: 0.6 } });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });

  const follows = (url: string) => view.props.onShouldStartLoadWithRequest({ url, isTopFrame: true });
  expect(['https://magazine.example/next', 'HTTP://magazine.example/'].map(follows)).toEqual([true, true]);
  const refused = [
    'javascript:alert(1)',
    'file:///notes.txt',
    'intent://scan',
    'httpx://magazine.example',
    'data:text/html,hi',
    'tel:0',
    'https://',
    '',
  ];
  expect(refused.filter(follows)).toEqual([]);
});

test('an article whose own address is not http(s) is not loaded', async () => {
  await standin.addListings({
    articles: [{ id: 'odd', title: 'Odd', url: 'file:///notes.txt', publishedAt: '2026-04-01T00:00:00Z' }],
  });
  await launchApp({ link: '/articles/odd' });
  await screen.findByText("This address can't be opened");
  expect(screen.queryByTestId('web-view')).not.toBeOnTheScreen();
});

test('the bar goes back a page, shares the article and opens the present page in the browser', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchApp({ link: '/articles/article-partner' });
  await pageLoaded();
  fireEvent(await webView(), 'load', {
    nativeEvent: { url: 'https://magazine.example/shoes/2', canGoBack: true },
  });

  await screen.findByRole('button', { name: 'Previous page' });
  await press('Open in browser');
  expect(WebBrowser.openBrowserAsync).toHaveBeenLastCalledWith('https://magazine.example/shoes/2');
  await press('Share');
  expect(JSON.stringify(share.mock.lastCall)).toContain('https://magazine.example/shoes"');
  await press('Previous page');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Previous page' })).not.toBeOnTheScreen());
});

test("an article's related races are a tap away", async () => {
  await launchApp({ link: '/articles/article-packing' });
  await press('1 related race');
  await press(/Minato Sea Breeze Marathon/);
  await expectPath('/races/race-open');
});

test('See all searches the articles by tag and by keyword', async () => {
  const gone = (name: RegExp) =>
    waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
  await launchApp();
  await press('See all: Articles');
  await press('初心者', 'checkbox');
  await screen.findByRole('button', { name: /シューズの選び方/ });
  await gone(/ペース配分/);

  fireEvent.changeText(screen.getByRole('searchbox'), 'シューズ');
  await gone(PACKING);
  expect(screen.getByRole('button', { name: /シューズの選び方/ })).toBeOnTheScreen();

  fireEvent.changeText(screen.getByRole('searchbox'), '水泳');
  await press('Clear filters');
  await screen.findByRole('button', { name: /ペース配分/ });
  await expectPath('/articles');
});

test('a page that stays silent for 15 seconds offers Retry', async () => {
  await standin.fault({ route: 'GET /portal/articles/{id}', delayMs: 600_000 });
  const runOutOfTime = watchTimeouts();
  await launchApp({ link: '/articles/article-packing' });
  await webView();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await runOutOfTime();
  expect(screen.queryByTestId('web-view')).not.toBeOnTheScreen();
  await press('Retry');
  await pageLoaded();
});

if (Platform.OS === 'android') {
  test("Android's back button retraces the frame's pages before it leaves the article", async () => {
    const handlers: (() => unknown)[] = [];
    const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.unshift(handler);
      return { remove: () => void handlers.splice(handlers.indexOf(handler), 1) };
    });
    const pressBack = () => act(async () => void handlers.some((handler) => handler()));
    await launchApp({ link: '/articles/article-packing' });
    await pageLoaded();
    const withoutFrame = handlers.length;
    fireEvent(await webView(), 'load', { nativeEvent: { url: 'https://example.com/2', canGoBack: true } });
    await waitFor(() => expect(handlers).toHaveLength(withoutFrame + 1));

    await pressBack();
    await waitFor(() => expect(handlers).toHaveLength(withoutFrame));
    await expectPath('/articles/article-packing');
    await pressBack();
    await expectPath('/');
    listening.mockRestore();
  });
}
