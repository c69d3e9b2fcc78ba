import { defineTexts } from '../textTree';

export const raceGuideTexts = defineTexts({
  certification: { ja: '公認', en: 'Certified by' },
  gifts: { ja: '参加賞', en: 'Gifts' },
  profiles: { ja: '高低図', en: 'Course profile' },
  gateMarks: { ja: '点線は関門です：{{gates}}', en: 'Dashed lines are gates: {{gates}}' },
  guidelines: { ja: '大会要項', en: 'Guidelines' },
  section: {
    eligibility: { ja: '参加資格', en: 'Eligibility' },
    reception: { ja: '受付', en: 'Reception' },
    baggage: { ja: '手荷物', en: 'Baggage' },
    aid: { ja: 'エイド', en: 'Aid' },
    access: { ja: 'アクセス', en: 'Access' },
  },
  editions: { ja: 'ほかの開催回', en: 'Other editions' },
  lastOpened: {
    ja: '受付日程は未発表です。前回（{{year}}年）の受付開始は{{when}}でした。',
    en: 'Entry dates are not out yet. For the {{year}} race, entries opened on {{when}}.',
  },
  nextNotOut: {
    ja: '次回の日程は未発表です。この回の受付開始は{{when}}でした。',
    en: 'The next edition’s dates are not out yet. For this one, entries opened on {{when}}.',
  },
  reviews: {
    title: { ja: 'レビュー', en: 'Reviews' },
    members: { ja: '走った会員の評価', en: 'Members who ran' },
    imported: { ja: '掲載元の評価', en: 'Imported rating' },
    none: { ja: 'まだレビューはありません。', en: 'No reviews yet.' },
    ranIn: { ja: '{{year}}年に参加', en: 'Ran in {{year}}' },
    stars: { ja: '星{{count}}つ', en: '{{count}} stars', enOne: '1 star' },
    write: { ja: 'レビューを書く', en: 'Write a review' },
    edit: { ja: 'レビューを編集', en: 'Edit my review' },
    yourStars: { ja: '評価', en: 'Rating' },
    chooseStars: { ja: '星の数を選んでください', en: 'Choose how many stars' },
    comment: { ja: 'コメント（任意）', en: 'Comment (optional)' },
    commentHint: {
      ja: '{{most}}文字まで。編集部の確認後、名前を出さずに掲載します。',
      en: 'Up to {{most}} characters. It shows without your name once an editor approves it.',
    },
    tooLong: {
      ja: '{{count}}文字減らしてください',
      en: 'Cut {{count}} characters',
      enOne: 'Cut 1 character',
    },
    send: { ja: '投稿する', en: 'Post' },
    saved: { ja: 'レビューを保存しました', en: 'Review saved' },
    delete: { ja: 'レビューを削除', en: 'Delete my review' },
    deleted: { ja: 'レビューを削除しました', en: 'Review deleted' },
    status: {
      waiting: {
        ja: 'あなたのコメントは確認待ちです。星はすでに反映されています。',
        en: 'Your comment is waiting for an editor. Your stars already count.',
      },
      approved: { ja: 'あなたのコメントは掲載されています。', en: 'Your comment is shown.' },
      declined: {
        ja: 'あなたのコメントは掲載されませんでした。星は反映されています。',
        en: 'Your comment was not published. Your stars still count.',
      },
    },
  },
});
