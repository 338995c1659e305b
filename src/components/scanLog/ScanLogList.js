import { formatQuantity } from '@tallybay/domain';
import { FlatList, StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { surfaces } from '../../theme/surfaces';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import ScanLogRow from './ScanLogRow';

const NO_SCANS_STATE = {
  icon: 'barcode-scan',
  title: 'No scans yet',
  message: 'Go back and scan a case label.',
};
const NO_MATCHES_STATE = {
  icon: 'filter-off-outline',
  title: 'No matching scans',
  message: 'Choose another store or result.',
};

/** `scanLog` is from useScanLog. */
export default function ScanLogList({
  scanLog,
  isFiltered,
  canDeleteScan,
  onSelect,
}) {
  if (scanLog.totalCount === 0) {
    return <EmptyState {...(isFiltered ? NO_MATCHES_STATE : NO_SCANS_STATE)} />;
  }
  return (
    <>
      <AppText variant="secondary">
        {formatQuantity(scanLog.totalCount, 'scan')}, newest first
      </AppText>
      <View style={[surfaces.card, styles.card]}>
        <FlatList
          data={scanLog.scans}
          keyExtractor={scan => String(scan.sequenceNumber)}
          renderItem={({ item, index }) => (
            <View style={index > 0 && styles.separatedRow}>
              <ScanLogRow
                scan={item}
                canDelete={canDeleteScan(item)}
                onDelete={scanLog.deleteScan}
                onSelect={onSelect}
              />
            </View>
          )}
          keyboardShouldPersistTaps="always"
          onEndReached={scanLog.loadNextPage}
          testID="scan-log-list"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, overflow: 'hidden' },
  separatedRow: { borderColor: palette.border, borderTopWidth: 1 },
});
