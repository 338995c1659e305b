import { useFocusEffect } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import BottomActionBar from '../components/BottomActionBar';
import LoadingOrFailure from '../components/LoadingOrFailure';
import CameraPanel from '../components/scan/CameraPanel';
import KeyboardWedgeInput from '../components/KeyboardWedgeInput';
import PillButton from '../components/PillButton';
import LiveStoreTable from '../components/scan/LiveStoreTable';
import ManualEntryPanel from '../components/scan/ManualEntryPanel';
import ScanHeader from '../components/scan/ScanHeader';
import ScanLimitNotice from '../components/scan/ScanLimitNotice';
import ScanResultBanner from '../components/scan/ScanResultBanner';
import ScanTotalRow from '../components/scan/ScanTotalRow';
import ScreenLayout from '../components/ScreenLayout';
import { useAdapters } from '../hooks/useAdapters';
import { useInspection } from '../hooks/useInspection';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useKeyboardWedge } from '../hooks/useKeyboardWedge';
import { useManualEntry } from '../hooks/useManualEntry';
import { useScanCamera } from '../hooks/useScanCamera';
import { useWakeLock } from '../hooks/useWakeLock';
import ScreenFrame from '../navigation/ScreenFrame';
import {
  recordScan,
  selectLastScannedStoreId,
  selectScanBanner,
  selectStoreRows,
  undoLastScan,
} from '../store';
import { hideToast, showErrorToast } from '../utils/toasts';

export default function CaseScanScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const dispatch = useDispatch();
  const { CameraView, cameraPermission } = useAdapters();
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
    banner,
    onSubmit: text => recordRead(text, 'manual'),
  });
  const camera = useScanCamera({
    isEnabled: isActive && !manualEntry.isOpen,
    onRead: ({ text, symbology }) => recordRead(text, 'camera', symbology),
  });
  useWakeLock(isActive);
  // Another screen's toast would cover the header and contradict the banner.
  useFocusEffect(hideToast);

  if (!inspection) {
    return (
      <ScreenFrame title="Scan" onBack={navigation.goBack}>
        <LoadingOrFailure
          loadingLabel="Opening the inspection"
          failure={failure}
          onRetry={reloadInspection}
        />
      </ScreenFrame>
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
        onOpenManualEntry={manualEntry.openKeypad}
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
      <ScanResultBanner
        banner={banner}
        isAwaitingEntry={manualEntry.isAwaitingEntry}
      />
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
            storeRows={storeRows}
            isScannerReady={keyboardWedge.hasFocus}
          />
          <ScanLimitNotice scanCount={inspection.scanCount} />
          <LiveStoreTable
            storeRows={storeRows}
            highlightedStoreId={lastScannedStoreId}
            totalCases={inspection.totalCases}
          />
          <BottomActionBar>
            <PillButton
              label="Undo last"
              icon="undo"
              variant="outlined"
              disabled={inspection.totalCases === 0}
              onPress={handleUndo}
            />
            <PillButton
              label="Finish"
              onPress={() =>
                navigation.navigate('InspectionSummary', { inspectionId })
              }
            />
          </BottomActionBar>
        </>
      )}
    </ScreenLayout>
  );
}
