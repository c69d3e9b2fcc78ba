import { beforeEach, describe, expect, it } from 'vitest';
import { deviceTokens } from '@backend/db/tables/member';
import { recordPayment } from '@backend/services/entries/payments';
import { anArticle, anEvent, aRound, publish } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { changeRace, enter, publishRace } from './support';

const context = siteUnderTest();
const { api, clock } = context;
let member;

beforeEach(async () => {
  clock.freeze(TEST_NOW);
  member = await context.member();
});

const WINDOW = { entryOpensAt: '2026-05-10T11:00:00.000Z', entryClosesAt: '2026-05-20T08:00:00.000Z' };

const schedule = async (language = 'en') =>
  (await api('GET /me/reminders', { as: member, headers: { 'accept-language': language } })).body.items;
const offsets = async () => (await schedule()).map(({ offsetMin }) => offsetMin);
const clip = (race, extra = {}) => api('PUT /me/clips', { as: member, body: { raceId: race.id, ...extra } });
const setTopics = async (body) => (await api('PUT /me/topics', { as: member, body })).body;
const report = ({ scheduled = [], delivered = [], token = 'phone' }) =>
  api('PUT /me/reminders/report', {
    as: member,
    body: {
      token,
      scheduled: scheduled.map(({ id, fireAt }) => ({ id, fireAt })),
      delivered: delivered.map(({ id }) => id),
    },
  });

async function clippedRace(overrides = WINDOW, extra = {}) {
  const race = await publishRace(context, overrides);
  expect((await clip(race, extra)).status).toBe(200);
  return race;
}

describe('a clipped race', () => {
  it('is announced 24 hours before it opens and 48 before it closes, with the deadline in the text', async () => {
    const race = await clippedRace({ ...WINDOW, nameEn: 'Harbour Marathon' });
    await clip(race);
    const about = { raceId: race.id, entryId: null, opens: { kind: 'race', id: race.id }, isOverdue: false };
    expect(await schedule('ja')).toMatchObject([
      {
        ...about,
        type: 'clip_entry_open',
        fireAt: '2026-05-09T11:00:00.000Z',
        body: 'エントリーは2026年5月10日(日) 20:00に始まります。',
      },
      { ...about, type: 'clip_entry_close', fireAt: '2026-05-18T08:00:00.000Z', title: race.name },
    ]);
    expect((await schedule())[1]).toMatchObject({
      title: 'Harbour Marathon',
      body: 'Entry closes on Wed 20 May 2026, 17:00 (Japan time).',
    });
  });

  it('adds 10 minutes before opening for as long as it has a draft', async () => {
    const race = await clippedRace(WINDOW, { hasDraft: true });
    await clip(race);
    expect((await schedule())[1]).toMatchObject({
      type: 'clip_entry_open',
      fireAt: '2026-05-10T10:50:00.000Z',
    });
    await clip(race, { hasDraft: false });
    expect(await offsets()).toEqual([1440, 2880]);
  });

  it('moves with its dates, and tells once more of an opening that was postponed', async () => {
    const race = await clippedRace();
    const [opening, closing] = await schedule();
    await report({ delivered: [opening] });
    await changeRace(context, race, {
      entryOpensAt: '2026-05-12T11:00:00Z',
      entryClosesAt: '2026-05-25T08:00:00Z',
    });
    const [again, ...rest] = await schedule();
    expect(again).toMatchObject({ type: 'clip_entry_open', fireAt: '2026-05-11T11:00:00.000Z' });
    expect(rest).toMatchObject([{ id: closing.id, fireAt: '2026-05-23T08:00:00.000Z' }]);
    await report({ delivered: [again] });
    expect(await schedule()).toEqual(rest);
  });

  it('follows every round, names it, and tells once of those that open together', async () => {
    const first = { opensAt: '2026-05-10T01:00:00Z', closesAt: '2026-05-15T08:00:00Z' };
    const race = await clippedRace({
      rounds: [
        aRound({ label: '県民枠', ...first }),
        aRound({ label: 'アスリート枠', ...first }),
        aRound({ label: '一般枠', opensAt: '2026-06-01T01:00:00Z' }),
      ],
    });
    const reminders = await schedule();
    expect(
      reminders.map(({ type, body }) => `${type} ${body.match(/[【[](.*)[】\]]/)[1].replace(' / ', '／')}`),
    ).toEqual([
      'clip_entry_open 県民枠／アスリート枠',
      'clip_entry_close 県民枠／アスリート枠',
      'clip_entry_open 一般枠',
      'clip_entry_close 一般枠',
    ]);
    expect(reminders.map(({ opens }) => opens.id)).toEqual(Array(4).fill(race.id));
  });

  it.each([
    { disruption: 'cancelled' },
    { disruption: 'moved' },
    { withdrawn: true },
    { entryOpensAt: null, entryClosesAt: null },
  ])('is silent once it has %o', async (change) => {
    await changeRace(context, await clippedRace(), change);
    expect(await schedule()).toEqual([]);
  });

  it('is silent once unclipped, and to other members', async () => {
    const race = await clippedRace();
    expect((await api('GET /me/reminders', { as: await context.member() })).body.items).toEqual([]);
    await api(`DELETE /me/clips?raceId=${race.id}`, { as: member });
    expect(await schedule()).toEqual([]);
  });

  it('has no closing reminder while the member holds a place', async () => {
    await enter(context, member, await clippedRace({}));
    expect(await offsets()).toEqual([4320, 1440]);
    clock.freeze('2026-05-09T00:00:00+09:00');
    expect(await offsets()).toEqual([2880]);
  });
});

describe('an unpaid entry', () => {
  it('is announced 72 and 24 hours before its deadline, until it is paid', async () => {
    const entry = await enter(context, member, await publishRace(context));
    const about = { type: 'payment_deadline', entryId: entry.id, opens: { kind: 'entry', id: entry.id } };
    expect(await schedule('ja')).toMatchObject([
      {
        ...about,
        fireAt: '2026-05-05T14:59:59.999Z',
        body: '参加料のお支払い期限は2026年5月8日(金) 23:59です。',
      },
      { ...about, fireAt: '2026-05-07T14:59:59.999Z' },
    ]);
    await recordPayment(context.site, { entryId: entry.id });
    expect(await schedule()).toEqual([]);
  });

  it('is announced for an event too', async () => {
    const event = anEvent();
    await publish(context, { events: [event] });
    await api('POST /entries', { as: member, body: { eventId: event.id, agreedToTerms: true } });
    expect(await schedule()).toMatchObject([{ title: event.title, raceId: null }, { offsetMin: 1440 }]);
  });

  it('stops when it is cancelled, and a second entry is reminded afresh', async () => {
    const race = await publishRace(context);
    const first = await enter(context, member, race);
    await report({ delivered: await schedule() });
    await api(`POST /entries/${first.id}/cancel`, { as: member });
    expect(await schedule()).toEqual([]);
    await enter(context, member, race);
    expect(await offsets()).toEqual([4320, 1440]);
    await changeRace(context, race, { disruption: 'cancelled' });
    expect(await schedule()).toEqual([]);
  });

  it('follows its topic', async () => {
    await enter(context, member, await publishRace(context));
    await setTopics({ payment_deadline: false });
    expect(await schedule()).toEqual([]);
    await setTopics({ payment_deadline: true });
    expect(await offsets()).toEqual([4320, 1440]);
  });
});

describe('delivery', () => {
  beforeEach(async () => {
    await enter(context, member, await publishRace(context));
  });

  it('offers an overdue reminder until a device has shown it; reading changes nothing', async () => {
    clock.freeze('2026-05-05T14:59:59.999Z');
    const before = await schedule();
    expect(before.map(({ isOverdue }) => isOverdue)).toEqual([true, false]);
    expect(await schedule()).toEqual(before);
    expect((await report({ delivered: [before[0]] })).status).toBe(204);
    expect(await offsets()).toEqual([1440]);
  });

  it('offers only the latest of several overdue, and none after the deadline', async () => {
    clock.freeze('2026-05-09T00:00:00+09:00');
    expect(await schedule()).toEqual([]);
    clock.freeze('2026-05-08T12:00:00+09:00');
    expect(await offsets()).toEqual([1440]);
    await report({ delivered: await schedule() });
    expect(await schedule()).toEqual([]);
  });

  it('never offers again one that fired with the app closed, to any device', async () => {
    await report({ scheduled: await schedule() });
    await report({ token: 'tablet' });
    expect(await offsets()).toEqual([4320, 1440]);
    clock.freeze('2026-05-06T12:00:00+09:00');
    await report({});
    expect(await offsets()).toEqual([1440]);
  });

  it('offers one that the device dropped before its moment', async () => {
    await report({ scheduled: await schedule() });
    await report({});
    clock.freeze('2026-05-06T12:00:00+09:00');
    expect(await offsets()).toEqual([4320, 1440]);
  });

  it('gives a device to whoever signs in on it, and owes the last member what it will no longer fire', async () => {
    const register = (as) => api('PUT /me/device-token', { as, body: { token: 'phone', platform: 'ios' } });
    await register(member);
    await report({ scheduled: await schedule() });
    const next = await context.member();
    expect((await register(next)).status).toBe(204);
    expect(await context.site.db.select().from(deviceTokens)).toMatchObject([
      { token: 'phone', userId: next.id },
    ]);
    clock.freeze('2026-05-06T12:00:00+09:00');
    expect(await offsets()).toEqual([4320, 1440]);
  });

  it('ignores ids of no reminder, and refuses a moment that cannot be stored', async () => {
    const [first] = await schedule();
    expect((await report({ delivered: [{ id: 'gone' }] })).status).toBe(204);
    expect((await report({ scheduled: [{ ...first, fireAt: '0000-01-01T00:00:00Z' }] })).status).toBe(400);
    expect(await offsets()).toEqual([4320, 1440]);
  });
});

describe('topics', () => {
  it('start with all on but news, and keep those left out', async () => {
    const defaults = { clip_entry_open: true, clip_entry_close: true, payment_deadline: true, news: false };
    expect(await setTopics({})).toEqual(defaults);
    await setTopics({ clip_entry_open: false });
    await setTopics({ news: true });
    expect((await api('GET /me/topics', { as: member })).body).toEqual({
      ...defaults,
      clip_entry_open: false,
      news: true,
    });
    expect((await api('PUT /me/topics', { as: member, body: { paymnet: false } })).status).toBe(400);
  });

  it('announce what is published after news is turned on: once, and three at most', async () => {
    const dated = (hour, overrides = {}) =>
      anArticle({ publishedAt: `2026-05-01T${hour}:00:00+09:00`, ...overrides });
    await publish(context, { articles: [dated('01')] });
    expect(await schedule()).toEqual([]);
    await setTopics({ news: true });
    expect(await schedule()).toEqual([]);

    const race = await publishRace(context);
    const pick = dated('09', { kind: 'editors_pick', targetKind: 'race', targetId: race.id });
    const pickOfNothing = dated('09', { kind: 'editors_pick', targetKind: 'race', targetId: 'gone' });
    const [older, ...newer] = [dated('06'), dated('07'), dated('08')];
    await publish(context, {
      articles: [older, ...newer, pick, pickOfNothing, dated('09', { withdrawn: true }), dated('11')],
    });
    await setTopics({ news: true });
    const news = await schedule();
    expect(news.map(({ opens }) => opens)).toEqual([
      ...newer.map(({ id }) => ({ kind: 'article', id })),
      { kind: 'race', id: race.id },
    ]);

    await report({ delivered: news });
    expect(await schedule()).toEqual([]);
    clock.freeze('2026-05-01T11:00:00+09:00');
    expect(await schedule()).toMatchObject([{ type: 'news', isOverdue: true }]);
  });
});
