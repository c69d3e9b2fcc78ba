// What each participant answers: the shirt, the finish time and the organiser's own questions.
import { sixtieths } from '../figures';
import type { Question } from '../schemas/round';
import { takesParty, type FormRules } from './rules';
import { cleanText, folded, hasLengthUpTo, problem, type FormProblem } from './typing';

export const SHIRT_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'] as const;
export type ShirtSize = (typeof SHIRT_SIZES)[number];

export interface Answers {
  tshirtSize?: ShirtSize;
  estimatedFinishMin?: number;
  /** Needed only where several divisions fit. */
  divisionId?: string;
  /** By question id: a text, or the label of an option. */
  questions?: Record<string, string>;
}

const MIN_FINISH_MIN = 10;
/** 999:59, for a distance whose time limit is unknown. */
const MAX_FINISH_MIN = 59_999;
const MAX_ANSWER_LENGTH = 500;

/** A pair or a relay has one time for all, or none. */
export const asksFinishTime = (rules: FormRules): boolean => !takesParty(rules);

/** The estimated finish times that a distance takes, both ends included. */
export function finishRange({
  timeLimitMin,
}: Pick<FormRules, 'timeLimitMin'>): [least: number, most: number] {
  const limit = timeLimitMin ?? MAX_FINISH_MIN;
  // A children's dash can have a limit below the usual minimum.
  return [Math.min(MIN_FINISH_MIN, limit), limit];
}

const answerTo = ({ id }: Question, { questions = {} }: Answers): string =>
  Object.hasOwn(questions, id) ? cleanText(questions[id] ?? '') : '';

export function chosenOption<Asked extends Question>(
  question: Asked,
  answers: Answers,
): Asked['options'][number] | undefined {
  const answer = answerTo(question, answers);
  return (
    question.options.find(({ label }) => label === answer) ??
    question.options.find(({ label }) => folded(label) === folded(answer))
  );
}

function questionProblems(question: Question, answers: Answers): FormProblem[] {
  const { id, label, isRequired, options } = question;
  const field = `answers.questions.${id}`;
  const answer = answerTo(question, answers);
  if (answer === '' && !isRequired) return [];
  if (options.length > 0)
    return chosenOption(question, answers)
      ? []
      : [
          problem(
            field,
            `「${label}」を選択肢から選んでください`,
            `Choose one of the options for "${label}"`,
          ),
        ];
  if (answer === '') return [problem(field, `「${label}」を入力してください`, `Answer "${label}"`)];
  return hasLengthUpTo(answer, MAX_ANSWER_LENGTH)
    ? []
    : [
        problem(
          field,
          `${MAX_ANSWER_LENGTH}文字以内で入力してください`,
          `Use up to ${MAX_ANSWER_LENGTH} characters`,
        ),
      ];
}

export function answerProblems(answers: Answers, rules: FormRules): FormProblem[] {
  const problems: FormProblem[] = [];
  if (rules.givesShirt && !answers.tshirtSize)
    problems.push(problem('answers.tshirtSize', 'Tシャツのサイズを選んでください', 'Choose a T-shirt size'));

  const finish = answers.estimatedFinishMin ?? 0;
  const [least, most] = finishRange(rules);
  if (asksFinishTime(rules) && (finish < least || finish > most)) {
    const [from, to] = [least, most].map(sixtieths);
    problems.push(
      problem(
        'answers.estimatedFinishMin',
        `予想タイムは${from}〜${to}の範囲で入力してください`,
        `Enter an estimated finish time from ${from} to ${to}`,
      ),
    );
  }
  return [...problems, ...rules.questions.flatMap((question) => questionProblems(question, answers))];
}

/** Without what was not asked, or not answered. */
export function cleanAnswers(answers: Answers, rules: FormRules): Answers {
  const questions = rules.questions
    .map((question) => [question.id, chosenOption(question, answers)?.label ?? answerTo(question, answers)])
    .filter(([, answer]) => answer !== '');
  const clean: Answers = {};
  if (rules.givesShirt) clean.tshirtSize = answers.tshirtSize;
  if (asksFinishTime(rules)) clean.estimatedFinishMin = answers.estimatedFinishMin;
  if (questions.length > 0) clean.questions = Object.fromEntries(questions);
  return clean;
}
