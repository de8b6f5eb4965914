import type { KeyValueStorage } from '@wallet/mobile/src/state/load-persisted-store.ts';

/** Each browser tab is a separate phone, so payer and recipient can be open side by side. */
export const tabStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(sessionStorage.removeItem(key)),
};
