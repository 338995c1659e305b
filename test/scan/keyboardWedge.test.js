import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { pressButton, scanByKeyboard } from '../support/appSteps';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import {
  getFocusedInput,
  removeFocus,
  scanIntoFocusedInput,
} from '../support/inputFocus';
import {
  buildLabels,
  getBannerTitle,
  getTotalCases,
  launchScanScreen,
  listScans,
} from '../support/scanSteps';

const SCAN_INPUT_ID = 'keyboard-wedge-input';

function typeWithoutTerminator(text) {
  fireEvent.changeText(screen.getByTestId(SCAN_INPUT_ID), text);
}

test('counts 2 cases when an ignored clear leaves the first label in the input', async () => {
  const app = await launchScanScreen({ customerName: 'Harbor Drug' });

  await scanByKeyboard('HD110000001');
  await scanByKeyboard('HD110000001HD110000002');

  expect(getTotalCases()).toHaveTextContent('2');
  expect(app.adapters.scanFeedback.tones).toEqual(['ok', 'ok']);
});

test('counts a burst of 200 labels in order, with no render or clear between them', async () => {
  const app = await launchScanScreen();
  const labels = buildLabels('012', 200);
  const { onChangeText, onSubmitEditing } = getFocusedInput().props;

  await act(async () => {
    let text = '';
    for (const label of labels) {
      for (const character of label) {
        text += character;
        onChangeText(text);
      }
      onSubmitEditing({ nativeEvent: { text } });
    }
  });

  expect(getTotalCases()).toHaveTextContent('200');
  expect(listScans(app).map(scan => scan.raw)).toEqual(labels);
});

test('reports an immediate second read of a label as a duplicate', async () => {
  await launchScanScreen({ labels: ['MF012000001', 'MF012000001'] });

  expect(getBannerTitle()).toHaveTextContent('Duplicate');
});

test('counts a read with no terminator after 500 ms', async () => {
  await launchScanScreen();
  installFakeTimers();

  typeWithoutTerminator('MF012000001');
  await advanceTime(500);

  expect(getTotalCases()).toHaveTextContent('1');
});

test('counts a read whose Tab moves the focus, and takes the focus back', async () => {
  await launchScanScreen();

  typeWithoutTerminator('MF012000001');
  await act(async () => removeFocus());

  expect(getTotalCases()).toHaveTextContent('1');
  expect(getFocusedInput().props.testID).toBe(SCAN_INPUT_ID);
});

test.each(['Finish', 'Back'])(
  'records a read that is waiting for its timeout when %s is pressed',
  async buttonName => {
    const app = await launchScanScreen();
    installFakeTimers();

    typeWithoutTerminator('MF012000001');
    await pressButton(buttonName);

    expect(listScans(app)).toMatchObject([{ result: 'ok' }]);
  },
);

test('does not join a partial read with the first read after a return to Scan', async () => {
  const app = await launchScanScreen();
  typeWithoutTerminator('MF013');
  await pressButton('Scan log');
  await pressButton('Back');

  await scanIntoFocusedInput('MF013MF012000001');

  expect(listScans(app)).toMatchObject([
    { raw: 'MF013', result: 'unreadable' },
    { raw: 'MF012000001', result: 'ok' },
  ]);
});

test('counts a read after a return from the scan log, with no touch', async () => {
  const app = await launchScanScreen({ labels: ['MF012000001'] });
  await pressButton('Scan log');
  await pressButton('Back');

  await scanIntoFocusedInput('MF012000002');

  expect(getTotalCases()).toHaveTextContent('2');
  expect(listScans(app)).toMatchObject([{ void: 0 }, { void: 0 }]);
});

test('counts a read after a return from the background, with no touch', async () => {
  const app = await launchScanScreen();
  await app.setAppState('background');
  await app.setAppState('active');

  await scanIntoFocusedInput('MF012000001');

  expect(getTotalCases()).toHaveTextContent('1');
});

test('shows that the input has no focus until a retry succeeds', async () => {
  await launchScanScreen();
  installFakeTimers();
  TextInput.prototype.focus.mockImplementationOnce(() => {});

  await act(async () => removeFocus());
  expect(screen.getByText('Not ready for scanner')).toBeOnTheScreen();

  await advanceTime(400);
  expect(screen.getByText('Ready for scanner')).toBeOnTheScreen();
});
