import type { Page } from '@wallet/api';

export const DEFAULT_PAGE_SIZE = 30;

/** Builds a page from up to `pageSize + 1` records. The extra record shows that another page exists. */
export function buildPage<Item extends { id: string }>(records: Item[], pageSize: number): Page<Item> {
  const items = records.slice(0, pageSize);
  return { items, nextCursor: records.length > pageSize ? (items.at(-1)?.id ?? null) : null };
}
