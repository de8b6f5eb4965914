import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import type { Period } from '../../routes/periods.ts';
import { Button } from '../../ui/Button.tsx';
import { Menu, MenuOption } from '../../ui/Menu.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { getDateRange, useDateRangeForm } from '../periods/index.ts';
import { useStartOfToday } from './queries.ts';
import { NAMED_PERIODS, validateSalesRange } from './sales-filters.ts';

export function SalesPeriodFilterScreen({
  navigation,
  route: { params: filters },
}: ScreenProps<'SalesPeriodFilter'>): ReactNode {
  const { t } = useTranslation();
  const currentPeriod = filters.period ?? 'today';
  const form = useDateRangeForm(getDateRange(currentPeriod, useStartOfToday()), validateSalesRange);

  function applyPeriod(period: Period): void {
    navigation.popTo('Sales', { ...filters, period });
  }

  const footer = (
    <>
      <ErrorMessage message={form.errorMessage} isCentered />
      <Button label={t('periods.apply')} onPress={() => form.submitRange(applyPeriod)} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Menu>
        {NAMED_PERIODS.map((period) => (
          <MenuOption
            key={period}
            label={t(`periods.names.${period}`)}
            isSelected={period === currentPeriod}
            onPress={() => applyPeriod(period)}
          />
        ))}
      </Menu>
      <SectionHeader title={t('periods.custom')} />
      {form.fields}
    </Screen>
  );
}
