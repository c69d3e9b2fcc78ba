// The people whom a member enters besides themselves.
import {
  RUNNER_FIELDS,
  runnerProblems,
  typedFields,
  type RunnerDetails,
  type RunnerField,
} from '../runnerDetails';
import type { FormProblem } from './typing';

/** A name and a birth date tell a companion apart. The rest may wait until a race asks for it. */
export const companionFields = (runner: Partial<RunnerDetails>): RunnerField[] =>
  RUNNER_FIELDS.filter(
    (field) => field === 'name' || field === 'birthDate' || typedFields(runner).includes(field),
  );

export const companionProblems = (runner: Partial<RunnerDetails>, now: number): FormProblem[] =>
  runnerProblems(runner, now, companionFields(runner));
