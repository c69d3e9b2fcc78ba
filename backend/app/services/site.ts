import { systemClock, type Clock } from '../core/clock';
import type { Mailer } from '../core/mail';
import type { Settings } from '../core/settings';
import { openRuntime, type Runtime } from '../db/runtime';
import { createBuiltInPortal, type Portal } from '../portal/portal';
import { createCatalogue, type Catalogue } from './catalogue/catalogue';
import { createEntryQueue, type EntryQueue } from './entries/entryQueue';

/** One running site: what services, routes and commands work on. */
export interface Site extends Runtime {
  portal: Portal;
  catalogue: Catalogue;
  entryQueue: EntryQueue;
}

export async function openSite(
  settings: Settings,
  clock: Clock = systemClock,
  mailer?: Mailer,
): Promise<Site> {
  const runtime = await openRuntime(settings, clock, mailer);
  return {
    ...runtime,
    portal: createBuiltInPortal(runtime),
    catalogue: createCatalogue(runtime),
    entryQueue: createEntryQueue(runtime),
  };
}
