import { StyleSheet } from 'react-native';
import { palette, tones } from '../theme/palette';
import { CONTROL_HEIGHT, spacing } from '../theme/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Replaces the library's row, whose fixed height clips long or enlarged text. */
export default function DropdownOption({ item, isSelected, onPress }) {
  return (
    <Touchable
      accessibilityLabel={item.label}
      aria-selected={isSelected}
      onPress={() => onPress(item)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <AppText variant={isSelected ? 'bodyBold' : 'body'} style={styles.label}>
        {item.label}
      </AppText>
      {isSelected && <Icon name="check" color={tones.blue.foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderBottomColor: palette.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    padding: spacing.lg,
  },
  selected: { backgroundColor: tones.blue.background },
  label: { flex: 1 },
});
