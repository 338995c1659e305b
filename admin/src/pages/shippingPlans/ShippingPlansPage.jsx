import { mdiCalendarCheckOutline, mdiFileUploadOutline } from '@mdi/js';
import { formatCount } from '@tallybay/domain';
import { useListShippingPlansQuery } from '../../api/shippingPlansApi.js';
import DateRangeInput from '../../components/DateRangeInput.jsx';
import DialogButton from '../../components/DialogButton.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RecordSelect from '../../components/RecordSelect.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { formatDate, formatDateTime } from '../../utils/formatting.js';
import { PLAN_KIND_TITLES } from './planDisplay.js';
import PlanImportDialog from './PlanImportDialog.jsx';
import PlanStatusBadge from './PlanStatusBadge.jsx';

const DEFAULT_FILTERS = { customerId: '', from: '', to: '' };
const COLUMNS = [
  { title: 'Shipping date', renderCell: plan => formatDate(plan.shipDate) },
  { title: 'Customer', renderCell: plan => plan.customerName },
  { title: 'Kind', renderCell: plan => PLAN_KIND_TITLES[plan.kind] },
  {
    title: 'Stores',
    isNumeric: true,
    renderCell: plan => formatCount(plan.storeCount),
  },
  {
    title: 'Cases',
    isNumeric: true,
    renderCell: plan => formatCount(plan.totalCases),
  },
  { title: 'Updated', renderCell: plan => formatDateTime(plan.updatedAt) },
  { title: 'Status', renderCell: plan => <PlanStatusBadge plan={plan} /> },
];

export default function ShippingPlansPage() {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const query = useListShippingPlansQuery(queryParams);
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
        <RecordSelect
          collection="customers"
          label="Customer"
          placeholder="All customers"
          clearable
          value={filters.customerId}
          onChange={customerId => setFilters({ customerId })}
        />
        <DateRangeInput
          label="Shipping date"
          clearable
          from={filters.from}
          to={filters.to}
          onChange={setFilters}
        />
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
