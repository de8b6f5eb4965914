import { Box, Divider, TextInput } from '@mantine/core';
import { normalizeForSearch } from '@wallet/domain';
import { Search, SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DataTableProps, type TableRow, TableSkeleton } from './DataTable.tsx';
import { PaginatedTable } from './PaginatedTable.tsx';
import { Panel } from './Panel.tsx';
import { type QueryState, QueryView } from './QueryView.tsx';
import { StatusView } from './StatusView.tsx';

interface SearchableTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  query: QueryState<Row[]>;
  searchLabel: string;
  getSearchText: (row: Row) => string;
  emptyView?: ReactNode;
}

/** A panel that filters a complete list as the operator types, ignoring case and accents. */
export function SearchableTable<Row extends TableRow>(props: SearchableTableProps<Row>): ReactNode {
  const { query, searchLabel, getSearchText, emptyView, ...tableProps } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchWords = normalizeForSearch(searchText).split(' ');

  function isMatch(row: Row): boolean {
    const rowText = normalizeForSearch(getSearchText(row));
    return searchWords.every((word) => rowText.includes(word));
  }

  function renderRows(rows: Row[]): ReactNode {
    const matches = rows.filter(isMatch);
    if (matches.length > 0) {
      return <PaginatedTable key={searchText} {...tableProps} rows={matches} />;
    }
    return rows.length === 0 ? (
      emptyView
    ) : (
      <StatusView icon={SearchX} tone="neutral" {...t('noMatches', { returnObjects: true })} />
    );
  }

  return (
    <Panel isFlush>
      <Box px="lg" py="sm">
        <TextInput
          type="search"
          aria-label={searchLabel}
          placeholder={searchLabel}
          radius="xl"
          maw={380}
          leftSection={<Search size={16} />}
          value={searchText}
          onChange={(event) => setSearchText(event.target.value)}
        />
      </Box>
      <Divider />
      <QueryView query={query} skeleton={<TableSkeleton {...tableProps} />} isInPanel>
        {renderRows}
      </QueryView>
    </Panel>
  );
}
