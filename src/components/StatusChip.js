import { StyleSheet, View } from 'react-native';
import { tones } from '../theme/palette';
import { radii, spacing } from '../theme/spacing';
import CompactText from './CompactText';
import Icon from './Icon';

export default function StatusChip({ label, tone, icon }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <CompactText
        variant="secondaryBold"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
