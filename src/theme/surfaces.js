import { StyleSheet } from 'react-native';
import { palette } from './palette';
import { CARD_PADDING, CONTROL_HEIGHT, radii, spacing } from './spacing';

export const surfaces = StyleSheet.create({
  pageContent: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  input: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderColor: palette.inputBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: CARD_PADDING,
  },
  invalidInput: { borderColor: palette.danger },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
