import type { DeviceServices } from '@wallet/mobile/src/device/device-services.ts';
import { lifecycle } from '@wallet/mobile/src/device/expo/lifecycle.ts';
import { biometrics } from './biometrics.ts';
import { camera } from './camera.tsx';
import { contacts } from './contacts.ts';
import { datePicker } from './date-picker.tsx';
import { documents } from './documents.ts';
import { pickPhoto } from './images.ts';
import { location, maps } from './maps.tsx';
import { createPermissionService, resetPermissions } from './permissions.ts';
import { tabStorage } from './tab-storage.ts';

/** Calls `listener` now and at each of `eventNames`. Returns a function that unsubscribes. */
function observeWindow(eventNames: string[], listener: () => void): () => void {
  const abortController = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, listener, { signal: abortController.signal });
  }
  listener();
  return () => abortController.abort();
}

export function createBrowserServices(): DeviceServices {
  return {
    alerts: { requestConfirmation: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)) },
    appearance: { setColorScheme: () => undefined },
    appSwitcher: { hidePreview: () => Promise.resolve(), showPreview: () => Promise.resolve() },
    biometrics,
    camera,
    clipboard: navigator.clipboard,
    clock: { getNow: () => new Date() },
    contacts,
    datePicker,
    deviceName: 'Browser preview',
    documents,
    haptics: { playFeedback: () => undefined },
    lifecycle,
    links: {
      // The URL's fragment stands in for a link that opens the app.
      subscribe: (listener) => observeWindow(['hashchange'], () => listener(window.location.hash.slice(1))),
      openSettings: resetPermissions,
      openUrl: (url) => Promise.resolve(window.alert(`A phone opens:\n\n${url}`)),
    },
    locale: { getLanguageTags: () => navigator.languages },
    location,
    maps,
    network: { subscribe: (listener) => observeWindow(['online', 'offline'], () => listener(navigator.onLine)) },
    notifications: {
      ...createPermissionService('notifications'),
      isAvailable: true,
      getPushToken: () => Promise.resolve(`ExponentPushToken[${crypto.randomUUID()}]`),
      unregisterDevice: () => Promise.resolve(),
      subscribeToTaps: () => () => undefined,
    },
    photos: { takePhoto: pickPhoto, pickPhoto, getInterruptedPhoto: null, deleteCachedPhotos: () => {} },
    random: { generateUuid: () => crypto.randomUUID() },
    screenLock: {
      isEnabled: async () => (await tabStorage.getItem('screenLock')) !== 'disabled',
      authenticateOwner: (prompt) => Promise.resolve(window.confirm(`Phone passcode\n\n${prompt}`)),
    },
    secureStorage: tabStorage,
    sharing: { shareText: (text) => Promise.resolve(window.alert(`A phone opens its share sheet with:\n\n${text}`)) },
    splashScreen: { hide: () => undefined },
    storage: tabStorage,
    wakeLock: { acquireLock: () => Promise.resolve(), releaseLock: () => Promise.resolve() },
  };
}
