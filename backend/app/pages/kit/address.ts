import type { FastifyRequest } from 'fastify';

/** The query as it was sent. `request.query` keeps only what the route's schema names. */
export const sentQuery = ({ url }: Pick<FastifyRequest, 'url'>) =>
  new URLSearchParams(url.replace(/^[^?]*/, ''));

/** The query for opening an address again. It loses `done`, which would report an earlier save as this one's. */
export function queryToReturn(url: string): URLSearchParams {
  const query = sentQuery({ url });
  query.delete('done');
  return query;
}
