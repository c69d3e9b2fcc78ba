import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { ticketText } from '@domain/entries/ticket';
import type { Draw } from '@domain/schemas/entry';

const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

/**
 * Checks on the device that the seed is the one whose hash was published, and that an application stands between its
 * neighbours as the seed says. The whole order may be 330,000 hashes, which is work for a computer.
 */
export async function checkDraw(
  { seed, seedHash, order }: Draw,
  applicationNumber: number | null,
): Promise<boolean> {
  if (seed === null || order === null || (await sha256(seed)) !== seedHash) return false;
  const position = applicationNumber === null ? -1 : order.indexOf(applicationNumber);
  const around = position < 0 ? [] : order.slice(Math.max(position - 1, 0), position + 2);
  const digests = await Promise.all(around.map((number) => sha256(ticketText(seed, number))));
  return digests.join() === [...digests].sort().join();
}
