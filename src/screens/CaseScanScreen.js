import { useDispatch, useSelector } from 'react-redux';
import LoadingOrFailure from '../components/LoadingOrFailure';
import CameraPanel from '../components/scan/CameraPanel';
import KeyboardWedgeInput from '../components/scan/KeyboardWedgeInput';
import LiveStoreTable from '../components/scan/LiveStoreTable';
import ManualEntryPanel from '../components/scan/ManualEntryPanel';
import ScanActionBar from '../components/scan/ScanActionBar';
import ScanHeader from '../components/scan/ScanHeader';
import ScanLimitNotice from '../components/scan/ScanLimitNotice';
import ScanResultBanner from '../components/scan/ScanResultBanner';
import ScanTotalRow from '../components/scan/ScanTotalRow';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useAdapters } from '../hooks/useAdapters';
import { useHeaderIdentity } from '../hooks/useHeaderIdentity';
import { useInspection } from '../hooks/useInspection';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useKeyboardWedge } from '../hooks/useKeyboardWedge';
import { useManualEntry } from '../hooks/useManualEntry';
import { useScanCamera } from '../hooks/useScanCamera';
import { useWakeLock } from '../hooks/useWakeLock';
import {
  recordScan,
  selectLastScannedStoreId,
  selectScanBanner,
  selectStoreRows,
  undoLastScan,
} from '../store';
import { showErrorToast } from '../utils/toasts';

export default function CaseScanScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const dispatch = useDispatch();
  const { CameraView, cameraPermission } = useAdapters();
  const identity = useHeaderIdentity();
  const { inspection, failure, reloadInspection } = useInspection(inspectionId);
  const storeRows = useSelector(state => selectStoreRows(state, inspectionId));
  const banner = useSelector(state => selectScanBanner(state, inspectionId));
  const lastScannedStoreId = useSelector(state =>
    selectLastScannedStoreId(state, inspectionId),
  );
  const isActive = useIsScreenActive() && inspection !== null;

  function recordRead(raw, source, symbology) {
    return dispatch(recordScan({ inspectionId, raw, source, symbology }));
  }

  function handleUndo() {
    const result = dispatch(undoLastScan(inspectionId));
    if (result.failure) {
      showErrorToast(result.failure.message);
    }
  }

  const keyboardWedge = useKeyboardWedge({
    isEnabled: isActive,
    onRead: text => recordRead(text, 'bluetooth'),
  });
  const manualEntry = useManualEntry({
    onSubmit: text => recordRead(text, 'manual'),
  });
  const camera = useScanCamera({
    isEnabled: isActive && !manualEntry.isOpen,
    onRead: ({ text, symbology }) => recordRead(text, 'camera', symbology),
  });
  useWakeLock(isActive);

  if (!inspection) {
    return (
      <ScreenLayout>
        <ScreenHeader
          identity={identity}
          title="Scan"
          onBack={navigation.goBack}
        />
        <LoadingOrFailure
          loadingLabel="Opening the inspection"
          failure={failure}
          onRetry={reloadInspection}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout>
      <KeyboardWedgeInput
        {...keyboardWedge.inputProps}
        testID="keyboard-wedge-input"
      />
      <ScanHeader
        inspection={inspection}
        isCameraOn={camera.isOn}
        onBack={() => navigation.goBack()}
        onOpenManualEntry={() => manualEntry.setIsOpen(true)}
        onOpenScanLog={() => navigation.navigate('ScanLog', { inspectionId })}
        onToggleCamera={() => camera.setIsOn(!camera.isOn)}
      />
      {camera.isOn && !manualEntry.isOpen && (
        <CameraPanel
          CameraView={CameraView}
          camera={camera}
          symbologies={inspection.symbologies}
          onOpenSettings={() => cameraPermission.openSettings()}
        />
      )}
      <ScanResultBanner banner={banner} />
      {manualEntry.isOpen ? (
        <ManualEntryPanel
          text={manualEntry.text}
          onChange={manualEntry.setText}
          onCancel={manualEntry.resetEntry}
          onSubmit={manualEntry.submitEntry}
        />
      ) : (
        <>
          <ScanTotalRow
            inspection={inspection}
            isScannerReady={keyboardWedge.hasFocus}
          />
          <ScanLimitNotice scanCount={inspection.scanCount} />
          <LiveStoreTable
            storeRows={storeRows}
            highlightedStoreId={lastScannedStoreId}
            totalCases={inspection.totalCases}
          />
          <ScanActionBar
            secondaryButton={{
              label: 'Undo last',
              icon: 'undo',
              disabled: inspection.totalCases === 0,
              onPress: handleUndo,
            }}
            primaryButton={{
              label: 'Finish',
              onPress: () =>
                navigation.navigate('InspectionSummary', { inspectionId }),
            }}
          />
        </>
      )}
    </ScreenLayout>
  );
}
