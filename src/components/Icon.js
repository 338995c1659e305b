import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { palette } from '../theme/palette';

/** Always decorative: the adjacent text or the parent's label carries the meaning. */
export default function Icon({ name, size = 24, color = palette.slate }) {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}
