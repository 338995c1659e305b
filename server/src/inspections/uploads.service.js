import { runInTransaction } from '../database/transactions.js';
import { createUnknownReferenceError } from '../http/apiErrors.js';
import { recountShipments } from '../shipments/recountShipment.js';
import { findOrCreateShipment } from '../shipments/shipmentTotals.repository.js';
import { hasSameContent, listReferences } from './uploadRules.js';
import {
  createAlreadyReceivedError,
  createContentConflictError,
} from './uploads.errors.js';
import {
  assignShipment,
  findExistingIds,
  findStoredContent,
  insertUploadReceipt,
  replaceScans,
  upsertCancellation,
  upsertInspection,
} from './uploads.repository.js';

// Records are never deleted, so the result still holds in a later transaction.
async function checkReferences(pool, orgId, upload) {
  const references = listReferences(upload);
  const ids = references.map(reference => reference.id);
  const existingIds = await findExistingIds(pool, orgId, ids);
  for (const { collection, field, id } of references) {
    if (!existingIds[collection].includes(id)) {
      throw createUnknownReferenceError(field, id);
    }
  }
}

async function createStaleRevisionError(client, orgId, upload) {
  const storedInspection = await findStoredContent(client, orgId, upload.id);
  return hasSameContent(storedInspection, upload)
    ? createAlreadyReceivedError(upload)
    : createContentConflictError(upload, storedInspection.revision);
}

async function writeInspection(client, session, upload) {
  const { orgId } = session;
  const writtenRow = await upsertInspection(client, session, upload);
  if (!writtenRow) {
    throw await createStaleRevisionError(client, orgId, upload);
  }
  await replaceScans(client, orgId, upload);
  await insertUploadReceipt(client, session, upload);
  const shipmentId = await findOrCreateShipment(client, orgId, upload);
  await assignShipment(client, orgId, upload.id, shipmentId);
  await recountShipments(client, orgId, [
    writtenRow.previousShipmentId,
    shipmentId,
  ]);
}

async function writeCancellation(client, session, upload) {
  const { orgId } = session;
  const writtenRow = await upsertCancellation(client, session, upload);
  if (!writtenRow) {
    throw await createStaleRevisionError(client, orgId, upload);
  }
  await recountShipments(client, orgId, [writtenRow.previousShipmentId]);
}

/** Commits `upload` whole. Throws unless its id is new or its revision is higher. */
export async function saveUpload(pool, session, upload) {
  if (upload.cancelled) {
    await runInTransaction(pool, client =>
      writeCancellation(client, session, upload),
    );
    return;
  }
  await checkReferences(pool, session.orgId, upload);
  await runInTransaction(pool, client =>
    writeInspection(client, session, upload),
  );
}
