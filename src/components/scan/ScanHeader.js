import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import { formatShortDate } from '../../utils/formatDates';
import CompactText from '../CompactText';
import IconButton from '../IconButton';
import StatusBarBackground from '../StatusBarBackground';

export default function ScanHeader({
  inspection,
  isCameraOn,
  onBack,
  onOpenManualEntry,
  onOpenScanLog,
  onToggleCamera,
}) {
  return (
    <>
      <StatusBarBackground />
      <View style={styles.header}>
        <IconButton icon="arrow-left" label="Back" onPress={onBack} />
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
          onPress={onOpenManualEntry}
        />
        <IconButton
          icon="format-list-bulleted"
          label="Scan log"
          onPress={onOpenScanLog}
        />
        <IconButton
          icon={isCameraOn ? 'camera' : 'camera-off'}
          label={isCameraOn ? 'Turn camera off' : 'Turn camera on'}
          onPress={onToggleCamera}
        />
      </View>
    </>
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
