import { StyleSheet } from 'react-native';
import { palette, tones } from '../../theme/palette';
import { TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { surfaces } from '../../theme/surfaces';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function ReasonChoice({ label, isSelected, onSelect }) {
  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[surfaces.input, styles.choice, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={isSelected ? palette.navy : palette.slate}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: TOUCH_TARGET_SIZE },
  selected: {
    backgroundColor: tones.blue.background,
    borderColor: palette.navy,
  },
  label: { flex: 1 },
});
