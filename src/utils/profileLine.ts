/** Without a least span, a flat course's few metres would be drawn as mountains. */
const LEAST_SPAN_M = 40;

/** The height at a drawing's floor, and the metres from there to its top. */
export function profileScale(heights: readonly number[]): { lowest: number; span: number } {
  const lowest = Math.min(...heights);
  return { lowest, span: Math.max(Math.max(...heights) - lowest, LEAST_SPAN_M) };
}

/** An SVG path through heights at even steps, in a box whose floor is the lowest of them. */
export function profileLine(heights: readonly number[], width: number, height: number): string {
  const { lowest, span } = profileScale(heights);
  const points = heights.map((metres, index) => {
    const x = (index / Math.max(heights.length - 1, 1)) * width;
    return `${x.toFixed(1)} ${(height * (1 - (metres - lowest) / span)).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
