import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../../state/load-persisted-store.ts';

// Excludes the values from backups and from transfers to another phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};
