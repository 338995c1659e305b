import { SYMBOLOGIES } from '@tallybay/domain';
import { screen } from '@testing-library/react-native';
import { tones } from '../../src/theme/palette';
import {
  closeInspection,
  confirmDialog,
  getButton,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  scanByKeyboard,
  sendResults,
  syncMasters,
  typeText,
} from '../support/appSteps';
import { buildMasters } from '../support/masterBuilders';
import {
  buildCountPlan,
  buildMastersWithCountPlan,
  buildMastersWithLabelPlan,
  readPlannedLabels,
} from '../support/scanMasters';
import {
  buildLabels,
  getBanner,
  getBannerTitle,
  getStoreCases,
  getTotalCases,
  launchScanScreen,
  listScans,
} from '../support/scanSteps';
import { setSystemClock } from '../support/systemClock';

function launchWithCountPlan(casesByStoreCode, labels) {
  return launchScanScreen({
    masters: buildMastersWithCountPlan(casesByStoreCode),
    labels,
  });
}

async function syncPlanAndReturnToScan(app, shippingPlan) {
  app.server.saveRecord('shippingPlans', shippingPlan);
  await pressButton('Back');
  await syncMasters();
  await openTab('Home');
  await pressButton(/Maple Foods/);
}

beforeEach(() => setSystemClock('2027-01-07T08:00'));

describe('a plan of counts', () => {
  test('shows scanned against planned cases, also for a store with no scan', async () => {
    await launchWithCountPlan({ '008': 5, '012': 2 }, ['MF012000001']);

    expect(getStoreCases('008')).toHaveTextContent('0 / 5');
    expect(getStoreCases('012')).toHaveTextContent('1 / 2');
    expect(getTotalCases()).toHaveTextContent('1 / 7');
  });

  test('marks only complete stores', async () => {
    await launchWithCountPlan({ '008': 5, '012': 2 }, buildLabels('012', 2));

    expect(screen.getByLabelText(/complete$/)).toHaveAccessibleName(
      '012 Riverside, 2 of 2 cases, complete',
    );
  });

  test('counts a case over the plan with its own banner color and tone', async () => {
    const app = await launchWithCountPlan({ '012': 1 }, buildLabels('012', 2));

    expect(getStoreCases('012')).toHaveTextContent('2 / 1');
    expect(getBannerTitle()).toHaveTextContent('Over the plan');
    expect(getBanner()).toHaveStyle({ backgroundColor: tones.blue.foreground });
    expect(app.adapters.scanFeedback.tones).toEqual(['ok', 'warning']);
  });

  test('shows a surplus that makes the total equal the plan', async () => {
    await launchWithCountPlan({ '008': 1, '012': 1 }, buildLabels('012', 2));

    expect(getTotalCases()).toHaveTextContent('2 / 2');
    expect(screen.getByText('1 over')).toBeOnTheScreen();
    expect(screen.getByTestId('store-row-012')).toHaveAccessibleName(
      /over the plan$/,
    );
  });

  test('lists each store that is short or over on Summary', async () => {
    await launchWithCountPlan({ '008': 2, '012': 1, '013': 1 }, [
      ...buildLabels('012', 2),
      'MF013000001',
    ]);

    await pressButton('Finish');

    expect(
      screen.getByText('2 cases missing, 1 case over the plan'),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('store-difference-008')).toHaveTextContent(
      '2 cases missing from the plan',
    );
    expect(screen.getByTestId('store-difference-012')).toHaveTextContent(
      '1 case over the plan',
    );
    expect(screen.queryByTestId('store-difference-013')).toBeNull();
  });

  test('closes without a reason when every store matches', async () => {
    await launchWithCountPlan({ '012': 1 }, ['MF012000001']);

    await closeInspection();

    expect(screen.getByText('Every store matches the plan')).toBeOnTheScreen();
  });

  test('requires a reason to close with a difference', async () => {
    await launchWithCountPlan({ '012': 2 }, ['MF012000001']);
    await pressButton('Finish');

    await pressButton('Close inspection');

    expect(getButton('Close inspection')).toBeDisabled();
  });

  test('sends a one-tap reason with the inspection', async () => {
    const app = await launchWithCountPlan({ '012': 2 }, ['MF012000001']);
    await pressButtons('Finish', 'Close inspection');

    await pressControl('radio', 'Counted on another terminal');
    await confirmDialog('Close inspection');
    await pressButton('Done');
    await sendResults();

    expect(app.server.listInspections()).toMatchObject([
      { differenceReason: 'Counted on another terminal' },
    ]);
  });

  test('closes with a typed reason and shows it', async () => {
    await launchWithCountPlan({ '012': 2 }, ['MF012000001']);
    await pressButton('Finish');
    await pressButton('Close inspection');

    await pressControl('radio', 'Other reason');
    await typeText('Reason', 'Crushed by the forklift');
    await confirmDialog('Close inspection');

    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(screen.getByText('Crushed by the forklift')).toBeOnTheScreen();
  });

  test.each([
    ['arrives', buildMasters],
    ['is replaced', () => buildMastersWithCountPlan({ '012': 2, '013': 9 })],
  ])(
    'changes the planned figures and no scan when it %s during an inspection',
    async (_, createMasters) => {
      const masters = createMasters();
      const app = await launchScanScreen({
        masters,
        labels: [...buildLabels('012', 2), 'MF999000001'],
      });
      const previousScans = listScans(app);
      const plan = buildCountPlan(masters, { '008': 4, '012': 3 });

      await syncPlanAndReturnToScan(app, {
        ...plan,
        id: masters.shippingPlans[0]?.id ?? plan.id,
      });

      expect(getStoreCases('012')).toHaveTextContent('2 / 3');
      expect(getTotalCases()).toHaveTextContent('2 / 7');
      expect(listScans(app)).toEqual(previousScans);
    },
  );
});

describe('a plan of labels, for a customer with no label format', () => {
  const plannedLabels = readPlannedLabels().map(line => line.label);

  test.each([
    ['camera', ''],
    ['camera', ']C1'],
    ['keyboard', ''],
    ['keyboard', ']C1'],
  ])(
    'counts five SSCCs by %s with identifier "%s" and names the sixth',
    async (reader, identifier) => {
      const app = await launchScanScreen({
        masters: buildMastersWithLabelPlan(),
      });
      const scanText = reader === 'camera' ? app.scanByCamera : scanByKeyboard;

      for (const label of plannedLabels.slice(0, 5)) {
        await scanText(`${identifier}00${label}`);
      }

      expect(getStoreCases('0008')).toHaveTextContent('2 / 2');
      expect(getStoreCases('0012')).toHaveTextContent('3 / 3');
      expect(getStoreCases('0021')).toHaveTextContent('0 / 1');
      await pressButton('Finish');
      expect(screen.getByText(/^\d{18}$/)).toHaveTextContent(plannedLabels[5]);
    },
  );

  test('enables every symbology in the camera', async () => {
    const app = await launchScanScreen({
      masters: buildMastersWithLabelPlan(),
    });

    expect(app.camera.getProps().symbologies).toEqual(SYMBOLOGIES);
  });

  test("gives one case and one OK tone for a label's three barcodes", async () => {
    const app = await launchScanScreen({
      masters: buildMastersWithLabelPlan({ ignoredPrefixes: ['420', '91'] }),
      labels: ['42012345', '910012', `00${plannedLabels[2]}`],
    });

    expect(listScans(app)).toMatchObject([{ result: 'ok' }]);
    expect(app.adapters.scanFeedback.tones).toEqual(['ok']);
  });

  test('lists the missing labels that Summary omits under Plan differences', async () => {
    const lines = plannedLabels.map(label => ({ storeCode: '0012', label }));
    await launchScanScreen({ masters: buildMastersWithLabelPlan({ lines }) });
    await pressButton('Finish');
    expect(screen.getByText('and 3 more')).toBeOnTheScreen();

    await pressButton('6 cases missing from the plan');

    for (const label of plannedLabels) {
      expect(screen.getByText(label)).toBeOnTheScreen();
    }
  });
});
