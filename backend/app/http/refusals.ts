import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalidInput, Refusal } from '../core/refusal';
import { isDatabaseDown } from '../db/outage';

const unavailable = () =>
  new Refusal(
    503,
    'unavailable',
    {
      ja: '一時的にご利用いただけません。少し待ってからお試しください',
      en: 'The service is unavailable for a moment. Try again shortly',
    },
    { retryAfterSec: 2 },
  );

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseDown(error)) return unavailable();

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return invalidInput(field, { ja: `${field} の値が正しくありません`, en: `${field}: ${issue.message}` });
  }
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', { ja: '送信内容が大きすぎます', en: 'The request is too large' });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', {
      ja: 'リクエストを読み取れません',
      en: error.message,
    });
  }
  return new Refusal(500, 'internal', {
    ja: 'サーバーでエラーが発生しました',
    en: 'Something went wrong on our side',
  });
}

/** Reads any error as a refusal and sets the reply's status from it. The caller sends the body, as JSON or a page. */
export function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Refusal {
  const refusal = toRefusal(error);
  if (refusal !== error && refusal.status >= 500)
    request.log.error({ err: error, req: request }, 'request failed');
  if (refusal.details.retryAfterSec) reply.header('retry-after', refusal.details.retryAfterSec);
  reply.status(refusal.status);
  return refusal;
}

export function refuseAsJson(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, messages, details } = refuse(error, request, reply);
  void reply.send({ code, message: messages[request.language], field: details.field });
}
