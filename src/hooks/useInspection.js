import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadInspection, selectInspection } from '../store';

/**
 * Loads the inspection whenever the screen gains focus. `inspection` is null
 * until then, after a failure, and after Discard or Delete.
 */
export function useInspection(inspectionId) {
  const dispatch = useDispatch();
  const inspection = useSelector(state =>
    selectInspection(state, inspectionId),
  );
  const [failure, setFailure] = useState();

  const reloadInspection = useCallback(() => {
    setFailure(dispatch(loadInspection(inspectionId)).failure);
  }, [dispatch, inspectionId]);
  useFocusEffect(reloadInspection);

  return { inspection, failure, reloadInspection };
}
