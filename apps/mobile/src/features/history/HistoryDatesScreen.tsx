import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { getDateRange, useDateRangeForm } from '../periods/index.ts';
import { useApplyFilters } from './use-apply-filters.ts';

export function HistoryDatesScreen({ route }: ScreenProps<'HistoryDates'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, filters } = route.params;
  const applyFilters = useApplyFilters(walletId);
  const { fields, range } = useDateRangeForm(getDateRange(filters.period ?? 'thisMonth', useServerClock().getNow()));
  return (
    <Screen footer={<Button label={t('periods.apply')} onPress={() => applyFilters({ ...filters, period: range })} />}>
      <Heading title={t('history.dates.title')} description={t('history.dates.description')} />
      {fields}
    </Screen>
  );
}
