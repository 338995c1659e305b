import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '../theme/palette';
import { CONTROL_HEIGHT, radii, spacing } from '../theme/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function PillButton({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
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
      <AppText
        variant="title"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </AppText>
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  primary: { backgroundColor: palette.navy, borderColor: palette.navy },
  outlined: { backgroundColor: palette.card, borderColor: palette.navy },
  danger: { backgroundColor: palette.danger, borderColor: palette.danger },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1, textAlign: 'center' },
});
