const NETWORK_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
/** A lost connection; no disk, memory or connection left; a shutdown; a lock or a transaction that took too long. */
const POSTGRES_CODE = /^(08...|53...|57P0.|55P03|25P03)$/;
/** `pg` gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a conn)/;

export function isDatabaseDown(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    NETWORK_CODE.test(code) ||
    POSTGRES_CODE.test(code) ||
    OUTAGE_MESSAGE.test(error.message) ||
    isDatabaseDown(error.cause)
  );
}

export const isLockTimeout = (error: unknown): boolean =>
  error instanceof Error && (('code' in error && error.code === '55P03') || isLockTimeout(error.cause));
