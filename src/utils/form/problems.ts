// Each problem of a form, at the place on screen where it is mended.
import { entryFormProblems } from '@domain/entryForm';
import { chosenOption } from '@domain/form/answers';
import { isSamePerson } from '@domain/form/participants';
import { problem, type FormProblem } from '@domain/form/typing';
import type { RaceQuestion } from '@domain/schemas/round';
import type { FormSetting, ShownEntry, ShownForm, ShownRunner } from './shownForm';

/** The paths of an entry's own fields, a person's details and a person's answers begin with these. */
export const entryPrefix = ({ position }: ShownEntry) => `${position}/`;
export const personPrefix = (personId: string) => `${personId}/`;
export const answersPrefix = (entry: ShownEntry, personId: string) =>
  entryPrefix(entry) + personPrefix(personId);

const SHARED_FIELD = /^(address\.|guardianConsent|agreedToTerms)/;

function placeOnScreen(entry: ShownEntry, field: string): string {
  const [, position, rest] = field.match(/^participants\.(\d+)\.(.*)$/s) ?? [];
  const personId = entry.runners[Number(position)]?.personId;
  if (!personId || !rest) return SHARED_FIELD.test(field) ? field : entryPrefix(entry) + field;
  return (rest.startsWith('runner.') ? personPrefix(personId) : answersPrefix(entry, personId)) + rest;
}

function isEnteredElsewhere(form: ShownForm, entry: ShownEntry, person: ShownRunner, { race }: FormSetting) {
  const rivals = [
    ...form.others,
    ...form.entries
      .filter(({ position, made }) => position !== entry.position && (made || position < entry.position))
      .map(({ distance, runners }) => ({ distanceId: distance?.id, participants: runners })),
  ];
  return rivals.some(
    ({ distanceId, participants }) =>
      (!race?.allowsSeveralDistances || distanceId === entry.distance?.id) &&
      participants.some((other) => isSamePerson(other, person)),
  );
}

function alreadyEntered({ isMember, runner: { name = '' } }: ShownRunner): FormProblem {
  return isMember
    ? problem('participants', 'あなたはすでに申し込み済みです', 'You have already entered')
    : problem('participants', `${name}さんはすでに申し込み済みです`, `${name} is already entered`);
}

type Option = RaceQuestion['options'][number];

/** How many of an option this form can take: those left, and those that the entry being changed holds. */
export const stockFor = (
  question: RaceQuestion,
  option: Option,
  { changed }: Pick<FormSetting, 'changed'>,
): number =>
  (option.stockLeft ?? Infinity) +
  (changed?.participants.filter(({ answers }) => chosenOption(question, answers) === option).length ?? 0);

function stockProblems(form: ShownForm, entry: ShownEntry, setting: FormSetting): FormProblem[] {
  const earlier = form.unmade.filter(({ position }) => position < entry.position);
  return (entry.rules?.questions ?? []).flatMap((question) => {
    const choicesOf = ({ runners, rules }: ShownEntry) =>
      rules?.questions.includes(question)
        ? runners.map(({ answers }) => chosenOption(question, answers))
        : [];
    const chosen = choicesOf(entry);
    return chosen.flatMap((option, position) => {
      const wanted = [...earlier.flatMap(choicesOf), ...chosen.slice(0, position + 1)].filter(
        (each) => each === option,
      ).length;
      if (!option || wanted <= stockFor(question, option, setting)) return [];
      const field = `participants.${position}.answers.questions.${question.id}`;
      return problem(field, `「${option.label}」は残りがありません`, `"${option.label}" has sold out`);
    });
  });
}

const NO_DISTANCE = problem('distanceId', '種目を選んでください', 'Choose a distance');
const NOBODY = problem('participants', '参加する人を選んでください', 'Choose who runs');

function entryProblems(form: ShownForm, entry: ShownEntry, setting: FormSetting): FormProblem[] {
  const { rules, runners, values, distance, drafted } = entry;
  const shared = entryFormProblems(values, rules, setting.now);
  // An entry that may exist is not held back by what it has taken itself.
  if (!rules || drafted.sent) return shared;
  return [
    ...(distance ? [] : [NO_DISTANCE]),
    ...(runners.length === 0 ? [NOBODY] : []),
    ...runners.filter((runner) => isEnteredElsewhere(form, entry, runner, setting)).map(alreadyEntered),
    ...shared,
    ...stockProblems(form, entry, setting),
  ];
}

export const formProblems = (form: ShownForm, setting: FormSetting): FormProblem[] =>
  form.unmade.flatMap((entry) =>
    entryProblems(form, entry, setting).map(({ field, message }) => ({
      field: placeOnScreen(entry, field),
      message,
    })),
  );
