import { screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  completeInspection,
  getButton,
  logOut,
  pressButton,
  queryButton,
} from '../support/appSteps';

test("check 8: a closed inspection prints offline in the customer's per-store layout", async () => {
  const app = await launchSyncedApp();
  await completeInspection('Maple Foods', ['MF008000001', 'MF012000001']);
  await app.setOnline(false);

  await pressButton(/Maple Foods/);
  await pressButton('Quantity list');
  await pressButton('Print');

  const { printedDocuments } = app.adapters.pdfExporter;
  expect(printedDocuments).toMatchObject([{ paper: 'A4' }]);
  expect(printedDocuments[0].html).toMatch(
    /Page 1 of 2.*Station Front.*Page 2 of 2.*Riverside/s,
  );
});

test('check 12: Reopen is offered to a lead and not to an operator', async () => {
  const app = await launchSyncedApp({ role: 'operator' });
  await completeInspection('Maple Foods', ['MF012000001']);
  await pressButton(/Maple Foods/);
  expect(screen.getByLabelText('Cases: 1')).toBeOnTheScreen();
  expect(queryButton('Reopen')).toBeNull();

  await pressButton('Done');
  await logOut();
  await app.logIn('lead');
  await pressButton(/Maple Foods/);
  expect(getButton('Reopen')).toBeEnabled();
});
