import type { FastifyRequest } from 'fastify';
import { pino, type Logger } from 'pino';

export type Log = Logger;

/** Drizzle's and PostgreSQL's messages can quote a query's values, so only kinds, codes and frames are kept. */
function describeError(error: Error & { code?: string }): object {
  const isFromDatabase = 'query' in error || 'severity' in error;
  return {
    type: error.constructor.name,
    code: error.code,
    message: isFromDatabase ? undefined : error.message,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** A request is logged by its route's pattern: addresses hold keywords and one-time tokens. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
});

export const createLog = (level: string): Log =>
  pino({ level, serializers: { err: describeError, req: describeRequest } });
