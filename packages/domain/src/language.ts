import { COUNTRY } from './country.ts';

export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among BCP 47 `languageTags`, which are ordered by preference. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const primarySubtag = languageTag.toLowerCase().split('-')[0];
    const language = LANGUAGES.find((candidate) => candidate === primarySubtag);
    if (language) {
      return language;
    }
  }
  return COUNTRY.defaultLanguage;
}
