import { setImmediate } from 'node:timers/promises';
import { inChunks } from '../db/database';

/** Works through many items a slice at a time, and lets the server answer requests in between. */
export async function inSlices<Item>(
  items: readonly Item[],
  work: (slice: Item[]) => unknown,
  onDone?: (done: number, total: number) => void,
): Promise<void> {
  let done = 0;
  for (const slice of inChunks(items)) {
    await work(slice);
    done += slice.length;
    onDone?.(done, items.length);
    await setImmediate();
  }
}
