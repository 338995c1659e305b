import { compareWithPlan, formatCount } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme/palette';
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

export default function ScanTotalRow({
  inspection,
  storeRows,
  isScannerReady,
}) {
  const { totalCases, plannedCases } = inspection;
  // Without this text, a surplus at one store hides a shortage at another.
  const extraCases =
    plannedCases === null ? 0 : compareWithPlan(storeRows).extraCases;
  const extraText =
    extraCases > 0 ? `${formatCount(extraCases)} over` : undefined;
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <StatusChip {...(isScannerReady ? READY_CHIP : NOT_READY_CHIP)} />
      </View>
      <View
        accessible
        accessibilityLabel={`Total: ${describeCaseCount(totalCases, plannedCases)}`}
        aria-valuetext={extraText}
        style={styles.total}
      >
        <View style={styles.caption}>
          <CompactText variant="secondary">Total</CompactText>
          {extraText && (
            <CompactText variant="secondaryBold" color={tones.blue.foreground}>
              {extraText}
            </CompactText>
          )}
        </View>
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
  caption: { alignItems: 'flex-end' },
  total: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});
