import { screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  pressButton,
  scanByKeyboard,
  startInspection,
} from '../support/appSteps';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import {
  buildLabels,
  getBannerTitle,
  getScanLogRowQueries,
  getStoreCases,
  getTotalCases,
  launchScanScreen,
  listScans,
  scanLabels,
} from '../support/scanSteps';

test('check 2: an SCM label counts for its store and in the total', async () => {
  const app = await launchScanScreen();

  await app.scanByCamera('MF012000001');

  expect(getStoreCases('012')).toHaveTextContent('1');
  expect(getTotalCases()).toHaveTextContent('1');
});

test('check 3: the same label again shows Duplicate and changes no count', async () => {
  const app = await launchScanScreen();
  installFakeTimers();
  await app.scanByCamera('MF012000001');
  await advanceTime(1500);

  await app.scanByCamera('MF012000001');

  expect(getBannerTitle()).toHaveTextContent('Duplicate');
  expect(getStoreCases('012')).toHaveTextContent('1');
  expect(getTotalCases()).toHaveTextContent('1');
});

test("check 4: another customer's store shows Wrong customer and counts nothing", async () => {
  const app = await launchScanScreen();

  await app.scanByCamera('MF110000001');

  expect(getBannerTitle()).toHaveTextContent('Wrong customer');
  expect(getTotalCases()).toHaveTextContent('0');
});

test('check 5: 20 cases scanned offline are still counted after a restart', async () => {
  const app = await launchScanScreen();
  await app.setOnline(false);
  await scanLabels(buildLabels('012', 20));

  await app.restart();
  await pressButton(/Maple Foods/);

  expect(getStoreCases('012')).toHaveTextContent('20');
  expect(getTotalCases()).toHaveTextContent('20');
});

test('check 6: a keyboard read counts with source bluetooth while the camera is off', async () => {
  const app = await launchScanScreen();
  await pressButton('Turn camera off');

  await scanByKeyboard('MF012000001');

  expect(screen.queryByTestId('camera-view')).not.toBeOnTheScreen();
  expect(getTotalCases()).toHaveTextContent('1');
  expect(listScans(app)).toMatchObject([{ result: 'ok', source: 'bluetooth' }]);
});

test('check 7: Undo last lowers the count by one and the log shows the scan as void', async () => {
  await launchScanScreen({ labels: buildLabels('012', 3) });

  await pressButton('Undo last');
  expect(getStoreCases('012')).toHaveTextContent('2');
  expect(getTotalCases()).toHaveTextContent('2');

  await pressButton('Scan log');
  expect(getScanLogRowQueries(3).getByText('Void')).toBeOnTheScreen();
  expect(screen.getAllByText('OK')).toHaveLength(2);
});

test('check 11: a denied camera permission shows the explanation and offers the Bluetooth scanner', async () => {
  const app = await launchSyncedApp();
  app.adapters.cameraPermission.status = 'blocked';

  await startInspection('Maple Foods');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  for (const name of ['Open system settings', 'Use Bluetooth scanner only']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
