import { MAX_LABEL_LENGTH, MAX_SCANS_PER_INSPECTION } from '@tallybay/domain';
import { Platform, StyleSheet, TextInput } from 'react-native';

// These keyboard types bypass input methods, which would convert the keys.
const KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

// Android limits a single-line input to 5000 characters by default, and the
// text of a whole burst accumulates when every clear() is ignored.
const MAX_TEXT_LENGTH = MAX_SCANS_PER_INSPECTION * MAX_LABEL_LENGTH;

/** The hidden input for the `inputProps` of useKeyboardWedge. */
export default function KeyboardWedgeInput(inputProps) {
  return (
    <TextInput
      {...inputProps}
      accessibilityLabel="Bluetooth scanner input"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      disableKeyboardShortcuts
      importantForAutofill="no"
      keyboardType={KEYBOARD_TYPE}
      maxLength={MAX_TEXT_LENGTH}
      showSoftInputOnFocus={false}
      smartInsertDelete={false}
      spellCheck={false}
      submitBehavior="submit"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android doesn't focus a view whose size is 0.
  input: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
