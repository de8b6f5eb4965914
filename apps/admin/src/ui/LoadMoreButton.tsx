import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../api/paging.ts';

export function LoadMoreButton({ query, ...buttonProps }: ButtonProps & { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="default"
      loading={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
      {...buttonProps}
    >
      {t('paging.loadMore')}
    </Button>
  );
}
