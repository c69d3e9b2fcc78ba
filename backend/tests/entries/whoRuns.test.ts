import { describe, expect, test } from 'vitest';
import { aDistance, aDivision, aQuestion } from '../listings';
import { siteUnderTest } from '../testSite';
import { companion, runners, theMember } from './runners';
import { ANSWERS, entering, tally, withKey } from './support';
import { scanPass } from './asEditor';

const context = siteUnderTest();
const { attempt, enter, openRace } = entering(context);
const { runner, several } = runners(context);

const CHILD = companion('見本 ひな', '2018-05-05', { runner: { sex: 'female' } });
const PARENT = theMember({ runner: { birthDate: '1985-01-01', sex: 'male' } });
const PARKS = { questions: { parking: '利用する' } };
const parking = (stock: number) => aQuestion({ options: [{ label: '利用する', feeYen: 1000, stock }] });

describe('participants', () => {
  test('a parent and a child take two places, pay one total, and each have a bib and a pass', async () => {
    const divisions = [aDivision({ minAge: 18 }), aDivision({ label: '小学生', maxAge: 12, feeYen: 1500 })];
    const race = await openRace({ questions: [parking(5)] }, { capacity: 3, divisions });
    const form = { participants: [{ ...PARENT, answers: { ...ANSWERS, ...PARKS } }, CHILD] };
    expect((await attempt(race, form)).body.field).toBe('guardianConsent');
    const family = await runner(race, { ...form, guardianConsent: true, shownFeeYen: 14_500 });
    expect((await attempt(race, { ...form, guardianConsent: true })).body.code).toBe('full');

    expect((await family.pay()).participants).toMatchObject([
      { isMember: true, divisionLabel: '一般', bibNumber: '1' },
      { isMember: false, divisionLabel: '小学生', bibNumber: '2' },
    ]);
    const verdicts = [];
    const { passes } = await family.pass();
    for (const { codePayload } of [passes[1], ...passes])
      verdicts.push(await scanPass(context.site, codePayload));
    expect(verdicts).toEqual(['valid', 'valid', 'already_used']);
  });

  test('a relay takes one place and is charged by the party', async () => {
    const race = await openRace({}, { capacity: 1, partyMin: 3, partyMax: 4, feeUnit: 'party' });
    const participants = [companion('見本 一郎'), theMember(), companion('見本 三郎')];
    expect((await attempt(race, { teamName: '見本走友会' })).body.field).toBe('participants');
    const { entry } = await runner(race, { participants, teamName: '見本走友会' });
    expect(entry).toMatchObject({ feeYen: 12_000, teamName: '見本走友会', participants: { length: 3 } });
    expect((await attempt(race, { participants, teamName: '次のチーム' })).body.code).toBe('full');
  });

  test("the limit of one entry holds for each person, and a companion's details never become the member's", async () => {
    const distances = [aDistance(), aDistance()];
    const race = await openRace({ distances });
    const { as } = await runner(race);
    const forChild = {
      distanceId: distances[1].id,
      guardianConsent: true,
      participants: [{ ...CHILD, answers: { ...ANSWERS, tshirtSize: 'XS' } }],
    };
    const { body: entry } = await enter(as, race, forChild, withKey('child'));
    expect((await enter(as, race, forChild, withKey('child'))).body.id).toBe(entry.id);
    expect(
      (await enter(as, race, { ...forChild, participants: [companion('見本 次郎')] }, withKey('child')))
        .status,
    ).toBe(422);
    expect(
      (await enter(as, race, { guardianConsent: true, participants: [companion('見本 次郎'), CHILD] })).body,
    ).toMatchObject({
      code: 'already_entered',
      field: 'participants.1.runner.name',
    });
    expect((await context.api('GET /me/runner', { as })).body).toMatchObject({
      tshirtSize: 'M',
      runner: null,
    });
  });

  test('a race may allow several distances, each once', async () => {
    const distances = [aDistance(), aDistance()];
    const race = await openRace({ distances, allowsSeveralDistances: true });
    const { as } = await runner(race);
    const second = async () => (await enter(as, race, { distanceId: distances[1].id })).status;
    expect([await second(), await second()]).toEqual([201, 409]);
  });
});

describe('a change', () => {
  test('mends details and answers without touching the bib or the agreed price, and a retry tells nobody twice', async () => {
    const race = await openRace({ questions: [aQuestion({ id: 'club', label: '所属', options: [] })] });
    const family = await runner(race, { participants: [theMember(), companion('見本 次朗')] });
    const [member, misspelt] = (await family.pay()).participants;
    await context.site.db.execute(`update race_distances set fee_yen = 20000 where race_id = '${race.id}'`);

    const patch = { participants: [{ id: member.id }, { id: misspelt.id, runner: { name: '見本 次郎' } }] };
    await family.change(patch);
    await family.change(patch);
    expect(
      await family.change({ answers: { tshirtSize: 'L', questions: { club: '見本AC' } } }),
    ).toMatchObject({
      dueYen: 0,
      feeYen: 24_000,
      participants: [
        {
          bibNumber: '1',
          answers: { tshirtSize: 'L', estimatedFinishMin: 270, questions: { club: '見本AC' } },
        },
        { id: misspelt.id, bibNumber: '2', runner: { name: '見本 次郎', birthDate: '1988-03-03' } },
      ],
    });
    expect(await family.notices()).toEqual(['entered', 'paid', 'changed', 'changed']);
  });

  test("of a party's members voids the pass of whoever leaves", async () => {
    const pair = await runner(await openRace({}, { partyMin: 2, partyMax: 2 }), {
      participants: [theMember(), companion('見本 次郎')],
    });
    await pair.pay();
    const [kept, replaced] = (await pair.pass()).passes;
    await pair.change({ participants: [companion('見本 三郎'), theMember()] });
    expect((await pair.pass()).passes).toMatchObject([{ bibNumber: '3' }, kept]);
    expect(await scanPass(context.site, replaced.codePayload)).toBe('cancelled');
  });

  test('of distance owes the difference either way, and hands the old place to the queue', async () => {
    const [half, full, ten] = [6000, 12_000, 4000].map((feeYen) => aDistance({ feeYen, capacity: 1 }));
    const race = await openRace({ distances: [half, full, ten] });
    const [mover, waiter] = await several(2, race, { waitlist: true });
    await mover.pay();
    expect(await mover.change({ distanceId: full.id })).toMatchObject({
      status: 'paid',
      feeYen: 12_000,
      dueYen: 6000,
    });
    expect((await waiter.read()).status).toBe('offered');
    expect(await mover.change({ distanceId: ten.id })).toMatchObject({ dueYen: 0, refundDueYen: 2000 });
  });

  test('from a free distance to one with a fee has no pass until it is paid', async () => {
    const [free, full] = [aDistance({ feeYen: 0 }), aDistance()];
    const mover = await runner(await openRace({ distances: [free, full] }));
    expect(await mover.change({ distanceId: full.id })).toMatchObject({
      status: 'pending_payment',
      hasPass: false,
    });
    expect((await mover.pay()).hasPass).toBe(true);
  });

  test('that is refused leaves the entry as it was', async () => {
    const [own, taken] = [aDistance(), aDistance({ capacity: 1 })];
    const race = await openRace({ distances: [own, taken], questions: [parking(1)] });
    await runner(race, { distanceId: taken.id, answers: { ...ANSWERS, ...PARKS } });
    const { entry, change, read, cancel } = await runner(race);
    const refusals = [];
    for (const patch of [
      { distanceId: taken.id },
      { answers: PARKS },
      { answers: { estimatedFinishMin: 1 } },
      { shownFeeYen: 1 },
      { distanceId: 'x' },
    ])
      refusals.push(await change(patch));
    expect(refusals).toMatchObject([
      { code: 'full' },
      { code: 'sold_out', field: 'answers.questions.parking' },
      { code: 'invalid', field: 'answers.estimatedFinishMin' },
      { code: 'fee_changed' },
      { code: 'not_found' },
    ]);
    expect(await read()).toEqual(entry);
    await cancel();
    expect((await change({})).code).toBe('cannot_change');
  });
});

test('entries and changes that arrive together take exactly the capacity and the stock', async () => {
  const [roomy, tight] = [aDistance(), aDistance({ capacity: 4 })];
  const race = await openRace({ distances: [roomy, tight], questions: [parking(3)] });
  const [movers, parkers] = [await several(6, race), await several(6, race)];
  const newcomers = await context.site.portal.accounts.enrol(12);
  const patch = ({ as, entry }, body) => context.api(`PATCH /entries/${entry.id}`, { as, body });
  const replies = await Promise.all(
    movers.flatMap((mover, index) => [
      patch(mover, { distanceId: tight.id }),
      enter(newcomers[index], race, { distanceId: tight.id }),
      patch(parkers[index], { answers: PARKS }),
      enter(newcomers[index + 6], race, { answers: { ...ANSWERS, ...PARKS } }),
    ]),
  );
  expect(tally(replies)).toMatchObject({ full: 8, sold_out: 9 });

  const parked = replies.find(({ body }) => body.answers?.questions).body;
  const as = [...newcomers, ...parkers.map((each) => each.as)].find(({ id }) => id === parked.userId);
  await context.api(`POST /entries/${parked.id}/cancel`, { as });
  const park = async () => (await attempt(race, { answers: { ...ANSWERS, ...PARKS } })).status;
  expect([await park(), await park()]).toEqual([201, 409]);
});
