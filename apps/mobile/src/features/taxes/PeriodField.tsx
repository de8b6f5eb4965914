import type { TaxLookupRequest } from '@wallet/api';
import { parseTaxPeriod } from '@wallet/domain';
import { formatMonth } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { Chip } from '../../ui/Chip.tsx';
import { ChipRow } from '../../ui/FilterChip.tsx';
import { FormField } from '../../ui/FormField.tsx';
import { Column } from '../../ui/layout.tsx';
import { insertPeriodSlash, toPeriodText } from './tax-periods.ts';

interface PeriodFieldProps {
  control: Control<TaxLookupRequest>;
  /** Each has a chip that fills the field. */
  suggestedPeriods: string[];
  onSubmit: () => void;
}

export function PeriodField({ control, suggestedPeriods, onSubmit }: PeriodFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController({ control, name: 'period' });
  const enteredPeriod = parseTaxPeriod(field.value);
  return (
    <Column gap={4}>
      <FormField
        control={control}
        name="period"
        label={t('taxes.period')}
        placeholder={t('taxes.periodPlaceholder')}
        formatText={insertPeriodSlash}
        selectTextOnFocus
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <ChipRow>
        {suggestedPeriods.map((period) => (
          <Chip
            key={period}
            label={formatMonth(period, 'shortMonth', language)}
            tone={period === enteredPeriod ? 'primary' : 'neutral'}
            onPress={() => field.onChange(toPeriodText(period))}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
