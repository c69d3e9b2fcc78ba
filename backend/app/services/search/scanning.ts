// The loops that run once for each listing. They avoid branches, which the processor would mispredict for half of them.
import { combined, testsAmong, type Filters, type Test } from './narrowing';
import { firstRanked, type PageRequest } from './ranking';
import { bitOf, type SlotSet } from './slotSets';

/** Scans write here, since room for every listing is slow to allocate and to collect. It never leaves this file. */
let scratch = new Int32Array();

function keepInSet(source: Int32Array, set: SlotSet): Int32Array {
  const kept = scratch;
  let count = 0;
  for (let index = 0; index < source.length; index += 1)
    count += bitOf(set, (kept[count] = source[index] ?? 0));
  return kept.subarray(0, count);
}

function keepPassing(source: Int32Array, test: Test): Int32Array {
  const kept = scratch;
  let count = 0;
  for (let index = 0; index < source.length; index += 1)
    count += Number(test((kept[count] = source[index] ?? 0)));
  return kept.subarray(0, count);
}

function scanned(slots: Int32Array, filters: Filters): Int32Array {
  if (scratch.length < slots.length) scratch = new Int32Array(2 * slots.length);
  const { set, others } = combined(testsAmong(filters), slots.length);
  return others.reduce(keepPassing, set ? keepInSet(slots, set) : slots);
}

/** The slots that meet every filter, in an array of the caller's own. */
export const narrowed = (slots: Int32Array, filters: Filters): Int32Array => scanned(slots, filters).slice();

export const countMeeting = (slots: Int32Array, filters: Filters): number => scanned(slots, filters).length;

/** The first of the slots that meet every filter, and how many do. */
export function rankMeeting(slots: Int32Array, filters: Filters, ranking: PageRequest) {
  const meeting = scanned(slots, filters);
  return { ranked: firstRanked(meeting, ranking), total: meeting.length };
}
