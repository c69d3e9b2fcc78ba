import type { Bilingual } from './vocabulary';

export interface Prefecture extends Bilingual {
  /** The JIS X 0401 code, 1 to 47. */
  code: number;
  /** The name without 都, 府 or 県, as people say it. */
  short: string;
  /** The reading of the short name. */
  kana: string;
}

const NAMES = [
  ['北海道', 'ほっかいどう', 'Hokkaido'],
  ['青森県', 'あおもり', 'Aomori'],
  ['岩手県', 'いわて', 'Iwate'],
  ['宮城県', 'みやぎ', 'Miyagi'],
  ['秋田県', 'あきた', 'Akita'],
  ['山形県', 'やまがた', 'Yamagata'],
  ['福島県', 'ふくしま', 'Fukushima'],
  ['茨城県', 'いばらき', 'Ibaraki'],
  ['栃木県', 'とちぎ', 'Tochigi'],
  ['群馬県', 'ぐんま', 'Gunma'],
  ['埼玉県', 'さいたま', 'Saitama'],
  ['千葉県', 'ちば', 'Chiba'],
  ['東京都', 'とうきょう', 'Tokyo'],
  ['神奈川県', 'かながわ', 'Kanagawa'],
  ['新潟県', 'にいがた', 'Niigata'],
  ['富山県', 'とやま', 'Toyama'],
  ['石川県', 'いしかわ', 'Ishikawa'],
  ['福井県', 'ふくい', 'Fukui'],
  ['山梨県', 'やまなし', 'Yamanashi'],
  ['長野県', 'ながの', 'Nagano'],
  ['岐阜県', 'ぎふ', 'Gifu'],
  ['静岡県', 'しずおか', 'Shizuoka'],
  ['愛知県', 'あいち', 'Aichi'],
  ['三重県', 'みえ', 'Mie'],
  ['滋賀県', 'しが', 'Shiga'],
  ['京都府', 'きょうと', 'Kyoto'],
  ['大阪府', 'おおさか', 'Osaka'],
  ['兵庫県', 'ひょうご', 'Hyogo'],
  ['奈良県', 'なら', 'Nara'],
  ['和歌山県', 'わかやま', 'Wakayama'],
  ['鳥取県', 'とっとり', 'Tottori'],
  ['島根県', 'しまね', 'Shimane'],
  ['岡山県', 'おかやま', 'Okayama'],
  ['広島県', 'ひろしま', 'Hiroshima'],
  ['山口県', 'やまぐち', 'Yamaguchi'],
  ['徳島県', 'とくしま', 'Tokushima'],
  ['香川県', 'かがわ', 'Kagawa'],
  ['愛媛県', 'えひめ', 'Ehime'],
  ['高知県', 'こうち', 'Kochi'],
  ['福岡県', 'ふくおか', 'Fukuoka'],
  ['佐賀県', 'さが', 'Saga'],
  ['長崎県', 'ながさき', 'Nagasaki'],
  ['熊本県', 'くまもと', 'Kumamoto'],
  ['大分県', 'おおいた', 'Oita'],
  ['宮崎県', 'みやざき', 'Miyazaki'],
  ['鹿児島県', 'かごしま', 'Kagoshima'],
  ['沖縄県', 'おきなわ', 'Okinawa'],
] as const;

export const PREFECTURES: readonly Prefecture[] = NAMES.map(([ja, kana, en], index) => ({
  code: index + 1,
  ja,
  short: ja.replace(/[都府県]$/, ''),
  kana,
  en,
}));

export function prefectureOf(code: number): Prefecture {
  const prefecture = PREFECTURES[code - 1];
  if (!prefecture) throw new RangeError(`No prefecture has the code ${code}`);
  return prefecture;
}

export interface JapanRegion extends Bilingual {
  key: string;
  prefectureCodes: readonly number[];
}

const region = (key: string, ja: string, en: string, first: number, last: number): JapanRegion => ({
  key,
  ja,
  en,
  prefectureCodes: PREFECTURES.slice(first - 1, last).map(({ code }) => code),
});

export const JAPAN_REGIONS: readonly JapanRegion[] = [
  region('hokkaido', '北海道', 'Hokkaido', 1, 1),
  region('tohoku', '東北', 'Tohoku', 2, 7),
  region('kanto', '関東', 'Kanto', 8, 14),
  region('hokuriku', '北陸・甲信越', 'Hokuriku & Koshinetsu', 15, 20),
  region('tokai', '東海', 'Tokai', 21, 24),
  region('kinki', '近畿', 'Kansai', 25, 30),
  region('chugoku', '中国', 'Chugoku', 31, 35),
  region('shikoku', '四国', 'Shikoku', 36, 39),
  region('kyushu', '九州・沖縄', 'Kyushu & Okinawa', 40, 47),
];

export function regionOf(prefectureCode: number): JapanRegion {
  const found = JAPAN_REGIONS.find(({ prefectureCodes }) => prefectureCodes.includes(prefectureCode));
  if (!found) throw new RangeError(`No prefecture has the code ${prefectureCode}`);
  return found;
}

/** What people call parts of Japan, besides the filter's regions or where one of those joins two. */
const OTHER_REGIONS = [
  { ja: '首都圏', en: 'Shutoken', prefectureCodes: [11, 12, 13, 14] },
  { ja: '北陸', en: 'Hokuriku', prefectureCodes: [15, 16, 17, 18] },
  { ja: '甲信越', en: 'Koshinetsu', prefectureCodes: [15, 19, 20] },
  { ja: '中部', en: 'Chubu', prefectureCodes: [15, 16, 17, 18, 19, 20, 21, 22, 23] },
  { ja: '関西', en: 'Kinki', prefectureCodes: [25, 26, 27, 28, 29, 30] },
  { ja: '九州', en: 'Kyushu', prefectureCodes: [40, 41, 42, 43, 44, 45, 46] },
];

// A name such as 九州・沖縄 would find each of the two for the other.
export const SPOKEN_REGIONS = [...JAPAN_REGIONS.filter(({ ja }) => !ja.includes('・')), ...OTHER_REGIONS];
