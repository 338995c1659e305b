import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import { surfaces } from '../../theme/surfaces';
import LoadingOrFailure from '../LoadingOrFailure';

/**
 * `pdf` is from useQuantityListPdf. The loading and failure states cover PdfView
 * instead of replacing it: unmounting it while it loads can crash Android.
 */
export default function PdfPreview({ PdfView, pdf }) {
  return (
    <View style={[surfaces.card, styles.preview]}>
      {pdf.filePath && (
        <PdfView
          filePath={pdf.filePath}
          onLoad={pdf.handlePreviewLoad}
          onError={pdf.handlePreviewError}
        />
      )}
      {(!pdf.isReady || pdf.failure) && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <LoadingOrFailure
            loadingLabel="Creating the quantity list"
            failure={pdf.failure}
            onRetry={() => pdf.requestPdf(pdf.requestedLayout)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    marginBottom: spacing.md,
    marginHorizontal: spacing.lg,
    overflow: 'hidden',
  },
  overlay: { backgroundColor: palette.card },
});
