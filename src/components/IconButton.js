import { StyleSheet } from 'react-native';
import { palette } from '../theme/palette';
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
  button: { alignItems: 'center', justifyContent: 'center' },
});
