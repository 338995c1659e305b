import { fireEvent, screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  completeInspection,
  pressButton,
  sendResults,
} from '../support/appSteps';
import { setSystemClock } from '../support/systemClock';

async function launchDayAfterSending() {
  setSystemClock('2027-01-07T08:00');
  const app = await launchSyncedApp();
  await completeInspection('Maple Foods', ['MF012000001']);
  await sendResults();
  setSystemClock('2027-01-08T08:00');
  await app.restart();
  return app;
}

function insertInspectionCopies(app, copyCount) {
  const [row] = app.queryRows('SELECT * FROM inspections');
  const columnNames = Object.keys(row);
  const sql = `INSERT INTO inspections (${columnNames}) VALUES (${columnNames.map(() => '?')})`;
  for (let index = 0; index < copyCount; index += 1) {
    app.adapters.database.runSync(
      sql,
      Object.values({ ...row, id: `copy-${index}` }),
    );
  }
}

function getList() {
  return screen.getByTestId('earlier-inspections');
}

test('explains the empty list', async () => {
  await launchSyncedApp();

  await pressButton('Earlier inspections');

  expect(screen.getByText('No earlier inspections')).toBeOnTheScreen();
});

test('reprints the quantity list of an inspection sent on an earlier day', async () => {
  const app = await launchDayAfterSending();

  await pressButton('Earlier inspections');
  await pressButton('Jan 7, 2027');
  await pressButton('Quantity list');
  await pressButton('Print');

  expect(app.adapters.pdfExporter.printedDocuments).toMatchObject([
    { html: expect.stringContaining('Riverside') },
  ]);
});

test('appends the next page at the end of the list', async () => {
  const app = await launchDayAfterSending();
  insertInspectionCopies(app, 44);
  await pressButton('Earlier inspections');
  expect(getList().props.data).toHaveLength(30);

  fireEvent(getList(), 'endReached');

  const inspectionIds = getList().props.data.map(({ id }) => id);
  expect(new Set(inspectionIds).size).toBe(45);
});

test('loads the list on Try again after a failed query', async () => {
  const app = await launchDayAfterSending();
  app.failNextQuery();
  await pressButton('Earlier inspections');

  await pressButton('Try again');

  expect(screen.getByTestId('inspection-card')).toHaveTextContent(
    /Maple Foods.*Sent/,
  );
});
