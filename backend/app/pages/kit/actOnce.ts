import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Runtime } from '../../db/runtime';
import { claimPost, forgetPost, keepAnswer, keysOfPost, type PostKeys } from '../../services/formPosts';
import { ONCE_FIELD } from './forms';
import { typedValues } from './submission';

interface Answer {
  status: number;
  headers: Record<string, string | number | string[] | undefined>;
  body?: string;
}

const REPEATED_HEADERS = ['location', 'set-cookie', 'content-type', 'cache-control'];

function answerOf(reply: FastifyReply, payload: unknown): Answer {
  // A streamed page cannot be kept. Its address shows how it ended.
  if (payload && typeof payload !== 'string')
    return { status: 303, headers: { location: reply.request.url } };
  const headers = Object.entries(reply.getHeaders()).filter(([name]) => REPEATED_HEADERS.includes(name));
  return { status: reply.statusCode, headers: Object.fromEntries(headers), body: payload as string };
}

/**
 * A browser shows only the answer to the last click. So when one printed form is posted again with the same input,
 * nothing is done, and the answer is that of the first post. A refused post changed nothing, and may be tried again.
 */
export function actOnce(server: FastifyInstance, runtime: Runtime): void {
  const acting = new WeakMap<FastifyRequest, PostKeys>();

  server.addHook('preValidation', async (request, reply) => {
    if (request.method !== 'POST' || !typedValues(request)[ONCE_FIELD]) return;
    const keys = keysOfPost(runtime, [request.userId, request.url, request.body]);
    const firstAnswer = await claimPost(runtime, keys);
    if (firstAnswer === null) return void acting.set(request, keys);
    const { status, headers, body }: Answer = JSON.parse(firstAnswer);
    return reply.status(status).headers(headers).send(body);
  });

  server.addHook('onSend', async (request, reply, payload) => {
    const keys = acting.get(request);
    if (!keys) return;
    acting.delete(request);
    const noting =
      reply.statusCode < 400
        ? keepAnswer(runtime, keys, JSON.stringify(answerOf(reply, payload)))
        : forgetPost(runtime, keys);
    const noted = noting.catch((err: unknown) => request.log.error({ err }, 'a post was not noted'));
    // The work behind a streamed page may hold the embedded database's one connection.
    if (!payload || typeof payload === 'string') await noted;
  });
}
