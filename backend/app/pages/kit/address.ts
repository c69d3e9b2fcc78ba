import type { FastifyRequest } from 'fastify';

/** The query as it was sent. `request.query` keeps only what the route's schema names. */
export const sentQuery = ({ url }: FastifyRequest) => new URLSearchParams(url.replace(/^[^?]*/, ''));
