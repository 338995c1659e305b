import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { scanByKeyboard } from '../support/appSteps';
import { buildMastersWithStoreCount } from '../support/scanMasters';
import { launchScanScreen } from '../support/scanSteps';

const ROW_HEIGHT = 52;
const VIEWPORT = { width: 358, height: 5 * ROW_HEIGHT };

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

// A render of a row creates a new props object for its host view.
function listRowProps() {
  return screen.getAllByTestId(/^store-row-/).map(row => row.props);
}

beforeEach(() => setFontScale(1));

test.each([10, 400])(
  're-renders only the scanned and the previously highlighted row of %i stores',
  async storeCount => {
    await launchScanScreen({
      masters: buildMastersWithStoreCount(storeCount),
      labels: ['MF002000001'],
    });
    const previousRowProps = listRowProps();

    await scanByKeyboard('MF007000001');

    const renderedRowIds = listRowProps()
      .filter(props => !previousRowProps.includes(props))
      .map(props => props.testID);
    expect(previousRowProps.length).toBeGreaterThanOrEqual(10);
    expect(renderedRowIds).toEqual(['store-row-002', 'store-row-007']);
  },
);

test('highlights only the row of the last scanned store', async () => {
  await launchScanScreen({ labels: ['MF008000001', 'MF012000001'] });

  expect(screen.getByTestId('store-row-012')).toBeSelected();
  expect(screen.getByTestId('store-row-008')).not.toBeSelected();
});

test('centers the scanned row among 400 stores', async () => {
  await launchScanScreen({ masters: buildMastersWithStoreCount(400) });
  const table = screen.getByTestId('store-table');
  fireEvent(table, 'layout', { nativeEvent: { layout: VIEWPORT } });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

  await scanByKeyboard('MF350000001');

  // Two rows are visible above the 350th.
  expect(scrollTo).toHaveBeenLastCalledWith({
    y: 347 * ROW_HEIGHT,
    animated: false,
  });
});

test('increases the row height with the system font size', async () => {
  await launchScanScreen();

  await act(async () => setFontScale(1.25));

  expect(screen.getByTestId('store-row-012')).toHaveStyle({
    height: 1.25 * ROW_HEIGHT,
  });
});

test('explains a customer that has no stores', async () => {
  await launchScanScreen({ masters: buildMastersWithStoreCount(0) });

  expect(screen.getByText(/This customer has no stores/)).toBeOnTheScreen();
});
