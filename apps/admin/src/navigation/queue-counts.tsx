import type { ReactNode } from 'react';
import { type PagedQuery, type PagedSource, usePagedQuery } from '../api/paging.ts';
import { DELETION_QUEUES } from '../features/deletions/index.ts';
import { OPEN_DIFFERENCES, PARTIAL_INVOICES } from '../features/reconciliation/index.ts';
import classes from './ConsoleLayout.module.css';

function CountBadge({ queries }: { queries: PagedQuery<unknown>[] }): ReactNode {
  const itemCount = queries.reduce((sum, { data = [] }) => sum + data.length, 0);
  const hasMoreItems = queries.some(({ hasNextPage }) => hasNextPage);
  return itemCount > 0 && <span className={classes.count}>{hasMoreItems ? `${itemCount}+` : itemCount}</span>;
}

export function QueueCount({ queue }: { queue: PagedSource<unknown> }): ReactNode {
  return <CountBadge queries={[usePagedQuery(queue)]} />;
}

export function DeletionCount(): ReactNode {
  return <CountBadge queries={[usePagedQuery(DELETION_QUEUES.open), usePagedQuery(DELETION_QUEUES.erased)]} />;
}

export function ReconciliationCount(): ReactNode {
  return <CountBadge queries={[usePagedQuery(OPEN_DIFFERENCES), usePagedQuery(PARTIAL_INVOICES)]} />;
}
