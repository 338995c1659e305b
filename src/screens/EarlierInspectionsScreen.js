import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/EmptyState';
import InspectionCard from '../components/home/InspectionCard';
import LoadingOrFailure from '../components/LoadingOrFailure';
import { useEarlierInspections } from '../hooks/useEarlierInspections';
import ScreenFrame from '../navigation/ScreenFrame';
import { spacing } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import { formatMediumDate } from '../utils/formatDates';

export default function EarlierInspectionsScreen({ navigation }) {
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

  const isLoaded = !isLoading && !failure;
  const emptyState = (
    <EmptyState
      icon="history"
      title="No earlier inspections"
      message="Sent inspections move here the next day, so you can reprint their quantity lists."
    />
  );
  const loadStatus = (
    <LoadingOrFailure
      loadingLabel="Loading inspections"
      failure={failure}
      onRetry={loadNextPage}
    />
  );

  return (
    <ScreenFrame title="Earlier inspections" onBack={navigation.goBack}>
      <FlatList
        data={inspections}
        renderItem={renderInspection}
        onEndReached={hasMore ? loadNextPage : null}
        ListEmptyComponent={isLoaded ? emptyState : null}
        ListFooterComponent={isLoaded ? null : loadStatus}
        contentContainerStyle={[
          surfaces.pageContent,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
        testID="earlier-inspections"
      />
    </ScreenFrame>
  );
}
