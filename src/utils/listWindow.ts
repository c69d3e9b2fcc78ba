/** The lines of a long list that are drawn, from `first` up to `end`, and the room that stands in for the others. */
export interface ListWindow {
  first: number;
  end: number;
  above: number;
  below: number;
}

/** How far beyond the view lines are drawn, in heights of the view. */
const MARGIN = 1;

const sum = (heights: readonly number[]) => heights.reduce((total, height) => total + height, 0);

function lineAt(heights: readonly number[], offset: number): number {
  let bottom = 0;
  const index = heights.findIndex((height) => (bottom += height) > offset);
  return index < 0 ? heights.length - 1 : index;
}

/**
 * The next step from `drawn` towards the lines around the view. Those in view come at once, and the margins one line
 * at a time, so that no step holds up a frame for long. `top` is measured from the first line.
 */
export function nextWindow(
  heights: readonly number[],
  { top, height }: { top: number; height: number },
  drawn: Pick<ListWindow, 'first' | 'end'>,
): ListWindow {
  const at = (views: number) => Math.max(0, lineAt(heights, top + views * height));
  const first = Math.max(at(-MARGIN), Math.min(at(0), drawn.first - 1));
  const end = Math.min(heights.length, 1 + Math.min(at(1 + MARGIN), Math.max(at(1), drawn.end)));
  return { first, end, above: sum(heights.slice(0, first)), below: sum(heights.slice(end)) };
}
