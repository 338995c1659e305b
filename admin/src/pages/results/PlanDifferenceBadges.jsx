import { Group } from '@mantine/core';
import { formatCount } from '@tallybay/domain';
import StatusBadge from '../../components/StatusBadge.jsx';

export default function PlanDifferenceBadges({ totals }) {
  const { inspectionCount, plannedCases, missingCases, extraCases } = totals;
  if (plannedCases === null) {
    return <StatusBadge color="gray">No plan</StatusBadge>;
  }
  if (inspectionCount === 0) {
    return <StatusBadge color="orange">Not counted yet</StatusBadge>;
  }
  if (missingCases === 0 && extraCases === 0) {
    return <StatusBadge color="green">Complete</StatusBadge>;
  }
  return (
    <Group gap={4}>
      {missingCases > 0 && (
        <StatusBadge color="red">{formatCount(missingCases)} short</StatusBadge>
      )}
      {extraCases > 0 && (
        <StatusBadge color="blue">{formatCount(extraCases)} over</StatusBadge>
      )}
    </Group>
  );
}
