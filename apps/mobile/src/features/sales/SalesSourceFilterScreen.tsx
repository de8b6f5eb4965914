import type { SalesSummary, SalesTotals } from '@wallet/api';
import type { TFunction } from 'i18next';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Card } from '../../ui/Card.tsx';
import { CardSkeleton } from '../../ui/CardSkeleton.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { RowAmount } from '../../ui/RowAmount.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { formatPeriod } from '../periods/index.ts';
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

interface SourceCardProps {
  source: SalesSource;
  leading: ReactNode;
  /** The gross sales of the whole period, of which the bar shows this source's share. */
  totalCents: number;
  onPress: () => void;
}

function SourceCard({ source, leading, totalCents, onPress }: SourceCardProps): ReactNode {
  const { t } = useTranslation();
  const amount = formatNetSales(source);
  return (
    <Card variant="outlined" style={{ paddingTop: 4, gap: 4 }}>
      <ListRow
        leading={leading}
        title={source.name}
        subtitle={formatSaleCount(source, t)}
        trailing={<RowAmount amount={amount} />}
        trailingLabel={amount}
        onPress={onPress}
      />
      <ProgressBar fraction={totalCents === 0 ? 0 : source.grossCents / totalCents} />
    </Card>
  );
}

/** Compares the terminals or the cashiers over the chosen period, and filters the sales by one. */
export function SalesSourceFilterScreen({ navigation, route }: ScreenProps<'SalesSourceFilter'>): ReactNode {
  const { t } = useTranslation();
  const { name, filters } = route.params;
  const query = useSalesSummary(toSalesFilter(filters, useStartOfToday()));
  const { data: summary } = query;
  const periodLabel = formatPeriod(filters.period ?? 'today', t, useLanguage());
  useScreenTitle(t(`sales.filterNames.${name}`));
  if (!summary) {
    return (
      <WalletScreen>
        <QueryFallback query={query} skeleton={<CardSkeleton cardCount={2} />} />
      </WalletScreen>
    );
  }

  const sources = listSources(summary, name, t);
  return (
    <WalletScreen>
      {sources.length === 0 ? (
        <StatusView icon={Search} title={t('sales.noSourcesTitle')} description={t('sales.noSourcesDescription')} />
      ) : (
        <SectionLabel label={`${periodLabel} · ${formatSaleCount(summary, t)}`} />
      )}
      {sources.map((source) => (
        <SourceCard
          key={source.id}
          source={source}
          leading={name === 'cashier' ? <Avatar name={source.name} /> : <IconCircle icon={Smartphone} />}
          totalCents={summary.grossCents}
          onPress={() => navigation.popTo('Sales', { ...filters, [name]: { id: source.id, name: source.name } })}
        />
      ))}
    </WalletScreen>
  );
}
