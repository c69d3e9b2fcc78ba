import { fitOf, isStray, type Placing } from './fit';
import { Lexicon } from './lexicon';
import type { Spelling } from './pieces';
import type { TermKey } from './termKeys';

/** The terms that one spelling of a piece matches. */
export interface Fits<Term> {
  /** How well each fits, from 0 to 1. */
  byTerm: Map<Term, number>;
  best: number;
}

/** Only short beginnings have this many keys, so few are remembered, and they are the ones that cost time. */
const KEYS_WORTH_REMEMBERING = 100;
const MAX_REMEMBERED = 5000;

/** The keys of every term, and the terms that a piece of a keyword matches. */
export class Vocabulary<Term> extends Lexicon<TermKey & { term: Term }> {
  private readonly rememberedFits = new Map<string, Fits<Term>>();

  addTerm(term: Term, keys: TermKey[]): void {
    if (this.rememberedFits.size > 0) this.rememberedFits.clear();
    for (const { key, form, startsWord, wordEnds } of keys)
      this.add({ key, form, startsWord, wordEnds, term });
  }

  fitsOf(placing: Placing, spelling: Spelling): Fits<Term> {
    const fits = { byTerm: new Map<Term, number>(), best: 0 };
    if (spelling.key === '' || isStray(placing, spelling)) return fits;
    const question = `${spelling.key} ${spelling.form} ${placing.isWholeRun} ${placing.endsRun} ${placing.isLastRun}`;
    const remembered = this.rememberedFits.get(question);
    if (remembered) return remembered;

    const entries = this.startingWith(spelling.key);
    for (const entry of entries) {
      const fit = fitOf(placing, spelling, entry);
      if (fit > 0 && fit > (fits.byTerm.get(entry.term) ?? 0)) fits.byTerm.set(entry.term, fit);
      fits.best = Math.max(fits.best, fit);
    }
    if (this.rememberedFits.size === MAX_REMEMBERED) this.rememberedFits.clear();
    if (entries.length >= KEYS_WORTH_REMEMBERING) this.rememberedFits.set(question, fits);
    return fits;
  }
}
