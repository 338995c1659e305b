import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';

export default function ScreenLayout({ children }) {
  return <View style={styles.screen}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.page, flex: 1 },
});
