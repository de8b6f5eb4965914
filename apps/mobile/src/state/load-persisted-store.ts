import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Merges `changes` into the state at once, and resolves when the storage has written it. */
  saveState: (changes: Partial<State>) => Promise<void>;
}

/** Resolves with a store whose state has been read from `storage` under `key`. */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): Promise<PersistedStore<State>> {
  const store = createStore(
    persist(() => initialState, { name: key, storage: createJSONStorage(() => storage), skipHydration: true }),
  );
  await store.persist.rehydrate();
  return {
    ...store,
    async saveState(changes) {
      await store.setState(changes);
    },
  };
}
