import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { queryScanLog, voidScan } from '../store';
import { showErrorToast, showSuccessToast } from '../utils/toasts';

// Updates the loaded pages instead of reloading, to keep the scroll position.
function applyVoid(scanLog, sequenceNumber, statusFilter) {
  const scans = scanLog.scans
    .map(scan =>
      scan.sequenceNumber === sequenceNumber
        ? { ...scan, status: 'void' }
        : scan,
    )
    .filter(scan => !statusFilter || scan.status === statusFilter);
  const removedCount = scanLog.scans.length - scans.length;
  return { ...scanLog, scans, totalCount: scanLog.totalCount - removedCount };
}

/**
 * Pages through the scans that match `storeId` and `status`; null matches all.
 * `scans` is undefined while loading and after a failure.
 */
export function useScanLog({ inspectionId, storeId, status }) {
  const dispatch = useDispatch();
  const [scanLog, setScanLog] = useState({});

  const queryPage = useCallback(
    beforeSequenceNumber =>
      dispatch(
        queryScanLog({ inspectionId, storeId, status, beforeSequenceNumber }),
      ),
    [dispatch, inspectionId, storeId, status],
  );

  const reloadScans = useCallback(() => setScanLog(queryPage()), [queryPage]);
  useEffect(reloadScans, [reloadScans]);

  function loadNextPage() {
    if (!scanLog.hasMore) {
      return;
    }
    const page = queryPage(scanLog.scans.at(-1).sequenceNumber);
    setScanLog(
      page.failure
        ? page
        : { ...page, scans: [...scanLog.scans, ...page.scans] },
    );
  }

  const deleteScan = useCallback(
    ({ sequenceNumber }) => {
      const { failure } = dispatch(voidScan({ inspectionId, sequenceNumber }));
      if (failure) {
        showErrorToast(failure.message);
        return;
      }
      setScanLog(current => applyVoid(current, sequenceNumber, status));
      showSuccessToast('Scan deleted');
    },
    [dispatch, inspectionId, status],
  );

  return { ...scanLog, reloadScans, loadNextPage, deleteScan };
}
