import { fireEvent, screen } from '@testing-library/react-native';
import {
  closeInspection,
  pressButton,
  pressControl,
} from '../support/appSteps';
import {
  buildLabels,
  getScanLogRowQueries,
  getStoreCases,
  launchScanScreen,
  listScans,
} from '../support/scanSteps';

const MIXED_LABELS = [
  'MF008000001',
  'MF012000001',
  'MF012000001',
  'MF999000001',
  'MF110000001',
  '4901234567894',
];

async function launchScanLog(labels) {
  const app = await launchScanScreen({ labels });
  await pressButton('Scan log');
  return app;
}

// Includes the loaded rows that the virtualized list hasn't rendered.
function listSequenceNumbers() {
  const { data } = screen.getByTestId('scan-log-list').props;
  return data.map(scan => scan.sequenceNumber);
}

// Finds the option by label, because the rows are buttons with the same text.
async function selectFilter(filterLabel, optionLabel) {
  await pressControl('combobox', filterLabel);
  fireEvent.press(await screen.findByLabelText(optionLabel));
}

function pressSwipeAction(sequenceNumber) {
  fireEvent.press(getScanLogRowQueries(sequenceNumber).getByText('Delete'));
}

test('lists every scan with its result, newest first', async () => {
  await launchScanLog(MIXED_LABELS);

  const rows = screen.getAllByTestId(/^scan-log-row-/);
  [
    /No matching format.*4901234567894.*Unreadable/,
    /Store 110.*Wrong customer/,
    /Store 999.*Unknown store/,
    /012 Riverside.*Duplicate/,
    /012 Riverside.*OK/,
    /008 Station Front.*OK/,
  ].forEach((pattern, index) => expect(rows[index]).toHaveTextContent(pattern));
  expect(screen.getByText('6 scans, newest first')).toBeOnTheScreen();
});

test('filters by store', async () => {
  await launchScanLog(MIXED_LABELS);

  await selectFilter('Filter by store', '012 Riverside');

  expect(listSequenceNumbers()).toEqual([3, 2]);
});

test('filters by result', async () => {
  await launchScanLog(MIXED_LABELS);

  await selectFilter('Filter by result', 'OK');

  expect(listSequenceNumbers()).toEqual([2, 1]);
});

test('says so when no scan matches both filters', async () => {
  await launchScanLog(MIXED_LABELS);

  await selectFilter('Filter by store', '008 Station Front');
  await selectFilter('Filter by result', 'Duplicate');

  expect(screen.getByText('No matching scans')).toBeOnTheScreen();
});

test('lists every scan again when a filter is cleared', async () => {
  await launchScanLog(MIXED_LABELS);
  await selectFilter('Filter by result', 'OK');

  await selectFilter('Filter by result', 'All results');

  expect(listSequenceNumbers()).toHaveLength(6);
});

test('says so when the inspection has no scan', async () => {
  await launchScanLog([]);

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('loads 120 scans in pages of 50, each scan once', async () => {
  await launchScanLog(buildLabels('012', 120));
  const loadedCounts = [];

  for (let pageIndex = 0; pageIndex < 4; pageIndex++) {
    loadedCounts.push(listSequenceNumbers().length);
    fireEvent(screen.getByTestId('scan-log-list'), 'endReached');
  }

  expect(loadedCounts).toEqual([50, 100, 120, 120]);
  expect(listSequenceNumbers()).toEqual(
    Array.from({ length: 120 }, (_, index) => 120 - index),
  );
});

test('voids a scan with the swipe action and recounts its store', async () => {
  await launchScanLog(buildLabels('012', 3));

  pressSwipeAction(2);

  expect(getScanLogRowQueries(2).getByText('Void')).toBeOnTheScreen();
  expect(getScanLogRowQueries(2).queryByText('Delete')).toBeNull();
  await pressButton('Back');
  expect(getStoreCases('012')).toHaveTextContent('2');
});

test('voids a scan from its details, without a swipe', async () => {
  const app = await launchScanLog(buildLabels('012', 2));

  await pressButton(/MF012000001/);
  await pressButton('Delete scan');

  expect(listScans(app)).toMatchObject([{ void: 1 }, { void: 0 }]);
});

test('removes a voided scan from a list that is filtered by OK', async () => {
  await launchScanLog(buildLabels('012', 3));
  await selectFilter('Filter by result', 'OK');

  pressSwipeAction(2);

  expect(listSequenceNumbers()).toEqual([3, 1]);
  expect(screen.getByText('2 scans, newest first')).toBeOnTheScreen();
});

test('keeps the row and shows the failure when the void is not saved', async () => {
  const app = await launchScanLog(['MF012000001']);
  app.adapters.database.failWrite(1);

  pressSwipeAction(1);

  expect(screen.getByText(/could not read or save/)).toBeOnTheScreen();
  expect(getScanLogRowQueries(1).getByText('OK')).toBeOnTheScreen();
});

test('offers no way to void a scan of a closed inspection', async () => {
  await launchScanScreen({ labels: ['MF012000001'] });
  await closeInspection();
  await pressButton('Scan log');
  expect(screen.queryByText('Delete')).toBeNull();

  await pressButton(/MF012000001/);

  expect(screen.getByText('Bluetooth scanner')).toBeOnTheScreen();
  expect(screen.queryByText('Delete scan')).toBeNull();
});

test('offers a retry when the scans cannot be read', async () => {
  const app = await launchScanScreen({ labels: ['MF012000001'] });
  app.failNextQuery();
  await pressButton('Scan log');

  await pressButton('Try again');

  expect(listSequenceNumbers()).toEqual([1]);
});
