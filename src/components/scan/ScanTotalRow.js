import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { describeCaseCount } from '../../utils/describeCases';
import CompactText from '../CompactText';
import StatusChip from '../StatusChip';
import CaseCount from '../storeTable/CaseCount';

const READY_CHIP = {
  label: 'Ready for scanner',
  tone: 'green',
  icon: 'bluetooth',
};
const NOT_READY_CHIP = {
  label: 'Not ready for scanner',
  tone: 'orange',
  icon: 'bluetooth-off',
};

export default function ScanTotalRow({ inspection, isScannerReady }) {
  const { totalCases, plannedCases } = inspection;
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <StatusChip {...(isScannerReady ? READY_CHIP : NOT_READY_CHIP)} />
      </View>
      <View
        accessible
        accessibilityLabel={`Total: ${describeCaseCount(totalCases, plannedCases)}`}
        style={styles.total}
      >
        <CompactText variant="secondary">Total</CompactText>
        <CaseCount
          cases={totalCases}
          plannedCases={plannedCases}
          variant="display"
          testID="total-cases"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  status: { flex: 1 },
  total: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});
