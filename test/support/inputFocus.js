import { act } from '@testing-library/react-native';
import { TextInput } from 'react-native';

// Models native focus, which React Native's Jest preset doesn't.
let focusedInput;

beforeEach(() => {
  focusedInput = null;
  jest.spyOn(TextInput.prototype, 'focus').mockImplementation(function () {
    assignFocus(this);
  });
  jest.spyOn(TextInput.prototype, 'blur').mockImplementation(function () {
    if (focusedInput === this) {
      removeFocus();
    }
  });
});

function assignFocus(input) {
  focusedInput = input;
  input.props.onFocus?.();
}

export function removeFocus() {
  const { onBlur } = focusedInput.props;
  focusedInput = null;
  onBlur?.();
}

/** Returns the TextInput that the platform would send hardware keys to, or null. */
export function getFocusedInput() {
  return focusedInput;
}

export async function scanIntoFocusedInput(text) {
  await act(async () => {
    focusedInput.props.onChangeText(text);
    focusedInput.props.onSubmitEditing({ nativeEvent: { text } });
  });
}
