import { LANGUAGES } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { usePreference } from '../../state/preferences.ts';
import { Menu, MenuOption } from '../../ui/Menu.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  const [chosenLanguage, setChosenLanguage] = usePreference('language');
  return (
    <Sheet title={t('profile.language')}>
      <Menu>
        {[null, ...LANGUAGES].map((language) => (
          <MenuOption
            key={language ?? 'device'}
            label={language ? LANGUAGE_NAMES[language] : t('profile.deviceLanguage')}
            isSelected={language === chosenLanguage}
            onPress={() => {
              setChosenLanguage(language);
              navigation.goBack();
            }}
          />
        ))}
      </Menu>
    </Sheet>
  );
}
