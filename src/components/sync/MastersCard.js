import { formatQuantity } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import { formatDayAndTime } from '../../utils/formatDates';
import AppText from '../AppText';
import Card from '../Card';
import PillButton from '../PillButton';
import FailureReason from './FailureReason';

const NOUNS_BY_COLLECTION = {
  customers: 'customer',
  stores: 'store',
  labelFormats: 'label format',
  documentSettings: 'document setting',
  shippingPlans: 'shipping plan',
};

function describeMasters({ lastMasterSyncAt, customers, storeCount }, today) {
  if (!lastMasterSyncAt) {
    return 'Never synced. Sync to get your customers and stores.';
  }
  const syncTime = formatDayAndTime(lastMasterSyncAt, today);
  const customerText = formatQuantity(customers.length, 'customer');
  return `Last synced ${syncTime}. ${customerText}, ${formatQuantity(storeCount, 'store')}.`;
}

function describeChanges(changedCounts) {
  const changes = Object.entries(NOUNS_BY_COLLECTION)
    .filter(([collection]) => changedCounts[collection] > 0)
    .map(([collection, noun]) =>
      formatQuantity(changedCounts[collection], noun),
    );
  return changes.length > 0
    ? `Received ${changes.join(', ')}.`
    : 'No changes since the previous sync.';
}

export default function MastersCard({
  masters,
  masterSync,
  changedCounts,
  today,
  isOnline,
  onSync,
  onRetry,
}) {
  const { isSyncing, failure } = masterSync;
  return (
    <Card style={styles.card}>
      <View style={styles.description}>
        <AppText variant="title" accessibilityRole="header">
          Masters
        </AppText>
        <AppText variant="secondary">{describeMasters(masters, today)}</AppText>
      </View>
      <PillButton
        label="Sync masters"
        icon="cloud-download-outline"
        variant="outlined"
        isBusy={isSyncing}
        disabled={!isOnline}
        onPress={onSync}
      />
      {changedCounts && (
        <AppText variant="secondaryBold" color={tones.green.foreground}>
          {describeChanges(changedCounts)}
        </AppText>
      )}
      {failure && !isSyncing && (
        <FailureReason
          failure={failure}
          canRetry={isOnline}
          onRetry={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  description: { gap: 2 },
});
