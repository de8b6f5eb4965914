import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { usePasteText } from '../destinations/index.ts';

interface DestinationFieldProps {
  text: string;
  errorMessage: string | null;
  onChange: (text: string) => void;
  /** Receives pasted text, and typed text at the return key. */
  onSubmit: (text: string) => void;
}

/** Searches the recipients, and takes any other destination as typed or pasted. */
export function DestinationField({ text, errorMessage, onChange, onSubmit }: DestinationFieldProps): ReactNode {
  const { t } = useTranslation();
  const paste = usePasteText(onSubmit);
  const clearButton = (
    <View style={{ marginHorizontal: -12 }}>
      <IconButton icon={X} size={40} label={t('common.clearSearch')} onPress={() => onChange('')} />
    </View>
  );
  return (
    <TextField
      label={t('send.destination')}
      placeholder={t('send.destinationPlaceholder')}
      value={text}
      onChangeText={(nextText) => {
        paste.clearError();
        onChange(nextText);
      }}
      onSubmitEditing={() => text !== '' && onSubmit(text)}
      errorMessage={text === '' ? paste.errorMessage : errorMessage}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      inputMode="email"
      returnKeyType="go"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={text === '' ? <TextButton label={t('send.paste')} onPress={paste.pasteText} /> : clearButton}
    />
  );
}
