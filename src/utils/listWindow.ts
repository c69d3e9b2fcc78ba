/** The lines of a long list that are drawn, from `first` up to `end`, and the room that stands in for the others. */
export interface ListWindow {
  first: number;
  end: number;
  above: number;
  below: number;
}

/** How far beyond the view lines are drawn, in heights of the view. Each drawn line adds to the cost of every frame. */
const [AHEAD, BEHIND] = [1.5, 0.5];

const sum = (heights: readonly number[]) => heights.reduce((total, height) => total + height, 0);

function lineAt(heights: readonly number[], offset: number): number {
  let bottom = 0;
  const index = heights.findIndex((height) => (bottom += height) > offset);
  return index < 0 ? heights.length - 1 : index;
}

type Lines = Pick<ListWindow, 'first' | 'end'>;

interface View {
  /** Measured from the first line. */
  top: number;
  height: number;
  /** It last moved towards the first line. */
  isRising: boolean;
}

const linesAround = (heights: readonly number[], { top, height }: View, over = 0, under = 0): Lines => ({
  first: Math.max(0, lineAt(heights, top - over * height)),
  end: lineAt(heights, top + (1 + under) * height) + 1,
});

/**
 * The next step from `drawn` towards the lines around the view. Those in view come at once. The margins get a quarter
 * of what they lack, so that steps are short, and grow only while the list falls behind.
 */
export function nextWindow(heights: readonly number[], view: View, drawn: Lines): ListWindow {
  const seen = linesAround(heights, view);
  const wanted = view.isRising
    ? linesAround(heights, view, AHEAD, BEHIND)
    : linesAround(heights, view, BEHIND, AHEAD);
  const stillLacking = (lacking: number) => Math.max(0, Math.floor((lacking * 3) / 4));
  const first = Math.min(seen.first, wanted.first + stillLacking(drawn.first - wanted.first));
  const end = Math.max(seen.end, wanted.end - stillLacking(wanted.end - drawn.end));
  return { first, end, above: sum(heights.slice(0, first)), below: sum(heights.slice(end)) };
}
