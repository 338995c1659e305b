import { screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  completeInspection,
  logOut,
  openTab,
  pressButton,
  submitLogin,
  typeText,
} from '../support/appSteps';
import { setSystemClock } from '../support/systemClock';

// The operator logged in online on January 7 and left one closed inspection.
async function launchLoggedOutOfflineApp() {
  setSystemClock('2027-01-07T08:00');
  const app = await launchSyncedApp();
  await completeInspection('Maple Foods', ['MF012000001']);
  await logOut();
  await app.setOnline(false);
  return app;
}

async function openSyncAfterOfflineLogin() {
  const app = await launchLoggedOutOfflineApp();
  await app.logIn();
  await app.setOnline(true);
  await openTab('Sync');
  return app;
}

async function submitPassword(password) {
  await typeText('Password', password);
  await pressButton('Continue');
}

describe('offline login', () => {
  test('succeeds just under 7 days after the online login', async () => {
    const app = await launchLoggedOutOfflineApp();
    setSystemClock('2027-01-14T07:30');

    await app.logIn();

    expect(await screen.findByText('Logged in offline')).toBeOnTheScreen();
  });

  test('is refused just over 7 days after the online login', async () => {
    const app = await launchLoggedOutOfflineApp();
    setSystemClock('2027-01-14T08:30');

    await submitLogin(app.getCredentials());

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /more than 7 days ago/,
    );
  });

  test('is refused for a user who has never logged in on this terminal', async () => {
    const app = await launchLoggedOutOfflineApp();

    await submitLogin(app.getCredentials('lead'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /needs a connection/,
    );
  });

  test('survives a restart', async () => {
    const app = await launchLoggedOutOfflineApp();
    await app.logIn();

    await app.restart();

    expect(screen.getByLabelText('Dock Operator on Dock 2')).toBeOnTheScreen();
  });
});

describe('password prompt after an offline login', () => {
  test.each([
    ['Sync masters', 'Masters synced'],
    ['Send results', '1 inspection sent'],
  ])(
    'continues "%s" once the password is accepted',
    async (buttonName, expectedMessage) => {
      const app = await openSyncAfterOfflineLogin();

      await pressButton(buttonName);
      await submitPassword(app.getCredentials().password);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
    },
  );

  test('stays open with the error after a wrong password', async () => {
    await openSyncAfterOfflineLogin();

    await pressButton('Send results');
    await submitPassword('wrong-password');

    expect(
      await screen.findByText('ID or password incorrect'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  test('sends nothing when canceled', async () => {
    const app = await openSyncAfterOfflineLogin();
    await pressButton('Send results');

    await pressButton('Cancel');

    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(app.server.listInspections()).toEqual([]);
  });
});
