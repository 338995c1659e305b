import { useParams } from 'react-router';
import { useGetRecordQuery } from '../api/collectionsApi.js';
import QueryResult from './QueryResult.jsx';

/** Renders `children(record)` for the route's `recordId`; `new` has no record. */
export default function EditedRecordLoader({ collection, children }) {
  const { recordId } = useParams();
  const isNew = recordId === 'new';
  const query = useGetRecordQuery(
    { collection, id: recordId },
    { skip: isNew },
  );

  return isNew ? (
    children()
  ) : (
    <QueryResult query={query}>{children}</QueryResult>
  );
}
