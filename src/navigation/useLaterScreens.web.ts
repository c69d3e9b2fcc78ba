import { use } from 'react';
import { create } from 'zustand';
import { SERVICE_WORKER_PATH } from '@domain/serverPaths';

type LaterScreens = typeof import('./laterScreens');

const useArrival = create<{ screens?: LaterScreens }>(() => ({}));
let download: Promise<LaterScreens> | undefined;

const downloaded = () =>
  (download ??= import('./laterScreens').then((screens) => {
    useArrival.setState({ screens });
    return screens;
  }));

export const useLaterScreens = (): LaterScreens => useArrival.getState().screens ?? use(downloaded());

/** Undefined until they are there. It does not ask for them. */
export const useArrivedScreens = (): LaterScreens | undefined => useArrival().screens;

/** Fetches them once Home is up, so that they open at once, and then has the browser keep the app for use offline. */
export function prefetchLaterScreens(): void {
  setTimeout(async () => {
    await downloaded().catch(() => (download = undefined));
    // Only a build has the worker, and only a secure page may use one. The app runs the same without it.
    if (!__DEV__) await navigator.serviceWorker?.register(SERVICE_WORKER_PATH).catch(() => undefined);
  }, 300);
}
