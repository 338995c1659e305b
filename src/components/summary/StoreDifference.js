import { StyleSheet } from 'react-native';
import { tones } from '../../theme/palette';
import { CARD_PADDING, spacing } from '../../theme/spacing';
import { describePlanDifference } from '../../utils/describeCases';
import AppText from '../AppText';

/** Continues the StoreRow above it. */
export default function StoreDifference({ store }) {
  return (
    <AppText
      variant="secondaryBold"
      color={tones.orange.foreground}
      style={styles.text}
      testID={`store-difference-${store.code}`}
    >
      {describePlanDifference(store)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -spacing.sm, paddingHorizontal: CARD_PADDING },
});
