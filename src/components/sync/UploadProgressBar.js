import { StyleSheet, View } from 'react-native';
import { palette, tones } from '../../theme/palette';
import { radii } from '../../theme/spacing';

export default function UploadProgressBar({ label, percentage }) {
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: palette.border,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: { backgroundColor: tones.blue.foreground, height: 8 },
});
