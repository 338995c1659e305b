import { formatDocumentNumber } from '@tallybay/domain';
import { useParams } from 'react-router';
import { useGetInspectionQuery } from '../../api/inspectionsApi.js';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import QuantityListButton from '../shipments/QuantityListButton.jsx';
import UrlTabs from '../shipments/UrlTabs.jsx';
import ExclusionButton from './ExclusionButton.jsx';
import InspectionStatusBadge from './InspectionStatusBadge.jsx';
import InspectionStoreTable from './InspectionStoreTable.jsx';
import InspectionSummary from './InspectionSummary.jsx';
import ScanTable from './ScanTable.jsx';

function listTabs({ id, stores }) {
  return [
    {
      value: 'stores',
      title: 'Stores',
      content: <InspectionStoreTable stores={stores} />,
    },
    {
      value: 'scans',
      title: 'Scans',
      content: <ScanTable inspectionId={id} />,
    },
  ];
}

export default function InspectionPage() {
  const { inspectionId } = useParams();
  const query = useGetInspectionQuery(inspectionId);

  return (
    <QueryResult query={query}>
      {inspection => (
        <>
          <PageHeader
            title={`Inspection ${formatDocumentNumber(inspection.id)}`}
            backLink={{ to: '/inspections', label: 'Inspections' }}
            badge={<InspectionStatusBadge status={inspection.status} />}
          >
            {inspection.status !== 'cancelled' && (
              <ExclusionButton inspection={inspection} />
            )}
            <QuantityListButton collection="inspections" id={inspection.id} />
          </PageHeader>
          <InspectionSummary inspection={inspection} />
          <UrlTabs tabs={listTabs(inspection)} />
        </>
      )}
    </QueryResult>
  );
}
