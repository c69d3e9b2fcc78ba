import type { Runtime } from '../../db/runtime';

export type EntryDesk = object;

export const createEntryDesk = (_runtime: Runtime): EntryDesk => ({});
