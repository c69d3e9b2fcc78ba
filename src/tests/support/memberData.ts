import { PREFECTURES } from '../../../domain/prefectures';
import type { standinControls, TestMember } from './standinControls';

type Standin = ReturnType<typeof standinControls>;

export const HOUR = 3_600_000;
/** Of an entry made at the start of a test. */
export const PAY_BY = Date.parse('2026-05-08T14:59:59.999Z');

/** A free event on the day next to the fixtures' race-cheap. */
export const NEIGHBOURING_JOG = {
  id: 'eve',
  title: '前日ジョグ',
  type: 'practice',
  prefectureCode: 13,
  startDate: '2026-06-14',
  feeYen: 0,
  payment: 'free',
} as const;

export const importResults = (standin: Standin, { email }: TestMember, rows: string[]) =>
  standin.importSheet(
    'results',
    'results.csv',
    [
      'Member email,Race ID,Distance km,Finished,Net time,Gross time,Splits',
      ...rows.map((row) => `${email},${row}`),
    ].join('\n'),
  );

/** Adds a past race in each prefecture. Resolves to a row of results for each. */
export async function raceInEveryPrefecture(standin: Standin): Promise<string[]> {
  const races = PREFECTURES.map(({ code, ja }) => ({
    id: `local-${code}`,
    name: `${ja}民ロードレース`,
    prefectureCode: code,
    raceDate: '2026-03-01',
    distances: [],
  }));
  await standin.addListings({ races });
  return races.map(({ id }) => `${id},10,yes,0:50:00,0:51:00,`);
}

/** Enters the marathon of `race-open`, behind the app's back. Resolves to the entry's id. */
export async function enterMarathon(standin: Standin, member: TestMember): Promise<string> {
  const answers = { tshirtSize: 'M', estimatedFinishMin: 240 };
  const body = { raceId: 'race-open', distanceId: 'race-open-full', answers, agreedToTerms: true };
  return (await standin.api('POST', '/entries', { as: member, body })).id;
}

export async function memberWithPass(standin: Standin) {
  const member = await standin.newMember();
  const entryId = await enterMarathon(standin, member);
  await standin.pay(entryId);
  const pass = await standin.api('GET', `/entries/${entryId}/pass`, { as: member });
  return { member, entryId, pass, passPath: `/my/entries/${entryId}/pass` };
}

export const clipBehindTheApp = (standin: Standin, member: TestMember, raceId: string) =>
  standin.api('PUT', '/me/clips', { as: member, body: { raceId } });

export const plansOf = async (standin: Standin, member: TestMember): Promise<string[]> =>
  (await standin.api('GET', '/me/clips', { as: member })).items
    .map(({ raceId }: { raceId: string }) => raceId)
    .sort();
