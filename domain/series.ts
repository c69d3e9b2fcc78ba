import { remembered } from './remembered';

/** What editions of one race have in common: its name without 第N回 and the year. */
export const seriesOfName = remembered((name): string => {
  const series = name
    .normalize('NFKC')
    .replace(
      /第\s*[\d一二三四五六七八九十百]+\s*回(記念)?|(?<!\d)(19|20)\d\d(?!\d)(年度?)?|令和[\d元]+年度?/g,
      ' ',
    )
    .replace(/\s+/g, ' ')
    .trim();
  return series || name;
});

export interface OfSeries {
  name: string;
  series: string | null;
  prefectureCode: number;
}

/** The same for the editions of one race. Two prefectures may each have a さくらマラソン. */
export const seriesKeyOf = ({ name, series, prefectureCode }: OfSeries): string =>
  `${prefectureCode} ${seriesOfName(series ?? name)
    .replace(/\s|大会\s*$/g, '')
    .toLowerCase()}`;
