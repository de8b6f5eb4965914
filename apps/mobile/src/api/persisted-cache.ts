import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../state/load-persisted-store.ts';

/** Change this when the shape of a persisted query's data changes. A cache with another version is fetched again. */
const CACHE_VERSION = '2';
const MAX_PERSISTED_PAGE_COUNT = 4;

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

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
      serializeData: limitPages,
    },
  };
}
