import { screen, waitFor } from '@testing-library/react-native';
import {
  expectPath,
  goOffline,
  goOnline,
  launchApp,
  pause,
  press,
  signIn,
  standin,
  type TestMember,
} from './support/app';
import {
  enterBehindTheApp,
  entriesOf,
  expectFormKept,
  fillEntryForm,
  launchAsMember,
  seeText,
  submittedKeys,
} from './support/entering';
import { watchTimeouts } from './support/timeouts';

const FORM = '/races/race-cheap/enter';
const route = 'POST /entries';

let member: TestMember;

beforeEach(async () => {
  member = await launchAsMember(FORM);
  await fillEntryForm();
});

async function expectOneEntry(): Promise<void> {
  await seeText('Entry received');
  expect(await entriesOf(member)).toMatchObject([
    { status: 'pending_payment', answers: { tshirtSize: 'M' } },
  ]);
  expect(new Set(submittedKeys()).size).toBe(1);
}

/** The backend makes the entry, and the app never hears of it. */
async function loseTheReply(): Promise<void> {
  await standin.fault({ route: 'GET /me/entries', count: 'always', status: 504 });
  await standin.fault({ route, count: 'always', drop: 'reply' });
  await press('Submit entry');
  await press('Stop retrying');
  await seeText('Your entry is not confirmed');
}

test.each([
  ['a lost reply', { drop: 'reply' }],
  ['a dropped request', { drop: 'request' }],
  ['a 504', { status: 504 }],
  ['a 429', { status: 429, retryAfterSec: 1 }],
  ['a 503', { status: 503, retryAfterSec: 1 }],
] as const)('%s ends in one entry, with no second press', async (_name, fault) => {
  await standin.fault({ route, ...fault });
  await press('Submit entry');
  await expectOneEntry();
  expect(submittedKeys()).toHaveLength(2);
});

test('a time-out ends in one entry', async () => {
  const send = globalThis.fetch;
  let isMade = false;
  const silent = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (init?.method !== 'POST') return send(url, init);
    silent.mockRestore();
    isMade = (await send(url, init)).ok;
    return new Promise(() => undefined);
  });
  const runOutOfTime = watchTimeouts();
  await press('Submit entry');
  await waitFor(() => expect(isMade).toBe(true));
  await runOutOfTime();
  await expectOneEntry();
  expect(submittedKeys()).toHaveLength(2);
});

test('Retry-After is counted down, and holds for another press too', async () => {
  await standin.fault({ route, status: 429, retryAfterSec: 600 });
  await press('Submit entry');
  await seeText('The server is busy');
  await seeText(/^Sending again in (60|59)\d s/);
  await press('Stop retrying');
  await press('Submit entry');
  await seeText('The server is busy');
  expect(submittedKeys()).toHaveLength(1);
});

test('an expired token goes through Sign-in and on to the entry', async () => {
  await standin.fault({ route, status: 401 });
  await press('Submit entry');
  await signIn(member);
  await expectOneEntry();
});

test('an entry is never queued offline, and never looks entered', async () => {
  await goOffline();
  await press('Submit entry');
  await seeText('Your entry is not confirmed');
  await goOnline();
  await pause(2000);
  expect(submittedKeys()).toEqual([]);

  await launchApp({ link: '/races/race-cheap' });
  await press('Enter');
  await expectFormKept();
  await press('Submit entry');
  await expectOneEntry();
});

test('the key survives a restart', async () => {
  await standin.fault({ route, count: 'always', status: 504 });
  await press('Submit entry');
  await press('Stop retrying');
  await launchApp({ link: FORM });
  await seeText('Your entry is not confirmed');
  await expectFormKept();
  await standin.clearFaults();
  await press('Submit entry');
  await expectOneEntry();
});

test('after a restart, an entry that had gone through is found without sending again', async () => {
  await loseTheReply();
  const sent = submittedKeys().length;
  await standin.clearFaults();
  await launchApp({ link: FORM });
  await expectOneEntry();
  expect(submittedKeys()).toHaveLength(sent);
});

test('a form edited after a lost reply shows the entry that was made, and says so', async () => {
  await loseTheReply();
  await standin.clearFaults();
  await press('XL', 'radio');
  await press('Submit entry');
  await seeText(/^Your first submission had gone through/);
  await expectOneEntry();
});

test('a key that was spent on an entry since cancelled is replaced', async () => {
  await loseTheReply();
  await standin.clearFaults();
  const [first] = await entriesOf(member);
  await standin.api('POST', `/entries/${first.id}/cancel`, { as: member });
  await press('Submit entry');
  await seeText('Entry received');
  const statuses = (await entriesOf(member)).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['cancelled', 'pending_payment']);
});

test('an entry made on another device is pointed to, not passed off as this one', async () => {
  const { id } = await enterBehindTheApp(member, 'race-cheap', '5k');
  await press('Submit entry');
  await press('View entry');
  await expectPath(`/my/entries/${id}`);
  await seeText('Payment pending');
  expect(screen.queryByText('Entry received')).not.toBeOnTheScreen();
});
