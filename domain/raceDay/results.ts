import type { Split } from '../schemas/member';
import { tokyoDate } from '../time';
import type { Bilingual, Disruption } from '../vocabulary';

interface RunDistance {
  label: string;
  /** Null for a timed one, in which any length can be run. */
  distanceKm: number | null;
  date: string | null;
}

export interface RunRace {
  raceDate: string;
  disruption: Disruption | null;
  distances: readonly RunDistance[];
}

export interface Timing {
  distanceKm: number;
  finished: boolean;
  netTimeSec: number | null;
  grossTimeSec: number | null;
  splits: Split[] | null;
}

export type ResultProblem = [key: keyof Timing | 'raceId', messages: Bilingual];

/** Organisers round distances, so lengths within 1% are the same. */
export const isSameLength = (km: number, listedKm: number): boolean =>
  Math.abs(km - listedKm) <= listedKm / 100;

/** Why a race can have no results now. */
export function lackOfResults(
  { disruption, raceDate }: Omit<RunRace, 'distances'>,
  now: number,
): Bilingual | null {
  if (disruption === 'cancelled') return { ja: 'この大会は中止されています', en: 'This race is cancelled' };
  if (raceDate <= tokyoDate(now)) return null;
  return {
    ja: `開催日（${raceDate}）より前に、結果は登録できません`,
    en: `This is not run until ${raceDate}, so it has no results yet`,
  };
}

/** Why nobody can have run this length in this race. One that lists no distances takes any. */
export function impossibility(race: RunRace, km: number, now: number): ResultProblem | null {
  const run = race.distances.filter(({ distanceKm }) => distanceKm === null || isSameLength(km, distanceKm));
  const [raceDate = race.raceDate] = run.map(({ date }) => date ?? race.raceDate).sort();
  const lack = lackOfResults({ ...race, raceDate }, now);
  if (lack) return ['raceId', lack];
  if (run.length > 0 || race.distances.length === 0) return null;
  const listed = [...new Set(race.distances.map(({ distanceKm }) => `${distanceKm}km`))].join(', ');
  return [
    'distanceKm',
    {
      ja: `この大会に${km}kmの種目はありません（${listed}）`,
      en: `This race has no ${km} km, only ${listed}`,
    },
  ];
}

/** Outside these, hours were written for minutes or the reverse: 3:45 for a marathon, or Excel's 48:30:00. */
const PLAUSIBLE_PACE_SEC = { fastest: 90, slowest: 3600 };

export function timingProblems({ distanceKm, finished, splits, ...times }: Timing): ResultProblem[] {
  const problems: ResultProblem[] = [];
  for (const key of ['netTimeSec', 'grossTimeSec'] as const) {
    const paceSec = (times[key] ?? NaN) / distanceKm;
    if ((finished && paceSec < PLAUSIBLE_PACE_SEC.fastest) || paceSec > PLAUSIBLE_PACE_SEC.slowest) {
      problems.push([
        key,
        {
          ja: `${distanceKm}kmのタイムとして不自然です。時:分:秒 で書いてください（例: 3:45:12、0:48:30）`,
          en: `This is not a likely time for ${distanceKm} km. Give h:mm:ss, such as 3:45:12 or 0:48:30`,
        },
      ]);
    }
  }
  if ((times.netTimeSec ?? 0) > (times.grossTimeSec ?? Infinity)) {
    problems.push([
      'netTimeSec',
      { ja: 'グロスタイムより長くなっています', en: 'The net time is longer than the gross time' },
    ]);
  }
  const isOutOfPlace = ({ km, timeSec }: Split, index: number) =>
    km > distanceKm * 1.01 ||
    timeSec <= (splits?.[index - 1]?.timeSec ?? 0) ||
    timeSec / km > PLAUSIBLE_PACE_SEC.slowest;
  if (splits?.some(isOutOfPlace)) {
    problems.push([
      'splits',
      {
        ja: `${distanceKm}km以内の地点と、スタートからの通算タイム（時:分:秒）を書いてください`,
        en: `Splits must lie within ${distanceKm} km, with times from the start (h:mm:ss) that rise`,
      },
    ]);
  }
  return problems;
}
