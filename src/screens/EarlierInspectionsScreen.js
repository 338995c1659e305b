import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/EmptyState';
import InspectionCard from '../components/home/InspectionCard';
import LoadingState from '../components/LoadingState';
import PillButton from '../components/PillButton';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useEarlierInspections } from '../hooks/useEarlierInspections';
import { useHeaderIdentity } from '../hooks/useHeaderIdentity';
import { spacing } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import { formatMediumDate } from '../utils/formatDates';

export default function EarlierInspectionsScreen({ navigation }) {
  const identity = useHeaderIdentity();
  const insets = useSafeAreaInsets();
  const { inspections, isLoading, hasMore, failure, loadNextPage } =
    useEarlierInspections();

  function renderInspection({ item }) {
    return (
      <InspectionCard
        inspection={item}
        dateText={formatMediumDate(item.shipDate)}
        onPress={() =>
          navigation.navigate('InspectionSummary', { inspectionId: item.id })
        }
      />
    );
  }

  const emptyState = isLoading ? (
    <LoadingState label="Loading inspections" />
  ) : (
    <EmptyState
      icon="history"
      title="No earlier inspections"
      message="Sent inspections move here the next day, so you can reprint their quantity lists."
    />
  );
  const failureState = failure && (
    <EmptyState icon="alert-circle" tone="red" message={failure.message}>
      <PillButton label="Try again" variant="outlined" onPress={loadNextPage} />
    </EmptyState>
  );

  return (
    <ScreenLayout>
      <ScreenHeader
        identity={identity}
        title="Earlier inspections"
        onBack={navigation.goBack}
      />
      <FlatList
        data={inspections}
        renderItem={renderInspection}
        onEndReached={hasMore ? loadNextPage : null}
        ListEmptyComponent={failure ? null : emptyState}
        ListFooterComponent={failureState}
        contentContainerStyle={[
          surfaces.pageContent,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
        testID="earlier-inspections"
      />
    </ScreenLayout>
  );
}
