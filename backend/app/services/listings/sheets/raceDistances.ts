import { HALF_MARATHON_KM, MARATHON_KM } from '@domain/distance';
import { cutoffsOf } from '@domain/finishing';
import type { Gate } from '@domain/schemas/race';
import type { Bilingual } from '@domain/vocabulary';
import type { raceDistances } from '../../../db/tables/catalogue';
import type { CellType } from '../cells/cellType';
import { kilometres, people, yen } from '../cells/numbers';
import { identifier, line, splitList } from '../cells/text';
import { distanceAndTime, minutes, timeOfDay } from '../cells/times';
import { column, listColumns } from '../column';

/** A distance as its row gives it. */
export type DistanceRow = Omit<typeof raceDistances.$inferSelect, 'id' | 'raceId' | 'position'> & {
  distanceId: string;
};

type UneditedKey =
  | 'date'
  | 'divisions'
  | 'elevationGainM'
  | 'feeUnit'
  | 'partyMin'
  | 'partyMax'
  | 'bibFrom'
  | 'bibTo'
  | 'startBlocks';

const GATES_EXAMPLE = '15.8km 12:45; 25.6km 13:33';

function parseGate(text: string): Gate {
  const [distance, time] = distanceAndTime(text, GATES_EXAMPLE);
  // Overnight races count on past midnight, as in 26:30.
  const clock = time.replace(/^\d\d(?=[:時])/, (hours) => String(Number(hours) % 24));
  return { km: kilometres.parse(distance), closesAt: timeOfDay.parse(clock) };
}

const gates: CellType<Gate[]> = {
  control: 'text',
  hint: {
    ja: `距離と閉鎖時刻（例: ${GATES_EXAMPLE}）`,
    en: `Distance and closing time, as in ${GATES_EXAMPLE}`,
  },
  blank: [],
  parse: (text) => splitList(text, /[;；、,，/／\n]/, parseGate).sort((a, b) => a.km - b.km),
  format: (list) => list.map(({ km, closesAt }) => `${km}km ${closesAt}`).join('; '),
};

export const DISTANCE_COLUMNS = listColumns<Omit<DistanceRow, UneditedKey>>({
  label: column('種目', 'Label', line(100), {
    aliases: ['種目名', '部門', 'distance label', 'distance name'],
    hint: { ja: '空欄なら距離から付きます', en: 'Left blank, it is named after the distance' },
  }),
  distanceKm: column('距離km', 'Distance km', kilometres, {
    required: true,
    aliases: ['距離', 'distance', 'km'],
  }),
  feeYen: column('参加料', 'Fee', yen, { aliases: ['参加費', 'エントリー料', '料金', 'entry fee'] }),
  timeLimitMin: column('制限時間', 'Time limit', minutes),
  startTime: column('スタート時刻', 'Start time', timeOfDay, {
    aliases: ['スタート時間', 'スタート', 'start'],
  }),
  capacity: column('定員', 'Capacity', people, { aliases: ['募集人数'] }),
  gates: column('関門', 'Gates', gates, { aliases: ['cutoffs'] }),
  distanceId: column('種目ID', 'Distance ID', identifier, {
    hint: { ja: '新しい種目では空欄にします', en: 'Leave it blank for a new distance' },
  }),
}).map((described) => ({ ...described, isPart: true }));

export function labelFor(km: number): string {
  if (km === MARATHON_KM) return 'フルマラソン';
  return km === HALF_MARATHON_KM ? 'ハーフマラソン' : `${km}km`;
}

/** With wave starts, the last gate can close a little after the first wave's limit. */
const WAVE_ALLOWANCE_MIN = 60;

export function distanceProblem(distance: DistanceRow): [key: keyof DistanceRow, Bilingual] | null {
  const { distanceKm, timeLimitMin, gates } = distance;
  if (distanceKm === null) return null;
  if (timeLimitMin !== null && timeLimitMin < distanceKm) {
    return [
      'timeLimitMin',
      {
        ja: `${distanceKm}kmに${timeLimitMin}分は短すぎます。時間なら「${timeLimitMin}時間」と書いてください`,
        en: `${timeLimitMin} minutes is too short for ${distanceKm} km. For hours, write ${timeLimitMin}:00`,
      },
    ];
  }
  if (gates.some(({ km }, index) => km > distanceKm || km === gates[index - 1]?.km)) {
    return [
      'gates',
      {
        ja: `関門は${distanceKm}km以内の別々の地点にしてください`,
        en: `Gates must stand at different points within ${distanceKm} km`,
      },
    ];
  }
  if (
    cutoffsOf(distance).some(({ limitMin }) => limitMin > (timeLimitMin ?? Infinity) + WAVE_ALLOWANCE_MIN)
  ) {
    return [
      'gates',
      {
        ja: '関門の時刻は、スタートから制限時間までの間で順に並べてください',
        en: 'Gates must close in order, between the start and the time limit',
      },
    ];
  }
  return null;
}
