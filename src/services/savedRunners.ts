// Keeping what was typed into a form for the next one. It only spares typing, so a failure is not shown.
import { addressLine, addressProblems, cleanAddress } from '@domain/form/address';
import { companionProblems } from '@domain/form/companions';
import { isSamePerson, type TypedParticipant } from '@domain/form/participants';
import { RUNNER_FIELDS, runnerProblems, typedFields } from '@domain/runnerDetails';
import type { Entry, RunnerProfile } from '@domain/schemas/entry';
import type { Known } from '@/utils/form/prefill';
import type { ShownForm, ShownRunner } from '@/utils/form/shownForm';
import { callApi } from './api';
import { refreshRoutes } from './apiQueries';
import { saveCompanion } from './companions';
import { serverNow } from './serverClock';

type Saved = Pick<RunnerProfile, 'runner' | 'tshirtSize'>;

const runnersOf = ({ entries }: ShownForm) => entries.flatMap(({ runners }) => runners);

/** What is saved, with what the form has changed; null for nothing new. An old entry's details never replace newer ones. */
function updated(saved: Saved | undefined, { runner, answers }: ShownRunner, onEntry?: TypedParticipant) {
  const before = onEntry ?? { runner: saved?.runner, answers: { tshirtSize: saved?.tshirtSize } };
  const fields = RUNNER_FIELDS.filter(
    (field) =>
      runner[field] !== undefined && runner[field] !== (before.runner?.[field] ?? saved?.runner?.[field]),
  );
  const newSize = answers.tshirtSize === before.answers?.tshirtSize ? undefined : answers.tshirtSize;
  if (fields.length === 0 && !newSize) return null;
  return {
    runner: { ...saved?.runner, ...Object.fromEntries(fields.map((field) => [field, runner[field]])) },
    tshirtSize: newSize ?? saved?.tshirtSize ?? null,
  };
}

export function keepCompanions(form: ShownForm, { companions, entries }: Known): void {
  const people = new Map(runnersOf(form).map((person) => [person.personId, person]));
  const participants = entries.flatMap((entry) => entry.participants);
  for (const [personId, person] of people) {
    const onEntry = participants.find(({ id }) => id === personId);
    const saved = companions.find((each) => (onEntry ? isSamePerson(each, onEntry) : each.id === personId));
    // Somebody who is on an entry and not among the companions was removed, and stays so.
    const companion = !person.isMember && (saved || !onEntry) && updated(saved, person, onEntry);
    if (companion && companionProblems(companion.runner, serverNow()).length === 0)
      saveCompanion({ ...companion, id: saved?.id ?? personId, quiet: true }).catch(() => undefined);
  }
}

/** For a prepared entry or a changed one: entering saves the member's own details by itself. */
export function keepOwnDetails(form: ShownForm, { profile }: Known, changed?: Entry): void {
  const own = runnersOf(form).find(({ isMember }) => isMember);
  if (!own || !profile) return;
  const details = updated(
    profile,
    own,
    changed?.participants.find(({ isMember }) => isMember),
  );
  const isValid =
    details && runnerProblems(details.runner, serverNow(), typedFields(details.runner)).length === 0;
  const address = cleanAddress(form.address);
  const isNewAddress =
    addressProblems(address).length === 0 &&
    addressLine(address) !== addressLine(cleanAddress((changed ?? profile).address));
  if (!isValid && !isNewAddress) return;
  const body = { ...profile, ...(isValid && details), ...(isNewAddress && { address }) };
  callApi('PUT', '/me/runner', { body, quiet: true })
    .then(() => refreshRoutes('/me/runner'))
    .catch(() => undefined);
}
