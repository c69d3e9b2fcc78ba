// Decides a batch of requests one after another, in memory, each seeing what those before it took.
import { hash, randomUUID } from 'node:crypto';
import { distanceBarrier, eventBarrier } from '@domain/entryBarrier';
import { entryFormProblems } from '@domain/entryForm';
import { changesEndAt, paymentDeadlineFor } from '@domain/entryRules';
import { cleanRunnerDetails } from '@domain/runnerDetails';
import type { EntryRequest } from '@domain/schemas/entry';
import { isoInstant } from '@domain/time';
import { notFound, signInNeeded, type Refusal } from '../../core/refusal';
import type { Application, DeskState, EarlierEntry, Offer } from './deskState';
import { distancePool, eventPool } from './places';
import type { EntryParts } from './readEntries';
import { newReference } from './references';
import { conflict, formRefusal, keyReused, notOpen, type NotOpenCause } from './refusals';
import { rosterOf } from './rosters';

export interface Admission extends EntryParts {
  /** The expired entry that "Enter again" cancels. */
  replaces?: string;
}
export type Verdict = Admission | { replays: string } | Refusal;

/** What the runner filled in. The flags around it may differ between a request and its retry. */
const requestHashOf = ({ raceId, distanceId, eventId, answers, runner }: EntryRequest) =>
  hash('sha256', JSON.stringify([raceId, distanceId, eventId, answers, runner]), 'base64url');

function whyNotOpen(offer: Offer, mustPay: boolean, now: number): NotOpenCause | null {
  if (offer.withdrawn) return 'withdrawn';
  const { kind, date, startTime, disruption } = offer.listing;
  const { feeYen, entryClosesAt: applicationDeadline } = offer;
  const [entryOpensAt, entryClosesAt] = [offer.entryOpensAt, offer.entryClosesAt] as (string | null)[];
  const window = { entryOpensAt: entryOpensAt ?? null, entryClosesAt: entryClosesAt ?? null, rounds: [] };
  const race = { ...offer, ...window, id: offer.rosterId, raceDate: date, disruption };
  const barrier =
    kind === 'race'
      ? distanceBarrier(race, { id: offer.poolId, feeYen, divisions: [] }, now)
      : eventBarrier({ startDate: date, startTime, applicationDeadline, feeYen, disruption }, now);
  // A window that runs into race day would give an entry that has expired as it is made.
  return barrier ?? (mustPay && now > changesEndAt(offer.listing) ? 'closed' : null);
}

/** An offer with what is the same for everybody who enters it at `now`. */
function offerAt(offer: Offer, now: number) {
  const mustPay = offer.feeYen !== 0 && !offer.paysAtVenue;
  const paymentDeadline = mustPay ? isoInstant(paymentDeadlineFor(offer.listing, now)) : null;
  return { ...offer, paymentDeadline, closedBy: whyNotOpen(offer, mustPay, now) };
}

export function judgeBatch(batch: Application[], state: DeskState, now: number): Verdict[] {
  const createdAt = isoInstant(now);
  const offers = new Map(state.offers.map((offer) => [offer.poolId, offerAt(offer, now)]));
  const lastBibs = new Map(state.offers.map(({ rosterId, lastBib }) => [rosterId, lastBib]));
  const entriesOf = new Map(state.memberIds.map((id) => [id, [] as EarlierEntry[]]));
  for (const entry of state.earlier) entriesOf.get(entry.userId)?.push(entry);
  const termsIds = new Map<string, string>();

  function nextBib(rosterId: string): string {
    const bib = (lastBibs.get(rosterId) ?? 0) + 1;
    lastBibs.set(rosterId, bib);
    return String(bib);
  }

  function admit(
    { userId, request, language, idempotencyKey }: Application,
    offer: ReturnType<typeof offerAt>,
    feeYen: number,
  ) {
    const terms = offer.terms ?? state.operatorTerms[language];
    const termsId = termsIds.get(terms) ?? hash('sha256', terms, 'base64url');
    termsIds.set(terms, termsId);
    const mustPay = offer.paymentDeadline !== null;
    offer.held += 1;
    const stored = {
      id: randomUUID(),
      userId,
      rosterId: offer.rosterId,
      poolId: offer.poolId,
      raceId: request.raceId ?? null,
      distanceId: request.distanceId ?? null,
      eventId: request.eventId ?? null,
      status: mustPay ? ('pending_payment' as const) : ('paid' as const),
      feeYen,
      paysAtVenue: offer.paysAtVenue && feeYen > 0,
      termsId,
      paymentReference: newReference(),
      paymentDeadline: offer.paymentDeadline,
      answers: (offer.asked && request.answers) ?? {},
      runner: offer.asked?.asksRunnerDetails ? cleanRunnerDetails(request.runner) : null,
      bibNumber: offer.asked && !mustPay ? nextBib(offer.rosterId) : null,
      confirmedAt: mustPay ? null : createdAt,
      checkedInAt: null,
      idempotencyKey: idempotencyKey ?? null,
      requestHash: idempotencyKey ? requestHashOf(request) : null,
      createdAt,
    };
    return { stored, terms, listing: offer.listing, refundDueYen: 0 };
  }

  return batch.map((application): Verdict => {
    const { userId, request, idempotencyKey } = application;
    const own = entriesOf.get(userId);
    if (!own) return signInNeeded();

    const original = own.find((entry) => entry.idempotencyKey === idempotencyKey);
    if (original)
      return original.requestHash === requestHashOf(request) ? { replays: original.id } : keyReused();

    const offer = offers.get(
      request.eventId ? eventPool(request.eventId) : distancePool(request.distanceId ?? ''),
    );
    if (offer?.rosterId !== rosterOf(request)) return notFound();

    const standing = own.find(
      ({ rosterId, status }) => rosterId === offer.rosterId && status !== 'cancelled',
    );
    if (standing && standing.status !== 'expired') return conflict('already_entered');
    if (standing && !request.enterAgain) return conflict('entry_expired');

    if (offer.closedBy || offer.feeYen === null) return notOpen(offer.closedBy ?? 'no_fee');
    const [problem] = entryFormProblems(request, offer.asked, now);
    if (problem) return formRefusal(problem);
    if (offer.held >= (offer.capacity ?? Infinity)) return conflict('full');
    if ((request.shownFeeYen ?? offer.feeYen) !== offer.feeYen) return conflict('fee_changed');

    const admission = admit(application, offer, offer.feeYen);
    if (standing) standing.status = 'cancelled';
    own.push(admission.stored);
    return { ...admission, replaces: standing?.id };
  });
}
