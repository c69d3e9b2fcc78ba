import { create } from 'zustand';
import { eraseMemberStorage, readStored, writeStored, type StorageKey } from '@/services/deviceStorage';

const restorers: (() => void)[] = [];
const memberResets = new Set<() => void>();

const shapeOf = (value: unknown) => (Array.isArray(value) ? 'array' : typeof value);

/** Takes each stored field that has the shape of its initial value. One that starts as null may be anything. */
function withStored<State extends object>(initial: State, key: StorageKey): State {
  const stored: Record<string, unknown> = Object(readStored(key));
  const usable = Object.entries(initial)
    .filter(([name]) => stored[name] !== undefined && stored[name] !== null)
    .filter(([name, value]) => value === null || shapeOf(value) === shapeOf(stored[name]))
    .map(([name]) => [name, stored[name]]);
  return { ...initial, ...Object.fromEntries(usable) };
}

/**
 * A zustand store of plain data; its actions are functions beside it that call `setState`. Under a `device/` key
 * it outlasts a restart. Under a `member/` key it does too, until that member signs out or another signs in.
 * Without a key it lasts for this run.
 */
export function defineStore<State extends object>(initial: State, key?: StorageKey) {
  const read = () => (key ? withStored(initial, key) : initial);
  const store = create<State>(read);
  let isRestoring = false;
  const restore = () => {
    isRestoring = true;
    store.setState(read(), true);
    isRestoring = false;
  };

  restorers.push(restore);
  if (key?.startsWith('member/')) memberResets.add(restore);
  if (key) store.subscribe((state) => isRestoring || writeStored(key, state));
  return store;
}

export const restoreStores = () => restorers.forEach((restore) => restore());

/** For what a member leaves outside the stores and the query cache, such as scheduled notifications. */
export function onMemberCleared(clear: () => void): () => void {
  memberResets.add(clear);
  return () => memberResets.delete(clear);
}

export function clearMemberStores(): void {
  eraseMemberStorage();
  memberResets.forEach((reset) => reset());
}
