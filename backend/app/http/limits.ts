import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../core/refusal';

export const MAX_BODY_BYTES = 64 * 1024;
const MEMBER_REQUESTS_A_MINUTE = 600;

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
    keyGenerator: (request) => request.userId || request.ip,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(Math.ceil(ttl / 1000)),
  });
}
