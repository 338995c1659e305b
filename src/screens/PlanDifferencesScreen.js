import LoadingOrFailure from '../components/LoadingOrFailure';
import PlanDifferenceList from '../components/summary/PlanDifferenceList';
import { useInspectionSummary } from '../hooks/useInspectionSummary';
import ScreenFrame from '../navigation/ScreenFrame';

export default function PlanDifferencesScreen({ navigation, route }) {
  const { summary, failure, reloadSummary } = useInspectionSummary(
    route.params.inspectionId,
  );

  return (
    <ScreenFrame title="Plan differences" onBack={navigation.goBack}>
      {summary ? (
        <PlanDifferenceList planDifference={summary.planDifference} />
      ) : (
        <LoadingOrFailure
          loadingLabel="Comparing with the plan"
          failure={failure}
          onRetry={reloadSummary}
        />
      )}
    </ScreenFrame>
  );
}
