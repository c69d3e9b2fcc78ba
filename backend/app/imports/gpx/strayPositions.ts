// A watch that has lost its fix writes 0, 0, the place where it was last used, or a point far off the path.
import { metresBetween, type GpxPoint } from './gpxPoint';

/** How many points in a row may be stray: on the way, and at either end. */
const LONGEST_DETOUR = 60;
const LONGEST_FALSE_END = 5;
/** Nobody runs this fast, so a longer step within its time is a jump. */
const JUMP = { metres: 100, metresASecond: 25 };
/** Without times only a far longer step is, since a planner draws a straight road with two points. */
const UNTIMED_JUMP = { metres: 3000, usualSteps: 20 };

const hasFix = ({ latitude, longitude }: GpxPoint) =>
  Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0);

const median = (values: number[]) =>
  values.filter(Number.isFinite).sort((a, b) => a - b)[values.length >> 1] ?? 0;

const speedBetween = (from: GpxPoint, to: GpxPoint) =>
  (metresBetween(from, to) * 1000) / (Math.abs((to.timeMs ?? NaN) - (from.timeMs ?? NaN)) || NaN);

/** Judged against the track's own habits, as planners make up times and space their points as they like. */
function jumpTest(points: GpxPoint[]) {
  const usual = (measure: typeof metresBetween) =>
    median(points.slice(1).map((to, index) => measure(points[index] ?? to, to)));
  const longest = Math.max(UNTIMED_JUMP.metres, usual(metresBetween) * UNTIMED_JUMP.usualSteps);
  const fastest = Math.max(JUMP.metresASecond, usual(speedBetween) * 5);
  return (from: GpxPoint, to: GpxPoint) => {
    const metres = metresBetween(from, to);
    return metres > longest || (metres > JUMP.metres && speedBetween(from, to) > fastest);
  };
}

export function withoutStrayPositions(recorded: GpxPoint[]): GpxPoint[] {
  const points = recorded.filter(hasFix);
  const isJump = jumpTest(points);
  const kept: GpxPoint[] = [];
  let resumeAt = 0;
  for (const [index, point] of points.entries()) {
    if (index < resumeAt) continue;
    const last = kept.at(-1);
    if (last && index > resumeAt && isJump(last, point)) {
      const ahead = points.slice(index, index + LONGEST_DETOUR + 1);
      const back = ahead.findIndex((next, step) => {
        const before = ahead[step - 1];
        return before && isJump(before, next) && metresBetween(last, next) < metresBetween(last, point) / 2;
      });
      const isFewOfMany = (count: number) => count <= LONGEST_FALSE_END && count * 4 < points.length;
      if (back > 0) {
        resumeAt = index + back;
        continue;
      }
      if (isFewOfMany(points.length - index)) break;
      if (isFewOfMany(index)) kept.length = 0;
    }
    kept.push(point);
  }
  return kept;
}
