import ErrorState from './ErrorState.jsx';
import LoadingState from './LoadingState.jsx';

/** Renders `children(data)` once `query` has data, and its state until then. */
export default function QueryResult({ query, children }) {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
