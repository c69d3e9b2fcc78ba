// The form as it is on screen, worked out from its draft. What is checked, priced and sent is all read from this.
import { readEntryForm, type EntryFormValues, type FilledForm } from '@domain/entryForm';
import { entryStatusAt, isLive } from '@domain/entryRules';
import type { Address } from '@domain/form/address';
import type { Answers } from '@domain/form/answers';
import { fittingDivisions } from '@domain/form/divisions';
import { isSamePerson } from '@domain/form/participants';
import { formRulesFor, type FormRules } from '@domain/form/rules';
import type { RunnerDetails } from '@domain/runnerDetails';
import type { RaceInDetail } from '@domain/schemas/details';
import type { Entry } from '@domain/schemas/entry';
import type { RaceDistance } from '@domain/schemas/race';
import type { RaceQuestion, Round } from '@domain/schemas/round';
import { MEMBER, type DraftedEntry, type EntryDraft } from '@/types/draft';
import { onlyDistance, distanceRound } from './choices';
import { prefilledAnswers, savedDetails, type Known } from './prefill';

export interface ShownRunner {
  personId: string;
  isMember: boolean;
  runner: Partial<RunnerDetails>;
  answers: Answers;
}

export interface ShownEntry {
  position: number;
  drafted: DraftedEntry;
  /** Set once it has been made; there is then nothing left to send. */
  made: Entry | undefined;
  distance?: RaceDistance;
  round?: Round;
  /** Null for an event. */
  rules: FormRules<RaceQuestion> | null;
  runners: ShownRunner[];
  values: EntryFormValues;
  filled: FilledForm | null;
}

export interface ShownForm {
  draft: EntryDraft;
  entries: ShownEntry[];
  /** Those of `entries` that are not made yet. */
  unmade: ShownEntry[];
  address: Partial<Address>;
  /** The member's other entries for the race or event that hold a place or hope for one. */
  others: Entry[];
}

export interface FormSetting {
  race: RaceInDetail | null;
  terms: string;
  known: Known;
  /** The member's entries for this race or event. */
  own: readonly Entry[];
  /** The entry that the form changes. */
  changed?: Entry;
  /** The round that the form was opened for. */
  roundId?: string;
  now: number;
}

export const detailsOf = (draft: EntryDraft, known: Known, personId: string): Partial<RunnerDetails> => ({
  ...savedDetails(known, personId),
  ...draft.details?.[personId],
});

const withoutGaps = (answers: Answers = {}): Answers =>
  Object.fromEntries(Object.entries(answers).filter(([, answer]) => answer !== undefined));

export function showForm(draft: EntryDraft, setting: FormSetting): ShownForm {
  const { race, known, changed, now } = setting;
  const live = setting.own.filter((entry) => entry.id !== changed?.id && isLive(entryStatusAt(entry, now)));
  const madeBy = ({ idempotencyKey }: DraftedEntry) =>
    live.find((entry) => entry.idempotencyKey === idempotencyKey);
  const others = live.filter((entry) => !draft.entries.some((drafted) => madeBy(drafted) === entry));
  const isMemberIn = others.some(({ participants }) => participants.some(({ isMember }) => isMember));
  const address = draft.address ?? known.profile?.address ?? {};
  const agreedToTerms = !!changed || draft.agreedTerms === setting.terms;

  const entries = draft.entries.map((drafted, position): ShownEntry => {
    const common = { position, drafted, made: madeBy(drafted) };
    if (!race) return { ...common, rules: null, runners: [], values: { agreedToTerms }, filled: null };

    const roundId = setting.roundId ?? drafted.roundId;
    const distance =
      race.distances.find(({ id }) => id === drafted.distanceId) ?? onlyDistance(race, roundId, now);
    const round = distanceRound(race, distance, { roundId, changed, now });
    const rules = formRulesFor(race, distance, round);
    const personIds = drafted.personIds ?? (isMemberIn && !race.allowsSeveralDistances ? [] : [MEMBER]);
    const runners = personIds.map((personId): ShownRunner => {
      const runner = detailsOf(draft, known, personId);
      const answers = {
        ...prefilledAnswers(known, personId, distance),
        ...withoutGaps(drafted.answers?.[personId]),
      };
      // A division that was chosen for another distance or birth date is no longer on screen.
      const divisionId = fittingDivisions(rules, runner).find(({ id }) => id === answers.divisionId)?.id;
      return { personId, isMember: personId === MEMBER, runner, answers: { ...answers, divisionId } };
    });
    const values = {
      participants: runners,
      teamName: drafted.teamName,
      address,
      guardianConsent: draft.guardianConsent,
      meetsEligibility: !!changed || drafted.confirmedEligibility === rules.eligibility,
      agreedToTerms,
    };
    return { ...common, distance, round, rules, runners, values, filled: readEntryForm(values, rules) };
  });
  return { draft, entries, unmade: entries.filter(({ made }) => !made), address, others };
}

/** The member, their companions, and those who are in this form alone. Nobody is offered twice. */
export function choosablePeople({ draft, entries }: ShownForm, known: Known): string[] {
  const inForm = [
    ...Object.keys(draft.details ?? {}).filter((id) => draft.details?.[id]?.name),
    ...entries.flatMap(({ runners }) => runners.map(({ personId }) => personId)),
  ];
  const companions = known.companions.filter(
    (companion) =>
      inForm.includes(companion.id) ||
      !inForm.some((id) => isSamePerson(companion, { runner: detailsOf(draft, known, id) })),
  );
  return [...new Set([MEMBER, ...companions.map(({ id }) => id), ...inForm])];
}

/** The draft with all that was filled in for the runner, which from then on no other entry or setting can change. */
export function settledDraft({ draft, entries, address }: ShownForm): EntryDraft {
  const runners = entries.flatMap((entry) => entry.runners);
  return {
    ...draft,
    address: entries.some(({ rules }) => rules?.asksAddress) ? address : draft.address,
    details: {
      ...draft.details,
      ...Object.fromEntries(runners.map(({ personId, runner }) => [personId, runner])),
    },
    entries: entries.map(({ drafted, distance, round, runners }) => ({
      ...drafted,
      distanceId: distance?.id,
      roundId: round?.id,
      personIds: runners.map(({ personId }) => personId),
      answers: {
        ...drafted.answers,
        ...Object.fromEntries(runners.map(({ personId, answers }) => [personId, answers])),
      },
    })),
  };
}
