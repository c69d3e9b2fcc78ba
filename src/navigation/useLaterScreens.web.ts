import { use } from 'react';
import { SERVICE_WORKER_PATH } from '@domain/serverPaths';

type LaterScreens = typeof import('./laterScreens');

let screens: LaterScreens | undefined;
let download: Promise<LaterScreens> | undefined;

const downloaded = () => (download ??= import('./laterScreens').then((loaded) => (screens = loaded)));

export const useLaterScreens = (): LaterScreens => screens ?? use(downloaded());

/** Fetches them once Home is up, so that they open at once, and then has the browser keep the app for use offline. */
export function prefetchLaterScreens(): void {
  setTimeout(async () => {
    await downloaded().catch(() => (download = undefined));
    // Only a build has the worker, and only a secure page may use one. The app runs the same without it.
    if (!__DEV__) await navigator.serviceWorker?.register(SERVICE_WORKER_PATH).catch(() => undefined);
  }, 300);
}
