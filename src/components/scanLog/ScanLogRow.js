import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { CARD_PADDING, spacing } from '../../theme/spacing';
import { formatTimeWithSeconds } from '../../utils/formatDates';
import AppText from '../AppText';
import Touchable from '../Touchable';
import { getScanTitle } from './scanLogTexts';
import ScanStatusChip from './ScanStatusChip';
import SwipeToDelete from './SwipeToDelete';

function ScanLogRow({ scan, canDelete, onDelete, onSelect }) {
  const voidStyle = scan.status === 'void' && styles.voidText;
  const content = (
    <Touchable
      accessibilityHint="Shows the scan's details"
      onPress={() => onSelect(scan)}
      style={styles.row}
    >
      <View style={styles.label}>
        <AppText variant="bodyBold" numberOfLines={2} style={voidStyle}>
          {getScanTitle(scan)}
        </AppText>
        <AppText
          variant="secondary"
          ellipsizeMode="head"
          numberOfLines={1}
          style={voidStyle}
        >
          {scan.raw}
        </AppText>
      </View>
      <View style={styles.result}>
        <View>
          <ScanStatusChip status={scan.status} />
        </View>
        <AppText variant="secondary">
          {formatTimeWithSeconds(scan.scannedAt)}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <View testID={`scan-log-row-${scan.sequenceNumber}`}>
      {canDelete ? (
        <SwipeToDelete onDelete={() => onDelete(scan)}>{content}</SwipeToDelete>
      ) : (
        content
      )}
    </View>
  );
}

export default memo(ScanLogRow);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    backgroundColor: palette.card,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 66,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, gap: 2 },
  result: { alignItems: 'flex-end', gap: 2 },
  voidText: {
    color: palette.secondaryText,
    textDecorationLine: 'line-through',
  },
});
