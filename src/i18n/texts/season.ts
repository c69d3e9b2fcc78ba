import { defineTexts } from '../textTree';

export const seasonTexts = defineTexts({
  entered: { ja: '出場予定', en: 'Entered' },
  hoped: { ja: '結果待ち', en: 'Awaiting a place' },
  feesSoFar: { ja: 'ここまでの参加料', en: 'Fees so far' },
  hopedFees: {
    ja: '結果待ちがすべて通ると、さらに{{yen}}です。',
    en: '{{yen}} more if every application succeeds.',
  },
  unknownFees: {
    ja: '参加料か種目がわからない{{count}}件は含みません。',
    en: 'Leaves out {{count}} whose fee or distance is not known.',
  },
  listedFees: {
    ja: '他サイトでのエントリーは、掲載されている参加料で数えています。',
    en: 'Entries made elsewhere count at their listed fee.',
  },
  clipped: { ja: 'クリップ', en: 'Clipped' },
  next: {
    opening: { ja: '受付開始 {{when}}', en: 'Opens: {{when}}' },
    closing: { ja: '締切 {{when}}', en: 'Closes: {{when}}' },
    result: { ja: '抽選結果 {{when}}', en: 'Result: {{when}}' },
    payment: { ja: '支払期限 {{when}}', en: 'Pay by: {{when}}' },
    offer: { ja: '回答期限 {{when}}', en: 'Accept by: {{when}}' },
  },
  sameDay: { ja: '{{name}}と同じ日です', en: 'On the same day as {{name}}' },
  near: {
    ja: '{{name}}と{{count}}日しか離れていません',
    en: 'Only {{count}} days from {{name}}',
    enOne: 'Only a day from {{name}}',
  },
  moreNear: { ja: 'ほか{{count}}件とも近い日程です', en: 'Close to {{count}} more' },
  empty: { ja: 'これからの予定はまだありません', en: 'Nothing planned yet' },
  emptyHint: {
    ja: 'エントリーした大会やクリップした大会が、月ごとにここに並びます。',
    en: 'The races that you enter or clip line up here, month by month.',
  },
  mark: {
    title: { ja: '申込状況とメモ', en: 'Status and note' },
    titleOf: { ja: '{{name}}の申込状況とメモ', en: 'Status and note: {{name}}' },
    lead: {
      ja: '他のサイトで申し込んだ大会も、マイシーズンやホームに表示できます。',
      en: 'Keep track of an entry that you make on another site.',
    },
    status: { ja: '申込状況', en: 'Status' },
    statusHint: {
      ja: '不要になった受付開始・締切のお知らせは止まります。',
      en: 'Reminders that no longer apply will stop.',
    },
    none: { ja: '検討中', en: 'Not entered' },
    applied: { ja: '抽選申込済み', en: 'Applied' },
    drawn: { ja: '当選', en: 'Drawn' },
    not_drawn: { ja: '落選', en: 'Not drawn' },
    entered_elsewhere: { ja: '他サイトでエントリー済み', en: 'Entered elsewhere' },
    note: { ja: 'メモ', en: 'Note' },
    noteHint: {
      ja: '申込番号や宿の予約など。あなただけに表示されます。',
      en: 'Such as an entry number or a hotel. Only you see it.',
    },
    noteTooLong: { ja: '{{count}}文字以内で入力してください', en: 'Use at most {{count}} characters' },
  },
});
