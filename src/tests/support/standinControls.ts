export interface TestMember {
  id: string;
  email: string;
  password: string;
  token: string;
}

export interface Fault {
  /** Such as `POST /entries`, `GET /races/{id}` or `*`. */
  route: string;
  count?: number | 'always';
  delayMs?: number;
  status?: number;
  code?: string;
  message?: string;
  retryAfterSec?: number;
  drop?: 'request' | 'reply';
}

/** The time that every test starts at, and that the fixtures are dated from: a Friday, 09:00 in Tokyo. */
export const TEST_START = '2026-05-01T00:00:00.000Z';

/** Drives a stand-in from outside the app, for jest and for Playwright. */
export function standinControls(origin: string, send: typeof fetch) {
  async function request(path: string, init: RequestInit) {
    const response = await send(origin + path, init);
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  const asJson = (body?: object, headers = {}) =>
    body
      ? { body: JSON.stringify(body), headers: { ...headers, 'content-type': 'application/json' } }
      : { headers };
  const control = (name: string, body: object = {}) =>
    request(`/__control/${name}`, { method: 'POST', ...asJson(body) });

  return {
    origin,
    reset: (options: { fixtures?: boolean; now?: string } = {}) =>
      control('reset', { now: TEST_START, ...options }),
    setClock: (now: string | number) => control('clock', { now: new Date(now).toISOString() }),
    newMember: async (): Promise<TestMember> => (await control('members', { count: 1 })).members[0],
    addListings: (listings: object) => control('listings', listings),
    pay: (entryId: string, paidAt?: string) => control('pay', { entryId, paidAt }),
    sweep: () => control('sweep'),
    fault: (fault: Fault) => control('faults', fault),
    clearFaults: () => control('clear-faults'),
    /** With `refresh: false` the refresh tokens still work. */
    expireTokens: (options: { refresh?: boolean } = {}) => control('expire-tokens', options),
    importSheet: (kind: string, name: string, body: string | Uint8Array, query = '') =>
      request(`/__control/import/${kind}?name=${encodeURIComponent(name)}${query}`, {
        method: 'POST',
        headers: { 'content-type': 'application/octet-stream' },
        body,
      }),
    /** Calls the API behind the app's back, to arrange or to check. */
    api: (method: string, path: string, { as, body }: { as?: TestMember; body?: object } = {}) =>
      request(`/api/v1${path}`, { method, ...asJson(body, as && { authorization: `Bearer ${as.token}` }) }),
  };
}
