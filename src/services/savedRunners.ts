// Keeping what was typed into a form for the next one. It only spares typing, so a failure is not shown.
import { companionProblems } from '@domain/form/companions';
import { isSamePerson } from '@domain/form/participants';
import { runnerProblems, typedFields } from '@domain/runnerDetails';
import type { Known } from '@/utils/form/prefill';
import type { ShownForm } from '@/utils/form/shownForm';
import { callApi } from './api';
import { refreshRoutes } from './apiQueries';
import { saveCompanion } from './companions';
import { serverNow } from './serverClock';

const runnersOf = ({ entries }: ShownForm) => entries.flatMap(({ runners }) => runners);

export function keepCompanions(form: ShownForm, { companions, entries }: Known): void {
  const people = new Map(runnersOf(form).map((person) => [person.personId, person]));
  const participants = entries.flatMap((entry) => entry.participants);
  for (const { personId, isMember, runner, answers } of people.values()) {
    const onEntry = participants.find(({ id }) => id === personId);
    const saved = companions.find((each) => (onEntry ? isSamePerson(each, onEntry) : each.id === personId));
    // Somebody who is on an entry and not among the companions was removed, and stays so.
    if (isMember || (onEntry && !saved) || companionProblems(runner, serverNow()).length > 0) continue;
    saveCompanion({
      id: saved?.id ?? personId,
      runner: { ...saved?.runner, ...runner },
      tshirtSize: answers.tshirtSize ?? saved?.tshirtSize ?? null,
      quiet: true,
    }).catch(() => undefined);
  }
}

/** For a prepared entry: entering saves the member's own details by itself. */
export function keepOwnDetails(form: ShownForm, { profile }: Known): void {
  const own = runnersOf(form).find(({ isMember }) => isMember);
  const fields = typedFields(own?.runner);
  if (!own || !profile || fields.length === 0 || runnerProblems(own.runner, serverNow(), fields).length > 0)
    return;
  const body = { ...profile, runner: own.runner, tshirtSize: own.answers.tshirtSize ?? profile.tshirtSize };
  callApi('PUT', '/me/runner', { body, quiet: true })
    .then(() => refreshRoutes('/me/runner'))
    .catch(() => undefined);
}
