import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  closeInspection,
  getButton,
  pressButton,
  scanByKeyboard,
} from '../support/appSteps';
import {
  getBanner,
  getBannerTitle,
  getTotalCases,
  launchScanScreen,
} from '../support/scanSteps';

// Copies the first scan with other serials until there are `?` records.
const COPY_FIRST_SCAN_SQL = `
  WITH RECURSIVE numbers (n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
  INSERT INTO scans (inspection_id, sequence_number, id, raw, raw_key, store_id,
    store_code, serial, serial_key, result, source, user_id, scanned_at)
  SELECT inspection_id, n, id || n, 'R' || n, 'R' || n, store_id,
    store_code, 'S' || n, 'S' || n, result, source, user_id, scanned_at
  FROM scans, numbers`;

async function launchWithScanCount(scanCount) {
  const app = await launchScanScreen({ labels: ['MF008000001'] });
  app.adapters.database.runSync(COPY_FIRST_SCAN_SQL, [scanCount]);
  await app.restart();
  await pressButton(/Maple Foods/);
  return app;
}

test('announces every result, including an identical one', async () => {
  await launchScanScreen();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  announce.mockClear();

  for (const label of ['MF012000001', 'MF999000001', 'MF999000001']) {
    await scanByKeyboard(label);
  }

  expect(announce.mock.calls).toEqual([
    ['OK, 1 case. 012 Riverside'],
    ['Unknown store. Store 999. Not counted.'],
    ['Unknown store. Store 999. Not counted.'],
  ]);
});

test('shows Not saved with the error tone when the write fails', async () => {
  const app = await launchScanScreen();
  app.adapters.database.failWrite(1);

  await scanByKeyboard('MF012000001');

  expect(getBannerTitle()).toHaveTextContent('Not saved');
  expect(app.adapters.scanFeedback.tones).toEqual(['error']);
  expect(getTotalCases()).toHaveTextContent('0');
});

test('names the store and serial that Undo last voided', async () => {
  await launchScanScreen({ labels: ['MF012000123'] });

  await pressButton('Undo last');

  expect(getBanner()).toHaveTextContent(/Undone.*Case 000123, 012 Riverside/);
});

test('disables Undo last while no case is counted', async () => {
  await launchScanScreen({ labels: ['MF999000001'] });

  expect(getButton('Undo last')).toBeDisabled();
});

test('warns from the 4,500th record', async () => {
  await launchWithScanCount(4499);
  expect(screen.queryByText(/Almost full/)).toBeNull();

  await scanByKeyboard('MF012000001');

  expect(
    screen.getByText('Almost full: 4,500 of 5,000 scans'),
  ).toBeOnTheScreen();
});

test('refuses the 5,001st record with the error tone', async () => {
  const app = await launchWithScanCount(5000);

  await scanByKeyboard('MF012000001');

  expect(getBannerTitle()).toHaveTextContent('Inspection full');
  expect(app.adapters.scanFeedback.tones.at(-1)).toBe('error');
  expect(getTotalCases()).toHaveTextContent('5,000');
});

test('allows Undo last in a full inspection', async () => {
  await launchWithScanCount(5000);

  await pressButton('Undo last');

  expect(getTotalCases()).toHaveTextContent('4,999');
});

test('closes a full inspection', async () => {
  await launchWithScanCount(5000);

  await closeInspection();

  expect(screen.getByLabelText('Cases: 5,000')).toBeOnTheScreen();
});

test('holds the wake lock only while Scan is on top', async () => {
  const app = await launchScanScreen();
  expect(app.adapters.wakeLock.isLocked).toBe(true);

  await pressButton('Finish');
  expect(app.adapters.wakeLock.isLocked).toBe(false);

  await pressButton('Back');
  expect(app.adapters.wakeLock.isLocked).toBe(true);
});

test('returns to Home on Android Back and leaves the inspection open', async () => {
  const app = await launchScanScreen({ labels: ['MF012000001'] });

  await app.pressAndroidBack();

  expect(screen.getByText('New inspection')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('offers a retry when the inspection cannot be loaded', async () => {
  const app = await launchScanScreen({ labels: ['MF012000001'] });
  await app.restart();
  app.failNextQuery();
  await pressButton(/Maple Foods/);
  expect(screen.getByText(/could not read or save/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getTotalCases()).toHaveTextContent('1');
});
