import { changeDeadlineOf, roundsOf, type RaceWithRounds } from '@domain/rounds';
import { isoInstant } from '@domain/time';
import { every, replyTo } from './steps';

/** Each race of format 1 was a plain one: one window, one runner and one price. */
export const LISTING_STEPS = [
  every('distance', (distance) => ({
    ...distance,
    date: null,
    feeUnit: 'person',
    partyMin: 1,
    partyMax: 1,
    elevationGainM: null,
    divisions: [],
  })),
  every('race', (race) => ({
    ...race,
    rounds: roundsOf({ ...(race as RaceWithRounds), rounds: [] }).map((round) => ({
      ...round,
      status: race.status,
    })),
    tags: [],
    townEn: null,
  })),
  replyTo('/races/{id}', (race) => ({
    ...race,
    questions: [],
    asksAddress: false,
    givesShirt: true,
    allowsSeveralDistances: false,
    hasWaitingList: true,
    daysToPay: 7,
    refundDeadline: null,
    changeDeadline: isoInstant(changeDeadlineOf({ ...(race as RaceWithRounds), changeDeadline: null })),
    certifications: [],
    gifts: [],
    guidelines: [],
    profiles: [],
    editions: [],
  })),
  every('event', (event) => ({
    ...event,
    hasWaitingList: true,
    enteredElsewhere: false,
    howToApply: null,
    contact: null,
    townEn: null,
  })),
  every('course', (course) => ({ ...course, townEn: null })),
  replyTo('/teams/{id}', (team) => ({ ...team, townEn: null })),
];
