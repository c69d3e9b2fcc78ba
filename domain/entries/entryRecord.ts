import type { FilledForm } from '../entryForm';
import type { ChargeLine } from '../form/charges';
import type { NoticeKind } from '../notices/notice';
import type { EntryStatus } from '../vocabulary';

export const END_REASONS = [
  'cancelled',
  'entered_again',
  'handed_on',
  'called_off',
  'unpaid',
  'offer_lapsed',
  'not_drawn',
  'waiting_ended',
] as const;
export type EndReason = (typeof END_REASONS)[number];

export type Participant = FilledForm['participants'][number] & {
  /** What a pass names. */
  id: string;
  divisionLabel: string | null;
  bibNumber: string | null;
  /** Set only by an editor. */
  startBlock: string | null;
  checkedInAt: string | null;
};

export interface HistoryLine {
  at: string;
  kind: NoticeKind;
}

/** An entry for a race distance or an application for an event, as it is stored. */
export interface EntryRecord {
  id: string;
  /** Null once the account is deleted. */
  userId: string | null;
  bookId: string;
  poolId: string;
  raceId: string | null;
  distanceId: string | null;
  eventId: string | null;
  roundId: string;
  /** It lags behind the clock until the book is next opened: show it through `entryStatusAt`. */
  status: EntryStatus;
  endReason: EndReason | null;

  /** One for a party, else one a head. */
  places: number;
  participants: Participant[];
  options: FilledForm['options'];
  teamName: string | null;
  address: FilledForm['address'];
  guardianConsent: boolean;
  termsId: string;

  charges: ChargeLine[];
  feeYen: number;
  /** The part of the fee that is no longer asked, because the entry has ended. */
  waivedYen: number;
  paidYen: number;
  repaidYen: number;
  paysAtVenue: boolean;
  paymentReference: string;
  paymentDeadline: string | null;
  /** How long a place that is not paid for is kept. Null once it is paid for or given up. */
  heldUntil: string | null;
  /** Just after this the clock changes the entry. */
  dueAt: string | null;

  applicationNumber: number | null;
  wantsToWait: boolean;
  /** Those who wait are served lowest first. */
  queueNumber: number | null;
  releasedAt: string | null;
  /** On a released entry: the one that its place is offered to. */
  successorId: string | null;
  /** On that successor: the released entries, and how many of its places they still hold for it. */
  takesOverIds: string[];
  borrowedPlaces: number;

  /** When it became paid, which is when its passes were issued. */
  confirmedAt: string | null;
  history: HistoryLine[];
  idempotencyKey: string | null;
  /** Tells a retry from another request under the same key. */
  requestHash: string | null;
  createdAt: string;
}

export const bookIdOf = ({ raceId, eventId }: { raceId?: string | null; eventId?: string | null }): string =>
  eventId ? `event:${eventId}` : `race:${raceId}`;

/** A pool is the places of one distance or one event. */
export const distancePool = (distanceId: string) => `distance:${distanceId}`;
export const eventPool = (eventId: string) => `event:${eventId}`;

/** The first participant goes by the entry's id. No id is used twice, so a replaced runner's pass stays void. */
export const participantId = (entry: Pick<EntryRecord, 'id' | 'history'>, position: number): string =>
  entry.history.length === 0 && position === 0 ? entry.id : `${entry.id}~${entry.history.length}-${position}`;

export const entryIdOf = (participant: string): string => participant.replace(/~.*/s, '');

export const holdsPlace = ({ status, heldUntil }: Pick<EntryRecord, 'status' | 'heldUntil'>): boolean =>
  status === 'paid' || heldUntil !== null;

export const hasCheckedIn = ({
  participants,
}: {
  participants: Pick<Participant, 'checkedInAt'>[];
}): boolean => participants.some(({ checkedInAt }) => checkedInAt !== null);

/** The entries that must be at hand to decide anything about this one. */
export const linkedIds = ({ successorId, takesOverIds }: EntryRecord): string[] =>
  successorId === null ? takesOverIds : [successorId, ...takesOverIds];
