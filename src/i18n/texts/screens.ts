import { defineTexts } from '../textTree';

/** Each screen's title, in its header and in the browser's tab. */
export const screenTexts = defineTexts({
  Home: { ja: 'ホーム', en: 'Home' },
  FeedSection: { ja: '新着情報', en: 'Feed' },
  Articles: { ja: '読みもの', en: 'Articles' },
  Article: { ja: '記事', en: 'Article' },
  Search: { ja: 'さがす', en: 'Search' },
  Race: { ja: '大会', en: 'Race' },
  Event: { ja: 'イベント', en: 'Event' },
  Course: { ja: 'コース', en: 'Course' },
  Featured: { ja: '全国おすすめコース', en: 'Featured courses' },
  SavedCourses: { ja: '保存したコース', en: 'Saved courses' },
  Team: { ja: 'チーム', en: 'Team' },
  EntryForm: { ja: 'エントリー', en: 'Entry form' },
  EventApplication: { ja: 'イベント申し込み', en: 'Application' },
  Upcoming: { ja: '参加予定', en: 'Upcoming entries' },
  Entry: { ja: 'エントリー詳細', en: 'Entry' },
  Pay: { ja: 'お支払い', en: 'Payment' },
  Pass: { ja: '受付パス', en: 'Check-in pass' },
  My: { ja: 'マイページ', en: 'My page' },
  Records: { ja: '大会記録', en: 'Race records' },
  Record: { ja: '記録の詳細', en: 'Record' },
  Clips: { ja: 'クリップ', en: 'Clips' },
  Badges: { ja: 'バッジ', en: 'Badges' },
  Settings: { ja: '設定', en: 'Settings' },
  SignIn: { ja: 'ログイン', en: 'Sign in' },
});
