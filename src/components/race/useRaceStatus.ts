import { closesSoon, roundNameIn } from '@domain/rounds';
import type { Race } from '@domain/schemas/race';
import { endOfTokyoDay } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import {
  leadingRoundOf,
  nextEndOf,
  roundInstants,
  roundSoon,
  statusIn,
  type RoundEnd,
} from '@/utils/raceRounds';

export interface ShownRace {
  race: Race;
  /** The section of Home that it stands in. */
  section?: RoundEnd;
}

/** The round that a race is shown by: its leading one, or in a section of Home the one that put it there. */
export const useShownRound = (race: Race, section?: RoundEnd) =>
  useClock(
    (now) => (section && roundSoon(race, section, now)) ?? leadingRoundOf(race, now),
    roundInstants(race),
  );

export function useRaceStatus(race: Race, section?: RoundEnd) {
  const round = useShownRound(race, section);
  return useClock(
    (now) => statusIn(race, round, now),
    [round?.opensAt, round?.closesAt, endOfTokyoDay(race.raceDate)],
  );
}

/** The next end of the shown round, in words; null where there is none to wait for. */
export function useRaceDeadline(race: Race, section?: RoundEnd) {
  const { t } = useTexts();
  const format = useFormats();
  const round = useShownRound(race, section);
  return useClock(
    (now) => {
      if (!round || race.disruption || statusIn(race, round, now) === 'closed') return null;
      const roundName = roundNameIn(race, round);
      const next = nextEndOf(round, now);
      if (next?.end === 'opening') {
        const countdown = format.timeUntil(next.at, now);
        return { text: format.opens(next.at, now), roundName, countdown, isUrgent: false };
      }
      if (round.closesWhenFull)
        return { text: t('race.rounds.untilFull'), roundName, countdown: null, isUrgent: false };
      return (
        next && {
          text: format.closes(next.at, now),
          roundName,
          countdown: format.timeLeft(next.at, now),
          isUrgent: closesSoon(round, now),
        }
      );
    },
    [round?.opensAt, round?.closesAt],
  );
}
