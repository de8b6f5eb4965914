import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import type { HistoryFilters } from '../../routes/transactions.ts';
import { Chip } from '../../ui/Chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { FILTER_NAMES } from './filters.ts';

interface FilterChipsProps {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row wraps style={{ columnGap: 8 }}>
      {FILTER_NAMES.map((name) => {
        const value = filters[name];
        if (!value) {
          return (
            <Chip
              key={name}
              label={t(`history.filterNames.${name}`)}
              icon={ChevronDown}
              onPress={() => navigation.navigate('HistoryFilter', { name, filters })}
            />
          );
        }
        const label = t(`history.filterValues.${value}`);
        return (
          <Chip
            key={name}
            label={label}
            accessibleName={t('history.removeFilter', { label })}
            icon={X}
            tone="primary"
            onPress={() => onChange({ ...filters, [name]: undefined })}
          />
        );
      })}
    </Row>
  );
}
