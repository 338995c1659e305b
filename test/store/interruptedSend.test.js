import {
  deleteInspection,
  selectUnsentItems,
  sendResults,
} from '../../src/store';
import {
  createClosedInspection,
  createSyncedPhone,
  holdNextRequest,
  waitForRequest,
} from './support/phoneBuilders';

// The server commits the upload after the app has stopped writing.
async function killAppDuringUpload() {
  const phone = await createSyncedPhone({ role: 'lead' });
  const { id } = createClosedInspection(phone);
  const releaseRequest = holdNextRequest(phone);
  const outcomePromise = phone.dispatch(sendResults());
  await waitForRequest(phone, '/inspections');
  phone.database.closeDatabase();
  releaseRequest();
  await outcomePromise;
  await phone.restartApp();
  return { phone, id };
}

describe('after the app is killed during an upload', () => {
  test('the inspection is unsent and no longer in flight', async () => {
    const { phone, id } = await killAppDuringUpload();

    expect(phone.select(selectUnsentItems)).toMatchObject([
      { id, status: 'unsent' },
    ]);
  });

  test('a delete cancels the inspection on the server', async () => {
    const { phone, id } = await killAppDuringUpload();

    phone.dispatchOrThrow(deleteInspection(id));
    await phone.dispatchOrThrow(sendResults());

    expect(phone.server.listInspections()).toMatchObject([
      { id, cancelled: true },
    ]);
  });
});
