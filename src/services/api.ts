import { API_PATH, BACKEND_ORIGIN } from '@/config/backend';
import { currentLanguage } from '@/i18n';
import type { ApiRoute, InputOf, LastArgument, Method, ReplyOf, RouteFor } from '@/types/api';
import { CallError, hasStatus } from '@/types/callError';
import { reportFailedCall } from './crashReports';
import { accessTokenOf, currentCredentials, renewCredentials, type Credentials } from './credentials';
import { jsonOf, askBackend } from './http';

/** Any route's address, once its caller's types have been checked. */
export interface ApiAddress {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

interface CallOptions {
  headers?: Record<string, string>;
  onHeaders?: (replyHeaders: Headers) => void;
  /** For work that the runner did not ask for: a 401 then does not open Sign-in. */
  quiet?: boolean;
}

type ApiCall = ApiAddress & CallOptions & { body?: unknown };

// Anything not listed counts as a member's own, so a new route cannot outlive a sign-out by mistake.
const PUBLIC_ROUTES = /^\/(races|race-tags|places|events|courses|teams|feed|articles|picks|site)(\/|$)/;

export const isMemberRoute = (route: ApiRoute): boolean => !PUBLIC_ROUTES.test(route);

// Half of a surrogate pair, as left by cutting an emoji, makes encodeURIComponent throw.
const encode = (value: unknown) => encodeURIComponent(String(value).replace(/[\uD800-\uDFFF]/gu, ''));

export function apiPath(route: ApiRoute, { params = {}, query = {} }: ApiAddress = {}): string {
  const path = route.replace(/\{(\w+)\}/g, (_match, name: string) => encode(params[name]));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && String(value) !== '')
    .map(([name, value]) => `${encode(name)}=${encode(value)}`);
  return API_PATH + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}

/** The full address of a page or an image that the backend names by its path. */
export const backendUrl = (address: string): string =>
  address.startsWith('/') ? BACKEND_ORIGIN + address : address;

type ExpiryListener = (call: { quiet: boolean; isRead: boolean; sentAt: number }) => Promise<void>;
let expiryListener: ExpiryListener | undefined;

/** Called when the backend refuses the member's token and the portal will not renew it. */
export function onSessionExpiry(listener: ExpiryListener): void {
  expiryListener = listener;
}

async function sendAs(credentials: Credentials | undefined, method: Method, route: ApiRoute, call: ApiCall) {
  const sendWith = (token: string | undefined) =>
    askBackend(apiPath(route, call), {
      method,
      onHeaders: call.onHeaders,
      body: call.body === undefined ? undefined : JSON.stringify(call.body),
      headers: {
        'Accept-Language': currentLanguage(),
        ...(call.body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...call.headers,
      },
    });
  if (!credentials) return sendWith(undefined);

  const token = await accessTokenOf(credentials);
  return sendWith(token).catch(async (error: unknown) => {
    const mayRenew = hasStatus(error, 401) && credentials === currentCredentials();
    if (!mayRenew || !(await renewCredentials(credentials, token))) throw error;
    return sendWith(await accessTokenOf(credentials));
  });
}

/** Calls the API and resolves to the reply's text. Rejects only with a CallError. */
export async function callApiForText(method: Method, route: ApiRoute, call: ApiCall = {}): Promise<string> {
  const credentials = currentCredentials();
  // Unlike the device's clock, this cannot be set back.
  const sentAt = performance.now();
  try {
    return await sendAs(credentials, method, route, call).finally(() => {
      if (isMemberRoute(route) && credentials !== currentCredentials()) throw new CallError('dropped');
    });
  } catch (error) {
    const isStillIn = credentials && credentials === currentCredentials();
    if (isStillIn && hasStatus(error, 401)) {
      await expiryListener?.({ quiet: call.quiet ?? false, isRead: method === 'GET', sentAt });
      if (credentials !== currentCredentials()) throw new CallError('dropped');
    }
    if (error instanceof CallError) reportFailedCall(`${method} ${route}`, error);
    throw error;
  }
}

export const callApi = async <M extends Method, R extends RouteFor<M>>(
  method: M,
  route: R,
  ...[call]: LastArgument<InputOf<M, R> & CallOptions>
) => jsonOf<ReplyOf<M, R>>(await callApiForText(method, route, call as ApiCall));
