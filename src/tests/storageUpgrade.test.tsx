// The fixture is what a busy member's phone held after using the first release. Never edit it.
import { act, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { z } from 'zod';
import { accountSchema } from '@domain/schemas/account';
import { pageOf } from '@domain/schemas/common';
import { courseSchema } from '@domain/schemas/course';
import { courseDetailSchema, eventDetailSchema, raceDetailSchema } from '@domain/schemas/details';
import { checkInPassSchema, entrySchema, runnerProfileSchema } from '@domain/schemas/entry';
import { articleSchema, feedSchema } from '@domain/schemas/feed';
import * as member from '@domain/schemas/member';
import { raceSchema } from '@domain/schemas/race';
import { teamSchema } from '@domain/schemas/team';
import { upgradeRow } from '@/services/storageUpgrade';
import { signOut } from '@/stores/session';
import fixture from './fixtures/firstReleaseBusyMember.json';
import { device, goOffline, launchApp, openLink, press, TEST_START } from './support/app';
import { setDeviceClock } from './support/device';
import { expectFormKept, seeText } from './support/entering';
import { HOUR } from './support/memberData';
import { storedText } from './support/myPages';

const KEPT_REPLIES = {
  '/articles/{id}': articleSchema,
  '/courses': z.array(courseSchema),
  '/courses/{id}': courseDetailSchema,
  '/events/{id}': eventDetailSchema,
  '/feed': feedSchema,
  '/races/{id}': raceDetailSchema,
  '/teams/{id}': teamSchema,
  '/me': accountSchema,
  '/me/badges': member.badgeListSchema,
  '/me/clips': pageOf(member.clipSchema),
  '/me/entries': z.array(entrySchema),
  '/me/records': z.object({ pages: z.array(pageOf(member.raceRecordSchema)) }),
  '/me/runner': runnerProfileSchema,
  '/me/summary': member.activitySummarySchema,
  '/me/team-requests': z.array(member.teamRequestSchema),
};

function schemaOf(key: string, value) {
  if (key.includes('/reply/')) return z.object({ data: KEPT_REPLIES[value.queryKey[1]] });
  if (key.includes('/pass/')) return checkInPassSchema;
  if (key.endsWith('/savedCourses')) return z.object({ saved: z.array(z.object({ course: courseSchema })) });
  if (key.endsWith('/reminders')) return z.object({ schedule: z.array(member.reminderSchema) });
  if (key.endsWith('/pendingClips'))
    return z.object({ changes: z.record(z.string(), z.object({ race: raceSchema })) });
  return z.unknown();
}

test("each upgraded row has all that today's API would send", () => {
  const rows = Object.entries(fixture.storage).flatMap(([key, value]) =>
    upgradeRow({ key: key.replace('v1/', ''), value }),
  );
  const lacking = rows.flatMap(({ key, value }) =>
    (schemaOf(key, value).safeParse(value).error?.issues ?? []).map(
      ({ path }) =>
        `${value.queryKey?.[1] ?? key}: ${path.filter((part) => typeof part === 'string').join('.')}`,
    ),
  );
  expect([...new Set(lacking)]).toEqual([]);
});

const [passRow, pass] = Object.entries(fixture.storage).find(([key]) => key.includes('member/pass/'))!;
const PASS_PATH = `/my/entries/${passRow.split('/').at(-1)}/pass`;
const olderRows = () => [...device.storage.keys()].filter((key) => key.startsWith('v1/'));

async function installFixture() {
  for (const [key, value] of Object.entries(fixture.storage)) device.storage.set(key, JSON.stringify(value));
  for (const [key, value] of Object.entries(fixture.keychain))
    device.keychain.set(key, JSON.stringify(value));
  setDeviceClock(Date.parse(TEST_START) + HOUR);
  await goOffline();
}

async function expectPass() {
  await launchApp({ link: PASS_PATH });
  await screen.findByLabelText('Check-in QR code');
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(pass.codePayload);
}

test('the pass, the drafts and all else open offline, also at the next launch, and are the member’s own', async () => {
  await installFixture();
  await expectPass();
  expect(olderRows()).toEqual([]);
  await expectPass();

  await openLink('/races/race-details/enter');
  await expectFormKept();
  await screen.findByDisplayValue('青井 走');
  const seen = {
    '/my/entries': 'Payment pending',
    '/my/records': '3:30:41',
    '/my/clips': 'City Landmark Marathon',
    '/teams/team-tokyo': 'Request pending',
    '/events/event-beginner': 'First Night Run',
    '/races/race-open': /6:30/,
    '/saved-courses': 'Hikone Moat Loop',
  };
  for (const [path, text] of Object.entries(seen)) {
    await openLink(path);
    await screen.findAllByText(text);
  }
  await openLink('/search');
  await press('Saved searches');
  await screen.findByRole('button', { name: /^Tokyo · This weekend/ });

  await act(signOut);
  await launchApp({ link: '/saved-courses' });
  await seeText('No saved courses yet');
});

test('a full device keeps the older rows until the new ones are written, and sign-out erases both', async () => {
  await installFixture();
  device.isStorageFull = true;
  await expectPass();
  await expectPass();
  await act(signOut);
  await waitFor(() => expect(storedText()).not.toContain(pass.codePayload));

  device.isStorageFull = false;
  await launchApp();
  expect(olderRows()).toEqual([]);
  expect(storedText()).toContain('Hikone Moat Loop');
});
