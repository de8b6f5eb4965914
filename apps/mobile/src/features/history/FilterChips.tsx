import type { WalletSelector } from '@wallet/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import type { HistoryFilters } from '../../routes/transactions.ts';
import { ChipRow, FilterChip } from '../../ui/FilterChip.tsx';
import { FILTER_NAMES, formatFilters } from './filters.ts';

interface FilterChipsProps extends WalletSelector {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function FilterChips({ walletId, filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const labels = formatFilters(filters, t, useLanguage());
  const appliedNames = FILTER_NAMES.filter((name) => filters[name]);
  const otherNames = FILTER_NAMES.filter((name) => !filters[name]);
  // Applied filters come first, and the key resets the scroll offset, so that they stay visible on a narrow phone.
  return (
    <ChipRow key={appliedNames.join()}>
      {[...appliedNames, ...otherNames].map((name) => (
        <FilterChip
          key={name}
          name={t(`history.filterNames.${name}`)}
          value={labels[name]}
          onChoose={() => navigation.navigate('HistoryFilter', { walletId, name, filters })}
          onRemove={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
    </ChipRow>
  );
}
