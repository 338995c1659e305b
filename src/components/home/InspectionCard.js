import { formatCount } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, spacing } from '../../theme/spacing';
import { surfaces } from '../../theme/surfaces';
import AppText from '../AppText';
import InspectionStateChip from '../InspectionStateChip';
import Touchable from '../Touchable';

export default function InspectionCard({ inspection, dateText, onPress }) {
  const { customerName, state, totalCases } = inspection;
  return (
    <Touchable
      onPress={onPress}
      style={[surfaces.card, styles.card]}
      testID="inspection-card"
    >
      <View style={styles.description}>
        <AppText variant="title">{customerName}</AppText>
        <View style={styles.statusRow}>
          <InspectionStateChip state={state} />
          <AppText variant="secondary">{dateText}</AppText>
        </View>
      </View>
      <View style={styles.total}>
        <AppText variant="count">{formatCount(totalCases)}</AppText>
        <AppText variant="secondary">
          {totalCases === 1 ? 'case' : 'cases'}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: CARD_PADDING,
  },
  description: { flex: 1, gap: 6 },
  statusRow: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  total: { alignItems: 'flex-end' },
});
