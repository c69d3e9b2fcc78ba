import { use } from 'react';

type LaterScreens = typeof import('./laterScreens');

let screens: LaterScreens | undefined;
let download: Promise<LaterScreens> | undefined;

const downloaded = () => (download ??= import('./laterScreens').then((loaded) => (screens = loaded)));

export const useLaterScreens = (): LaterScreens => screens ?? use(downloaded());

/** Fetches them once Home is up, so that they open at once and also offline. */
export function prefetchLaterScreens(): void {
  setTimeout(() => downloaded().catch(() => (download = undefined)), 300);
}
