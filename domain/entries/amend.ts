// Changing an entry. It is judged whole, as a new form would be, and a refusal leaves it as it was.
import { entryFormProblems, type EntryFormValues, type FilledForm } from '../entryForm';
import { isLive } from '../entryRules';
import { chargesAfterChange, totalOf } from '../form/charges';
import { isSamePerson, type TypedParticipant } from '../form/participants';
import { roundAfterMove } from '../roundAfterMove';
import type { EntryPatch } from '../schemas/entry';
import type { Round } from '../schemas/round';
import { isSameValue } from '../sameValue';
import { isoInstant } from '../time';
import { dueYen, refundDueYen } from './balance';
import type { EntryBook } from './book';
import { couldEverFit, hasRoomFor } from './capacity';
import {
  distancePool,
  hasCheckedIn,
  holdsPlace,
  participantId,
  type EntryRecord,
  type Participant,
} from './entryRecord';
import { alreadyEntered, entriesFor, fillForm, lacksFee, newParticipant, stockRejection } from './filling';
import { findPool, findRound, type Pool } from './guidelines';
import { invalid, notOpen, pastChangeDeadline, rejected, Rejection } from './rejection';
import { awaitPayment, confirm, deadlineFor, joinQueue } from './steps';

type Typed = TypedParticipant & { id?: string };

/** A participant who is sent without details or answers keeps those that they have; `runner` and `answers` patch one. */
function patchedParticipants({ participants }: EntryRecord, patch: EntryPatch): Typed[] {
  const merged = (stored: Participant | undefined, { runner, answers, ...rest }: Typed): Typed => ({
    ...stored,
    ...rest,
    runner: { ...stored?.runner, ...runner },
    answers: {
      ...stored?.answers,
      ...answers,
      questions: { ...stored?.answers.questions, ...answers?.questions },
    },
  });
  const unclaimed = new Set(participants);
  function counterpart(typed: Typed) {
    const found = [...unclaimed].find((each) =>
      typed.id ? each.id === typed.id : isSamePerson(each, typed),
    );
    if (found) unclaimed.delete(found);
    return found;
  }
  if (patch.participants) {
    return patch.participants.map((typed) => {
      const stored = counterpart(typed);
      const whole = { ...typed, id: stored?.id };
      return typed.answers ? { ...merged(stored, whole), answers: typed.answers } : merged(stored, whole);
    });
  }
  const patched = participants.find(({ isMember }) => isMember) ?? participants[0];
  return participants.map((each) =>
    each === patched ? merged(each, { runner: patch.runner, answers: patch.answers }) : each,
  );
}

function roundAfter(book: EntryBook, entry: EntryRecord, pool: Pool): Round | undefined | Rejection {
  if (pool.id === entry.poolId) return findRound(pool, entry.roundId);
  if (book.guidelines.withdrawn) return notOpen('withdrawn');
  const isBarred = (round: Round) => pool.barrierIn(round, book.now) !== null;
  return roundAfterMove(entry, pool.rounds, isBarred, book.now) ?? notOpen('closed');
}

function refilled(entry: EntryRecord, pool: Pool, form: FilledForm, typed: Typed[]): EntryRecord {
  const isMoved = pool.id !== entry.poolId;
  const charges = chargesAfterChange(form.charges, entry.charges, isMoved);
  const participants = form.participants.map((filled, position) => {
    const stored = entry.participants.find(({ id }) => id === typed[position]?.id);
    const fresh = newParticipant(pool, filled, stored?.id ?? participantId(entry, position));
    const { bibNumber, startBlock } = stored && !isMoved ? stored : fresh;
    return { ...fresh, bibNumber, startBlock, checkedInAt: stored?.checkedInAt ?? null };
  });
  const { places, options, teamName, address, guardianConsent } = form;
  return {
    ...entry,
    poolId: pool.id,
    distanceId: pool.distance?.id ?? null,
    participants,
    places,
    options,
    teamName,
    address,
    guardianConsent,
    charges,
    feeYen: totalOf(charges),
  };
}

function lackOfRoom(book: EntryBook, before: EntryRecord, after: EntryRecord): Rejection | null {
  if (after.poolId === before.poolId && after.places === before.places) return null;
  if (before.releasedAt !== null || before.takesOverIds.length > 0) return rejected('being_handed_on');
  const fits = holdsPlace(before) ? hasRoomFor(book, after, [before]) : couldEverFit(book.guidelines, after);
  return fits ? null : rejected('full');
}

function settle(book: EntryBook, before: EntryRecord, after: EntryRecord): EntryRecord {
  const notice = { kind: 'changed', dueYen: dueYen(after), refundDueYen: refundDueYen(after) } as const;
  if (after.status === 'pending_payment' && notice.dueYen === 0) return confirm(book, after, notice);
  // Nobody may pass others by waiting for one thing and then asking for another.
  if (after.status === 'waitlisted' && (after.poolId !== before.poolId || after.places > before.places))
    return joinQueue(book, after, notice);
  const owesMore = after.status === 'paid' && notice.dueYen > dueYen(before);
  // A free place must not become a dear one that is confirmed with nothing paid.
  if (owesMore && after.paidYen === 0 && after.releasedAt === null)
    return awaitPayment(book, after, deadlineFor(book, after), notice);
  const paymentDeadline = owesMore ? isoInstant(deadlineFor(book, after)) : after.paymentDeadline;
  return book.record({ ...after, paymentDeadline }, notice);
}

/** An editor is bound by capacity and stock, but by no deadline. The member's entries in the book must be at hand. */
export function amend(
  book: EntryBook,
  entry: EntryRecord,
  patch: EntryPatch,
  { asEditor = false } = {},
): EntryRecord | Rejection {
  const { guidelines, now } = book;
  if (!isLive(entry.status) || guidelines.disruption === 'cancelled') return rejected('cannot_change');
  if (!asEditor && now > guidelines.changeDeadline) return pastChangeDeadline();
  if (!asEditor && hasCheckedIn(entry)) return rejected('checked_in');
  const pool = findPool(guidelines, patch.distanceId ? distancePool(patch.distanceId) : entry.poolId);
  if (!pool) return rejected('not_found');
  if (!guidelines.race) return entry;
  const round = roundAfter(book, entry, pool);
  if (round instanceof Rejection) return round;

  const typed = patchedParticipants(entry, patch);
  const isAlone = !patch.participants && typed.length === 1 && typed[0]?.isMember;
  const values: EntryFormValues = {
    ...(isAlone ? typed[0] : { participants: typed }),
    teamName: patch.teamName ?? entry.teamName,
    address: { ...entry.address, ...patch.address },
    guardianConsent: patch.guardianConsent ?? entry.guardianConsent,
    meetsEligibility: true,
    agreedToTerms: true,
  };
  const [problem] = entryFormProblems(values, pool.formRulesIn(round), now);
  if (problem) return invalid(problem);
  const form = fillForm(book, pool, round, values);
  if (pool.id !== entry.poolId && lacksFee(pool, round, form)) return notOpen('no_fee');

  const after = { ...refilled(entry, pool, form, typed), roundId: round?.id ?? entry.roundId };
  const others = entriesFor(book, entry.userId, pool.id, typed).filter(({ id }) => id !== entry.id);
  const rejection =
    alreadyEntered(others, typed) ??
    (others.some(({ endReason }) => endReason === 'unpaid') ? rejected('entry_expired') : null) ??
    lackOfRoom(book, entry, after) ??
    (holdsPlace(entry) ? stockRejection(book, after, [entry], values) : null);
  if (rejection) return rejection;
  if ((patch.shownFeeYen ?? after.feeYen) !== after.feeYen) return rejected('fee_changed');
  // So that a retry of a change tells nobody a second time.
  return isSameValue(after, entry) ? entry : settle(book, entry, after);
}
