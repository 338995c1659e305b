import assert from 'node:assert/strict';
import { after } from 'node:test';
import { createCustomer, createOrganization } from './builders.js';
import { importStores, listRowValues, requestStoreImport } from './imports.js';
import { startTestApplication } from './testApplication.js';

/** Starts a server with one customer, for a test file that saves no store. */
export async function setUpStorePreviews(
  startApplication = startTestApplication,
) {
  const application = await startApplication();
  after(application.stopApplication);
  const organization = await createOrganization(application);
  const customer = await createCustomer(organization);

  function previewStores(content, query) {
    return importStores(organization, customer, content, {
      ...query,
      dryRun: true,
    });
  }

  /** Resolves to the `[code, name]` of each store that `content` would add. */
  async function readStores(content, query) {
    const preview = await previewStores(content, query);
    assert.equal(preview.tableError, null);
    assert.deepEqual(listRowValues(preview, 'error', 'message'), []);
    return listRowValues(preview, 'added', 'storeCode', 'storeName');
  }

  function requestImport(content, query) {
    return requestStoreImport(organization, customer, content, query);
  }

  return { previewStores, readStores, requestImport };
}
