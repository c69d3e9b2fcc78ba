import { keyOf } from './spelling';

/** English words of running, which find a listing that has no English name. */
const TRANSLATIONS = Object.entries({
  marathon: 'マラソン',
  half: 'ハーフ',
  full: 'フル',
  ultra: 'ウルトラ',
  trail: 'トレイル',
  road: 'ロード',
  race: 'レース',
  run: 'ラン',
  running: 'ランニング',
  relay: 'リレー',
  night: 'ナイト',
  city: 'シティ',
  club: 'クラブ',
  course: 'コース',
  seminar: 'セミナー',
  international: '国際',
  km: 'キロ',
  castle: '城',
  lake: '湖',
  river: '川',
  park: '公園',
  station: '駅',
  flat: 'フラット',
  beginner: '初心者',
  scenic: '景色',
  towel: 'タオル',
  medal: 'メダル',
}).map(([english, japanese]) => ({ english, key: keyOf(japanese) }));

const LETTERS_THAT_TELL_A_WORD = 4;

export const translatedKeys = (typed: string, mayBeUnfinished: boolean): string[] =>
  TRANSLATIONS.filter(({ english }) =>
    mayBeUnfinished && typed.length >= LETTERS_THAT_TELL_A_WORD
      ? english.startsWith(typed)
      : english === typed,
  ).map(({ key }) => key);

/** The other way round, for names such as 板橋Cityマラソン. */
export const englishWords = (key: string): string[] =>
  TRANSLATIONS.filter((word) => word.key === key).map(({ english }) => english);

export const beginsEnglishWord = (typed: string): boolean =>
  TRANSLATIONS.some(({ english }) => english.startsWith(typed));

/** People add these to a name out of habit, so a listing matches without them. */
export const FILLER_WORDS = new Set(['大会', 'たいかい', 'の', 'in', 'the', 'of', 'mt'].map(keyOf));

/** These tell little about which listing is meant. One that lacks them is offered as a near match. */
export const GENERAL_WORDS = new Set([
  ...TRANSLATIONS.flatMap(({ english, key }) => (key.length > 1 ? [english, key] : [])),
  ...[
    'ハーフマラソン',
    'フルマラソン',
    'ウルトラマラソン',
    'シティマラソン',
    'トレイルラン',
    'トレラン',
    'ロードレース',
    'エントリー',
    '申し込み',
    '申込み',
    '申込',
    '日程',
  ].map(keyOf),
  ...['市民', '健康', '全国', '記念', '市', '区', '町', '村', '県', '駅', 'station'],
]);
