// The entry form's rules. The app shows every problem beside its field; the server refuses with the first.
import { runnerProblems, type FormProblem, type RunnerDetails } from './runnerDetails';

export const SHIRT_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'] as const;
export type ShirtSize = (typeof SHIRT_SIZES)[number];

const MIN_FINISH_MIN = 10;
/** 999:59, for a distance whose time limit is unknown. */
const MAX_FINISH_MIN = 59_999;

export const hoursAndMinutes = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export interface EntryFormValues {
  answers?: { tshirtSize?: ShirtSize; estimatedFinishMin?: number };
  runner?: Partial<RunnerDetails>;
  agreedToTerms?: boolean;
}

/** What the chosen distance of a race asks. */
export interface RaceQuestions {
  timeLimitMin: number | null;
  asksRunnerDetails: boolean;
}

function raceProblems({ answers = {}, runner }: EntryFormValues, asked: RaceQuestions, now: number) {
  const problems: FormProblem[] = [];
  if (!answers.tshirtSize) {
    problems.push({
      field: 'answers.tshirtSize',
      message: { ja: 'Tシャツのサイズを選んでください', en: 'Choose a T-shirt size' },
    });
  }

  const finish = answers.estimatedFinishMin ?? 0;
  const limit = asked.timeLimitMin ?? MAX_FINISH_MIN;
  // A children's dash can have a limit below the usual minimum.
  const least = Math.min(MIN_FINISH_MIN, limit);
  if (finish < least || finish > limit) {
    const [from, to] = [least, limit].map(hoursAndMinutes);
    problems.push({
      field: 'answers.estimatedFinishMin',
      message: {
        ja: `予想タイムは${from}〜${to}の範囲で入力してください`,
        en: `Enter an estimated finish time from ${from} to ${to}`,
      },
    });
  }
  return asked.asksRunnerDetails ? [...problems, ...runnerProblems(runner, now)] : problems;
}

/** `asked` is null for an event, which asks for nothing but agreement to its terms. */
export function entryFormProblems(
  values: EntryFormValues,
  asked: RaceQuestions | null,
  now: number,
): FormProblem[] {
  const problems = asked ? raceProblems(values, asked, now) : [];
  if (!values.agreedToTerms) {
    problems.push({
      field: 'agreedToTerms',
      message: { ja: '規約への同意が必要です', en: 'You must agree to the entry terms' },
    });
  }
  return problems;
}
