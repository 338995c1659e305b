import { formatQuantity } from '@tallybay/domain';
import { useParams } from 'react-router';
import { useGetRecordQuery } from '../../api/collectionsApi.js';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import UrlTabs from '../../components/UrlTabs.jsx';
import { formatDate } from '../../utils/formatting.js';
import MissingLabelTable from '../results/MissingLabelTable.jsx';
import PlanDifferenceBadges from '../results/PlanDifferenceBadges.jsx';
import QuantityListButton from '../results/QuantityListButton.jsx';
import TotalsCard from '../results/TotalsCard.jsx';
import DifferenceReasons from './DifferenceReasons.jsx';
import OverlapTable from './OverlapTable.jsx';
import ShipmentInspectionTable from './ShipmentInspectionTable.jsx';
import ShipmentStoreTable from './ShipmentStoreTable.jsx';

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
  const query = useGetRecordQuery({ collection: 'shipments', id: shipmentId });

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
            {shipment.stores.length > 0 && (
              <QuantityListButton collection="shipments" id={shipment.id} />
            )}
          </PageHeader>
          <TotalsCard totals={shipment} />
          <DifferenceReasons inspections={shipment.inspections} />
          <UrlTabs tabs={listTabs(shipment)} />
        </>
      )}
    </QueryResult>
  );
}
