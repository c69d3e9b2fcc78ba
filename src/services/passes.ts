import { queryOptions } from '@tanstack/react-query';
import { isUpcomingEntry } from '@domain/entryRules';
import type { CheckInPass, Entry } from '@domain/schemas/entry';
import { hasStatus, isDefiniteRefusal } from '@/types/callError';
import { isEpochMs, isEntryListing, isText, listOf, withFields } from '@/utils/shapes';
import { callApi } from './api';
import { apiKey } from './apiQueries';
import { deviceStorage, readStored, writeStored } from './deviceStorage';
import { queryClient } from './queryCache';
import { serverNow } from './serverClock';

export interface KeptPass extends CheckInPass {
  /** On the server's clock. */
  cachedAt: number;
}

const ROUTE = '/entries/{id}/pass';

// Apart from the stored replies, which a crash discards.
export const passRowOf = (entryId: string) => `member/pass/${entryId}` as const;

const isPass = withFields({
  passes: listOf(withFields({ codePayload: isText, bibNumber: isText, initials: isText })),
  listing: isEntryListing,
  cachedAt: isEpochMs,
});

export function keptPass(entryId: string): KeptPass | undefined {
  const kept = readStored(passRowOf(entryId));
  return isPass(kept) ? (kept as KeptPass) : undefined;
}

/** Null where the backend says that the entry has no pass. Nothing else removes one: not a proxy's 404 either. */
async function fetchPass(id: string, quiet: boolean): Promise<KeptPass | null> {
  try {
    const pass = await callApi('GET', ROUTE, { params: { id }, quiet });
    const kept = { ...pass, cachedAt: serverNow() };
    void writeStored(passRowOf(id), kept);
    return kept;
  } catch (error) {
    if (!hasStatus(error, 404) || !isDefiniteRefusal(error)) throw error;
    void deviceStorage.removeItem(passRowOf(id));
    return null;
  }
}

/** Shows the kept pass first, and always asks again. */
export const passQuery = (entryId: string, quiet = false) =>
  queryOptions<KeptPass | null>({
    queryKey: apiKey(ROUTE, { params: { id: entryId } }),
    queryFn: () => fetchPass(entryId, quiet),
    initialData: () => keptPass(entryId),
    initialDataUpdatedAt: 0,
    staleTime: 0,
  });

function isCurrent(kept: KeptPass, { hasPass, listing, participants }: Entry): boolean {
  const hasPassFor = ({ id, bibNumber, startBlock }: Entry['participants'][number]) =>
    kept.passes.some(
      (pass) =>
        pass.participantId === id &&
        pass.bibNumber === bibNumber &&
        pass.startBlock === (startBlock ?? pass.startBlock),
    );
  return (
    hasPass &&
    JSON.stringify(kept.listing) === JSON.stringify(listing) &&
    kept.passes.length === participants.length &&
    participants.every(hasPassFor)
  );
}

/** Keeps each pass as soon as it exists, again when its race or runners have changed, and no longer once it is void. */
export async function keepPasses(entries: readonly Entry[]): Promise<void> {
  const fetches = entries.map(async (entry) => {
    const kept = keptPass(entry.id);
    if (kept && entry.status === 'cancelled') {
      queryClient.setQueryData(passQuery(entry.id).queryKey, null);
      return deviceStorage.removeItem(passRowOf(entry.id));
    }
    const isWanted = kept ? !isCurrent(kept, entry) : entry.hasPass;
    if (isWanted && isUpcomingEntry(entry, serverNow()))
      await queryClient.fetchQuery(passQuery(entry.id, true));
  });
  await Promise.all(fetches);
}
