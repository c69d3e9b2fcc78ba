import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { entryFormProblems, readEntryForm } from '../entryForm';
import { addressLine } from '../form/address';
import { ageOn } from '../form/age';
import { isSamePerson } from '../form/participants';
import { formRulesFor } from '../form/rules';
import { addDays } from '../time';

const NOW = Date.parse('2026-05-01T12:00:00+09:00');
const SEEDED = { seed: 15 };

const division = (id, sex, minAge, maxAge, feeYen = null) => ({ id, label: id, sex, minAge, maxAge, feeYen });
const PARKING = {
  id: 'parking',
  label: '駐車場',
  isRequired: false,
  distanceIds: [],
  options: [
    { label: 'P1', feeYen: 1000 },
    { label: '不要', feeYen: 0 },
  ],
};

const rulesOf = ({ race = {}, distance = {}, round = undefined } = {}) =>
  formRulesFor(
    {
      raceDate: '2026-11-15',
      asksRunnerDetails: false,
      asksAddress: false,
      givesShirt: true,
      questions: [],
      ...race,
    },
    {
      id: 'd',
      date: null,
      feeYen: 5000,
      timeLimitMin: 180,
      partyMin: 1,
      partyMax: 1,
      feeUnit: 'person',
      divisions: [],
      ...distance,
    },
    round && { feeYen: null, eligibility: null, prefectureCodes: [], ...round },
  );

const answers = { tshirtSize: 'M', estimatedFinishMin: 120 };
const person = (name, birthDate, sex = 'female', more = {}) => ({
  runner: { name, birthDate, sex },
  answers: { ...answers, ...more },
});
const PARENT = { ...person('山田 花子', '1985-04-01'), isMember: true };
const CHILD = person('山田 陸', '2018-06-01', 'male');

const problemsOf = (values, rules) =>
  Object.fromEntries(
    entryFormProblems({ agreedToTerms: true, ...values }, rules, NOW).map(({ field, message }) => [
      field,
      message.en,
    ]),
  );

describe('age', () => {
  test.each([
    ['1986-11-15', '2026-11-14', 39],
    ['1986-11-15', '2026-11-15', 40],
    ['2008-02-29', '2026-02-28', 17],
    ['2008-02-29', '2026-03-01', 18],
    ['2008-02-29', '2028-02-28', 19],
    ['2008-02-29', '2028-02-29', 20],
    ['2008-03-01', '2028-02-29', 19],
  ])('born %s, on %s: %i', (birthDate, date, age) => expect(ageOn(birthDate, date)).toBe(age));

  test('goes up by one a year, on the birthday or the first day after it', () => {
    const goesUpOnce = (offset) => {
      const born = addDays('1996-01-01', offset);
      const days = Array.from({ length: 365 }, (_, index) => addDays('2026-01-01', index));
      const steps = days.filter((day) => ageOn(born, day) !== ageOn(born, addDays(day, -1)));
      expect(steps).toEqual([`2026-${born.slice(5)}`.replace('02-29', '03-01')]);
    };
    fc.assert(fc.property(fc.nat(1500), goesUpOnce), { ...SEEDED, numRuns: 30, examples: [[59]] });
  });
});

describe('divisions', () => {
  const divisions = [
    division('高校生', null, 15, 18, 2000),
    division('女子39以下', 'female', 18, 39),
    division('女子40以上', 'female', 40, null),
    division('男子60以上', 'male', 60, null),
  ];
  const rules = rulesOf({ distance: { divisions } });
  const picked = (values, asked = rules) => readEntryForm(values, asked).participants[0].divisionId;

  test("are picked by the age on the distance's own day", () => {
    const runner = person('', '1986/11/16');
    expect(picked(runner)).toBe('女子39以下');
    expect(picked(runner, rulesOf({ distance: { divisions, date: '2026-11-16' } }))).toBe('女子40以上');
  });

  test('are asked where several fit, and bring their own fee', () => {
    expect(problemsOf(person('', '2008-05-01'), rules)).toEqual({
      'answers.divisionId': 'Choose a division',
    });
    const chosen = person('', '2008-05-01', 'female', { divisionId: '高校生' });
    expect(problemsOf(chosen, rules)).toEqual({});
    expect(
      readEntryForm(chosen, rulesOf({ distance: { divisions }, round: { feeYen: 4000 } })).totalYen,
    ).toBe(2000);
  });

  test.each([
    [person('', '1985-04-01', 'female', { divisionId: '男子60以上' }), /^男子60以上 is not for/],
    [person('', '2018-06-01'), /ages 15 and over. The runner is 8 on race day/],
    [person('', '1985-04-01', 'male'), /no division for that age. The runner is 41/],
  ])('say why %j does not fit', (values, reason) => {
    expect(problemsOf(values, rules)['answers.divisionId']).toMatch(reason);
  });

  test('whose fee is unknown are not entered for nothing', () => {
    const unpriced = rulesOf({ distance: { divisions, feeYen: null } });
    expect(problemsOf(person('', '1985-04-01'), unpriced)['answers.divisionId']).toMatch(/not announced/);
  });

  test('leave the choice to a runner who is neither female nor male', () => {
    expect(problemsOf(person('', '1960-01-01', 'other'), rules)).toEqual({
      'answers.divisionId': 'Choose a division',
    });
    const womenOnly = rulesOf({ distance: { divisions: [divisions[1]] } });
    expect(problemsOf(person('', '2000-01-01', 'male'), womenOnly)['answers.divisionId']).toMatch(
      /for women only/,
    );
  });
});

test("a minor on race day needs a guardian's consent", () => {
  const bornOn = (birthDate) => ({ participants: [person('陸', birthDate)] });
  expect(Object.keys(problemsOf(bornOn('2008-11-16'), rulesOf()))).toEqual(['guardianConsent']);
  expect(problemsOf({ ...bornOn('2008-11-16'), guardianConsent: true }, rulesOf())).toEqual({});
  expect(problemsOf(bornOn('2008-11-15'), rulesOf())).toEqual({});
});

describe('several runners', () => {
  const family = {
    participants: [{ ...PARENT, answers: { ...answers, questions: { parking: 'ｐ１' } } }, CHILD],
  };
  const relay = { partyMin: 4, partyMax: 10, feeUnit: 'party', feeYen: 20_000 };

  test('as individuals each take a place and pay, with their options', () => {
    expect(readEntryForm(family, rulesOf({ race: { questions: [PARKING] } }))).toMatchObject({
      places: 2,
      options: [{ questionId: 'parking', label: 'P1', count: 1 }],
      charges: [
        { kind: 'fee', participant: 0, amountYen: 5000 },
        { kind: 'fee', participant: 1, amountYen: 5000 },
        { kind: 'option', label: '駐車場: P1', participant: 0, amountYen: 1000 },
      ],
      totalYen: 11_000,
    });
  });

  test('as a party take one place, charged by the head or by the party', () => {
    const pair = (feeUnit) =>
      readEntryForm(family, rulesOf({ distance: { partyMin: 2, partyMax: 2, feeUnit } }));
    expect(pair('person')).toMatchObject({ places: 1, totalYen: 10_000 });
    expect(pair('party')).toMatchObject({ places: 1, totalYen: 5000 });
  });

  test('in a relay need its number and a team name, and no finish time', () => {
    const rules = rulesOf({ race: { givesShirt: false }, distance: relay });
    expect(problemsOf({}, rules)).toEqual({
      participants: 'This distance takes 4 to 10 runners on an entry',
      teamName: 'Enter a team name of up to 40 characters',
    });
    const participants = [...'ABCD'].map((name) => ({ runner: { name, birthDate: '19900401' } }));
    expect(problemsOf({ participants, teamName: ' ﾗﾝ部 ' }, rules)).toEqual({});
    expect(readEntryForm({ participants, teamName: ' ﾗﾝ部 ' }, rules)).toMatchObject({
      teamName: 'ラン部',
      totalYen: 20_000,
    });
  });

  test("have each problem at that runner's field", () => {
    const participants = [
      PARENT,
      { runner: { name: '陸', birthDate: '2026-04-24' }, answers: { tshirtSize: 'S' } },
    ];
    expect(Object.keys(problemsOf({ participants, guardianConsent: true }, rulesOf()))).toEqual([
      'participants.1.answers.estimatedFinishMin',
      'participants.1.runner.birthDate',
    ]);
  });

  test('are the same person by name and birth date, so that twins are two', () => {
    expect(isSamePerson(PARENT, person('山田　花子', '1985年4月1日'))).toBe(true);
    expect(isSamePerson(CHILD, person('山田 海', '2018-06-01'))).toBe(false);
    expect(isSamePerson({ isMember: true }, PARENT)).toBe(true);
    expect(isSamePerson({ isMember: true }, {})).toBe(false);
    expect(problemsOf({ participants: [PARENT, person('山田花子', '19850401')] }, rulesOf())).toEqual({
      participants: 'The same person is listed twice',
    });
  });
});

test('questions are asked at their distances, and what was not asked is not kept', () => {
  const club = { id: 'constructor', label: 'Club', isRequired: true, distanceIds: ['d'], options: [] };
  const elsewhere = { ...club, id: 'record', distanceIds: ['other'] };
  const rules = rulesOf({ race: { givesShirt: false, questions: [club, elsewhere, PARKING] } });
  expect(problemsOf({ answers: { ...answers, questions: { parking: 'P9' } } }, rules)).toEqual({
    'answers.questions.constructor': 'Answer "Club"',
    'answers.questions.parking': 'Choose one of the options for "駐車場"',
  });
  const typed = {
    ...PARENT,
    answers: { ...answers, questions: { constructor: ' 皇居RC ', record: '3:30' } },
  };
  expect(readEntryForm(typed, rules).participants).toEqual([
    {
      isMember: true,
      runner: null,
      divisionId: null,
      answers: { estimatedFinishMin: 120, questions: { constructor: '皇居RC' } },
    },
  ]);
});

describe('an address', () => {
  const HOME = {
    postalCode: '〒１００ー０００１',
    prefectureCode: 13,
    city: '千代田区千代田',
    street: '1-1',
  };
  const ABROAD = { country: 'Hong Kong', city: 'Kowloon', street: '1 Nathan Road' };
  const posted = rulesOf({ race: { asksAddress: true } });

  test.each([
    [HOME, '〒100-0001 東京都千代田区千代田 1-1'],
    [ABROAD, '1 Nathan Road, Kowloon, Hong Kong'],
  ])('is taken as %j', (address, line) => {
    expect(problemsOf({ ...PARENT, address }, posted)).toEqual({});
    expect(addressLine(readEntryForm({ ...PARENT, address }, posted).address)).toBe(line);
  });

  test('has each missing part named', () => {
    expect(Object.keys(problemsOf({ answers, address: { postalCode: '100-001' } }, posted))).toEqual([
      'runner.name',
      ...['postalCode', 'prefectureCode', 'city', 'street'].map((part) => `address.${part}`),
    ]);
  });

  test('is checked where the round is for residents', () => {
    const rules = rulesOf({ round: { eligibility: '都民', prefectureCodes: [13] } });
    const from = (address) => problemsOf({ ...PARENT, meetsEligibility: true, address }, rules);
    expect(from(HOME)).toEqual({});
    expect(from({ ...HOME, prefectureCode: 14 })).toEqual({
      'address.prefectureCode': 'This round is for residents of Tokyo',
    });
    expect(Object.keys(from(ABROAD))).toEqual(['address.country']);
    expect(Object.keys(problemsOf({ ...PARENT, address: HOME }, rules))).toEqual(['meetsEligibility']);
  });
});
