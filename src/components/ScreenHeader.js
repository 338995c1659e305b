import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';
import { spacing, TOUCH_TARGET_SIZE } from '../theme/spacing';
import BrandRow from './BrandRow';
import CompactText from './CompactText';
import IconButton from './IconButton';
import StatusBarBackground from './StatusBarBackground';

export default function ScreenHeader({
  terminalName,
  userName,
  title,
  onBack,
  children,
}) {
  return (
    <View style={styles.header}>
      <StatusBarBackground />
      <BrandRow terminalName={terminalName} userName={userName} />
      <View style={[styles.titleRow, onBack && styles.titleRowWithBack]}>
        {onBack && (
          <IconButton icon="arrow-left" label="Back" onPress={() => onBack()} />
        )}
        <CompactText
          variant="title"
          color={palette.inverseText}
          accessibilityRole="header"
          style={styles.title}
        >
          {title}
        </CompactText>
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
