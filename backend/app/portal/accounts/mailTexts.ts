// A mail quotes nothing that was typed at sign-up, since it may go to a stranger's address.
import type { Language } from '@domain/vocabulary';

const letter = (subject: string, ...paragraphs: string[]) => ({
  subject,
  text: [...paragraphs, 'Race Entry'].join('\n\n'),
});

export const verificationMail = (link: string, language: Language) =>
  language === 'ja'
    ? letter(
        '【Race Entry】メールアドレスの確認',
        'ご登録ありがとうございます。24時間以内に次のリンクを開き、メールアドレスを確認してください。',
        link,
        'お心当たりがない場合は、リンクを開かずにこのメールを破棄してください。',
      )
    : letter(
        'Verify your address for Race Entry',
        'Thank you for signing up. Open this link within 24 hours to verify your address.',
        link,
        'If you did not sign up, delete this mail without opening the link.',
      );

export const passwordMail = (link: string, language: Language) =>
  language === 'ja'
    ? letter(
        '【Race Entry】パスワードの再設定',
        '1時間以内に次のリンクを開き、新しいパスワードを設定してください。',
        link,
        'お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。',
      )
    : letter(
        'Reset your Race Entry password',
        'Open this link within an hour to set a new password.',
        link,
        'If you did not ask for this, delete this mail. Your password stays as it is.',
      );
