import {
  hashKey,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import type { Page } from '@wallet/api';
import { useEffect, useMemo } from 'react';
import { PERSISTED } from './query-options.ts';

/** The pages of a list that every refetch requests and that the cache persists. */
const RECENT_PAGE_COUNT = 3;

function hasOlderPages(data: unknown): data is InfiniteData<unknown> {
  return ((data as Partial<InfiniteData<unknown>> | null | undefined)?.pages?.length ?? 0) > RECENT_PAGE_COUNT;
}

/** Limits a list to its recent pages, and returns the `data` of any other query unchanged. */
export function omitOlderPages(data: unknown): unknown {
  if (!hasOlderPages(data)) {
    return data;
  }
  return { pages: data.pages.slice(0, RECENT_PAGE_COUNT), pageParams: data.pageParams.slice(0, RECENT_PAGE_COUNT) };
}

/** Removes the older pages of the list with `queryHash`, or of every list, so that scrolling requests them again. */
export function evictOlderPages(queryClient: QueryClient, queryHash?: string): void {
  queryClient.setQueriesData(
    { predicate: (query) => hasOlderPages(query.state.data) && (!queryHash || query.queryHash === queryHash) },
    omitOlderPages,
  );
}

/**
 * Builds the page after the item `cursor` from the cached `pages`. Returns null for a recent page, and unless the cache
 * has the whole page and a further item.
 */
function readOlderPage<Item extends { id: string }>(pages: Page<Item>[], cursor: string | null): Page<Item> | null {
  const pageIndex = pages.findIndex((page) => page.items.some(({ id }) => id === cursor));
  const page = pages[pageIndex];
  if (!page || pageIndex < RECENT_PAGE_COUNT - 1) {
    return null;
  }
  const pageSize = page.items.length;
  const followingItems = pages
    .slice(pageIndex, pageIndex + 3)
    .flatMap(({ items }) => items)
    .slice(page.items.findIndex(({ id }) => id === cursor) + 1);
  const items = followingItems.slice(0, pageSize);
  return followingItems.length > pageSize ? { items, nextCursor: items.at(-1)?.id ?? null } : null;
}

interface PagedQueryOptions<Item> extends Partial<typeof PERSISTED> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** A refetch requests an older page only if it has a pending item. */
  isPending?: (item: Item) => boolean;
}

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  query: UseInfiniteQueryResult;
}

/** A list that loads page by page. The request count of its refetch does not depend on how far the user has scrolled. */
export function usePagedQuery<Item extends { id: string }>({
  fetchPage,
  isPending = () => false,
  ...options
}: PagedQueryOptions<Item>): PagedList<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn({ client, queryKey, pageParam: cursor }): Page<Item> | Promise<Page<Item>> {
      const cachedPage = readOlderPage(client.getQueryData<InfiniteData<Page<Item>>>(queryKey)?.pages ?? [], cursor);
      return cachedPage && !cachedPage.items.some(isPending) ? cachedPage : fetchPage(cursor ?? undefined);
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  // Older pages are not refetched, so they must not outlive the screen or the filter that loaded them.
  const queryClient = useQueryClient();
  const queryHash = hashKey(options.queryKey);
  useEffect(() => () => evictOlderPages(queryClient, queryHash), [queryClient, queryHash]);

  const pages = query.data?.pages;
  return { items: useMemo(() => pages?.flatMap((page) => page.items), [pages]), query };
}
