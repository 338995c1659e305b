import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import BottomActionBar from '../components/BottomActionBar';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import PdfPreview from '../components/quantityList/PdfPreview';
import SegmentedControl from '../components/SegmentedControl';
import { useAdapters } from '../hooks/useAdapters';
import { useInspection } from '../hooks/useInspection';
import { useQuantityListPdf } from '../hooks/useQuantityListPdf';
import ScreenFrame from '../navigation/ScreenFrame';
import { printQuantityList, shareQuantityList } from '../store';
import { spacing } from '../theme/spacing';
import { showErrorToast, showSuccessToast } from '../utils/toasts';

const LAYOUT_OPTIONS = [
  { label: 'All stores', value: 'combined' },
  { label: 'One page per store', value: 'perStore' },
];

export default function QuantityListScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const dispatch = useDispatch();
  const { PdfView } = useAdapters();
  const { inspection } = useInspection(inspectionId);
  const pdf = useQuantityListPdf(inspectionId);
  const [isSystemDialogOpen, setIsSystemDialogOpen] = useState(false);
  const [printFailure, setPrintFailure] = useState(null);
  const canExport = pdf.isReady && !isSystemDialogOpen;

  async function exportPdf(createThunk) {
    setPrintFailure(null);
    setIsSystemDialogOpen(true);
    const result = await dispatch(createThunk(pdf.filePath));
    setIsSystemDialogOpen(false);
    return result;
  }

  async function handlePrint() {
    const { failure } = await exportPdf(printQuantityList);
    if (failure) {
      setPrintFailure(failure);
    } else {
      showSuccessToast('Sent to the printer');
    }
  }

  async function handleShare() {
    const { failure } = await exportPdf(shareQuantityList);
    if (failure) {
      showErrorToast(failure.message);
    }
  }

  return (
    <ScreenFrame
      title="Quantity list"
      needsKeyboard={isSystemDialogOpen}
      onBack={navigation.goBack}
    >
      <View style={styles.controls}>
        <SegmentedControl
          options={LAYOUT_OPTIONS}
          value={pdf.requestedLayout ?? inspection?.documentLayout}
          onChange={pdf.requestPdf}
        />
        {printFailure && (
          <Notice
            icon="printer-off"
            message={printFailure.message}
            onPress={canExport ? handleShare : undefined}
          />
        )}
      </View>
      <PdfPreview PdfView={PdfView} pdf={pdf} />
      <BottomActionBar>
        <PillButton
          label="Share PDF"
          icon="share-variant"
          variant="outlined"
          disabled={!canExport}
          onPress={handleShare}
        />
        <PillButton
          label="Print"
          icon="printer"
          disabled={!canExport}
          onPress={handlePrint}
        />
      </BottomActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
