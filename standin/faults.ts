import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { API_PREFIX } from '@backend/api/routes';
import { invalidInput, overloaded, Refusal, signInNeeded } from '@backend/core/refusal';

const EVERY_ROUTE = '*';

export const faultSchema = z.strictObject({
  /** `POST /entries`, `GET /races/{id}`, `POST /portal/...`, or `*` for all but the controls and the web build. */
  route: z.string(),
  count: z.int().min(1).or(z.literal('always')).default(1),
  delayMs: z.int().min(0).max(600_000).optional(),
  status: z.int().min(400).max(599).optional(),
  code: z.string().optional(),
  message: z.string().optional(),
  retryAfterSec: z.int().min(1).optional(),
  /** `request` drops the connection before the route runs, `reply` after it has committed. */
  drop: z.enum(['request', 'reply']).optional(),
});
type Fault = z.infer<typeof faultSchema>;

export interface Faults {
  attach(server: FastifyInstance): void;
  add(fault: Fault): void;
  clear(): void;
}

const routeKey = (route: string) => route.replace(` ${API_PREFIX}/`, ' /').replace(/:\w+|\{\w+\}/g, '{}');

function usualRefusal(status: number): Refusal {
  if (status === 401) return signInNeeded();
  if (status === 409) return new Refusal(status, 'full', { ja: '定員に達しました', en: 'Full' });
  if (status === 503) return overloaded();
  return new Refusal(status, 'forced', { ja: 'エラーが発生しました', en: 'Something went wrong' });
}

function forcedRefusal(status: number, { code, message, retryAfterSec }: Fault): Refusal {
  const usual = usualRefusal(status);
  const messages = message ? { ja: message, en: message } : usual.messages;
  return new Refusal(status, code ?? usual.code, messages, { retryAfterSec });
}

export function createFaults(): Faults {
  const knownRoutes = new Set([EVERY_ROUTE]);
  const losingReply = new WeakSet<FastifyRequest>();
  let waiting: { key: string; left: number; fault: Fault }[] = [];

  function takeFault({ method, routeOptions: { url = '/*' } }: FastifyRequest): Fault | undefined {
    if (url === '/*' || url.startsWith('/__control/') || method === 'OPTIONS') return undefined;
    const keys = [EVERY_ROUTE, routeKey(`${method} ${url}`)];
    const next = waiting.find(({ key, left }) => left > 0 && keys.includes(key));
    if (next) next.left -= 1;
    return next?.fault;
  }

  return {
    attach(server) {
      server.addHook('onRoute', ({ method, url }) => {
        for (const verb of [method].flat()) knownRoutes.add(routeKey(`${verb} ${url}`));
      });
      server.addHook('onRequest', async (request, reply) => {
        const fault = takeFault(request);
        if (!fault) return;
        if (fault.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
        if (fault.drop === 'reply') losingReply.add(request);
        if (fault.drop === 'request') {
          reply.hijack();
          request.socket.destroy();
        } else if (fault.status) {
          // This hook runs ahead of the API's own CORS hook.
          reply.header('access-control-allow-origin', '*');
          throw forcedRefusal(fault.status, fault);
        }
      });
      server.addHook('onSend', (request, _reply, _payload, done) => {
        if (losingReply.has(request)) request.socket.destroy();
        done();
      });
    },
    add(fault) {
      const key = routeKey(fault.route);
      if (!knownRoutes.has(key)) {
        throw invalidInput('route', {
          ja: `${fault.route} というルートはありません`,
          en: `No route is ${fault.route}`,
        });
      }
      waiting.push({ key, fault, left: fault.count === 'always' ? Infinity : fault.count });
    },
    clear() {
      waiting = [];
    },
  };
}
