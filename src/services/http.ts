import { BACKEND_ORIGIN, REQUEST_TIMEOUT_MS } from '@/config/backend';
import { CallError } from '@/types/callError';
import { parseJson } from './deviceStorage';
import { asProofOfConnection } from './network';
import { noteServerTime } from './serverClock';

interface HttpRequest {
  method: string;
  headers?: Record<string, string>;
  body?: string;
  onHeaders?: (replyHeaders: Headers) => void;
}

function refusalOf(response: Response, text: string): CallError {
  const body: Record<string, unknown> = Object(parseJson(text));
  const textOf = (value: unknown) => (typeof value === 'string' ? value : undefined);
  const retryAfterSec = Number(response.headers.get('retry-after'));
  return new CallError('refusal', {
    status: response.status,
    // The token routes follow OAuth, which calls it `error`.
    code: textOf(body.code) ?? textOf(body.error),
    message: textOf(body.code) && textOf(body.message),
    field: textOf(body.field),
    retryAfterMs: retryAfterSec > 0 ? retryAfterSec * 1000 : undefined,
  });
}

async function exchange(path: string, { onHeaders, ...request }: HttpRequest, signal: AbortSignal) {
  const sentAt = Date.now();
  // A reply taken from the HTTP cache unchecked would carry an old time. A phone's fetch ignores `cache`, and goes
  // by the backend's Cache-Control.
  const response = await fetch(BACKEND_ORIGIN + path, {
    ...request,
    signal,
    cache: 'no-cache',
    credentials: 'omit',
  });
  const stamp = Number(response.headers.get('x-server-time'));
  if (stamp > 0) noteServerTime(stamp, sentAt, Date.now());
  onHeaders?.(response.headers);
  return { response, text: await response.text() };
}

/** One request to the backend. Resolves to the body of a successful reply; rejects only with a CallError. */
export async function askBackend(path: string, request: HttpRequest): Promise<string> {
  const abort = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Raced rather than left to the signal, because on a phone reading a body can hang past an abort.
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new CallError('timeout'));
      abort.abort();
    }, REQUEST_TIMEOUT_MS);
  });

  const reply = Promise.race([deadline, exchange(path, request, abort.signal)]);
  const { response, text } = await asProofOfConnection(reply)
    .catch((error: unknown) => {
      throw error instanceof CallError ? error : new CallError('offline');
    })
    .finally(() => clearTimeout(timer));

  if (!response.ok) throw refusalOf(response, text);
  return text;
}

/** A success that is not JSON came from something in between, such as a hotel's sign-in page. */
export function jsonOf<Reply>(text: string): Reply {
  const reply = parseJson(text);
  if (text !== '' && reply === undefined) throw new CallError('offline');
  return reply as Reply;
}
