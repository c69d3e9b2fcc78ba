import type { Bilingual } from '@domain/vocabulary';

interface Capped {
  capacity: number | null;
}

/** An unknown capacity sets no cap, so giving one is a cut too. */
export const cutsCapacity = (before: Capped | undefined, after: Capped): boolean =>
  before !== undefined && (after.capacity ?? Infinity) < (before.capacity ?? Infinity);

export const belowPlacesHeld = ({ capacity }: Capped, held = 0): Bilingual | null =>
  held > (capacity ?? Infinity)
    ? {
        ja: `すでに${held}人分の枠が埋まっています。定員をそれより少なくできません`,
        en: `The capacity cannot be below the ${held} places that are held`,
      }
    : null;
