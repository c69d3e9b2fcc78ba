import { z } from 'zod';
import { DAYS_OF_WEEK } from '../daysOfWeek';
import { MAX_KEYWORD_LENGTH, SEARCH_LIMITS } from '../searchLimits';
import { SEARCH_KINDS } from '../vocabulary';
import { dateSchema, pageOf, pagingQuery, textUpTo, type PageOf } from './common';
import { placeNameParam, placeSchema } from './place';

/** A query parameter that takes several values, as `a,b`. */
export const commaList = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => (typeof value === 'string' ? value.split(',') : value), z.array(item).max(50));

/** A blank parameter is refused: read as 0, `feeMax=` would list only what is free. */
const unlessBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (typeof value === 'string' && value.trim() === '' ? undefined : value), schema);

export const numberParam = (min: number, max: number) => unlessBlank(z.coerce.number().min(min).max(max));
export const flagParam = z.stringbool();
export const prefecturesParam = commaList(z.coerce.number().int().min(1).max(47));
export const yenParam = numberParam(...SEARCH_LIMITS.yen);
export const paceParam = numberParam(...SEARCH_LIMITS.paceSec).describe('Seconds a kilometre');

export const keywordQuery = pagingQuery(20).extend({ q: textUpTo(MAX_KEYWORD_LENGTH).optional() });
export const placeQuery = keywordQuery.extend({ prefecture: prefecturesParam.optional() });

const nearParams = z
  .object({
    near: placeNameParam.describe(
      'A town or a station. A name that several share is refused, with the choices',
    ),
    withinKm: numberParam(...SEARCH_LIMITS.withinKm).describe('With near: in a straight line'),
  })
  .partial();
export type NearQuery = z.infer<typeof nearParams>;
export const nearQuery = placeQuery.extend(nearParams.shape);

export const kmParam = numberParam(...SEARCH_LIMITS.courseKm);
export const dayParams = {
  dateFrom: dateSchema,
  dateTo: dateSchema,
  month: commaList(z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/)).describe('YYYY-MM'),
  dayOfWeek: commaList(z.enum(DAYS_OF_WEEK)),
};

/** What a race, an event and a course have from the place tables. */
export const placedFields = {
  townEn: z.string().nullable(),
  kmAway: z
    .number()
    .nullable()
    .optional()
    .describe('In a search near a place. Null where it cannot be placed'),
};

const searchFacts = z.object({
  total: z.int().optional().describe('On the first page'),
  approximate: z.boolean().optional().describe('Nothing matched exactly; the items are near spellings'),
  understood: z
    .record(z.string(), z.string())
    .optional()
    .describe(
      'On the first page: the parameters that q was read as, with the words that remain as q. Empty where it states no condition',
    ),
  around: z
    .object({ typed: z.string(), places: z.array(placeSchema) })
    .optional()
    .describe('On the first page: the place that q names, or the several that share the name'),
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
