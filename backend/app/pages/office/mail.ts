import { groupedDigits } from '@domain/figures';
import type { Bilingual } from '@domain/vocabulary';
import type { MailFault } from '../../core/mail';
import type { Routes } from '../../http/routes';
import { describeUnsentMail, listFailedMail, retryFailedMail } from '../../services/notices/outbox';
import { wordsOf } from '../../services/notices/read';
import { timestampText } from '../kit/format';
import { postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { button, heading, notice, table } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { help, officePath, ROWS_A_PAGE, sectionName, sendOfficePage } from './frame';

const FAULTS: Record<MailFault, Bilingual> = {
  unreachable: { ja: 'メールサーバーに接続できません', en: 'The mail server cannot be reached' },
  timed_out: { ja: 'メールサーバーが応答しません', en: 'The mail server does not answer' },
  no_tls: {
    ja: 'メールサーバーとの通信を暗号化できません',
    en: 'The connection to the mail server cannot be encrypted',
  },
  sign_in_refused: { ja: 'メールサーバーにログインできません', en: 'The mail server refuses our password' },
  refused: { ja: 'メールサーバーに拒否されました', en: 'The mail server refused it' },
};
const WAITING = { ja: '送信の順番待ち', en: 'Waiting its turn' };

const BY_FAULT = [
  { ja: '理由', en: 'Why' },
  { ja: '件数', en: 'Mails' },
  { ja: '再送をやめた件数', en: 'Given up' },
  { ja: '最も古いもの', en: 'Oldest' },
  { ja: '次の送信', en: 'Next try' },
];
const BY_MAIL = [
  { ja: '宛先', en: 'To' },
  { ja: '件名', en: 'Subject' },
  { ja: '試した回数', en: 'Tries' },
  { ja: 'サーバーの応答', en: "The server's reply" },
];

const NO_SERVER = {
  ja: 'SMTP_URL が設定されていないため、メールは送信せず、サーバーの画面に表示しています。',
  en: "SMTP_URL is not set, so mail is printed on the server's console and not sent.",
};

const HELP = {
  ja: '送れなかったメールは、間隔を空けながら約3日間、自動で再送します。メールが届かなくても、お知らせはアプリに表示されます。',
  en: 'A mail that fails is tried again by itself, less and less often, for about three days. Its notice shows in the app all the same.',
};

export const mailPages: Routes = async (server, { site }) => {
  server.get('/mail', { config: forEditors }, async ({ language }, reply) => {
    const say = sayIn(language);
    const unsent = await describeUnsentMail(site.db);
    const failed = await listFailedMail(site.db, ROWS_A_PAGE);
    return sendOfficePage(reply, 'mail', [
      !site.settings.smtpUrl && notice(say(NO_SERVER)),
      unsent.length === 0
        ? notice(say({ ja: '未送信のメールはありません。', en: 'No mail is unsent.' }), 'success')
        : table(
            sectionName(say, 'mail'),
            BY_FAULT.map(say),
            unsent.map(({ fault, count, givenUp, oldestAt, nextAt }) => [
              say(fault ? FAULTS[fault] : WAITING),
              groupedDigits(count),
              groupedDigits(givenUp),
              timestampText(oldestAt),
              nextAt && timestampText(nextAt),
            ]),
          ),
      failed.length > 0 && [
        postForm('', button(say({ ja: '今すぐ再送する', en: 'Try them again now' }))),
        heading(say({ ja: '送れなかったメール（古い順）', en: 'The oldest that failed' })),
        table(
          say({ ja: '送れなかったメール', en: 'Failed mail' }),
          BY_MAIL.map(say),
          failed.map((row) => [
            row.member?.email,
            wordsOf(row, language).title,
            row.stored.mailAttempts,
            row.stored.mailReply,
          ]),
        ),
      ],
      help(say, HELP),
    ]);
  });

  server.post('/mail', { config: forEditors }, async (_request, reply) => {
    await retryFailedMail(site);
    return reply.redirect(officePath('mail'), 303);
  });
};
