import { getNoteLength, MAX_NOTE_LENGTH, validateNote } from '@wallet/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField, type TextFieldProps } from '../../ui/TextField.tsx';

const COUNTER_MIN_LENGTH = 100;

interface NoteFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'onBlur'> {
  label?: string;
  note: string;
  onChange: (note: string) => void;
}

/** The optional note of a payment. It has no `maxLength`, which would cut pasted text without notice. */
export const NoteField = memo(function NoteField({ label, note, onChange, ...fieldProps }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const errorCode = validateNote(note);
  const length = getNoteLength(note);
  return (
    <TextField
      {...fieldProps}
      label={label ?? t('send.addNote')}
      hidesLabel
      placeholder={label ?? t('send.addNote')}
      value={note}
      onChangeText={onChange}
      errorMessage={errorCode && describeCode(errorCode)}
      returnKeyType="done"
      leading={<Icon icon={Pencil} size={18} color="textMuted" />}
      trailing={
        length >= COUNTER_MIN_LENGTH && (
          <Text variant="caption" color="textMuted" isTabular>{`${length}/${MAX_NOTE_LENGTH}`}</Text>
        )
      }
    />
  );
});
