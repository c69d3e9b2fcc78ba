import { z } from 'zod';
import { instantSchema, pageOf, pagingQuery } from './common';

const noticeIdSchema = z.string().regex(/^\d{1,15}$/);

const noticeSchema = z
  .object({
    id: z.string(),
    kind: z.string().describe('Such as entered, won, lost, offered, paid, expired, called_off or message'),
    title: z.string(),
    body: z.string(),
    createdAt: instantSchema,
    isRead: z.boolean(),
    entryId: z.string().nullable(),
  })
  .meta({ id: 'Notice' });
export type ListedNotice = z.infer<typeof noticeSchema>;

export const noticeListQuery = pagingQuery(30).extend({ cursor: noticeIdSchema.optional() });
export type NoticeListQuery = z.infer<typeof noticeListQuery>;

export const unreadSchema = z.object({ unreadCount: z.int() });

export const noticeListSchema = pageOf(noticeSchema).extend(unreadSchema.shape);
export type NoticeList = z.infer<typeof noticeListSchema>;

export const readNoticesSchema = z.object({
  upTo: noticeIdSchema.describe('The newest notice that the member has seen'),
});
