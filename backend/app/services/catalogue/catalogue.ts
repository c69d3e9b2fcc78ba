import type { Runtime } from '../../db/runtime';

export interface Catalogue {
  /** Resolves once this process has taken in every change committed so far. */
  refresh(): Promise<void>;
}

export const createCatalogue = (_runtime: Runtime): Catalogue => ({ refresh: async () => undefined });
