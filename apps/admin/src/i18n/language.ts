import { type Language, selectLanguage } from '@wallet/domain';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { RESOURCES } from './resources.ts';

const STORAGE_KEY = 'console.language';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** Starts i18next in the operator's chosen language, or else the browser's. */
export async function initializeI18n(): Promise<void> {
  i18next.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));
  await i18next.use(initReactI18next).init({
    lng: selectLanguage([localStorage.getItem(STORAGE_KEY) ?? '', ...navigator.languages]),
    resources: RESOURCES,
    defaultNS: 'common',
    // React renders strings as text, so values need no escaping.
    interpolation: { escapeValue: false },
  });
}

export function chooseLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

export function useOtherLanguage(): Language {
  return useLanguage() === 'es' ? 'en' : 'es';
}
