import { screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  pressButton,
  scanByKeyboard,
  startInspection,
} from '../support/appSteps';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import { buildLabelReadMasters } from '../support/scanMasters';
import {
  getTotalCases,
  launchScanScreen,
  listScans,
} from '../support/scanSteps';

const FRAME_INTERVAL_MS = 100;

// Reports one of `labels` per frame, in rotation.
async function emitFrames(app, labels, durationMs) {
  for (let index = 0; index < durationMs / FRAME_INTERVAL_MS; index++) {
    await app.scanByCamera(labels[index % labels.length]);
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

async function launchWithPermission(permissionFields) {
  const app = await launchSyncedApp();
  Object.assign(app.adapters.cameraPermission, permissionFields);
  await startInspection('Maple Foods');
  return app;
}

describe('repeated frames', () => {
  test('records 2 scans and no error tone when two labels alternate for 6 s', async () => {
    const app = await launchScanScreen();
    installFakeTimers();

    await emitFrames(app, ['MF012000001', 'MF013000001'], 6000);

    expect(listScans(app)).toHaveLength(2);
    expect(app.adapters.scanFeedback.tones).toEqual(['ok', 'ok']);
  });

  test('keeps an undone scan void while its label stays in view', async () => {
    const app = await launchScanScreen();
    installFakeTimers();
    await emitFrames(app, ['MF012000001'], 2000);

    await pressButton('Undo last');
    await emitFrames(app, ['MF012000001'], 3000);

    expect(getTotalCases()).toHaveTextContent('0');
    expect(listScans(app)).toMatchObject([{ void: 1 }]);
  });

  test('keeps a deleted scan void when the camera remounts with its label in view', async () => {
    const app = await launchScanScreen();
    installFakeTimers();
    await emitFrames(app, ['MF012000001'], 500);
    await pressButton('Scan log');
    await pressButton('Delete');
    await advanceTime(20000);

    await pressButton('Back');
    await screen.findByTestId('camera-view');
    await advanceTime(1800);
    await emitFrames(app, ['MF012000001'], 4000);

    expect(listScans(app)).toMatchObject([{ void: 1 }]);
  });

  test('filters a repeat when the wall clock advances by an hour', async () => {
    const app = await launchScanScreen();
    installFakeTimers();
    await app.scanByCamera('MF012000001');

    jest.setSystemTime(Date.now() + 3600000);
    await app.scanByCamera('MF012000001');

    expect(listScans(app)).toHaveLength(1);
  });
});

describe('preview', () => {
  test('shows only a temporary hint for a symbology that the customer does not use', async () => {
    const app = await launchScanScreen({ masters: buildLabelReadMasters() });
    installFakeTimers();

    await app.scanByCamera('4901234567894', 'ean13');

    expect(screen.getByText(/^EAN-13 ignored/)).toBeOnTheScreen();
    expect(listScans(app)).toEqual([]);
    expect(app.adapters.scanFeedback.tones).toEqual([]);
    await advanceTime(2500);
    expect(screen.queryByText(/^EAN-13 ignored/)).toBeNull();
  });

  test('turns the torch on and off', async () => {
    const app = await launchScanScreen();

    await pressButton('Turn torch on');
    expect(app.camera.getProps().isTorchOn).toBe(true);

    await pressButton('Turn torch off');
    expect(app.camera.getProps().isTorchOn).toBe(false);
  });

  test('remounts the camera with the torch off', async () => {
    const app = await launchScanScreen();
    await pressButton('Turn torch on');

    await pressButton('Turn camera off');
    await pressButton('Turn camera on');

    expect(app.camera.getProps().isTorchOn).toBe(false);
  });

  test('unmounts the camera while another screen is on top', async () => {
    const app = await launchScanScreen();

    await pressButton('Finish');

    expect(app.camera.getProps()).toBeNull();
  });

  test('unmounts the camera while the app is in the background', async () => {
    const app = await launchScanScreen();

    await app.setAppState('background');

    expect(app.camera.getProps()).toBeNull();
  });
});

describe('permission', () => {
  test('requests the permission and starts the camera when it is granted', async () => {
    const app = await launchWithPermission({ status: 'requestable' });

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
    expect(app.adapters.cameraPermission.requestCount).toBe(1);
  });

  test('does not repeat a denied request when the app returns to the foreground', async () => {
    const app = await launchWithPermission({
      status: 'requestable',
      requestResult: 'requestable',
    });
    await screen.findByText('Camera access is off');

    await app.setAppState('background');
    await app.setAppState('active');

    expect(app.adapters.cameraPermission.requestCount).toBe(1);
  });

  test('starts the camera after the permission is granted in system settings', async () => {
    const app = await launchWithPermission({ status: 'blocked' });

    await pressButton('Open system settings');
    await app.setAppState('background');
    app.adapters.cameraPermission.status = 'granted';
    await app.setAppState('active');

    expect(app.adapters.cameraPermission.openSettingsCount).toBe(1);
    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  test('"Use Bluetooth scanner only" removes the explanation and keeps counting', async () => {
    await launchWithPermission({ status: 'blocked' });

    await pressButton('Use Bluetooth scanner only');
    await scanByKeyboard('MF012000001');

    expect(screen.queryByText('Camera access is off')).toBeNull();
    expect(getTotalCases()).toHaveTextContent('1');
  });

  test('does not offer system settings on a device with no camera', async () => {
    await launchWithPermission({ status: 'unavailable' });

    await screen.findByText('The camera is not available');
    expect(screen.queryByText('Open system settings')).toBeNull();
  });
});
