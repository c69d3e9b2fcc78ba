import { closesSoon, windowStatus } from '@domain/entryWindow';
import type { Race } from '@domain/schemas/race';
import { endOfTokyoDay } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useFormats } from '@/i18n/formats';

/** From the instants and the server's clock, never from `race.status`, which ages in the cache. */
export const useRaceStatus = (race: Race) => {
  const raceEndsAt = endOfTokyoDay(race.raceDate);
  return useClock(
    (now) => (now > raceEndsAt ? 'closed' : windowStatus(race, now)),
    [race.entryOpensAt, race.entryClosesAt, raceEndsAt],
  );
};

/** The next end of the entry window, in words; null where there is none to wait for. */
export function useRaceDeadline(race: Race) {
  const format = useFormats();
  const { entryOpensAt: opensAt, entryClosesAt: closesAt } = race;
  return useClock(
    (now) => {
      const status = windowStatus(race, now);
      if (race.disruption || !opensAt || !closesAt || status === 'closed') return null;
      return status === 'open'
        ? {
            text: format.closes(closesAt, now),
            countdown: format.timeLeft(closesAt, now),
            isUrgent: closesSoon(race, now),
          }
        : { text: format.opens(opensAt, now), countdown: format.timeUntil(opensAt, now), isUrgent: false };
    },
    [opensAt, closesAt],
  );
}
