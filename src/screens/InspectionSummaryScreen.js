import { canEditInspection } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../components/IconButton';
import LoadingOrFailure from '../components/LoadingOrFailure';
import KeyboardWedgeInput from '../components/scan/KeyboardWedgeInput';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import LeadActions from '../components/summary/LeadActions';
import SummaryActionBar from '../components/summary/SummaryActionBar';
import SummaryDialog from '../components/summary/SummaryDialog';
import SummaryOverview from '../components/summary/SummaryOverview';
import SummaryStoreList from '../components/summary/SummaryStoreList';
import { useAdapters } from '../hooks/useAdapters';
import { useHeaderIdentity } from '../hooks/useHeaderIdentity';
import { useInspectionActions } from '../hooks/useInspectionActions';
import { useInspectionSummary } from '../hooks/useInspectionSummary';
import { useRefusedReads } from '../hooks/useRefusedReads';
import { selectIsSending, selectUser } from '../store';
import { spacing } from '../theme/spacing';

export default function InspectionSummaryScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const { DatePicker } = useAdapters();
  const identity = useHeaderIdentity();
  const user = useSelector(selectUser);
  const isSending = useSelector(state => selectIsSending(state, inspectionId));
  const { inspection, summary, failure, reloadSummary } =
    useInspectionSummary(inspectionId);
  const actions = useInspectionActions(inspectionId);
  const refusedReadInputProps = useRefusedReads({ isEnabled: !actions.dialog });

  function openScreen(routeName) {
    navigation.navigate(routeName, { inspectionId });
  }

  return (
    <ScreenLayout>
      <KeyboardWedgeInput {...refusedReadInputProps} />
      <ScreenHeader
        identity={identity}
        title="Summary"
        onBack={navigation.goBack}
      >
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
      </ScreenHeader>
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
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', marginRight: -spacing.md },
});
