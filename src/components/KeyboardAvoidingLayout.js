import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Its parent must start at the top of the window, from which the keyboard is measured. */
export default function KeyboardAvoidingLayout({ children }) {
  // An edge-to-edge Android window doesn't resize, so it needs padding as iOS does.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layout}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
