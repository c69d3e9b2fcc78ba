import { PREFECTURES, SPOKEN_REGIONS } from '@domain/prefectures';

/** The words that find a listing by its prefecture, in the order of their codes. */
export const PREFECTURE_TEXTS = PREFECTURES.map((prefecture) =>
  [prefecture, ...SPOKEN_REGIONS.filter(({ prefectureCodes }) => prefectureCodes.includes(prefecture.code))]
    .flatMap(({ ja, en }) => [ja, en])
    .join(' '),
);
