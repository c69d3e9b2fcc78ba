import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** Raise this when stored data changes shape, and convert the older keys in `load`. */
const FORMAT_PREFIX = 'v1/';

export type StorageScope = 'device' | 'member';
export type StorageKey = `${StorageScope}/${string}`;

let rows = new Map<string, string>();
let isComplete = false;

const ignoreFailure = () => undefined;

/**
 * Text kept on the device. It is read once at launch and served from memory, so reads are immediate, and storage
 * that is damaged or full costs only what would have outlasted this run.
 */
export const deviceStorage = {
  async load(): Promise<void> {
    const loaded = new Map<string, string>();
    isComplete = true;
    const noteFailure = () => {
      isComplete = false;
      return null;
    };
    const keys = (await AsyncStorage.getAllKeys().catch(noteFailure)) ?? [];
    // One by one, because a single unreadable row fails a whole multiGet.
    const reads = keys
      .filter((key) => key.startsWith(FORMAT_PREFIX))
      .map(async (key) => {
        const text = await AsyncStorage.getItem(key).catch(noteFailure);
        if (text !== null) loaded.set(key.slice(FORMAT_PREFIX.length), text);
      });
    await Promise.all(reads);
    rows = loaded;
  },

  /** False where something may be stored that could not be read. */
  isComplete: () => isComplete,

  getItem: (key: string): string | null => rows.get(key) ?? null,

  async setItem(key: string, text: string): Promise<void> {
    if (rows.get(key) === text) return;
    rows.set(key, text);
    await AsyncStorage.setItem(FORMAT_PREFIX + key, text).catch(ignoreFailure);
  },

  async removeItem(key: string): Promise<void> {
    rows.delete(key);
    await AsyncStorage.removeItem(FORMAT_PREFIX + key).catch(ignoreFailure);
  },
};

export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export const readStored = (key: StorageKey): unknown => parseJson(deviceStorage.getItem(key));

export const writeStored = (key: StorageKey, value: unknown) =>
  deviceStorage.setItem(key, JSON.stringify(value));

export function eraseMemberStorage(): void {
  for (const key of [...rows.keys()]) if (key.startsWith('member/')) void deviceStorage.removeItem(key);
}

/** Calls back with what another tab of the browser has stored under a key. Returns the way to stop. */
export function onStoredByOtherTab(key: StorageKey, listener: (value: unknown) => void): () => void {
  if (Platform.OS !== 'web') return () => undefined;
  const handle = (event: StorageEvent) =>
    event.key === FORMAT_PREFIX + key && listener(parseJson(event.newValue));
  addEventListener('storage', handle);
  return () => removeEventListener('storage', handle);
}
