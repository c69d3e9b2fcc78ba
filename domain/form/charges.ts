// The itemised total of an entry, and what it takes of the options' stock.
import { unitFee } from '../fees';
import { sumOf } from '../lists';
import { chosenOption } from './answers';
import type { Participant } from './participants';
import { takesParty, type FormRules } from './rules';

export interface ChargeLine {
  kind: 'fee' | 'option';
  /** The division, or the question with its option; null for a distance's plain fee. */
  label: string | null;
  /** Whose it is, from 0; null for the fee of a whole party. */
  participant: number | null;
  amountYen: number;
}

export interface TakenOption {
  questionId: string;
  label: string;
  count: number;
}

function feeLines(participants: readonly Participant[], rules: FormRules): ChargeLine[] {
  const lines = participants.map(({ divisionId }, participant): ChargeLine => {
    const division = rules.divisions.find(({ id }) => id === divisionId);
    const amountYen = unitFee(rules, null, division) ?? 0;
    return { kind: 'fee', label: division?.label ?? null, participant, amountYen };
  });
  if (!takesParty(rules) || rules.feeUnit === 'person') return lines;
  // So that one child does not make a relay of adults a children's team.
  const dearest = lines.sort((a, b) => b.amountYen - a.amountYen)[0];
  return [{ kind: 'fee', label: null, amountYen: rules.feeYen ?? 0, ...dearest, participant: null }];
}

const optionsOf = (participants: readonly Participant[], rules: FormRules) =>
  participants.flatMap(({ answers }, participant) =>
    rules.questions.flatMap((question) => {
      const option = chosenOption(question, answers);
      return option ? [{ participant, question, option }] : [];
    }),
  );

export const chargeLines = (participants: readonly Participant[], rules: FormRules): ChargeLine[] => [
  ...feeLines(participants, rules),
  ...optionsOf(participants, rules)
    .filter(({ option }) => option.feeYen > 0)
    .map(({ participant, question, option }): ChargeLine => ({
      kind: 'option',
      label: `${question.label}: ${option.label}`,
      participant,
      amountYen: option.feeYen,
    })),
];

export const totalOf = (lines: readonly ChargeLine[]): number => sumOf(lines, ({ amountYen }) => amountYen);

export function takenOptions(participants: readonly Participant[], rules: FormRules): TakenOption[] {
  const taken = new Map<object, TakenOption>();
  for (const { question, option } of optionsOf(participants, rules)) {
    const count = (taken.get(option)?.count ?? 0) + 1;
    taken.set(option, { questionId: question.id, label: option.label, count });
  }
  return [...taken.values()];
}

/** What was agreed keeps its price, so that mending a name after a rise costs nothing. A new distance is priced anew. */
export function chargesAfterChange(
  lines: readonly ChargeLine[],
  agreed: readonly ChargeLine[],
  isNewDistance: boolean,
): ChargeLine[] {
  const kept = agreed.filter(({ kind }) => !isNewDistance || kind === 'option');
  return lines.map((line) => ({
    ...line,
    amountYen:
      kept.find(({ kind, label }) => kind === line.kind && label === line.label)?.amountYen ?? line.amountYen,
  }));
}
