import { LANGUAGES } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { usePreference } from '../../state/preferences.ts';
import { Menu, MenuOption } from '../../ui/Menu.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

interface PreferenceSheetProps<Value> {
  title: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  /** Null follows the device. */
  preference: [Value | null, (value: Value | null) => void];
}

function PreferenceSheet<Value extends string>({
  title,
  values,
  getLabel,
  preference,
}: PreferenceSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [chosenValue, setChosenValue] = preference;
  return (
    <Sheet title={title}>
      <Menu>
        {[null, ...values].map((value) => (
          <MenuOption
            key={value ?? 'device'}
            label={value ? getLabel(value) : t('profile.sameAsDevice')}
            isSelected={value === chosenValue}
            onPress={() => {
              setChosenValue(value);
              navigation.goBack();
            }}
          />
        ))}
      </Menu>
    </Sheet>
  );
}

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PreferenceSheet
      title={t('profile.language')}
      values={LANGUAGES}
      getLabel={(language) => LANGUAGE_NAMES[language]}
      preference={usePreference('language')}
    />
  );
}

export function ThemeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PreferenceSheet
      title={t('profile.theme')}
      values={['light', 'dark']}
      getLabel={(colorScheme) => t(`profile.themes.${colorScheme}`)}
      preference={usePreference('colorScheme')}
    />
  );
}
