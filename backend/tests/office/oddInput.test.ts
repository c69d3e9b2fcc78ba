import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { LISTING_SHEET_NAMES } from '@backend/services/listings/allSheets';
import { casesOf } from '../databases';
import { entering, RUNNER } from '../entries/support';
import { aCourse, aQuestion, aRace, publish } from '../listings';
import { aNewcomer, authorizeUrl } from '../portal/app';
import { newBrowser } from '../portal/browser';
import { inbox } from '../portal/inbox';
import { siteUnderTest } from '../testSite';
import { editorAt, fieldsOn } from './editor';

const context = siteUnderTest();
const editor = editorAt(context);
inbox();

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  '\r\n',
  '%',
  '%00',
  '../..',
  '__proto__',
  '-1',
  '1e999',
  '9'.repeat(30),
  '0000-00-00',
];
const odd = fc.constantFrom(...ODD_TEXTS, '0000-01-01T00:00', '<script>', '未定', '𠮷'.repeat(3000));

let reference: string;
beforeAll(async () => {
  const race = aRace({ id: 'race' });
  await publish(context, { races: [race], courses: [aCourse({ id: 'course' })] });
  reference = (await entering(context).entered(race)).entry.paymentReference;
});

/** Sends the sound values with some of them made odd. */
async function expectNoFault(sound: Record<string, string>, send, numRuns = 25) {
  const changes = fc.dictionary(fc.constantFrom(...Object.keys(sound)), odd, { minKeys: 1, maxKeys: 2 });
  const property = fc.asyncProperty(changes, async (changed) => {
    const { status, html } = await send({ ...sound, ...changed });
    expect(status).toBeLessThan(500);
    expect(html).not.toContain('<script>');
  });
  await fc.assert(property, { seed: 8, numRuns: casesOf(numRuns) });
}

test.each([
  ...LISTING_SHEET_NAMES.map((kind) => `${kind}/new`),
  'races/edit?id=race',
  'texts',
  ...['distance', 'rounds/edit', 'questions/edit'].map((part) => `races/${part}?id=race`),
])('the form at %s survives odd values', async (path) => {
  const sound = fieldsOn(await editor.get(`/office/${path}`));
  await expectNoFault(sound, (fields) => editor.post(`/office/${path}`, fields), 12);
});

test('correcting an entry and checking in survive odd values', async () => {
  const { openRace, entered } = entering(context);
  const race = await openRace(
    { asksRunnerDetails: true, questions: [aQuestion({ options: [] })] },
    { feeYen: 0 },
  );
  const { entry } = await entered(race, { runner: RUNNER });
  const page = `/office/entry?id=${entry.id}`;
  const { _once, ...sound } = fieldsOn(await editor.get(page));
  for (const name of Object.keys(sound))
    expect((await editor.post(page, { ...sound, [name]: 'a\0' })).status, name).toBeLessThan(500);
  await expectNoFault(sound, (fields) => editor.post(page, fields));
  await expectNoFault({ code: 'a' }, (fields) => editor.post(`/office/passes?race=${race.id}`, fields));
});

test('the payment form survives odd values', async () => {
  const page = `/office/payments?reference=${reference}`;
  await expectNoFault({ ...fieldsOn(await editor.get(page)), paidOn: '2026-05-01' }, (fields) =>
    editor.post(page, fields),
  );
});

test.each([
  ['races', { q: 'a', page: '1', lang: 'en', done: 'saved' }],
  ['races/edit', { id: 'race' }],
  ['races/entrants', { id: 'race', q: 'a', distance: 'a', status: 'paid', page: '1' }],
  ['races/results', { id: 'race', q: 'a', page: '1' }],
  ['races/questions/edit', { id: 'race', part: 'a' }],
  ['races/draw', { id: 'race', round: 'a' }],
  ['passes', { race: 'race', q: 'a', runner: 'a', outcome: 'valid' }],
  ['picks/new', { title: 'a', targetId: 'race' }],
  ['payments', { reference: 'a' }],
  ['refunds', { book: 'race:race', page: '1' }],
  ['payment', { id: 'a' }],
  ['races/takings', { id: 'race' }],
  ['team-requests', { page: '1' }],
  ['log', { before: '1' }],
])('the address of %s survives odd values', (path, sound) =>
  expectNoFault(sound, (query) => editor.get(`/office/${path}?${new URLSearchParams(query)}`), 12),
);

test("signing in survives odd values in the form and in the app's request", async () => {
  const member = aNewcomer();
  await context.site.portal.accounts.createAccount(member);
  const request = Object.fromEntries(new URLSearchParams(authorizeUrl().split('?')[1]));
  const browser = newBrowser(context);

  await expectNoFault(member, (fields) => browser.post('/portal/sign-up', fields), 12);
  await expectNoFault(request, (query) => browser.get(authorizeUrl(query)), 60);
  const signIn = (query) =>
    browser.post(
      `/portal/sign-in?${new URLSearchParams({ authorize: String(new URLSearchParams(query)) })}`,
      member,
    );
  await expectNoFault(request, signIn, 12);

  const grant = {
    client_id: request.client_id,
    code: 'a',
    code_verifier: 'a',
    refresh_token: 'a',
    redirect_uri: 'a',
  };
  for (const grant_type of ['authorization_code', 'refresh_token']) {
    await expectNoFault(grant, (fields) =>
      browser.post('/portal/auth/oauth2/token', { ...fields, grant_type }),
    );
  }
});
