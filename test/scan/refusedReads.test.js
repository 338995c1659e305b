import { screen } from '@testing-library/react-native';
import { pressButton, pressButtons, pressControl } from '../support/appSteps';
import { getFocusedInput, scanIntoFocusedInput } from '../support/inputFocus';
import { launchScanScreen, listScans } from '../support/scanSteps';

test.each([
  ['Scan log', ['Scan log']],
  ['Summary', ['Finish']],
  ['Quantity list', ['Finish', 'Quantity list']],
  ['Home', ['Back']],
  ['Sync', ['Back', 'Sync']],
])('refuses a read on %s with the error tone', async (_, buttonNames) => {
  const app = await launchScanScreen();
  await pressButtons(...buttonNames);

  await scanIntoFocusedInput('MF012000001');

  expect(app.adapters.scanFeedback.tones).toEqual(['error']);
  expect(screen.getByText(/^Not counted/)).toBeOnTheScreen();
  expect(listScans(app)).toEqual([]);
});

test('hides the refusal message on the return to Scan', async () => {
  await launchScanScreen();
  await pressButton('Scan log');
  await scanIntoFocusedInput('MF012000001');

  await pressButton('Back');

  expect(screen.queryByText(/^Not counted/)).toBeNull();
});

test.each([
  ['Start inspection', ['Back', 'New inspection']],
  ['a dialog', ['Finish', 'Edit date and notes']],
])('releases the focus for the fields of %s', async (_, buttonNames) => {
  await launchScanScreen();

  await pressButtons(...buttonNames);

  expect(getFocusedInput()).toBeNull();
});

test("releases the focus for the scan log's store search", async () => {
  await launchScanScreen();
  await pressButton('Scan log');

  await pressControl('combobox', 'Filter by store');

  expect(getFocusedInput()).toBeNull();
});
