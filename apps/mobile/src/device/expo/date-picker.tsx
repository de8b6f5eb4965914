import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps, DatePickerService } from '../date-picker-service.ts';

// The native pickers take and return instants in the phone's time zone. Noon exists on every day in every zone.

function toInstant(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function buildSharedOptions({ date, minimumDate, maximumDate, onChange }: DatePickerProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, instant: Date) => void;
} {
  return {
    value: toInstant(date),
    minimumDate: minimumDate ? toInstant(minimumDate) : undefined,
    maximumDate: maximumDate ? toInstant(maximumDate) : undefined,
    onValueChange: (_event, instant) => onChange(format(instant, 'yyyy-MM-dd')),
  };
}

function InlineDatePicker(props: DatePickerProps): ReactNode {
  const { language, theme } = props;
  return (
    <DateTimePicker
      {...buildSharedOptions(props)}
      display="inline"
      locale={language}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      accentColor={theme.colors.primary}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** The library's own component would reset the open dialog to `date` at each render. */
function DatePickerDialog(props: DatePickerProps): ReactNode {
  const { onValueChange, ...options } = buildSharedOptions(props);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange(event, instant) {
        onValueChange(event, instant);
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  }, []);
  return null;
}

export const datePicker: DatePickerService = {
  DatePicker: Platform.OS === 'ios' ? InlineDatePicker : DatePickerDialog,
};
