import { screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import { completeInspection, openTab, pressButton } from '../support/appSteps';

function throwFrom(adapter, methodName, message) {
  return jest.spyOn(adapter, methodName).mockImplementation(() => {
    throw new Error(message);
  });
}

async function restartWithUnreadableDatabase(app) {
  const spy = throwFrom(app.adapters.database, 'execSync', 'disk I/O error');
  await app.restart();
  spy.mockRestore();
}

async function causeRenderError(app) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const spy = throwFrom(
    app.adapters.deviceInfo,
    'getAppVersion',
    'RNDeviceInfo is null',
  );
  await openTab('Settings');
  spy.mockRestore();
}

describe('startup failure', () => {
  test('shows the reason when the database cannot be opened', async () => {
    const app = await launchSyncedApp();

    await restartWithUnreadableDatabase(app);

    expect(screen.getByText('Tallybay couldn’t start')).toBeOnTheScreen();
    expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
  });

  test('reaches Home with the existing data on Try again', async () => {
    const app = await launchSyncedApp();
    await completeInspection('Maple Foods', ['MF012000001']);
    await restartWithUnreadableDatabase(app);

    await pressButton('Try again');

    expect(await screen.findByLabelText('Cases today: 1')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  test('replaces a screen that throws with the error message', async () => {
    const app = await launchSyncedApp();

    await causeRenderError(app);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByText('RNDeviceInfo is null')).toBeOnTheScreen();
  });

  test('returns to Home with the existing data on Try again', async () => {
    const app = await launchSyncedApp();
    await completeInspection('Maple Foods', ['MF012000001']);
    await causeRenderError(app);

    await pressButton('Try again');

    expect(await screen.findByLabelText('Cases today: 1')).toBeOnTheScreen();
  });
});
