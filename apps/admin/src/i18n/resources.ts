import { type Language, LANGUAGES } from '@wallet/domain';
import * as translations from './translations/index.ts';

type Translations = typeof translations;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof Translations]: Translations[Namespace]['en'] };
  }
}

function selectNamespaces(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(translations).map(([namespace, texts]) => [namespace, texts[language]]));
}

/** One i18next namespace for each file in `translations/`. */
export const RESOURCES = Object.fromEntries(LANGUAGES.map((language) => [language, selectNamespaces(language)]));
