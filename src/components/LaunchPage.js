import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';
import Logo from './Logo';

/** Matches the native launch screen, so that startup shows no flash. */
export default function LaunchPage() {
  return (
    <View
      accessible
      aria-busy
      accessibilityLabel="Starting Tallybay"
      style={styles.page}
    >
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    backgroundColor: palette.navy,
    flex: 1,
    justifyContent: 'center',
  },
});
