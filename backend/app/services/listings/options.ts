import type { Language } from '@domain/vocabulary';
import type { Runtime } from '../../db/runtime';
import type { PlannedChange } from './sheet';
import type { Progress } from './report';

export interface ImportOptions {
  dryRun?: boolean;
  /** Imports the sound listings of a file that has errors. */
  skipInvalid?: boolean;
  /** The course that a GPX file belongs to. */
  courseId?: string;
  /** Of the report's messages. English unless told. */
  language?: Language;
  onProgress?(progress: Progress): void;
  /** Runs in the transaction that writes the changes, and not for a dry run or a refused file. */
  beforeCommit?(inTransaction: Runtime, changes: PlannedChange[]): Promise<void>;
}
