import type { AppStateStatus } from 'react-native';
import { createRequiredContext } from '../state/create-required-context.ts';
import type { KeyValueStorage } from '../state/load-persisted-store.ts';
import type { CameraService } from './camera-service.ts';
import type { DatePickerService } from './date-picker-service.ts';
import type { DocumentsService } from './documents-service.ts';
import type { LocationService, MapsService } from './map-services.ts';
import type { NotificationsService } from './notifications-service.ts';
import type { PermissionService } from './permission-service.ts';

export interface Clock {
  getNow: () => Date;
}

export type BiometricType = 'faceId' | 'fingerprint';

export interface BiometricsService {
  /** Returns null if the device has no enrolled biometrics that can protect a secret. */
  getType: () => Promise<BiometricType | null>;
  /** Returns false if the user cancels or the device denies access. */
  saveToken: (token: string, prompt: string) => Promise<boolean>;
  /** Returns null if a changed enrollment has invalidated the token. Rejects if the user cancels or the check fails. */
  readToken: (prompt: string) => Promise<string | null>;
  deleteToken: () => Promise<void>;
}

/** Each method returns a JPEG in Base64, scaled down for upload, or null if the user cancels. */
export interface PhotosService {
  takePhoto: (facing: 'front' | 'back') => Promise<string | null>;
  pickPhoto: () => Promise<string | null>;
  /** Returns, once, the result of a call during which the system closed the app. Null on a system that never does so. */
  getInterruptedPhoto: (() => Promise<string | null>) | null;
  /** Deletes the files of such a call when its result will not be read. */
  deleteCachedPhotos: () => void;
}

export interface AddressBookEntry {
  name: string;
  phoneNumbers: string[];
}

export interface ContactsService extends PermissionService {
  listEntries: () => Promise<AddressBookEntry[]>;
  /** Returns true if the user has shared only selected contacts, which iOS 18 and later offer. */
  hasLimitedAccess: () => Promise<boolean>;
  /** Shows the system's picker, in which the user extends a limited selection. */
  requestMoreEntries: () => Promise<unknown>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export type ColorScheme = 'light' | 'dark';

export type HapticFeedback = 'key' | 'success' | 'failure';

/** Everything that the app needs from the phone. An entry point passes in the implementations. */
export interface DeviceServices {
  alerts: { requestConfirmation: (confirmation: Confirmation) => Promise<boolean> };
  /** Sets the color scheme of the system's own views, such as alerts. Null follows the device. */
  appearance: { setColorScheme: (colorScheme: ColorScheme | null) => void };
  appSwitcher: Record<'hidePreview' | 'showPreview', () => Promise<void>>;
  biometrics: BiometricsService;
  camera: CameraService;
  clipboard: { readText: () => Promise<string>; writeText: (text: string) => Promise<unknown> };
  clock: Clock;
  contacts: ContactsService;
  datePicker: DatePickerService;
  deviceName: string | undefined;
  documents: DocumentsService;
  haptics: { playFeedback: (feedback: HapticFeedback) => void };
  lifecycle: { subscribe: (listener: (appState: AppStateStatus) => void) => () => void };
  links: {
    /** `listener` receives the link that launched the app, and each later one. */
    subscribe: (listener: (url: string) => void) => () => void;
    openSettings: () => Promise<void>;
    /** Rejects if no app handles `url`. */
    openUrl: (url: string) => Promise<unknown>;
  };
  locale: { getLanguageTags: () => readonly string[] };
  location: LocationService;
  maps: MapsService;
  /** `listener` receives the current state, and each change. */
  network: { subscribe: (listener: (isOnline: boolean) => void) => () => void };
  notifications: NotificationsService;
  photos: PhotosService;
  random: { generateUuid: () => string };
  /** The device's own biometrics or passcode. */
  screenLock: { isEnabled: () => Promise<boolean>; authenticateOwner: (prompt: string) => Promise<boolean> };
  secureStorage: KeyValueStorage;
  sharing: { shareText: (text: string) => Promise<unknown> };
  splashScreen: { hide: () => void };
  storage: KeyValueStorage;
  /** The display stays on while any tag holds a lock. */
  wakeLock: Record<'acquireLock' | 'releaseLock', (tag: string) => Promise<void>>;
}

export const [DeviceContext, useDevice] = createRequiredContext<DeviceServices>('Device');
