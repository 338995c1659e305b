import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';
import { spacing } from '../theme/spacing';
import AppText from './AppText';

export default function LoadingState({ label }) {
  return (
    <View
      accessible
      aria-busy
      accessibilityLabel={label}
      style={styles.container}
    >
      <ActivityIndicator size="large" color={palette.navy} />
      <AppText color={palette.secondaryText}>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    padding: spacing.xl,
  },
});
