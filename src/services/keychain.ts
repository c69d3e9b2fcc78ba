import { isText, listOf, withFields, type Shape } from '@/utils/shapes';
import { deviceStorage, parseJson, writeStored } from './deviceStorage';
import { secretStore } from './secretStore';

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
}

interface Secrets {
  session: Tokens & { memberId: string };
  /** A sign-in under way, kept because Android may end the app while the browser is in front. */
  attempt: { state: string; verifier: string };
  /** Tokens of a sign-out that the portal has not heard of yet. */
  unrevoked: string[];
}

const SHAPES: Record<keyof Secrets, Shape> = {
  session: withFields({ memberId: isText, accessToken: isText }),
  attempt: withFields({ state: isText, verifier: isText }),
  unrevoked: listOf(isText),
};

const HAS_RUN_KEY = 'device/hasRun';

const keyOf = (name: keyof Secrets) => `v1.${name}`;

/** What the keychain would not take. It serves for this run, so that a full device can still sign in. */
const unsaved = new Map<keyof Secrets, unknown>();

export const keychain = {
  /** Rejects where the keychain cannot be read just now, which is not the same as its being empty. */
  async read<Name extends keyof Secrets>(name: Name): Promise<Secrets[Name] | undefined> {
    const value = unsaved.has(name) ? unsaved.get(name) : parseJson(await secretStore.get(keyOf(name)));
    return SHAPES[name](value) ? (value as Secrets[Name]) : undefined;
  },

  async write<Name extends keyof Secrets>(name: Name, value: Secrets[Name] | undefined): Promise<void> {
    const key = keyOf(name);
    const saving = value ? secretStore.set(key, JSON.stringify(value)) : secretStore.remove(key);
    await saving.then(
      () => unsaved.delete(name),
      () => unsaved.set(name, value),
    );
  },
};

/** On iOS the keychain outlives the app, and a new install must not wake up as the last owner. */
export async function openKeychain(): Promise<void> {
  unsaved.clear();
  if (deviceStorage.getItem(HAS_RUN_KEY) !== null || deviceStorage.isUnreadable(HAS_RUN_KEY)) return;
  await Promise.all(Object.keys(SHAPES).map((name) => keychain.write(name as keyof Secrets, undefined)));
  await writeStored(HAS_RUN_KEY, true);
}
