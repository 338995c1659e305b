import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import PillButton from '../PillButton';

// The `detail` of these failures only repeats their `message`.
const CODES_WITHOUT_DETAIL = ['connectionLost', 'timeout'];

export default function FailureReason({ failure, canRetry, onRetry }) {
  const hasDetail =
    Boolean(failure.detail) && !CODES_WITHOUT_DETAIL.includes(failure.code);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText color={tones.red.foreground} style={styles.message}>
          {failure.message}
        </AppText>
        <PillButton
          label="Retry"
          variant="outlined"
          disabled={!canRetry}
          onPress={onRetry}
          style={styles.button}
        />
      </View>
      {hasDetail && (
        <AppText variant="secondary" numberOfLines={4} selectable>
          {failure.detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  message: { flex: 1, fontSize: 15 },
  button: { paddingHorizontal: 20 },
});
