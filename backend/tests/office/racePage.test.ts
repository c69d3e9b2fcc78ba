import { describe, expect, test } from 'vitest';
import { distanceProfiles } from '@backend/db/tables/raceGuide';
import { nameNextYear } from '@domain/nextEdition';
import { entering } from '../entries/support';
import { aDistance, aDivision, aQuestion, aRace, aRound, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { editorAt, errorAt, fieldsOn, linkOn, tickOn } from './editor';

const context = siteUnderTest();
const editor = editorAt(context);
const { entered, openRace } = entering(context);

const inApp = async ({ id }) => (await context.api(`GET /races/${id}`)).body;
const partOf = ({ id }, part: string) => editor.get(`/office/races/${part}?id=${id}`);
const formAt = async (race, part: string, label: string) => linkOn(await partOf(race, part), label);

test.each([
  ['Runners can enter now. Closing:', {}, {}],
  ['It is withdrawn', { withdrawn: true }, {}],
  ['It is cancelled', { disruption: 'cancelled' }, {}],
  ['It has no distance', { distances: [] }, {}],
  ['No fee is set', {}, { feeYen: null }],
  ['It needs both an opening and a closing', { entryOpensAt: null }, {}],
  ['Entry has not opened yet. Opens:', { entryOpensAt: '2026-06-01T01:00:00.000Z' }, {}],
  ['Entry has closed', { entryClosesAt: '2026-04-20T01:00:00.000Z' }, {}],
  ["It is entered on the organiser's site", { enteredElsewhere: true }, {}],
  ['It is full', {}, { capacity: 0 }],
])("a race's page says: %s", async (words, race, distance) => {
  expect((await partOf(await openRace(race, distance), 'distances')).text).toContain(words);
});

describe('distances', () => {
  test('a relay is added, and a distance gets, changes and loses divisions', async () => {
    const race = await openRace();
    const relay = { label: '4時間リレー', feeYen: '20000', party: '4-10', feeUnit: '1組' };
    await editor.edit(await formAt(race, 'distances', 'Add a distance'), relay);

    const form = await formAt(race, 'distances', 'フルマラソン');
    const typed = {
      'new0.divisionLabel': '一般',
      'new1.divisionLabel': '高校生',
      'new1.maxAge': '十八くらい',
    };
    expect(errorAt(await editor.edit(form, typed), 'new1.maxAge')).toBeTruthy();
    await editor.edit(form, { ...typed, 'new1.maxAge': '18', 'new1.feeYen': '3000' });
    const [{ divisions }, added] = (await inApp(race)).distances;
    expect(added).toMatchObject({
      distanceKm: null,
      timeLimitMin: 240,
      partyMin: 4,
      partyMax: 10,
      feeUnit: 'party',
    });
    expect(divisions).toMatchObject([{ label: '一般' }, { label: '高校生', maxAge: 18, feeYen: 3000 }]);

    const [open, students] = divisions.map(({ id }) => `kept.${id}`);
    const asked = await editor.edit(form, { [`${open}.remove`]: '○', [`${students}.feeYen`]: '2500' });
    await editor.post(form, { ...fieldsOn(asked), confirmed: tickOn(asked, 'confirmed') });
    expect((await inApp(race)).distances).toMatchObject([
      { feeYen: 12_000, divisions: [{ id: divisions[1].id, feeYen: 2500 }] },
      added,
    ]);
  });

  test("editing one keeps another's divisions, and what a second editor added meanwhile", async () => {
    const divided = aDistance({
      label: '10km',
      distanceKm: 10,
      divisions: [aDivision({ minAge: 40, feeYen: 900 })],
    });
    const race = await openRace({ distances: [aDistance(), divided] });
    const before = await inApp(race);
    const form = await formAt(race, 'distances', 'フルマラソン');
    const openedEarlier = fieldsOn(await editor.get(form));
    await editor.edit(await formAt(race, 'distances', 'Add a distance'), { distanceKm: '5' });
    await editor.edit(form, { 'new0.divisionLabel': '女子' });

    await editor.post(form, { ...openedEarlier, capacity: '80' });
    expect((await inApp(race)).distances).toMatchObject([
      { capacity: 80, divisions: [{ label: '女子', sex: 'female' }] },
      before.distances[1],
      { distanceKm: 5 },
    ]);
  });

  test('one is removed after a tick, unless it has entries', async () => {
    const race = await openRace({ distances: [aDistance(), aDistance({ label: '10km', distanceKm: 10 })] });
    await entered(race);
    expect((await editor.edit(await formAt(race, 'distances', 'フルマラソン'), { remove: '○' })).status).toBe(
      400,
    );

    const form = await formAt(race, 'distances', '10km');
    const asked = await editor.edit(form, { remove: '○' });
    expect((await inApp(race)).distances).toHaveLength(2);
    await editor.post(form, { ...fieldsOn(asked), confirmed: tickOn(asked, 'confirmed') });
    expect((await inApp(race)).distances).toMatchObject([{ label: 'フルマラソン' }]);
  });
});

test("the first round starts as the race's own window; rounds are added, changed and deleted", async () => {
  const race = await openRace();
  const add = await formAt(race, 'rounds', 'Add a round');
  await editor.edit(add);
  const local = {
    label: '都民枠',
    method: '抽選',
    opensAt: '2026-03-01 10:00',
    closesAt: '2026-03-20',
    prefectureCodes: '東京都',
  };
  expect(
    errorAt(await editor.edit(add, { ...local, distanceNames: 'ウルトラ' }), 'distanceNames'),
  ).toBeTruthy();
  await editor.edit(add, local);
  const form = await formAt(race, 'rounds', '都民枠');
  await editor.edit(form, { quota: '30' });
  expect((await inApp(race)).rounds).toMatchObject([
    { label: '一般エントリー', opensAt: race.entryOpensAt, closesAt: race.entryClosesAt },
    { label: '都民枠', method: 'lottery', quota: 30, prefectureCodes: [13] },
  ]);
  expect(fieldsOn(await partOf(race, 'edit'))).not.toHaveProperty('entryOpensAt');

  await editor.post(form.replace('/edit', '/delete'), { sure: '○' });
  expect((await inApp(race)).rounds).toHaveLength(1);
});

test('questions are added with and without options, changed and deleted', async () => {
  const race = await openRace();
  const add = await formAt(race, 'questions', 'Add a question');
  await editor.edit(add, { label: '所属クラブ' });
  await editor.edit(add, {
    label: 'バス',
    isRequired: '○',
    'new0.optionLabel': '6時 発',
    'new0.feeYen': '500',
    'new1.optionLabel': '不要',
  });
  const form = await formAt(race, 'questions', 'バス');
  await editor.edit(form, { [`kept.${encodeURIComponent('6時 発')}.stock`]: '40' });
  expect((await inApp(race)).questions).toMatchObject([
    { label: '所属クラブ', isRequired: false, options: [] },
    { isRequired: true, options: [{ label: '6時 発', feeYen: 500, stock: 40 }, { label: '不要' }] },
  ]);
  await editor.post(form.replace('/edit', '/delete'), { sure: '○' });
  expect((await inApp(race)).questions).toHaveLength(1);
});

test('a copy for next year has every part, 52 weeks on, and waits to be published', async () => {
  const [distance, general] = [aDistance({ divisions: [aDivision()] }), aRound({ method: 'lottery' })];
  const early = aRound({
    label: '先行',
    method: 'lottery',
    distanceIds: [distance.id],
    losersRoundId: general.id,
  });
  const parts = {
    distances: [distance],
    rounds: [early, general],
    questions: [aQuestion({ distanceIds: [distance.id] })],
  };
  const race = aRace({
    ...parts,
    name: '第９回 みなとマラソン2026',
    disruption: 'cancelled',
    notice: '荒天',
  });
  await publish(context, { races: [race] });
  await context.site.db
    .insert(distanceProfiles)
    .values({ distanceId: distance.id, trackKm: 42.2, heights: [3, 9] });

  const copied = await editor.post(`/office/races/copy?id=${race.id}`);
  const id = new URL(copied.url, 'http://localhost').searchParams.get('id');
  expect(copied.text).toContain('It is withdrawn');
  expect((await editor.post(`/office/races/copy?id=${race.id}`)).url).toContain(id);

  await editor.post(`/office/races/restore?id=${id}`);
  const copy = await inApp({ id });
  const distanceIds = [copy.distances[0].id];
  expect(distanceIds).not.toContain(distance.id);
  expect(await context.site.db.select().from(distanceProfiles)).toContainEqual({
    distanceId: distanceIds[0],
    trackKm: 42.2,
    heights: [3, 9],
  });
  expect(copy).toMatchObject({
    name: '第１０回 みなとマラソン2027',
    raceDate: '2027-10-31',
    disruption: null,
    notice: null,
    distances: [{ divisions: [{ label: '一般' }] }],
    rounds: [{ distanceIds, opensAt: '2027-03-31T01:00:00.000Z', losersRoundId: copy.rounds[1].id }, {}],
    questions: [{ distanceIds }],
  });
});

test.each([
  ['令和8年度 市民駅伝', '令和9年度 市民駅伝'],
  ['The 21st Bay Run 2026', 'The 22nd Bay Run 2027'],
  ['10th 2000m 記録会', '11th 2000m 記録会'],
])('%s is followed by %s', (name, next) => expect(nameNextYear(name)).toBe(next));
