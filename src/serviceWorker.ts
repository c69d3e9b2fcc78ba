// Lets a browser open the app without a connection. It keeps one build's page and files, and never any data.
import { isServerPath } from '@domain/serverPaths';

/** Filled in by scripts/webBuild.ts. */
declare const BUILD: { id: string; files: string[] };

// TypeScript's own types for workers cannot share a program with the DOM's.
declare const self: {
  addEventListener(
    type: 'install' | 'activate',
    listener: (event: { waitUntil(work: Promise<void>): void }) => void,
  ): void;
  addEventListener(
    type: 'fetch',
    listener: (event: { request: Request; respondWith(reply: Promise<Response>): void }) => void,
  ): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const PAGE = '/';
/** A crowded start line has a signal but no answers. */
const PATIENCE_MS = 2500;

const kept = (pathname: string) => caches.match(pathname, { cacheName: BUILD.id, ignoreVary: true });

/** All or nothing, so the kept page always has its files. */
async function keepBuild(): Promise<void> {
  await (await caches.open(BUILD.id)).addAll([PAGE, ...BUILD.files]);
  await self.skipWaiting();
}

async function dropOtherBuilds(): Promise<void> {
  const others = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(others.map((id) => caches.delete(id)));
  await self.clients.claim();
}

async function newestPage(request: Request): Promise<Response> {
  const asking = fetch(request);
  const reply = await Promise.race([
    asking.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  const isUnanswered = !reply || reply.status >= 400;
  return (isUnanswered && (await kept(PAGE))) || asking;
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin || isServerPath(pathname)) return;
  if (BUILD.files.includes(pathname))
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  else if (request.mode === 'navigate') event.respondWith(newestPage(request));
});
