import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { queryEarlierInspections } from '../store';
import { useCurrentDate } from './useCurrentDate';

/** Pages through the sent inspections that are no longer on Home. */
export function useEarlierInspections() {
  const dispatch = useDispatch();
  const currentDate = useCurrentDate();
  const [list, setList] = useState({ inspections: [], isLoading: true });

  const loadPageAfter = useCallback(
    loadedInspections => {
      const offset = loadedInspections.length;
      const {
        inspections = [],
        hasMore,
        failure,
      } = dispatch(queryEarlierInspections({ offset }));
      setList({
        inspections: [...loadedInspections, ...inspections],
        hasMore,
        failure,
      });
    },
    [dispatch],
  );

  // At midnight, Home's sent inspections join the list and shift every offset.
  useEffect(() => loadPageAfter([]), [loadPageAfter, currentDate]);

  return { ...list, loadNextPage: () => loadPageAfter(list.inspections) };
}
