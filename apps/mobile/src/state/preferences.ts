import type { Language } from '@wallet/domain';
import { useStore } from 'zustand';
import type { ColorScheme } from '../device/device-services.ts';
import { createRequiredContext } from './create-required-context.ts';
import { type KeyValueStorage, loadPersistedStore, type PersistedStore } from './load-persisted-store.ts';

/** Settings of this phone. They outlast a sign-out. */
interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** Null follows the device. */
  colorScheme: ColorScheme | null;
  areBalancesHidden: boolean;
  /** True once the user has declined notifications or turned them off in the app. */
  areNotificationsDeclined: boolean;
}

export type PreferencesStore = PersistedStore<Preferences>;

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore<Preferences>(storage, 'preferences', {
    language: null,
    colorScheme: null,
    areBalancesHidden: false,
    areNotificationsDeclined: false,
  });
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
