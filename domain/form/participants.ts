// Who runs on an entry: the member, their companions, or both.
import {
  birthDateOf,
  cleanRunnerFields,
  RUNNER_FIELDS,
  runnerProblems,
  typedFields,
  type RunnerDetails,
  type RunnerField,
} from '../runnerDetails';
import { isMinorOn } from './age';
import { answerProblems, cleanAnswers, type Answers } from './answers';
import { divisionFor, divisionProblems, fittingDivisions } from './divisions';
import { takesParty, type FormRules } from './rules';
import { folded, problem, under, type FormProblem } from './typing';

/** On a distance for individuals, where each takes a place. */
const MAX_INDIVIDUALS = 10;

export interface Person {
  isMember?: boolean;
  runner?: Partial<RunnerDetails> | null;
}

export interface TypedParticipant extends Person {
  answers?: Answers;
}

export interface Participant {
  isMember: boolean;
  /** Null where nothing was asked. */
  runner: Partial<RunnerDetails> | null;
  divisionId: string | null;
  answers: Answers;
}

export interface WhoRuns extends Omit<TypedParticipant, 'isMember'> {
  /** In running order, in place of the member's own `runner` and `answers`. */
  participants?: TypedParticipant[];
}

export const participantsOf = ({ participants, runner, answers }: WhoRuns): TypedParticipant[] =>
  participants ?? [{ isMember: true, runner, answers }];

/** The same however the name is spaced or spelt in kana; null without a name and a birth date. */
function personKey(runner: Person['runner']): string | null {
  const [name, birthDate] = [folded(runner?.name ?? ''), birthDateOf(runner)];
  return name && birthDate ? `${birthDate} ${name}` : null;
}

/** Among one member's people. */
export function isSamePerson(a: Person, b: Person): boolean {
  const key = personKey(a.runner);
  return Boolean(a.isMember && b.isMember) || (key !== null && key === personKey(b.runner));
}

/** No more than the entry needs: a companion is told apart by name and birth date, and a parcel needs a name. */
export function askedFields(rules: FormRules, isMember = false): RunnerField[] {
  const isDivided = rules.divisions.length > 0;
  const asked: Partial<Record<RunnerField, boolean>> = {
    name: !isMember || rules.asksAddress,
    birthDate: !isMember || isDivided,
    sex: isDivided,
  };
  return RUNNER_FIELDS.filter((field) => rules.asksRunnerDetails || asked[field]);
}

export function needsGuardian(participants: readonly Person[], { raceDay }: FormRules): boolean {
  return participants.some(({ runner }) => {
    const birthDate = birthDateOf(runner);
    return birthDate !== null && isMinorOn(birthDate, raceDay);
  });
}

export const headRange = (rules: FormRules): [least: number, most: number] =>
  takesParty(rules) ? [rules.partyMin, rules.partyMax] : [1, MAX_INDIVIDUALS];

function groupProblems(participants: readonly Person[], rules: FormRules): FormProblem[] {
  const [least, most] = headRange(rules);
  const field = 'participants';
  if (participants.length < least || participants.length > most) {
    const [ja, en] = least === most ? [least, least] : [`${least}〜${most}`, `${least} to ${most}`];
    return [
      problem(field, `この種目は${ja}人で申し込みます`, `This distance takes ${en} runners on an entry`),
    ];
  }
  const isRepeated = participants.some((each, index) =>
    participants.slice(0, index).some((earlier) => isSamePerson(each, earlier)),
  );
  return isRepeated ? [problem(field, '同じ人が2回含まれています', 'The same person is listed twice')] : [];
}

function participantProblems(typed: TypedParticipant, rules: FormRules, now: number): FormProblem[] {
  const { runner, answers = {} } = typed;
  const details = runnerProblems(runner, now, askedFields(rules, typed.isMember));
  const canBeDivided = !details.some(({ field }) => field === 'runner.birthDate' || field === 'runner.sex');
  return [
    ...answerProblems(answers, rules),
    ...details,
    ...(canBeDivided ? divisionProblems(rules, runner, answers.divisionId) : []),
  ];
}

export function whoRunsProblems(values: WhoRuns, rules: FormRules, now: number): FormProblem[] {
  const participants = participantsOf(values);
  return [
    ...groupProblems(participants, rules),
    ...participants.flatMap((each, index) =>
      under(values.participants ? `participants.${index}.` : '', participantProblems(each, rules, now)),
    ),
  ];
}

export function cleanParticipant(typed: TypedParticipant, rules: FormRules): Participant {
  const { isMember = false, runner, answers = {} } = typed;
  const asked = askedFields(rules, isMember);
  // The reading of a name goes with it, since a pass's initials are made from that.
  const hasReading = asked.includes('name') && typedFields(runner).includes('nameKana');
  const kept = RUNNER_FIELDS.filter((field) => asked.includes(field) || (field === 'nameKana' && hasReading));
  const divisionId = divisionFor(rules, runner, answers.divisionId)?.id;
  const clean = cleanAnswers(answers, rules);
  const hadChoice = fittingDivisions(rules, runner).length > 1;
  return {
    isMember,
    runner: kept.length > 0 ? cleanRunnerFields(runner, kept) : null,
    divisionId: divisionId ?? null,
    answers: hadChoice ? { ...clean, divisionId } : clean,
  };
}
