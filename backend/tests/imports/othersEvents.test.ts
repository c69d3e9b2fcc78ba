import { describe, expect, test } from 'vitest';
import { entering } from '../entries/support';
import { siteUnderTest } from '../testSite';
import { importing, sheet } from './support';

const context = siteUnderTest();
const { load, get } = importing(context);
const { enter, entered } = entering(context);

const townList = (...rows: string[]) =>
  sheet(
    'ID,全国地方公共団体コード,名称,開始日,開始時刻,住所都道府県,住所市区町村,集合場所,料金(基本),定員,申込方法,連絡先電話番号',
    ...rows,
  );
const session = (name: string, town = '川越市', place = '市民広場') =>
  `1,112011,${name},2026-06-07,10:00,埼玉県,${town},${place},500,20,市役所へ電話で,049-000-0000`;

async function imported(file: string) {
  const { changes, errors } = await load('events', file);
  expect(errors).toEqual([]);
  return get(`/events/${changes[0].id}`);
}
async function applyFor(event) {
  const [member] = await context.site.portal.accounts.enrol(1);
  return (await enter(member, event)).status;
}

describe("somebody else's event", () => {
  test('is listed with how to apply, and takes applications only once an editor says so', async () => {
    const event = await imported(townList(session('走り方教室')));
    expect(event).toMatchObject({
      enteredElsewhere: true,
      howToApply: '市役所へ電話で',
      contact: '049-000-0000',
      capacity: 20,
      placesLeft: null,
    });
    expect(await applyFor(event)).toBe(409);

    await load('events', sheet('イベントID,外部申込', `${event.id},なし`));
    expect(await load('events', townList(session('走り方教室')))).toMatchObject({ unchanged: 1 });
    expect(await applyFor(event)).toBe(201);
  });

  test('is told by its way to apply in our own columns, and a blank cell never opens it', async () => {
    const own = (id: string, how: string) =>
      sheet(
        'イベントID,イベント名,開始日,都道府県,参加料,申込方法,外部申込',
        `${id},${id},2026-06-07,東京,0,${how},`,
      );
    expect(await applyFor(await imported(own('ours', '')))).toBe(201);
    expect(await applyFor(await imported(own('theirs', 'はがきで')))).toBe(409);
    expect(await applyFor(await imported(own('theirs', '')))).toBe(409);
  });

  test('at two venues, or in two towns, is as many events, and stays so', async () => {
    const first = townList(
      session('ジョグの会', '川越市', '北公園'),
      session('ジョグの会', '川越市', '南公園'),
    );
    expect(await load('events', first)).toMatchObject({ created: 2 });
    expect(await load('events', first)).toMatchObject({ created: 0, unchanged: 2 });
    for (const town of ['川越市', '所沢市'])
      expect(await load('events', townList(session('朝の体操', town)))).toMatchObject({ created: 1 });
    expect(await load('events', townList(session('朝の体操', '所沢市', '駅前')))).toMatchObject({
      created: 0,
      updated: 1,
    });
  });
});

test('an event of several days can be joined, paid for and cancelled until its deadline', async () => {
  const month = (id: string, deadline: string) =>
    imported(
      sheet(
        'イベントID,イベント名,開始日,開始時刻,都道府県,参加料,申込締切',
        `${id},月間100km,2026/4/20〜5/31,9:00〜17:00,東京,500,${deadline}`,
      ),
    );
  const event = await month('late', '2026/5/20');
  expect(event).toMatchObject({ endDate: '2026-05-31', endTime: '17:00', status: 'open' });
  const { reread, cancel } = await entered(event);
  expect(await reread()).toMatchObject({
    status: 'pending_payment',
    paymentDeadline: '2026-05-08T14:59:59.999Z',
  });
  await cancel();
  expect(await reread()).toMatchObject({ status: 'cancelled' });
  expect([(await month('over', '2026/4/30')).status, (await month('begun', '')).status]).toEqual([
    'closed',
    'closed',
  ]);
});
