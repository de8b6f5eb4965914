import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Menu, MenuOption } from '../../ui/Menu.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { FILTER_OPTIONS } from './filters.ts';

export function HistoryFilterScreen({ navigation, route }: ScreenProps<'HistoryFilter'>): ReactNode {
  const { t } = useTranslation();
  const { name, filters } = route.params;
  return (
    <Sheet title={t(`history.filterNames.${name}`)}>
      <Menu>
        {[undefined, ...FILTER_OPTIONS[name]].map((value) => (
          <MenuOption
            key={value ?? 'all'}
            label={value ? t(`history.filterValues.${value}`) : t('history.all')}
            isSelected={filters[name] === value}
            onPress={() => navigation.popTo('Tabs', { screen: 'History', params: { ...filters, [name]: value } })}
          />
        ))}
      </Menu>
    </Sheet>
  );
}
