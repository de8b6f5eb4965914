import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { getStartOfLocalDay } from '@wallet/domain';
import { formatDayHeading, formatTime } from '@wallet/presentation';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerClock } from '../api/server-clock.ts';
import { usePullToRefresh } from '../api/use-pull-to-refresh.ts';
import { useLanguage } from '../i18n/language.ts';
import { Button } from './Button.tsx';
import { SectionLabel } from './SectionLabel.tsx';
import { ListSkeleton } from './Skeleton.tsx';
import { SIZES } from './tokens.ts';

type ListEntry<Item> = { type: 'day'; key: string; day: Date } | { type: 'item'; key: string; item: Item };

function insertDayHeadings<Item extends { id: string }>(
  items: Item[],
  getTimestamp: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  let day: Date | undefined;
  for (const item of items) {
    const instant = new Date(getTimestamp(item));
    if (!day || instant < day) {
      day = getStartOfLocalDay(instant);
      entries.push({ type: 'day', key: day.toISOString(), day });
    }
    entries.push({ type: 'item', key: item.id, item });
  }
  return entries;
}

interface DatedListProps<Item> {
  /** Newest first. */
  items: Item[];
  /** The source of `items`, whose next page loads near the end of the list. */
  query: UseInfiniteQueryResult;
  getTimestamp: (item: Item) => string;
  renderRow: (item: Item, timeLabel: string) => ReactElement;
  header?: ReactElement;
}

/** A paginated list with a heading for each local calendar day. */
export function DatedList<Item extends { id: string }>({
  items,
  query,
  getTimestamp,
  renderRow,
  header,
}: DatedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const serverClock = useServerClock();
  const insets = useSafeAreaInsets();
  const entries = useMemo(() => insertDayHeadings(items, getTimestamp), [getTimestamp, items]);
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  useScrollToTop(listRef);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) {
      return;
    }
    // Fetching the next page would cancel a refetch in progress, whose new items would then be missing.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const retryButton = query.isFetchNextPageError ? (
    <Button variant="link" label={t('common.retry')} onPress={() => void loadNextPage()} />
  ) : null;
  return (
    <FlashList
      {...usePullToRefresh()}
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === 'day' ? (
          <SectionLabel label={formatDayHeading(entry.day, serverClock.getNow(), language)} />
        ) : (
          renderRow(entry.item, formatTime(new Date(getTimestamp(entry.item)), language))
        )
      }
      // The default would keep a new item hidden above the top of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={2} /> : retryButton}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      style={styles.list}
      contentContainerStyle={{ paddingHorizontal: SIZES.screenPadding, paddingBottom: insets.bottom + 16 }}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SIZES.screenPadding, marginTop: -12 },
  header: { paddingTop: 12, paddingBottom: 8 },
});
