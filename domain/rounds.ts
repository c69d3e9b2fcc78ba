// A race takes its entries in rounds. These rules read a stored race and one from the API alike.
import { applicationsCloseAt, lastMomentToJoin, type EventTiming } from './entryWindow';
import type { Round } from './schemas/round';
import { DAY_MS, epochMs, isoInstant, startOfTokyoDay, type Instant } from './time';
import type { WindowStatus } from './vocabulary';

const OPENING_SOON_DAYS = 14;
export const CLOSING_SOON_DAYS = 7;
const DAYS_TO_CHANGE = 14;

export interface RaceWithRounds {
  id: string;
  raceDate: string;
  entryOpensAt: string | null;
  entryClosesAt: string | null;
  closesWhenFull?: boolean;
  enteredElsewhere: boolean;
  rounds: readonly Round[];
}

export type RoundWindow = Record<'opensAt' | 'closesAt', Instant | null>;
type Audience = Pick<Round, 'eligibility' | 'prefectureCodes'>;

export const ownRoundId = (raceId: string): string => `${raceId}:entry`;

const ownRound = (race: RaceWithRounds): Round => ({
  id: ownRoundId(race.id),
  label: '一般エントリー',
  method: 'first_come',
  opensAt: race.entryOpensAt,
  closesAt: race.entryClosesAt,
  closesWhenFull: race.closesWhenFull ?? false,
  resultAt: null,
  eligibility: null,
  prefectureCodes: [],
  distanceIds: [],
  quota: null,
  feeYen: null,
  losersRoundId: null,
  url: null,
});

/** Never empty: a race without rounds has one, made from its own window. */
export function roundsOf(race: RaceWithRounds): Round[] {
  const rounds =
    race.rounds.length > 0
      ? race.rounds
      : [race.enteredElsewhere ? { ...ownRound(race), method: 'elsewhere' as const } : ownRound(race)];
  return rounds.map((round) =>
    round.closesWhenFull && round.closesAt === null
      ? { ...round, closesAt: isoInstant(startOfTokyoDay(race.raceDate) - 1) }
      : round,
  );
}

/** For a round or a question. */
export const servesDistance = ({ distanceIds }: Pick<Round, 'distanceIds'>, distanceId: string): boolean =>
  distanceIds.length === 0 || distanceIds.includes(distanceId);

export const roundsFor = (race: RaceWithRounds, distanceId: string): Round[] =>
  roundsOf(race).filter((round) => servesDistance(round, distanceId));

/** Where no distances are known, every round counts. */
export const roundsServing = <Each extends Pick<Round, 'distanceIds'>>(
  rounds: readonly Each[],
  distances: readonly { id: string }[],
): Each[] =>
  rounds.filter((round) => distances.length === 0 || distances.some(({ id }) => servesDistance(round, id)));

/** A round has figures of its own only where quotas make them differ from the distance's. */
export const placesLeftIn = (
  round: Pick<Round, 'placesLeft'> | null | undefined,
  distance: { id: string; placesLeft: number | null },
): number | null => (round?.placesLeft ? (round.placesLeft[distance.id] ?? null) : distance.placesLeft);

export const isOpenToAll = ({ eligibility, prefectureCodes }: Audience): boolean =>
  eligibility === null && prefectureCodes.length === 0;

/** A round is named only where there are others to tell it from. */
export const roundNameIn = (
  race: Pick<RaceWithRounds, 'rounds'>,
  round: Pick<Round, 'label'>,
): string | null => (race.rounds.length > 1 ? round.label : null);

/** Both ends belong to the window. One known end can show that it is over or still to come, never that it is open. */
export function roundStatus({ opensAt, closesAt }: RoundWindow, now: number): WindowStatus {
  if (closesAt !== null && now > epochMs(closesAt)) return 'closed';
  if (opensAt !== null && now < epochMs(opensAt)) return 'opening_soon';
  return opensAt === null || closesAt === null ? 'unannounced' : 'open';
}

const isWithinDays = (instant: Instant | null, days: number, now: number): boolean =>
  instant !== null && epochMs(instant) - now <= days * DAY_MS;

export const opensSoon = (round: RoundWindow, now: number): boolean =>
  roundStatus(round, now) === 'opening_soon' && isWithinDays(round.opensAt, OPENING_SOON_DAYS, now);

/** A closing counts even if nobody has said when the round opened. */
export const closesSoon = (round: RoundWindow, now: number): boolean =>
  ['open', 'unannounced'].includes(roundStatus(round, now)) &&
  isWithinDays(round.closesAt, CLOSING_SOON_DAYS, now);

/** Just after each of these, a round's status changes or it starts to open or close soon. */
export function lastInstantsBeforeChanges({ opensAt, closesAt }: RoundWindow): number[] {
  const [opens, closes] = [epochMs(opensAt ?? NaN), epochMs(closesAt ?? NaN)];
  return [
    opens - OPENING_SOON_DAYS * DAY_MS - 1,
    opens - 1,
    closes - CLOSING_SOON_DAYS * DAY_MS - 1,
    closes,
  ].filter(Number.isFinite);
}

/** Lowest leads. A general round whose dates are not out keeps its race from reading closed; a restricted one does not. */
function precedence(
  round: RoundWindow & Audience,
  now: number,
): [rank: number, instant: number, tie: number] {
  const restricted = Number(!isOpenToAll(round));
  const closes = epochMs(round.closesAt ?? Infinity);
  switch (roundStatus(round, now)) {
    case 'open':
      return [restricted, closes, 0];
    case 'opening_soon':
      return [2, epochMs(round.opensAt ?? Infinity), restricted];
    case 'unannounced':
      return [restricted && round.closesAt === null ? 5 : 3, closes, restricted];
    case 'closed':
      return [4, -closes, restricted];
  }
}

/**
 * The round that speaks for a race: of the open ones that anybody may enter, the first to close; else any open one;
 * else the next to open; else the last to close.
 */
export function leadingRound<Each extends RoundWindow & Audience>(
  rounds: readonly Each[],
  now: number,
): Each | undefined {
  if (rounds.length < 2) return rounds[0];
  return rounds
    .map((round) => ({ round, order: precedence(round, now) }))
    .sort(({ order: a }, { order: b }) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2])[0]?.round;
}

/**
 * The last instant for waiting, offers, releases and changes. By default it is two weeks after the last round closes
 * or is drawn, so that unpaid places still pass on. `drawnAt` holds the draws that have been made, by round.
 */
export function changeDeadlineOf(
  race: RaceWithRounds & { changeDeadline: Instant | null },
  drawnAt: Partial<Record<string, Instant | null>> = {},
): number {
  const endOf = ({ id, method, closesAt, resultAt }: Round) =>
    epochMs((method === 'lottery' ? (drawnAt[id] ?? resultAt) : closesAt) ?? Infinity);
  const deadline = race.changeDeadline ?? Math.max(...roundsOf(race).map(endOf)) + DAYS_TO_CHANGE * DAY_MS;
  return Math.min(epochMs(deadline), startOfTokyoDay(race.raceDate) - 1);
}

export const eventChangeDeadline = (event: EventTiming): number =>
  Math.min(applicationsCloseAt(event) + DAYS_TO_CHANGE * DAY_MS, lastMomentToJoin(event));
