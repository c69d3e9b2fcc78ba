export interface BibRange {
  bibFrom: number | null;
  bibTo: number | null;
}

export const MAX_BIB_NUMBER = 999_999;

/** Every number that a race has given out, as rising runs that do not touch. None is given twice, even if freed. */
export type UsedBibs = readonly Run[];
type Run = readonly [first: number, last: number];

function joined(runs: readonly Run[]): Run[] {
  const result: [number, number][] = [];
  for (const [first, last] of runs.toSorted((a, b) => a[0] - b[0])) {
    const previous = result.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else result.push([first, last]);
  }
  return result;
}

const firstFree = (taken: readonly Run[], from: number): number =>
  (taken.find(([first, last]) => first <= from && from <= last)?.[1] ?? from - 1) + 1;

const runOf = ({ bibFrom, bibTo }: BibRange): Run[] =>
  bibFrom === null || bibTo === null ? [] : [[bibFrom, bibTo]];

/**
 * The lowest unused number of the distance's range. A distance with no range, or whose range has run out, takes the
 * lowest outside every range: a lack of numbers must never hold up a payment.
 */
export function nextBib(
  used: UsedBibs,
  distance: BibRange | undefined,
  distances: readonly BibRange[],
): number {
  for (const [from, to] of distance ? runOf(distance) : []) {
    const free = firstFree(used, from);
    if (free <= to) return free;
  }
  return firstFree(joined([...used, ...distances.flatMap(runOf)]), 1);
}

function isUsed(used: UsedBibs, bib: number): boolean {
  let [low, high] = [0, used.length];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((used[middle]?.[0] ?? 0) <= bib) low = middle;
    else high = middle;
  }
  const [first = Infinity, last = 0] = used[low] ?? [];
  return first <= bib && bib <= last;
}

/** Bibs with letters need no note, since none is ever given out by counting. */
export function withUsedBibs(used: UsedBibs, bibs: readonly (string | number)[]): UsedBibs {
  const unnoted = bibs
    .map((bib) => bibKey(`${bib}`))
    .filter((bib) => /^\d+$/.test(bib) && !isUsed(used, +bib));
  return unnoted.length > 0 ? joined([...used, ...unnoted.map((bib): Run => [+bib, +bib])]) : used;
}

export const isInRange = (bib: string, { bibFrom, bibTo }: BibRange): boolean =>
  bibFrom === null || bibTo === null || (Number(bib) >= bibFrom && Number(bib) <= bibTo);

export const rangesOverlap = (a: BibRange, b: BibRange): boolean =>
  runOf(a).some(([from, to]) => runOf(b).some(([first, last]) => from <= last && first <= to));

/** One spelling for comparing: spreadsheets drop the zeros of 0012, and people type ａ－１２ for A12. */
export const bibKey = (bib: string): string =>
  bib
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s‐-―−-]/g, '')
    .replace(/(?<!\d)0+(?=\d)/g, '');
