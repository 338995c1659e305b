import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../theme/palette';

export default function StatusBarBackground() {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{ backgroundColor: palette.navy, height: insets.top }}
      testID="status-bar-background"
    />
  );
}
