/** Allocating a tally for each point of each keyword costs more than the scoring, so blank ones are kept. */
const spares: Tally[] = [];
const MAX_SPARES = 16;

/** The listings that have matched up to a point of the keyword, each with its best score. */
export class Tally {
  /** Only optional words come before this point, so every listing may go on from it. */
  isOpen = false;
  count = 0;
  /** By slot; 0 for those that have not matched. */
  readonly scores: Float32Array;
  private readonly matched: Int32Array;

  private constructor(slotCount: number) {
    this.scores = new Float32Array(slotCount);
    this.matched = new Int32Array(slotCount);
  }

  static blank(slotCount: number): Tally {
    const spare = spares.pop();
    return spare && spare.scores.length >= slotCount ? spare : new Tally(slotCount);
  }

  get slots(): Int32Array {
    return this.matched.subarray(0, this.count);
  }

  raise(slot: number, score: number): void {
    const held = this.scores[slot] ?? 0;
    if (held === 0) this.matched[this.count++] = slot;
    if (score > held) this.scores[slot] = score;
  }

  /** Hands it back, for another keyword to use. */
  release(): void {
    const { scores, matched, count } = this;
    for (let index = 0; index < count; index += 1) scores[matched[index] ?? 0] = 0;
    this.count = 0;
    this.isOpen = false;
    if (spares.length < MAX_SPARES) spares.push(this);
  }
}
