import { describe, expect, test } from 'vitest';
import { entering } from '../entries/support';
import { aCourse, aDistance, anArticle, anEvent, aRace, aTeam, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { editorAt, errorAt, fieldsOn } from './editor';

const context = siteUnderTest();
const editor = editorAt(context);
const { attempt, entered } = entering(context);

const NEW_RACE = {
  name: '若葉<b>マラソン',
  raceDate: '2026-11-08',
  prefectureCode: '富山県',
  entryOpensAt: '2026-04-01 10:00',
  entryClosesAt: '2026-06-30',
  '0.distanceKm': 'フル',
  '0.feeYen': '１２，０００円',
  '0.timeLimitMin': '6時間30分',
};

async function aPublishedRace(overrides = {}) {
  const race = aRace(overrides);
  await publish(context, { races: [race] });
  return { race, form: `/office/races/edit?id=${race.id}` };
}

const raceInApp = async (id: string) => (await context.api(`GET /races/${id}`)).body;

describe("a race's form", () => {
  test('creates a race with several distances, read as a sheet would be', async () => {
    const longer = await editor.edit('/office/races/new', { ...NEW_RACE, id: 'wakaba', addPart: '○' });
    expect((await context.api('GET /races/wakaba')).status).toBe(404);

    const saved = await editor.post('/office/races/new', {
      ...fieldsOn(longer),
      '1.distanceKm': '10',
      '1.feeYen': '無料',
    });
    expect(saved.text).toContain('Saved.');
    expect(saved.html).not.toContain('<b>');
    expect(await raceInApp('wakaba')).toMatchObject({
      name: '若葉<b>マラソン',
      prefectureCode: 16,
      distances: [
        { distanceKm: 42.195, feeYen: 12_000, timeLimitMin: 390 },
        { distanceKm: 10, feeYen: 0 },
      ],
    });
  });

  test('keeps its input and shows each error by its field', async () => {
    const typed = {
      ...NEW_RACE,
      name: '',
      '1.distanceId': '',
      '1.distanceKm': '5',
      '1.feeYen': '例年13,000円前後',
    };
    const refused = await editor.edit('/office/races/new', typed);
    expect(refused.status).toBe(400);
    expect(fieldsOn(refused)).toMatchObject(typed);
    expect(errorAt(refused, 'name')).toBeTruthy();
    expect(errorAt(refused, '1.feeYen')).toContain('例年13,000円前後');
    expect(errorAt(refused, '0.feeYen')).toBeUndefined();
  });

  test('does not overwrite a race whose id is typed for a new one', async () => {
    const { race } = await aPublishedRace();
    expect(errorAt(await editor.edit('/office/races/new', { ...NEW_RACE, id: race.id }), 'id')).toContain(
      'in use',
    );
    expect((await raceInApp(race.id)).name).toBe(race.name);
  });

  test('removes a distance and unticks a box', async () => {
    const distances = [aDistance(), aDistance({ label: '10km', distanceKm: 10 })];
    const { race, form } = await aPublishedRace({ distances, isCastleMarathon: true });
    const { isCastleMarathon, ...fields } = fieldsOn(await editor.get(form));
    await editor.post(form, { ...fields, '0.remove': '○' });
    expect(isCastleMarathon).toBe('○');
    expect(await raceInApp(race.id)).toMatchObject({
      isCastleMarathon: false,
      distances: [{ id: distances[1].id }],
    });
  });

  test("warns before it overwrites another editor's change", async () => {
    const { race, form } = await aPublishedRace();
    const stale = fieldsOn(await editor.get(form));
    await editor.edit(form, { venue: '市役所前' });

    const warned = await editor.post(form, { ...stale, town: '港区' });
    expect(warned.status).toBe(409);
    expect((await raceInApp(race.id)).venue).toBe('市役所前');
    await editor.post(form, fieldsOn(warned));
    expect((await raceInApp(race.id)).town).toBe('港区');
  });

  test('cannot delete what has entries, nor cut its capacity below them', async () => {
    const { race, form } = await aPublishedRace();
    await entered(race);
    await entered(race);
    expect(errorAt(await editor.edit(form, { '0.capacity': '1' }), '0.capacity')).toContain('2');
    expect((await editor.edit(form, { '0.remove': '○' })).status).toBe(400);
    expect((await editor.post(`/office/races/delete?id=${race.id}`, { sure: '○' })).text).toContain(
      'Withdraw it',
    );
    expect((await raceInApp(race.id)).distances).toMatchObject([{ capacity: 100 }]);
  });
});

test('a race is withdrawn, still found in the office, published again and deleted', async () => {
  const { race } = await aPublishedRace({ name: 'しおかぜ駅伝' });
  const isInSearch = async () =>
    (await context.api('GET /races?q=しおかぜ駅伝')).body.items.some(({ id }) => id === race.id);

  await editor.post(`/office/races/withdraw?id=${race.id}`);
  expect(await isInSearch()).toBe(false);
  const { text } = await editor.get(encodeURI('/office/races?q=しおかぜ'));
  expect(text).toContain('1 in all');
  expect(text).toContain('しおかぜ駅伝 Withdrawn');

  await editor.post(`/office/races/restore?id=${race.id}`);
  expect(await isInSearch()).toBe(true);
  expect((await editor.post(`/office/races/delete?id=${race.id}`)).status).toBe(400);
  await editor.post(`/office/races/delete?id=${race.id}`, { sure: '○' });
  expect((await context.api(`GET /races/${race.id}`)).status).toBe(404);
});

test('moving a race shows its notice on the entry, stops entries and is logged', async () => {
  const { race } = await aPublishedRace();
  const { as, entry } = await entered(race);
  const change = { disruption: '日程変更', raceDate: '2026-12-06', notice: '工事のため延期します' };
  await editor.edit(`/office/races/notice?id=${race.id}`, change);

  const { body } = await context.api(`GET /entries/${entry.id}`, { as });
  expect(body.listing).toMatchObject({ disruption: 'moved', date: '2026-12-06', notice: change.notice });
  expect((await attempt(race)).body.code).toBe('not_open');
  expect((await editor.get('/office/log')).text).toContain(
    `${editor.account.email} Races Changed ${race.id} ${race.name}: Date, Cancelled or moved, Notice`,
  );
});

test('an event is cancelled with a notice', async () => {
  const event = anEvent();
  await publish(context, { events: [event] });
  await editor.edit(`/office/events/notice?id=${event.id}`, { disruption: '中止', notice: '雨天のため' });
  expect((await context.api(`GET /events/${event.id}`)).body).toMatchObject({
    disruption: 'cancelled',
    notice: '雨天のため',
  });
});

test.each([
  ['races', aRace({ description: '一行目\n\n</textarea>二行目', aliases: ['みなと', '潮風'] })],
  ['events', anEvent({ lockers: false })],
  ['courses', aCourse({ directions: ['北へ', '南へ'], themes: ['night'] })],
  ['teams', aTeam()],
  ['articles', anArticle()],
])('saving an untouched form of %s changes nothing', async (kind, listing) => {
  await publish(context, { [kind]: [listing] });
  const form = `/office/${kind}/edit?id=${listing.id}`;
  const before = fieldsOn(await editor.get(form));
  const saved = await editor.edit(form);
  expect(saved.text).toContain('Saved.');
  expect(fieldsOn(saved)).toEqual({ ...before, _once: expect.any(String) });
});

test('a pick that points to a race reaches the feed', async () => {
  const { race } = await aPublishedRace();
  await editor.edit(encodeURI(`/office/picks/new?title=秋の一本&targetKind=大会&targetId=${race.id}`), {
    comment: '平坦です',
  });
  expect((await context.api('GET /feed')).body.picks).toMatchObject([
    { title: '秋の一本', comment: '平坦です' },
  ]);
});

test('a new badge definition reaches members, and one without its rule is refused', async () => {
  const badge = { title: 'ウルトラ完走', kind: '距離' };
  expect((await editor.edit('/office/badges/new', badge)).status).toBe(400);
  await editor.edit('/office/badges/new', { ...badge, minKm: '100' });
  const { body } = await context.api('GET /me/badges', { as: await context.member() });
  expect(body.items).toContainEqual(expect.objectContaining({ title: 'ウルトラ完走', earnedAt: null }));
});

test('the featured collection is filled, ordered and trimmed', async () => {
  await publish(context, { courses: ['a', 'b', 'c'].map((id) => aCourse({ id })) });
  const orderAfter = async (id: string, move: string) => {
    await editor.post(`/office/featured?id=${id}`, { move });
    return (await context.api('GET /courses?featured=true')).body.items.map((course) => course.id).join('');
  };
  await orderAfter('b', 'add');
  await orderAfter('a', 'add');
  expect(await orderAfter('c', 'add')).toBe('bac');
  expect(await orderAfter('c', 'first')).toBe('cba');
  expect(await orderAfter('c', 'down')).toBe('bca');
  expect(await orderAfter('a', 'up')).toBe('bac');
  expect(await orderAfter('a', 'remove')).toBe('bc');
});
