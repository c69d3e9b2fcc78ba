import { defineTexts } from '../textTree';

export const teamTexts = defineTexts({
  area: { ja: '活動エリア', en: 'Area' },
  members: { ja: 'メンバー', en: 'Members' },
  memberCount: { ja: '{{count}}人', en: '{{count}} members', enOne: '1 member' },
  practiceDays: { ja: '練習日', en: 'Practice days' },
  intro: { ja: 'チーム紹介', en: 'About the team' },
  join: { ja: '入会を申請する', en: 'Ask to join' },
  joinAgain: { ja: 'もう一度申請する', en: 'Ask again' },
  shares: {
    ja: 'お名前とメールアドレスが担当者に届きます。',
    en: 'This shares your name and email.',
  },
  status: {
    requested: { ja: '承認待ち', en: 'Request pending' },
    accepted: { ja: '入会済み', en: "You're a member" },
    declined: { ja: '今回の申請は承認されませんでした。', en: 'Your last request was declined.' },
  },
  requestedOn: {
    ja: '{{date}}に申請しました。結果はこの画面に表示されます。',
    en: 'Sent on {{date}}. The answer will show here.',
  },
});
