import { FlashList } from '@shopify/flash-list';
import { getStartOfLocalDay } from '@wallet/domain';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useServerClock } from '../../api/server-clock.ts';
import { usePullToRefresh } from '../../api/use-pull-to-refresh.ts';
import { formatDayHeading, formatTime } from '../../i18n/format-date.ts';
import { useLanguage } from '../../i18n/language.ts';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { SIZES } from '../../ui/tokens.ts';
import type { DisplayedTransaction } from '../payments/index.ts';
import { TransactionRow } from '../transactions/index.ts';

type ListItem =
  { type: 'day'; key: string; day: Date } | { type: 'transaction'; key: string; transaction: DisplayedTransaction };

function insertDayHeadings(transactions: DisplayedTransaction[]): ListItem[] {
  const items: ListItem[] = [];
  let day: Date | undefined;
  for (const transaction of transactions) {
    const createdAt = new Date(transaction.createdAt);
    if (!day || createdAt < day) {
      day = getStartOfLocalDay(createdAt);
      items.push({ type: 'day', key: day.toISOString(), day });
    }
    items.push({ type: 'transaction', key: transaction.id, transaction });
  }
  return items;
}

interface HistoryListProps {
  /** Newest first. */
  transactions: DisplayedTransaction[];
  footer: ReactElement | null;
  onEndReached: () => void;
}

export function HistoryList({ transactions, footer, onEndReached }: HistoryListProps): ReactNode {
  const language = useLanguage();
  const serverClock = useServerClock();
  const items = useMemo(() => insertDayHeadings(transactions), [transactions]);
  return (
    <FlashList
      {...usePullToRefresh()}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <SectionLabel label={formatDayHeading(item.day, serverClock.getNow(), language)} />
        ) : (
          <TransactionRow
            transaction={item.transaction}
            timeLabel={formatTime(new Date(item.transaction.createdAt), language)}
          />
        )
      }
      // The default would keep a new transaction hidden above the top of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SIZES.screenPadding, marginTop: -12 },
  content: { paddingHorizontal: SIZES.screenPadding, paddingBottom: 12 },
});
