import { selectLanguage } from '@wallet/domain';
import { createInstance, type i18n } from 'i18next';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDevice } from '../device/device-services.ts';
import { usePreference } from '../state/preferences.ts';
import { RESOURCES } from './resources.ts';

function createI18n(language: string): i18n {
  const instance = createInstance();
  // React Native renders strings as text, so values need no escaping.
  void instance.init({ lng: language, resources: RESOURCES, initAsync: false, interpolation: { escapeValue: false } });
  return instance;
}

/** Provides the user's chosen language, or else the device's. */
export function I18nProvider({ children }: { children: ReactNode }): ReactNode {
  const { lifecycle, locale } = useDevice();
  const [chosenLanguage] = usePreference('language');
  // Android does not restart the app when its language changes in Settings.
  const deviceLanguage = useSyncExternalStore(lifecycle.subscribe, () => selectLanguage(locale.getLanguageTags()));
  const language = chosenLanguage ?? deviceLanguage;
  const [instance] = useState(() => createI18n(language));

  useEffect(() => {
    if (instance.language !== language) {
      void instance.changeLanguage(language);
    }
  }, [instance, language]);

  return <I18nextProvider i18n={instance}>{children}</I18nextProvider>;
}
