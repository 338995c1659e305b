import { screen, within } from '@testing-library/react-native';
import { launchApp, launchSyncedApp } from '../support/appDriver';
import {
  completeInspection,
  confirmDialog,
  getButton,
  openTab,
  pressButton,
  sendResults,
  syncMasters,
  waitUntilIdle,
} from '../support/appSteps';
import { setSystemClock } from '../support/systemClock';

async function launchWithTwoClosedInspections(options) {
  const app = await launchSyncedApp(options);
  await completeInspection('Maple Foods', ['MF012000001', 'MF013000002']);
  await completeInspection('Harbor Drug', ['HD110000001']);
  await openTab('Sync');
  return app;
}

function getLastSyncCursor(app) {
  return app.server.requests.at(-1).searchParams.get('since');
}

beforeEach(() => setSystemClock('2027-01-07T08:00'));

describe('masters', () => {
  test('shows the sync time, the totals and what was received', async () => {
    const app = await launchApp();
    await app.logIn();

    await syncMasters();

    expect(
      screen.getByText(/^Last synced today, 8:0\d\. 2 customers, 5 stores\.$/),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(
        'Received 2 customers, 5 stores, 2 label formats, 1 document setting.',
      ),
    ).toBeOnTheScreen();
  });

  test('says when nothing has changed', async () => {
    await launchSyncedApp();

    await syncMasters();

    expect(
      screen.getByText('No changes since the previous sync.'),
    ).toBeOnTheScreen();
  });

  test('omits what was received on a later visit', async () => {
    await launchSyncedApp();

    await openTab('Sync');

    expect(screen.queryByText(/^Received/)).not.toBeOnTheScreen();
  });

  test('shows the button as busy while the request is pending', async () => {
    const app = await launchSyncedApp();
    const resumeServer = app.pauseServer();
    await openTab('Sync');

    await pressButton('Sync masters');

    expect(getButton('Sync masters')).toBeBusy();
    resumeServer();
    await waitUntilIdle('Sync masters');
  });

  test('lists a failure until Retry succeeds', async () => {
    const app = await launchSyncedApp();
    app.server.queueSwitches({ refusal: 503 });
    await syncMasters();
    expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();

    await pressButton('Retry');
    await waitUntilIdle('Sync masters');

    expect(
      screen.queryByText(/The server has a problem/),
    ).not.toBeOnTheScreen();
  });
});

describe('forced sync', () => {
  test('is not offered to an operator', async () => {
    await launchSyncedApp();

    await openTab('Sync');

    expect(screen.queryByText('Force full sync')).not.toBeOnTheScreen();
  });

  test('requests every master for a lead', async () => {
    const app = await launchSyncedApp({ role: 'lead' });
    await openTab('Sync');

    await pressButton('Force full sync');
    await waitUntilIdle('Sync masters');

    expect(app.server.requests).toHaveLength(3);
    expect(getLastSyncCursor(app)).toBe('0');
  });

  test('is still forced on Retry', async () => {
    const app = await launchSyncedApp({ role: 'lead' });
    app.server.queueSwitches({ refusal: 503 });
    await openTab('Sync');
    await pressButton('Force full sync');

    await pressButton('Retry');
    await waitUntilIdle('Sync masters');

    expect(app.server.requests).toHaveLength(4);
    expect(getLastSyncCursor(app)).toBe('0');
  });
});

describe('unsent inspections', () => {
  test('are listed oldest first with their cases and size', async () => {
    await launchWithTwoClosedInspections();

    const [firstItem, secondItem] = screen.getAllByTestId('unsent-item');

    expect(firstItem).toHaveTextContent(/Maple Foods, Jan 7.*2 cases, 1 KB/);
    expect(secondItem).toHaveTextContent(/Harbor Drug, Jan 7.*1 case, 1 KB/);
  });

  test('are counted on the Sync tab', async () => {
    await launchWithTwoClosedInspections();

    expect(
      within(screen.getByTestId('tab-Sync')).getByText('2'),
    ).toBeOnTheScreen();
  });

  test('show progress per item while they are sent', async () => {
    const app = await launchWithTwoClosedInspections();
    const resumeServer = app.pauseServer();

    await pressButton('Send results');

    expect(await screen.findByRole('progressbar')).toHaveAccessibleName(
      'Maple Foods, Jan 7',
    );
    const [firstItem, secondItem] = screen.getAllByTestId('unsent-item');
    expect(firstItem).toHaveTextContent(/Sending \d+%/);
    expect(secondItem).toHaveTextContent(/Waiting/);
    resumeServer();
    await waitUntilIdle('Send results');
  });

  test('keep only the failed item, with its reason', async () => {
    const app = await launchWithTwoClosedInspections();
    app.server.queueSwitches({ isOffline: true });

    await sendResults();

    expect(screen.getByTestId('unsent-item')).toHaveTextContent(
      /Maple Foods.*Failed.*The connection dropped.*Retry/,
    );
  });

  test('keep the failure reason after a restart', async () => {
    const app = await launchWithTwoClosedInspections();
    app.server.queueSwitches({ refusal: 500 });
    await sendResults();

    await app.restart();
    await openTab('Sync');

    expect(screen.getByTestId('unsent-item')).toHaveTextContent(
      /Failed.*The server has a problem/,
    );
  });

  test('send only the chosen item on Retry', async () => {
    const app = await launchSyncedApp();
    await completeInspection('Maple Foods', ['MF012000001']);
    app.server.queueSwitches({ refusal: 500 });
    await sendResults();
    await completeInspection('Harbor Drug', ['HD110000001']);
    await openTab('Sync');

    await pressButton('Retry');
    await waitUntilIdle('Send results');

    expect(screen.getByTestId('unsent-item')).toHaveTextContent(
      /Harbor Drug.*Not sent/,
    );
  });

  test('include an inspection that was deleted after a send attempt', async () => {
    const app = await launchWithTwoClosedInspections({ role: 'lead' });
    app.server.queueSwitches({ isResponseDropped: true });
    await sendResults();
    await openTab('Home');
    await pressButton('Maple Foods');

    await pressButton('Delete');
    await confirmDialog('Delete inspection');
    await openTab('Sync');

    expect(screen.getByTestId('unsent-item')).toHaveTextContent(
      /Maple Foods.*Deleted here/,
    );
  });

  test('are kept for the next user when a 401 shows Login', async () => {
    const app = await launchWithTwoClosedInspections();
    app.server.revokeTokens();

    await pressButton('Send results');
    await screen.findByRole('alert', { name: /Your session has ended/ });
    await app.logIn('lead');

    expect(screen.getByLabelText('Unsent: 2')).toBeOnTheScreen();
  });
});

describe('connection state', () => {
  test('disables both buttons offline, with the note "No connection"', async () => {
    const app = await launchWithTwoClosedInspections();

    await app.setOnline(false);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getButton('Sync masters')).toBeDisabled();
    expect(getButton('Send results')).toBeDisabled();
  });

  test('enables the buttons and sends nothing when the connection returns', async () => {
    const app = await launchWithTwoClosedInspections();
    await app.setOnline(false);

    await app.setOnline(true);

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expect(getButton('Sync masters')).toBeEnabled();
    expect(getButton('Send results')).toBeEnabled();
    expect(screen.getAllByText('Not sent')).toHaveLength(2);
  });
});
