import { epochMs } from '@domain/time';
import { ListingIndex } from '../../search/listingIndex';
import type { ArticleRow } from '../rows';
import { AFTER_THE_ORDERED } from './listing';

export const createArticleIndex = () =>
  new ListingIndex({
    texts: (article: ArticleRow) => ({
      name: article.title,
      reading: article.reading,
      englishName: null,
      otherNames: [...article.aliases, ...article.tags],
      places: [],
      details: [article.summary, article.source],
    }),
    measures: (article) => ({
      isPick: Number(article.kind === 'editors_pick'),
      from: epochMs(article.publishedAt),
      until: epochMs(article.publishedUntil ?? Infinity),
      position: article.position ?? AFTER_THE_ORDERED,
    }),
    links: (article) => article.raceIds,
  });
