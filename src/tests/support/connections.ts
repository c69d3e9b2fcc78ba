import { device } from './device';

let line = new AbortController();

/** The app's `fetch`: a real one, which notes each request and fails while the device is offline. */
export async function fetchFromDevice(url: string, init: RequestInit = {}): Promise<Response> {
  const { pathname, search } = new URL(url);
  if (!device.isOnline) throw new TypeError('Network request failed');
  device.requests.push({
    line: `${init.method ?? 'GET'} ${pathname}${search}`,
    headers: { ...init.headers },
    body: init.body,
  });
  return host.fetch(url, { ...init, signal: AbortSignal.any([line.signal, init.signal ?? line.signal]) });
}

export function cutConnections(): void {
  line.abort();
  line = new AbortController();
}
