import { defineTexts } from '../textTree';

export const authTexts = defineTexts({
  headline: { ja: '次のスタートラインへ', en: 'To your next start line' },
  lead: {
    ja: 'エントリーやマイページのご利用には、無料のアカウントが必要です。',
    en: 'Entries and your own pages need a free account.',
  },
  expiredHeadline: { ja: 'もう一度ログインしてください', en: 'Please sign in again' },
  expiredLead: {
    ja: '{{email}} のログインの有効期限が切れました。入力中の内容はそのまま残っています。',
    en: 'The session of {{email}} has expired. What you were doing is kept.',
  },
  benefits: {
    enter: { ja: '大会やイベントに、その場でエントリー', en: 'Enter races and events on the spot' },
    remind: { ja: '受付開始や締切の前にお知らせ', en: 'Get reminded before entry opens or closes' },
    collect: { ja: '受付パス・記録・バッジをひとつに', en: 'Keep your passes, records and badges together' },
  },
  signIn: { ja: 'ログイン', en: 'Sign in' },
  signInAgain: { ja: '再ログイン', en: 'Sign in again' },
  createAccount: { ja: '無料でアカウントを作成', en: 'Create a free account' },
  failed: {
    ja: 'ログインできませんでした。通信環境とポップアップの設定を確認して、もう一度お試しください。',
    en: "Couldn't sign you in. Check your connection and that pop-ups are allowed, then try again.",
  },
  prompt: { ja: 'ログインが必要です', en: 'Sign in to continue' },
  promptAction: { ja: 'ログイン・新規登録', en: 'Sign in or create an account' },
  crash: {
    title: { ja: '問題が発生しました', en: 'Something went wrong' },
    message: {
      ja: 'アプリを再起動してください。エントリーや保存した内容は失われません。',
      en: 'Please restart the app. Your entries and what you saved are safe.',
    },
    restart: { ja: '再起動する', en: 'Restart' },
  },
});
