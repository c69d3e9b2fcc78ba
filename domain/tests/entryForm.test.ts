import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { entryFormProblems } from '../entryForm';
import { formRulesFor } from '../form/rules';
import { cleanRunnerDetails, RUNNER_FIELDS, runnerProblems } from '../runnerDetails';

const NOW = Date.parse('2026-05-01T00:30:00+09:00');
const SEEDED = { seed: 7 };

test('an empty form has every problem, in the order of its fields', () => {
  const race = { raceDate: '2026-11-15', asksRunnerDetails: true, givesShirt: true, questions: [] };
  const problems = entryFormProblems({}, { ...formRulesFor(race), timeLimitMin: 390 }, NOW);
  expect(problems.map(({ field }) => field)).toEqual([
    'answers.tshirtSize',
    'answers.estimatedFinishMin',
    ...RUNNER_FIELDS.map((field) => `runner.${field}`),
    'agreedToTerms',
  ]);
  expect(problems[1].message.ja).toContain('0:10〜6:30');
  expect(entryFormProblems({ agreedToTerms: true }, null, NOW)).toEqual([]);
});

describe('runner details', () => {
  const isRefused = (field, typed) =>
    runnerProblems({ [field]: typed }, NOW).some((problem) => problem.field === `runner.${field}`);

  test.each([
    ['name', '髙﨑', '髙﨑'],
    ['name', '𠮷田　\ufa19子 ', '𠮷田 \ufa19子'],
    ['name', "O'Brien-Smith", "O'Brien-Smith"],
    ['name', 'ﾎﾟｰﾙ 山田', 'ポール 山田'],
    ['nameKana', 'ﾀｶｻｷ ｼﾞｭﾝ', 'タカサキ ジュン'],
    ['nameKana', 'たかさき', 'タカサキ'],
    ['nameKana', 'José Müller', 'José Müller'],
    ['birthDate', '１９９０年４月１日', '1990-04-01'],
    ['birthDate', '20000229', '2000-02-29'],
    ['birthDate', '2024.5.1', '2024-05-01'],
    ['phone', '（０３）１２３４−５６７８', '0312345678'],
    ['phone', '+81 90 1234 5678', '+819012345678'],
  ])('take %s %j as %j', (field, typed, stored) => {
    expect([cleanRunnerDetails({ [field]: typed })[field], isRefused(field, typed)]).toEqual([stored, false]);
  });

  test.each([
    ['name', '　'],
    ['name', '長'.repeat(61)],
    ['nameKana', '高崎'],
    ['birthDate', '4/1/1990'],
    ['birthDate', '1900/2/29'],
    ['birthDate', '2026/5/2'],
    ['birthDate', '2026/4/24'],
    ['birthDate', '0000-01-01'],
    ['phone', '1234-5678'],
    ['sex', 'F'],
  ])('refuse %s %j', (field, typed) => {
    expect(isRefused(field, typed)).toBe(true);
  });

  test("need somebody else's phone for an emergency, though a child may have none, or a parent's", () => {
    const phoneProblems = (birthDate, phone) =>
      runnerProblems({ birthDate, phone, emergencyPhone: '+81 90 1234 5678' }, NOW, [
        'phone',
        'emergencyPhone',
      ]).map(({ field }) => field);
    expect(phoneProblems('1990-04-01', '090-1234-5678')).toEqual(['runner.emergencyPhone']);
    expect(phoneProblems('1990-04-01', '')).toEqual(['runner.phone']);
    expect(phoneProblems('2018-04-01', '090-1234-5678')).toEqual([]);
    expect(phoneProblems('2018-04-01', '')).toEqual([]);
  });

  test('that were accepted are not changed by prefilling and sending them again', () => {
    const text = fc.string({ unit: fc.constantFrom(...'ｶﾞﾟかカ髙𠮷Ａaー-　 '), maxLength: 5 });
    const isStable = (field, typed) => {
      fc.pre(!isRefused(field, typed));
      const stored = cleanRunnerDetails({ [field]: typed });
      expect(cleanRunnerDetails(stored)).toEqual(stored);
    };
    fc.assert(fc.property(fc.constantFrom('name', 'nameKana'), text, isStable), SEEDED);
  });
});
