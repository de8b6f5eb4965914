import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import type { HistoryFilters } from '../../routes/transactions.ts';
import { Menu, MenuOption } from '../../ui/Menu.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { FILTER_OPTIONS } from './filters.ts';

export function HistoryFilterScreen({ navigation, route }: ScreenProps<'HistoryFilter'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, name, filters } = route.params;

  function applyFilters(nextFilters: HistoryFilters): void {
    if (walletId) {
      navigation.popTo('WalletHistory', { ...nextFilters, walletId });
    } else {
      navigation.popTo('Tabs', { screen: 'History', params: nextFilters });
    }
  }

  return (
    <Sheet title={t(`history.filterNames.${name}`)}>
      <Menu>
        {[undefined, ...FILTER_OPTIONS[name]].map((value) => (
          <MenuOption
            key={value ?? 'all'}
            label={value ? t(`history.filterValues.${value}`) : t('history.all')}
            isSelected={filters[name] === value}
            onPress={() => applyFilters({ ...filters, [name]: value })}
          />
        ))}
      </Menu>
    </Sheet>
  );
}
