import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { upgradeRow } from './storageUpgrade';

/** A release that stores something differently raises this, and converts the older rows in `storageUpgrade/`. */
const FORMAT_PREFIX = 'v2/';
const OLDER_PREFIX = 'v1/';

/** Android writes a row of over 2 MB without complaint, and then cannot read it. */
export const MAX_ROW_BYTES = 1_900_000;

export type StorageKey = `${'device' | 'member' | 'personal'}/${string}`;

/** Null stands for a row that is there and could not be read. */
let rows = new Map<StorageKey, string | null>();
let isListed = false;
const lastWrites = new Map<StorageKey, Promise<boolean>>();
/** The older row that each converted one came from. It stays on the device until all that it became is there. */
const olderRows = new Map<StorageKey, string>();

/** The rows that only memory holds, because the device refused them. */
export const unsavedRows = createStore(() => ({ keys: [] as StorageKey[] }));

function markUnsaved(key: StorageKey, isUnsaved: boolean): void {
  const { keys } = unsavedRows.getState();
  if (keys.includes(key) === isUnsaved) return;
  unsavedRows.setState({ keys: isUnsaved ? [...keys, key] : keys.filter((other) => other !== key) });
}

export const bytesOf = (text: string): number => new TextEncoder().encode(text).length;

const erase = (fullKey: string) => AsyncStorage.removeItem(fullKey).catch(() => undefined);

async function releaseOlderRow(key: StorageKey): Promise<void> {
  const older = olderRows.get(key);
  olderRows.delete(key);
  if (older && ![...olderRows.values()].includes(older)) await erase(older);
}

async function write(key: StorageKey, text: string): Promise<boolean> {
  const isStored =
    bytesOf(text) <= MAX_ROW_BYTES &&
    (await AsyncStorage.setItem(FORMAT_PREFIX + key, text).then(
      () => true,
      () => false,
    ));
  if (rows.get(key) === text) markUnsaved(key, !isStored);
  if (isStored) await releaseOlderRow(key);
  return isStored;
}

const ourKey = (key: string | null) =>
  key?.startsWith(FORMAT_PREFIX) ? (key.slice(FORMAT_PREFIX.length) as StorageKey) : undefined;

/** One by one, because a single unreadable row fails a whole multiGet. */
const readRowsUnder = (prefix: string, fullKeys: readonly string[]) =>
  Promise.all(
    fullKeys
      .filter((fullKey) => fullKey.startsWith(prefix))
      .map(async (fullKey) => {
        const text = await AsyncStorage.getItem(fullKey).catch(() => null);
        return [fullKey.slice(prefix.length) as StorageKey, text] as const;
      }),
  );

/** A row that is there in both formats was converted by a launch that ended early, and may have changed since. */
async function convertOlderRow([olderKey, text]: readonly [StorageKey, string | null]): Promise<void> {
  const converted = upgradeRow({ key: olderKey, value: parseJson(text) ?? null })
    .map(({ key, value }) => ({ key: key as StorageKey, value }))
    .filter(({ key }) => !rows.has(key));
  if (converted.length === 0) return erase(OLDER_PREFIX + olderKey);
  for (const { key } of converted) olderRows.set(key, OLDER_PREFIX + olderKey);
  await Promise.all(
    converted.map(({ key, value }) => (text === null ? rows.set(key, null) : writeStored(key, value))),
  );
}

/**
 * Text kept on the device. It is read once at launch and served from memory, so reads are immediate, and storage
 * that is damaged or full costs only what would have outlasted this run.
 */
export const deviceStorage = {
  async load(): Promise<void> {
    const listed = await AsyncStorage.getAllKeys().catch(() => undefined);
    rows = new Map(await readRowsUnder(FORMAT_PREFIX, listed ?? []));
    isListed = listed !== undefined;
    lastWrites.clear();
    olderRows.clear();
    unsavedRows.setState({ keys: [] });
    for (const row of await readRowsUnder(OLDER_PREFIX, listed ?? [])) await convertOlderRow(row);
  },

  /** Whether the row may be there although `getItem` has nothing. */
  isUnreadable: (key: StorageKey): boolean => !isListed || rows.get(key) === null,

  keysUnder: (prefix: StorageKey): StorageKey[] => [...rows.keys()].filter((key) => key.startsWith(prefix)),

  getItem: (key: StorageKey): string | null => rows.get(key) ?? null,

  /** Never rejects: `isStored` tells how it went. */
  async setItem(key: StorageKey, text: string): Promise<void> {
    if (rows.get(key) === text && !unsavedRows.getState().keys.includes(key)) return;
    rows.set(key, text);
    const writing = write(key, text);
    lastWrites.set(key, writing);
    await writing;
  },

  /** Whether the device has taken what was last set. */
  isStored: async (key: StorageKey): Promise<boolean> => lastWrites.get(key) ?? true,

  async removeItem(key: StorageKey): Promise<void> {
    rows.delete(key);
    lastWrites.delete(key);
    markUnsaved(key, false);
    await Promise.all([releaseOlderRow(key), erase(FORMAT_PREFIX + key)]);
  },
};

/** The runner may have made room since. */
export function retryUnsavedRows(): void {
  for (const key of unsavedRows.getState().keys) void deviceStorage.setItem(key, rows.get(key) ?? '');
}

export function parseJson(text: string | null): unknown {
  // Most rows are absent at launch, and an exception for each would be slow.
  if (!text) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const readStored = (key: StorageKey): unknown => parseJson(deviceStorage.getItem(key));

export const writeStored = (key: StorageKey, value: unknown) =>
  deviceStorage.setItem(key, JSON.stringify(value));

export function eraseRowsUnder(prefix: StorageKey): void {
  for (const key of deviceStorage.keysUnder(prefix)) void deviceStorage.removeItem(key);
}

/** Takes in what another tab of the browser stores, and calls back with its key. Returns the way to stop. */
export function onStoredByOtherTab(listener: (key: StorageKey) => void): () => void {
  if (Platform.OS !== 'web') return () => undefined;
  function takeIn(event: StorageEvent) {
    const key = ourKey(event.key);
    if (!key) return;
    // The event's own value may be older than what this tab has written since.
    const text = localStorage.getItem(FORMAT_PREFIX + key);
    if (text === deviceStorage.getItem(key)) return;
    if (text === null) rows.delete(key);
    else rows.set(key, text);
    listener(key);
  }
  addEventListener('storage', takeIn);
  return () => removeEventListener('storage', takeIn);
}
