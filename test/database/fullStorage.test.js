import { loadInspection } from '../../src/store';
import {
  createOpenInspection,
  createSyncedPhone,
} from '../store/support/phoneBuilders';
import { buildLabel } from '../support/masterBuilders';

// Unlike failWrite, max_page_count makes SQLite itself fail inside a statement.
async function scanUntilStorageIsFull() {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone);
  // SQLite raises this limit to the current page count.
  phone.database.execSync('PRAGMA max_page_count = 1');
  const labels = Array.from({ length: 100 }, (_, index) =>
    buildLabel('MF', '012', index),
  );
  const refusedLabel = labels.find(
    label => inspection.scanLabel(label).failure,
  );
  expect(inspection.getBanner().title).toBe('Not saved');
  return { phone, inspection, refusedLabel };
}

test('stores one case per OK tone when the storage becomes full', async () => {
  const { phone, inspection } = await scanUntilStorageIsFull();

  await phone.restartApp();
  phone.dispatchOrThrow(loadInspection(inspection.id));

  const { cases } = inspection.getStoreRow('012');
  expect(inspection.queryLog({ status: 'ok' }).totalCount).toBe(cases);
  expect(phone.adapters.scanFeedback.tones).toEqual([
    ...Array(cases).fill('ok'),
    'error',
  ]);
});

test('counts the refused case once storage is free, without a restart', async () => {
  const { phone, inspection, refusedLabel } = await scanUntilStorageIsFull();

  phone.database.execSync('PRAGMA max_page_count = 1000');

  expect(inspection.scanLabel(refusedLabel)).toEqual({ result: 'ok' });
});
