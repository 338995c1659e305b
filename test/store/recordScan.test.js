import { MAX_SCANS_PER_INSPECTION } from '@tallybay/domain';
import {
  closeInspection,
  loadInspection,
  selectHome,
  selectLastScannedStoreId,
  signalRefusedRead,
  undoLastScan,
  updateSettings,
} from '../../src/store';
import {
  createClosedInspection,
  createOpenInspection,
  createSyncedPhone,
  fillWithDuplicates,
} from './support/phoneBuilders';

function createAlmostFullInspection(phone) {
  const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });
  fillWithDuplicates(phone, inspection, MAX_SCANS_PER_INSPECTION - 1);
  return inspection;
}

test('counts a case in its store row, the total and the Home card', async () => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone);

  expect(inspection.scanLabel('MF012000001')).toEqual({ result: 'ok' });

  expect(inspection.getStoreRows()).toMatchObject([
    { code: '008', cases: 0 },
    { code: '012', cases: 1, plannedCases: null, isComplete: false },
    { code: '013', cases: 0 },
  ]);
  expect(inspection.getDetails()).toMatchObject({
    totalCases: 1,
    scanCount: 1,
  });
  expect(phone.select(selectHome).todayCases).toBe(1);
});

test('confirms a counted case with the banner, highlight, tone and vibration', async () => {
  const phone = await createSyncedPhone();

  const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });

  expect(inspection.getBanner()).toEqual({
    kind: 'ok',
    title: 'OK',
    detail: '012 Riverside',
    cases: 1,
  });
  expect(phone.select(selectLastScannedStoreId, inspection.id)).toBe(
    phone.getStoreId('012'),
  );
  expect(phone.adapters.scanFeedback).toMatchObject({
    tones: ['ok'],
    vibrations: ['ok'],
  });
});

test.each([
  ['MF012000001', 'duplicate', 'duplicate'],
  [']C1mf012000001\r\n', 'duplicate', 'duplicate'],
  ['MF999000001', 'unknownStore', 'error'],
  ['MF110000001', 'wrongCustomer', 'error'],
  ['HD110000001', 'wrongCustomer', 'error'],
  ['MF01200000', 'unreadable', 'error'],
])('records %j as %s without counting it', async (raw, result, bannerKind) => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });

  expect(inspection.scanLabel(raw)).toEqual({ result });

  expect(inspection.getDetails()).toMatchObject({
    totalCases: 1,
    scanCount: 2,
  });
  expect(inspection.getBanner().kind).toBe(bannerKind);
  expect(phone.adapters.scanFeedback.tones).toEqual(['ok', 'error']);
});

test.each([
  ['emptyText', ' \r\n', {}],
  [
    'unusedSymbology',
    '4901234567894',
    { source: 'camera', symbology: 'ean13' },
  ],
])(
  'gives a read ignored for %s no record, banner or tone',
  async (ignoreReason, raw, read) => {
    const phone = await createSyncedPhone();
    const inspection = createOpenInspection(phone);

    expect(inspection.scanLabel(raw, read)).toEqual({
      result: 'ignored',
      ignoreReason,
    });

    expect(inspection.queryLog().scans).toEqual([]);
    expect(inspection.getBanner()).toBeNull();
    expect(phone.adapters.scanFeedback.tones).toEqual([]);
  },
);

test('stores a read of more than 512 characters truncated, as unreadable', async () => {
  const inspection = createOpenInspection(await createSyncedPhone());

  inspection.scanLabel('X'.repeat(100000));

  expect(inspection.queryLog().scans).toMatchObject([
    { result: 'unreadable', raw: 'X'.repeat(512) },
  ]);
});

test('changes the identity of one store row per scan', async () => {
  const inspection = createOpenInspection(await createSyncedPhone());
  const previousRows = inspection.getStoreRows();

  inspection.scanLabel('MF012000001');

  const changedRows = inspection
    .getStoreRows()
    .filter((row, index) => row !== previousRows[index]);
  expect(changedRows).toMatchObject([{ code: '012' }]);
});

test('keeps the counts and detects duplicates after a restart', async () => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone, {
    labels: ['MF012000001', 'MF012000002'],
  });

  await phone.restartApp();
  phone.dispatchOrThrow(loadInspection(inspection.id));

  expect(inspection.getStoreRow('012').cases).toBe(2);
  expect(inspection.scanLabel('MF012000001').result).toBe('duplicate');
});

test('shows "Not saved" with the error tone when the write fails', async () => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone);
  phone.database.failWrite(1);

  const { failure } = inspection.scanLabel('MF012000001');

  expect(failure.code).toBe('scanNotSaved');
  expect(inspection.getBanner()).toMatchObject({
    kind: 'error',
    title: 'Not saved',
  });
  expect(phone.adapters.scanFeedback.tones).toEqual(['error']);
  expect(inspection.scanLabel('MF012000001').result).toBe('ok');
});

test('refuses a read for a closed inspection with the error tone', async () => {
  const phone = await createSyncedPhone();
  const inspection = createClosedInspection(phone);

  const { failure } = inspection.scanLabel('MF012000002');

  expect(failure.code).toBe('inspectionNotOpen');
  expect(phone.adapters.scanFeedback.tones).toEqual(['ok', 'error']);
});

test('vibrates without a tone when the scan sound is off', async () => {
  const phone = await createSyncedPhone();
  await phone.dispatchOrThrow(updateSettings({ isScanSoundOn: false }));

  createOpenInspection(phone, { labels: ['MF012000001'] });
  phone.dispatch(signalRefusedRead());

  expect(phone.adapters.scanFeedback).toMatchObject({
    tones: [],
    vibrations: ['ok', 'error'],
  });
});

test('accepts record 5,000 and refuses the next, whatever the earlier results', async () => {
  const phone = await createSyncedPhone();
  const inspection = createAlmostFullInspection(phone);

  expect(inspection.scanLabel('MF012000002').result).toBe('ok');
  expect(inspection.scanLabel('MF012000003').failure.code).toBe(
    'scanLimitReached',
  );

  expect(inspection.getDetails()).toMatchObject({
    totalCases: 2,
    scanCount: 5000,
  });
  expect(inspection.getBanner().detail).toBe(
    'This inspection is full. Close it and start a new one.',
  );
  expect(phone.adapters.scanFeedback.tones.at(-1)).toBe('error');
});

test('allows Undo and Close at the limit', async () => {
  const phone = await createSyncedPhone();
  const inspection = createAlmostFullInspection(phone);
  inspection.scanLabel('MF012000002');

  phone.dispatch(undoLastScan(inspection.id));
  phone.dispatch(closeInspection({ inspectionId: inspection.id }));

  expect(inspection.getDetails()).toMatchObject({
    state: 'closed',
    totalCases: 1,
    scanCount: 5000,
  });
});
