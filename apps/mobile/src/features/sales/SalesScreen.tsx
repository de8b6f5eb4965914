import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Chip } from '../../ui/Chip.tsx';
import { ChipRow, FilterChip } from '../../ui/FilterChip.tsx';
import { formatPeriod } from '../periods/index.ts';
import { useStartOfToday } from './queries.ts';
import { toSalesFilter } from './sales-filters.ts';
import { SalesReport } from './SalesReport.tsx';

export function SalesScreen({ navigation, route: { params: filters } }: ScreenProps<'Sales'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { period = 'today' } = filters;
  const periodLabel = formatPeriod(period, t, language);
  // A narrow phone shows only the first chips, and an applied filter must be among them.
  const sourceFilterNames =
    filters.cashier && !filters.terminal ? (['cashier', 'terminal'] as const) : (['terminal', 'cashier'] as const);
  return (
    <SalesReport
      filter={toSalesFilter(filters, useStartOfToday())}
      emptyDescription={t('sales.emptyDescription')}
      onOpenSale={(sale) => navigation.navigate('SaleDetail', { sale })}
    >
      <ChipRow>
        <Chip
          label={periodLabel}
          accessibleName={`${t('sales.filterNames.period')}: ${periodLabel}`}
          icon={ChevronDown}
          tone="primary"
          onPress={() => navigation.navigate('SalesPeriodFilter', filters)}
        />
        {sourceFilterNames.map((name) => (
          <FilterChip
            key={name}
            name={t(`sales.filterNames.${name}`)}
            value={filters[name]?.name}
            onChoose={() => navigation.navigate('SalesSourceFilter', { name, filters })}
            onRemove={() => navigation.setParams({ [name]: undefined })}
          />
        ))}
      </ChipRow>
    </SalesReport>
  );
}
