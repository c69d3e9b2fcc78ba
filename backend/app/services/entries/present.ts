import { dueYen, refundDueYen } from '@domain/entries/balance';
import type { EntryBook } from '@domain/entries/book';
import { freePlaces } from '@domain/entries/capacity';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { entryAt } from '@domain/entries/expire';
import { findRound, poolOf, type Pool } from '@domain/entries/guidelines';
import { roundNameIn } from '@domain/rounds';
import type { Entry } from '@domain/schemas/entry';
import { isoInstant } from '@domain/time';
import { townInEnglish } from '../places/placing';

function roundOf({ guidelines }: EntryBook, { roundId }: EntryRecord): Entry['round'] {
  const round = guidelines.race && findRound(guidelines, roundId);
  return round
    ? { label: roundNameIn(guidelines, round), method: round.method, resultAt: round.resultAt }
    : null;
}

function oddsOf(book: EntryBook, pool: Pool, { roundId }: EntryRecord): Entry['odds'] {
  const places = freePlaces(book, pool, roundId);
  return {
    applied: book.counts.of(pool.id, roundId).applied,
    places: Number.isFinite(places) ? places : null,
  };
}

/** What is not on the entry's own row. */
type LookedUp = Pick<Entry, 'waitingPosition' | 'hasRefundAccount'>;

const OF_NEW_ENTRY: LookedUp = { waitingPosition: null, hasRefundAccount: false };

/** An entry as the API shows it at the book's instant. */
export function toEntry(
  book: EntryBook,
  stored: EntryRecord,
  terms: string,
  { waitingPosition, hasRefundAccount }: LookedUp = OF_NEW_ENTRY,
): Entry {
  const entry = entryAt(stored, book.now);
  const pool = poolOf(book.guidelines, entry);
  const [first] = entry.participants;
  return {
    id: entry.id,
    userId: entry.userId,
    raceId: entry.raceId,
    distanceId: entry.distanceId,
    eventId: entry.eventId,
    roundId: entry.raceId === null ? null : entry.roundId,
    round: roundOf(book, entry),
    status: entry.status,
    endReason: entry.endReason,
    createdAt: entry.createdAt,
    idempotencyKey: entry.idempotencyKey,
    history: entry.history,
    terms,
    listing: { townEn: townInEnglish(pool.listing), ...pool.listing },
    participants: entry.participants,
    answers: first?.answers ?? {},
    bibNumber: first?.bibNumber ?? null,
    hasPass: entry.status === 'paid' && entry.raceId !== null,
    teamName: entry.teamName,
    address: entry.address,
    guardianConsent: entry.guardianConsent,
    feeYen: entry.feeYen,
    charges: entry.charges,
    paidYen: entry.paidYen,
    dueYen: dueYen(entry),
    refundDueYen: refundDueYen(entry),
    repaidYen: entry.repaidYen,
    refundDeadline: book.guidelines.refundDeadline,
    hasRefundAccount,
    paysAtVenue: entry.paysAtVenue,
    paymentReference: entry.paymentReference,
    paymentDeadline: entry.paymentDeadline,
    heldUntil: entry.heldUntil,
    applicationNumber: entry.applicationNumber,
    odds: entry.status === 'applied' ? oddsOf(book, pool, entry) : null,
    wantsToWait: entry.wantsToWait,
    waitingPosition,
    offerExpiresAt: entry.status === 'offered' ? entry.heldUntil : null,
    releasedAt: entry.releasedAt,
    hasWaitingList: book.guidelines.hasWaitingList,
    changeDeadline: isoInstant(book.guidelines.changeDeadline),
  };
}
