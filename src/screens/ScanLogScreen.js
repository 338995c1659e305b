import { canEditInspection } from '@tallybay/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import LoadingOrFailure from '../components/LoadingOrFailure';
import ScanDetailsDialog from '../components/scanLog/ScanDetailsDialog';
import ScanLogFilters from '../components/scanLog/ScanLogFilters';
import ScanLogList from '../components/scanLog/ScanLogList';
import { useInspection } from '../hooks/useInspection';
import { useScanLog } from '../hooks/useScanLog';
import ScreenFrame from '../navigation/ScreenFrame';
import { selectStoreRows } from '../store';
import { surfaces } from '../theme/surfaces';

export default function ScanLogScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const insets = useSafeAreaInsets();
  const { inspection, failure, reloadInspection } = useInspection(inspectionId);
  const storeRows = useSelector(state => selectStoreRows(state, inspectionId));
  const [filters, setFilters] = useState({ storeId: null, status: null });
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selectedScan, setSelectedScan] = useState(null);
  const scanLog = useScanLog({ inspectionId, ...filters });

  function canDeleteScan(scan) {
    return canEditInspection(inspection) && scan.status !== 'void';
  }

  function deleteSelectedScan() {
    setSelectedScan(null);
    scanLog.deleteScan(selectedScan);
  }

  return (
    <ScreenFrame
      title="Scan log"
      needsKeyboard={isFilterOpen || Boolean(selectedScan)}
      onBack={navigation.goBack}
    >
      {inspection && scanLog.scans ? (
        <View
          style={[
            surfaces.pageContent,
            styles.content,
            { marginBottom: insets.bottom },
          ]}
        >
          <ScanLogFilters
            filters={filters}
            storeRows={storeRows}
            onChange={setFilters}
            onOpenChange={setIsFilterOpen}
          />
          <ScanLogList
            key={`${filters.storeId} ${filters.status}`}
            scanLog={scanLog}
            isFiltered={Boolean(filters.storeId || filters.status)}
            canDeleteScan={canDeleteScan}
            onSelect={setSelectedScan}
          />
          {selectedScan && (
            <ScanDetailsDialog
              scan={selectedScan}
              canDelete={canDeleteScan(selectedScan)}
              onDelete={deleteSelectedScan}
              onClose={() => setSelectedScan(null)}
            />
          )}
        </View>
      ) : (
        <LoadingOrFailure
          loadingLabel="Loading scans"
          failure={failure ?? scanLog.failure}
          onRetry={failure ? reloadInspection : scanLog.reloadScans}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
