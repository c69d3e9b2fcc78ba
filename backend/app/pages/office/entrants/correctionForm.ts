// The fields in which an editor corrects an entry. They are named by the paths that the entry form's rules use.
import type { EntryRecord, Participant } from '@domain/entries/entryRecord';
import { findRound, type Guidelines } from '@domain/entries/guidelines';
import { sixtieths } from '@domain/figures';
import { asksFinishTime, SHIRT_SIZES, type Answers } from '@domain/form/answers';
import { fittingDivisions } from '@domain/form/divisions';
import { askedFields } from '@domain/form/participants';
import { takesParty, type FormRules } from '@domain/form/rules';
import { PREFECTURES } from '@domain/prefectures';
import { RUNNER_FIELDS, RUNNER_SEXES } from '@domain/runnerDetails';
import type { EntryPatch } from '@domain/schemas/entry';
import { orNull } from '../../../services/listings/cells/cellType';
import { minutes } from '../../../services/listings/cells/times';
import type { Field } from '../../kit/forms';
import type { Say } from '../../kit/language';
import type { FormValues } from '../../kit/submission';
import { SEXES } from '../entryWords';
import { FACTS } from './runnerFacts';

export type CorrectedField = Pick<Field, 'name' | 'label' | 'options' | 'hint'> & { value: string };

const RUNNER_FACTS = { ...FACTS, nameKana: FACTS.kana };
const BLANK = { value: '', label: '—' };
const choices = (values: readonly string[]) => [BLANK, ...values.map((value) => ({ value, label: value }))];

/** Of every distance, since a move to another may need what this one does not ask. */
const rulesOfAll = ({ pools }: Guidelines, { roundId }: EntryRecord): FormRules[] =>
  pools.flatMap((pool) => pool.formRulesIn(findRound(pool, roundId)) ?? []);

function participantFields(say: Say, guidelines: Guidelines, entry: EntryRecord, participant: Participant) {
  const { id, isMember, runner, answers } = participant;
  const rules = rulesOfAll(guidelines, entry);
  const at = (path: string, label: string, value: string | null | undefined, more = {}): CorrectedField => ({
    name: `${id}.${path}`,
    label,
    value: value ?? '',
    ...more,
  });
  const sexes = [
    BLANK,
    ...RUNNER_SEXES.map((value) => ({ value, label: say(SEXES[value] ?? FACTS.sex.label) })),
  ];
  const divisions = rules.map((each) => fittingDivisions(each, runner)).filter((some) => some.length > 1);
  const unlessGiven = { ja: '空欄なら自動', en: 'Left blank, it is given automatically' };
  return [
    ...RUNNER_FIELDS.filter(
      (key) => runner?.[key] || rules.some((each) => askedFields(each, isMember).includes(key)),
    ).map((key) =>
      at(`runner.${key}`, say(RUNNER_FACTS[key].label), runner?.[key], key === 'sex' && { options: sexes }),
    ),
    divisions.length > 0 &&
      at('answers.divisionId', say(FACTS.division.label), answers.divisionId, {
        options: [BLANK, ...divisions.flat().map(({ id: value, label }) => ({ value, label }))],
      }),
    guidelines.race?.givesShirt &&
      at('answers.tshirtSize', say(FACTS.shirt.label), answers.tshirtSize, { options: choices(SHIRT_SIZES) }),
    rules.some(asksFinishTime) &&
      at(
        'answers.estimatedFinishMin',
        say(FACTS.estimate.label),
        answers.estimatedFinishMin ? sixtieths(answers.estimatedFinishMin) : '',
      ),
    ...(guidelines.race?.questions ?? []).map(({ id: question, label, options }) =>
      at(
        `answers.questions.${question}`,
        label,
        answers.questions?.[question],
        options.length > 0 && { options: choices(options.map((option) => option.label)) },
      ),
    ),
    entry.status === 'paid' &&
      at('bibNumber', say(FACTS.bib.label), participant.bibNumber, { hint: say(unlessGiven) }),
    entry.status === 'paid' &&
      at('startBlock', say(FACTS.block.label), participant.startBlock, { hint: say(unlessGiven) }),
  ].filter((each) => !!each);
}

function entryFields(say: Say, guidelines: Guidelines, entry: EntryRecord): CorrectedField[] {
  const { distanceId, teamName, address } = entry;
  const rules = rulesOfAll(guidelines, entry);
  const distances = (guidelines.race?.distances ?? []).map(({ id, label }) => ({ value: id, label }));
  const prefectures = [BLANK, ...PREFECTURES.map((each) => ({ value: String(each.code), label: say(each) }))];
  const addressFields = (['postalCode', 'prefectureCode', 'city', 'street', 'country'] as const).map(
    (key) => ({
      name: `address.${key}`,
      label: say(FACTS[key === 'prefectureCode' ? 'prefecture' : key].label),
      value: String(address?.[key] ?? ''),
      ...(key === 'prefectureCode' && { options: prefectures }),
    }),
  );
  return [
    distances.length > 1 && {
      name: 'distanceId',
      label: say(FACTS.distance.label),
      value: distanceId ?? '',
      options: distances,
    },
    rules.some(takesParty) && { name: 'teamName', label: say(FACTS.team.label), value: teamName ?? '' },
    ...(rules.some(({ asksAddress }) => asksAddress) ? addressFields : []),
    entry.participants.some(({ runner }) => runner?.birthDate) && {
      name: 'guardianConsent',
      label: say(FACTS.guardian.label),
      value: entry.guardianConsent ? '○' : '',
      options: choices(['○']),
    },
  ].filter((each) => !!each);
}

export function correctionFields(say: Say, guidelines: Guidelines, entry: EntryRecord) {
  const ofEntry = entryFields(say, guidelines, entry);
  const ofParticipants = entry.participants.map((each) => participantFields(say, guidelines, entry, each));
  const values = Object.fromEntries(
    [ofEntry, ...ofParticipants].flat().map(({ name, value }) => [name, value]),
  );
  return { ofEntry, ofParticipants, values };
}

const under = (prefix: string, values: FormValues): FormValues =>
  Object.fromEntries(
    Object.entries(values).flatMap(([name, value]) =>
      name.startsWith(prefix) ? [[name.slice(prefix.length), value]] : [],
    ),
  );

function answersIn(values: FormValues): Answers {
  return {
    tshirtSize: SHIRT_SIZES.find((size) => size === values.tshirtSize),
    estimatedFinishMin: orNull(minutes, values.estimatedFinishMin ?? '') ?? undefined,
    divisionId: values.divisionId || undefined,
    questions: under('questions.', values),
  };
}

export const patchOf = (entry: EntryRecord, values: FormValues): EntryPatch => {
  const { prefectureCode, country, ...lines } = under('address.', values);
  return {
    distanceId: values.distanceId,
    teamName: values.teamName,
    guardianConsent: Boolean(values.guardianConsent),
    address: { ...lines, prefectureCode: Number(prefectureCode) || null, country: country?.trim() || null },
    participants: entry.participants.map(({ id, isMember }) => ({
      id,
      isMember,
      runner: under(`${id}.runner.`, values),
      answers: answersIn(under(`${id}.answers.`, values)),
    })),
  };
};

/** The rules count participants, and the fields name them. */
export const fieldOfProblem = ({ participants }: EntryRecord, path: string): string =>
  path.replace(/^participants\.(\d+)/, (_, position) => participants[position]?.id ?? '');
