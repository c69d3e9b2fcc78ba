import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { apiQuery, wholeListQuery } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { chooseLanguage } from '@/stores/preferences';
import { signOut } from '@/stores/session';
import { device, goOffline, goOnline, launchApp, returnToForeground, standin } from './support/app';

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const renderInApp = <Result,>(useIt: () => Result) => renderHook(useIt, { wrapper }).result;

test('a paged query adds a page at a time', async () => {
  await launchApp();
  const { items } = await standin.api('GET', '/races?limit=4');
  const paged = renderInApp(() => usePagedQuery('/races', { query: { limit: 2 } }));
  await waitFor(() => expect(paged.current.items).toEqual(items.slice(0, 2)));
  await act(() => paged.current.query.fetchNextPage());
  await waitFor(() => expect(paged.current.items).toEqual(items));
});

test('a whole list follows its cursors to the end', async () => {
  const teams = Array.from({ length: 120 }, (_, index) => ({
    id: `many-${index}`,
    name: `走友会${index}`,
    prefectureCode: 13,
  }));
  await standin.reset({ fixtures: false });
  await standin.addListings({ teams });
  await launchApp();
  expect(await queryClient.fetchQuery(wholeListQuery('/teams'))).toHaveLength(120);
});

test('a query is fetched again in the foreground, on reconnecting and in a new language', async () => {
  await launchApp();
  const team = renderInApp(() => useApiQuery(apiQuery('/teams/{id}', { params: { id: 'team-osaka' } })));
  const asked = () => device.requests.filter(({ line }) => line.endsWith('/team-osaka'));
  const expectFetches = (count: number) =>
    waitFor(() => expect([asked().length, queryClient.isFetching()]).toEqual([count, 0]));

  await expectFetches(1);
  await returnToForeground();
  await expectFetches(2);
  await goOffline();
  await goOnline();
  await expectFetches(3);
  await act(async () => chooseLanguage('ja'));
  await expectFetches(4);
  expect(asked().at(-1)!.headers['Accept-Language']).toBe('ja');
  expect(team.current.data).toMatchObject({ id: 'team-osaka' });
});

test("a member's query lets go of its data at sign-out, and asks nothing for a guest", async () => {
  const member = await standin.newMember();
  await launchApp({ signedInAs: member });
  const account = renderInApp(() => useApiQuery(apiQuery('/me')));
  await waitFor(() => expect(account.current.data).toMatchObject({ id: member.id }));
  await act(signOut);
  expect(account.current).toMatchObject({ data: undefined, fetchStatus: 'idle' });
});
