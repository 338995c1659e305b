import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import { formatShortDate } from '../../utils/formatDates';
import CompactText from '../CompactText';
import IconButton from '../IconButton';

export default function ScanHeader({
  inspection,
  isCameraOn,
  onBack,
  onOpenManualEntry,
  onOpenScanLog,
  onToggleCamera,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton
        icon="arrow-left"
        label="Back"
        focusable={false}
        onPress={onBack}
      />
      <View accessible accessibilityRole="header" style={styles.titles}>
        <CompactText
          variant="title"
          color={palette.inverseText}
          numberOfLines={1}
        >
          {inspection.customerName}
        </CompactText>
        <CompactText
          variant="secondary"
          color={palette.inverseText}
          numberOfLines={1}
        >
          Ships {formatShortDate(inspection.shipDate)}
        </CompactText>
      </View>
      <IconButton
        icon="keyboard-outline"
        label="Enter label manually"
        focusable={false}
        onPress={onOpenManualEntry}
      />
      <IconButton
        icon="format-list-bulleted"
        label="Scan log"
        focusable={false}
        onPress={onOpenScanLog}
      />
      <IconButton
        icon={isCameraOn ? 'camera' : 'camera-off'}
        label={isCameraOn ? 'Turn camera off' : 'Turn camera on'}
        focusable={false}
        onPress={onToggleCamera}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    backgroundColor: palette.navy,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
