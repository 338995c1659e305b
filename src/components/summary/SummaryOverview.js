import { formatCount } from '@tallybay/domain';
import { describePlanDifference } from '../../utils/describeCases';
import { formatMediumDate } from '../../utils/formatDates';
import Card from '../Card';
import DescriptionList from '../DescriptionList';
import InspectionStateChip from '../InspectionStateChip';
import MetricsCard from '../MetricsCard';
import Notice from '../Notice';

const MAX_HALF_WIDTH_MEMO_LENGTH = 40;

export default function SummaryOverview({
  inspection,
  summary,
  onOpenPlanDifferences,
}) {
  const { scannedStoreCount, unknownLabelCount, planDifference } = summary;
  const details = [
    { label: 'Customer', value: inspection.customerName },
    { label: 'Shipping date', value: formatMediumDate(inspection.shipDate) },
    {
      label: 'Status',
      value: <InspectionStateChip state={inspection.state} />,
    },
    {
      label: 'Notes',
      value: inspection.memo || 'None',
      isFullWidth: inspection.memo.length > MAX_HALF_WIDTH_MEMO_LENGTH,
    },
    {
      label: 'Reason for the difference',
      value: inspection.differenceReason,
      isFullWidth: true,
    },
  ];
  const metrics = [
    { label: 'Cases', value: formatCount(inspection.totalCases) },
    { label: 'Stores', value: formatCount(scannedStoreCount) },
    {
      label: 'Unknown labels',
      value: formatCount(unknownLabelCount),
      tone: unknownLabelCount > 0 ? 'orange' : undefined,
    },
  ];

  return (
    <>
      <Card>
        <DescriptionList items={details.filter(item => item.value)} />
      </Card>
      <MetricsCard metrics={metrics} />
      {planDifference?.hasDifference && (
        <Notice
          message={describePlanDifference(planDifference)}
          onPress={onOpenPlanDifferences}
        />
      )}
      {planDifference && !planDifference.hasDifference && (
        <Notice
          tone="green"
          icon="check-circle"
          message="Every store matches the plan"
        />
      )}
    </>
  );
}
