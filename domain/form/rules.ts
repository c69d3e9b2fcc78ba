// What one distance of a race asks in one round. A stored race and one from the API both give it.

export interface DivisionRule {
  id: string;
  label: string;
  sex: 'female' | 'male' | null;
  minAge: number | null;
  maxAge: number | null;
  feeYen: number | null;
}

export interface QuestionRule {
  id: string;
  label: string;
  isRequired: boolean;
  /** None for all. */
  distanceIds: readonly string[];
  /** None for free text. */
  options: readonly { label: string; feeYen: number }[];
}

interface AskingRace<Question> {
  raceDate: string;
  asksRunnerDetails: boolean;
  asksAddress: boolean;
  givesShirt: boolean;
  questions: readonly Question[];
}

interface AskingDistance {
  id: string;
  date: string | null;
  feeYen: number | null;
  timeLimitMin: number | null;
  partyMin: number;
  partyMax: number;
  feeUnit: 'person' | 'party';
  divisions: readonly DivisionRule[];
}

interface AskingRound {
  feeYen: number | null;
  eligibility: string | null;
  prefectureCodes: readonly number[];
}

export interface FormRules<Question extends QuestionRule = QuestionRule>
  extends
    Omit<AskingDistance, 'id' | 'date' | 'feeYen'>,
    Omit<AskingRound, 'feeYen'>,
    Omit<AskingRace<Question>, 'raceDate'> {
  /** The day on which ages are counted: the distance's own, or the race's. */
  raceDay: string;
  /** For a head or a party, where the division has no fee of its own. */
  feeYen: number;
}

/** Stands in while the form has no distance yet. */
const ANY_DISTANCE: AskingDistance = {
  id: '',
  date: null,
  feeYen: null,
  timeLimitMin: null,
  partyMin: 1,
  partyMax: 1,
  feeUnit: 'person',
  divisions: [],
};

export function formRulesFor<Question extends QuestionRule>(
  race: AskingRace<Question>,
  distance: AskingDistance = ANY_DISTANCE,
  round?: AskingRound,
): FormRules<Question> {
  const prefectureCodes = round?.prefectureCodes ?? [];
  return {
    raceDay: distance.date ?? race.raceDate,
    feeYen: round?.feeYen ?? distance.feeYen ?? 0,
    timeLimitMin: distance.timeLimitMin,
    partyMin: distance.partyMin,
    partyMax: distance.partyMax,
    feeUnit: distance.feeUnit,
    divisions: distance.divisions,
    questions: race.questions.filter(
      ({ distanceIds }) => distanceIds.length === 0 || distanceIds.includes(distance.id),
    ),
    asksRunnerDetails: race.asksRunnerDetails,
    asksAddress: race.asksAddress || prefectureCodes.length > 0,
    givesShirt: race.givesShirt,
    eligibility: round?.eligibility ?? null,
    prefectureCodes,
  };
}

export const takesParty = ({ partyMax }: { partyMax: number }): boolean => partyMax > 1;
