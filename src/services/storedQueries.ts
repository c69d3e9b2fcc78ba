// Each kept reply has a row of its own, written as it arrives. A long list then cannot push out the entries, one
// damaged row loses no other, and the stored form does not depend on the query library's.
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { among, isEpochMs, withFields } from '@/utils/shapes';
import { bytesOf, deviceStorage, MAX_ROW_BYTES, readStored, type StorageKey } from './deviceStorage';
import { queryClient } from './queryCache';

/** Whether a reply is kept for use offline. When room runs out, the oldest of the `recent` ones go. */
export type Keeping = 'always' | 'recent';

interface StoredReply {
  queryKey: QueryKey;
  keep: Keeping;
  /** On the device's clock. */
  updatedAt: number;
  data: unknown;
}

// Android gives an app 6 MB in all, and every row is read at launch.
const RECENT_ROOM = { rows: 60, bytes: 1_000_000 };

const isStoredReply = withFields({
  queryKey: Array.isArray,
  keep: among(['always', 'recent']),
  updatedAt: isEpochMs,
  data: (data) => typeof data === 'object' && data !== null,
});

/** The sizes of the `recent` rows, oldest first. */
const recent = new Map<StorageKey, number>();

/** A query's key begins with its scope, so sign-out erases the member's rows with the rest. */
export const replyRowOf = ([scope, ...address]: QueryKey): StorageKey =>
  `${scope === 'device' ? 'device' : 'member'}/reply/${hashKey(address)}`;

export const forgetStoredReply = (queryKey: QueryKey): void =>
  void deviceStorage.removeItem(replyRowOf(queryKey));

export const replyRows = (): StorageKey[] => [
  ...deviceStorage.keysUnder('device/reply/'),
  ...deviceStorage.keysUnder('member/reply/'),
];

function noteRecent(row: StorageKey): void {
  recent.delete(row);
  recent.set(row, bytesOf(deviceStorage.getItem(row) ?? ''));
  let bytes = [...recent.values()].reduce((sum, size) => sum + size, 0);
  for (const [oldest, size] of recent) {
    if (recent.size <= RECENT_ROOM.rows && bytes <= RECENT_ROOM.bytes) return;
    recent.delete(oldest);
    bytes -= size;
    void deviceStorage.removeItem(oldest);
  }
}

const withoutProse = (field: string, value: unknown) => (field === 'description' ? null : value);

function store(reply: StoredReply): void {
  const row = replyRowOf(reply.queryKey);
  const room = reply.keep === 'always' ? MAX_ROW_BYTES : RECENT_ROOM.bytes / 2;
  const whole = JSON.stringify(reply);
  // Hundreds of clips outgrow a row only by their races' descriptions, which the list does not show.
  const text = bytesOf(whole) <= room ? whole : JSON.stringify(reply, withoutProse);
  if (text !== whole && bytesOf(text) > room) return void deviceStorage.removeItem(row);
  void deviceStorage.setItem(row, text);
  if (reply.keep === 'recent') noteRecent(row);
}

function restore({ queryKey, keep, updatedAt, data }: StoredReply): void {
  const options = queryClient.defaultQueryOptions({ queryKey, meta: { keep }, gcTime: Infinity });
  const query = queryClient.getQueryCache().build(queryClient, options);
  query.setData(data, { updatedAt, manual: true });
  query.invalidate();
  if (keep === 'recent') noteRecent(replyRowOf(queryKey));
}

/** Fills the cache from the device, all due for a refresh, and keeps the device up to date. Returns the way to stop. */
export function restoreQueries(): () => void {
  queryClient.clear();
  recent.clear();
  const replies = replyRows().flatMap((row) => {
    const reply = readStored(row);
    if (isStoredReply(reply)) return reply as StoredReply;
    void deviceStorage.removeItem(row);
    return [];
  });
  replies.sort((a, b) => a.updatedAt - b.updatedAt).forEach(restore);

  const cache = queryClient.getQueryCache();
  return cache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, queryHash, meta, state } = event.query;
    const keep = meta?.keep as Keeping | undefined;
    // A query that sign-out has removed must not come back by its reply.
    if (keep && cache.get(queryHash) === event.query)
      store({ queryKey, keep, updatedAt: state.dataUpdatedAt, data: state.data });
  });
}
