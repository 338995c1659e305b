import dayjs from 'dayjs';
import FilterBar from '../../components/FilterBar.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import ShipmentFilters from '../../components/ShipmentFilters.jsx';
import {
  CUSTOMER_COLUMN,
  SHIP_DATE_COLUMN,
  STORE_COLUMNS,
} from '../../components/tableColumns.js';
import UrlTabs from '../../components/UrlTabs.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import MissingLabelTable from '../results/MissingLabelTable.jsx';
import ExportMenu from './ExportMenu.jsx';
import ReportTable from './ReportTable.jsx';

const SHIPMENT_COLUMNS = [SHIP_DATE_COLUMN, CUSTOMER_COLUMN];

const TOTAL_VIEWS = [
  {
    view: 'storeDays',
    title: 'By store and day',
    groupColumns: [...SHIPMENT_COLUMNS, ...STORE_COLUMNS],
    getRowLink: getShipmentLink,
  },
  {
    view: 'stores',
    title: 'By store',
    groupColumns: [CUSTOMER_COLUMN, ...STORE_COLUMNS],
  },
  {
    view: 'days',
    title: 'By day',
    groupColumns: SHIPMENT_COLUMNS,
    getRowLink: getShipmentLink,
  },
  { view: 'customers', title: 'By customer', groupColumns: [CUSTOMER_COLUMN] },
];

function getShipmentLink(row) {
  return `/shipments/${row.shipmentId}`;
}

// The range ends today, because the plans of later days would count as shortages.
function getDefaultFilters() {
  return {
    view: TOTAL_VIEWS[0].view,
    customerId: '',
    from: dayjs().startOf('month').format('YYYY-MM-DD'),
    to: dayjs().format('YYYY-MM-DD'),
  };
}

function listTabs({ customerId, from, to }) {
  const filters = { customerId, from, to };
  return [
    ...TOTAL_VIEWS.map(({ title, ...tableProps }) => ({
      value: tableProps.view,
      title,
      content: <ReportTable filters={filters} {...tableProps} />,
    })),
    {
      value: 'missingLabels',
      title: 'Missing labels',
      content: (
        <MissingLabelTable
          filters={filters}
          shipmentColumns={SHIPMENT_COLUMNS}
          getRowLink={getShipmentLink}
        />
      ),
    },
  ];
}

export default function ReportsPage() {
  const { filters, setFilters } = useUrlFilters(getDefaultFilters());

  return (
    <>
      <PageHeader
        title="Reports"
        description="Cases by customer, store and day, with the same totals as Shipments."
      >
        <ExportMenu filters={filters} />
      </PageHeader>
      <FilterBar>
        <ShipmentFilters filters={filters} onChange={setFilters} />
      </FilterBar>
      <UrlTabs tabs={listTabs(filters)} />
    </>
  );
}
