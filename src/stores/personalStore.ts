// What a person has set or saved on this device, and the backend does not hold: each member has rows of their own.
import { deviceStorage, eraseRowsUnder, writeStored, type StorageKey } from '@/services/deviceStorage';
import { isRecord } from '@/utils/shapes';
import { storeAtRow, withStored, type Shapes } from './defineStore';

const GUEST = 'guest';

let owner = GUEST;
const ownerListeners: (() => void)[] = [];

const rowOf = (person: string, name: string): StorageKey => `personal/${person}/${name}`;

/** Lists are joined. Otherwise the member's own value stands, and the guest's fills in what they never set. */
function joined(
  own: unknown,
  guests: unknown,
  initial: unknown,
  identify: (item: never) => unknown,
): unknown {
  if (Array.isArray(own) && Array.isArray(guests))
    return [...new Map([...guests, ...own].map((item) => [identify(item as never), item])).values()];
  if (isRecord(initial)) return { ...Object(guests), ...Object(own) };
  return own === initial ? guests : own;
}

/**
 * A stored store that belongs to whoever is using the device: hidden at sign-out, back at their next sign-in and
 * erased with the account. A guest's passes to whoever signs in first. `identify` tells a list's items apart.
 */
export function definePersonalStore<State extends object>(
  initial: State,
  name: string,
  shapes: Shapes<State>,
  identify: (item: never) => unknown = JSON.stringify,
) {
  const store = storeAtRow(initial, () => rowOf(owner, name), shapes);

  function adoptGuests(): void {
    const guests = withStored(initial, rowOf(GUEST, name), shapes);
    const own = withStored(initial, rowOf(owner, name), shapes);
    const fields = (Object.keys(initial) as (keyof State)[]).map((field) => [
      field,
      joined(own[field], guests[field], initial[field], identify),
    ]);
    void writeStored(rowOf(owner, name), Object.fromEntries(fields));
    void deviceStorage.removeItem(rowOf(GUEST, name));
  }

  function followOwner(): void {
    if (owner !== GUEST && deviceStorage.getItem(rowOf(GUEST, name)) !== null) adoptGuests();
    store.restore();
  }

  // A screen's store may be defined long after the sign-in, when the screen is first loaded.
  followOwner();
  ownerListeners.push(followOwner);
  return store;
}

export function showPersonalDataOf(memberId: string | undefined): void {
  owner = memberId ?? GUEST;
  ownerListeners.forEach((follow) => follow());
}

export const erasePersonalData = (memberId: string): void => eraseRowsUnder(rowOf(memberId, ''));

export function membersWithPersonalData(): string[] {
  const owners = deviceStorage.keysUnder('personal/').map((key) => key.split('/')[1] ?? GUEST);
  return [...new Set(owners)].filter((person) => person !== GUEST);
}
