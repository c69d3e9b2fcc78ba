import { beforeEach, describe, expect, test } from 'vitest';
import { sendOwedMail } from '@backend/services/notices/outbox';
import { runEveryTask } from '@backend/tasks/schedule';
import { paying } from '../money/support';
import { aNewcomer, theApp } from '../portal/app';
import { inbox } from '../portal/inbox';
import { siteUnderTest, TEST_NOW } from '../testSite';

const context = siteUnderTest();
const { api, clock } = context;
const { editRace, enter, entered, noticesOf, openRace, pay } = paying(context);
const { mailsTo } = inbox();
beforeEach(() => clock.freeze(TEST_NOW));

const inLanguage = (language: string) => ({ 'accept-language': language });

test("a member's notices are listed newest first, in the language asked for, and read up to the one seen", async () => {
  const own = await entered(await openRace({ nameEn: 'Sea Breeze Marathon' }));
  await pay(own.entry);
  const { body: first } = await api('GET /me/notices?limit=1', { ...own, headers: inLanguage('ja') });
  expect(first).toMatchObject({
    unreadCount: 2,
    items: [{ title: '【入金確認】みなと潮風マラソン', isRead: false }],
  });
  expect((await api(`GET /me/notices?cursor=${first.nextCursor}`, own)).body).toMatchObject({
    nextCursor: null,
    items: [
      {
        title: 'Entry received: Sea Breeze Marathon',
        body: expect.stringContaining('Pay ¥12,000 by Fri 8 May 2026'),
      },
    ],
  });

  await own.cancel();
  const body = { upTo: first.items[0].id };
  await api('PUT /me/notices/read', { as: await context.member(), body });
  expect((await api('GET /me/notices/unread', own)).body).toEqual({ unreadCount: 3 });
  expect((await api('PUT /me/notices/read', { ...own, body })).body).toEqual({ unreadCount: 1 });
});

test('a mail is in the language that the member last used, and is sent once', async () => {
  const race = await openRace({ nameEn: 'Sea Breeze Marathon' });
  const [english, silent] = [await context.member(), await context.member()];
  await enter(english, race, {}, inLanguage('en-GB'));
  await enter(silent, race);
  await sendOwedMail(context.site);
  await sendOwedMail(context.site);

  expect(mailsTo(english.email)).toEqual([expect.stringContaining('Entry received: Sea Breeze Marathon')]);
  expect(mailsTo(silent.email)).toEqual([expect.stringContaining('【エントリー受付】みなと潮風マラソン')]);
});

test('an unverified address is told only that there is a notice', async () => {
  const newcomer = aNewcomer();
  const { body: entry } = await enter(
    await theApp(context).signUp(newcomer),
    await openRace(),
    {},
    inLanguage('en'),
  );
  await sendOwedMail(context.site);
  const mail = mailsTo(newcomer.email).find((text) => text.includes('You have a new notice'));
  expect(mail).toContain('/my/notices');
  expect(mail).not.toMatch(new RegExp(`みなと|12,000|${entry.id}`));
});

test('a deleted account is sent nothing', async () => {
  const own = await entered(await openRace());
  await api('DELETE /me', own);
  await sendOwedMail(context.site);
  expect(mailsTo(own.as.email)).toEqual([]);
});

describe('a payment reminder', () => {
  async function remindersAt(now: string, ...members) {
    clock.freeze(now);
    await runEveryTask(context.site);
    await runEveryTask(context.site);
    const lists = await Promise.all(members.map(noticesOf));
    return lists.map((items) => items.filter(({ kind }) => kind === 'payment_reminder').length);
  }

  test('goes by mail, once each, only where no device has scheduled it and its topic is on', async () => {
    const race = await openRace();
    const all = [await entered(race), await entered(race), await entered(race)];
    const [bare, withDevice, turnedOff] = all;
    const { items } = (await api('GET /me/reminders', withDevice)).body;
    const scheduled = items.map(({ id, fireAt }) => ({ id, fireAt }));
    await api('PUT /me/reminders/report', {
      ...withDevice,
      body: { token: 'phone', scheduled, delivered: [] },
    });
    await api('PUT /me/topics', { ...turnedOff, body: { payment_deadline: false } });

    expect(await remindersAt('2026-05-05T23:00:00+09:00', ...all)).toEqual([0, 0, 0]);
    expect(await remindersAt('2026-05-06T00:10:00+09:00', ...all)).toEqual([1, 0, 0]);
    expect(await remindersAt('2026-05-08T00:10:00+09:00', ...all)).toEqual([2, 0, 0]);
    expect(mailsTo(bare.as.email).at(-1)).toContain('お支払い期限が近づいています');
  });

  test('is mailed again for a deadline that has moved', async () => {
    const race = await openRace({ raceDate: '2026-05-06', entryClosesAt: '2026-05-02T00:00:00.000Z' });
    const own = await entered(race);
    expect(await remindersAt('2026-05-03T09:00:00+09:00', own)).toEqual([1]);
    await editRace(race, { 開催日: '2026-06-07' });
    expect(await remindersAt('2026-05-06T09:00:00+09:00', own)).toEqual([2]);
  });
});
