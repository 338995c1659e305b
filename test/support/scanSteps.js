import { screen, within } from '@testing-library/react-native';
import { launchSyncedApp } from './appDriver';
import { scanByKeyboard, startInspection } from './appSteps';
import { buildLabel } from './masterBuilders';

/** Returns `labelCount` Maple Foods labels for one store, numbered from 1. */
export function buildLabels(storeCode, labelCount) {
  return Array.from({ length: labelCount }, (_, index) =>
    buildLabel('MF', storeCode, index + 1),
  );
}

export async function scanLabels(labels) {
  for (const label of labels) {
    await scanByKeyboard(label);
  }
}

/** As launchSyncedApp, then starts an inspection and scans `labels`. */
export async function launchScanScreen({
  customerName = 'Maple Foods',
  labels = [],
  ...options
} = {}) {
  const app = await launchSyncedApp(options);
  await startInspection(customerName);
  await screen.findByTestId('camera-view');
  await scanLabels(labels);
  return app;
}

export function listInspections(app) {
  return app.queryRows('SELECT * FROM inspections');
}

export function listScans(app) {
  return app.queryRows('SELECT * FROM scans ORDER BY sequence_number');
}

export function getBanner() {
  return screen.getByTestId('scan-result-banner');
}

export function getBannerTitle() {
  return screen.getByTestId('scan-result-title');
}

export function getTotalCases() {
  return screen.getByTestId('total-cases');
}

export function getStoreCases(storeCode) {
  return screen.getByTestId(`store-cases-${storeCode}`);
}

export function getScanLogRowQueries(sequenceNumber) {
  return within(screen.getByTestId(`scan-log-row-${sequenceNumber}`));
}
