import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { palette } from '../theme/palette';
import { CONTROL_HEIGHT, radii, spacing } from '../theme/spacing';
import CompactText from './CompactText';
import Icon from './Icon';
import Touchable from './Touchable';

// In a narrower window, two buttons fit on one line only with a smaller label.
const FULL_LABEL_MIN_WINDOW_WIDTH = 360;

export default function PillButton({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const isNarrow = useWindowDimensions().width < FULL_LABEL_MIN_WINDOW_WIDTH;
  const color = variant === 'outlined' ? palette.navy : palette.inverseText;
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], isBusy && styles.busy, style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <CompactText
        variant="title"
        color={color}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  primary: { backgroundColor: palette.navy, borderColor: palette.navy },
  outlined: { backgroundColor: palette.card, borderColor: palette.navy },
  danger: { backgroundColor: palette.danger, borderColor: palette.danger },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1, textAlign: 'center' },
  narrowLabel: { fontSize: 15 },
});
