import { type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@wallet/api';
import type { ConsoleClient, PageQuery } from '@wallet/api/console';
import { POLLED } from './query-options.ts';
import { useApi } from './use-api.ts';

export const PAGE_SIZE = 25;
/** For a list that shares its page with other panels. */
export const SHORT_PAGE_SIZE = 6;
const MAX_PAGE_SIZE = 100;

export interface PagedSource<Item> {
  queryKey: QueryKey;
  fetchPage: (api: ConsoleClient, query: PageQuery) => Promise<Page<Item>>;
  isPolled?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** The result's `data` holds the items of all the pages that are loaded so far. */
export function usePagedQuery<Item>({ queryKey, fetchPage, isPolled }: PagedSource<Item>): PagedQuery<Item> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, { cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...(isPolled && POLLED),
  });
}

/** For lists that do not grow with history, such as machines and staff. */
export async function fetchAllPages<Item>(fetchPage: (query: PageQuery) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
