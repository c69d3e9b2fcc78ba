import { bisect } from './bisect';
import type { Step } from './keywordSteps';
import { Tally } from './tally';
import { mergedTerms, type Term } from './terms';

/** A keyword that matches in one piece beats the same in two. */
const COST_OF_A_PIECE = 0.02;

/** Looking for one slot in a term's takes about as long as walking past this many. */
const COST_OF_A_SEARCH = 24;

const holds = (ascending: number[], slot: number): boolean =>
  ascending[bisect(ascending.length, (index) => (ascending[index] ?? slot) < slot)] === slot;

function takeTerm(
  { isName, slots }: Term,
  gain: number,
  before: Tally,
  after: Tally,
  nameCosts: readonly number[],
): void {
  const { scores, isOpen, count } = before;
  const areFewLeft = !isOpen && count * COST_OF_A_SEARCH < slots.length;
  const candidates = areFewLeft ? [...before.slots].filter((slot) => holds(slots, slot)) : slots;
  for (let index = 0; index < candidates.length; index += 1) {
    const slot = candidates[index] ?? 0;
    const reached = count === 0 ? 0 : (scores[slot] ?? 0);
    if (reached > 0 || isOpen) after.raise(slot, reached + gain * (isName ? 1 - (nameCosts[slot] ?? 0) : 1));
  }
}

export interface Scoring {
  /** An item for each slot. */
  nameCosts: readonly number[];
  namesOnly: boolean;
}

function take(
  { fits, share }: Step<Term>,
  before: Tally,
  after: Tally,
  { nameCosts, namesOnly }: Scoring,
): void {
  if (!fits) {
    after.isOpen ||= before.isOpen;
    for (const slot of before.slots) after.raise(slot, before.scores[slot] ?? 0);
    return;
  }
  mergedTerms(fits, nameCosts.length).forEach((fit, term) => {
    if (namesOnly && !term.isName) return;
    const gain = Math.max(share * term.weight * fit - COST_OF_A_PIECE, COST_OF_A_PIECE);
    takeTerm(term, gain, before, after, nameCosts);
  });
}

/** Takes the steps in order, keeping each listing's best way to each point. */
export function scoreSteps(steps: Step<Term>[], end: number, scoring: Scoring): Tally {
  const blank = () => Tally.blank(scoring.nameCosts.length);
  const last = blank();
  const points = new Map([[0, Object.assign(blank(), { isOpen: true })]]);
  for (const step of steps) {
    // Steps come in the order of their starts, so an earlier point is done with.
    for (const [point, tally] of points) if (point < step.from && points.delete(point)) tally.release();
    const before = points.get(step.from);
    if (!before || (before.count === 0 && !before.isOpen)) continue;
    if (step.to !== end && !points.has(step.to)) points.set(step.to, blank());
    take(step, before, points.get(step.to) ?? last, scoring);
  }
  for (const tally of points.values()) tally.release();
  return last;
}
