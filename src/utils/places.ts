interface Places {
  capacity: number | null;
  placesLeft: number | null;
}

/** A tenth of all the places, or of a round's quota in each, or fewer, but some. Where any capacity is unknown, nothing is said to be scarce. */
export function hasFewPlaces(groups: readonly Places[], quota: number | null = null): boolean {
  let [all, left] = [0, 0];
  for (const { capacity, placesLeft } of groups) {
    if (capacity === null || placesLeft === null) return false;
    all += Math.min(capacity, quota ?? Infinity);
    left += placesLeft;
  }
  return left > 0 && left <= Math.ceil(all / 10);
}
