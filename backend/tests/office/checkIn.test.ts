import { expect, test } from 'vitest';
import { ANSWERS, RUNNER } from '../entries/support';
import { aQuestion } from '../listings';
import { siteUnderTest } from '../testSite';
import { editorAt, linkOn } from './editor';
import { FAMILY, raceDayAt } from './raceDaySupport';

const context = siteUnderTest();
const editor = editorAt(context);
const { entered, freeRace, passOf } = raceDayAt(context, editor);

const atDesk = async ({ id }, fields) => (await editor.post(`/office/passes?race=${id}`, fields)).text;
const scan = async (race, own) => atDesk(race, { code: (await passOf(own)).codePayload });

test('a pass is valid once, at its own race only, shows what to hand over, and can be undone', async () => {
  const questions = [aQuestion({ options: [{ label: '第2駐車場', feeYen: 0, stock: null }] })];
  const [race, other] = [await freeRace({ name: '受付の会', questions }), await freeRace()];
  const own = await entered(race, { answers: { ...ANSWERS, questions: { parking: '第2駐車場' } } });
  await entered(race);
  expect(linkOn(await editor.get('/office/passes'), '受付の会')).toBe(`/office/passes?race=${race.id}`);

  expect(await scan(other, own)).toContain(
    'This pass is for another race. It has not been used up. 受付の会',
  );
  const valid = await scan(race, own);
  for (const words of ['Valid.', 'T-shirt M', '駐車場 第2駐車場', 'Checked in: 1 / 2', '184 days away'])
    expect(valid).toContain(words);
  expect(await scan(race, own)).toContain('already used');
  expect((await own.cancel()).body.code).toBe('checked_in');

  expect(await atDesk(race, { runner: own.entry.id, undo: 'true' })).toMatch(/is undone.*Checked in: 0 \/ 2/);
  expect(await scan(race, own)).toContain('Valid.');
  expect((await editor.get('/office/log')).text).toContain(`Undid check-in ${own.entry.id}`);
});

test('of two desks that scan a pass together, one is told that it is valid', async () => {
  const race = await freeRace();
  const own = await entered(race);
  const pages = await Promise.all([scan(race, own), scan(race, own)]);
  expect(pages.filter((text) => text.includes('Valid.'))).toHaveLength(1);
});

test('no pass of a cancelled entry or race is valid, nor a changed code, nor an unpaid entry', async () => {
  const race = await freeRace();
  const [leaver, stayer] = [await entered(race), await entered(race)];
  const [left, stayed] = [await passOf(leaver), await passOf(stayer)];
  await leaver.cancel();
  expect(await atDesk(race, { code: left.codePayload })).toContain('This entry is cancelled.');
  expect(await atDesk(race, { code: `${stayed.codePayload}x` })).toContain('not one of our passes');

  await editor.edit(`/office/races/notice?id=${race.id}`, { disruption: '中止' });
  expect(await atDesk(race, { code: stayed.codePayload })).toMatch(/its passes are void.*Checked in: 0/);

  const charging = await freeRace({}, { feeYen: 500 });
  expect(await atDesk(charging, { runner: (await entered(charging)).entry.id })).toContain('not paid');
});

test('a runner is found by name, kana, bib or reference, and each of a family checks in alone', async () => {
  const race = await freeRace({ asksRunnerDetails: true });
  await entered(race, { runner: { ...RUNNER, name: '鈴木 一郎', nameKana: 'スズキ イチロウ' } });
  const family = await entered(race, FAMILY);

  for (const code of [
    '髙﨑ひなた',
    'たかさき　ひなた',
    'ﾋﾅﾀ',
    '００３',
    family.entry.paymentReference.toLowerCase(),
  ]) {
    const found = await atDesk(race, { code });
    expect(found, code).toContain('3 髙﨑 ひなた');
    expect(found, code).not.toContain('鈴木');
  }
  expect(await atDesk(race, { code: '佐藤' })).toContain('Nobody in this race matches.');

  const { passes } = await passOf(family);
  expect(await atDesk(race, { code: passes[1].codePayload })).toMatch(
    /Valid.*ひなた.*T-shirt XS.*𠮷田.*Checked in: 1 \/ 3/,
  );
});
