import { withoutSpaces } from '../cells/cellType';
import type { ForeignLayout } from '../sheet';

const PUBLISHER_CODES = ['都道府県コード又は市区町村コード', '全国地方公共団体コード'];
const DEADLINE_TIMES = ['申込期限時刻', '参加申込終了時間'];
const CONTACTS = ['連絡先名称', '連絡先電話番号', '連絡先メールアドレス'];

/** A cell that the layout adds to each row which a town published. */
export const PUBLISHED_BY_OTHERS = 'publishedByOthers';

/**
 * The event list of the Digital Agency's standard municipal open data. Its NO and ID are left unused: each publisher
 * counts from 1, so rows are matched by name, date and place.
 */
export const municipalEvents: ForeignLayout = {
  isUsedBy: (hasHeader) => [...PUBLISHER_CODES, '住所都道府県', '料金(基本)'].some(hasHeader),
  extraHeaders: ['ID', '概要', ...PUBLISHER_CODES, ...DEADLINE_TIMES, ...CONTACTS],
  translate(cells, extra) {
    const translated = { ...cells };
    const hasPublisher = PUBLISHER_CODES.some(extra);
    if (hasPublisher && cells.id === extra('ID')) delete translated.id;
    // An editor's own sheet may borrow these headers, and then gives its own ids.
    if (hasPublisher || !cells.id) translated[PUBLISHED_BY_OTHERS] = 'yes';
    if (cells.description === '') translated.description = extra('概要');
    if (!cells.contact && CONTACTS.some(extra))
      translated.contact = CONTACTS.map(extra).filter(Boolean).join(' ');
    if (withoutSpaces(cells.capacity ?? '') === '0') translated.capacity = '';
    if (cells.applicationDeadline) {
      translated.applicationDeadline = [cells.applicationDeadline, ...DEADLINE_TIMES.map(extra)]
        .join(' ')
        .trim();
    }
    return translated;
  },
};
