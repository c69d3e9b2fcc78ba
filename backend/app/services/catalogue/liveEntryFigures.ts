import { freePlaces, placesForNewcomers } from '@domain/entries/capacity';
import { bookIdOf, distancePool } from '@domain/entries/entryRecord';
import { findPool } from '@domain/entries/guidelines';
import { leadingRound, servesDistance } from '@domain/rounds';
import type { RaceInDetail } from '@domain/schemas/details';
import type { RaceDistance } from '@domain/schemas/race';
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

  const afterQuotas = (distance: RaceDistance): RaceDistance => {
    const pool = findPool(book.guidelines, distancePool(distance.id));
    const round = pool && leadingRound(pool.rounds, book.now);
    if (!pool || round?.method !== 'first_come') return distance;
    return { ...distance, placesLeft: ifCapped(placesForNewcomers(book, pool, round.id)) };
  };
  const withOdds = (round: RaceRound): RaceRound => {
    if (round.method !== 'lottery' || book.guidelines.drawnAt[round.id]) return round;
    const odds = race.distances.flatMap(({ id }) => {
      const pool = servesDistance(round, id) && findPool(book.guidelines, distancePool(id));
      if (!pool) return [];
      const { applied } = book.counts.of(pool.id, round.id);
      return { distanceId: id, applied, places: ifCapped(freePlaces(book, pool, round.id)) };
    });
    return { ...round, odds };
  };
  const distances = hasQuotas(race) ? race.distances.map(afterQuotas) : race.distances;
  return {
    ...race,
    distances,
    rounds: race.rounds.map(withOdds),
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
