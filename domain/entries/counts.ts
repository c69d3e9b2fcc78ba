// What a book's entries add up to, kept as they change so that nothing has to count them.
import { holdsPlace, type EntryRecord } from './entryRecord';

/** Places of one pool in one round. */
export interface PlaceCount {
  poolId: string;
  roundId: string;
  held: number;
  waiting: number;
  applied: number;
  /** Held by runners who have released them, and offered to nobody yet. */
  released: number;
}

export type StockHeld = Partial<Record<string, number>>;

export const stockKey = (questionId: string, option: string): string => JSON.stringify([questionId, option]);

/** A successor shares its place with the runner who released it, and the place is counted once. */
export const placesHeldBy = (entry: EntryRecord): number =>
  holdsPlace(entry) ? entry.places - entry.borrowedPlaces : 0;

export const isOnOffer = ({ status, releasedAt, successorId }: EntryRecord): boolean =>
  status === 'paid' && releasedAt !== null && successorId === null;

export class Counts {
  readonly places: PlaceCount[];
  readonly stock: StockHeld;

  constructor(places: readonly PlaceCount[] = [], stock: StockHeld = {}) {
    this.places = places.map((count) => ({ ...count }));
    this.stock = { ...stock };
  }

  inPool(poolId: string): PlaceCount[] {
    return this.places.filter((count) => count.poolId === poolId);
  }

  of(poolId: string, roundId: string): PlaceCount {
    return (
      this.places.find((count) => count.poolId === poolId && count.roundId === roundId) ?? {
        poolId,
        roundId,
        held: 0,
        waiting: 0,
        applied: 0,
        released: 0,
      }
    );
  }

  stockHeld(questionId: string, option: string): number {
    return this.stock[stockKey(questionId, option)] ?? 0;
  }

  add(entry: EntryRecord, sign: 1 | -1 = 1): void {
    const count = this.of(entry.poolId, entry.roundId);
    if (!this.places.includes(count)) this.places.push(count);
    count.held += sign * placesHeldBy(entry);
    if (entry.status === 'waitlisted') count.waiting += sign * entry.places;
    if (entry.status === 'applied') count.applied += sign * entry.places;
    if (isOnOffer(entry)) count.released += sign * entry.places;
    if (!holdsPlace(entry)) return;
    for (const { questionId, label, count: taken } of entry.options)
      this.stock[stockKey(questionId, label)] = this.stockHeld(questionId, label) + sign * taken;
  }

  /** As they would be if these entries gave up what they hold. */
  without(entries: readonly EntryRecord[]): Counts {
    if (entries.length === 0) return this;
    const rest = new Counts(this.places, this.stock);
    for (const entry of entries) rest.add(entry, -1);
    return rest;
  }
}
