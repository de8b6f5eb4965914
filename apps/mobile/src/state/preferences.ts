import type { Language } from '@wallet/domain';
import { useStore } from 'zustand';
import { createRequiredContext } from './create-required-context.ts';
import { type KeyValueStorage, loadPersistedStore, type PersistedStore } from './load-persisted-store.ts';

/** Settings of this phone. They outlast a sign-out. */
interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  areBalancesHidden: boolean;
}

export type PreferencesStore = PersistedStore<Preferences>;

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore<Preferences>(storage, 'preferences', { language: null, areBalancesHidden: false });
}

const [PreferencesContext, usePreferencesStore] = createRequiredContext<PreferencesStore>('Preferences');
export { PreferencesContext };

/** `useState` for one stored preference. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const store = usePreferencesStore();
  return [useStore(store, (preferences) => preferences[key]), (value) => void store.saveState({ [key]: value })];
}
