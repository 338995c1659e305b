import { act, screen } from '@testing-library/react-native';
import { launchSyncedApp } from '../support/appDriver';
import {
  chooseCustomer,
  getButton,
  pressButton,
  pressControl,
  scanByKeyboard,
  startInspection,
  typeText,
} from '../support/appSteps';
import { buildCustomer } from '../support/masterBuilders';
import { listInspections } from '../support/scanSteps';
import { setSystemClock } from '../support/systemClock';

const MEMO_LABEL = 'Memo (optional)';

async function openStartScreen(options) {
  const app = await launchSyncedApp(options);
  await pressButton('New inspection');
  return app;
}

function queryStartHeader() {
  return screen.queryByRole('header', { name: 'Start inspection' });
}

beforeEach(() => setSystemClock('2027-01-07T08:00'));

describe('customer list', () => {
  test.each(['harb', 'HD'])(
    'filters by the search text "%s"',
    async searchText => {
      await openStartScreen();
      await pressControl('combobox', 'Customer');

      await typeText('Search', searchText);

      expect(screen.getByText('Harbor Drug (HD)')).toBeOnTheScreen();
      expect(screen.queryByText('Maple Foods (MF)')).not.toBeOnTheScreen();
    },
  );

  test('omits inactive customers', async () => {
    const customers = [
      buildCustomer(),
      buildCustomer({ code: 'HD', name: 'Harbor Drug', active: false }),
    ];
    await openStartScreen({ masters: { customers } });

    await pressControl('combobox', 'Customer');

    expect(getButton('Maple Foods (MF)')).toBeOnTheScreen();
    expect(screen.queryByText('Harbor Drug (HD)')).not.toBeOnTheScreen();
  });

  test('preselects the only customer', async () => {
    await openStartScreen({ masters: { customers: [buildCustomer()] } });

    expect(
      screen.getByRole('combobox', { name: 'Customer' }),
    ).toHaveAccessibilityValue({ text: 'Maple Foods (MF)' });
  });

  test('links to Sync when there is no customer', async () => {
    await openStartScreen({ masters: {} });

    await pressButton(/No customers yet/);

    expect(screen.getByRole('header', { name: 'Sync' })).toBeOnTheScreen();
  });
});

describe('Start scanning', () => {
  test('creates an open inspection for today with the memo', async () => {
    const app = await launchSyncedApp();

    await startInspection('Maple Foods', { memo: 'Truck 4, chilled' });

    expect(listInspections(app)).toMatchObject([
      { state: 'open', ship_date: '2027-01-07', memo: 'Truck 4, chilled' },
    ]);
  });

  test('uses the date chosen in the picker', async () => {
    const app = await openStartScreen();
    await chooseCustomer('Maple Foods');
    await pressButton('Shipping date');
    act(() => app.datePicker.selectDate('2027-01-09'));

    await pressButton('Start scanning');

    expect(listInspections(app)).toMatchObject([{ ship_date: '2027-01-09' }]);
  });

  test('requires a customer', async () => {
    const app = await openStartScreen();

    await pressButton('Start scanning');

    expect(
      screen.getByRole('alert', { name: 'Choose a customer to start' }),
    ).toBeOnTheScreen();
    expect(listInspections(app)).toEqual([]);
  });

  test('offers the open inspection of the customer instead of a second one', async () => {
    const app = await launchSyncedApp();
    await startInspection('Maple Foods');
    await scanByKeyboard('MF012000001');
    await pressButton('Back');
    await pressButton('New inspection');
    await chooseCustomer('Maple Foods');

    await pressButton('Start scanning');
    await pressButton('Go to inspection');

    expect(await screen.findByTestId('total-cases')).toHaveTextContent('1');
    expect(listInspections(app)).toHaveLength(1);
  });

  test('shows a failed write and keeps the memo', async () => {
    const app = await openStartScreen();
    await chooseCustomer('Maple Foods');
    await typeText(MEMO_LABEL, 'Truck 4');
    app.adapters.database.failWrite(1);

    await pressButton('Start scanning');

    expect(await screen.findByText(/could not read or save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(MEMO_LABEL)).toHaveDisplayValue('Truck 4');
  });
});

describe('Android Back', () => {
  test('leaves at once when the memo is empty', async () => {
    const app = await openStartScreen();

    await app.pressAndroidBack();

    expect(queryStartHeader()).not.toBeOnTheScreen();
  });

  test('keeps a typed memo on Keep editing', async () => {
    const app = await openStartScreen();
    await typeText(MEMO_LABEL, 'Truck 4');

    await app.pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText(MEMO_LABEL)).toHaveDisplayValue('Truck 4');
  });

  test('leaves a typed memo on Discard', async () => {
    const app = await openStartScreen();
    await typeText(MEMO_LABEL, 'Truck 4');

    await app.pressAndroidBack();
    await pressButton('Discard');

    expect(queryStartHeader()).not.toBeOnTheScreen();
  });

  test('closes an open dialog and stays on the screen', async () => {
    const app = await openStartScreen();
    await typeText(MEMO_LABEL, 'Truck 4');
    await pressButton('Cancel');
    expect(screen.getByTestId('dialog')).toBeOnTheScreen();

    await app.pressAndroidBack();

    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
    expect(queryStartHeader()).toBeOnTheScreen();
  });
});
