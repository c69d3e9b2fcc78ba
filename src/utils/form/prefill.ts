// What the form fills in for the runner, and the draft laid over it.
import { finishRange, type Answers } from '@domain/form/answers';
import type { RunnerDetails } from '@domain/runnerDetails';
import type { Companion } from '@domain/schemas/companion';
import type { Entry, RunnerProfile } from '@domain/schemas/entry';
import type { RaceDistance } from '@domain/schemas/race';
import { MEMBER, type EntryDraft } from '@/types/draft';

/** What the app knows of the member before anything is typed. */
export interface Known {
  profile: RunnerProfile | undefined;
  companions: readonly Companion[];
  entries: readonly Entry[];
  paceSecPerKm: number | null;
}

type Participant = Entry['participants'][number];

const savedPerson = ({ profile, companions }: Known, personId: string) =>
  personId === MEMBER ? profile : companions.find(({ id }) => id === personId);

export const savedDetails = (known: Known, personId: string): Partial<RunnerDetails> =>
  savedPerson(known, personId)?.runner ?? {};

/** The member's last estimate at this length, or else their pace; none that the distance would refuse. */
export function suggestedFinishMin(known: Known, distance: RaceDistance | undefined): number | undefined {
  if (!distance?.distanceKm) return undefined;
  const { distanceKm } = distance;
  const earlier = known.entries
    .filter(({ listing }) => listing.distanceKm === distanceKm)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .map(({ participants }) => participants.find(({ isMember }) => isMember)?.answers.estimatedFinishMin)
    .find(Boolean);
  const atPace = known.paceSecPerKm && Math.round((known.paceSecPerKm * distanceKm) / 60);
  const [least, most] = finishRange(distance);
  return [earlier, atPace].find(
    (minutes): minutes is number => !!minutes && minutes >= least && minutes <= most,
  );
}

export const prefilledAnswers = (
  known: Known,
  personId: string,
  distance: RaceDistance | undefined,
): Answers => ({
  tshirtSize: savedPerson(known, personId)?.tshirtSize ?? undefined,
  estimatedFinishMin: personId === MEMBER ? suggestedFinishMin(known, distance) : undefined,
});

/** A companion goes by their id on the entry, which holds however their name is mended. */
export const personIdOf = ({ isMember, id }: Participant): string => (isMember ? MEMBER : id);

/** An entry as a form: to change it, or to enter again once it has expired. */
export function draftFrom(entry: Entry, idempotencyKey: string): EntryDraft {
  const people = entry.participants.map((each) => ({ ...each, personId: personIdOf(each) }));
  return {
    entries: [
      {
        idempotencyKey,
        distanceId: entry.distanceId ?? undefined,
        personIds: people.map(({ personId }) => personId),
        answers: Object.fromEntries(people.map(({ personId, answers }) => [personId, answers])),
        teamName: entry.teamName ?? undefined,
      },
    ],
    details: Object.fromEntries(people.map(({ personId, runner }) => [personId, runner ?? {}])),
    address: entry.address ?? undefined,
    guardianConsent: entry.guardianConsent,
  };
}
