import type { WalletSelector } from '@wallet/api';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useServerClock } from '../../api/server-clock.ts';
import type { HistoryFilters } from '../../routes/transactions.ts';
import { Button } from '../../ui/Button.tsx';
import { DatedList } from '../../ui/DatedList.tsx';
import { Column } from '../../ui/layout.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import type { DisplayedTransaction } from '../payments/index.ts';
import { TransactionRow, useTransactions } from '../transactions/index.ts';
import { EmptyHistory } from './EmptyHistory.tsx';
import { FilterChips } from './FilterChips.tsx';
import { toTransactionQuery } from './filters.ts';

const SEARCH_DELAY_MS = 300;

interface HistoryListProps extends WalletSelector {
  filters: HistoryFilters;
  onChangeFilters: (filters: HistoryFilters) => void;
}

function getCreatedAt({ createdAt }: DisplayedTransaction): string {
  return createdAt;
}

/** A wallet's transactions, below their search field and filters. */
export function HistoryList({ walletId, filters, onChangeFilters }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) || undefined;
  const { transactions, query } = useTransactions({
    walletId,
    search,
    ...toTransactionQuery(filters, useServerClock().getNow()),
  });
  const isEmpty = transactions?.length === 0;
  const hasNoActivity = isEmpty && !search && !Object.values(filters).some(Boolean);

  function clearFilters(): void {
    setSearchText('');
    onChangeFilters({});
  }

  return (
    <>
      {!hasNoActivity && (
        <Column gap={4}>
          <SearchField label={t('history.search')} value={searchText} onChangeText={setSearchText} />
          <FilterChips walletId={walletId} filters={filters} onChange={onChangeFilters} />
        </Column>
      )}
      {transactions && !isEmpty ? (
        <DatedList
          items={transactions}
          query={query}
          getTimestamp={getCreatedAt}
          renderRow={(transaction, timeLabel) => <TransactionRow transaction={transaction} timeLabel={timeLabel} />}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          {!transactions && <QueryFallback query={query} skeleton={<ListSkeleton rowCount={7} />} />}
          {hasNoActivity && <EmptyHistory walletId={walletId} />}
          {isEmpty && !hasNoActivity && (
            <StatusView
              icon={Search}
              title={t('history.noMatchesTitle')}
              description={t('history.noMatchesDescription')}
            >
              <Button variant="secondary" label={t('history.clearFilters')} onPress={clearFilters} />
            </StatusView>
          )}
        </ScrollView>
      )}
    </>
  );
}
