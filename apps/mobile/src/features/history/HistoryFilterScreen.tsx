import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Menu, MenuLink, MenuOption } from '../../ui/Menu.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { FILTER_OPTIONS, formatFilters } from './filters.ts';
import { useApplyFilters } from './use-apply-filters.ts';

export function HistoryFilterScreen({ navigation, route }: ScreenProps<'HistoryFilter'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { walletId, name, filters } = route.params;
  const applyFilters = useApplyFilters(walletId);
  return (
    <Sheet title={t(`history.filterNames.${name}`)}>
      <Menu>
        {[undefined, ...FILTER_OPTIONS[name]].map((value) => (
          <MenuOption
            key={value ?? 'all'}
            label={formatFilters({ [name]: value }, t, language)[name] ?? t('history.all')}
            isSelected={filters[name] === value}
            onPress={() => applyFilters({ ...filters, [name]: value })}
          />
        ))}
        {name === 'period' && (
          <MenuLink
            label={t('periods.custom')}
            onPress={() => navigation.replace('HistoryDates', { walletId, filters })}
          />
        )}
      </Menu>
    </Sheet>
  );
}
