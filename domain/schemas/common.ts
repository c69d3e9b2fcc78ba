import { z } from 'zod';

/** Text that the database can hold: no NUL and no half of a surrogate pair. */
export const textUpTo = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0') && text.isWellFormed(), 'Contains a character that is not text');

export const idSchema = textUpTo(200).min(1);
export const idParams = z.object({ id: idSchema });

export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const prefectureCodeSchema = z.int().min(1).max(47);

export const refusalSchema = z
  .object({
    code: z.string(),
    message: z.string().describe('In the language of Accept-Language'),
    field: z.string().optional().describe('The input at fault, as a dotted path'),
  })
  .meta({ id: 'Refusal' });

const MAX_PAGE_SIZE = 100;

export const pagingQuery = (defaultLimit: number) =>
  z.object({
    cursor: textUpTo(1000).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(defaultLimit),
  });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface PageOf<Item> {
  items: Item[];
  nextCursor: string | null;
}
