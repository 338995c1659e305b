import QueryResult from './QueryResult.jsx';
import TableCard from './TableCard.jsx';

/** A TableCard for a `query` that returns one page as `{ items, totalCount }`. */
export default function PagedTable({ query, emptyState, ...tableProps }) {
  const loadedPage = query.isError ? undefined : query.data;

  return (
    <TableCard
      rows={loadedPage?.items ?? []}
      totalCount={loadedPage?.totalCount}
      isFetching={query.isFetching}
      emptyState={<QueryResult query={query}>{() => emptyState}</QueryResult>}
      {...tableProps}
    />
  );
}
