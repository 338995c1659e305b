import { createFakeView } from './fakeView';

/** Creates the `DatePicker` adapter and its controls. */
export function createFakeDatePicker() {
  const { FakeView, getProps } = createFakeView('date-picker');
  return {
    DatePicker: FakeView,
    selectDate: localDate => getProps().onChange(localDate),
  };
}
