import type { Language } from '@wallet/domain';
import type { Theme } from '@wallet/presentation';
import type { ComponentType } from 'react';

/** Each date is a calendar day in the form `YYYY-MM-DD`. Both limits are included. */
export interface DatePickerProps {
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  language: Language;
  theme: Theme;
  onChange: (date: string) => void;
  /** Called when a picker that is a dialog has closed. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

export interface DatePickerService {
  /** Shows the phone's calendar while it is mounted: inline on iOS, and as a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
}
