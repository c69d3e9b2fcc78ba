import { isOpenToAll } from './rounds';
import type { Race } from './schemas/race';

type Edition = Pick<Race, 'raceDate' | 'rounds'>;

/** When anybody could first enter; failing that, when somebody could. */
function firstOpening({ rounds }: Edition): string | undefined {
  const earliest = (some: Edition['rounds']) => some.flatMap(({ opensAt }) => opensAt ?? []).sort()[0];
  return earliest(rounds.filter(isOpenToAll)) ?? earliest(rounds);
}

/**
 * What a runner who waits for dates has to go by: the last edition's opening, on a coming race that has none yet, or a
 * race's own once it is run and has no next edition.
 */
export function lastKnownOpening(race: Edition, others: Edition[], today: string) {
  const isWaitedFor =
    race.raceDate >= today ? !firstOpening(race) : others.every(({ raceDate }) => raceDate <= race.raceDate);
  const [last] = [race, ...others]
    .filter((edition) => edition.raceDate <= race.raceDate && firstOpening(edition))
    .sort((a, b) => b.raceDate.localeCompare(a.raceDate));
  const opensAt = last && firstOpening(last);
  return isWaitedFor && last && opensAt
    ? { raceDate: last.raceDate, opensAt, isOwn: last === race }
    : undefined;
}
