import { undoLastScan, voidScan } from '../../src/store';
import { buildLabel } from '../support/masterBuilders';
import {
  createClosedInspection,
  createOpenInspection,
  createSyncedPhone,
} from './support/phoneBuilders';

const MIXED_LABELS = [
  'MF012000001',
  'MF013000001',
  'MF012000001',
  'MF999000001',
  'torn',
];

async function createMixedInspection() {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone, { labels: MIXED_LABELS });
  const voidScanNumber = sequenceNumber =>
    phone.dispatch(voidScan({ inspectionId: inspection.id, sequenceNumber }));
  return { phone, inspection, voidScanNumber };
}

function listSequenceNumbers({ scans }) {
  return scans.map(scan => scan.sequenceNumber);
}

describe('undoLastScan', () => {
  test('voids the latest counted scan, and names its store and serial', async () => {
    const { phone, inspection } = await createMixedInspection();

    phone.dispatchOrThrow(undoLastScan(inspection.id));

    expect(
      listSequenceNumbers(inspection.queryLog({ status: 'void' })),
    ).toEqual([2]);
    expect(inspection.getDetails().totalCases).toBe(1);
    expect(inspection.getBanner()).toEqual({
      kind: 'undone',
      title: 'Undone',
      detail: 'Case 000001, 013 Hilltop',
      cases: 0,
    });
  });

  test('vibrates without a tone', async () => {
    const phone = await createSyncedPhone();
    const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });

    phone.dispatchOrThrow(undoLastScan(inspection.id));

    expect(phone.adapters.scanFeedback).toMatchObject({
      tones: ['ok'],
      vibrations: ['ok', 'warning'],
    });
  });

  test('is refused once no counted scan remains', async () => {
    const { phone, inspection } = await createMixedInspection();
    phone.dispatchOrThrow(undoLastScan(inspection.id));
    phone.dispatchOrThrow(undoLastScan(inspection.id));

    const { failure } = phone.dispatch(undoLastScan(inspection.id));

    expect(failure.code).toBe('nothingToUndo');
  });

  test('is refused for a closed inspection', async () => {
    const phone = await createSyncedPhone();
    const inspection = createClosedInspection(phone);

    const { failure } = phone.dispatch(undoLastScan(inspection.id));

    expect(failure.code).toBe('inspectionNotOpen');
  });
});

describe('voidScan', () => {
  test('lets the voided case be counted again', async () => {
    const { inspection, voidScanNumber } = await createMixedInspection();

    voidScanNumber(1);

    expect(inspection.getStoreRow('012').cases).toBe(0);
    expect(inspection.scanLabel('MF012000001').result).toBe('ok');
  });

  test('changes no count for a duplicate', async () => {
    const { inspection, voidScanNumber } = await createMixedInspection();

    expect(voidScanNumber(3)).toEqual({});

    expect(inspection.getStoreRow('012').cases).toBe(1);
    expect(inspection.getDetails().totalCases).toBe(2);
  });

  test('subtracts a case only once', async () => {
    const { inspection, voidScanNumber } = await createMixedInspection();
    voidScanNumber(1);

    expect(voidScanNumber(1).failure.code).toBe('scanAlreadyVoid');
    expect(inspection.getDetails().totalCases).toBe(1);
  });
});

describe('queryScanLog', () => {
  test('lists every record, newest first', async () => {
    const { inspection } = await createMixedInspection();

    expect(inspection.queryLog()).toMatchObject({
      totalCount: 5,
      hasMore: false,
      scans: [
        { status: 'unreadable', raw: 'torn', storeCode: null },
        { status: 'unknownStore', storeCode: '999', storeName: null },
        { status: 'duplicate', storeCode: '012', storeName: 'Riverside' },
        { status: 'ok', storeCode: '013', serial: '000001' },
        { status: 'ok', storeCode: '012', source: 'bluetooth' },
      ],
    });
  });

  test.each([
    ['012', null, [3, 1]],
    [null, 'ok', [2, 1]],
    ['012', 'duplicate', [3]],
    ['008', null, []],
  ])(
    'filters by store %s and status %s',
    async (storeCode, status, expectedNumbers) => {
      const { phone, inspection } = await createMixedInspection();

      const page = inspection.queryLog({
        storeId: storeCode && phone.getStoreId(storeCode),
        status,
      });

      expect(listSequenceNumbers(page)).toEqual(expectedNumbers);
      expect(page.totalCount).toBe(expectedNumbers.length);
    },
  );

  test('repeats no record when a scan arrives between two pages', async () => {
    const labels = Array.from({ length: 52 }, (_, index) =>
      buildLabel('MF', '012', index),
    );
    const inspection = createOpenInspection(await createSyncedPhone(), {
      labels,
    });
    const firstPage = inspection.queryLog();
    inspection.scanLabel('MF013000001');

    const secondPage = inspection.queryLog({
      beforeSequenceNumber: firstPage.scans.at(-1).sequenceNumber,
    });

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(listSequenceNumbers(secondPage)).toEqual([2, 1]);
  });
});
