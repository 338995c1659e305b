import { formatQuantity } from '@tallybay/domain';
import { useParams } from 'react-router';
import { useGetShipmentQuery } from '../../api/shipmentsApi.js';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import { formatDate } from '../../utils/formatting.js';
import DifferenceReasons from './DifferenceReasons.jsx';
import MissingLabelTable from './MissingLabelTable.jsx';
import OverlapTable from './OverlapTable.jsx';
import PlanDifferenceBadges from './PlanDifferenceBadges.jsx';
import QuantityListButton from './QuantityListButton.jsx';
import ShipmentInspectionTable from './ShipmentInspectionTable.jsx';
import ShipmentStoreTable from './ShipmentStoreTable.jsx';
import TotalsCard from './TotalsCard.jsx';
import UrlTabs from './UrlTabs.jsx';

function listTabs(shipment) {
  const { customerId, shipDate, planKind } = shipment;
  const filters = { customerId, from: shipDate, to: shipDate };
  return [
    {
      value: 'stores',
      title: 'Stores',
      content: <ShipmentStoreTable shipment={shipment} />,
    },
    planKind === 'labels' && {
      value: 'missingLabels',
      title: 'Missing labels',
      content: <MissingLabelTable filters={filters} />,
    },
    {
      value: 'overlaps',
      title: 'Overlaps',
      content: <OverlapTable shipment={shipment} />,
    },
    {
      value: 'inspections',
      title: 'Inspections',
      content: <ShipmentInspectionTable inspections={shipment.inspections} />,
    },
  ].filter(Boolean);
}

export default function ShipmentPage() {
  const { shipmentId } = useParams();
  const query = useGetShipmentQuery(shipmentId);

  return (
    <QueryResult query={query}>
      {shipment => (
        <>
          <PageHeader
            title={`${shipment.customerName}, ${formatDate(shipment.shipDate)}`}
            description={
              shipment.inspectionCount > 0
                ? `Counted in ${formatQuantity(shipment.inspectionCount, 'inspection')}`
                : 'Nothing has been counted for this shipment yet.'
            }
            backLink={{ to: '/shipments', label: 'Shipments' }}
            badge={<PlanDifferenceBadges totals={shipment} />}
          >
            <QuantityListButton collection="shipments" id={shipment.id} />
          </PageHeader>
          <TotalsCard totals={shipment} />
          <DifferenceReasons inspections={shipment.inspections} />
          <UrlTabs tabs={listTabs(shipment)} />
        </>
      )}
    </QueryResult>
  );
}
