/** Addresses that the backend answers itself. The web app neither shows a screen for them nor keeps them. */
export const isServerPath = (pathname: string): boolean =>
  /^\/(api|portal|office|healthz)(\/|$)/.test(pathname);

/** At the root, so that it covers every screen. */
export const SERVICE_WORKER_PATH = '/service-worker.js';
