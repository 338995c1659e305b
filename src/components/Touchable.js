import { Pressable } from 'react-native';
import { surfaces } from '../theme/surfaces';

export default function Touchable({ disabled, style, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      style={({ pressed }) => [
        pressed && surfaces.pressed,
        disabled && surfaces.disabled,
        style,
      ]}
      {...pressableProps}
    />
  );
}
