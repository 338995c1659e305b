import { canEditInspection } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../components/IconButton';
import LoadingOrFailure from '../components/LoadingOrFailure';
import LeadActions from '../components/summary/LeadActions';
import SummaryActionBar from '../components/summary/SummaryActionBar';
import SummaryDialog from '../components/summary/SummaryDialog';
import SummaryOverview from '../components/summary/SummaryOverview';
import SummaryStoreList from '../components/summary/SummaryStoreList';
import { useAdapters } from '../hooks/useAdapters';
import { useInspectionActions } from '../hooks/useInspectionActions';
import { useInspectionSummary } from '../hooks/useInspectionSummary';
import ScreenFrame from '../navigation/ScreenFrame';
import { selectIsSending, selectUser } from '../store';
import { spacing } from '../theme/spacing';

export default function InspectionSummaryScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const { DatePicker } = useAdapters();
  const user = useSelector(selectUser);
  const isSending = useSelector(state => selectIsSending(state, inspectionId));
  const { inspection, summary, failure, reloadSummary } =
    useInspectionSummary(inspectionId);
  const actions = useInspectionActions(inspectionId);

  function openScreen(routeName) {
    navigation.navigate(routeName, { inspectionId });
  }

  return (
    <ScreenFrame
      title="Summary"
      headerAccessory={
        <View style={styles.headerButtons}>
          {summary && canEditInspection(inspection) && (
            <IconButton
              icon="pencil-outline"
              label="Edit date and notes"
              onPress={() => actions.openDialog('edit')}
            />
          )}
          <IconButton
            icon="format-list-bulleted"
            label="Scan log"
            onPress={() => openScreen('ScanLog')}
          />
        </View>
      }
      needsKeyboard={Boolean(actions.dialog)}
      onBack={navigation.goBack}
    >
      {summary && user ? (
        <>
          <SummaryStoreList summary={summary}>
            <SummaryOverview
              inspection={inspection}
              summary={summary}
              onOpenPlanDifferences={() => openScreen('PlanDifferences')}
            />
            <LeadActions
              inspection={inspection}
              user={user}
              isSending={isSending}
              onReopen={actions.submitReopen}
              onDelete={() => actions.openDialog('delete')}
            />
          </SummaryStoreList>
          <SummaryActionBar
            inspection={inspection}
            onOpenQuantityList={() => openScreen('QuantityList')}
            onClose={() => actions.openDialog('close')}
            onDiscard={() => actions.openDialog('discard')}
            onDone={actions.navigateToHome}
          />
          {actions.dialog && (
            <SummaryDialog
              actions={actions}
              inspection={inspection}
              planDifference={summary.planDifference}
              DatePicker={DatePicker}
            />
          )}
        </>
      ) : (
        <LoadingOrFailure
          loadingLabel="Loading the summary"
          failure={failure}
          onRetry={reloadSummary}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', marginRight: -spacing.md },
});
