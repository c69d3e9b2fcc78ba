import { describe, expect, test } from 'vitest';
import { ANSWERS, entering, RUNNER } from '../entries/support';
import { aDistance, aDivision, aQuestion, aRound } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { editorAt, errorAt, fieldsOn, linkOn, tickOn } from './editor';
import { FAMILY, raceDayAt } from './raceDaySupport';

const context = siteUnderTest();
const editor = editorAt(context);
const { entered, freeRace, passOf, exported, preview } = raceDayAt(context, editor);

const ADDRESS = { postalCode: '060-0001', prefectureCode: 1, city: '札幌市中央区', street: '北1条西2丁目' };
const tenKm = (more = {}) => aDistance({ label: '10km', distanceKm: 10, feeYen: 0, ...more });
const bibOf = async (own) => (await own.reread()).bibNumber;

test('entrants are listed a page at a time and exported whole, names as text', async () => {
  const race = await freeRace({}, { capacity: 200, feeYen: 500 });
  const members = await context.site.portal.accounts.enrol(101);
  await context.site.db.execute(`update users set name = '=1+1' where id = '${members[0].id}'`);
  await Promise.all(members.map((member) => entering(context).enter(member, race)));

  const first = await editor.get(`/office/races/entrants?id=${race.id}`);
  const pages = [first, await editor.get(linkOn(first, 'Next page'))];
  expect(pages.map(({ text }) => text.match(/Awaiting payment ¥500/g).length)).toEqual([100, 1]);
  const rows = await exported(race);
  expect(rows).toHaveLength(101);
  expect(rows).toContainEqual(expect.objectContaining({ Name: "'=1+1", Email: members[0].email }));
});

test('the export has a row a participant, follows the filter, and keeps leading zeros', async () => {
  const divisions = [aDivision({ label: '子ども', maxAge: 17 }), aDivision({ label: 'おとな', minAge: 18 })];
  const distances = [aDistance({ feeYen: 100, divisions }), tenKm()];
  const questions = [aQuestion({ id: 'jaaf', label: '陸連番号', options: [] })];
  const race = await freeRace({ distances, questions, asksRunnerDetails: true, asksAddress: true });
  await entered(race, { ...FAMILY, address: ADDRESS });
  const answers = { ...ANSWERS, questions: { jaaf: '00123' } };
  await entered(race, { distanceId: distances[1].id, runner: RUNNER, address: ADDRESS, answers });

  expect(await exported(race, '&status=pending_payment')).toMatchObject([
    {
      Division: 'おとな',
      'Age on race day': '36',
      Phone: '090-1234-5678',
      'Emergency phone': '03-1234-5678',
      Fee: '¥200',
    },
    {
      Name: '髙﨑 ひなた',
      Division: '子ども',
      'Age on race day': '11',
      'Postal code': '060-0001',
      Prefecture: '北海道',
      Fee: '',
    },
  ]);
  expect(await exported(race, `&distance=${distances[1].id}`)).toMatchObject([
    { 陸連番号: "'00123", Bib: '1' },
  ]);
  const found = await editor.get(
    encodeURI(`/office/races/entrants?id=${race.id}&q=ひなた&status=&distance=`),
  );
  expect(found.text).toContain('1 in all');
  expect((await editor.get(linkOn(found, 'Export (CSV)'))).html.trim().split('\r\n')).toHaveLength(2);

  context.clock.freeze('2026-05-20T10:00:00+09:00');
  expect(await exported(race, '&status=expired')).toHaveLength(2);
  context.clock.freeze(TEST_NOW);
});

test("an event's entrants are listed and opened", async () => {
  const event = await entering(context).openEvent();
  const { as, entry } = await entered(event);
  const listed = await editor.get(`/office/events/entrants?id=${event.id}&q=${as.email}`);
  expect(listed.text).toContain(`${as.email} Awaiting payment ¥1,000 ${entry.paymentReference}`);
  expect((await editor.get(`/office/entry?id=${entry.id}`)).text).toContain(`Email ${as.email}`);
});

describe('correcting an entry', () => {
  test("mends a companion's name and keeps every pass, with the member's own change meanwhile", async () => {
    const race = await freeRace({ asksRunnerDetails: true });
    const own = await entered(race, FAMILY);
    const [page, child] = [`/office/entry?id=${own.entry.id}`, own.entry.participants[1].id];
    const [opened, before] = [fieldsOn(await editor.get(page)), await passOf(own)];
    await context.api(`PATCH /entries/${own.entry.id}`, {
      as: own.as,
      body: { answers: { tshirtSize: 'L' } },
    });

    const refused = await editor.post(page, { ...opened, [`${child}.runner.birthDate`]: '去年' });
    expect(errorAt(refused, `${child}.runner.birthDate`)).toContain('birth date');
    await editor.post(page, { ...opened, [`${child}.runner.name`]: '髙﨑 陽向' });
    expect((await own.reread()).participants).toMatchObject([
      { answers: { tshirtSize: 'L', estimatedFinishMin: 270 } },
      { runner: { name: '髙﨑 陽向' }, answers: { tshirtSize: 'XS' } },
    ]);
    expect((await passOf(own)).passes).toEqual(before.passes);
  });

  test('moves it to a distance with room, and sets a bib that nobody else has', async () => {
    const distances = [aDistance({ feeYen: 0 }), tenKm({ capacity: 1, bibFrom: 500, bibTo: 599 })];
    const race = await freeRace({ distances });
    const [first, second] = [await entered(race), await entered(race)];
    const correct = ({ entry }, changes) => editor.edit(`/office/entry?id=${entry.id}`, changes);

    await correct(first, { distanceId: distances[1].id });
    expect(await first.reread()).toMatchObject({ distanceId: distances[1].id, bibNumber: '500' });
    expect((await correct(second, { distanceId: distances[1].id })).text).toContain('Full');

    const bib = `${second.entry.id}.bibNumber`;
    expect(errorAt(await correct(second, { [bib]: '0500' }), bib)).toContain('Another runner');
    await correct(second, { [bib]: '３', [`${second.entry.id}.startBlock`]: 'S' });
    expect(await passOf(second)).toMatchObject({ bibNumber: '3', startBlock: 'S' });
    expect(await bibOf(await entered(race))).toBe('4');
  });
});

describe('bibs', () => {
  test('a range and blocks are set, earlier bibs are renumbered, and the pass shows the block', async () => {
    const race = await freeRace();
    const [early, page] = [await entered(race), `/office/races/bibs?id=${race.id}`];
    const form = linkOn(await editor.get(page), 'Not set');
    expect(errorAt(await editor.edit(form, { bibFrom: '1001' }), 'bibTo')).toBeTruthy();
    const saved = await editor.edit(form, {
      bibFrom: '1001',
      bibTo: '1999',
      startBlocks: 'A 3:30; B 4:30; C',
    });
    expect(saved.text).toContain('Bibs outside their range: 1');

    const fast = await entered(race, { answers: { ...ANSWERS, estimatedFinishMin: 200 } });
    await editor.post(page, { sure: '○' });
    expect([await passOf(fast), await passOf(early)]).toMatchObject([
      { bibNumber: '1001', startBlock: 'A' },
      { bibNumber: '1002', startBlock: 'B' },
    ]);
  });

  test("the timing company's numbers come back in the export, swapped too, and never twice", async () => {
    const race = await freeRace({ asksRunnerDetails: true });
    const single = await entered(race, { runner: { ...RUNNER, name: '鈴木 一郎' } });
    const family = await entered(race, FAMILY);
    const { paymentReference } = family.entry;
    const upload = (...rows: string[]) =>
      preview('bibs', race.id, '支払番号,氏名,ナンバー,ブロック', ...rows);

    expect((await upload(`${paymentReference},,7,`)).text).toContain('Several runners fit');
    const chain = await upload(',鈴木一郎,2,', `${paymentReference},髙﨑 𠮷田,3,`);
    expect(chain.text).toContain('Changed 0 Unchanged 0 Errors 2');

    const swapping = await upload(
      ',鈴木一郎,2,',
      `${paymentReference},髙﨑 𠮷田,1,`,
      `${paymentReference},髙﨑 ひなた,0004,K`,
      ',招待 選手,9,',
    );
    expect(swapping.text).toContain('Changed 3 Unchanged 0 Match no entrant 1');
    await editor.post(swapping.url);
    expect(await bibOf(single)).toBe('2');
    expect((await passOf(family)).passes).toMatchObject([
      { bibNumber: '1' },
      { bibNumber: '0004', startBlock: 'K' },
    ]);
    expect(await bibOf(await entered(race, { runner: RUNNER }))).toBe('5');

    const { html } = await editor.get(`/office/races/entrants/export?id=${race.id}&format=csv&lang=ja`);
    await editor.get('/office?lang=en');
    expect((await preview('bibs', race.id, html)).text).toContain('Changed 0 Unchanged 4 Errors 0');
  });
});

describe('a lottery without a result time', () => {
  async function closedLottery() {
    const round = aRound({ method: 'lottery', closesAt: '2026-05-02T14:59:59.999Z' });
    const race = await freeRace({ rounds: [round] }, { capacity: 2, feeYen: 500 });
    const applicants = [await entered(race), await entered(race), await entered(race)];
    const page = linkOn(await editor.get(`/office/races/rounds?id=${race.id}`), 'The draw');
    expect((await editor.get(page)).text).not.toContain('Draw now');
    context.clock.freeze('2026-05-03T10:00:00+09:00');
    const statuses = () => Promise.all(applicants.map(async ({ reread }) => (await reread()).status));
    return { round, page, statuses, numbers: applicants.map(({ entry }) => entry.applicationNumber) };
  }

  test('is on the to-do page until an editor draws it', async () => {
    const { page, statuses } = await closedLottery();
    expect((await editor.get('/office')).text).toContain('Draws due 1');
    expect(linkOn(await editor.get('/office/draws'), '一般エントリー')).toBe(page);

    expect((await editor.edit(page, { sure: '○' })).text).toContain('The draw has been made.');
    expect((await statuses()).sort()).toEqual(['not_selected', 'pending_payment', 'pending_payment']);
    expect((await editor.get('/office')).text).not.toContain('Draws due');
    context.clock.freeze(TEST_NOW);
  });

  test("takes the organiser's list whole, within the places, after a tick", async () => {
    const { round, statuses, numbers } = await closedLottery();
    const upload = (...winners) => preview('winners', round.id, '申込番号', ...winners);
    expect((await upload(...numbers)).text).toContain('3 winners for 2 places');
    const unnumbered = await preview(
      'winners',
      round.id,
      '申込番号,氏名',
      `${numbers[0]},見本 一`,
      ',見本 二',
    );
    expect(unnumbered.text).toContain('This winner has no application number');
    const mistyped = await upload(numbers[0], 999);
    await editor.post(mistyped.url, { skipInvalid: 'true' });
    expect(await statuses()).toEqual(['applied', 'applied', 'applied']);

    const listed = await upload(numbers[2]);
    expect(listed.text).toContain('The 2 applications that are not listed lose');
    await editor.post(listed.url, { confirmed: tickOn(listed, 'confirmed') });
    expect(await statuses()).toEqual(['not_selected', 'not_selected', 'pending_payment']);
    context.clock.freeze(TEST_NOW);
  });
});
