import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { deviceStorage, parseJson, type StorageScope } from './deviceStorage';
import { queryClient } from './queryCache';

/** Whether a reply is kept for use offline. When room runs out, the oldest of the `recent` ones go first. */
export type Keeping = 'always' | 'recent';

// Android reads no row over 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 600_000;
const SCOPES: StorageScope[] = ['device', 'member'];

type StoredQuery = PersistedClient['clientState']['queries'][number];

const byImportance = (a: StoredQuery, b: StoredQuery) =>
  Number(b.meta?.keep === 'always') - Number(a.meta?.keep === 'always') ||
  b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** Keeps the data of a query whose last refresh failed, and marks all as due for a refresh at the next launch. */
const atRest = ({ promise: _promise, ...query }: StoredQuery): StoredQuery => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
});

function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = client.clientState.queries
    .map(atRest)
    .sort(byImportance)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

// A row a scope, so that sign-out erases the member's at once.
const persisters = SCOPES.map((scope) => ({
  scope,
  persister: createAsyncStoragePersister({
    key: `${scope}/queries`,
    storage: deviceStorage,
    throttleTime: 300,
    serialize,
    deserialize: (text) => parseJson(text) as PersistedClient,
  }),
}));

/** Fills the cache from the device and keeps the device up to date. Resolves to the way to stop. */
export async function restoreQueries(): Promise<() => void> {
  queryClient.clear();
  const restoring = persisters.map(async ({ scope, persister }) => {
    await persistQueryClientRestore({
      queryClient,
      persister,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    }).catch(() => undefined);
    return persistQueryClientSubscribe({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: ({ queryKey, meta, state }) =>
          queryKey[0] === scope && meta?.keep !== undefined && state.data !== undefined,
      },
    });
  });
  const stops = await Promise.all(restoring);
  return () => stops.forEach((stop) => stop());
}
