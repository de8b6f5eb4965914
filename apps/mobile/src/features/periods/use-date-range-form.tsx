import type { ErrorCode } from '@wallet/api';
import { parseDayMonthYear } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { DateRange } from '../../routes/periods.ts';
import { insertDateSlashes, toDateText } from '../../ui/date-text.ts';
import { TextField } from '../../ui/TextField.tsx';

const FIELD_NAMES = ['fromDate', 'toDate'] as const;

interface DateRangeForm {
  fields: ReactNode;
  /** Null unless both fields hold a date. */
  range: DateRange | null;
  /** Set from a refused submission until the next change. */
  errorMessage: string | null;
  setRange: (range: DateRange) => void;
  submitRange: (onValid: (range: DateRange) => void) => void;
}

function toFieldTexts({ fromDate, toDate }: DateRange): DateRange {
  return { fromDate: toDateText(fromDate), toDate: toDateText(toDate) };
}

function validateOrder({ fromDate, toDate }: DateRange): ErrorCode | null {
  return fromDate <= toDate ? null : 'invalid_statement_range';
}

/** The fields and validation of a typed date range. */
export function useDateRangeForm(initialRange: DateRange, validateRange = validateOrder): DateRangeForm {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const [texts, setTexts] = useState(toFieldTexts(initialRange));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const fromDate = parseDayMonthYear(texts.fromDate);
  const toDate = parseDayMonthYear(texts.toDate);
  const range = fromDate && toDate ? { fromDate, toDate } : null;

  function changeTexts(changes: Partial<DateRange>): void {
    setTexts({ ...texts, ...changes });
    setErrorMessage(null);
  }

  function submitRange(onValid: (range: DateRange) => void): void {
    if (!range) {
      return setErrorMessage(t('periods.invalidDate'));
    }
    const errorCode = validateRange(range);
    return errorCode ? setErrorMessage(describeCode(errorCode)) : onValid(range);
  }

  const fields = FIELD_NAMES.map((name) => (
    <TextField
      key={name}
      label={t(`periods.${name}`)}
      placeholder={t('identity.birthDatePlaceholder')}
      value={texts[name]}
      onChangeText={(text) => changeTexts({ [name]: insertDateSlashes(text) })}
      selectTextOnFocus
      inputMode="numeric"
      returnKeyType="done"
    />
  ));
  return { fields, range, errorMessage, setRange: (nextRange) => changeTexts(toFieldTexts(nextRange)), submitRange };
}
