import {
  articlePageSchema,
  articleQuerySchema,
  articleSchema,
  feedQuerySchema,
  feedSchema,
  pickPageSchema,
  pickQuerySchema,
} from '@domain/schemas/feed';
import type { Routes } from '../../http/routes';
import { articleDetail } from '../../services/catalogue/details';
import { createFeedReader } from '../../services/catalogue/feed';
import { listPicks, searchArticles } from '../../services/catalogue/searches';
import { itemRoute, listRoute } from './guestRoute';

export const newsRoutes: Routes = async (server, { site }) => {
  const readFeed = createFeedReader(site);

  server.get(
    '/feed',
    listRoute("Home's four sections; 304 where If-None-Match holds its ETag", feedQuerySchema, feedSchema),
    async ({ query, headers }, reply) => {
      const { json, gzipped, digest } = await readFeed(query.prefecture);
      // iOS would answer a 304 with its kept reply, whose old X-Server-Time would set the app's clock back.
      reply.headers({ etag: `W/"${digest}"`, 'cache-control': 'no-store', vary: 'accept-encoding' });
      // The body is sent as it was encoded, which the route's type cannot express.
      if (headers['if-none-match']?.includes(digest))
        return reply.status(304 as never).send(undefined as never);
      const takesGzip = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(String(headers['accept-encoding']));
      if (takesGzip) reply.header('content-encoding', 'gzip');
      return reply.type('application/json; charset=utf-8').send((takesGzip ? gzipped : json) as never);
    },
  );

  server.get('/picks', listRoute("The editors' picks", pickQuerySchema, pickPageSchema), ({ query }) =>
    listPicks(site, query),
  );
  server.get('/articles', listRoute('Search articles', articleQuerySchema, articlePageSchema), ({ query }) =>
    searchArticles(site, query),
  );
  server.get('/articles/:id', itemRoute('An article or a pick', articleSchema), ({ params }) =>
    articleDetail(site, params.id),
  );
};
