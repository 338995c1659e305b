import { formatQuantity } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { formatShortDate } from '../../utils/formatDates';
import { formatByteSize } from '../../utils/formatByteSize';
import AppText from '../AppText';
import Card from '../Card';
import StatusChip from '../StatusChip';
import FailureReason from './FailureReason';
import UploadProgressBar from './UploadProgressBar';

const CHIPS_BY_STATUS = {
  unsent: { label: 'Not sent', tone: 'orange' },
  queued: { label: 'Waiting', tone: 'gray' },
  failed: { label: 'Failed', tone: 'red' },
};

function describeContent({ isCancellation, totalCases, sizeBytes }) {
  return isCancellation
    ? 'Deleted here. Sending removes it from the results.'
    : `${formatQuantity(totalCases, 'case')}, ${formatByteSize(sizeBytes)}`;
}

export default function UnsentItemCard({ item, canRetry, onRetry }) {
  const title = `${item.customerName}, ${formatShortDate(item.shipDate)}`;
  const percentage = Math.floor(item.progress * 100);
  const isSending = item.status === 'sending';
  const chip = isSending
    ? { label: `Sending ${percentage}%`, tone: 'blue' }
    : CHIPS_BY_STATUS[item.status];
  return (
    <Card style={styles.card} testID="unsent-item">
      <View style={styles.heading}>
        <View style={styles.description}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="secondary">{describeContent(item)}</AppText>
        </View>
        <StatusChip {...chip} />
      </View>
      {isSending && <UploadProgressBar label={title} percentage={percentage} />}
      {item.status === 'failed' && (
        <FailureReason
          failure={item.failure}
          canRetry={canRetry}
          onRetry={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.sm },
  description: { flex: 1, gap: 2 },
});
