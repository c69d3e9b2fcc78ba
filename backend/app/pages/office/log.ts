import { z } from 'zod';
import type { Bilingual } from '@domain/vocabulary';
import type { Routes } from '../../http/routes';
import { loggedChanges, type LoggedChange } from '../../services/office/changeLog';
import { timestampText } from '../kit/format';
import { sayIn } from '../kit/language';
import { notice, table } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { help, nextPageLink, officePath, ROWS_A_PAGE, sectionName, sendOfficePage } from './frame';

const ACTIONS: Record<LoggedChange['action'], Bilingual> = {
  create: { ja: '作成', en: 'Created' },
  update: { ja: '変更', en: 'Changed' },
  withdraw: { ja: '掲載停止', en: 'Withdrew' },
  restore: { ja: '掲載再開', en: 'Published again' },
  delete: { ja: '削除', en: 'Deleted' },
  import: { ja: '取り込み', en: 'Imported' },
  export: { ja: '申込者の書き出し', en: 'Exported entrants' },
  confirm_payment: { ja: '入金確認', en: 'Confirmed payment' },
  settle_refund: { ja: '返金済み', en: 'Settled refund' },
  correct_payment: { ja: '入金の訂正', en: 'Corrected payment' },
  undo_refund: { ja: '返金の取り消し', en: 'Undid refund' },
  export_refunds: { ja: '振込用ファイルの書き出し', en: 'Exported refunds' },
  call_off: { ja: '中止', en: 'Called off' },
  message: { ja: 'メッセージ送信', en: 'Sent a message' },
  check_in: { ja: '受付', en: 'Checked in' },
  undo_check_in: { ja: '受付の取り消し', en: 'Undid check-in' },
  draw: { ja: '抽選', en: 'Drew' },
  accepted: { ja: '承認', en: 'Accepted' },
  declined: { ja: 'お断り', en: 'Declined' },
};

const HEADINGS = [
  { ja: '日時', en: 'When' },
  { ja: '編集者', en: 'Editor' },
  { ja: '区分', en: 'Section' },
  { ja: '操作', en: 'Action' },
  { ja: '対象', en: 'Subject' },
  { ja: '内容', en: 'Detail' },
];

const querystring = z.object({ before: z.coerce.number().int().min(1).optional() });

export const logPages: Routes = async (server, { site }) => {
  server.get('/log', { config: forEditors, schema: { querystring } }, async ({ query, language }, reply) => {
    const say = sayIn(language);
    const changes = await loggedChanges(site, ROWS_A_PAGE + 1, query.before);
    const shown = changes.slice(0, ROWS_A_PAGE);
    const rows = shown.map(({ madeAt, editorEmail, section, action, subject, detail }) => [
      timestampText(madeAt),
      editorEmail,
      sectionName(say, section),
      say(ACTIONS[action]),
      subject,
      say(detail),
    ]);
    return sendOfficePage(reply, 'log', [
      rows.length > 0
        ? table(sectionName(say, 'log'), HEADINGS.map(say), rows)
        : notice(say({ ja: 'まだ変更はありません。', en: 'Nothing has been changed yet.' })),
      changes.length > ROWS_A_PAGE && nextPageLink(say, officePath('log', { before: shown.at(-1)?.id })),
      help(say, {
        ja: '管理画面での変更と、申込者の書き出しの記録です。コマンドからの取り込みと、外部ポータルからの報告は含みません。',
        en: "It lists each change made in the office, and each export of entrants. Imports from the command line and an outside portal's calls are not here.",
      }),
    ]);
  });
};
