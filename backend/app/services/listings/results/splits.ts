// Splits come as one cell that lists them, or as a column for each timing mat.
import { HALF_MARATHON_KM } from '@domain/distance';
import type { Split } from '@domain/schemas/member';
import { plainSpelling, unreadable, withoutSpaces, type CellType } from '../cells/cellType';
import { coursePoint, kmAt, type CoursePoint } from '../cells/distances';
import { splitList } from '../cells/text';
import { finishTime } from '../cells/times';
import type { Column } from '../column';
import type { ParsedRow } from '../sheet';

/** "Half" is 21.0975 km on a longer course, and halfway on any other. */
type Mat = CoursePoint | 'half';

interface TimeAtMat {
  km: Mat;
  timeSec: number;
}

export const DID_NOT_START = /^(dns|欠場|不出走|未出走|不参加)$/;
export const DID_NOT_FINISH = /^(dnf|dsq|dq|ret|(途中)?棄権|リタイ[アヤ]|失格|未完走|関門(アウト|収容)?)$/;
const NO_TIME = new RegExp(
  `${DID_NOT_START.source}|${DID_NOT_FINISH.source}|^([-:.*ー]*|0+:00(:00)?|n/a|(計測|記録)?なし)$`,
);

const withoutLap = (text: string) => plainSpelling(text).replace(/(?<=.)[([].*[)\]]$/, '');

/** A time from the start, or one of the timers' marks for none. A lap in brackets after it is left out. */
export const timedAt: CellType<number> = {
  ...finishTime,
  blankSpellings: NO_TIME,
  parse: (text) => finishTime.parse(withoutLap(text)),
};

const MAT = /^([\d.]+(km?|キロ|m|mi|miles?|マイル)|halfway|中間点?|goal|finish|ゴール|フィニッシュ)$/;

function matNamed(text: string): Mat | null {
  const name = withoutSpaces(text).replace(/split|スプリット|通過|タイム|time|地点|付近|[:_()]/g, '');
  if (/^(half|ハーフ)$/.test(name)) return 'half';
  return MAT.test(name) ? coursePoint(name) || null : null;
}

const EXAMPLE = '5km 0:25:10; 10km 0:50:42';

function parseSplit(text: string): TimeAtMat[] {
  const [, place = '', time = ''] =
    /^([\d.]+ ?(?:km?|キロ|m)?(?:地点)?|[^\s=@\d]+)[ =@:]*(.*)$/.exec(plainSpelling(text)) ?? [];
  const km = matNamed(place.replace(/\d(?= ?(地点)?$)/, '$&km'));
  if (km === null || !(time || /\D$/.test(place)))
    unreadable(`「${EXAMPLE}」のように書いてください`, `Write these as in "${EXAMPLE}"`);
  const isMissed = NO_TIME.test(withoutSpaces(withoutLap(time)));
  return isMissed ? [] : [{ km, timeSec: timedAt.parse(time) }];
}

export const splitsCell: CellType<TimeAtMat[]> = {
  control: 'text',
  hint: {
    ja: `距離とスタートからの時間（例: ${EXAMPLE}）。「5km」「中間点」のように、地点ごとの列にもできます`,
    en: `Distance and time from the start, as in ${EXAMPLE}. Or a column for each, such as 5km and Half`,
  },
  blank: [],
  parse: (text) => splitList(text, /[;；、,，/／|\n]/, parseSplit).flat(),
  format: (list) => list.map(({ km, timeSec }) => `${km}km ${finishTime.format(timeSec)}`).join('; '),
};

const MAT_KEY = 'split:';
export const FINISH_MAT_KEY = `${MAT_KEY}finish`;

export function splitColumnFor(header: string): Column | null {
  const mat = matNamed(header);
  return mat === null ? null : { key: `${MAT_KEY}${mat}`, ja: header, en: header, cell: timedAt };
}

function kmOf(mat: Mat, distanceKm: number): number {
  if (mat !== 'half') return kmAt(mat, distanceKm);
  return distanceKm > HALF_MARATHON_KM * 1.01 ? HALF_MARATHON_KM : kmAt('halfway', distanceKm);
}

/** In the course's order. Undefined where the sheet has no column for splits, so that stored ones stay. */
export function splitsOf({ cells, values }: ParsedRow, distanceKm: number): Split[] | null | undefined {
  const matKeys = Object.keys(cells).filter((key) => key.startsWith(MAT_KEY));
  if (matKeys.length === 0 && !('splits' in cells)) return undefined;
  const inColumns = matKeys.flatMap((key): TimeAtMat[] => {
    const [mat, timeSec] = [key.slice(MAT_KEY.length), values[key]];
    return typeof timeSec === 'number' ? [{ km: Number(mat) || (mat as Mat), timeSec }] : [];
  });
  const timeAtKm = new Map(
    [...((values.splits as TimeAtMat[] | null) ?? []), ...inColumns].map(({ km, timeSec }) => [
      kmOf(km, distanceKm),
      timeSec,
    ]),
  );
  const splits = [...timeAtKm].map(([km, timeSec]) => ({ km, timeSec })).sort((a, b) => a.km - b.km);
  return splits.length > 0 ? splits : null;
}
