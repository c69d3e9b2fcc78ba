// The entry form's rules. The app shows every problem beside its field; the server refuses with the first.
import { addressProblems, cleanAddress, type Address } from './form/address';
import { chargeLines, takenOptions, totalOf, type ChargeLine, type TakenOption } from './form/charges';
import {
  cleanParticipant,
  needsGuardian,
  participantsOf,
  whoRunsProblems,
  type Participant,
  type WhoRuns,
} from './form/participants';
import { takesParty, type FormRules } from './form/rules';
import { cleanText, hasLengthUpTo, problem, type FormProblem } from './form/typing';

const MAX_TEAM_NAME_LENGTH = 40;

export interface EntryFormValues extends WhoRuns {
  teamName?: string | null;
  address?: Partial<Address> | null;
  guardianConsent?: boolean;
  meetsEligibility?: boolean;
  agreedToTerms?: boolean;
}

/** A form that has no problem, cleaned, and without what the race does not ask. */
export interface FilledForm {
  participants: Participant[];
  teamName: string | null;
  address: Address | null;
  guardianConsent: boolean;
  /** A party takes one; individuals take one each. */
  places: number;
  options: TakenOption[];
  charges: ChargeLine[];
  totalYen: number;
}

const TEAM_NAME = problem(
  'teamName',
  `チーム名を${MAX_TEAM_NAME_LENGTH}文字以内で入力してください`,
  `Enter a team name of up to ${MAX_TEAM_NAME_LENGTH} characters`,
);
const ELIGIBILITY = problem(
  'meetsEligibility',
  'この受付の対象者であることを確認してください',
  'Confirm that you may enter in this round',
);
const GUARDIAN = problem(
  'guardianConsent',
  '18歳未満の参加には保護者の同意が必要です',
  "A runner under 18 needs a guardian's consent",
);
const TERMS = problem('agreedToTerms', '規約への同意が必要です', 'You must agree to the entry terms');

/** A pair may go without a team name; a relay needs one for its results. */
export const needsTeamName = ({ partyMax }: FormRules): boolean => partyMax > 2;

function raceProblems(values: EntryFormValues, rules: FormRules, now: number): FormProblem[] {
  const teamName = values.teamName ? cleanText(values.teamName) : '';
  const checksTeamName = needsTeamName(rules) || (takesParty(rules) && teamName !== '');
  const participants = participantsOf(values);
  return [
    ...(rules.eligibility !== null && !values.meetsEligibility ? [ELIGIBILITY] : []),
    ...whoRunsProblems(values, rules, now),
    ...(checksTeamName && !hasLengthUpTo(teamName, MAX_TEAM_NAME_LENGTH) ? [TEAM_NAME] : []),
    ...(rules.asksAddress ? addressProblems(values.address, rules.prefectureCodes) : []),
    ...(!values.guardianConsent && needsGuardian(participants, rules) ? [GUARDIAN] : []),
  ];
}

/** `rules` is null for an event, which asks for nothing but agreement to its terms. */
export const entryFormProblems = (
  values: EntryFormValues,
  rules: FormRules | null,
  now: number,
): FormProblem[] => [
  ...(rules ? raceProblems(values, rules, now) : []),
  ...(values.agreedToTerms ? [] : [TERMS]),
];

/** It also reads a form that still has problems, for a running total. */
export function readEntryForm(values: EntryFormValues, rules: FormRules): FilledForm {
  const typed = participantsOf(values);
  const participants = typed.map((each) => cleanParticipant(each, rules));
  const charges = chargeLines(participants, rules);
  return {
    participants,
    teamName: (takesParty(rules) && cleanText(values.teamName ?? '')) || null,
    address: rules.asksAddress ? cleanAddress(values.address) : null,
    guardianConsent: Boolean(values.guardianConsent) && needsGuardian(typed, rules),
    places: takesParty(rules) ? 1 : participants.length,
    options: takenOptions(participants, rules),
    charges,
    totalYen: totalOf(charges),
  };
}
