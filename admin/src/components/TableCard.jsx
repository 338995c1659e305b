import { Card, Divider, Title } from '@mantine/core';
import { PAGE_SIZE } from '../utils/paging.js';
import DataTable from './DataTable.jsx';
import TablePagination from './TablePagination.jsx';

function getPageRows(rows, { page }) {
  return rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
}

/**
 * One page of a table. With `totalCount`, `rows` is that page; without it,
 * `rows` is the whole table. `tableProps` are passed to DataTable.
 */
export default function TableCard({
  title,
  rows,
  totalCount,
  pagination,
  emptyState,
  isFetching,
  ...tableProps
}) {
  const rowCount = totalCount ?? rows.length;

  return (
    <Card padding={0} aria-busy={isFetching}>
      {title && (
        <Title order={2} px="lg" py="sm">
          {title}
        </Title>
      )}
      {rowCount === 0 ? (
        <div>{emptyState}</div>
      ) : (
        <div>
          <DataTable
            rows={totalCount ? rows : getPageRows(rows, pagination)}
            {...tableProps}
          />
          <Divider />
          <TablePagination totalCount={rowCount} {...pagination} />
        </div>
      )}
    </Card>
  );
}
