import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { WalletSelector } from '@wallet/api';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useServerClock } from '../../api/server-clock.ts';
import type { ScreenProps } from '../../routes/index.ts';
import type { TabParams } from '../../routes/tabs.ts';
import type { HistoryFilters } from '../../routes/transactions.ts';
import { Button } from '../../ui/Button.tsx';
import { DatedList } from '../../ui/DatedList.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { Text } from '../../ui/Text.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';
import { TransactionRow, useTransactions } from '../transactions/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { EmptyHistory } from './EmptyHistory.tsx';
import { FilterChips } from './FilterChips.tsx';
import { toTransactionQuery } from './filters.ts';

interface HistoryProps extends WalletSelector {
  filters: HistoryFilters;
  onChangeFilters: (filters: HistoryFilters) => void;
  /** Shown in the content of a screen that has no navigation header. */
  title?: string;
}

function getCreatedAt({ createdAt }: DisplayedTransaction): string {
  return createdAt;
}

function History({ walletId, filters, onChangeFilters, title }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const { transactions, query } = useTransactions({
    walletId,
    ...toTransactionQuery(filters, useServerClock().getNow()),
  });
  const isEmpty = transactions?.length === 0;
  const hasNoActivity = isEmpty && !Object.values(filters).some(Boolean);
  return (
    <WalletScreen hasHeader={!title} isScrollable={!transactions || isEmpty}>
      <Column gap={8}>
        {Boolean(title) && (
          <Text variant="title" role="heading" style={{ paddingTop: 12 }}>
            {title}
          </Text>
        )}
        {!hasNoActivity && <FilterChips walletId={walletId} filters={filters} onChange={onChangeFilters} />}
      </Column>
      {!transactions && <QueryFallback query={query} skeleton={<ListSkeleton rowCount={7} />} />}
      {hasNoActivity && <EmptyHistory walletId={walletId} />}
      {isEmpty && !hasNoActivity && (
        <StatusView icon={Search} title={t('history.noMatchesTitle')} description={t('history.noMatchesDescription')}>
          <Button variant="secondary" label={t('history.clearFilters')} onPress={() => onChangeFilters({})} />
        </StatusView>
      )}
      {transactions && !isEmpty && (
        <DatedList
          items={transactions}
          query={query}
          getTimestamp={getCreatedAt}
          renderRow={(transaction, timeLabel) => <TransactionRow transaction={transaction} timeLabel={timeLabel} />}
        />
      )}
    </WalletScreen>
  );
}

/** The History tab, which shows the personal wallet. */
export function HistoryScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'History'>): ReactNode {
  const { t } = useTranslation();
  return (
    <History
      title={t('history.title')}
      filters={route.params ?? {}}
      onChangeFilters={(filters) => navigation.replaceParams(filters)}
    />
  );
}

export function WalletHistoryScreen({ navigation, route }: ScreenProps<'WalletHistory'>): ReactNode {
  const { walletId, ...filters } = route.params;
  return (
    <History
      walletId={walletId}
      filters={filters}
      onChangeFilters={(nextFilters) => navigation.replaceParams({ ...nextFilters, walletId })}
    />
  );
}
