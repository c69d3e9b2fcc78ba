import { defineTexts } from '../textTree';
import { vocabularyTexts } from './vocabulary';

export const commonTexts = defineTexts({
  ...vocabularyTexts,
  appName: { ja: 'Race Entry', en: 'Race Entry' },
  tabs: {
    home: { ja: 'ホーム', en: 'Home' },
    search: { ja: 'さがす', en: 'Search' },
    my: { ja: 'マイページ', en: 'My' },
  },

  retry: { ja: '再試行', en: 'Retry' },
  close: { ja: '閉じる', en: 'Close' },
  back: { ja: '戻る', en: 'Back' },
  cancel: { ja: 'キャンセル', en: 'Cancel' },
  done: { ja: '完了', en: 'Done' },
  undo: { ja: '元に戻す', en: 'Undo' },
  undoOf: { ja: '元に戻す：{{what}}', en: 'Undo: {{what}}' },
  removed: { ja: '{{name}}を削除しました', en: 'Removed {{name}}' },
  save: { ja: '保存', en: 'Save' },
  share: { ja: '共有', en: 'Share' },
  calendarRefused: {
    ja: '端末の設定でカレンダーへのアクセスを許可してください',
    en: "Allow access to the calendar in your phone's settings",
  },
  addToCalendar: { ja: 'カレンダーに追加', en: 'Add to calendar' },
  officialSite: { ja: '公式サイト', en: 'Official site' },
  seeAll: { ja: 'すべて見る', en: 'See all' },
  seeAllOf: { ja: '{{title}}をすべて見る', en: 'See all: {{title}}' },
  remove: { ja: '{{name}}を解除', en: 'Remove {{name}}' },
  clear: { ja: '{{name}}をクリア', en: 'Clear {{name}}' },
  notSet: { ja: '指定なし', en: 'Any' },

  loading: { ja: '読み込み中', en: 'Loading' },
  offlineBar: { ja: 'オフラインです', en: "You're offline" },
  lastUpdated: { ja: '最終更新 {{time}}', en: 'Last updated {{time}}' },
  notSaved: {
    ja: '端末に保存できませんでした。空き容量を確認してください。',
    en: "Couldn't save on this device. Free up some space and try again.",
  },
  showMore: { ja: 'さらに表示', en: 'Show more' },
  moreFailed: { ja: '続きを読み込めませんでした', en: "Couldn't load more" },
  failure: {
    offline: {
      line: {
        ja: '接続できませんでした。通信環境を確認して、もう一度お試しください。',
        en: 'No connection. Check it and try again.',
      },
      title: { ja: '接続できません', en: 'No connection' },
      advice: {
        ja: '通信環境を確認して、もう一度お試しください。',
        en: 'Check your connection and try again.',
      },
    },
    timeout: {
      line: {
        ja: '応答がありませんでした。もう一度お試しください。',
        en: 'The server did not answer in time. Please try again.',
      },
      title: { ja: '応答がありません', en: 'This is taking too long' },
      advice: {
        ja: '混み合っている可能性があります。もう一度お試しください。',
        en: 'The server may be busy. Please try again.',
      },
    },
    unconfirmed: {
      ja: '応答がなく、完了したかどうか確認できませんでした。もう一度お試しいただいても、二重にはなりません。',
      en: 'No answer came, so this may or may not have gone through. Trying again will not do it twice.',
    },
    missing: {
      title: { ja: '見つかりません', en: 'Not found' },
      advice: {
        ja: '掲載が終了したか、リンクが誤っています。',
        en: 'It may have been removed, or the link may be wrong.',
      },
    },
    other: {
      line: {
        ja: 'エラーが発生しました。しばらくしてから、もう一度お試しください。',
        en: 'Something went wrong. Please try again in a moment.',
      },
      title: { ja: '読み込めませんでした', en: "Couldn't load this" },
      advice: { ja: 'しばらくしてから、もう一度お試しください。', en: 'Please try again in a moment.' },
    },
  },

  page: {
    previous: { ja: '前のページ', en: 'Previous page' },
    openInBrowser: { ja: 'ブラウザで開く', en: 'Open in browser' },
    opensElsewhere: { ja: 'このページは新しいタブで開きます', en: 'This page opens in a new tab' },
    openInTab: { ja: '新しいタブで開く', en: 'Open in a new tab' },
    linkCopied: { ja: 'リンクをコピーしました', en: 'Link copied' },
    insecure: { ja: 'このページには安全に接続できません', en: 'This page has no secure connection' },
    badAddress: { ja: 'このアドレスは開けません', en: "This address can't be opened" },
  },

  sample: { ja: 'サンプル', en: 'Sample' },
  sampleNotice: {
    ja: 'これはサンプルデータです。実在の情報ではありません。',
    en: 'This is sample data, not a real listing.',
  },
  undecided: { ja: '未定', en: 'TBA' },
  unknown: { ja: '不明', en: 'Unknown' },
  free: { ja: '無料', en: 'Free' },
  feeUndecided: { ja: '参加料未定', en: 'Fee TBA' },
  distancesUndecided: { ja: '種目未定', en: 'Distances TBA' },
  timeUndecided: { ja: '時間未定', en: 'Time TBA' },
  moreDistances: { ja: 'ほか{{count}}種目', en: '+{{count}} more' },
  full: { ja: '満員', en: 'Full' },
  fewLeft: { ja: '残りわずか', en: 'Few left' },
  placesLeft: { ja: '残り{{count, number}}名', en: '{{count, number}} places left', enOne: '1 place left' },
  featured: { ja: 'おすすめ', en: 'Featured' },
  rating: {
    ja: '評価 {{average}}（{{count}}件）',
    en: 'Rated {{average}} in {{count}} reviews',
    enOne: 'Rated {{average}} in 1 review',
  },
  gain: { ja: '累積標高 {{metres}}', en: 'Elevation gain {{metres}}' },

  fact: {
    date: { ja: '開催日', en: 'Date' },
    venue: { ja: '会場', en: 'Venue' },
    station: { ja: '最寄駅', en: 'Nearest station' },
    distance: { ja: '距離', en: 'Distance' },
    fee: { ja: '参加料', en: 'Fee' },
    capacity: { ja: '定員', en: 'Capacity' },
  },
  people: { ja: '{{count, number}}名', en: '{{count, number}} people', enOne: '1 person' },
  presence: {
    yes: { ja: 'あり', en: 'Yes' },
    no: { ja: 'なし', en: 'No' },
  },
  japanTime: { ja: '日時はすべて日本時間です。', en: 'All times are Japan time.' },

  today: { ja: '本日', en: 'Today' },
  tomorrow: { ja: '明日', en: 'Tomorrow' },
  closesAt: { ja: '{{when}} 締切', en: 'Closes {{when}}' },
  opensAt: { ja: '{{when}} 受付開始', en: 'Opens {{when}}' },
  daysLeft: { ja: 'あと{{count}}日', en: '{{count}} days left', enOne: '1 day left' },
  hoursLeft: { ja: 'あと{{count}}時間', en: '{{count}} hours left', enOne: '1 hour left' },
  minutesLeft: { ja: 'あと{{count}}分', en: '{{count}} min left' },
  daysUntil: { ja: 'あと{{count}}日', en: 'In {{count}} days', enOne: 'In 1 day' },
  hoursUntil: { ja: 'あと{{count}}時間', en: 'In {{count}} hours', enOne: 'In 1 hour' },
  minutesUntil: { ja: 'あと{{count}}分', en: 'In {{count}} min' },
  rangeOf: { ja: '{{from}}〜{{to}}', en: '{{from}}–{{to}}' },
  hours: { ja: '時間', en: 'h' },
  minutes: { ja: '分', en: 'min' },
  seconds: { ja: '秒', en: 'sec' },
  unreadableTime: {
    ja: '数字で入力してください（{{unit}}は0〜59）',
    en: 'Use digits only, with 0–59 for {{unit}}',
  },
  partOf: { ja: '{{label}}（{{unit}}）', en: '{{label}} ({{unit}})' },
});
