import { deviceStorage, parseJson, readStored, writeStored } from './deviceStorage';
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

const SECRET_NAMES: (keyof Secrets)[] = ['session', 'attempt', 'unrevoked'];
const HAS_RUN_KEY = 'device/hasRun';

const keyOf = (name: keyof Secrets) => `v1.${name}`;

export const keychain = {
  /** Rejects where the keychain cannot be read just now, which is not the same as its being empty. */
  async read<Name extends keyof Secrets>(name: Name): Promise<Secrets[Name] | undefined> {
    return (parseJson(await secretStore.get(keyOf(name))) ?? undefined) as Secrets[Name] | undefined;
  },

  async write<Name extends keyof Secrets>(name: Name, value: Secrets[Name] | undefined): Promise<void> {
    const key = keyOf(name);
    const saving = value ? secretStore.set(key, JSON.stringify(value)) : secretStore.remove(key);
    await saving.catch(() => undefined);
  },
};

/** On iOS the keychain outlives the app, and a new install must not wake up as the last owner. */
export async function emptyKeychainOnFirstRun(): Promise<void> {
  if (readStored(HAS_RUN_KEY) === true || !deviceStorage.isComplete()) return;
  await Promise.all(SECRET_NAMES.map((name) => keychain.write(name, undefined)));
  await writeStored(HAS_RUN_KEY, true);
}
