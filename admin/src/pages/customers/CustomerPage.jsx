import { mdiFileUploadOutline, mdiPlus } from '@mdi/js';
import { formatQuantity } from '@tallybay/domain';
import { useParams } from 'react-router';
import { useGetRecordQuery } from '../../api/collectionsApi.js';
import ActiveBadge from '../../components/ActiveBadge.jsx';
import DialogButton from '../../components/DialogButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import SidePanelLayout from '../../components/SidePanelLayout.jsx';
import StoreImportDialog from '../imports/StoreImportDialog.jsx';
import CustomerSettingsCard from './CustomerSettingsCard.jsx';
import StoreDialog from './StoreDialog.jsx';
import StoreTable from './StoreTable.jsx';

export default function CustomerPage() {
  const { customerId } = useParams();
  const query = useGetRecordQuery({ collection: 'customers', id: customerId });
  const storeCollection = `customers/${customerId}/stores`;

  return (
    <QueryResult query={query}>
      {customer => (
        <>
          <PageHeader
            title={customer.name}
            description={`${customer.code} · ${formatQuantity(customer.storeCount, 'active store')}`}
            backLink={{ to: '/customers', label: 'Customers' }}
            badge={!customer.active && <ActiveBadge active={false} />}
          >
            <DialogButton
              variant="outline"
              icon={mdiPlus}
              renderDialog={onClose => (
                <StoreDialog collection={storeCollection} onClose={onClose} />
              )}
            >
              Add store
            </DialogButton>
            <DialogButton
              icon={mdiFileUploadOutline}
              renderDialog={onClose => (
                <StoreImportDialog customer={customer} onClose={onClose} />
              )}
            >
              Import stores
            </DialogButton>
          </PageHeader>
          <SidePanelLayout panel={<CustomerSettingsCard customer={customer} />}>
            <StoreTable collection={storeCollection} />
          </SidePanelLayout>
        </>
      )}
    </QueryResult>
  );
}
