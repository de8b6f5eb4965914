import type { SalesSummary, SalesTotals } from '@wallet/api';
import type { TFunction } from 'i18next';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowAmount } from '../../ui/RowAmount.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { formatNetSales, formatSaleCount } from './describe-sale.ts';
import { useSalesSummary, useStartOfToday } from './queries.ts';
import { toSalesFilter } from './sales-filters.ts';

interface SalesSource extends SalesTotals {
  id: string;
  name: string;
}

/** Returns the terminals or cashiers that have sales, which includes removed terminals and former employees. */
function listSources({ terminals, cashiers }: SalesSummary, name: 'terminal' | 'cashier', t: TFunction): SalesSource[] {
  if (name === 'cashier') {
    return cashiers.map((totals) => ({
      ...totals,
      id: totals.cashierId,
      name: totals.cashierName ?? t('sales.owner'),
    }));
  }
  return terminals.flatMap((totals) =>
    totals.terminalId && totals.terminalName ? { ...totals, id: totals.terminalId, name: totals.terminalName } : [],
  );
}

/** Compares the terminals or the cashiers over the chosen period, and filters the sales by one. */
export function SalesSourceFilterScreen({ navigation, route }: ScreenProps<'SalesSourceFilter'>): ReactNode {
  const { t } = useTranslation();
  const { name, filters } = route.params;
  const query = useSalesSummary(toSalesFilter(filters, useStartOfToday()));
  const sources = query.data && listSources(query.data, name, t);
  useScreenTitle(t(`sales.filterNames.${name}`));
  return (
    <WalletScreen>
      {!sources && <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />}
      {sources?.length === 0 && (
        <StatusView icon={Search} title={t('sales.noSourcesTitle')} description={t('sales.noSourcesDescription')} />
      )}
      <Column>
        {sources?.map((source) => (
          <ListRow
            key={source.id}
            leading={name === 'cashier' ? <Avatar name={source.name} /> : <IconCircle icon={Smartphone} />}
            title={source.name}
            subtitle={formatSaleCount(source, t)}
            trailing={<RowAmount amount={formatNetSales(source)} />}
            trailingLabel={formatNetSales(source)}
            onPress={() => navigation.popTo('Sales', { ...filters, [name]: { id: source.id, name: source.name } })}
          />
        ))}
      </Column>
    </WalletScreen>
  );
}
