// What one distance of a race asks in one round. A stored race and one from the API both give it.
import { unitFee } from '../fees';
import { servesDistance } from '../rounds';
import type { RaceDistance } from '../schemas/race';
import type { Question, Round } from '../schemas/round';

interface AskingRace<Asked> {
  raceDate: string;
  asksRunnerDetails: boolean;
  asksAddress: boolean;
  givesShirt: boolean;
  questions: readonly Asked[];
}

type AskingDistance = Pick<
  RaceDistance,
  'id' | 'date' | 'feeYen' | 'timeLimitMin' | 'partyMin' | 'partyMax' | 'feeUnit' | 'divisions'
>;
type AskingRound = Pick<Round, 'feeYen' | 'eligibility' | 'prefectureCodes'>;

export interface FormRules<Asked extends Question = Question>
  extends
    Omit<AskingDistance, 'id' | 'date' | 'feeYen'>,
    Omit<AskingRound, 'feeYen'>,
    Omit<AskingRace<Asked>, 'raceDate'> {
  /** The day on which ages are counted: the distance's own, or the race's. */
  raceDay: string;
  /** For a head or a party, where the division has no fee of its own. */
  feeYen: number | null;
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

export function formRulesFor<Asked extends Question>(
  race: AskingRace<Asked>,
  distance: AskingDistance = ANY_DISTANCE,
  round?: AskingRound,
): FormRules<Asked> {
  const prefectureCodes = round?.prefectureCodes ?? [];
  return {
    raceDay: distance.date ?? race.raceDate,
    feeYen: unitFee(distance, round),
    timeLimitMin: distance.timeLimitMin,
    partyMin: distance.partyMin,
    partyMax: distance.partyMax,
    feeUnit: distance.feeUnit,
    divisions: distance.divisions,
    questions: race.questions.filter((question) => servesDistance(question, distance.id)),
    asksRunnerDetails: race.asksRunnerDetails,
    asksAddress: race.asksAddress || prefectureCodes.length > 0,
    givesShirt: race.givesShirt,
    eligibility: round?.eligibility ?? null,
    prefectureCodes,
  };
}

export const takesParty = ({ partyMax }: { partyMax: number }): boolean => partyMax > 1;
