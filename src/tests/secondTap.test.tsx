import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openLink, pause, press, standin } from './support/app';
import { fillEntryForm, launchAsMember, seeText } from './support/entering';

let clock = 0;

/** Presses what is under the finger each time, in one place and 200 ms apart. */
async function tapTwice(name: RegExp, role = 'button') {
  clock += 10_000;
  for (const timestamp of [clock, clock + 200]) {
    const [control] = await screen.findAllByRole(role, { name });
    fireEvent.press(control!, { nativeEvent: { pageX: 340, pageY: 200, timestamp } });
    await pause(0);
  }
}

test('a course stays saved, the bin takes only one, and Undo puts it back in its place', async () => {
  await launchApp({ link: '/courses/course-hill' });
  await press('Save course');
  await openLink('/courses/course-castle');
  await tapTwice(/^Save course|^Saved\./);
  await openLink('/saved-courses');
  const listed = () =>
    screen.getAllByText(/^(Hikone Moat Loop|Rokko Lookout Climb)$/).map(({ props }) => props.children);
  await tapTwice(/^Remove .* from saved courses/);
  expect(listed()).toEqual(['Rokko Lookout Climb']);
  await press(/^Undo/);
  expect(listed()).toEqual(['Hikone Moat Loop', 'Rokko Lookout Climb']);
});

test('a search stays saved, the bin takes only one, and Undo brings it back', async () => {
  await launchApp({ link: '/search?kind=races&prefecture=13' });
  await press('Save this search', 'switch');
  await openLink('/search?kind=races&prefecture=27');
  await tapTwice(/^Save this search/, 'switch');
  await press('Saved searches');
  await tapTwice(/^Delete /);
  expect(screen.getAllByRole('button', { name: /^Delete / })).toHaveLength(1);
  await press('Undo: Removed Osaka');
  await press('Close');
  expect(screen.getByRole('switch', { name: 'Save this search' })).toBeChecked();
});

test("a prepared entry's last reminder comes back with its clip, by a new tap or by Undo", async () => {
  const member = await launchAsMember('/races/race-opening/enter');
  const expectOffsets = (...offsets: number[]) =>
    waitFor(async () => {
      const { items } = await standin.api('GET', '/me/reminders', { as: member });
      expect(
        items.filter(({ type }) => type === 'clip_entry_open').map(({ offsetMin }) => offsetMin),
      ).toEqual(offsets);
    });
  await fillEntryForm();
  await press('Check and save');
  await expectOffsets(1440, 10);

  await openLink('/races/race-opening');
  await tapTwice(/^Clip/, 'switch');
  await expectOffsets();
  await press(/^Clip/, 'switch');
  await expectOffsets(1440, 10);

  await openLink('/my/clips');
  await press(/^Remove Sapporo/);
  await expectOffsets();
  await press(/^Undo/);
  await seeText('Draft ready');
  await expectOffsets(1440, 10);
});
