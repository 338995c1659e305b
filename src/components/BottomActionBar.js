import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../theme/palette';
import { radii, spacing } from '../theme/spacing';

export default function BottomActionBar({ isAboveTabBar = false, children }) {
  const insets = useSafeAreaInsets();
  const screenEdgeStyle = [
    styles.raised,
    { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md) },
  ];
  return (
    <View style={[styles.bar, !isAboveTabBar && screenEdgeStyle]}>
      {Children.map(
        children,
        button => button && <View style={styles.column}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: palette.page,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  raised: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -2px 6px ${palette.shadow}`,
  },
  column: { flex: 1 },
});
