import { Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './DataTable.module.css';
import { LineSkeleton } from './skeletons.tsx';

const SKELETON_ROWS = Array.from({ length: 5 }, (_, index) => ({ id: String(index), index }));
const MIN_COLUMN_WIDTH = 130;

export interface TableRow {
  id: string;
}

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Columns without a width share the remaining space equally. */
  width?: number | `${number}%`;
  align?: 'right';
  /** Leaves the header to screen readers. */
  isHeaderHidden?: boolean;
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Makes each row a link, which is named by its first cell. */
  getRowPath?: (row: Row) => string;
  /** Makes each row a button instead. */
  onOpenRow?: (row: Row) => void;
}

/** Returns the width below which the table scrolls: the one at which a column without a width gets its minimum. */
function getMinTableWidth(widths: Column<never>['width'][]): number {
  let pixelCount = 0;
  let percent = 0;
  for (const width of widths) {
    if (typeof width === 'string') {
      percent += parseFloat(width);
    } else {
      pixelCount += width ?? MIN_COLUMN_WIDTH;
    }
  }
  return pixelCount / (1 - percent / 100);
}

export function DataTable<Row extends TableRow>(props: DataTableProps<Row>): ReactNode {
  const { label, columns, rows, getRowPath, onOpenRow } = props;

  function wrapFirstCell(row: Row, content: ReactNode): ReactNode {
    if (getRowPath) {
      return (
        <Link className={classes.rowLink} to={getRowPath(row)}>
          {content}
        </Link>
      );
    }
    if (onOpenRow) {
      return (
        <UnstyledButton className={classes.rowLink} onClick={() => onOpenRow(row)}>
          {content}
        </UnstyledButton>
      );
    }
    return content;
  }

  return (
    <Table.ScrollContainer type="native" minWidth={getMinTableWidth(columns.map(({ width }) => width))}>
      <Table className={classes.table} aria-label={label} layout="fixed">
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, width, align, isHeaderHidden }) => (
              <Table.Th key={header} scope="col" w={width} ta={align}>
                {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id}>
              {columns.map(({ header, align, renderCell }, columnIndex) => (
                <Table.Td key={header} ta={align}>
                  {columnIndex === 0 ? wrapFirstCell(row, renderCell(row)) : renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

export function TableSkeleton<Row>({ label, columns }: Pick<DataTableProps<Row>, 'label' | 'columns'>): ReactNode {
  const skeletonColumns = columns.map((column, columnIndex) => ({
    ...column,
    renderCell: ({ index }: { index: number }) =>
      !column.isHeaderHidden && <LineSkeleton index={index + 2 * columnIndex} />,
  }));
  return <DataTable label={label} columns={skeletonColumns} rows={SKELETON_ROWS} />;
}
