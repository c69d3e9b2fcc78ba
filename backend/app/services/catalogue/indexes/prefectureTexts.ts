import { JAPAN_REGIONS, PREFECTURES } from '@domain/prefectures';

/** What people call parts of Japan, besides the filter's regions or where one of those joins two. */
const SPOKEN_REGIONS = [
  { ja: '首都圏', en: 'Shutoken', prefectureCodes: [11, 12, 13, 14] },
  { ja: '北陸', en: 'Hokuriku', prefectureCodes: [15, 16, 17, 18] },
  { ja: '甲信越', en: 'Koshinetsu', prefectureCodes: [15, 19, 20] },
  { ja: '中部', en: 'Chubu', prefectureCodes: [15, 16, 17, 18, 19, 20, 21, 22, 23] },
  { ja: '関西', en: 'Kinki', prefectureCodes: [25, 26, 27, 28, 29, 30] },
  { ja: '九州', en: 'Kyushu', prefectureCodes: [40, 41, 42, 43, 44, 45, 46] },
];

// A name such as 九州・沖縄 would find each of the two for the other.
const REGIONS = [...JAPAN_REGIONS.filter(({ ja }) => !ja.includes('・')), ...SPOKEN_REGIONS];

/** The words that find a listing by its prefecture, in the order of their codes. */
export const PREFECTURE_TEXTS = PREFECTURES.map((prefecture) =>
  [prefecture, ...REGIONS.filter(({ prefectureCodes }) => prefectureCodes.includes(prefecture.code))]
    .flatMap(({ ja, en }) => [ja, en])
    .join(' '),
);
