import { createDocumentSetting } from '../../../server/test/support/builders.js';
import {
  fetchShipment,
  sendInspection,
} from '../../../server/test/support/inspections.js';
import { createPlan } from './masterBuilders.js';
import { openDialog } from './pageSteps.js';

/** Every page that loads data, with a text that it shows after createPageData. */
export const DATA_PAGES = Object.entries({
  '/setup': '6 of 6 done',
  '/shipments': '1 short',
  '/shipments/:shipmentId': 'Store 0012',
  '/inspections': 'Dock Operator',
  '/inspections/:inspectionId?view=scans': 'HD0012000001',
  '/cases?search=000001': 'HD0012000001',
  '/reports?from=&to=': 'Store 0012',
  '/shipping-plans': 'Cases per store',
  '/shipping-plans/:planId': 'Store 0012',
  '/customers': 'Maple Foods',
  '/customers/:customerId': 'Store 0012',
  '/customers/:customerId/test-barcodes': 'Print',
  '/label-formats': 'House label',
  '/label-formats/:labelFormatId': 'House label',
  '/document-settings': 'Delivery list',
  '/document-settings/:documentSettingId': 'Delivery list',
  '/terminals': 'Dock 1',
  '/users': 'Dock Operator',
  '/users/admins': 'Office Admin',
  '/billing': 'Dock 1',
}).map(([pathPattern, expectedText]) => ({ pathPattern, expectedText }));

/**
 * Adds a plan, an inspection and a document setting to `warehouse`. Returns
 * `resolvePath(pathPattern)`, which substitutes the id of the named record.
 */
export async function createPageData(warehouse, inspectionOverrides) {
  const { organization, customer, labelFormat } = warehouse;
  const plan = await createPlan(warehouse, 'Store code,Cases\n12,2');
  const inspection = await sendInspection(warehouse, inspectionOverrides);
  const ids = {
    customerId: customer.id,
    labelFormatId: labelFormat.id,
    planId: plan.id,
    inspectionId: inspection.id,
    shipmentId: (await fetchShipment(warehouse)).id,
    documentSettingId: (await createDocumentSetting(organization)).id,
  };
  return pathPattern =>
    pathPattern.replace(/:(\w+)/, (_, parameterName) => ids[parameterName]);
}

/** Opens the page of the latest shipment. */
export async function openShipment(session) {
  const { id } = await fetchShipment(session);
  await session.page.goto(`/shipments/${id}`);
}

/** Clicks "Quantity list", and returns the document's frame. */
export async function openQuantityList(page) {
  await openDialog(page, 'Quantity list');
  return page.frameLocator('iframe');
}
