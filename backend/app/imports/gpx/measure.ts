/** Longitude, latitude and, where the file has one, the height in metres. */
export type GpxPosition = [longitude: number, latitude: number, heightM?: number];

export interface Measures {
  distanceKm: number;
  elevationGainM: number | null;
  profile: number[] | null;
}

const EARTH_RADIUS_M = 6_371_000;
const PROFILE_POINTS = 101;
const STEP_M = 10;
/** Recorded heights jitter: adding up every rise overstates a trail's gain by half. */
const SMOOTHING_M = 60;
const SMALLEST_CLIMB_M = 3;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

function metresBetween([lon1, lat1]: GpxPosition, [lon2, lat2]: GpxPosition): number {
  const chord =
    Math.sin(radians(lat2 - lat1) / 2) ** 2 +
    Math.cos(radians(lat1)) * Math.cos(radians(lat2)) * Math.sin(radians(lon2 - lon1) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(chord));
}

interface Station {
  atM: number;
  heightM: number;
}

/** Heights at `count` even steps along the whole length, between the stations that have one. */
function resample(stations: [Station, ...Station[]], lengthM: number, count: number): number[] {
  let next = 0;
  return Array.from({ length: count }, (_, step) => {
    const atM = (lengthM * step) / (count - 1);
    while ((stations[next]?.atM ?? Infinity) < atM) next += 1;
    const from = stations[next - 1] ?? stations[0];
    const to = stations[next] ?? from;
    const share = to.atM > from.atM ? (atM - from.atM) / (to.atM - from.atM) : 0;
    return from.heightM + (to.heightM - from.heightM) * share;
  });
}

/** The window narrows towards the ends, so that the start and the finish keep their heights. */
const smoothed = (heights: number[]): number[] =>
  heights.map((_, index) => {
    const reach = Math.min(SMOOTHING_M / STEP_M / 2, index, heights.length - 1 - index);
    const around = heights.slice(index - reach, index + reach + 1);
    return around.reduce((sum, height) => sum + height) / around.length;
  });

/** Adds up each climb from its foot to its top. A dip or a bump under SMALLEST_CLIMB_M is noise. */
function gainOf(heights: number[]): number {
  let [gain, foot, top] = [0, Infinity, Infinity];
  for (const height of [...heights, -Infinity]) {
    if (height > top) top = height;
    else if (height < foot || height <= top - SMALLEST_CLIMB_M) {
      if (top - foot >= SMALLEST_CLIMB_M) gain += top - foot;
      foot = top = height;
    }
  }
  return Math.round(gain);
}

/** No course is this long, so a stray point cannot make the resampling endless. */
const MAX_TRACK_KM = 1000;

/** The gap between two segments was not run, so it adds no distance. */
export function measure(segments: GpxPosition[][]): Measures {
  const stations: Station[] = [];
  let lengthM = 0;
  for (const points of segments) {
    for (const [index, point] of points.entries()) {
      lengthM += metresBetween(points[index - 1] ?? point, point);
      if (point[2] !== undefined) stations.push({ atM: lengthM, heightM: point[2] });
    }
  }
  const distanceKm = Math.round(lengthM / 10) / 100;

  const [first, ...others] = stations;
  const coveredM = (others.at(-1)?.atM ?? 0) - (first?.atM ?? 0);
  // Route planners without height data write 0 for every point.
  const hasHeights = first && coveredM > lengthM / 2 && stations.some(({ heightM }) => heightM !== 0);
  if (!hasHeights || distanceKm >= MAX_TRACK_KM) return { distanceKm, elevationGainM: null, profile: null };

  const heightsAt = (count: number) => resample([first, ...others], lengthM, count);
  return {
    distanceKm,
    elevationGainM: gainOf(smoothed(heightsAt(Math.ceil(lengthM / STEP_M) + 1))),
    profile: heightsAt(PROFILE_POINTS).map((height) => Math.round(height * 10) / 10),
  };
}
