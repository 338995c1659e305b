import { canEditInspection } from '@tallybay/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import LoadingOrFailure from '../components/LoadingOrFailure';
import KeyboardWedgeInput from '../components/scan/KeyboardWedgeInput';
import ScanDetailsDialog from '../components/scanLog/ScanDetailsDialog';
import ScanLogFilters from '../components/scanLog/ScanLogFilters';
import ScanLogList from '../components/scanLog/ScanLogList';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useHeaderIdentity } from '../hooks/useHeaderIdentity';
import { useInspection } from '../hooks/useInspection';
import { useRefusedReads } from '../hooks/useRefusedReads';
import { useScanLog } from '../hooks/useScanLog';
import { selectStoreRows } from '../store';
import { surfaces } from '../theme/surfaces';

export default function ScanLogScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const identity = useHeaderIdentity();
  const insets = useSafeAreaInsets();
  const { inspection, failure, reloadInspection } = useInspection(inspectionId);
  const storeRows = useSelector(state => selectStoreRows(state, inspectionId));
  const [filters, setFilters] = useState({ storeId: null, status: null });
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selectedScan, setSelectedScan] = useState(null);
  const scanLog = useScanLog({ inspectionId, ...filters });
  const refusedReadInputProps = useRefusedReads({
    isEnabled: !isFilterOpen && !selectedScan,
  });

  function canDeleteScan(scan) {
    return canEditInspection(inspection) && scan.status !== 'void';
  }

  function deleteSelectedScan() {
    setSelectedScan(null);
    scanLog.deleteScan(selectedScan);
  }

  return (
    <ScreenLayout>
      <KeyboardWedgeInput {...refusedReadInputProps} />
      <ScreenHeader
        identity={identity}
        title="Scan log"
        onBack={navigation.goBack}
      />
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
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
