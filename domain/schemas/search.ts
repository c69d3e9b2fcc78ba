import { z } from 'zod';
import { SEARCH_KINDS } from '../vocabulary';
import { pageOf, pagingQuery, textUpTo, type PageOf } from './common';

/** A query parameter that takes several values, as `a,b`. */
export const commaList = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => (typeof value === 'string' ? value.split(',') : value), z.array(item).max(50));

export const numberParam = (min: number, max: number) => z.coerce.number().min(min).max(max);
export const flagParam = z.stringbool();
export const prefecturesParam = commaList(numberParam(1, 47).int());
export const yenParam = numberParam(0, 100_000_000);
export const paceParam = numberParam(120, 1800).describe('Seconds a kilometre');

export const keywordQuery = pagingQuery(20).extend({ q: textUpTo(100).optional() });
export const placeQuery = keywordQuery.extend({ prefecture: prefecturesParam.optional() });

const searchFacts = z.object({
  total: z.int().optional().describe('On the first page'),
  approximate: z.boolean().optional().describe('Nothing matched exactly; the items are near spellings'),
  loosen: z
    .array(z.object({ params: z.array(z.string()), total: z.int() }))
    .optional()
    .describe('On an empty result: the parameters to drop, and how many results that gives; the most first'),
  elsewhere: z
    .partialRecord(z.enum(SEARCH_KINDS), z.int())
    .optional()
    .describe('On an empty result: how many the keyword finds among the other kinds'),
});

export const searchPageOf = <Item extends z.ZodType>(item: Item) => pageOf(item).extend(searchFacts.shape);

export type SearchPage<Item> = PageOf<Item> & z.infer<typeof searchFacts>;
