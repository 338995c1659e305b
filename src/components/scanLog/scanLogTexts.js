import { SCAN_RESULT_TITLES } from '@tallybay/domain';

export const SCAN_STATUS_TITLES = { ...SCAN_RESULT_TITLES, void: 'Void' };

export function getScanTitle({ storeCode, storeName }) {
  if (storeCode === null) {
    return 'No matching format';
  }
  return storeName ? `${storeCode} ${storeName}` : `Store ${storeCode}`;
}
