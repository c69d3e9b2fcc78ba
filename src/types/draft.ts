import type { Address } from '@domain/form/address';
import type { Answers } from '@domain/form/answers';
import type { RunnerDetails } from '@domain/runnerDetails';

/** The member among a draft's people. A companion goes by their id. */
export const MEMBER = 'member';

/** One entry that a form will send: a distance, and who runs it. */
export interface DraftedEntry {
  /** The same for every submission, edited or not, so that at most one becomes an entry. */
  idempotencyKey: string;
  distanceId?: string;
  roundId?: string;
  /** In running order. */
  personIds?: string[];
  /** By person. */
  answers?: Record<string, Answers>;
  teamName?: string;
  /** The wording of who may enter that was confirmed. */
  confirmedEligibility?: string;
  /** For a lottery: to wait if not drawn. */
  wantsToWait?: boolean;
  /** Set from sending until a refusal. While it is, the entry may exist. */
  sent?: 'as_shown' | 'since_edited';
}

/** What has been typed into a form. A family that runs several distances has an entry for each. */
export interface EntryDraft {
  entries: DraftedEntry[];
  /** By person. */
  details?: Record<string, Partial<RunnerDetails>>;
  address?: Partial<Address>;
  guardianConsent?: boolean;
  /** The wording that was agreed to. Terms that have changed since need a new agreement. */
  agreedTerms?: string;
  /** Saved before the opening, with a clip and its reminder. */
  isPrepared?: boolean;
}
