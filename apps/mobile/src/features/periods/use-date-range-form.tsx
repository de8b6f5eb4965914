import type { ErrorCode } from '@wallet/api';
import { getLocalDate } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { DateRange } from '../../routes/periods.ts';
import { DateField } from '../../ui/DateField.tsx';
import { setRangeBound } from './periods.ts';

const BOUND_NAMES = ['fromDate', 'toDate'] as const;

interface DateRangeForm {
  fields: ReactNode;
  range: DateRange;
  /** Set from a submission that `validateRange` rejected until the next change. */
  errorMessage: string | null;
  setRange: (range: DateRange) => void;
  submitRange: (onValid: (range: DateRange) => void) => void;
}

/** The two fields of a date range, which is always in order and ends today at the latest. */
export function useDateRangeForm(
  initialRange: DateRange,
  validateRange?: (range: DateRange) => ErrorCode | null,
): DateRangeForm {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const today = getLocalDate(useServerClock().getNow());
  const [range, setRange] = useState(initialRange);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function changeRange(nextRange: DateRange): void {
    setRange(nextRange);
    setErrorCode(null);
  }

  function submitRange(onValid: (range: DateRange) => void): void {
    const rangeError = validateRange?.(range);
    if (rangeError) {
      setErrorCode(rangeError);
    } else {
      onValid(range);
    }
  }

  const fields = BOUND_NAMES.map((boundName) => (
    <DateField
      key={boundName}
      label={t(`periods.${boundName}`)}
      date={range[boundName]}
      maximumDate={today}
      onChange={(date) => changeRange(setRangeBound(range, boundName, date))}
    />
  ));
  return { fields, range, errorMessage: errorCode && describeCode(errorCode), setRange: changeRange, submitRange };
}
