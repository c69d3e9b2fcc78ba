import { beforeEach, describe, expect, test } from 'vitest';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { ANSWERS, entering, RUNNER } from './support';

const context = siteUnderTest();
const { api, clock, member } = context;
const { attempt, enter, entered, openRace } = entering(context);
beforeEach(() => clock.freeze(TEST_NOW));

describe('the form', () => {
  test.each([
    [360, 9, 400],
    [360, 10, 201],
    [360, 360, 201],
    [360, 361, 400],
    [2700, 2700, 201],
    [null, 5000, 201],
    [null, 1e15, 400],
  ])('with a limit of %s, a finish time of %i gets %i', async (timeLimitMin, estimatedFinishMin, status) => {
    const reply = await attempt(await openRace({}, { timeLimitMin }), {
      answers: { ...ANSWERS, estimatedFinishMin },
    });
    expect(reply.status).toBe(status);
    expect(reply.body.field).toBe(status === 400 ? 'answers.estimatedFinishMin' : undefined);
  });

  test.each([
    [{ agreedToTerms: false }, 'agreedToTerms'],
    [{ agreedToTerms: undefined }, 'agreedToTerms'],
    [{ answers: undefined }, 'answers.tshirtSize'],
    [{ answers: { ...ANSWERS, tshirtSize: 'huge' } }, 'answers.tshirtSize'],
    [{ runner: undefined }, 'runner.name'],
    [{ runner: { ...RUNNER, name: 'a\0' } }, 'runner.name'],
    [{ runner: { ...RUNNER, birthDate: '1990-02-30' } }, 'runner.birthDate'],
  ])('%j is refused by its field', async (overrides, field) => {
    const { status, body } = await attempt(await openRace({ asksRunnerDetails: true }), {
      runner: RUNNER,
      ...overrides,
    });
    expect([status, body.field]).toEqual([400, field]);
  });

  test('saves cleaned details and the shirt size for the next entry', async () => {
    const runner = {
      ...RUNNER,
      nameKana: 'ﾀｶｻｷ　よしだ',
      birthDate: '１９９０／４／１',
      phone: '０９０ー１２３４ー５６７８',
    };
    const { as } = await entered(await openRace({ asksRunnerDetails: true }), { runner });
    expect((await api('GET /me/runner', { as })).body).toEqual({
      address: null,
      tshirtSize: 'M',
      runner: RUNNER,
    });

    const unasked = { ...RUNNER, name: 'not asked for' };
    await enter(as, await openRace(), { answers: { ...ANSWERS, tshirtSize: 'L' }, runner: unasked });
    expect((await api('GET /me/runner', { as })).body).toEqual({
      address: null,
      tshirtSize: 'L',
      runner: RUNNER,
    });
  });

  test('has saved details that can be replaced and cleared', async () => {
    const as = await member();
    const save = (runner) => api('PUT /me/runner', { as, body: { tshirtSize: null, runner } });
    expect((await save({ ...RUNNER, phone: '090-1234-5678' })).body.runner).toEqual(RUNNER);
    expect((await save({ ...RUNNER, phone: '12' })).body.field).toBe('runner.phone');
    expect((await api('GET /me/runner', { as })).body.runner).toEqual(RUNNER);
    await save(null);
    expect((await api('GET /me/runner', { as })).body).toEqual({
      address: null,
      tshirtSize: null,
      runner: null,
    });
  });
});
