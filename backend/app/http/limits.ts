import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../core/refusal';

export const MAX_BODY_BYTES = 64 * 1024;
const MEMBER_REQUESTS_A_MINUTE = 600;
/** Stops a flood from one network address. A carrier's members cannot reach it: a process hashes fewer passwords. */
const ACCOUNT_POSTS_A_MINUTE = 3000;

const tooManyRequests = (retryAfterSec: number) =>
  new Refusal(
    429,
    'rate_limited',
    {
      ja: '操作が続いています。少し待ってからお試しください',
      en: 'Too many requests. Try again in a moment',
    },
    { retryAfterSec },
  );

/** For a form that anybody may post. It is called while the form is acted on, so a refusal keeps the form. */
export function floodGuard(server: FastifyInstance): (request: FastifyRequest) => Promise<void> {
  const count = server.createRateLimit({ max: ACCOUNT_POSTS_A_MINUTE });
  return async (request) => {
    const limit = await count(request);
    if (!limit.isAllowed && limit.isExceeded) throw tooManyRequests(limit.ttlInSeconds);
  };
}

/**
 * Members are counted one by one, since thousands can share a mobile carrier's address. Other routes are limited
 * only where they ask for it, with `config.rateLimit`.
 */
export async function limitRates(server: FastifyInstance): Promise<void> {
  server.addHook('onRoute', (route) => {
    if (route.config?.access !== 'member') return;
    route.config = { rateLimit: { max: MEMBER_REQUESTS_A_MINUTE }, ...route.config };
  });
  await server.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    // Only a refusal tells of the limit, which spares every reply of a rush three headers.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: (request) => request.userId || request.ip,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(Math.ceil(ttl / 1000)),
  });
}
