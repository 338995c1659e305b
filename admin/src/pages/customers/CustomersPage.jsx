import { mdiDomain, mdiPlus } from '@mdi/js';
import { useNavigate } from 'react-router';
import ActivationAction from '../../components/ActivationAction.jsx';
import DialogButton from '../../components/DialogButton.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RecordTable from '../../components/RecordTable.jsx';
import { createCountColumn } from '../../components/tableColumns.js';
import CustomerDialog from './CustomerDialog.jsx';
import EditCustomerAction from './EditCustomerAction.jsx';

const COLUMNS = [
  { title: 'Customer', renderCell: customer => customer.name },
  { title: 'Code', renderCell: customer => customer.code },
  createCountColumn('Active stores', 'storeCount'),
  {
    title: 'Label formats',
    isNumeric: true,
    renderCell: customer => customer.labelFormatIds.length,
  },
];

function renderActions(customer) {
  return (
    <>
      <EditCustomerAction customer={customer} />
      <ActivationAction
        collection="customers"
        record={customer}
        recordName={customer.name}
        deactivationWarning="After their next sync, terminals won’t offer this customer for new inspections."
      />
    </>
  );
}

export default function CustomersPage() {
  const navigate = useNavigate();

  return (
    <>
      <PageHeader
        title="Customers and stores"
        description="The retailers that you ship to. Open one to see its stores."
      >
        <DialogButton
          icon={mdiPlus}
          renderDialog={onClose => (
            <CustomerDialog
              onSaved={customer => navigate(`/customers/${customer.id}`)}
              onClose={onClose}
            />
          )}
        >
          Add customer
        </DialogButton>
      </PageHeader>
      <RecordTable
        collection="customers"
        label="Customers"
        searchPlaceholder="Name or code"
        columns={COLUMNS}
        renderActions={renderActions}
        getRowLink={customer => `/customers/${customer.id}`}
        emptyState={
          <EmptyState
            icon={mdiDomain}
            title="No customers yet"
            description="Add a customer, then import its stores from a spreadsheet."
          />
        }
      />
    </>
  );
}
