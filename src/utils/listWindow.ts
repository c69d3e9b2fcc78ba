/** The lines of a long list that are drawn, from `first` up to `end`, and the room that stands in for the others. */
export interface ListWindow {
  first: number;
  end: number;
  above: number;
  below: number;
}

/** How far beyond the view lines are drawn, in heights of the view. */
const MARGIN = 1.5;

const sum = (heights: readonly number[]) => heights.reduce((total, height) => total + height, 0);

function lineAt(heights: readonly number[], offset: number): number {
  let bottom = 0;
  const index = heights.findIndex((height) => (bottom += height) > offset);
  return index < 0 ? heights.length - 1 : index;
}

type Lines = Pick<ListWindow, 'first' | 'end'>;

/** `top` is measured from the first line. */
interface View {
  top: number;
  height: number;
}

const linesAround = (heights: readonly number[], { top, height }: View, margin: number): Lines => ({
  first: Math.max(0, lineAt(heights, top - margin * height)),
  end: lineAt(heights, top + (1 + margin) * height) + 1,
});

export function fillsView(heights: readonly number[], view: View, drawn: Lines): boolean {
  const { first, end } = linesAround(heights, view, 0);
  return drawn.first <= first && drawn.end >= end;
}

/**
 * The next step from `drawn` towards the lines around the view. Those in view come at once. The margins get a third
 * of what they lack, so that steps are short, and grow only while the list falls behind.
 */
export function nextWindow(heights: readonly number[], view: View, drawn: Lines): ListWindow {
  const [seen, wanted] = [linesAround(heights, view, 0), linesAround(heights, view, MARGIN)];
  const stillLacking = (lacking: number) => Math.max(0, Math.floor((lacking * 2) / 3));
  const first = Math.min(seen.first, wanted.first + stillLacking(drawn.first - wanted.first));
  const end = Math.max(seen.end, wanted.end - stillLacking(wanted.end - drawn.end));
  return { first, end, above: sum(heights.slice(0, first)), below: sum(heights.slice(end)) };
}
