import { getStartOfLocalDate } from '@wallet/domain';
import { formatDate } from '@wallet/presentation';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import type { DatePickerProps } from '../device/date-picker-service.ts';
import { useDevice } from '../device/device-services.ts';
import { useLanguage } from '../i18n/language.ts';
import { FieldLabel, useFieldStyle } from './field.tsx';
import { Icon } from './Icon.tsx';
import { Column } from './layout.tsx';
import { ErrorMessage } from './messages.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface DateFieldProps extends Pick<DatePickerProps, 'date' | 'minimumDate' | 'maximumDate' | 'onChange'> {
  label: string;
  errorMessage?: string | null;
}

/** A field that opens the phone's calendar. On iOS the calendar appears below it, so it needs the screen's full width. */
export function DateField({ label, errorMessage, ...pickerProps }: DateFieldProps): ReactNode {
  const { DatePicker } = useDevice().datePicker;
  const language = useLanguage();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const fieldStyle = useFieldStyle({ isFocused: isOpen, isInvalid: Boolean(errorMessage) });
  const dateText = formatDate(getStartOfLocalDate(pickerProps.date), language);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap={8}>
      <FieldLabel label={label} />
      <Touchable label={`${label}, ${dateText}`} aria-expanded={isOpen} onPress={togglePicker} style={fieldStyle}>
        <Text style={{ flex: 1 }}>{dateText}</Text>
        <Icon icon={Calendar} color={isOpen ? 'primary' : 'textMuted'} />
      </Touchable>
      <ErrorMessage message={errorMessage} />
      {isOpen && <DatePicker {...pickerProps} language={language} theme={theme} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}
