import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { CARD_PADDING, spacing } from '../../theme/spacing';
import { formatTimeWithSeconds } from '../../utils/formatDates';
import CompactText from '../CompactText';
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
        <CompactText variant="bodyBold" numberOfLines={2} style={voidStyle}>
          {getScanTitle(scan)}
        </CompactText>
        <CompactText
          variant="secondary"
          ellipsizeMode="head"
          numberOfLines={1}
          style={voidStyle}
        >
          {scan.raw}
        </CompactText>
      </View>
      <View style={styles.result}>
        <View>
          <ScanStatusChip status={scan.status} />
        </View>
        <CompactText variant="secondary">
          {formatTimeWithSeconds(scan.scannedAt)}
        </CompactText>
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
