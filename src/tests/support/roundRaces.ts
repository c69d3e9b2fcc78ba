// Listings with rounds, dated for a test that starts at TEST_START.
import type { standinControls, TestMember } from './standinControls';

type Standin = ReturnType<typeof standinControls>;

const at = (day: string, time: string) => new Date(`2026-${day}T${time}+09:00`).toISOString();
const during = (opens: string, closes: string) => ({
  opensAt: at(opens, '20:00'),
  closesAt: at(closes, '23:59'),
});
const tenKm = (raceId: string, capacity: number) => ({
  id: `${raceId}-10k`,
  label: '10km',
  distanceKm: 10,
  feeYen: 4000,
  timeLimitMin: 90,
  startTime: '09:00',
  capacity,
});

export const RESULT_AT = Date.parse(at('05-20', '12:00'));

export const lotteryRace = (capacity: number) => ({
  id: 'lottery',
  name: '夜景ラン',
  nameEn: 'Night View Run',
  prefectureCode: 1,
  raceDate: '2026-10-04',
  distances: [tenKm('lottery', capacity)],
  rounds: [
    {
      id: 'draw',
      label: '一般抽選',
      method: 'lottery',
      ...during('04-20', '05-10'),
      resultAt: at('05-20', '12:00'),
    },
  ],
});

export const ONE_PLACE_RACE = {
  id: 'tiny',
  name: 'かっぱ淵ラン',
  nameEn: 'Kappa Pool Run',
  prefectureCode: 3,
  raceDate: '2026-09-06',
  entryOpensAt: at('04-01', '20:00'),
  entryClosesAt: at('07-31', '23:59'),
  distances: [tenKm('tiny', 1)],
};

const division = (
  label: string,
  sex: string | null,
  minAge: number,
  maxAge: number | null,
  feeYen: number | null = null,
) => ({ id: label, label, sex, minAge, maxAge, feeYen });

export const THREE_ROUND_RACE = {
  id: 'zelkova',
  name: 'けやき並木ラン',
  nameEn: 'Zelkova Avenue Run',
  prefectureCode: 4,
  raceDate: '2026-11-15',
  distances: [
    {
      ...tenKm('zelkova', 500),
      label: '一般の部',
      divisions: [division('一般女子', 'female', 19, null), division('高校生', null, 15, 18, 1500)],
    },
    {
      ...tenKm('zelkova', 50),
      id: 'zelkova-pair',
      label: 'ペア',
      feeYen: 7000,
      feeUnit: 'party',
      partyMin: 2,
      partyMax: 2,
    },
    {
      ...tenKm('zelkova', 30),
      id: 'zelkova-relay',
      label: '3時間リレー',
      distanceKm: null,
      timeLimitMin: 180,
      partyMin: 4,
      partyMax: 10,
    },
  ],
  rounds: [
    {
      id: 'general',
      label: '一般枠',
      method: 'lottery',
      ...during('05-09', '05-31'),
      resultAt: at('06-10', '12:00'),
    },
    {
      id: 'athletes',
      label: 'アスリート枠',
      ...during('04-01', '04-10'),
      eligibility: '10kmを35分以内で走れる方',
    },
    {
      id: 'residents',
      label: '県民枠',
      ...during('04-25', '05-05'),
      prefectureCodes: [4],
      distanceIds: ['zelkova-10k'],
      quota: 100,
      feeYen: 3000,
    },
  ],
};

/** Enters a race's 10 km behind the app's back, as a new member unless one is given. */
export async function enterTenKm(standin: Standin, raceId: string, more = {}, given?: TestMember) {
  const member = given ?? (await standin.newMember());
  const answers = { tshirtSize: 'M', estimatedFinishMin: 60 };
  const body = { raceId, distanceId: `${raceId}-10k`, answers, agreedToTerms: true, ...more };
  return { member, entry: await standin.api('POST', '/entries', { as: member, body }) };
}
