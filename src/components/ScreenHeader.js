import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';
import { spacing, TOUCH_TARGET_SIZE } from '../theme/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';
import AppText from './AppText';
import BrandRow from './BrandRow';
import IconButton from './IconButton';
import StatusBarBackground from './StatusBarBackground';

export default function ScreenHeader({ identity, title, onBack, children }) {
  return (
    <View style={styles.header}>
      <StatusBarBackground />
      <BrandRow {...identity} />
      <View style={[styles.titleRow, onBack && styles.titleRowWithBack]}>
        {onBack && (
          <IconButton icon="arrow-left" label="Back" onPress={() => onBack()} />
        )}
        <AppText
          variant="title"
          color={palette.inverseText}
          accessibilityRole="header"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </AppText>
        <View>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: palette.navy },
  titleRow: {
    alignItems: 'center',
    backgroundColor: palette.slate,
    flexDirection: 'row',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
  titleRowWithBack: { paddingLeft: spacing.xs },
  title: { flex: 1 },
});
