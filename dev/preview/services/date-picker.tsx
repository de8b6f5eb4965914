import type { DatePickerProps, DatePickerService } from '@wallet/mobile/src/device/date-picker-service.ts';
import type { ReactNode } from 'react';

/** The browser's date input stands in for the phone's calendar. */
function DatePicker({ date, minimumDate, maximumDate, theme, onChange, onClose }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Date picker"
      autoFocus
      defaultValue={date}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{ padding: 14, colorScheme: theme.isDark ? 'dark' : 'light' }}
    />
  );
}

export const datePicker: DatePickerService = { DatePicker };
