// Freed and released places go to those who wait, in their order.
import { changesEndAt, isEntered } from '../entryRules';
import { epochMs, HOUR_MS, isoInstant } from '../time';
import type { EntryBook } from './book';
import { canPassBetween, freePlaces } from './capacity';
import { isOnOffer } from './counts';
import type { EntryRecord } from './entryRecord';
import { poolOf } from './guidelines';
import { rejected, type Rejection } from './rejection';
import { takePlace } from './steps';
import { withoutSoldOut } from './stock';

const OFFER_MS = 24 * HOUR_MS;

/** The queues that can be served now, each with the most places that it can get. */
export function queuesToServe(book: Pick<EntryBook, 'guidelines' | 'counts' | 'now'>) {
  const { guidelines, counts, now } = book;
  if (guidelines.disruption === 'cancelled' || now > guidelines.changeDeadline) return [];
  return counts.places
    .filter(({ waiting }) => waiting > 0)
    .map(({ poolId, roundId, waiting }) => {
      const pool = poolOf(guidelines, { poolId });
      const free = freePlaces(book, pool, roundId);
      const released = counts
        .inPool(poolId)
        .filter((count) => canPassBetween(book, pool, count.roundId, roundId))
        .reduce((total, count) => total + count.released, 0);
      return { poolId, roundId, released, places: Math.min(waiting, free + released) };
    })
    .filter(({ places }) => places > 0);
}

/** A released place leaves its round only if nobody waits for it there. */
function canLend(book: EntryBook, lender: EntryRecord, waiter: EntryRecord): boolean {
  if (!isOnOffer(lender) || lender.poolId !== waiter.poolId) return false;
  return (
    lender.roundId === waiter.roundId ||
    (book.counts.of(lender.poolId, lender.roundId).waiting === 0 &&
      canPassBetween(book, poolOf(book.guidelines, waiter), lender.roundId, waiter.roundId))
  );
}

/** Free places are used before released ones, and those in the order of their release. False if too few are left. */
function offerTo(book: EntryBook, waiter: EntryRecord, released: readonly EntryRecord[]): boolean {
  const lacking = waiter.places - freePlaces(book, poolOf(book.guidelines, waiter), waiter.roundId);
  const lenders: EntryRecord[] = [];
  let lent = 0;
  for (const { id } of released) {
    if (lent >= lacking) break;
    const lender = book.get(id);
    if (!canLend(book, lender, waiter)) continue;
    lenders.push(lender);
    lent += lender.places;
  }
  if (lent < lacking) return false;

  for (const lender of lenders) book.record({ ...lender, successorId: waiter.id });
  const until = isoInstant(Math.min(book.now + OFFER_MS, book.guidelines.changeDeadline));
  const [entry, soldOut] = withoutSoldOut(book, waiter);
  const offered: EntryRecord = {
    ...entry,
    status: 'offered',
    heldUntil: until,
    takesOverIds: lenders.map(({ id }) => id),
    borrowedPlaces: Math.min(waiter.places, lent),
  };
  book.record(offered, { kind: 'offered', until, soldOut });
  return true;
}

/**
 * `queues` holds the head of each queue, in order. A freed place goes first to the round that it came from; any
 * other to whoever has waited longest. Nobody passes a group that needs more places than are free yet.
 */
export function offerPlaces(
  book: EntryBook,
  queues: EntryRecord[][],
  released: readonly EntryRecord[],
): void {
  const byRelease = [...released].sort((a, b) => epochMs(a.releasedAt ?? 0) - epochMs(b.releasedAt ?? 0));
  const lines = queues.map((waiters) => ({ waiters, next: 0, isStuck: false }));
  for (;;) {
    const [first] = lines
      .filter(({ isStuck }) => !isStuck)
      .flatMap((line) => line.waiters.slice(line.next, line.next + 1).map((waiter) => ({ line, waiter })))
      .sort(
        ({ waiter: a }, { waiter: b }) =>
          Number(book.hasFreedPlaces(b)) - Number(book.hasFreedPlaces(a)) ||
          (a.queueNumber ?? 0) - (b.queueNumber ?? 0),
      );
    if (!first) return;
    first.line.isStuck = !offerTo(book, first.waiter, byRelease);
    if (first.line.isStuck) continue;
    first.line.next += 1;
    // Once a queue is empty, what is released in its round can reach the others.
    for (const line of lines) line.isStuck = false;
  }
}

/** Accepting twice is the same as once, so a retry is safe. */
export function accept(book: EntryBook, entry: EntryRecord): EntryRecord | Rejection {
  const isAccepted = entry.queueNumber !== null && isEntered(entry.status);
  if (isAccepted) return entry;
  const { guidelines, now } = book;
  const isOver =
    guidelines.disruption === 'cancelled' || now > changesEndAt(poolOf(guidelines, entry).listing);
  return entry.status !== 'offered' || isOver
    ? rejected('no_offer')
    : takePlace(book, entry, { kind: 'entered' });
}
