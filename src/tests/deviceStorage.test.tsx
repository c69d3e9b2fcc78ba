import { act, screen, waitFor } from '@testing-library/react-native';
import { apiQuery } from '@/services/apiQueries';
import { unsavedRows } from '@/services/deviceStorage';
import { entriesQuery } from '@/services/entries';
import { queryClient } from '@/services/queryCache';
import type { Keeping } from '@/services/storedQueries';
import { clipsQuery } from '@/stores/clips';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { saveCourse } from '@/stores/savedCourses';
import { signOut } from '@/stores/session';
import { discardStoredReplies } from '@/stores/startup';
import {
  device,
  goOffline,
  launchApp,
  press,
  quitApp,
  returnToForeground,
  signIn,
  standin,
} from './support/app';
import { setDeviceClock } from './support/device';
import { expectFormKept, fillEntryForm, launchAsMember } from './support/entering';
import { clipBehindTheApp, memberWithPass } from './support/memberData';
import { memberRows, storedText, synced } from './support/myPages';
import { phone } from './support/phone';

const NOT_SAVED = /^Couldn't save on this device/;

const teamQuery = (id: string, keep: Keeping) => apiQuery('/teams/{id}', { params: { id }, keep });
const receive = (id: string, keep: Keeping, size: number) =>
  queryClient.fetchQuery({ ...teamQuery(id, keep), queryFn: () => ({ text: '.'.repeat(size) }) });
const isCached = (id: string) => !!queryClient.getQueryData(teamQuery(id, 'recent').queryKey);

async function launchWithPass() {
  const made = await memberWithPass(standin);
  await clipBehindTheApp(standin, made.member, 'race-opening');
  await launchApp({ signedInAs: made.member });
  await synced();
  return made;
}

describe('stored replies', () => {
  test.each([
    ['bytes', 20, 100_000],
    ['rows', 70, 10],
  ])(
    'are bounded in %s: the oldest recent ones go, and never one that is always kept',
    async (_, count, size) => {
      await launchApp();
      await receive('first', 'always', 100_000);
      for (let index = 1; index <= count; index++) await receive(`later-${index}`, 'recent', size);
      await launchApp();
      expect(['first', 'later-1', `later-${count}`].map(isCached)).toEqual([true, false, true]);
      expect(storedText().length).toBeLessThan(1_200_000);
    },
  );

  test('go on being written after the clock is set back', async () => {
    await launchApp();
    await receive('before', 'recent', 10);
    setDeviceClock(Date.now() - 3_600_000);
    await receive('after', 'recent', 10);
    await launchApp();
    expect(isCached('after')).toBe(true);
  });

  test('hold 500 clips of races with long descriptions, beside the entries', async () => {
    const { entryId } = await launchWithPass();
    await goOffline();
    const { queryKey } = clipsQuery();
    const [clip] = queryClient.getQueryData(queryKey)!.items;
    const items = Array.from({ length: 500 }, (_, index) => ({
      ...clip!,
      raceId: `race-${index}`,
      race: { ...clip!.race, id: `race-${index}`, description: '海'.repeat(2000) },
    }));
    await act(async () => queryClient.setQueryData(queryKey, { items, nextCursor: null }));
    await launchApp();
    expect(queryClient.getQueryData(queryKey)!.items).toHaveLength(500);
    expect(queryClient.getQueryData(entriesQuery().queryKey)).toMatchObject([{ id: entryId }]);
  });

  test('are discarded after a crash, except the entries, which lead to the pass', async () => {
    const { entryId } = await launchWithPass();
    await goOffline();
    const replies = () => [...device.storage].filter(([key]) => key.includes('/reply/'));
    await discardStoredReplies();
    expect(replies()).toEqual([[expect.stringContaining('/me/entries'), expect.stringContaining(entryId)]]);
  });
});

describe('a full device', () => {
  test.each([
    ['a course', '/courses/course-night-loop', 'Save course', 'button'],
    ['a search', '/search?kind=events&prefecture=13', 'Save this search', 'switch'],
  ])('says that %s was not saved, and saves it once there is room', async (_, link, name, role) => {
    const isSaved = () =>
      [...device.storage].some(
        ([key, text]) => /savedCourses|searches/.test(key) && /night-loop|13/.test(text),
      );
    await launchApp({ link });
    await screen.findByRole(role, { name });
    device.isStorageFull = true;
    await press(name, role);
    await screen.findAllByText(NOT_SAVED);
    expect(isSaved()).toBe(false);

    device.isStorageFull = false;
    await press(name, role);
    await waitFor(() => expect(isSaved()).toBe(true));
  });

  test('says that a prepared entry was not saved, and keeps the form', async () => {
    await launchAsMember('/races/race-opening/enter');
    await fillEntryForm();
    device.isStorageFull = true;
    await press('Check and save');
    await screen.findAllByText(NOT_SAVED);
    await expectFormKept();
    expect(screen.queryByText(/^Draft saved/)).not.toBeOnTheScreen();
  });

  test('keeps a change for the run, and stores it once there is room', async () => {
    await launchApp();
    device.isStorageFull = true;
    await act(async () => setPreferences({ paceSecPerKm: 450 }));
    expect(unsavedRows.getState().keys).toContain('personal/guest/preferences');

    device.isStorageFull = false;
    await returnToForeground();
    await waitFor(() => expect(unsavedRows.getState().keys).toEqual([]));
    await launchApp();
    expect(usePreferences.getState().paceSecPerKm).toBe(450);
  });

  test('can still sign in', async () => {
    const { member, entryId } = await memberWithPass(standin);
    device.isStorageFull = true;
    await launchApp({ link: '/sign-in' });
    await signIn(member);
    expect(await queryClient.fetchQuery(entriesQuery())).toMatchObject([{ id: entryId }]);
  });

  test('a row that Android could not read back is refused, so the saved courses are not all lost', async () => {
    await launchApp();
    const course = await standin.api('GET', '/courses/course-night-loop');
    await saveCourse(course, Date.now());
    expect(await saveCourse({ ...course, id: 'long', routeText: '道'.repeat(800_000) }, Date.now())).toBe(
      false,
    );
    await launchApp({ link: '/saved-courses' });
    await screen.findByText('Canal Night Loop');
  });
});

describe("a member's rows", () => {
  test('are erased at launch, with the notifications, if the app was ended halfway through a sign-out', async () => {
    await launchWithPass();
    await waitFor(() => expect(phone.scheduled.size).toBe(2));
    await quitApp();
    device.storage.delete('v2/member/session');
    await launchApp();
    expect(memberRows()).toEqual([]);
    expect(queryClient.getQueryData(entriesQuery().queryKey)).toBeUndefined();
    expect(phone.scheduled.size).toBe(0);
  });

  test('stay when the session merely could not be read', async () => {
    const { passPath } = await launchWithPass();
    await goOffline();
    device.unreadableRows.add('v2/member/session');
    await launchApp();
    device.unreadableRows.clear();
    await launchApp({ link: passPath });
    await screen.findByLabelText('Check-in QR code');
  });

  test('are erased at sign-out even if they could not be read', async () => {
    const { entryId } = await launchWithPass();
    await goOffline();
    device.unreadableRows.add(`v2/member/pass/${entryId}`);
    await launchApp();
    await act(signOut);
    expect(storedText()).not.toContain(entryId);
  });
});
