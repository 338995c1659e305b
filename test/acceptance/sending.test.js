import { screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  completeInspection,
  openTab,
  pressButton,
  sendResults,
} from '../support/appSteps';

function listLocalStates(app) {
  return app.queryRows('SELECT state FROM inspections').map(row => row.state);
}

test('check 9: Send results marks two closed inspections as sent and clears the unsent count', async () => {
  const app = await launchSyncedApp();
  await completeInspection('Maple Foods', ['MF012000001', 'MF013000002']);
  await completeInspection('Harbor Drug', ['HD110000001']);
  expect(screen.getByLabelText('Unsent: 2')).toBeOnTheScreen();

  await sendResults();
  await openTab('Home');

  expect(screen.getAllByText('Sent')).toHaveLength(2);
  expect(screen.getByLabelText('Unsent: 0')).toBeOnTheScreen();
  expect(listLocalStates(app)).toEqual(['sent', 'sent']);
  expect(app.server.listInspections()).toMatchObject([
    { totalCases: 2 },
    { totalCases: 1 },
  ]);
});

test('check 10: Retry after the network drops mid-upload leaves one inspection on the server', async () => {
  const app = await launchSyncedApp();
  await completeInspection('Maple Foods', ['MF012000001', 'MF013000002']);
  app.server.setSwitches({ isResponseDropped: true });
  await sendResults();
  await app.setOnline(false);
  expect(listLocalStates(app)).toEqual(['closed']);
  expect(app.server.listInspections()).toHaveLength(1);

  await app.setOnline(true);
  await pressButton('Retry');

  expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
  expect(listLocalStates(app)).toEqual(['sent']);
  expect(app.server.listInspections()).toMatchObject([{ totalCases: 2 }]);
});
