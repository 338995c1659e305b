import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import PillButton from './PillButton';
import ScrollContent from './ScrollContent';

export default function LoadingOrFailure({ loadingLabel, failure, onRetry }) {
  if (!failure) {
    return <LoadingState label={loadingLabel} />;
  }
  return (
    <ScrollContent>
      <EmptyState icon="alert-circle" tone="red" message={failure.message}>
        <PillButton label="Try again" onPress={() => onRetry()} />
      </EmptyState>
    </ScrollContent>
  );
}
