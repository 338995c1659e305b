import { mdiReceiptTextOutline } from '@mdi/js';
import { formatCount, formatMoney } from '@tallybay/domain';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import EmptyState from '../../components/EmptyState.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import RowAction from '../../components/RowAction.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { formatDate } from '../../utils/formatting.js';
import InvoiceDialog from './InvoiceDialog.jsx';
import { formatMonth, getPaymentStatus } from './invoiceDisplay.js';

const COLUMNS = [
  {
    title: 'Number',
    isSingleLine: true,
    renderCell: invoice => invoice.number,
  },
  { title: 'Month', renderCell: invoice => formatMonth(invoice.month) },
  {
    title: 'Terminals',
    isNumeric: true,
    renderCell: invoice => formatCount(invoice.terminalNames.length),
  },
  {
    title: 'Total',
    isNumeric: true,
    renderCell: invoice => formatMoney(invoice.totalMinorUnits, invoice),
  },
  {
    title: 'Due',
    isSingleLine: true,
    renderCell: invoice => formatDate(invoice.dueDate),
  },
  {
    title: 'Status',
    renderCell(invoice) {
      const { title, color } = getPaymentStatus(invoice);
      return <StatusBadge color={color}>{title}</StatusBadge>;
    },
  },
  {
    title: 'Actions',
    isActions: true,
    renderCell: invoice => (
      <RowAction
        label="View and print"
        recordName={invoice.number}
        renderDialog={onClose => (
          <InvoiceDialog invoice={invoice} onClose={onClose} />
        )}
      />
    ),
  },
];

export default function InvoiceTable() {
  const { pagination, queryParams } = useUrlFilters({});
  const query = useListRecordsQuery({
    collection: 'billing/invoices',
    ...queryParams,
  });

  return (
    <PagedTable
      title="Invoices"
      label="Invoices"
      query={query}
      columns={COLUMNS}
      pagination={pagination}
      emptyState={
        <EmptyState
          icon={mdiReceiptTextOutline}
          title="No invoices yet"
          description="An invoice appears here after a month with something to pay."
        />
      }
    />
  );
}
