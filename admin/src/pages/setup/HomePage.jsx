import { Navigate } from 'react-router';
import { useGetSetupChecklistQuery } from '../../api/collectionsApi.js';
import QueryResult from '../../components/QueryResult.jsx';

export default function HomePage() {
  const checklistQuery = useGetSetupChecklistQuery();

  return (
    <QueryResult query={checklistQuery}>
      {({ hasInspection }) => (
        <Navigate to={hasInspection ? '/shipments' : '/setup'} replace />
      )}
    </QueryResult>
  );
}
