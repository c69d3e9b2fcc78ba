import type { Mail } from '../../core/mail';
import { wordsOf, type NoticeRow } from './read';

const OPEN_IN_APP = { ja: 'アプリで確認する:', en: 'Open it in the app:' };

// An address that nobody has verified may be a stranger's, so it learns neither the race nor the result.
const UNVERIFIED = {
  ja: {
    title: '【Race Entry】新しいお知らせがあります',
    body: 'アプリの「お知らせ」をご確認ください。メールアドレスを確認すると、内容がメールでも届きます。',
  },
  en: {
    title: 'You have a new notice on Race Entry',
    body: 'Read it under Notices in the app. Once your address is verified, mails give the notice itself.',
  },
};

/** The mail of a notice. There is none once the account is gone. */
export function letterOf(row: NoticeRow, publicUrl: string): Mail | undefined {
  const { stored, member } = row;
  if (!member) return undefined;
  const language = member.language ?? 'ja';
  const { title, body } = member.emailVerified ? wordsOf(row, language) : UNVERIFIED[language];
  const path = member.emailVerified && stored.entryId ? `/my/entries/${stored.entryId}` : '/my/notices';
  return {
    to: member.email,
    subject: title,
    text: [body, `${OPEN_IN_APP[language]}\n${publicUrl}${path}`, 'Race Entry'].join('\n\n'),
    messageId: `notice.${stored.id}.${Date.parse(stored.createdAt)}@${new URL(publicUrl).hostname}`,
  };
}
