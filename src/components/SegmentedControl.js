import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SegmentedControl({
  options,
  value,
  disabled,
  onChange,
}) {
  return (
    <View
      accessibilityRole="radiogroup"
      style={[surfaces.card, styles.control]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="bodyBold"
              color={isSelected ? palette.inverseText : palette.text}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    borderRadius: radii.pill,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.xs,
  },
  selectedSegment: { backgroundColor: palette.navy },
  label: { textAlign: 'center' },
});
