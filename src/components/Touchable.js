import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';

export default function Touchable({ disabled, style, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      // On Android, the Enter key of a keyboard wedge presses a focusable view.
      focusable={false}
      style={({ pressed }) => [
        styles.target,
        pressed && surfaces.pressed,
        disabled && surfaces.disabled,
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
});
