import { beforeEach, expect, test } from 'vitest';
import { companions } from '@backend/db/tables/companions';
import { closeAccount } from '@backend/services/account';
import { siteUnderTest } from '../testSite';

const context = siteUnderTest();
let member;

beforeEach(async () => {
  member = await context.member();
});

const save = (id, runner, as = member) =>
  context.api('PUT /me/companions', { as, body: { id, runner, tshirtSize: null } });
const saved = async (as = member) => (await context.api('GET /me/companions', { as })).body.items;
const RIKU = { name: '山田 陸', birthDate: '2018-06-01' };

test('a companion is saved once however often it is sent, cleaned, and replaced by its id', async () => {
  const typed = { name: ' 山田　陸', nameKana: 'やまだ りく', birthDate: '２０１８年６月１日', phone: '' };
  await Promise.all([save('riku', typed), save('riku', typed)]);
  expect(await saved()).toEqual([
    { id: 'riku', runner: { ...RIKU, nameKana: 'ヤマダ リク' }, tshirtSize: null },
  ]);
  await save('riku', { ...RIKU, sex: 'male' });
  expect(await saved()).toMatchObject([{ runner: { ...RIKU, sex: 'male' } }]);
});

test('bad details, and the same person under another id, are refused at their field', async () => {
  expect((await save('a', { name: '山田 陸' })).body.field).toBe('runner.birthDate');
  expect((await save('a', { ...RIKU, phone: '12' })).body.field).toBe('runner.phone');
  const replies = await Promise.all([save('a', RIKU), save('b', { ...RIKU, name: '山田陸' })]);
  expect(replies.map(({ body }) => body.field).sort()).toEqual(['runner.name', undefined]);
});

test("they are the member's own, and are erased with the account", async () => {
  const other = await context.member();
  await save('riku', RIKU);
  await save('riku', { ...RIKU, name: '別の 陸' }, other);
  await context.api('DELETE /me/companions?id=riku', { as: other });
  expect([await saved(), await saved(other)]).toMatchObject([[{ runner: RIKU }], []]);

  await closeAccount(context.site, member.id);
  expect(
    (await context.site.db.select().from(companions)).filter(({ userId }) => userId === member.id),
  ).toEqual([]);
});

test('a postal code gives its prefecture and town, however it is typed', async () => {
  const lookUp = (postalCode) =>
    context.api('POST /postal-codes/lookup', { as: member, body: { postalCode } });
  expect((await lookUp('〒１００ー０００１')).body).toEqual({
    postalCode: '100-0001',
    prefectureCode: 13,
    city: '千代田区千代田',
  });
  expect((await lookUp('0600000')).body).toMatchObject({ prefectureCode: 1, city: '札幌市中央区' });
  expect((await lookUp('100-0301')).body.city).toBe('利島村');
  expect((await lookUp('0000000')).status).toBe(404);
  expect((await lookUp('100')).body.field).toBe('postalCode');
});
