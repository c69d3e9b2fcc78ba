import type { Bilingual } from '@domain/vocabulary';
import type { JobName } from './jobs';

export interface JobRequest {
  name: JobName;
  input: unknown[];
}

/** Any number of pieces, then one of the others. */
export type JobReply =
  | { type: 'piece'; piece: unknown }
  | { type: 'done' }
  | { type: 'fault'; messages: Bilingual; row: number | null }
  | { type: 'error'; error: unknown };
