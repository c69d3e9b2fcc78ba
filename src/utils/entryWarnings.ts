import { clash } from '@domain/clashes';
import { clashingEntries, entryStatusAt, isLive, paymentDeadlineFor } from '@domain/entryRules';
import type { Entry, EntryListing } from '@domain/schemas/entry';
import type { Round } from '@domain/schemas/round';
import { epochMs, type Instant } from '@domain/time';
import type { EntryOffer } from './entryOffer';
import { awaitsPayment, isFor, targetOf, type EntryTarget } from './entryTarget';
import { isEnteredByMark, markedDay, type MarkedClip } from './markedClips';

/** An entry that has been made, or is about to be. */
export interface Plan {
  target: EntryTarget;
  listing: Pick<EntryListing, 'date' | 'endDate'>;
  /** Of the draw that it waits for. */
  resultAt?: Instant | null;
  paymentDeadline?: Instant | null;
}

const awaitedResult = ({ status, round, listing }: Entry) =>
  status === 'applied' && listing.disruption !== 'cancelled' ? round?.resultAt : null;

export const planOf = (entry: Entry, now: number): Plan | null =>
  isLive(entryStatusAt(entry, now)) && entry.listing.disruption !== 'cancelled'
    ? {
        target: targetOf(entry),
        listing: entry.listing,
        resultAt: awaitedResult(entry),
        paymentDeadline: awaitsPayment(entry, now) ? entry.paymentDeadline : null,
      }
    : null;

export function planOfEntering(offer: EntryOffer, round: Round | null | undefined, now: number): Plan {
  const { target, listing, race } = offer;
  if (round?.method === 'lottery') return { target, listing, resultAt: round.resultAt };
  const paysInAdvance = offer.feeYen !== 0 && !offer.paysAtVenue && !offer.isFull;
  const enteredAt = Math.max(now, epochMs(round?.opensAt ?? now));
  return {
    target,
    listing,
    paymentDeadline: paysInAdvance ? paymentDeadlineFor(listing, enteredAt, race?.daysToPay) : null,
  };
}

const isBefore = (first: Instant | null | undefined, second: Instant | null | undefined) =>
  epochMs(first ?? NaN) < epochMs(second ?? NaN);

/** The member's other entries that bear on a plan. Paying before a result means deciding without knowing it. */
export function warningsFor(plan: Plan, entries: readonly Entry[], now: number) {
  const others = entries.filter((entry) => !isFor(entry, plan.target));
  return {
    clashes: clashingEntries(others, plan.listing, now),
    dueBeforeResult: others.filter(
      (other) => awaitsPayment(other, now) && isBefore(other.paymentDeadline, plan.resultAt),
    ),
    drawnAfterPayment: others.filter((other) => isBefore(plan.paymentDeadline, awaitedResult(other))),
  };
}

/** The races entered somewhere else that clash with a plan. */
export const clashingClips = (plan: Plan, clips: readonly MarkedClip[]): MarkedClip[] =>
  clips.filter(
    (clip) =>
      clip.race.id !== plan.target.raceId &&
      isEnteredByMark(clip) &&
      clash({ date: markedDay(clip) }, plan.listing),
  );

export type WarningKind = keyof ReturnType<typeof warningsFor>;
