import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../api/paging.ts';
import { DataTable, type DataTableProps, type TableRow, TableSkeleton } from './DataTable.tsx';
import { LoadMoreButton } from './LoadMoreButton.tsx';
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
              <LoadMoreButton query={query} size="xs" />
            </PanelFooter>
          )}
        </>
      )}
    </QueryView>
  );
}
