import { screen, waitFor } from '@testing-library/react-native';
import { usePreferences } from '@/stores/preferences';
import { useKeptSearches } from '@/stores/searches';
import {
  expectPath,
  launchApp,
  openLink,
  openTab,
  press,
  returnToForeground,
  signIn,
  standin,
} from './support/app';
import { seeText, typeInto } from './support/entering';
import { memberWithPass } from './support/memberData';
import { signOutInSettings, storedText, synced } from './support/myPages';

async function leaveTraces() {
  await openLink('/courses/course-castle');
  await press('Save course');
  await press('Set my pace to see the time');
  await typeInto('Pace per km (min)', '7');
  await press('Save');
  await openLink('/search?kind=races&q=minato&myPace=true');
  await press('Save this search', 'switch');
  await press(/^(?!Clip).*Minato Sea Breeze Marathon/);
}

async function expectTraces(areShown: boolean) {
  await openLink('/saved-courses');
  await seeText(areShown ? 'Hikone Moat Loop' : 'No saved courses yet');
  expect(usePreferences.getState().paceSecPerKm).toBe(areShown ? 420 : null);
  expect(useKeptSearches.getState()).toMatchObject(
    areShown ? { keywords: ['minato'], saved: [{ q: 'minato' }] } : { keywords: [], saved: [] },
  );
}

async function signInAs(member) {
  await openLink('/sign-in');
  await signIn(member);
}

test("a guest's pace, keywords, searches and courses pass to the first member, and to nobody after", async () => {
  const [first, second] = [await standin.newMember(), await standin.newMember()];
  await launchApp();
  await leaveTraces();
  await signInAs(first);
  await signOutInSettings();
  openTab('Search');
  await expectPath('/search');
  await expectTraces(false);

  await signInAs(second);
  await expectTraces(false);
  await signOutInSettings();
  await launchApp({ link: '/courses/course-hill' });
  await press('Save course');
  await signInAs(first);
  await expectTraces(true);
  await seeText('Rokko Lookout Climb');

  await openLink('/my/settings');
  await press(/Delete account/);
  await press('Delete for good');
  await waitFor(() => expect(storedText()).not.toMatch(/paceSecPerKm|"keywords"|"saved":\[\{/));
});

test.each(['signed in', 'signed out'])(
  'a second device, %s, forgets an account that was deleted',
  async (state) => {
    const { member, pass } = await memberWithPass(standin);
    await launchApp({ link: '/courses/course-castle' });
    await signInAs(member);
    await press('Save course');
    await synced();
    expect(storedText()).toContain(pass.codePayload);
    if (state === 'signed out') await signOutInSettings();

    await standin.api('DELETE', '/me', { as: member });
    await (state === 'signed in' ? returnToForeground() : launchApp());
    await waitFor(() =>
      expect(storedText()).not.toMatch(new RegExp(`${member.email}|codePayload|"saved":\\[\\{`)),
    );
    expect(screen.queryByText('Please sign in again')).not.toBeOnTheScreen();
  },
);
