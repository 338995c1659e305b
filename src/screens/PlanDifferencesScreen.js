import LoadingOrFailure from '../components/LoadingOrFailure';
import KeyboardWedgeInput from '../components/scan/KeyboardWedgeInput';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import PlanDifferenceList from '../components/summary/PlanDifferenceList';
import { useHeaderIdentity } from '../hooks/useHeaderIdentity';
import { useInspectionSummary } from '../hooks/useInspectionSummary';
import { useRefusedReads } from '../hooks/useRefusedReads';

export default function PlanDifferencesScreen({ navigation, route }) {
  const identity = useHeaderIdentity();
  const { summary, failure, reloadSummary } = useInspectionSummary(
    route.params.inspectionId,
  );
  const refusedReadInputProps = useRefusedReads({ isEnabled: true });

  return (
    <ScreenLayout>
      <KeyboardWedgeInput {...refusedReadInputProps} />
      <ScreenHeader
        identity={identity}
        title="Plan differences"
        onBack={navigation.goBack}
      />
      {summary ? (
        <PlanDifferenceList planDifference={summary.planDifference} />
      ) : (
        <LoadingOrFailure
          loadingLabel="Comparing with the plan"
          failure={failure}
          onRetry={reloadSummary}
        />
      )}
    </ScreenLayout>
  );
}
