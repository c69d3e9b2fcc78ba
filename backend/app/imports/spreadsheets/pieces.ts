import { setImmediate } from 'node:timers/promises';

export const PIECE_BYTES = 16 * 1024;

/** Hands out a file a piece at a time, and lets the server answer requests in between. */
export async function* inPieces(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.subarray(start, start + PIECE_BYTES);
    await setImmediate();
  }
}
