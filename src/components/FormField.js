import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import ErrorMessage from './ErrorMessage';

export default function FormField({ label, hint, errorMessage, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="secondary">{label}</AppText>
      {children}
      <ErrorMessage message={errorMessage} />
      {hint && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
