import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { races } from '@backend/db/tables/catalogue';
import { sendOwedMail } from '@backend/services/notices/outbox';
import { aDistance } from '../listings';
import { paying } from '../money/support';
import { editorAt, errorAt, fieldsOn } from '../office/editor';
import { siteUnderTest } from '../testSite';
import { startSmtpServer } from './smtpServer';

const smtp = await startSmtpServer();
afterAll(smtp.close);

const context = siteUnderTest({ smtpUrl: `smtp://${smtp.host}`, logLevel: 'silent' });
const editor = editorAt(context);
const { entered, noticesOf, openRace, paidUp } = paying(context);

test('the office shows what mail is unsent and why, and sends it again when asked', async () => {
  const { as } = await entered(await openRace());
  smtp.mood = 'refusing';
  await sendOwedMail(context.site);
  expect((await editor.get('/office')).text).toContain('Mail that has failed 1');
  const { text } = await editor.get('/office/mail');
  for (const part of ['The mail server refused it', as.email, '451 Try again later'])
    expect(text).toContain(part);

  smtp.mood = 'taking';
  await editor.post('/office/mail');
  await sendOwedMail(context.site);
  expect((await editor.get('/office/mail')).text).toContain('No mail is unsent.');
});

test('a message goes to the entrants chosen by distance and status, once, and only as it was previewed', async () => {
  const race = await openRace({ distances: [aDistance(), aDistance({ label: 'ハーフ' })] });
  const inHalf = { distanceId: race.distances[1].id };
  const all = [await paidUp(race, inHalf), await entered(race, inHalf), await paidUp(race)];
  const page = `/office/races/message?id=${race.id}`;
  expect(errorAt(await editor.edit(page), 'title')).toBeTruthy();

  const typed = {
    title: '荷物預け',
    body: '<b>7時</b>から\r\nです',
    'status.paid': 'on',
    [`distance.${inHalf.distanceId}`]: 'on',
  };
  const preview = await editor.post(page, typed);
  expect(preview.text).toContain('Members who will get this: 1.');
  const sending = { ...fieldsOn(preview), send: 'yes' };
  expect((await editor.post(page, { ...sending, title: '変更' })).text).toContain('Nothing is sent yet');
  await Promise.all([editor.post(page, sending), editor.post(page, sending)]);

  const messages = await Promise.all(
    all.map(async (own) => (await noticesOf(own)).filter(({ kind }) => kind === 'message')),
  );
  expect(messages).toMatchObject([
    [{ title: '荷物預け: みなと潮風マラソン', body: '<b>7時</b>から\nです' }],
    [],
    [],
  ]);
});

test('an editor calls a race off with a fixed refund, also one that was cancelled before refunds could be chosen', async () => {
  const race = await openRace();
  const own = await paidUp(race);
  await context.site.db.update(races).set({ disruption: 'cancelled' }).where(eq(races.id, race.id));
  expect((await editor.get('/office/takings')).text).toContain('no refund has been chosen');

  const page = `/office/races/call-off?id=${race.id}`;
  expect(errorAt(await editor.edit(page, { refund: 'fixed', sure: '○' }), 'fixedYen')).toBeTruthy();
  const { text } = await editor.edit(page, { refund: 'fixed', fixedYen: '2,000', sure: '○' });
  expect(text).toContain('Received ¥12,000 Kept ¥10,000 Owed back ¥2,000');
  expect(await own.reread()).toMatchObject({ endReason: 'called_off', refundDueYen: 2000 });
});
