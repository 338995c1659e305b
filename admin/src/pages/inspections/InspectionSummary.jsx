import { Anchor, Card, SimpleGrid } from '@mantine/core';
import { formatCount } from '@tallybay/domain';
import { Link } from 'react-router';
import DescriptionList from '../../components/DescriptionList.jsx';
import MetricsCard from '../../components/MetricsCard.jsx';
import Notice from '../../components/Notice.jsx';
import { formatDate, formatDateTime } from '../../utils/formatting.js';

function listMetrics({ totalCases, stores, scanCount, revision }) {
  return [
    { label: 'Cases', value: formatCount(totalCases) },
    { label: 'Stores', value: formatCount(stores.length) },
    { label: 'Scans', value: formatCount(scanCount) },
    { label: 'Revision', value: revision },
  ];
}

function listDetails(inspection) {
  const shipmentLink = (
    <Anchor
      component={Link}
      to={`/shipments/${inspection.shipmentId}`}
      fw={700}
    >
      {inspection.customerName}, {formatDate(inspection.shipDate)}
    </Anchor>
  );
  return [
    { label: 'Shipment', value: shipmentLink },
    { label: 'Terminal', value: inspection.terminalName },
    { label: 'User', value: inspection.userName },
    { label: 'Notes', value: inspection.memo },
    { label: 'Difference reason', value: inspection.differenceReason },
  ];
}

function listEvents({ createdAt, closedAt, receivedAt, sentByUserName }) {
  return [
    { label: 'Started', value: createdAt && formatDateTime(createdAt) },
    { label: 'Closed', value: closedAt && formatDateTime(closedAt) },
    { label: 'Received', value: formatDateTime(receivedAt) },
    { label: 'Sent by', value: sentByUserName },
  ];
}

export default function InspectionSummary({ inspection }) {
  const { status, exclusionReason, excludedByAdminName, excludedAt } =
    inspection;

  return (
    <>
      {status === 'excluded' && (
        <Notice
          color="orange"
          title={`Excluded from totals by ${excludedByAdminName} on ${formatDateTime(excludedAt)}`}
        >
          {exclusionReason}
        </Notice>
      )}
      {status === 'cancelled' && (
        <Notice color="orange" title="Deleted on the terminal">
          This is the last content that was sent. It isn’t in any total.
        </Notice>
      )}
      <MetricsCard metrics={listMetrics(inspection)} />
      <Card>
        <SimpleGrid cols={{ base: 1, lg: 2 }} verticalSpacing="xs">
          <DescriptionList items={listDetails(inspection)} />
          <DescriptionList items={listEvents(inspection)} />
        </SimpleGrid>
      </Card>
    </>
  );
}
