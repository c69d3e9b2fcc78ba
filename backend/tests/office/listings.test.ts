import { describe, expect, test } from 'vitest';
import { entering } from '../entries/support';
import { aCourse, aDistance, anArticle, anEvent, aRace, aTeam, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { editorAt, errorAt, fieldsOn, tickOn } from './editor';

const context = siteUnderTest();
const editor = editorAt(context);
const { attempt, entered } = entering(context);

const NEW_RACE = {
  name: '若葉<b>マラソン',
  raceDate: '2026-11-08',
  prefectureCode: '富山県',
  entryOpensAt: '2026-04-01 10:00',
  entryClosesAt: '2026-06-30',
  distanceKm: 'フル',
  feeYen: '１２，０００円',
  timeLimitMin: '6時間30分',
};

async function aPublishedRace(overrides = {}) {
  const race = aRace(overrides);
  await publish(context, { races: [race] });
  return { race, form: `/office/races/edit?id=${race.id}` };
}

const raceInApp = async (id: string) => (await context.api(`GET /races/${id}`)).body;

describe("a race's form", () => {
  test('makes a plain race in one save, read as a sheet would be', async () => {
    const saved = await editor.edit('/office/races/new', { ...NEW_RACE, id: 'wakaba' });
    expect(saved.text).toContain('Saved.');
    expect(saved.html).not.toContain('<b>');
    expect(await raceInApp('wakaba')).toMatchObject({
      name: '若葉<b>マラソン',
      prefectureCode: 16,
      givesShirt: true,
      hasWaitingList: true,
      distances: [{ distanceKm: 42.195, feeYen: 12_000, timeLimitMin: 390 }],
    });
  });

  test('keeps its input and shows each error by its field', async () => {
    const typed = { ...NEW_RACE, name: '', feeYen: '例年13,000円前後' };
    const refused = await editor.edit('/office/races/new', typed);
    expect(refused.status).toBe(400);
    expect(fieldsOn(refused)).toMatchObject(typed);
    expect(errorAt(refused, 'name')).toBeTruthy();
    expect(errorAt(refused, 'feeYen')).toContain('例年13,000円前後');
    expect(errorAt(refused, 'distanceKm')).toBeUndefined();
  });

  test('does not overwrite a race whose id is typed for a new one', async () => {
    const { race } = await aPublishedRace();
    const refused = await editor.edit('/office/races/new', { ...NEW_RACE, id: race.id });
    expect(errorAt(refused, 'id')).toContain('in use');
    expect((await raceInApp(race.id)).name).toBe(race.name);
  });

  test('unticks a box, and leaves several distances alone', async () => {
    const distances = [aDistance(), aDistance({ label: '10km', distanceKm: 10 })];
    const { race, form } = await aPublishedRace({ distances, isCastleMarathon: true });
    const { isCastleMarathon, ...fields } = fieldsOn(await editor.get(form));
    await editor.post(form, fields);
    expect(isCastleMarathon).toBe('○');
    expect(await raceInApp(race.id)).toMatchObject({
      isCastleMarathon: false,
      distances: distances.map(({ id }) => ({ id })),
    });
  });

  test("keeps another editor's change and cancellation, also after a clash", async () => {
    const { race, form } = await aPublishedRace();
    const openedEarlier = fieldsOn(await editor.get(form));
    await editor.edit(form, { venue: '市役所前', town: '品川区', capacity: '150' });
    await editor.edit(`/office/races/notice?id=${race.id}`, { disruption: '中止' });

    const clash = await editor.post(form, { ...openedEarlier, town: '港区', feeYen: '9000' });
    expect(clash.status).toBe(409);
    expect(errorAt(clash, 'town')).toContain('品川区');
    expect((await raceInApp(race.id)).town).toBe('品川区');

    await editor.post(form, fieldsOn(clash));
    expect(await raceInApp(race.id)).toMatchObject({
      town: '港区',
      venue: '市役所前',
      disruption: 'cancelled',
      distances: [{ feeYen: 9000, capacity: 150 }],
    });
  });

  test('cannot delete what has entries, nor cut its capacity below them', async () => {
    const { race, form } = await aPublishedRace();
    await entered(race);
    await entered(race);
    expect(errorAt(await editor.edit(form, { capacity: '1' }), 'capacity')).toContain('2');
    const deleting = await editor.post(`/office/races/delete?id=${race.id}`, { sure: '○' });
    expect(deleting.text).toContain('Withdraw it');
    expect((await raceInApp(race.id)).distances).toMatchObject([{ capacity: 100 }]);
  });

  test('asks before a length changes under entries, and the tick holds for that change alone', async () => {
    const { race, form } = await aPublishedRace();
    await entered(race);
    const asked = await editor.edit(form, { distanceKm: '10', label: '10km' });
    expect(asked.text).toMatch(/What would be lost.*42\.195.*10.*Touches 1 entrant/);
    const confirmed = { ...fieldsOn(asked), confirmed: tickOn(asked, 'confirmed') };

    expect((await editor.post(form, { ...confirmed, distanceKm: '5' })).status).toBe(409);
    expect((await raceInApp(race.id)).distances).toMatchObject([{ distanceKm: 42.195 }]);
    await editor.post(form, confirmed);
    expect((await raceInApp(race.id)).distances).toMatchObject([{ distanceKm: 10 }]);
  });
});

test('coming races are listed first, then past ones from the latest', async () => {
  const dates = ['2025-01-01', '2026-09-01', '2026-04-30', '2026-05-01'];
  await publish(context, { races: dates.map((raceDate) => aRace({ raceDate, name: '順序の会' })) });
  const { text } = await editor.get(encodeURI('/office/races?q=順序の会'));
  expect(text.match(/(?<=順序の会 )\S+/g)).toEqual(['2026-05-01', '2026-09-01', '2026-04-30', '2025-01-01']);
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

test('a race is picked once, and its pick says so when the race is gone', async () => {
  const { race, form } = await aPublishedRace();
  const pick = () =>
    editor.edit(encodeURI(`/office/picks/new?title=秋の一本&targetKind=大会&targetId=${race.id}`), {
      comment: '平坦です',
    });
  const { url } = await pick();
  expect(errorAt(await pick(), 'targetId')).toContain('already points to this');
  expect((await editor.get(form)).text).toContain('Edit its pick');
  expect((await context.api('GET /feed')).body.picks).toMatchObject([
    { title: '秋の一本', comment: '平坦です' },
  ]);
  expect((await editor.get('/office/picks')).text).not.toContain('Not shown');

  await editor.post(`/office/races/delete?id=${race.id}`, { sure: '○' });
  for (const page of ['/office/picks', url]) expect((await editor.get(page)).text).toContain('Not shown');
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
