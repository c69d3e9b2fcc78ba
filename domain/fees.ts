import { ADULT_AGE } from './form/age';
import { isOpenToAll, leadingRound, roundsFor, type RaceWithRounds } from './rounds';
import type { Division } from './schemas/race';
import type { Round } from './schemas/round';

interface Priced {
  feeYen: number | null;
}

export interface PricedDistance extends Priced {
  divisions: readonly Pick<Division, 'feeYen' | 'maxAge' | 'label'>[];
}

/** What one runner pays, or one party where the distance charges by the party. Null where it is not known. */
export const unitFee = (distance: Priced, round?: Priced | null, division?: Priced | null): number | null =>
  division?.feeYen ?? round?.feeYen ?? distance.feeYen;

/** Guidelines often name a class by its school and give no ages. */
const SCHOOL_CLASS =
  /未就学|幼児|小学|中学|高校|小中|中高|キッズ|ジュニア|こども|子ども|子供|\b(kids?|juniors?|child(ren)?)\b/i;
const GROWN_UPS_TOO = /以上|一般|親子|大人/;

const isForChildren = ({ label, maxAge = null }: { label: string; maxAge?: number | null }): boolean =>
  maxAge === null ? SCHOOL_CLASS.test(label) && !GROWN_UPS_TOO.test(label) : maxAge <= ADULT_AGE;

/** The least that an adult pays, or where only children run, the least that they do. */
export function adultFee(distance: PricedDistance, round?: Priced | null): number | null {
  const forAdults = distance.divisions.filter((division) => !isForChildren(division));
  const divisions = forAdults.length > 0 ? forAdults : distance.divisions;
  if (divisions.length === 0) return unitFee(distance, round);
  const fees = divisions.flatMap((division) => unitFee(distance, round, division) ?? []);
  return fees.length > 0 ? Math.min(...fees) : null;
}

type ListedDistance = PricedDistance & { id: string; label: string };

const isChildrensDistance = ({ label, divisions }: ListedDistance): boolean =>
  divisions.length > 0 ? divisions.every(isForChildren) : isForChildren({ label });

/** The round whose fee a distance is shown at: its leading one, of those for anybody where it has any. */
export function pricingRound(race: RaceWithRounds, distanceId: string, now: number): Round | undefined {
  if (race.rounds.every(({ feeYen }) => feeYen === null)) return undefined;
  const rounds = roundsFor(race, distanceId);
  const forAll = rounds.filter(isOpenToAll);
  return leadingRound(forAll.length > 0 ? forAll : rounds, now);
}

export const currentFee = (race: RaceWithRounds, distance: ListedDistance, now: number): number | null =>
  adultFee(distance, pricingRound(race, distance.id, now));

/** The distances whose fees may stand for the race's: those for adults, unless it is a race for children. */
export function pricedDistances<Each extends ListedDistance>(distances: readonly Each[]): readonly Each[] {
  const forAdults = distances.filter((distance) => !isChildrensDistance(distance));
  return forAdults.length > 0 ? forAdults : distances;
}

/** The fee by which a distance is filtered and sorted. A children's run beside the main race has none. */
export const listedFee = (
  race: RaceWithRounds & { distances: readonly ListedDistance[] },
  distance: ListedDistance,
  now: number,
): number | null =>
  pricedDistances(race.distances).includes(distance) ? currentFee(race, distance, now) : null;
