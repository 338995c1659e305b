import { screen, userEvent } from '@testing-library/react-native';
import { launchApp, launchSyncedApp } from '../support/appDriver';
import {
  completeInspection,
  getButton,
  openTab,
  pressButton,
  scanByKeyboard,
  sendResults,
  startInspection,
} from '../support/appSteps';
import { setSystemClock } from '../support/systemClock';

async function launchUnsyncedApp() {
  const app = await launchApp();
  await app.logIn();
}

async function leaveInspectionOpen(labelText) {
  await startInspection('Maple Foods');
  await scanByKeyboard(labelText);
  await pressButton('Back');
}

async function resumeAppAt(app, localDateTime) {
  await app.setAppState('background');
  setSystemClock(localDateTime);
  await app.setAppState('active');
}

beforeEach(() => setSystemClock('2027-01-07T08:00'));

describe('before the first master sync', () => {
  test('disables New inspection', async () => {
    await launchUnsyncedApp();

    expect(screen.getByLabelText('Last sync: Never')).toBeOnTheScreen();
    expect(getButton('New inspection')).toBeDisabled();
  });

  test.each(['New inspection', 'Go to Sync'])(
    'opens Sync on a tap on "%s"',
    async name => {
      await launchUnsyncedApp();

      await userEvent.press(screen.getByRole('button', { name }));

      expect(
        await screen.findByRole('header', { name: 'Sync' }),
      ).toBeOnTheScreen();
    },
  );
});

describe('inspection cards', () => {
  test('show the customer, state, shipping date and cases, newest first', async () => {
    await launchSyncedApp();

    await completeInspection('Harbor Drug', ['HD110000001', 'HD121000002']);
    await leaveInspectionOpen('MF012000001');

    const [firstCard, secondCard] = screen.getAllByTestId('inspection-card');
    expect(firstCard).toHaveTextContent(
      /Maple Foods.*Open.*Ships Jan 7.*1.*case$/,
    );
    expect(secondCard).toHaveTextContent(
      /Harbor Drug.*Closed.*Ships Jan 7.*2.*cases$/,
    );
    expect(screen.getByLabelText('Cases today: 3')).toBeOnTheScreen();
  });

  test('open Scan for an open inspection', async () => {
    await launchSyncedApp();
    await leaveInspectionOpen('MF012000001');

    await pressButton('Maple Foods');

    expect(await screen.findByTestId('total-cases')).toHaveTextContent('1');
  });

  test('open Summary for a closed inspection', async () => {
    await launchSyncedApp();
    await completeInspection('Maple Foods', ['MF012000001']);

    await pressButton('Maple Foods');

    expect(
      await screen.findByRole('header', { name: 'Summary' }),
    ).toBeOnTheScreen();
  });
});

describe('after midnight', () => {
  test('an inspection started at 23:50 is on Home at 00:10', async () => {
    setSystemClock('2027-01-07T23:50');
    await launchSyncedApp();
    await startInspection('Maple Foods');

    setSystemClock('2027-01-08T00:10');
    await scanByKeyboard('MF012000001');
    await pressButton('Back');

    expect(await screen.findByText('Friday, January 8')).toBeOnTheScreen();
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
    expect(screen.getByTestId('inspection-card')).toHaveTextContent(
      /Maple Foods.*Open.*Ships Jan 7/,
    );
  });

  test('a sent inspection leaves Home when the app returns to the foreground', async () => {
    const app = await launchSyncedApp();
    await completeInspection('Maple Foods', ['MF012000001']);
    await sendResults();
    await openTab('Home');

    await resumeAppAt(app, '2027-01-08T06:00');

    expect(screen.queryByTestId('inspection-card')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Cases today: 0')).toBeOnTheScreen();
  });

  test('the last sync shows its date instead of its time', async () => {
    const app = await launchSyncedApp();

    await resumeAppAt(app, '2027-01-08T06:00');

    expect(screen.getByLabelText('Last sync: Jan 7')).toBeOnTheScreen();
  });

  test('the date changes while Home is shown and untouched', async () => {
    await launchSyncedApp();

    setSystemClock('2027-01-08T00:00');

    expect(await screen.findByText('Friday, January 8')).toBeOnTheScreen();
  });

  test('a failed reload is shown, and a tap repeats it', async () => {
    const app = await launchSyncedApp();
    app.failNextQuery();
    await resumeAppAt(app, '2027-01-08T06:00');

    await pressButton(/could not read or save/);

    expect(screen.getByText('Friday, January 8')).toBeOnTheScreen();
    expect(screen.queryByText(/could not read or save/)).not.toBeOnTheScreen();
  });
});

test('shows an Offline chip without a connection', async () => {
  const app = await launchSyncedApp();
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();

  await app.setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
