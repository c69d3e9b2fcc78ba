import { bisect } from './bisect';
import type { Step } from './keywordSteps';

/** One run of text in one role, and the slots of the listings that have it. */
export interface Term {
  weight: number;
  isName: boolean;
  slots: number[];
}

/** The listings that have matched up to a point of the keyword. */
export interface Scored {
  slots: number[];
  /** By slot; 0 for the rest. */
  scores: Float32Array;
}

interface Point extends Scored {
  /** Only optional words come before it, so every listing may go on from here. */
  isOpen: boolean;
}

/** A keyword that matches in one piece beats the same in two. */
const COST_OF_A_PIECE = 0.02;

/** Looking for one slot in a term's takes about as long as walking past this many. */
const COST_OF_A_SEARCH = 24;

/** Blank arrays of scores. Allocating one for each point of each keyword costs more than the scoring. */
const spares: Float32Array[] = [];
const MAX_SPARES = 8;

function newPoint(slotCount: number): Point {
  const spare = spares.pop();
  return {
    slots: [],
    scores: spare && spare.length >= slotCount ? spare : new Float32Array(slotCount),
    isOpen: false,
  };
}

/** Hands the array of scores back, for another keyword to use. */
export function release({ slots, scores }: Scored): void {
  for (const slot of slots) scores[slot] = 0;
  if (spares.length < MAX_SPARES) spares.push(scores);
}

function raise({ slots, scores }: Point, slot: number, score: number): void {
  const held = scores[slot] ?? 0;
  if (held === 0) slots.push(slot);
  if (score > held) scores[slot] = score;
}

const holds = (ascending: number[], slot: number): boolean =>
  ascending[bisect(ascending.length, (index) => (ascending[index] ?? slot) < slot)] === slot;

function take({ fits, share }: Step<Term>, before: Point, after: Point, nameCosts: readonly number[]): void {
  const { scores, isOpen } = before;
  if (!fits) {
    after.isOpen ||= isOpen;
    for (const slot of before.slots) raise(after, slot, scores[slot] ?? 0);
    return;
  }
  const isFirst = before.slots.length === 0;
  fits.byTerm.forEach((fit, { weight, isName, slots }) => {
    const gain = Math.max(share * weight * fit - COST_OF_A_PIECE, COST_OF_A_PIECE);
    const areFewLeft = !isOpen && before.slots.length * COST_OF_A_SEARCH < slots.length;
    const candidates = areFewLeft ? before.slots : slots;
    for (let index = 0; index < candidates.length; index += 1) {
      const slot = candidates[index] ?? 0;
      const reached = isFirst ? 0 : (scores[slot] ?? 0);
      if (areFewLeft ? holds(slots, slot) : reached > 0 || isOpen)
        raise(after, slot, reached + gain * (isName ? 1 - (nameCosts[slot] ?? 0) : 1));
    }
  });
}

/** Takes the steps in order, keeping each listing's best way to each point. `nameCosts` has an item for each slot. */
export function scoreSteps(steps: Step<Term>[], end: number, nameCosts: readonly number[]): Scored {
  const last = newPoint(nameCosts.length);
  const points = new Map([[0, { ...newPoint(nameCosts.length), isOpen: true }]]);
  for (const step of steps) {
    const before = points.get(step.from);
    if (!before || (before.slots.length === 0 && !before.isOpen)) continue;
    if (step.to !== end && !points.has(step.to)) points.set(step.to, newPoint(nameCosts.length));
    take(step, before, points.get(step.to) ?? last, nameCosts);
  }
  points.forEach(release);
  return last;
}
