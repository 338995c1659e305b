import { buildSampleLabel } from '@tallybay/domain';
import { simulateScan } from '../labelFormats/terminalSimulation.js';

const LABELS_PER_SHEET = 10;

/**
 * Returns one sheet of `{ text, store }` in `labelFormat`, one store after
 * another. A terminal counts each of them, and none is another's duplicate.
 */
export function buildTestLabels(customer, labelFormat) {
  const stores = [...customer.storesByCodeKey.values()].sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
  const labelsByCase = new Map();
  for (
    let sequenceNumber = 1;
    sequenceNumber <= LABELS_PER_SHEET;
    sequenceNumber += 1
  ) {
    for (const store of stores) {
      const text = buildSampleLabel(labelFormat, {
        storeCode: store.code,
        sequenceNumber,
      });
      const scan = text && simulateScan(text, customer, [customer]);
      if (scan?.result === 'ok' && scan.store.id === store.id) {
        labelsByCase.set(`${store.id} ${scan.serial}`, { text, store });
      }
      if (labelsByCase.size === LABELS_PER_SHEET) {
        return [...labelsByCase.values()];
      }
    }
  }
  return [...labelsByCase.values()];
}
