import type { Division } from './schemas/race';

const ADULT_AGE = 18;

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

export const isForChildren = ({
  label,
  maxAge = null,
}: {
  label: string;
  maxAge?: number | null;
}): boolean =>
  maxAge === null ? SCHOOL_CLASS.test(label) && !GROWN_UPS_TOO.test(label) : maxAge <= ADULT_AGE;

/** The least that an adult pays, or where only children run, the least that they do. */
export function adultFee(distance: PricedDistance, round?: Priced | null): number | null {
  const forAdults = distance.divisions.filter((division) => !isForChildren(division));
  const divisions = forAdults.length > 0 ? forAdults : distance.divisions;
  if (divisions.length === 0) return unitFee(distance, round);
  const fees = divisions.flatMap((division) => unitFee(distance, round, division) ?? []);
  return fees.length > 0 ? Math.min(...fees) : null;
}

export const isChildrensDistance = ({ label, divisions }: PricedDistance & { label: string }): boolean =>
  divisions.length > 0 ? divisions.every(isForChildren) : isForChildren({ label });
