import { act, screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  closeInspection,
  completeInspection,
  confirmDialog,
  openTab,
  pressButton,
  queryButton,
  scanByKeyboard,
  sendResults,
  startInspection,
  typeText,
} from '../support/appSteps';
import {
  buildLabels,
  getStoreCases,
  getTotalCases,
  launchScanScreen,
  listInspections,
} from '../support/scanSteps';

async function launchOpenSummary(labels) {
  const app = await launchScanScreen({ labels });
  await pressButton('Finish');
  return app;
}

async function launchLeadWithClosedInspection() {
  const app = await launchSyncedApp({ role: 'lead' });
  await completeInspection('Maple Foods', ['MF012000001']);
  return app;
}

async function openInspectionCard(stateTitle) {
  await openTab('Home');
  await pressButton(stateTitle);
}

describe('an open inspection', () => {
  test('shows the totals of scanned stores and the unknown-label count', async () => {
    await launchOpenSummary([
      ...buildLabels('012', 3),
      'MF008000001',
      'MF999000001',
      'torn',
    ]);

    for (const metric of ['Cases: 4', 'Stores: 2', 'Unknown labels: 2']) {
      expect(screen.getByLabelText(metric)).toBeOnTheScreen();
    }
    expect(getStoreCases('008')).toHaveTextContent('1');
    expect(getStoreCases('012')).toHaveTextContent('3');
    expect(screen.queryByTestId('store-row-013')).toBeNull();
  });

  test('saves a changed shipping date and notes', async () => {
    const app = await launchOpenSummary([]);

    await pressButton('Edit date and notes');
    await pressButton(/Shipping date/);
    await act(async () => app.datePicker.selectDate('2030-03-04'));
    await typeText('Notes', 'Truck 4, chilled');
    await pressButton('Save');

    expect(screen.getByText('Mar 4, 2030')).toBeOnTheScreen();
    expect(screen.getByText('Truck 4, chilled')).toBeOnTheScreen();
    expect(listInspections(app)).toMatchObject([
      { ship_date: '2030-03-04', memo: 'Truck 4, chilled' },
    ]);
  });

  test('asks before discarding typed notes', async () => {
    await launchOpenSummary([]);
    await pressButton('Edit date and notes');
    await typeText('Notes', 'Truck 4');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Truck 4')).toBeOnTheScreen();
  });

  test('keeps typed notes and shows the failure when they are not saved', async () => {
    const app = await launchOpenSummary([]);
    await pressButton('Edit date and notes');
    await typeText('Notes', 'Truck 4');
    app.adapters.database.failWrite(1);

    await pressButton('Save');

    expect(screen.getByText(/could not read or save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Truck 4')).toBeOnTheScreen();
  });

  test('stays open when the confirmation of Close is cancelled', async () => {
    const app = await launchOpenSummary(['MF012000001']);

    await pressButton('Close inspection');
    await pressButton('Cancel');

    expect(listInspections(app)).toMatchObject([{ state: 'open' }]);
  });

  test('offers Discard instead of Close when no case is counted', async () => {
    const app = await launchOpenSummary(['MF999000001']);
    expect(queryButton('Close inspection')).toBeNull();

    await pressButton('Discard');
    await confirmDialog('Discard inspection');

    expect(queryButton('New inspection')).toBeOnTheScreen();
    expect(listInspections(app)).toEqual([]);
  });

  test('does not offer Discard when a case is counted', async () => {
    await launchOpenSummary(['MF012000001']);

    expect(queryButton('Close inspection')).toBeEnabled();
    expect(queryButton('Discard')).toBeNull();
  });

  test('offers a retry when the summary cannot be read', async () => {
    const app = await launchScanScreen({ labels: ['MF012000001'] });
    app.failNextQuery();
    await pressButton('Finish');

    await pressButton('Try again');

    expect(screen.getByLabelText('Cases: 1')).toBeOnTheScreen();
  });
});

describe('a closed inspection', () => {
  test('leads back to Home instead of Scan', async () => {
    const app = await launchScanScreen({ labels: ['MF012000001'] });
    await closeInspection();

    await app.pressAndroidBack();

    expect(queryButton('New inspection')).toBeOnTheScreen();
  });

  test('continues on Scan after a lead reopens it', async () => {
    await launchLeadWithClosedInspection();
    await openInspectionCard('Closed');

    await pressButton('Reopen');
    await scanByKeyboard('MF012000002');

    expect(getTotalCases()).toHaveTextContent('2');
  });

  test("offers the customer's open inspection instead of reopening", async () => {
    await launchLeadWithClosedInspection();
    await startInspection('Maple Foods');
    await pressButton('Back');
    await openInspectionCard('Closed');

    await pressButton('Reopen');
    await pressButton('Go to inspection');

    expect(getTotalCases()).toHaveTextContent('0');
  });

  test('is deleted by a lead after a confirmation', async () => {
    const app = await launchLeadWithClosedInspection();
    await openInspectionCard('Closed');

    await pressButton('Delete');
    await confirmDialog('Delete inspection');

    expect(queryButton('New inspection')).toBeOnTheScreen();
    expect(listInspections(app)).toEqual([]);
  });

  test('cannot be edited or deleted by an operator', async () => {
    await launchScanScreen({ labels: ['MF012000001'] });

    await closeInspection();

    expect(queryButton('Edit date and notes')).toBeNull();
    expect(queryButton('Delete')).toBeNull();
  });

  test('cannot be reopened or deleted while it is being sent', async () => {
    const app = await launchLeadWithClosedInspection();
    const resumeServer = app.pauseServer();
    await openTab('Sync');
    await pressButton('Send results');

    await openInspectionCard('Closed');

    expect(queryButton('Reopen')).toBeDisabled();
    expect(queryButton('Delete')).toBeDisabled();
    resumeServer();
    await screen.findByText('Sent');
  });
});

test('a sent inspection is read-only for a lead', async () => {
  await launchLeadWithClosedInspection();
  await sendResults();

  await openInspectionCard('Sent');

  expect(queryButton('Quantity list')).toBeEnabled();
  for (const name of ['Reopen', 'Delete', 'Edit date and notes']) {
    expect(queryButton(name)).toBeNull();
  }
});
