import { defineTexts } from '../textTree';

export const noticeTexts = defineTexts({
  empty: { ja: 'お知らせはまだありません', en: 'No notices yet' },
  emptyHint: {
    ja: '抽選結果や入金の確認、主催者からの連絡がここに届きます。',
    en: "Lottery results, confirmed payments and organisers' messages arrive here.",
  },
  unread: { ja: '未読', en: 'New' },
  unreadCount: { ja: '未読{{count}}件', en: '{{count}} unread' },
});
