import { useParams } from 'react-router';
import { useGetMastersQuery } from '../../api/collectionsApi.js';
import ErrorState from '../../components/ErrorState.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import {
  attachLabelFormats,
  indexCustomers,
} from '../labelFormats/terminalSimulation.js';
import TestSheet from './TestSheet.jsx';

export default function TestBarcodesPage() {
  const { customerId } = useParams();
  const mastersQuery = useGetMastersQuery();

  function renderPage(masters) {
    const customer = indexCustomers(masters).find(
      ({ id }) => id === customerId,
    );
    if (!customer) {
      return <ErrorState error={{ status: 404 }} />;
    }
    return (
      <>
        <PageHeader
          title="Test barcodes"
          description="Each barcode counts as one case. After a practice run, exclude it from the totals under Inspections."
          backLink={{ to: `/customers/${customerId}`, label: customer.name }}
        />
        <TestSheet
          customer={attachLabelFormats(customer, masters.labelFormats)}
        />
      </>
    );
  }

  return <QueryResult query={mastersQuery}>{renderPage}</QueryResult>;
}
