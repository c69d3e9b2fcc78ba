// A race and an event are entered by the same rules. This is where their differences end.
import { lateEntryUntil } from '../entryWindow';
import { eventBarrier, roundBarrier, type EntryBarrier } from '../entryBarrier';
import { DAYS_TO_PAY } from '../entryRules';
import { formRulesFor, type FormRules } from '../form/rules';
import type { RefundDeadline } from '../money/refundTerms';
import { changeDeadlineOf, eventChangeDeadline, leadingRound, roundsOf, servesDistance } from '../rounds';
import type { EntryListing } from '../schemas/entry';
import type { Round } from '../schemas/round';
import type { Disruption } from '../vocabulary';
import { bookIdOf, distancePool, eventPool } from './entryRecord';
import type { ListedDistance, ListedEvent, ListedRace } from './listed';

/** The places of one distance or one event. */
export interface Pool {
  id: string;
  /** Null for an event. */
  distance: ListedDistance | null;
  capacity: number | null;
  listing: EntryListing;
  /** Those that serve it. */
  rounds: Round[];
  barrierIn(round: Round, now: number): EntryBarrier | null;
  /** Null for an event, which asks nothing. */
  formRulesIn(round: Round | undefined): FormRules | null;
}

/** All that the organiser has laid down for entering (大会要項). */
export interface Guidelines {
  bookId: string;
  race: ListedRace | null;
  event: ListedEvent | null;
  pools: Pool[];
  rounds: Round[];
  /** The draws that have been made, by round. */
  drawnAt: Partial<Record<string, string>>;
  /** The last instant for waiting, offers, releases and changes. */
  changeDeadline: number;
  daysToPay: number;
  hasWaitingList: boolean;
  withdrawn: boolean;
  disruption: Disruption | null;
  refundDeadline: RefundDeadline;
  /** For each paid place of a race that is called off. Null is the whole fee. */
  callOffRefundYen: number | null;
  /** Null takes the operator's. */
  terms: string | null;
}

const summaryOf = ({ prefectureCode, town, disruption, notice, isSample }: ListedRace | ListedEvent) => ({
  prefectureCode,
  town,
  disruption,
  notice,
  isSample,
});

const settingsOf = (listed: ListedRace | ListedEvent) => ({
  hasWaitingList: listed.hasWaitingList,
  withdrawn: listed.withdrawn,
  disruption: listed.disruption,
  callOffRefundYen: listed.callOffRefundYen,
  terms: listed.terms,
});

export function raceGuidelines(race: ListedRace, drawnAt: Guidelines['drawnAt'] = {}): Guidelines {
  const rounds = roundsOf(race);
  const poolOf = (distance: ListedDistance): Pool => ({
    id: distancePool(distance.id),
    distance,
    capacity: distance.capacity,
    listing: {
      kind: 'race',
      name: race.name,
      nameEn: race.nameEn,
      date: distance.date ?? race.raceDate,
      endDate: null,
      startTime: distance.startTime,
      venue: race.venue,
      distanceLabel: distance.label,
      distanceKm: distance.distanceKm,
      ...summaryOf(race),
    },
    rounds: rounds.filter((round) => servesDistance(round, distance.id)),
    barrierIn: (round, now) =>
      roundBarrier(race, round, distance, now) ?? (drawnAt[round.id] ? 'closed' : null),
    formRulesIn: (round) => formRulesFor(race, distance, round),
  });
  return {
    bookId: bookIdOf({ raceId: race.id }),
    race,
    event: null,
    pools: race.distances.map(poolOf),
    rounds,
    drawnAt,
    changeDeadline: changeDeadlineOf(race, drawnAt),
    daysToPay: race.daysToPay,
    refundDeadline: race.refundDeadline,
    ...settingsOf(race),
  };
}

export function eventGuidelines(event: ListedEvent): Guidelines {
  const rounds = roundsOf({
    id: event.id,
    raceDate: event.startDate,
    entryOpensAt: null,
    entryClosesAt: event.applicationDeadline,
    enteredElsewhere: false,
    rounds: [],
  });
  const pool: Pool = {
    id: eventPool(event.id),
    distance: null,
    capacity: event.capacity,
    listing: {
      kind: 'event',
      name: event.title,
      nameEn: event.titleEn,
      date: event.startDate,
      endDate: event.endDate,
      startTime: event.startTime,
      lateEntryUntil: lateEntryUntil(event),
      venue: event.meetingPoint ?? event.venue,
      distanceLabel: null,
      distanceKm: event.distanceKm,
      ...summaryOf(event),
    },
    rounds,
    barrierIn: (_, now) => eventBarrier(event, now),
    formRulesIn: () => null,
  };
  return {
    bookId: bookIdOf({ eventId: event.id }),
    race: null,
    event,
    pools: [pool],
    rounds,
    drawnAt: {},
    changeDeadline: eventChangeDeadline(event),
    daysToPay: DAYS_TO_PAY,
    refundDeadline: null,
    ...settingsOf(event),
  };
}

export const findPool = ({ pools }: Guidelines, poolId: string): Pool | undefined =>
  pools.find(({ id }) => id === poolId);

/** The database keeps a distance or an event that has entries from being deleted. */
export function poolOf(guidelines: Guidelines, { poolId }: { poolId: string }): Pool {
  const pool = findPool(guidelines, poolId);
  if (!pool) throw new Error(`${poolId} has entries but is not listed`);
  return pool;
}

/** Undefined where an editor has since replaced the round. Its entries go on, under the capacity alone. */
export const findRound = ({ rounds }: Pick<Pool, 'rounds'>, roundId: string): Round | undefined =>
  rounds.find(({ id }) => id === roundId);

export const chosenRound = (pool: Pool, roundId: string | undefined, now: number): Round | undefined =>
  roundId === undefined ? leadingRound(pool.rounds, now) : findRound(pool, roundId);
