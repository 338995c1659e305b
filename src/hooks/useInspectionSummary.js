import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { queryInspectionSummary } from '../store';
import { useInspection } from './useInspection';

/** `summary` is null while loading and after a failure. */
export function useInspectionSummary(inspectionId) {
  const dispatch = useDispatch();
  const { inspection, failure, reloadInspection } = useInspection(inspectionId);
  const [queryResult, setQueryResult] = useState(null);

  const runQuery = useCallback(() => {
    setQueryResult(
      inspection && dispatch(queryInspectionSummary(inspection.id)),
    );
  }, [dispatch, inspection]);
  useEffect(runQuery, [runQuery]);

  return {
    inspection,
    summary: inspection && !queryResult?.failure ? queryResult : null,
    failure: failure ?? queryResult?.failure,
    reloadSummary: inspection ? runQuery : reloadInspection,
  };
}
