import { countScanLog, listScanLog } from '../../database/scanLog';
import { defineThunk } from '../defineThunk';
import { requireInspection } from '../preconditions';

const PAGE_SIZE = 50;

/**
 * Returns one page of scans, newest first. `filter` is `{ inspectionId }` with
 * an optional `storeId` and `status`, which is a scan result or `'void'`.
 */
export const queryScanLog = defineThunk(
  (context, { beforeSequenceNumber, ...filter }) => {
    const { database } = context;
    const { scanCount } = requireInspection(context, filter.inspectionId);
    const rows = listScanLog(database, filter, {
      beforeSequenceNumber: beforeSequenceNumber ?? scanCount + 1,
      limit: PAGE_SIZE + 1,
    });
    const isFiltered = filter.storeId || filter.status;
    return {
      scans: rows.slice(0, PAGE_SIZE),
      hasMore: rows.length > PAGE_SIZE,
      totalCount: isFiltered ? countScanLog(database, filter) : scanCount,
    };
  },
);
