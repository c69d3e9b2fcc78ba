import { beforeEach, expect, it } from 'vitest';
import { entering } from '../entries/support';
import { anEvent, publish } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';

const context = siteUnderTest();
let member;

beforeEach(async () => {
  context.clock.freeze(TEST_NOW);
  member = await context.member();
});

const call = (route, body?) => context.api(route, { as: member, body, headers: { 'accept-language': 'en' } });
const itemsOf = async (path) => (await call(`GET ${path}`)).body.items;

async function listed(overrides = {}) {
  const event = anEvent(overrides);
  await publish(context, { events: [event] });
  return event;
}

it('reminds of a clipped event 48 hours before applications close, until the member applies or unclips', async () => {
  const [first, second] = [await listed({ applicationDeadline: '2026-05-19T03:00:00.000Z' }), await listed()];
  for (const { id } of [first, first, second]) await call('PUT /me/event-clips', { eventId: id });
  expect(await itemsOf('/me/reminders')).toMatchObject([
    {
      fireAt: '2026-05-17T03:00:00.000Z',
      body: expect.stringMatching(/^Applications close/),
      opens: { kind: 'event', id: first.id },
    },
    { fireAt: '2026-05-19T10:00:00.000Z' },
  ]);

  await entering(context).enter(member, first);
  await call(`DELETE /me/event-clips?eventId=${second.id}`);
  expect((await itemsOf('/me/reminders')).filter(({ type }) => type === 'clip_entry_close')).toEqual([]);
  expect(await itemsOf('/me/event-clips')).toMatchObject([{ eventId: first.id }]);
  context.clock.freeze('2026-05-22T00:00:00+09:00');
  expect(await itemsOf('/me/event-clips')).toEqual([]);
});

it('refuses to clip a withdrawn event, and to follow nothing', async () => {
  const { id } = await listed({ withdrawn: true });
  expect((await call('PUT /me/event-clips', { eventId: id })).status).toBe(404);
  expect((await call('PUT /me/follows', {})).status).toBe(400);
});

it("shows a followed series' new dates first, for a week, and never another organiser's", async () => {
  const series = { series: '朝ラン', organiser: 'あさひ' };
  const known = await listed({ ...series, startDate: '2026-06-01' });
  await call('PUT /me/follows', series);
  await call('PUT /me/follows', series);
  const added = await listed({ ...series, startDate: '2026-07-01' });
  await listed({ series: '朝ラン', organiser: 'ゆうひ' });
  const talk = await listed({ organiser: 'あさひ', startDate: '2026-06-15' });
  const shown = async () =>
    (await itemsOf('/me/followed-events')).map(({ event, isNew }) => [event.id, isNew]);
  expect(await shown()).toEqual([
    [added.id, true],
    [known.id, false],
  ]);

  context.clock.freeze('2026-05-09T00:00:00+09:00');
  await call('PUT /me/follows', { organiser: 'あさひ' });
  expect(await shown()).toEqual([
    [known.id, false],
    [talk.id, false],
    [added.id, false],
  ]);

  await call(`DELETE /me/follows?${new URLSearchParams({ organiser: 'あさひ' })}`);
  expect(await itemsOf('/me/follows')).toMatchObject([series]);
});
