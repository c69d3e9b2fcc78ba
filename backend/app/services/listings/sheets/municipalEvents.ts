import { withoutSpaces } from '../cells/cellType';
import type { ForeignLayout } from '../sheet';

const DEADLINE_TIMES = ['申込期限時刻', '参加申込終了時間'];

/**
 * The event list of the Digital Agency's standard municipal open data. Its NO is left unused: each publisher
 * counts from 1, so rows are matched by name, date and prefecture.
 */
export const municipalEvents: ForeignLayout = {
  isUsedBy: (hasHeader) =>
    ['都道府県コード又は市区町村コード', '全国地方公共団体コード', '住所都道府県', '料金(基本)'].some(
      hasHeader,
    ),
  extraHeaders: ['概要', ...DEADLINE_TIMES],
  translate(cells, extra) {
    const translated = { ...cells };
    if (cells.description === '') translated.description = extra('概要');
    if (withoutSpaces(cells.capacity ?? '') === '0') translated.capacity = '';
    if (cells.applicationDeadline) {
      translated.applicationDeadline = [cells.applicationDeadline, ...DEADLINE_TIMES.map(extra)]
        .join(' ')
        .trim();
    }
    return translated;
  },
};
