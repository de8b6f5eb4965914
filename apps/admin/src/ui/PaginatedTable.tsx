import { Pagination, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE } from '../api/paging.ts';
import { DataTable, type DataTableProps, type TableRow } from './DataTable.tsx';
import { PanelFooter } from './Panel.tsx';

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
