import { expect, test } from 'vitest';
import { exportSheet } from '@backend/imports/exportSheet';
import { entering } from '../entries/support';
import { aCourse, aTeam, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { editorAt, fieldsOn } from './editor';

const context = siteUnderTest({ logLevel: 'silent' });
const editor = editorAt(context);
const { entered, openRace } = entering(context);

test('a change whose log row cannot be written is not made', async () => {
  const [race, course, team] = [await openRace(), aCourse(), aTeam()];
  await publish(context, { courses: [course], teams: [team] });
  const { as, entry, reread } = await entered(race);
  const request = (await context.api('POST /team-requests', { as, body: { teamId: team.id } })).body;
  const upload = await editor.upload('/office/teams/sheets', 'teams.csv', 'チーム名,都道府県\n夕凪RC,東京');
  const everything = async () => [
    ...(
      await Promise.all(['races', 'courses', 'teams'].map((kind) => exportSheet(context.site, kind, 'csv')))
    ).map(String),
    await reread(),
    (await context.api('GET /me/team-requests', { as })).body,
    fieldsOn(await editor.get('/office/texts')).termsEn,
  ];
  const before = await everything();

  await context.site.db.execute('alter table editor_changes add check (false) not valid');
  const replies = [
    await editor.edit(`/office/races/edit?id=${race.id}`, { venue: '市役所前' }),
    await editor.post(`/office/races/withdraw?id=${race.id}`),
    await editor.post(`/office/featured?id=${course.id}`, { move: 'add' }),
    await editor.post(`/office/courses/delete?id=${course.id}`, { sure: '○' }),
    await editor.edit(`/office/payments?reference=${entry.paymentReference}`, { paidOn: '2026-05-01' }),
    await editor.post(`/office/team-requests?id=${request.id}`, { status: 'accepted' }),
    await editor.edit('/office/texts', { termsEn: 'Run safely.' }),
    await editor.post(upload.url),
  ];
  for (const { text } of replies) expect(text).toContain('Something went wrong on our side');
  expect(await everything()).toEqual(before);
});
