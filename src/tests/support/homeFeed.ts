import { DAY_MS, epochMs, isoInstant } from '@domain/time';
import { TEST_START } from './standinControls';

/** An instant so many days, and further milliseconds, after the tests' start. */
export const inDays = (days: number, ms = 0) => isoInstant(epochMs(TEST_START) + days * DAY_MS + ms);

/** A race named by its id, with its entry window in instants. */
export const raceNamed = (id: string, entryOpensAt: string, entryClosesAt: string, more: object = {}) => ({
  id,
  name: id,
  prefectureCode: 13,
  raceDate: '2026-11-01',
  entryOpensAt,
  entryClosesAt,
  distances: [
    {
      id: `${id}-10k`,
      label: '10km',
      distanceKm: 10,
      feeYen: 4000,
      timeLimitMin: 90,
      startTime: '10:00',
      capacity: 100,
    },
  ],
  ...more,
});

export const entryFor = (raceId: string) => ({
  raceId,
  distanceId: `${raceId}-10k`,
  answers: { tshirtSize: 'M', estimatedFinishMin: 60 },
  agreedToTerms: true,
});
