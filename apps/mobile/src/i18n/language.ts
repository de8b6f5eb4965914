import { type Language, selectLanguage } from '@wallet/domain';
import { useTranslation } from 'react-i18next';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
