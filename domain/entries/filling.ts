// What entering and changing an entry both do with a form.
import { readEntryForm, type EntryFormValues, type FilledForm } from '../entryForm';
import { isLive } from '../entryRules';
import { unitFee } from '../fees';
import { isSamePerson, type Person } from '../form/participants';
import type { Round } from '../schemas/round';
import type { EntryBook } from './book';
import type { EntryRecord, Participant } from './entryRecord';
import type { Pool } from './guidelines';
import { companionEntered, rejected, soldOut, type Rejection } from './rejection';
import { firstSoldOut } from './stock';

const eventForm = (amountYen: number): FilledForm => ({
  participants: [{ isMember: true, runner: null, divisionId: null, answers: {} }],
  teamName: null,
  address: null,
  guardianConsent: false,
  places: 1,
  options: [],
  charges: [{ kind: 'fee', label: null, participant: 0, amountYen }],
  totalYen: amountYen,
});

export function fillForm(
  { guidelines }: EntryBook,
  pool: Pool,
  round: Round | undefined,
  values: EntryFormValues,
) {
  const rules = pool.formRulesIn(round);
  return rules ? readEntryForm(values, rules) : eventForm(guidelines.event?.feeYen ?? 0);
}

/** A distance can be entered while some of its divisions still have no fee. */
export const lacksFee = (
  { distance }: Pool,
  round: Round | undefined,
  { participants }: FilledForm,
): boolean =>
  distance !== null &&
  participants.some(({ divisionId }) => {
    const division = distance.divisions.find(({ id }) => id === divisionId);
    return unitFee(distance, round, division) === null;
  });

export const newParticipant = (
  pool: Pool,
  filled: FilledForm['participants'][number],
  id: string,
): Participant => ({
  id,
  isMember: filled.isMember,
  runner: filled.runner,
  divisionId: filled.divisionId,
  answers: filled.answers,
  divisionLabel:
    pool.distance?.divisions.find((division) => division.id === filled.divisionId)?.label ?? null,
  bibNumber: null,
  startBlock: null,
  checkedInAt: null,
});

const isOn = ({ participants }: EntryRecord, person: Person) =>
  participants.some((each) => isSamePerson(each, person));

/** The member's entries that stand for one of these people, at any distance or, where several are allowed, at this one. */
export function entriesFor(
  book: EntryBook,
  userId: string | null,
  poolId: string,
  people: readonly Person[],
) {
  const allowsSeveral = book.guidelines.race?.allowsSeveralDistances;
  return book
    .entriesOf(userId)
    .filter(
      (entry) => (!allowsSeveral || entry.poolId === poolId) && people.some((each) => isOn(entry, each)),
    );
}

export function alreadyEntered(others: readonly EntryRecord[], people: readonly Person[]): Rejection | null {
  const position = people.findIndex((person) =>
    others.some((other) => isLive(other.status) && isOn(other, person)),
  );
  const person = people[position];
  if (!person) return null;
  return person.isMember ? rejected('already_entered') : companionEntered(position, person.runner?.name);
}

/** The field is named as the request named it: with `participants`, or without. */
export function stockRejection(
  book: EntryBook,
  entry: EntryRecord,
  givenUp: readonly EntryRecord[],
  { participants }: { participants?: unknown },
): Rejection | null {
  const choice = firstSoldOut(book, entry, givenUp);
  if (!choice) return null;
  const whose = participants ? `participants.${choice.position}.` : '';
  return soldOut(`${whose}answers.questions.${choice.questionId}`, choice.label);
}
