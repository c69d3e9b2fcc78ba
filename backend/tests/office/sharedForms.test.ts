import { describe, expect, test } from 'vitest';
import { aRace, aTeam, publish } from '../listings';
import { newBrowser } from '../portal/browser';
import { siteUnderTest } from '../testSite';
import { editorAt, errorAt, fieldsOn, linkOn } from './editor';

const context = siteUnderTest();
const editor = editorAt(context);

describe('a form acts once', () => {
  const TEAM = { name: '朝ラン会', prefectureCode: '東京都' };
  const teamsNamed = async (name: string) =>
    (await editor.get(encodeURI(`/office/teams?q=${name}`))).text.match(/(\d+) in all/)?.[1];

  test("clicks that overlap, and one that comes later, all get the first one's result", async () => {
    const fields = { ...fieldsOn(await editor.get('/office/teams/new')), ...TEAM };
    const click = () => editor.post('/office/teams/new', fields);
    const pages = [...(await Promise.all([click(), click()])), await click()];

    expect(new Set(pages.map(({ url }) => url)).size).toBe(1);
    expect(pages[2].text).toContain('Saved.');
    expect(await teamsNamed(TEAM.name)).toBe('1');
  });

  test('the form opened anew acts again', async () => {
    const team = { ...TEAM, name: '夜ラン会' };
    await editor.edit('/office/teams/new', team);
    await editor.edit('/office/teams/new', team);
    expect(await teamsNamed(team.name)).toBe('2');
  });

  test('a refused post is judged again', async () => {
    await publish(context, { teams: [aTeam({ id: 'taken' })] });
    const fields = { ...fieldsOn(await editor.get('/office/teams/new')), ...TEAM, id: 'taken' };
    expect((await editor.post('/office/teams/new', fields)).status).toBe(400);
    await editor.post('/office/teams/delete?id=taken', { sure: '○' });
    expect((await editor.post('/office/teams/new', fields)).text).toContain('Saved.');
  });
});

describe('two editors on Terms and payment', () => {
  const PAGE = '/office/texts';
  const stored = async () => fieldsOn(await editor.get(PAGE));

  test('both keep their changes', async () => {
    const openedEarlier = await stored();
    await editor.edit(PAGE, { paymentJa: 'みなと銀行 7654321' });
    await editor.post(PAGE, { ...openedEarlier, termsEn: 'New terms' });
    expect(await stored()).toMatchObject({ paymentJa: 'みなと銀行 7654321', termsEn: 'New terms' });
  });

  test('a clash is shown, and saving again decides that field alone', async () => {
    const openedEarlier = await stored();
    await editor.edit(PAGE, { paymentEn: 'Their account', termsJa: '相手の規約' });

    const clash = await editor.post(PAGE, { ...openedEarlier, paymentEn: 'My account' });
    expect(clash.status).toBe(409);
    expect(errorAt(clash, 'paymentEn')).toContain('Their account');
    expect((await stored()).paymentEn).toBe('Their account');

    await editor.post(PAGE, fieldsOn(clash));
    expect(await stored()).toMatchObject({ paymentEn: 'My account', termsJa: '相手の規約' });
  });

  test('a blank text is told that it is blank', async () => {
    expect(errorAt(await editor.edit(PAGE, { termsEn: ' ' }), 'termsEn')).toContain('cannot be blank');
  });
});

test('the way back to a form, after the session has ended or in the other language, does not say Saved', async () => {
  const page = '/office/teams/edit?id=a&done=saved';
  const ended = await newBrowser(context).post(page, { name: 'b' }, { referer: `http://localhost${page}` });
  expect(ended.text).toContain('Your session has ended');
  expect(linkOn(ended, 'Sign in')).toBe(
    `/portal/sign-in?${new URLSearchParams({ next: '/office/teams/edit?id=a' })}`,
  );
  expect(linkOn(await editor.get('/office/texts?done=saved'), '日本語')).toBe('?lang=ja');
});

test('the office opens on what needs doing', async () => {
  expect((await editor.get('/office')).text).toContain('Nothing needs doing.');
  const team = aTeam();
  await publish(context, {
    teams: [team],
    races: [aRace({ name: '去年の会', raceDate: '2025-11-01' }), aRace()],
  });
  await context.api('POST /team-requests', { as: await context.member(), body: { teamId: team.id } });
  const { text } = await editor.get('/office');
  expect(text).toMatch(/Team requests to answer 1 Coming races.*みなと潮風マラソン/);
  expect(text).not.toContain('去年の会');
});
