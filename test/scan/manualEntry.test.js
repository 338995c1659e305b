import { fireEvent, screen, within } from '@testing-library/react-native';
import { getButton, pressButton, scanByKeyboard } from '../support/appSteps';
import { buildMastersWithLabelPlan } from '../support/scanMasters';
import {
  getBannerTitle,
  getTotalCases,
  launchScanScreen,
  listScans,
} from '../support/scanSteps';

const PAGE_NAMES = ['Letters', 'Symbols', 'Digits'];

async function launchManualEntry(options) {
  const app = await launchScanScreen(options);
  await pressButton('Enter label manually');
  return app;
}

function pressKeys(...keyNames) {
  keyNames.forEach(keyName => fireEvent.press(screen.getByLabelText(keyName)));
}

function getEntryText() {
  return screen.getByTestId('manual-entry-text');
}

test('counts a typed label with source manual and closes the keypad', async () => {
  const app = await launchManualEntry();

  pressKeys('Letters', ...'MF', 'Digits', ...'012000001');
  await pressButton('Count case');

  expect(listScans(app)).toMatchObject([
    { raw: 'MF012000001', result: 'ok', source: 'manual' },
  ]);
  expect(getTotalCases()).toHaveTextContent('1');
});

test('shows the instruction instead of the result of the previous case', async () => {
  await launchManualEntry({ labels: ['MF012000001'] });

  expect(getBannerTitle()).toHaveTextContent('Type the label');
});

test('keeps the text of an unreadable entry for correction', async () => {
  await launchManualEntry();
  pressKeys('Letters', ...'MF', 'Digits', ...'0120000011');
  await pressButton('Count case');
  expect(getBannerTitle()).toHaveTextContent('Unreadable');

  pressKeys('Delete last character');
  await pressButton('Count case');

  expect(getTotalCases()).toHaveTextContent('1');
});

test('types every printable ASCII character except lower case', async () => {
  await launchManualEntry();
  const expectedCharacters = Array.from({ length: 95 }, (_, index) =>
    String.fromCharCode(32 + index),
  ).filter(character => !/[a-z]/.test(character));

  for (const pageName of PAGE_NAMES) {
    pressKeys(pageName);
    within(screen.getByTestId('label-keypad'))
      .getAllByRole('button')
      .filter(key => !PAGE_NAMES.includes(key.props.accessibilityLabel))
      .forEach(key => fireEvent.press(key));
  }

  expect([...getEntryText().props.children].sort()).toEqual(expectedCharacters);
});

test('hides the keypad on Android Back and keeps the typed text', async () => {
  const app = await launchManualEntry();
  pressKeys(...'512');

  await app.pressAndroidBack();
  expect(screen.queryByTestId('label-keypad')).toBeNull();

  await pressButton('Enter label manually');
  expect(getEntryText()).toHaveTextContent('512');
});

test('discards the typed text on Cancel', async () => {
  await launchManualEntry();
  pressKeys(...'512');

  await pressButton('Cancel');
  await pressButton('Enter label manually');

  expect(getButton('Count case')).toBeDisabled();
});

test('counts a scanner read while the keypad is open, without changing its text', async () => {
  const app = await launchManualEntry();
  pressKeys(...'512');

  await scanByKeyboard('MF012000001');

  expect(listScans(app)).toMatchObject([{ result: 'ok', source: 'bluetooth' }]);
  expect(getEntryText()).toHaveTextContent('512');
});

test('explains why an entry with an ignored prefix is not counted', async () => {
  await launchManualEntry({
    masters: buildMastersWithLabelPlan({ ignoredPrefixes: ['420'] }),
  });

  pressKeys(...'42012345');
  await pressButton('Count case');

  expect(screen.getByText(/Type the case barcode/)).toBeOnTheScreen();
});
