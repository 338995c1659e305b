import {
  formatCount,
  getScanLimitStatus,
  MAX_SCANS_PER_INSPECTION,
} from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import Notice from '../Notice';

export default function ScanLimitNotice({ scanCount }) {
  const limitStatus = getScanLimitStatus(scanCount);
  if (limitStatus === 'normal') {
    return null;
  }
  const usageText = `${formatCount(scanCount)} of ${formatCount(MAX_SCANS_PER_INSPECTION)} scans`;
  return (
    <View accessible accessibilityRole="alert" style={styles.container}>
      {limitStatus === 'full' ? (
        <Notice tone="red" message={`Full: ${usageText}`} />
      ) : (
        <Notice message={`Almost full: ${usageText}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
