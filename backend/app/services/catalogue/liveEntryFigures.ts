import { freePlaces, placesForNewcomers } from '@domain/entries/capacity';
import { bookIdOf, distancePool } from '@domain/entries/entryRecord';
import { findPool } from '@domain/entries/guidelines';
import { leadingRound, placesLeftIn, roundsServing, servesDistance } from '@domain/rounds';
import type { RaceInDetail } from '@domain/schemas/details';
import type { RaceRound } from '@domain/schemas/round';
import { isoInstant } from '@domain/time';
import { readBooks } from '../entries/readBooks';
import type { Site } from '../site';

const ifCapped = (places: number) => (Number.isFinite(places) ? places : null);

const hasQuotas = ({ rounds }: RaceInDetail) => rounds.some(({ quota }) => quota !== null);

const needsItsBook = (race: RaceInDetail) =>
  hasQuotas(race) ||
  race.rounds.some(({ method }) => method === 'lottery') ||
  race.questions.some(({ options }) => options.some(({ stock }) => stock !== null));

/** Adds what only a race's entry book knows: places after quotas, stocks and odds. A plain race reads nothing. */
export async function withLiveEntryFigures({ db, clock }: Site, race: RaceInDetail): Promise<RaceInDetail> {
  const bookId = bookIdOf({ raceId: race.id });
  const book = needsItsBook(race) && (await readBooks(db, [bookId], clock.now())).get(bookId);
  if (!book) return race;

  const withFigures = (round: RaceRound): RaceRound => {
    const pools = race.distances.flatMap(({ id }) => {
      const pool = servesDistance(round, id) && findPool(book.guidelines, distancePool(id));
      return pool ? { distanceId: id, pool } : [];
    });
    if (round.method === 'lottery' && !book.guidelines.drawnAt[round.id]) {
      const odds = pools.map(({ distanceId, pool }) => ({
        distanceId,
        applied: book.counts.of(pool.id, round.id).applied,
        places: ifCapped(freePlaces(book, pool, round.id)),
      }));
      return { ...round, odds };
    }
    if (round.method !== 'first_come' || round.status === 'closed' || !hasQuotas(race)) return round;
    const left = pools.map(({ distanceId, pool }) => [
      distanceId,
      ifCapped(placesForNewcomers(book, pool, round.id)),
    ]);
    return { ...round, placesLeft: Object.fromEntries(left) };
  };

  const rounds = race.rounds.map(withFigures);
  const distances = race.distances.map((distance) => ({
    ...distance,
    placesLeft: placesLeftIn(leadingRound(roundsServing(rounds, [distance]), book.now), distance),
  }));
  return {
    ...race,
    distances,
    rounds,
    isFull: distances.length > 0 && distances.every(({ placesLeft }) => placesLeft === 0),
    changeDeadline: isoInstant(book.guidelines.changeDeadline),
    questions: race.questions.map((question) => ({
      ...question,
      options: question.options.map((option) => ({
        ...option,
        stockLeft:
          option.stock === null
            ? null
            : Math.max(option.stock - book.counts.stockHeld(question.id, option.label), 0),
      })),
    })),
  };
}
