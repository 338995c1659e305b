import { useGetUsageQuery } from '../../api/billingApi.js';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import BillingDetailsCard from './BillingDetailsCard.jsx';
import InvoiceTable from './InvoiceTable.jsx';
import MonthlyUsage from './MonthlyUsage.jsx';

export default function BillingPage() {
  const usageQuery = useGetUsageQuery();

  return (
    <>
      <PageHeader
        title="Billing"
        description="Only terminals that sent results in a month count for that month. Users are free."
      />
      <QueryResult query={usageQuery}>
        {usage => (
          <>
            <MonthlyUsage usage={usage} />
            <InvoiceTable />
            <BillingDetailsCard />
          </>
        )}
      </QueryResult>
    </>
  );
}
