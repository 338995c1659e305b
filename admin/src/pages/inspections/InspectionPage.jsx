import { formatDocumentNumber } from '@tallybay/domain';
import { useParams } from 'react-router';
import { useGetRecordQuery } from '../../api/collectionsApi.js';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import UrlTabs from '../../components/UrlTabs.jsx';
import InspectionStatusBadge from '../results/InspectionStatusBadge.jsx';
import QuantityListButton from '../results/QuantityListButton.jsx';
import ExclusionButton from './ExclusionButton.jsx';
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
  const query = useGetRecordQuery({
    collection: 'inspections',
    id: inspectionId,
  });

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
              <>
                <ExclusionButton inspection={inspection} />
                <QuantityListButton
                  collection="inspections"
                  id={inspection.id}
                />
              </>
            )}
          </PageHeader>
          <InspectionSummary inspection={inspection} />
          <UrlTabs tabs={listTabs(inspection)} />
        </>
      )}
    </QueryResult>
  );
}
