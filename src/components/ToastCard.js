import { StyleSheet, View } from 'react-native';
import { palette, tones } from '../theme/palette';
import { CONTROL_HEIGHT, spacing } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import AppText from './AppText';
import Icon from './Icon';

export default function ToastCard({ message, tone, icon, isVisible }) {
  const { foreground } = tones[tone];
  // The library keeps a dismissed toast mounted outside the screen.
  return (
    <View aria-hidden={!isVisible} style={[surfaces.card, styles.toast]}>
      <View style={[styles.strip, { backgroundColor: foreground }]} />
      <Icon name={icon} color={foreground} />
      <AppText variant="bodyBold" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderWidth: 0,
    boxShadow: `0 2px 12px ${palette.scrim}`,
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    minHeight: CONTROL_HEIGHT,
    overflow: 'hidden',
    paddingRight: spacing.md,
  },
  strip: { alignSelf: 'stretch', width: 6 },
  message: { flex: 1, paddingVertical: spacing.sm },
});
