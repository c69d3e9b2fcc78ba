export const LIST_HELP = [
  {
    ja: '1件ずつなら「新規作成」、まとめてなら「取り込み・書き出し」でファイルから登録します。',
    en: 'Add one with New, or many from a file with Import and export.',
  },
  {
    ja: '検索では、掲載停止中のものも見つかります。',
    en: 'This search also finds what is withdrawn.',
  },
];

export const DETAIL_HELP = [
  {
    ja: '「12,000円」「ハーフ」「6時間30分」「2027/3/7 10:00」のように書けます。空欄は「未定」と表示されます。',
    en: 'Write values as guidelines do, such as 12,000円, half, 6:30 or 2027/3/7 10:00. A blank is shown as unknown.',
  },
  {
    ja: '保存されるのは、あなたが変えた項目だけです。他の編集者が同じ項目を変えていたときは、保存の前にお知らせします。',
    en: 'A save takes only the fields that you changed. If another editor changed the same one meanwhile, you are shown it first.',
  },
  {
    ja: '「掲載を停止」するとアプリに表示されなくなりますが、申込・クリップ・記録は残ります。申込や記録があるものは削除できません。',
    en: 'Withdraw hides it from the app, and keeps its entries, clips and records. What has entries or records cannot be deleted.',
  },
];

export const NOTICE_HELP = [
  {
    ja: '中止・日程変更にすると受付が止まり、お知らせが申込者に届きます。',
    en: 'Cancelling or moving stops entries, and sends the notice to every entrant.',
  },
  {
    ja: '日程変更では、申込とパスはそのまま有効です。受付を再開するには「—」に戻します。',
    en: 'A move keeps entries and passes. To take entries again, set it back to —.',
  },
];
