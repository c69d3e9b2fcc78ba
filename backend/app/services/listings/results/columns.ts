import { plainSpelling, type CellType } from '../cells/cellType';
import { finishedOrNot } from '../cells/choices';
import { kilometres } from '../cells/distances';
import { wholeNumber } from '../cells/numbers';
import { column } from '../column';
import { splitsCell, timedAt } from './splits';

const place = wholeNumber(1_000_000, /(位|st|nd|rd|th|\.)$/);

const rank: CellType<number> = {
  ...place,
  blankSpellings: /^[^1-9]*$/,
  // 12/3000 is twelfth of 3,000.
  parse: (text) => place.parse(plainSpelling(text).replace(/\/.*/, '')),
};

/** What both layouts of results have, by the names that timing companies use. */
export const RESULT_COLUMNS = {
  distanceKm: column('距離km', 'Distance km', kilometres, { aliases: ['距離', 'distance'] }),
  finished: column('完走', 'Finished', finishedOrNot),
  netTimeSec: column('ネットタイム', 'Net time', timedAt, {
    aliases: ['ネット', 'ネット記録', '記録(ネット)', 'タイム(ネット)', 'net', 'chip time', 'chip'],
  }),
  grossTimeSec: column('グロスタイム', 'Gross time', timedAt, {
    aliases: [
      ...['グロス', 'グロス記録', '記録(グロス)', 'タイム(グロス)', 'gross', 'gun time', 'gun'],
      ...['official time', '公式記録', '公式タイム', '正式記録', '記録', '総合記録', 'ゴールタイム'],
      ...['フィニッシュタイム', 'finish time', 'タイム', 'time', 'result'],
    ],
  }),
  rank: column('順位', 'Rank', rank, {
    aliases: [
      ...['総合順位', '総合', 'overall', 'overall rank', 'overall place', 'place overall'],
      ...['place', 'position', 'pos', '種目別順位', '種目順位', '着順'],
    ],
  }),
  splits: column('スプリット', 'Splits', splitsCell, { aliases: ['通過タイム'] }),
};
