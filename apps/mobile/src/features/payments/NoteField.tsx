import { getNoteLength, MAX_NOTE_LENGTH, validateNote } from '@wallet/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';

const COUNTER_MIN_LENGTH = 100;

/** The optional note of a payment. It has no `maxLength`, which would cut pasted text without notice. */
export function NoteField({ note, onChange }: { note: string; onChange: (note: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const errorCode = validateNote(note);
  const length = getNoteLength(note);
  return (
    <TextField
      label={t('send.addNote')}
      hidesLabel
      placeholder={t('send.addNote')}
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
}
