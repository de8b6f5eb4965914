import { parseBirthDate as parseDate } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { SalesFilters } from '../../routes/business.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { insertDateSlashes, toDateText } from '../../ui/date-text.ts';
import { Menu, MenuOption } from '../../ui/Menu.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { useStartOfToday } from './queries.ts';
import { getDateRange, isValidDateRange, NAMED_PERIODS } from './sales-filters.ts';

const DATE_FIELD_NAMES = ['fromDate', 'toDate'] as const;

export function SalesPeriodFilterScreen({
  navigation,
  route: { params: filters },
}: ScreenProps<'SalesPeriodFilter'>): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const currentRange = getDateRange(filters.period, useStartOfToday());
  const [texts, setTexts] = useState({
    fromDate: toDateText(currentRange.fromDate),
    toDate: toDateText(currentRange.toDate),
  });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function applyPeriod(period: SalesFilters['period']): void {
    navigation.popTo('Sales', { ...filters, period });
  }

  function applyTypedRange(): void {
    const fromDate = parseDate(texts.fromDate);
    const toDate = parseDate(texts.toDate);
    if (!fromDate || !toDate) {
      setErrorMessage(t('sales.invalidDate'));
    } else if (isValidDateRange({ fromDate, toDate })) {
      applyPeriod({ fromDate, toDate });
    } else {
      setErrorMessage(describeCode('invalid_date_range'));
    }
  }

  const footer = (
    <>
      <ErrorMessage message={errorMessage} isCentered />
      <Button label={t('sales.applyRange')} onPress={applyTypedRange} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Menu>
        {NAMED_PERIODS.map((period) => (
          <MenuOption
            key={period}
            label={t(`sales.periods.${period}`)}
            isSelected={period === (filters.period ?? 'today')}
            onPress={() => applyPeriod(period)}
          />
        ))}
      </Menu>
      <SectionHeader title={t('sales.customRange')} />
      {DATE_FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(`sales.${name}`)}
          placeholder={t('identity.birthDatePlaceholder')}
          value={texts[name]}
          onChangeText={(text) => {
            setTexts({ ...texts, [name]: insertDateSlashes(text) });
            setErrorMessage(null);
          }}
          selectTextOnFocus
          inputMode="numeric"
          returnKeyType="done"
        />
      ))}
    </Screen>
  );
}
