import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createFakeCamera } from './fake-camera.ts';
import { FakeDatePicker } from './fake-date-picker.tsx';
import { createFakePermission } from './fake-permission.ts';

function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeBiometrics(type) {
  let storedToken = null;
  return {
    getType: async () => type,
    saveToken: async (token) => Boolean((storedToken = token)),
    readToken: jest.fn(async () => storedToken),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFakeNotifications(isAvailable) {
  const pendingTaps = [];
  let tapListener = null;
  return {
    ...createFakePermission(),
    isAvailable,
    getPushToken: async () => 'ExponentPushToken[test]',
    unregisterDevice: jest.fn(async () => {}),
    subscribeToTaps(listener) {
      tapListener = listener;
      pendingTaps.splice(0).forEach(listener);
      return () => (tapListener = null);
    },
    emitTap: (data) => (tapListener ? tapListener(data) : pendingTaps.push(data)),
  };
}

/** A phone: its `services` for `<App>`, and methods for what happens to it. Its storage outlasts a restart of the app. */
export function createFakeDevice({
  biometricType = null,
  languageTags = ['en-US'],
  getTimeMs = Date.now,
  hasPushSupport = true,
} = {}) {
  const events = new EventEmitter();
  const state = { isOnline: true, clockOffsetMs: 0, clipboardText: '' };

  function subscribeTo(eventName, listener) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  const services = {
    alerts: { requestConfirmation: jest.fn(async () => true) },
    appearance: { setColorScheme: jest.fn() },
    appSwitcher: { hidePreview: jest.fn(async () => {}), showPreview: jest.fn(async () => {}) },
    biometrics: createFakeBiometrics(biometricType),
    camera: createFakeCamera((listener) => subscribeTo('scan', listener)),
    clipboard: { readText: async () => state.clipboardText, writeText: async (text) => (state.clipboardText = text) },
    clock: { getNow: () => new Date(getTimeMs() + state.clockOffsetMs) },
    contacts: {
      ...createFakePermission(),
      listEntries: jest.fn(async () => []),
      hasLimitedAccess: jest.fn(async () => false),
      requestMoreEntries: jest.fn(async () => {}),
    },
    datePicker: { DatePicker: FakeDatePicker },
    deviceName: 'Pixel 8',
    documents: {
      sharePdf: jest.fn(async () => {}),
      printPdf: jest.fn(async () => {}),
      shareCsv: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
    },
    haptics: { playFeedback: jest.fn() },
    lifecycle: { subscribe: (listener) => subscribeTo('appState', listener) },
    links: {
      subscribe: (listener) => subscribeTo('link', listener),
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
    },
    locale: { getLanguageTags: () => languageTags },
    location: { ...createFakePermission(), getPosition: jest.fn(async () => ({ lat: 13.7, lng: -89.2 })) },
    maps: { MapView: null, openDirections: jest.fn(async () => {}) },
    network: {
      subscribe(listener) {
        listener(state.isOnline);
        return subscribeTo('network', listener);
      },
    },
    notifications: createFakeNotifications(hasPushSupport),
    photos: {
      takePhoto: jest.fn(async () => btoa('camera photo')),
      pickPhoto: jest.fn(async () => btoa('library photo')),
      getInterruptedPhoto: jest.fn(async () => null),
      deleteCachedPhotos: jest.fn(),
    },
    random: { generateUuid: randomUUID },
    screenLock: { isEnabled: jest.fn(async () => true), authenticateOwner: jest.fn(async () => true) },
    secureStorage: createFakeStorage(),
    sharing: { shareText: jest.fn(async () => {}) },
    splashScreen: { hide: jest.fn() },
    storage: createFakeStorage(),
    wakeLock: { acquireLock: jest.fn(async () => {}), releaseLock: jest.fn(async () => {}) },
  };

  return {
    services,
    isOnline: () => state.isOnline,
    setOnline: (isOnline) => events.emit('network', (state.isOnline = isOnline)),
    advanceClock: (seconds) => (state.clockOffsetMs += seconds * 1000),
    setAppState: (appState) => events.emit('appState', appState),
    isCameraOn: () => events.listenerCount('scan') > 0,
    scanCode: (text) => events.emit('scan', text),
    openLink: (url) => events.emit('link', url),
    /** Returns everything in the unencrypted storage as one string. */
    dumpStorage: () => [...services.storage.values.values()].join('\n'),
  };
}
