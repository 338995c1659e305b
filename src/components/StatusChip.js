import { StyleSheet, View } from 'react-native';
import { tones } from '../theme/palette';
import { radii, spacing } from '../theme/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';
import AppText from './AppText';
import Icon from './Icon';

export default function StatusChip({ label, tone, icon }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="secondaryBold"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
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
