import type { Split } from '@domain/schemas/member';
import { isAmong } from '../../../db/database';
import { races } from '../../../db/tables/catalogue';
import { raceRecords } from '../../../db/tables/member';
import { saveResults } from '../../../portal/results';
import type { CellType } from '../cells/cellType';
import { finishedOrNot } from '../cells/choices';
import { kilometres } from '../cells/distances';
import { identifier, splitList } from '../cells/text';
import { distanceAndTime, finishTime } from '../cells/times';
import { refuse, type Draft } from '../planning/draft';
import { listingSheet } from '../planning/listingSheet';
import { checkReferences } from '../planning/references';
import { column, listColumns } from '../column';
import { memberColumn } from './sharedColumns';

type ResultRow = Omit<typeof raceRecords.$inferSelect, 'userId'>;

const SPLITS_EXAMPLE = '5km 0:25:10; 10km 0:50:42';

function parseSplit(text: string): Split {
  const [distance, time] = distanceAndTime(text, SPLITS_EXAMPLE);
  return { km: kilometres.parse(distance), timeSec: finishTime.parse(time) };
}

const splits: CellType<Split[]> = {
  control: 'text',
  hint: {
    ja: `距離とスタートからの時間（例: ${SPLITS_EXAMPLE}）`,
    en: `Distance and time from the start, as in ${SPLITS_EXAMPLE}`,
  },
  parse: (text) => splitList(text, /[;；、,，/／\n]/, parseSplit).sort((a, b) => a.km - b.km),
  format: (list) => list.map(({ km, timeSec }) => `${km}km ${finishTime.format(timeSec)}`).join('; '),
};

/** Outside these, hours were written for minutes or the reverse: 3:45 for a marathon, or Excel's 48:30:00. */
const PLAUSIBLE_PACE_SEC = { fastest: 90, slowest: 3600 };

function check(draft: Draft<ResultRow>) {
  const { distanceKm, finished, netTimeSec, grossTimeSec, splits } = draft.record;
  for (const key of ['netTimeSec', 'grossTimeSec'] as const) {
    const paceSec = (draft.record[key] ?? NaN) / distanceKm;
    if ((finished && paceSec < PLAUSIBLE_PACE_SEC.fastest) || paceSec > PLAUSIBLE_PACE_SEC.slowest) {
      refuse(draft, key, {
        ja: `${distanceKm}kmのタイムとして不自然です。時:分:秒 で書いてください（例: 3:45:12、0:48:30）`,
        en: `This is not a likely time for ${distanceKm} km. Give h:mm:ss, such as 3:45:12 or 0:48:30`,
      });
    }
  }
  if (netTimeSec && grossTimeSec && netTimeSec > grossTimeSec) {
    refuse(draft, 'netTimeSec', {
      ja: 'グロスタイムより長くなっています',
      en: 'The net time is longer than the gross time',
    });
  }
  // Organisers round distances, so the last split may stand a little beyond the finish.
  if (
    splits?.some(
      ({ km, timeSec }, index) => km > distanceKm * 1.01 || timeSec <= (splits[index - 1]?.timeSec ?? 0),
    )
  ) {
    refuse(draft, 'splits', {
      ja: `${distanceKm}km以内の地点と、スタートからの通算タイムを書いてください`,
      en: `Splits must lie within ${distanceKm} km, with times from the start that rise`,
    });
  }
}

export const resultSheet = listingSheet<ResultRow>({
  title: { ja: '大会結果', en: 'Results' },
  columns: listColumns<Omit<ResultRow, 'id'>>({
    email: memberColumn,
    raceId: column('大会ID', 'Race ID', identifier, { required: true }),
    distanceKm: column('距離km', 'Distance km', kilometres, {
      required: true,
      aliases: ['距離', 'distance'],
    }),
    finished: column('完走', 'Finished', finishedOrNot, { required: true }),
    netTimeSec: column('ネットタイム', 'Net time', finishTime, { aliases: ['ネット'] }),
    grossTimeSec: column('グロスタイム', 'Gross time', finishTime, { aliases: ['グロス'] }),
    splits: column('スプリット', 'Splits', splits, { aliases: ['通過タイム'] }),
  }),
  store: {
    outline: (db, _keys, near) =>
      db
        .select({ id: raceRecords.id, email: raceRecords.email, raceId: raceRecords.raceId })
        .from(raceRecords)
        .where(near && isAmong(raceRecords.raceId, [...new Set(near.map(({ raceId }) => raceId))]))
        .orderBy(raceRecords.raceId, raceRecords.email),
    load: (db, ids) => db.select().from(raceRecords).where(isAmong(raceRecords.id, ids)),
    async save(tx, drafts) {
      await saveResults(
        tx,
        drafts.map(({ record }) => record),
      );
    },
  },
  nameKey: 'email',
  identity: ['email', 'raceId'],
  check,
  checkAll: (drafts, { tx }) => checkReferences(tx, drafts, 'raceId', races),
});
