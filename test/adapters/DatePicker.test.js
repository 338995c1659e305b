import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../src/adapters/DatePicker';
import AndroidDateDialog from '../../src/adapters/datePickers/AndroidDateDialog';
import IosDateSheet from '../../src/adapters/datePickers/IosDateSheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = '2027-01-07';
const SELECTED_DATE = new Date(2027, 0, 9, 23, 50);

function renderPicker(Picker) {
  const onChange = jest.fn();
  render(<Picker value={INITIAL_VALUE} onChange={onChange} />);
  return onChange;
}

beforeEach(() => jest.clearAllMocks());

test("opens the platform's picker on the local date", () => {
  renderPicker(DatePicker);
  const nativePicker = Platform.select({
    ios: DateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  expect(nativePicker.mock.lastCall[0]).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 7, 12),
  });
});

describe('Android dialog', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('reports the selected local date', () => {
    const onChange = renderPicker(AndroidDateDialog);
    getDialogOptions().onValueChange({}, SELECTED_DATE);
    expect(onChange.mock.calls).toEqual([['2027-01-09']]);
  });

  test('reports the unchanged value on dismissal', () => {
    const onChange = renderPicker(AndroidDateDialog);
    getDialogOptions().onDismiss();
    expect(onChange.mock.calls).toEqual([[INITIAL_VALUE]]);
  });

  test('does not open again when onChange changes', () => {
    renderPicker(AndroidDateDialog);
    screen.rerender(
      <AndroidDateDialog value={INITIAL_VALUE} onChange={() => {}} />,
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes on unmount', () => {
    renderPicker(AndroidDateDialog);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS sheet', () => {
  test.each([
    ['Done', '2027-01-09'],
    ['Cancel', INITIAL_VALUE],
  ])('%s after a selection reports %s', (name, expectedValue) => {
    const onChange = renderPicker(IosDateSheet);
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE));
    fireEvent.press(screen.getByRole('button', { name }));
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });
});
