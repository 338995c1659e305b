import { formatCount } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, spacing } from '../../theme/spacing';
import AppText from '../AppText';

// PlanDifferencesScreen lists every label.
const MAX_LABEL_COUNT = 3;

export default function MissingLabelsPreview({ labels }) {
  const omittedLabelCount = labels.length - MAX_LABEL_COUNT;
  return (
    <View style={styles.labels}>
      {labels.slice(0, MAX_LABEL_COUNT).map(label => (
        <AppText key={label} variant="secondary">
          {label}
        </AppText>
      ))}
      {omittedLabelCount > 0 && (
        <AppText variant="secondary">
          and {formatCount(omittedLabelCount)} more
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    gap: 2,
    paddingBottom: spacing.sm,
    paddingHorizontal: CARD_PADDING,
  },
});
