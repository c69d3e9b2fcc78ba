import { act, screen } from '@testing-library/react-native';
import { callApi } from '@/services/api';
import { apiQuery } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { saveFile } from '@/services/saveFile';
import { serverNow } from '@/services/serverClock';
import { chooseLanguage } from '@/stores/preferences';
import { device, goOffline, launchApp, standin, TEST_START } from './support/app';
import { deviceEvents } from './support/device';

const TEAM = { params: { id: 'team-tokyo' } };
const getTeam = () => callApi('GET', '/teams/{id}', TEAM);
const keptTeam = () => apiQuery<{ id: string }>('/teams/{id}', { ...TEAM, keep: 'recent' });

test("a refusal carries the backend's code and its message in the chosen language", async () => {
  await launchApp();
  await act(async () => chooseLanguage('ja'));
  await expect(callApi('GET', '/teams/{id}', { params: { id: 'none/?' } })).rejects.toMatchObject({
    kind: 'refusal',
    status: 404,
    code: 'not_found',
    message: '見つかりませんでした',
  });
});

test('a call times out after 15 seconds, also while reading the body', async () => {
  await launchApp();
  const neverEnding = { ok: true, headers: new Headers(), text: () => new Promise(() => undefined) };
  const stalled = jest.spyOn(globalThis, 'fetch').mockResolvedValue(neverEnding);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  let kind;
  getTeam().catch((error) => (kind = error.kind));
  await jest.advanceTimersByTimeAsync(14_999);
  expect(kind).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  stalled.mockRestore();
  expect(kind).toBe('timeout');
});

test('a request goes out although NetInfo says offline', async () => {
  await launchApp();
  await act(async () => deviceEvents.connection.emit({ isConnected: false }));
  expect(await queryClient.fetchQuery(keptTeam())).toMatchObject({ id: 'team-tokyo' });
});

test('a reply that was on its way when the connection was lost does not hide the offline bar', async () => {
  await launchApp();
  await act(async () => {
    const onItsWay = getTeam();
    await new Promise(setImmediate);
    deviceEvents.connection.emit({ isConnected: false });
    await onItsWay;
  });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await act(getTeam);
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('a query turned away with Retry-After comes back by itself', async () => {
  await launchApp();
  await standin.fault({ route: 'GET /teams/{id}', status: 429, retryAfterSec: 1 });
  expect(await queryClient.fetchQuery(keptTeam())).toMatchObject({ id: 'team-tokyo' });
});

test("kept replies and the server's time outlast a failed refresh and an offline restart", async () => {
  await launchApp();
  const unkept = apiQuery('/teams/{id}', { params: { id: 'team-osaka' } });
  await Promise.all([queryClient.fetchQuery(keptTeam()), queryClient.fetchQuery(unkept)]);
  await goOffline();
  await expect(queryClient.fetchQuery({ ...keptTeam(), staleTime: 0 })).rejects.toMatchObject({
    kind: 'offline',
  });

  await launchApp();
  expect(queryClient.getQueryData(keptTeam().queryKey)).toMatchObject({ id: 'team-tokyo' });
  expect(queryClient.getQueryData(unkept.queryKey)).toBeUndefined();
  expect(new Date(serverNow()).toISOString().slice(0, 13)).toBe(TEST_START.slice(0, 13));
});

test('a failed call is reported by its pattern, status and user id alone, and only with Firebase set up', async () => {
  const member = await standin.newMember();
  await standin.fault({ route: 'GET /teams/{id}', status: 500, count: 'always' });
  await launchApp({ signedInAs: member });
  await getTeam().catch(() => undefined);
  expect(device.crashReports).toEqual([]);

  device.hasFirebase = true;
  await launchApp();
  await getTeam().catch(() => undefined);
  expect(device.crashReports).toContainEqual({ message: 'GET /teams/{id} 500', userId: member.id });
});

test('a file from the backend is offered under a safe name', async () => {
  await launchApp();
  await saveFile(
    '/races/{id}/calendar.ics',
    { params: { id: 'race-open' } },
    { title: '../みなと 10/K', type: 'ics' },
  );
  expect(device.sharedFiles).toEqual([
    { name: '-みなと-10-K.ics', text: expect.stringContaining('BEGIN:VCALENDAR') },
  ]);
});
