import { type Language, LANGUAGES } from '@wallet/domain';
import * as translations from './translations/index.ts';

type Translations = typeof translations;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof Translations]: Translations[Feature]['en'] } };
  }
}

function selectTranslations(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(translations).map(([feature, texts]) => [feature, texts[language]]));
}

export const RESOURCES = Object.fromEntries(
  LANGUAGES.map((language) => [language, { translation: selectTranslations(language) }]),
);
