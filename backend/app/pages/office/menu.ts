import type { Bilingual } from '@domain/vocabulary';

/** The office's sections by their paths under /office, in their groups. A group opens on its first. */
export const MENU = [
  { name: { ja: 'やること', en: 'To do' }, sections: { '': { ja: 'やること', en: 'To do' } } },
  {
    name: { ja: '大会', en: 'Races' },
    sections: {
      races: { ja: '大会', en: 'Races' },
      draws: { ja: '抽選', en: 'Draws' },
      rounds: { ja: '受付期間の取り込み', en: 'Sheets of rounds' },
      questions: { ja: '質問の取り込み', en: 'Sheets of questions' },
    },
  },
  {
    name: { ja: '掲載情報', en: 'Listings' },
    sections: {
      events: { ja: 'イベント', en: 'Events' },
      courses: { ja: 'コース', en: 'Courses' },
      featured: { ja: 'おすすめコース', en: 'Featured courses' },
      teams: { ja: 'チーム', en: 'Teams' },
      articles: { ja: '記事', en: 'Articles' },
      picks: { ja: '編集部のおすすめ', en: "Editors' picks" },
    },
  },
  {
    name: { ja: 'お金', en: 'Money' },
    sections: {
      payments: { ja: '入金確認', en: 'Payments' },
      statements: { ja: '明細の取り込み', en: 'Import a statement' },
      unmatched: { ja: '未照合の入金', en: 'Unmatched' },
      refunds: { ja: '返金', en: 'Refunds' },
      takings: { ja: '収支', en: 'Takings' },
    },
  },
  {
    name: { ja: '大会当日', en: 'Race day' },
    sections: {
      passes: { ja: '当日受付', en: 'Check-in' },
      results: { ja: '結果の一括取り込み', en: 'Sheets of results' },
    },
  },
  {
    name: { ja: '会員', en: 'Members' },
    sections: {
      'team-requests': { ja: '入会申請', en: 'Team requests' },
      mail: { ja: '未送信のメール', en: 'Unsent mail' },
      reviews: { ja: 'レビュー', en: 'Reviews' },
      activity: { ja: '会員のアクティビティ', en: "Members' activity" },
      badges: { ja: 'バッジ', en: 'Badges' },
    },
  },
  {
    name: { ja: '設定', en: 'Settings' },
    sections: {
      texts: { ja: '規約・お支払い方法', en: 'Terms and payment' },
      log: { ja: '変更履歴', en: 'Log' },
    },
  },
] as const;

type PathsOf<Group> = Group extends { sections: infer Sections } ? keyof Sections : never;
export type Section = PathsOf<(typeof MENU)[number]>;

/** With the names that the log gives to the parts of a race. */
export const SECTION_NAMES: Record<string, Bilingual> = Object.assign(
  { entrants: { ja: '申込者', en: 'Entrants' } },
  ...MENU.map(({ sections }) => sections),
);
