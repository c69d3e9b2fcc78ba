import { z } from 'zod';
import { ARTICLE_KINDS } from '../vocabulary';
import { instantSchema, pageOf, pagingQuery, textUpTo } from './common';
import { courseSchema } from './course';
import { eventSchema } from './event';
import { raceSchema } from './race';
import { keywordQuery, prefecturesParam, searchPageOf } from './search';

export const articleSchema = z
  .object({
    id: z.string(),
    kind: z.enum(ARTICLE_KINDS),
    title: z.string(),
    url: z.string(),
    publishedAt: instantSchema,
    summary: z.string().nullable(),
    imageUrl: z.string().nullable(),
    source: z.string().nullable(),
    tags: z.array(z.string()),
    races: z.array(raceSchema).describe('The related races'),
    isSample: z.boolean(),
  })
  .meta({ id: 'Article' });
export type Article = z.infer<typeof articleSchema>;

/** At most one of race, event, course and article is set. With none, the pick opens its own page. */
const editorsPickSchema = articleSchema
  .extend({
    comment: z.string().nullable(),
    publishedUntil: instantSchema.nullable(),
    race: raceSchema.nullable(),
    event: eventSchema.nullable(),
    course: courseSchema.nullable(),
    article: articleSchema.nullable(),
  })
  .meta({ id: 'EditorsPick' });
export type EditorsPick = z.infer<typeof editorsPickSchema>;

export const feedQuerySchema = z.object({
  prefecture: prefecturesParam
    .optional()
    .describe('What is in these prefectures comes first in each section'),
});

export const feedSchema = z.object({
  openingSoon: z.array(raceSchema),
  closingSoon: z.array(raceSchema),
  picks: z.array(editorsPickSchema),
  articles: z.array(articleSchema),
});
export type Feed = z.infer<typeof feedSchema>;

export const articleQuerySchema = keywordQuery.extend({ tag: textUpTo(100).optional() });
export type ArticleQuery = z.infer<typeof articleQuerySchema>;

export const articlePageSchema = searchPageOf(articleSchema).extend({
  tags: z.array(z.string()).optional().describe('On the first page: the most used tags'),
});
export type ArticlePage = z.infer<typeof articlePageSchema>;

export const pickQuerySchema = pagingQuery(20).extend(feedQuerySchema.shape);
export type PickQuery = z.infer<typeof pickQuerySchema>;

export const pickPageSchema = pageOf(editorsPickSchema);
