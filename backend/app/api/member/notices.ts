import { noticeListQuery, noticeListSchema, readNoticesSchema, unreadSchema } from '@domain/schemas/notice';
import { forMembers, type Routes } from '../../http/routes';
import { countUnread, markRead, noticesOf } from '../../services/notices/read';

export const noticeRoutes: Routes = async (server, { site: { db } }) => {
  server.get(
    '/me/notices',
    {
      config: forMembers,
      schema: {
        summary: "What happened to the member's entries, the newest first",
        querystring: noticeListQuery,
        response: { 200: noticeListSchema },
      },
    },
    ({ userId, query, language }) => noticesOf(db, userId, query, language),
  );

  server.get(
    '/me/notices/unread',
    {
      config: forMembers,
      schema: { summary: 'How many notices are unread', response: { 200: unreadSchema } },
    },
    ({ userId }) => countUnread(db, userId),
  );

  server.put(
    '/me/notices/read',
    {
      config: forMembers,
      schema: { summary: 'Mark notices as read', body: readNoticesSchema, response: { 200: unreadSchema } },
    },
    ({ userId, body }) => markRead(db, userId, body.upTo),
  );
};
