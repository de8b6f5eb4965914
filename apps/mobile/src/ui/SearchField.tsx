import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { TextField } from './TextField.tsx';

/** The API rejects a longer search. */
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <View style={{ marginHorizontal: -12 }}>
      <IconButton icon={X} size={40} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
    </View>
  );
  return (
    <TextField
      hidesLabel
      label={label}
      placeholder={label}
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={value !== '' && clearButton}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
