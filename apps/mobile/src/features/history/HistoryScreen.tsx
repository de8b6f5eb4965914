import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useServerClock } from '../../api/server-clock.ts';
import type { TabParams } from '../../routes/tabs.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { Text } from '../../ui/Text.tsx';
import { useTransactions } from '../transactions/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { EmptyHistory } from './EmptyHistory.tsx';
import { FilterChips } from './FilterChips.tsx';
import { toTransactionQuery } from './filters.ts';
import { HistoryList } from './HistoryList.tsx';

export function HistoryScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'History'>): ReactNode {
  const { t } = useTranslation();
  const filters = route.params ?? {};
  const { transactions, query } = useTransactions(toTransactionQuery(filters, useServerClock().getNow()));
  const isEmpty = transactions?.length === 0;
  const hasNoActivity = isEmpty && !Object.values(filters).some(Boolean);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderListFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return <ListSkeleton rowCount={2} />;
    }
    return query.isFetchNextPageError ? (
      <Button variant="link" label={t('common.retry')} onPress={loadNextPage} />
    ) : null;
  }

  return (
    <WalletScreen hasHeader={false} isScrollable={!transactions || isEmpty}>
      <Column gap={8} style={{ paddingTop: 12 }}>
        <Text variant="title" role="heading">
          {t('history.title')}
        </Text>
        {!hasNoActivity && (
          <FilterChips filters={filters} onChange={(nextFilters) => navigation.replaceParams(nextFilters)} />
        )}
      </Column>
      {!transactions && <QueryFallback query={query} skeleton={<ListSkeleton rowCount={7} />} />}
      {hasNoActivity && <EmptyHistory />}
      {isEmpty && !hasNoActivity && (
        <StatusView icon={Search} title={t('history.noMatchesTitle')} description={t('history.noMatchesDescription')}>
          <Button variant="secondary" label={t('history.clearFilters')} onPress={() => navigation.replaceParams({})} />
        </StatusView>
      )}
      {transactions && !isEmpty && (
        <HistoryList transactions={transactions} footer={renderListFooter()} onEndReached={loadNextPage} />
      )}
    </WalletScreen>
  );
}
