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
  leave: {
    requested: {
      action: { ja: '申請を取り下げる', en: 'Withdraw request' },
      title: { ja: '入会申請を取り下げますか？', en: 'Withdraw your request?' },
      confirm: { ja: '取り下げる', en: 'Yes, withdraw it' },
      done: { ja: '申請を取り下げました', en: 'Request withdrawn' },
    },
    accepted: {
      action: { ja: 'チームを退会する', en: 'Leave team' },
      title: { ja: 'このチームを退会しますか？', en: 'Leave this team?' },
      confirm: { ja: '退会する', en: 'Yes, leave' },
      done: { ja: 'チームを退会しました', en: 'You have left the team' },
    },
    declined: {
      action: { ja: '一覧から削除', en: 'Remove from list' },
      title: { ja: 'この申請を一覧から削除しますか？', en: 'Remove this request from the list?' },
      confirm: { ja: '削除する', en: 'Yes, remove it' },
      done: { ja: '一覧から削除しました', en: 'Request removed' },
    },
  },
  mayAskAgain: { ja: 'あとでもう一度申請できます。', en: 'You can ask to join again later.' },
  declined: { ja: '不承認', en: 'Declined' },
  unlisted: { ja: 'チームの情報を表示できません', en: "The team's details are not available" },
  none: { ja: '入会・申請中のチームはありません', en: 'No teams yet' },
  search: { ja: 'チームをさがす', en: 'Search teams' },
  noneHint: {
    ja: 'チームに入会を申請すると、ここで結果を確認できます。',
    en: 'Ask to join a team, and the answer will show here.',
  },
  requestedOn: {
    ja: '{{date}}に申請しました。結果はこの画面に表示されます。',
    en: 'Sent on {{date}}. The answer will show here.',
  },
});
