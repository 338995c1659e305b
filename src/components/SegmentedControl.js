import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';
import { radii, spacing } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import CompactText from './CompactText';
import Touchable from './Touchable';

export default function SegmentedControl({ options, value, onChange }) {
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
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <CompactText
              variant="bodyBold"
              color={isSelected ? palette.inverseText : palette.text}
              style={styles.label}
            >
              {option.label}
            </CompactText>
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
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: '44%',
    padding: spacing.xs,
  },
  selectedSegment: { backgroundColor: palette.navy },
  label: { textAlign: 'center' },
});
