import type { Language } from '@domain/vocabulary';
import type { Runtime } from '../../db/runtime';
import type { PlannedChange } from './sheet';

export interface Progress {
  stage: 'checking' | 'saving';
  done: number;
  total: number;
}

/** The positions of a bank statement's columns, from 0. */
export interface PointedColumns {
  date: number;
  amount: number;
  payer: number[];
}

export interface ImportOptions {
  dryRun?: boolean;
  /** Imports the sound listings of a file that has errors. */
  skipInvalid?: boolean;
  /** The editor has seen and accepts what will be removed, and a length that changes under entries. */
  isConfirmed?: boolean;
  /** The rows list every distance of their race, whichever of its columns they have. */
  listsEveryPart?: boolean;
  /** The course that a GPX file belongs to. */
  courseId?: string;
  /** The race that a file of results belongs to. */
  raceId?: string;
  /** The lottery that a list of winners belongs to. */
  roundId?: string;
  /** For a bank statement whose columns are not found by their names. */
  statementColumns?: PointedColumns;
  /** Of the report's messages. English unless told. */
  language?: Language;
  onProgress?(progress: Progress): void;
  /** Runs in the transaction that writes the changes, and not for a dry run or a refused file. */
  beforeCommit?(inTransaction: Runtime, changes: PlannedChange[]): Promise<void>;
}
