import { entryFormProblems, type FilledForm } from '../entryForm';
import { changesEndAt } from '../entryRules';
import { participantsOf } from '../form/participants';
import { changeSinceShown } from '../form/shown';
import type { EntryRequest } from '../schemas/entry';
import type { Round } from '../schemas/round';
import type { EntryBook } from './book';
import { couldEverFit, hasRoomFor } from './capacity';
import { distancePool, eventPool, holdsPlace, participantId, type EntryRecord } from './entryRecord';
import { alreadyEntered, entriesFor, fillForm, lacksFee, newParticipant, stockRejection } from './filling';
import { chosenRound, findPool, type Pool } from './guidelines';
import { invalid, notOpen, rejected, Rejection } from './rejection';
import { end, joinQueue, takePlace } from './steps';

/** A request, with all that is random or hashed made beforehand. */
export interface Entering extends Pick<
  EntryRecord,
  'id' | 'paymentReference' | 'idempotencyKey' | 'requestHash'
> {
  userId: string;
  request: EntryRequest;
  terms: { id: string; checksum: number };
}

function newEntry(
  book: EntryBook,
  entering: Entering,
  pool: Pool,
  round: Round,
  form: FilledForm,
): EntryRecord {
  const { bookId, race, event, hasWaitingList } = book.guidelines;
  const { id, userId, paymentReference, idempotencyKey, requestHash, request, terms } = entering;
  return {
    id,
    userId,
    bookId,
    poolId: pool.id,
    raceId: race?.id ?? null,
    distanceId: pool.distance?.id ?? null,
    eventId: event?.id ?? null,
    roundId: round.id,
    status: 'applied',
    endReason: null,
    places: form.places,
    participants: form.participants.map((filled, position) =>
      newParticipant(pool, filled, participantId({ id, history: [] }, position)),
    ),
    options: form.options,
    teamName: form.teamName,
    address: form.address,
    guardianConsent: form.guardianConsent,
    termsId: terms.id,
    charges: form.charges,
    feeYen: form.totalYen,
    waivedYen: 0,
    paidYen: 0,
    repaidYen: 0,
    paysAtVenue: event?.payment === 'at_venue' && form.totalYen > 0,
    paymentReference,
    paymentDeadline: null,
    heldUntil: null,
    dueAt: null,
    applicationNumber: null,
    wantsToWait: hasWaitingList && request.waitlist === true,
    queueNumber: null,
    releasedAt: null,
    successorId: null,
    takesOverIds: [],
    borrowedPlaces: 0,
    confirmedAt: null,
    history: [],
    idempotencyKey,
    requestHash,
    createdAt: book.instant,
  };
}

/** Money that came for an expired entry pays for the one that replaces it. */
function replace(book: EntryBook, expired: readonly EntryRecord[], entry: EntryRecord): EntryRecord {
  let paidYen = 0;
  for (const old of expired) {
    paidYen += old.paidYen - old.repaidYen;
    end(
      book,
      { ...book.get(old.id), paidYen: old.repaidYen },
      { status: 'cancelled', reason: 'entered_again' },
    );
  }
  return paidYen === 0 ? entry : { ...entry, paidYen };
}

/** A place that is kept for an expired entry stays in its round, and a released one with the runner who released it. */
function inKeptPlace(book: EntryBook, kept: EntryRecord, entry: EntryRecord): EntryRecord {
  const { roundId, takesOverIds, borrowedPlaces } = kept;
  for (const id of takesOverIds) book.record({ ...book.get(id), successorId: entry.id });
  return { ...entry, roundId, takesOverIds, borrowedPlaces: Math.min(borrowedPlaces, entry.places) };
}

function whyNotOpen({ guidelines, now }: EntryBook, pool: Pool, round: Round): Rejection | null {
  const barrier = guidelines.withdrawn ? 'withdrawn' : pool.barrierIn(round, now);
  return barrier && notOpen(barrier);
}

function whatHasChanged(
  { request, terms }: Entering,
  { listing }: Pool,
  entry: EntryRecord,
): Rejection | null {
  const change =
    request.shown && changeSinceShown(request.shown, { ...listing, termsChecksum: terms.checksum });
  if (change) return new Rejection('listing_changed', change);
  return (request.shownFeeYen ?? entry.feeYen) === entry.feeYen ? null : rejected('fee_changed');
}

/**
 * Takes a place, applies to a lottery or joins a queue. What is already true of the member is judged first, so that
 * somebody who holds a place is never told "Full" or "closed". The member's entries in the book must be at hand.
 */
export function enter(book: EntryBook, entering: Entering): EntryRecord | Rejection {
  const { guidelines, now } = book;
  const { userId, request } = entering;
  const poolId = request.eventId ? eventPool(request.eventId) : distancePool(request.distanceId ?? '');
  const pool = findPool(guidelines, poolId);
  if (!pool) return rejected('not_found');

  const people = guidelines.race ? participantsOf(request) : [{ isMember: true }];
  const earlier = entriesFor(book, userId, poolId, people);
  const duplicate = alreadyEntered(earlier, people);
  if (duplicate) return duplicate;
  const expired = earlier.filter(({ endReason }) => endReason === 'unpaid');
  if (expired.length > 0 && !request.enterAgain) return rejected('entry_expired');

  const round = chosenRound(pool, request.roundId, now);
  if (!round) return request.roundId ? rejected('not_found') : notOpen('unannounced');
  const closed = whyNotOpen(book, pool, round);
  if (closed) return closed;
  const [problem] = entryFormProblems(request, pool.formRulesIn(round), now);
  if (problem) return invalid(problem);
  const form = fillForm(book, pool, round, request);
  if (lacksFee(pool, round, form)) return notOpen('no_fee');
  const entry = newEntry(book, entering, pool, round, form);
  // A window that runs into race day would give an entry that has expired as it is made.
  const isSettledAtOnce = round.method !== 'lottery' && (entry.feeYen === 0 || entry.paysAtVenue);
  if (!isSettledAtOnce && now > changesEndAt(pool.listing)) return notOpen('closed');

  const kept = expired.find((old) => holdsPlace(old) && old.poolId === poolId && old.places >= entry.places);
  const hasRoom = hasRoomFor(book, entry, expired);
  const hasPlace = round.method !== 'lottery' && (hasRoom || kept !== undefined);
  const mayHope = round.method === 'lottery' || (entry.wantsToWait && now <= guidelines.changeDeadline);
  if (!hasPlace && !(mayHope && couldEverFit(guidelines, entry))) return rejected('full');
  const rejection =
    (hasPlace ? stockRejection(book, entry, expired, request) : null) ??
    whatHasChanged(entering, pool, entry);
  if (rejection) return rejection;

  const admitted = replace(book, expired, entry);
  if (hasPlace)
    return takePlace(book, kept && !hasRoom ? inKeptPlace(book, kept, admitted) : admitted, {
      kind: 'entered',
    });
  if (round.method !== 'lottery') return joinQueue(book, admitted, { kind: 'waitlisted' });
  const applicationNumber = (book.numbers.lastApplicationNumber += 1);
  return book.record({ ...admitted, applicationNumber }, { kind: 'applied', resultAt: round.resultAt });
}
