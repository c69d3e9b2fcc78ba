/**
 * Why a call failed. `refusal` is any answer with an error status. `dropped` is a reply for a member who has
 * signed out since; nobody is waiting for it, so it needs no message. `unconfirmed` is a change that was sent and
 * may have been made: neither its reply nor a look afterwards came through.
 */
type CallErrorKind = 'offline' | 'timeout' | 'refusal' | 'dropped' | 'unconfirmed';

interface RefusalFacts {
  status: number;
  code: string;
  /** Empty unless the backend wrote it, so a proxy's error page is never shown. */
  message: string;
  field: string;
  retryAfterMs: number;
}

export class CallError extends Error {
  override readonly name = 'CallError';
  readonly kind: CallErrorKind;
  readonly status?: number;
  readonly code?: string;
  readonly field?: string;
  readonly retryAfterMs?: number;

  constructor(kind: CallErrorKind, refusal: Partial<RefusalFacts> = {}) {
    super(refusal.message ?? '');
    this.kind = kind;
    this.status = refusal.status;
    this.code = refusal.code;
    this.field = refusal.field;
    this.retryAfterMs = refusal.retryAfterMs;
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): error is CallError =>
  error instanceof CallError && statuses.some((status) => status === error.status);

/**
 * The backend has decided: sending the same request again would get the same answer. An error page without a code
 * came from something in between, such as a hotel's proxy.
 */
export const isDefiniteRefusal = (error: unknown): boolean =>
  error instanceof CallError &&
  !!error.code &&
  (error.status ?? 500) < 500 &&
  !hasStatus(error, 401, 408, 429);

/** No verdict came, and the same request may well get one later. */
export const isPassingFailure = (error: unknown): error is CallError =>
  error instanceof CallError && error.kind !== 'dropped' && !isDefiniteRefusal(error) && error.status !== 401;
