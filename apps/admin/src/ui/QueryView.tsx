import { Box, Button, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import { CloudOff, RotateCw, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../i18n/use-describe-error.ts';
import { Notice } from './Notice.tsx';
import { ParentLink, type ParentPage } from './Page.tsx';
import { Panel } from './Panel.tsx';
import { ColumnsSkeleton } from './skeletons.tsx';
import { StatusView } from './StatusView.tsx';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };

function RetryButton({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="default"
      leftSection={<RotateCw size={15} />}
      loading={query.isFetching}
      onClick={() => query.refetch()}
    >
      {t('retry')}
    </Button>
  );
}

function QueryError({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  // A malformed id in the address fails validation.
  if (
    hasErrorCode(query.error, 'not_found') ||
    (hasErrorCode(query.error, 'invalid_request') && query.error.details.field === 'id')
  ) {
    return <StatusView icon={SearchX} tone="neutral" {...t('recordNotFound', { returnObjects: true })} />;
  }
  return (
    <StatusView
      icon={CloudOff}
      tone="danger"
      title={t('loadFailed')}
      description={describeError(query.error)}
      action={<RetryButton query={query} />}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Set when a flush panel encloses this component. Otherwise an error gets its own panel. */
  isInPanel?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's skeleton, error or data. Data that a failed refresh has left stale stays, below a warning. */
export function QueryView<Data>({ query, skeleton, isInPanel = false, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <Box p={isInPanel ? 'sm' : 0}>
            <Notice tone="warning" title={t('refreshFailed.title')} action={<RetryButton query={query} />}>
              {t('refreshFailed.description')}
            </Notice>
          </Box>
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    const errorView = <QueryError query={query} />;
    return isInPanel ? errorView : <Panel isFlush>{errorView}</Panel>;
  }
  return (
    <Stack gap="lg" role="progressbar" aria-label={t('loading')}>
      {skeleton}
    </Stack>
  );
}

interface DetailQueryViewProps<Data> {
  query: QueryState<Data>;
  parent: ParentPage;
  /** Resembles the content below the page's title. */
  contentSkeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** For a page whose title comes from `query`. The link to `parent` is available in every state. */
export function DetailQueryView<Data>(props: DetailQueryViewProps<Data>): ReactNode {
  const { query, parent, contentSkeleton = <ColumnsSkeleton />, children } = props;
  const skeleton = (
    <>
      <Stack gap="sm" mt={-10} mb={6}>
        <Skeleton h={28} w={280} />
        <Skeleton h={16} w={200} />
      </Stack>
      {contentSkeleton}
    </>
  );
  return (
    <Stack gap="lg">
      {query.data === undefined && <ParentLink {...parent} />}
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Stack>
  );
}
