import { StyleSheet } from 'react-native';
import { palette } from '../theme/palette';
import { TOUCH_TARGET_SIZE } from '../theme/spacing';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = palette.inverseText,
  style,
  ...pressableProps
}) {
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, style]}
      {...pressableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
  },
});
