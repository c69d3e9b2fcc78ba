import { beforeEach, describe, expect, it } from 'vitest';
import { CLIP_MARKS } from '@domain/clipMarks';
import { aRace, aRound, publish } from '../listings';
import { newBrowser, signedInBrowser } from '../portal/browser';
import { siteUnderTest } from '../testSite';
import { changeRace, publishRace } from './support';

const context = siteUnderTest();
const { api } = context;
let member, race;

beforeEach(async () => {
  member = await context.member();
  race = await publishRace(context);
});

const clips = async (as = member) => (await api('GET /me/clips', { as })).body.items;
const clip = (raceId = race.id) => api('PUT /me/clips', { as: member, body: { raceId } });
const unclip = (as = member) => api(`DELETE /me/clips?raceId=${race.id}`, { as });

it('clips and unclips the same however often it is asked', async () => {
  const [first, second] = await Promise.all([clip(), clip()]);
  expect(first.body).toMatchObject({
    userId: member.id,
    raceId: race.id,
    source: 'app',
    race: { name: race.name, status: 'open' },
  });
  expect(await clips()).toEqual([second.body]);
  expect([(await unclip()).status, (await unclip()).status]).toEqual([204, 204]);
  expect(await clips()).toEqual([]);
});

it("keeps each member's clips apart, and keeps a withdrawn race", async () => {
  const other = await context.member();
  await clip();
  await unclip(other);
  await changeRace(context, race, { withdrawn: true });
  expect(await clips(other)).toEqual([]);
  expect(await clips()).toMatchObject([{ isWithdrawn: true }]);
});

describe('a mark', () => {
  const mark = (marking) => api('PUT /me/clips', { as: member, body: { raceId: race.id, ...marking } });
  const reminderCount = async () => (await api('GET /me/reminders', { as: member })).body.items.length;

  it('stays, with its note, until it is changed', async () => {
    const marking = { mark: 'applied', distanceId: race.distances[0].id, note: '申込番号 123' };
    await mark(marking);
    await clip();
    expect(await clips()).toMatchObject([{ ...marking, isWithdrawn: false }]);
    expect((await mark({ mark: null })).body).toMatchObject({ ...marking, mark: null });
    expect((await mark({ note: 'あ'.repeat(501) })).status).toBe(400);
  });

  it.each(CLIP_MARKS)('%s stops the reminders until it is taken off', async (chosen) => {
    await mark({ mark: chosen });
    expect(await reminderCount()).toBe(0);
    await mark({ mark: null });
    expect(await reminderCount()).toBeGreaterThan(0);
  });

  it('not_drawn leaves those of the rounds still to come', async () => {
    const lost = aRound({
      method: 'elsewhere',
      opensAt: '2026-03-01T00:00:00Z',
      closesAt: '2026-03-20T00:00:00Z',
    });
    race = await publishRace(context, { rounds: [lost, aRound()] });
    await mark({ mark: 'not_drawn' });
    expect(await reminderCount()).toBeGreaterThan(0);
  });
});

it('refuses a guest, an unknown race and an id that is not text', async () => {
  const replies = await Promise.all([
    api('GET /me/clips'),
    clip('none'),
    clip('a\0'),
    api('DELETE /me/clips', { as: member }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([401, 404, 400, 400]);
});

it('stops at 500 clips, and still takes one of those again', async () => {
  const races = Array.from({ length: 500 }, () => aRace());
  await publish(context, { races });
  await context.site.portal.plans.report(
    races.map(({ id }) => ({ email: member.email, raceId: id, planned: true })),
  );
  expect((await clip()).body.code).toBe('too_many_clips');
  expect((await clip(races[0].id)).body.source).toBe('portal_plan');
  expect(await clips()).toHaveLength(500);
});

describe("the portal's page of plans", () => {
  it('shows a clip as text, and removing it there removes it in the app', async () => {
    const browser = await signedInBrowser(context, member);
    await changeRace(context, race, { name: '<b>潮騒</b>ラン' });
    await clip();
    expect((await browser.get('/portal/plans')).text).toContain('<b>潮騒</b>ラン');
    expect((await browser.post('/portal/plans/remove', { raceId: race.id })).location).toBe('/portal/plans');
    expect(await clips()).toEqual([]);
  });

  it('adds a race that was searched for, which the app can remove', async () => {
    const browser = await signedInBrowser(context, member);
    await changeRace(context, race, { name: '網走流氷マラソン' });
    expect((await browser.get(encodeURI('/portal/plans?q=網走'))).html).toContain(`value="${race.id}"`);
    await browser.post('/portal/plans/add', { raceId: race.id });
    expect(await clips()).toMatchObject([{ raceId: race.id, source: 'portal_plan' }]);
    await unclip();
    expect((await browser.get('/portal/plans')).text).toContain('No planned races yet');
  });

  it('sends a guest to sign in, and refuses a post from another site', async () => {
    expect((await newBrowser(context).get('/portal/plans')).location).toContain('/portal/sign-in');
    const browser = await signedInBrowser(context, member);
    const forged = await browser.post(
      '/portal/plans/add',
      { raceId: race.id },
      { origin: 'https://elsewhere.example' },
    );
    expect(forged.status).toBe(403);
    expect(await clips()).toEqual([]);
  });
});
