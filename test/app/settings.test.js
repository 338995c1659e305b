import { screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  completeInspection,
  logOut,
  openTab,
  pressButton,
  pressControl,
  scanByKeyboard,
  startInspection,
} from '../support/appSteps';

async function openSettings(options) {
  const app = await launchSyncedApp(options);
  await openTab('Settings');
  return app;
}

async function resetTerminal() {
  await openTab('Settings');
  await pressButton('Reset terminal');
  await pressButton('Erase and reset');
}

test('shows the user, the terminal and the app version', async () => {
  await openSettings();

  for (const text of [
    'Dock Operator',
    'op-014',
    'Operator',
    'DOCK-0002',
    'North Dock Logistics',
    'Version 1.0.0 on Test phone',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('preferences', () => {
  test.each([
    { role: 'switch', name: 'Scan sound', checked: false },
    { role: 'switch', name: 'Camera on by default', checked: false },
    { role: 'radio', name: 'Letter', checked: true },
  ])(
    'keeps a change to $name after a restart',
    async ({ role, name, checked }) => {
      const app = await openSettings();
      expect(
        screen.getByRole(role, { name, checked: !checked }),
      ).toBeOnTheScreen();

      await pressControl(role, name);
      await app.restart();
      await openTab('Settings');

      expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
    },
  );

  test('vibrates without a tone when Scan sound is off', async () => {
    const app = await openSettings();
    await pressControl('switch', 'Scan sound');
    await startInspection('Maple Foods');

    await scanByKeyboard('MF012000001');

    expect(app.adapters.scanFeedback).toMatchObject({
      tones: [],
      vibrations: ['ok'],
    });
  });

  test('opens Scan without the camera when Camera on by default is off', async () => {
    await openSettings();
    await pressControl('switch', 'Camera on by default');

    await startInspection('Maple Foods');

    expect(screen.getByLabelText('Turn camera on')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).not.toBeOnTheScreen();
  });

  test('shows a failed save and restores the previous value', async () => {
    const app = await openSettings();
    jest
      .spyOn(app.adapters.settingsStorage, 'setItem')
      .mockRejectedValueOnce(new Error('No space left on device'));

    await pressControl('switch', 'Scan sound');

    expect(await screen.findByText(/could not read or save/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Scan sound' })).toBeChecked();
  });
});

describe('Logout', () => {
  test('is blocked by an open inspection and leads to it', async () => {
    await launchSyncedApp();
    await startInspection('Maple Foods');
    await scanByKeyboard('MF012000001');
    await pressButton('Back');
    await openTab('Settings');

    await pressButton('Logout');
    await pressButton('Go to inspection');

    expect(await screen.findByTestId('total-cases')).toHaveTextContent('1');
  });

  test('keeps unsent inspections for the next user', async () => {
    const app = await launchSyncedApp();
    await completeInspection('Maple Foods', ['MF012000001']);

    await logOut();
    await app.logIn('lead');

    expect(screen.getByLabelText('Unsent: 1')).toBeOnTheScreen();
  });

  test('still shows Login after a restart', async () => {
    const app = await launchSyncedApp();

    await logOut();
    await app.restart();

    expect(screen.getByRole('header', { name: 'Log in' })).toBeOnTheScreen();
  });

  test('is not reversed by Android Back', async () => {
    const app = await launchSyncedApp();

    await logOut();
    await app.pressAndroidBack();

    expect(screen.getByRole('header', { name: 'Log in' })).toBeOnTheScreen();
  });
});

describe('Reset terminal', () => {
  test('is not offered to an operator', async () => {
    await openSettings();

    expect(screen.queryByText('Reset terminal')).not.toBeOnTheScreen();
  });

  test('erases the local data and asks for a terminal code', async () => {
    const app = await launchSyncedApp({ role: 'lead' });

    await resetTerminal();

    expect(await screen.findByLabelText('Terminal code')).toBeOnTheScreen();
    expect(screen.getByLabelText('Organization code')).toHaveDisplayValue('');
    expect(app.queryRows('SELECT id FROM customers')).toEqual([]);
  });

  test('is refused while an inspection is unsent', async () => {
    const app = await launchSyncedApp({ role: 'lead' });
    await completeInspection('Maple Foods', ['MF012000001']);

    await resetTerminal();

    expect(
      await screen.findByText(/Close and send every inspection/),
    ).toBeOnTheScreen();
    expect(app.queryRows('SELECT state FROM inspections')).toEqual([
      { state: 'closed' },
    ]);
  });
});
