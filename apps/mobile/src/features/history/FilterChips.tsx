import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../routes/index.ts';
import type { HistoryFilters } from '../../routes/transactions.ts';
import { Chip } from '../../ui/Chip.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { FILTER_NAMES } from './filters.ts';

interface FilterChipsProps {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.screenPadding },
  content: { gap: 8, paddingHorizontal: SIZES.screenPadding },
});
