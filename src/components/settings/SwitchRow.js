import { StyleSheet, Switch, View } from 'react-native';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Touchable from '../Touchable';

const TRACK_COLORS = { false: palette.inputBorder, true: palette.navy };

/** The whole row is the control, because a switch alone is too small for gloves. */
export default function SwitchRow({ label, description, value, onChange }) {
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyBold">{label}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={palette.card}
          trackColor={TRACK_COLORS}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
