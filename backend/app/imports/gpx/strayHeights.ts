// A lost height is written as 0 or as a spike. A real climb is told from one by the slopes that lead up to it.

export interface Station {
  /** From the start. */
  atM: number;
  heightM: number;
}

const HEIGHTS_ON_EARTH_M = { lowest: -450, highest: 8900 };
/** How far a spike may last, in stations or in metres. */
const LONGEST_SPIKE = { stations: 5, metres: 200 };
const MOST_STATIONS_IN_A_SPIKE = 120;

/** Stations that nearly coincide would give any gradient. */
const gradient = (from: Station, to: Station) =>
  Math.abs(to.heightM - from.heightM) / Math.max(Math.abs(to.atM - from.atM), 5);

/** Whether the step from a sound station to a doubtful one breaks with the slope that the sound side has. */
const breakTest =
  (leastRiseM: number, leastGradient: number) => (doubtful?: Station, sound?: Station, beyond?: Station) =>
    doubtful !== undefined &&
    sound !== undefined &&
    Math.abs(doubtful.heightM - sound.heightM) > leastRiseM &&
    gradient(sound, doubtful) > leastGradient + 3 * (beyond ? gradient(sound, beyond) : leastGradient);

const breaksToZero = breakTest(5, 0.05);
const breaksToSpike = breakTest(20, 0.3);

/** A run of zeros is the sea only if the course comes down to it, or climbs from it, at a slope like its own. */
function withoutLostZeros(stations: Station[]): Station[] {
  const isLost = new Array<boolean>(stations.length);
  const known = (index: number) => (stations[index]?.heightM === 0 ? undefined : stations[index]);
  for (let start = 0; start < stations.length; start++) {
    if (known(start)) continue;
    let end = start;
    while (end < stations.length && !known(end)) end++;
    const dropsIn = start === 0 || breaksToZero(stations[start], known(start - 1), known(start - 2));
    const jumpsOut = end === stations.length || breaksToZero(stations[end - 1], known(end), known(end + 1));
    // Route planners without height data write 0 for every point, which is lost by both tests too.
    isLost.fill(dropsIn && jumpsOut, start, end);
    start = end;
  }
  return stations.filter((_, index) => !isLost[index]);
}

/** The index after a spike that starts at `start`, or `start` if none does. */
function endOfSpike(stations: Station[], start: number, [beyond, last]: (Station | undefined)[]): number {
  const first = stations[start];
  if (!first || (last && !breaksToSpike(first, last, beyond))) return start;
  for (let end = start + 1; end <= Math.min(start + MOST_STATIONS_IN_A_SPIKE, stations.length); end++) {
    const [inside = first, next, after] = stations.slice(end - 1, end + 2);
    const isBrief = end - start <= LONGEST_SPIKE.stations;
    if (!isBrief && inside.atM - first.atM > LONGEST_SPIKE.metres) break;
    // At either end of the track only one side can speak, so it must leave no doubt.
    if (!next) return last && beyond && gradient(last, first) > 1 ? end : start;
    if (!breaksToSpike(inside, next, after)) continue;
    if (!last) {
      const following = stations.slice(end, end + LONGEST_SPIKE.stations + 1);
      const staysThere = following.every((later) => isNear(next, later, inside));
      return after && staysThere && gradient(inside, next) > 1 ? end : start;
    }
    if (isNear(last, next, first)) return end;
  }
  return start;
}

const isNear = (sound: Station, other: Station, doubtful: Station) =>
  Math.abs(other.heightM - sound.heightM) < Math.abs(doubtful.heightM - sound.heightM) / 2;

export function withoutStrayHeights(recorded: Station[]): Station[] {
  const { lowest, highest } = HEIGHTS_ON_EARTH_M;
  const stations = withoutLostZeros(
    recorded.filter(({ heightM }) => heightM >= lowest && heightM <= highest),
  );
  const kept: Station[] = [];
  for (let index = 0; index < stations.length; index++) {
    index = endOfSpike(stations, index, [kept.at(-2), kept.at(-1)]);
    const station = stations[index];
    if (station) kept.push(station);
  }
  return kept;
}
