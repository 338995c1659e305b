import { StyleSheet, View } from 'react-native';
import { palette, tones } from '../theme/palette';
import { spacing } from '../theme/spacing';
import AppText from './AppText';
import Icon from './Icon';

const BADGE_SIZE = 64;

export default function EmptyState({
  icon,
  title,
  message,
  tone = 'blue',
  children,
}) {
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      {title && (
        <AppText variant="title" accessibilityRole="header" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color={palette.secondaryText} style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  badge: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: BADGE_SIZE / 2,
    height: BADGE_SIZE,
    justifyContent: 'center',
    width: BADGE_SIZE,
  },
  text: { alignSelf: 'center', maxWidth: 270, textAlign: 'center' },
});
