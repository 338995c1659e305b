import { Card, Divider, Title } from '@mantine/core';
import { useRef } from 'react';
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
  const cardRef = useRef(null);
  const rowCount = totalCount ?? rows.length;

  function showPage(page) {
    pagination.setPage(page);
    cardRef.current.scrollIntoView();
  }

  return (
    <Card ref={cardRef} padding={0} aria-busy={isFetching}>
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
          <TablePagination
            totalCount={rowCount}
            page={pagination.page}
            onChange={showPage}
          />
        </div>
      )}
    </Card>
  );
}
