import { normalizeStoreCode } from '@tallybay/domain';
import { parseStoreCode, parseStoreName } from './cellValues.js';
import { compareRecords, createUniquenessCheck } from './importWorkflow.js';

// A store keeps its code as first entered, since spreadsheets drop leading zeros.
function compareExistingStore(store, storeName) {
  const isRenamed = store.name !== storeName;
  const notes = [
    isRenamed && `Was "${store.name}".`,
    !store.active && 'The store stays inactive.',
  ];
  return {
    status: isRenamed ? 'changed' : 'unchanged',
    storeCode: store.code,
    storeName,
    message: notes.filter(Boolean).join(' '),
  };
}

/** Returns the preview row of each of a store file's `records`. */
export function compareStores(records, storesByCodeKey) {
  const checkUnique = createUniquenessCheck();
  return compareRecords(records, (values, rowNumber) => {
    const storeCode = parseStoreCode(values.storeCode);
    const storeName = parseStoreName(values.storeName);
    const key = normalizeStoreCode(storeCode);
    checkUnique({ key, title: 'store code', text: storeCode, rowNumber });
    return storesByCodeKey.has(key)
      ? compareExistingStore(storesByCodeKey.get(key), storeName)
      : { status: 'added', storeCode, storeName };
  });
}
