import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import CompactText from '../CompactText';
import { storeTableStyles } from './storeTableLayout';

export default function StoreTableHeader({ codeWidth }) {
  return (
    <View style={[storeTableStyles.row, styles.header]}>
      <CompactText variant="secondaryBold" style={{ width: codeWidth }}>
        Code
      </CompactText>
      <CompactText variant="secondaryBold" style={storeTableStyles.nameColumn}>
        Store
      </CompactText>
      <CompactText variant="secondaryBold">Cases</CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: palette.muted, paddingVertical: spacing.sm },
});
