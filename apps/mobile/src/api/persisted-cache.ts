import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../state/load-persisted-store.ts';
import { omitOlderPages } from './paged-query.ts';

/** Change this when the shape of a persisted query's data changes. A cache with another version is fetched again. */
const CACHE_VERSION = '2';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/** Stores each query as successful: the failure of its last refetch is irrelevant at the next start. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export function createPersistOptions(storage: KeyValueStorage): PersistOptions {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache', serialize: serializeClient }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
      // A restored mutation would be sent again.
      shouldDehydrateMutation: () => false,
      serializeData: omitOlderPages,
    },
  };
}
