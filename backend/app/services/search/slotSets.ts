/** Bit N is set where slot N belongs to it. Two of these are intersected 32 slots at a time. */
export type SlotSet = Int32Array;

/** Making a set visits every slot, which pays once a search has this share of them to go through. */
const SHARE_WORTH_A_SET = 0.1;

export const isWorthASet = (slotCount: number, size: number): boolean =>
  slotCount >= size * SHARE_WORTH_A_SET;

export const emptySet = (size: number): SlotSet => new Int32Array(Math.ceil(size / 32));

/** 1 or 0, so that it can be added without a branch. */
export const bitOf = (set: SlotSet, slot: number): number => ((set[slot >>> 5] ?? 0) >>> slot) & 1;

export function addBit(set: SlotSet, slot: number, bit: number): void {
  set[slot >>> 5] = (set[slot >>> 5] ?? 0) | (bit << slot);
}

export function intersection(first: SlotSet, second: SlotSet): SlotSet {
  const both = new Int32Array(first.length);
  for (let word = 0; word < both.length; word += 1) both[word] = (first[word] ?? 0) & (second[word] ?? 0);
  return both;
}
