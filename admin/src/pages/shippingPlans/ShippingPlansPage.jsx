import { mdiCalendarCheckOutline, mdiFileUploadOutline } from '@mdi/js';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import DialogButton from '../../components/DialogButton.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import ShipmentFilters from '../../components/ShipmentFilters.jsx';
import {
  createCountColumn,
  createTimeColumn,
  CUSTOMER_COLUMN,
  SHIP_DATE_COLUMN,
} from '../../components/tableColumns.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { PLAN_KIND_TITLES } from './planDisplay.js';
import PlanImportDialog from './PlanImportDialog.jsx';
import PlanStatusBadge from './PlanStatusBadge.jsx';

const DEFAULT_FILTERS = { customerId: '', from: '', to: '' };
const COLUMNS = [
  SHIP_DATE_COLUMN,
  CUSTOMER_COLUMN,
  { title: 'Kind', renderCell: plan => PLAN_KIND_TITLES[plan.kind] },
  createCountColumn('Stores', 'storeCount'),
  createCountColumn('Cases', 'totalCases'),
  createTimeColumn('Updated', 'updatedAt'),
  { title: 'Status', renderCell: plan => <PlanStatusBadge plan={plan} /> },
];

export default function ShippingPlansPage() {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const query = useListRecordsQuery({
    collection: 'shipping-plans',
    ...queryParams,
  });
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <>
      <PageHeader
        title="Shipping plans"
        description="With a plan, terminals show what is missing before the truck leaves."
      >
        <DialogButton
          icon={mdiFileUploadOutline}
          renderDialog={onClose => (
            <PlanImportDialog
              initialCustomerId={filters.customerId}
              onClose={onClose}
            />
          )}
        >
          Import plan
        </DialogButton>
      </PageHeader>
      <FilterBar>
        <ShipmentFilters filters={filters} onChange={setFilters} />
      </FilterBar>
      <PagedTable
        label="Shipping plans"
        query={query}
        columns={COLUMNS}
        pagination={pagination}
        getRowLink={plan => `/shipping-plans/${plan.id}`}
        emptyState={
          <EmptyState
            icon={mdiCalendarCheckOutline}
            title={isFiltered ? 'No plans match' : 'No shipping plans yet'}
            description={
              isFiltered
                ? 'Change the filters, or import a plan.'
                : 'Import a spreadsheet with the cases per store, or one label per case. Plans are optional: terminals count without one.'
            }
          />
        }
      />
    </>
  );
}
