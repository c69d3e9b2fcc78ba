import { HALF_MARATHON_KM, MARATHON_KM } from '@domain/distance';
import { cutoffsOf } from '@domain/finishing';
import type { Bilingual } from '@domain/vocabulary';
import type { StoredDistance } from '../../../db/raceParts';
import { withoutSpaces } from '../cells/cellType';
import { calendarDate } from '../cells/dates';
import { kilometres } from '../cells/distances';
import { gates, type GivenGate } from '../cells/gates';
import { metres, people, yen } from '../cells/numbers';
import { feeUnit, partySize, spreadCapacity, spreadFee, type PartySize } from '../cells/parties';
import { identifier, line } from '../cells/text';
import { minutes, timeOfDay } from '../cells/times';
import { column, listColumns } from '../column';
import type { Part } from '../sheet';
import { RACE_DAY_COLUMNS } from './raceDayColumns';

/** A distance as its rows give it. */
export type DistanceRow = Omit<
  StoredDistance,
  'id' | 'raceId' | 'position' | 'date' | 'partyMin' | 'partyMax'
> & {
  distanceId: string;
  distanceDate: string | null;
  party: PartySize;
};

export const distancePart = ({ distanceId, label }: DistanceRow): Part => ({ id: distanceId, label });

type Edited = Omit<DistanceRow, 'divisions' | 'gates'> & { gates: GivenGate[] };

/** How long a timed distance lasts, where a text says so: 4時間リレー, 24h. */
export const durationIn = (text: string): string | undefined =>
  /(?<![\d.])\d+(\.\d+)?(時間(半|\d+分)?|分(?=間|走|耐久)|h(?![a-z])|hours?)/.exec(withoutSpaces(text))?.[0];

export const DISTANCE_COLUMNS = listColumns<Edited>({
  label: column('種目', 'Label', line(100), {
    aliases: ['種目名', 'distance label', 'distance name'],
    hint: { ja: '空欄なら距離から付きます', en: 'Left blank, it is named after the distance' },
  }),
  distanceKm: column('距離km', 'Distance km', kilometres, {
    required: true,
    aliases: ['距離', 'distance', 'km'],
    hint: {
      ja: '例: 10、42.195km、ハーフ。時間走は空欄にして、種目を「4時間リレー」のようにします',
      en: 'Such as 10, 42.195km or half. For a timed class, leave it blank and label it like "4 hour relay"',
    },
    spread(text, row) {
      const duration = durationIn(text);
      if (!duration || !withoutSpaces(text).startsWith(duration)) return undefined;
      return { distanceKm: '-', timeLimitMin: duration, label: row.label ? '' : text };
    },
  }),
  feeYen: column('参加料', 'Fee', yen, {
    aliases: ['参加費', 'エントリー料', '料金', 'entry fee'],
    spread: spreadFee,
  }),
  timeLimitMin: column('制限時間', 'Time limit', minutes),
  startTime: column('スタート時刻', 'Start time', timeOfDay, {
    aliases: ['スタート時間', 'スタート', 'start'],
  }),
  capacity: column('定員', 'Capacity', people, { aliases: ['募集人数'], spread: spreadCapacity }),
  gates: column('関門', 'Gates', gates, { aliases: ['cutoffs'] }),
  party: column('人数', 'Party size', partySize, { aliases: ['チーム人数', 'team size'] }),
  feeUnit: column('料金単位', 'Fee unit', feeUnit),
  elevationGainM: column('累積標高', 'Elevation gain', metres, {
    aliases: ['累積標高m', '獲得標高', '獲得標高m', 'gain'],
  }),
  distanceDate: column('種目の開催日', 'Day of the distance', calendarDate, {
    hint: {
      ja: '複数日の大会で入れます。空欄なら大会の開催日',
      en: "For a race of several days. Blank is the race's date",
    },
  }),
  ...RACE_DAY_COLUMNS,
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
