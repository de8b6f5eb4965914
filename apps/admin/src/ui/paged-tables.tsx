import { Button, Pagination, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE, type PagedQuery } from '../api/paging.ts';
import { DataTable, type DataTableProps, type TableRow, TableSkeleton } from './DataTable.tsx';
import { PanelFooter } from './Panel.tsx';
import { QueryView } from './QueryView.tsx';

interface QueryTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  query: PagedQuery<Row>;
  emptyView: ReactNode;
}

/** The content of a flush panel: a list that the server pages, in each of its states. */
export function QueryTable<Row extends TableRow>({ query, emptyView, ...tableProps }: QueryTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={query} skeleton={<TableSkeleton {...tableProps} />} isInPanel>
      {(rows) => (
        <>
          {rows.length === 0 ? emptyView : <DataTable {...tableProps} rows={rows} />}
          {query.hasNextPage && (
            <PanelFooter>
              <Text c="dimmed" size="xs">
                {t('paging.loadedRows', { rowCount: rows.length })}
              </Text>
              <Button
                variant="default"
                size="xs"
                loading={query.isFetchingNextPage}
                onClick={() => void query.fetchNextPage()}
              >
                {t('paging.loadMore')}
              </Button>
            </PanelFooter>
          )}
        </>
      )}
    </QueryView>
  );
}

/** The content of a flush panel: rows that are all in memory, one page at a time. */
export function PaginatedTable<Row extends TableRow>({ rows, ...tableProps }: DataTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  const [requestedPageNumber, setPageNumber] = useState(1);
  const pageCount = Math.max(1, Math.ceil(rows.length / PAGE_SIZE));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  const startIndex = (pageNumber - 1) * PAGE_SIZE;
  const pageRows = rows.slice(startIndex, startIndex + PAGE_SIZE);
  return (
    <>
      <DataTable {...tableProps} rows={pageRows} />
      {pageCount > 1 && (
        <PanelFooter>
          <Text c="dimmed" size="xs">
            {t('paging.range', { first: startIndex + 1, last: startIndex + pageRows.length, rowCount: rows.length })}
          </Text>
          <Pagination
            radius="xl"
            total={pageCount}
            value={pageNumber}
            onChange={setPageNumber}
            getControlProps={(control) => ({ 'aria-label': t(control === 'next' ? 'paging.next' : 'paging.previous') })}
          />
        </PanelFooter>
      )}
    </>
  );
}
