import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/appDriver';
import {
  getButton,
  logOut,
  pressButton,
  submitLogin,
  typeText,
} from '../support/appSteps';

async function launchBoundApp() {
  const app = await launchApp();
  await app.logIn();
  await logOut();
  return app;
}

function findAlert(name) {
  return screen.findByRole('alert', { name });
}

describe('first launch', () => {
  test('names each empty field and sends no request', async () => {
    const app = await launchApp();

    await pressButton('Log in');

    expect(
      screen.getAllByRole('alert').map(alert => alert.props.accessibilityLabel),
    ).toEqual([
      'Enter the organization code',
      'Enter the terminal code',
      'Enter your user ID',
      'Enter your password',
    ]);
    expect(app.server.requests).toEqual([]);
  });

  test.each([
    [{ password: 'wrong-password' }, 'ID or password incorrect'],
    [{ terminalCode: 'UNKNOWN' }, 'Terminal not registered'],
  ])('with %j shows "%s"', async (overrides, expectedMessage) => {
    const app = await launchApp();

    await submitLogin({ ...app.getCredentials(), ...overrides });

    expect(await findAlert(expectedMessage)).toBeOnTheScreen();
  });

  test('shows a failure that belongs to no field', async () => {
    const app = await launchApp();
    app.server.setSwitches({ refusal: 429 });

    await submitLogin(app.getCredentials());

    expect(await findAlert(/Too many attempts/)).toBeOnTheScreen();
  });

  test('keeps the typed text after a failure', async () => {
    const app = await launchApp();

    await submitLogin({ ...app.getCredentials(), password: 'wrong-password' });
    await findAlert('ID or password incorrect');

    expect(screen.getByLabelText('Terminal code')).toHaveDisplayValue(
      app.terminal.code,
    );
    expect(screen.getByLabelText('User ID')).toHaveDisplayValue('op-014');
  });

  test('sends one request when the form is submitted again while it waits', async () => {
    const app = await launchApp();
    const resumeServer = app.pauseServer();
    await submitLogin(app.getCredentials());
    expect(getButton('Log in')).toBeBusy();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    resumeServer();
    await screen.findByTestId('tab-Home');

    expect(app.server.requests).toHaveLength(1);
  });

  test('says that registration needs a connection while offline', async () => {
    const app = await launchApp();

    await app.setOnline(false);

    expect(
      screen.getByText(/Connect to register this terminal/),
    ).toBeOnTheScreen();
  });

  test('reveals the password on request', async () => {
    await launchApp();
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  test('stays logged in after a restart', async () => {
    const app = await launchApp();
    await app.logIn();

    await app.restart();

    expect(screen.getByLabelText('Dock Operator on Dock 2')).toBeOnTheScreen();
  });
});

describe('bound terminal', () => {
  test('shows the terminal name instead of the terminal code field', async () => {
    await launchBoundApp();

    expect(screen.getByText('Dock 2')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Terminal code')).not.toBeOnTheScreen();
  });

  test('shows the organization code read-only', async () => {
    const app = await launchBoundApp();

    await typeText('Organization code', 'another');

    expect(screen.getByLabelText('Organization code')).toHaveDisplayValue(
      app.server.organization.code,
    );
  });

  test('shows no credentials of the previous user', async () => {
    await launchBoundApp();

    expect(screen.getByLabelText('User ID')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  test('accepts a new terminal code after the terminal is deactivated', async () => {
    const app = await launchBoundApp();
    app.server.saveRecord('terminals', { id: app.terminal.id, active: false });
    app.server.saveRecord('terminals', { code: 'DOCK-0003', name: 'Dock 3' });
    await submitLogin(app.getCredentials());
    await findAlert('Terminal not registered');

    await submitLogin({ ...app.getCredentials(), terminalCode: 'DOCK-0003' });

    expect(
      await screen.findByLabelText('Dock Operator on Dock 3'),
    ).toBeOnTheScreen();
  });
});
