import { create } from 'zustand';
import {
  deviceStorage,
  eraseRowsUnder,
  readStored,
  writeStored,
  type StorageKey,
} from '@/services/deviceStorage';
import { isRecord, type Shape } from '@/utils/shapes';

/** For a list or a record, the shape of each item; for any other field, its own. */
export type Shapes<State> = Record<keyof State, Shape>;

const restorers: { rowOf(): StorageKey | undefined; restore(): void }[] = [];
const memberResets = new Set<() => void>();

/** One damaged item costs only itself. */
function usablePart(stored: unknown, initial: unknown, shape: Shape): unknown {
  if (Array.isArray(initial)) return Array.isArray(stored) ? stored.filter(shape) : initial;
  if (!isRecord(initial)) return shape(stored) ? stored : initial;
  const items = Object.entries(isRecord(stored) ? stored : {}).filter(([, item]) => shape(item));
  return { ...initial, ...Object.fromEntries(items) };
}

export function withStored<State extends object>(
  initial: State,
  key: StorageKey,
  shapes: Shapes<State>,
): State {
  const stored: Record<string, unknown> = Object(readStored(key));
  const fields = Object.entries(initial).map(([name, value]) => [
    name,
    usablePart(stored[name], value, shapes[name as keyof State]),
  ]);
  return Object.fromEntries(fields);
}

/** A store that follows whichever row `rowOf` names when it is restored. */
export function storeAtRow<State extends object>(
  initial: State,
  rowOf: () => StorageKey | undefined,
  shapes?: Shapes<State>,
) {
  function read() {
    const row = rowOf();
    return row && shapes ? withStored(initial, row, shapes) : initial;
  }
  const store = create<State>(read);
  let restored: State | undefined;
  const restore = () => store.setState((restored = read()), true);
  restorers.push({ rowOf, restore });

  store.subscribe((state) => {
    const row = rowOf();
    if (row && state !== restored) void writeStored(row, state);
  });
  async function isStored(): Promise<boolean> {
    const row = rowOf();
    return !!row && deviceStorage.isStored(row);
  }
  return Object.assign(store, { restore, isStored });
}

/**
 * A zustand store of plain data; its actions are functions beside it that call `setState`. Under a `device/` key
 * it outlasts a restart. Under a `member/` key it does too, until that member signs out or another signs in.
 * Without a key it lasts for this run. For what only the device knows of a person, see `definePersonalStore`.
 */
export function defineStore<State extends object>(
  initial: State,
  ...[key, shapes]: [] | [key: `${'device' | 'member'}/${string}`, shapes: Shapes<State>]
) {
  const store = storeAtRow(initial, () => key, shapes);
  if (key?.startsWith('member/')) memberResets.add(store.restore);
  return store;
}

export const restoreStores = () => restorers.forEach(({ restore }) => restore());

export const restoreStoreAt = (key: StorageKey) => restorers.find((each) => each.rowOf() === key)?.restore();

/** For what a member leaves outside the stores and the query cache, such as scheduled notifications. */
export function onMemberCleared(clear: () => void): void {
  memberResets.add(clear);
}

export function clearMemberStores(): void {
  eraseRowsUnder('member/');
  memberResets.forEach((reset) => reset());
}
