import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { palette } from '../theme/palette';

export default function PdfView({ filePath, onLoad, onError }) {
  return (
    <Pdf
      style={styles.pdf}
      source={{ uri: `file://${filePath}` }}
      onLoadComplete={() => onLoad()}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: palette.page },
});
