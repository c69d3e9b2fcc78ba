import { act, waitFor } from '@testing-library/react-native';
import { callApi } from '@/services/api';
import { apiQuery } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { saveFile } from '@/services/saveFile';
import { serverNow } from '@/services/serverClock';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { currentPath, device, goOffline, launchApp, pause, standin, TEST_START } from './support/app';
import { deviceEvents } from './support/device';

const TEAM = { params: { id: 'team-tokyo' } };
const getTeam = () => callApi('GET', '/teams/{id}', TEAM);
const keptTeam = () => apiQuery<{ id: string }>('/teams/{id}', { ...TEAM, keep: 'recent' });

test("a refusal carries the backend's code and its message in the chosen language", async () => {
  await launchApp();
  await act(async () => setPreferences({ language: 'ja' }));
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

test('the stored cache is bounded, and gives up recent replies before those always kept', async () => {
  await launchApp();
  const keep = (id: string, keeping: 'always' | 'recent') =>
    queryClient.fetchQuery({
      ...apiQuery('/teams/{id}', { params: { id }, keep: keeping }),
      queryFn: () => id.padEnd(100_000, '.'),
    });
  await keep('first', 'always');
  for (let index = 0; index < 20; index++) await keep(`later-${index}`, 'recent').then(() => pause(2));
  await pause(400);
  await waitFor(() => expect(device.storage.get('v1/device/queries')?.includes('later-19')).toBe(true));
  expect(device.storage.get('v1/device/queries')!.includes('first.')).toBe(true);
  expect(device.storage.get('v1/device/queries')!.length).toBeLessThan(610_000);
});

test.each([
  '{"half',
  'null',
  '[1]',
  '{"timestamp":1,"buster":"","clientState":{"queries":[7]},"homeRegions":3}',
])('the app starts with %s in every stored row', async (damage) => {
  const silenced = (['error', 'warn'] as const).map((level) =>
    jest.spyOn(console, level).mockImplementation(),
  );
  const rows = [
    'device/queries',
    'member/queries',
    'device/preferences',
    'member/session',
    'device/clockOffset',
  ];
  for (const row of rows) device.storage.set(`v1/${row}`, damage);
  await launchApp();
  expect(currentPath()).toBe('/');
  silenced.forEach((spy) => spy.mockRestore());
  expect(usePreferences.getState().homeRegions).toEqual([]);
  expect(await getTeam()).toMatchObject({ id: 'team-tokyo' });
});

test('the app works with its storage full', async () => {
  device.isStorageFull = true;
  await launchApp();
  await act(async () => setPreferences({ paceSecPerKm: 450 }));
  expect(await queryClient.fetchQuery(keptTeam())).toMatchObject({ id: 'team-tokyo' });
  expect(usePreferences.getState().paceSecPerKm).toBe(450);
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
