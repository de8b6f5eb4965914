import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Share } from 'react-native';
import type { DeviceServices } from '../device-services.ts';
import { requestConfirmation } from './alerts.ts';
import { appSwitcher } from './app-switcher.ts';
import { biometrics } from './biometrics.ts';
import { camera } from './camera.tsx';
import { contacts } from './contacts.ts';
import { datePicker } from './date-picker.tsx';
import { documents } from './documents.ts';
import { playFeedback } from './haptics.ts';
import { lifecycle } from './lifecycle.ts';
import { links } from './links.ts';
import { location } from './location.ts';
import { maps } from './maps.tsx';
import { createNetworkService } from './network.ts';
import { createNotificationsService } from './notifications.ts';
import { photos } from './photos.ts';
import { screenLock } from './screen-lock.ts';
import { secureStorage } from './secure-storage.ts';

export function createExpoServices(): DeviceServices {
  void SplashScreen.preventAutoHideAsync();
  return {
    alerts: { requestConfirmation },
    appearance: { setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified') },
    appSwitcher,
    biometrics,
    camera,
    clipboard: { readText: () => Clipboard.getStringAsync(), writeText: (text) => Clipboard.setStringAsync(text) },
    clock: { getNow: () => new Date() },
    contacts,
    datePicker,
    deviceName: Constants.deviceName,
    documents,
    haptics: { playFeedback },
    lifecycle,
    links,
    locale: { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) },
    location,
    maps,
    network: createNetworkService(),
    notifications: createNotificationsService(),
    photos,
    random: { generateUuid: randomUUID },
    screenLock,
    secureStorage,
    sharing: { shareText: (message) => Share.share({ message }) },
    splashScreen: { hide: SplashScreen.hide },
    storage: AsyncStorage,
    wakeLock: { acquireLock: activateKeepAwakeAsync, releaseLock: deactivateKeepAwake },
  };
}
