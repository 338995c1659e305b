import { SYMBOLOGIES } from '@tallybay/domain';
import { buildMasters } from '../support/masterBuilders';
import {
  createOpenInspection,
  createSyncedPhone,
} from './support/phoneBuilders';

// The inspection's customer uses Code 128, and the other customer QR.
async function createInspectionWithTwoSymbologies() {
  const masters = buildMasters();
  masters.labelFormats[1].symbology = 'qr';
  return createOpenInspection(await createSyncedPhone({ masters }));
}

test('enables the symbologies of every customer’s formats', async () => {
  const inspection = await createInspectionWithTwoSymbologies();

  expect(inspection.getDetails().symbologies).toEqual(['code128', 'qr']);
});

test('records another customer’s label in a symbology that this customer does not use', async () => {
  const inspection = await createInspectionWithTwoSymbologies();

  const outcome = inspection.scanLabel('HD110000001', {
    source: 'camera',
    symbology: 'qr',
  });

  expect(outcome).toEqual({ result: 'wrongCustomer' });
});

test('enables every symbology for an organization with no format', async () => {
  const masters = { ...buildMasters(), labelFormats: [] };

  const inspection = createOpenInspection(await createSyncedPhone({ masters }));

  expect(inspection.getDetails().symbologies).toEqual(SYMBOLOGIES);
});
