import type { Fits } from './vocabulary';

/** One run of text in one role, and the slots of the listings that have it, in ascending order. */
export interface Term {
  weight: number;
  isName: boolean;
  slots: number[];
}

const TERMS_WORTH_MERGING = 100;
/** A term with more slots is quick to walk as it is, and costly to copy. */
const MOST_SLOTS_MERGED = 32;

const merges = new WeakMap<Fits<Term>, { slotCount: number; byTerm: Map<Term, number> }>();

function merge(byTerm: Map<Term, number>): Map<Term, number> {
  const merged = new Map<Term, number>();
  const alike = new Map<number, Term>();
  byTerm.forEach((fit, term) => {
    if (term.slots.length > MOST_SLOTS_MERGED) return void merged.set(term, fit);
    const strength = term.weight * fit * (term.isName ? 1 : -1);
    let group = alike.get(strength);
    if (!group) {
      alike.set(strength, (group = { ...term, slots: [] }));
      merged.set(group, fit);
    }
    group.slots.push(...term.slots);
  });
  for (const group of alike.values()) group.slots = Array.from(new Int32Array(group.slots).sort());
  return merged;
}

/**
 * A common word such as マラソン is in thousands of names, each a term of its own, and visiting them is slow. Those
 * that score alike are joined, and stay so until a listing is added.
 */
export function mergedTerms(fits: Fits<Term>, slotCount: number): Map<Term, number> {
  if (fits.byTerm.size < TERMS_WORTH_MERGING) return fits.byTerm;
  let kept = merges.get(fits);
  if (kept?.slotCount !== slotCount) merges.set(fits, (kept = { slotCount, byTerm: merge(fits.byTerm) }));
  return kept.byTerm;
}
