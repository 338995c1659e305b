import { useGetBillingDetailsQuery } from '../../api/billingApi.js';
import DescriptionList from '../../components/DescriptionList.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import RowAction from '../../components/RowAction.jsx';
import SectionCard from '../../components/SectionCard.jsx';
import BillingDetailsDialog from './BillingDetailsDialog.jsx';

export default function BillingDetailsCard() {
  const query = useGetBillingDetailsQuery();

  return (
    <SectionCard
      title="Billing details"
      actions={
        query.data && (
          <RowAction
            label="Edit"
            recordName="billing details"
            renderDialog={onClose => (
              <BillingDetailsDialog details={query.data} onClose={onClose} />
            )}
          />
        )
      }
    >
      <QueryResult query={query}>
        {({ companyName, contact, address, taxId }) => (
          <DescriptionList
            items={[
              { label: 'Company name', value: companyName },
              { label: 'Contact', value: contact },
              { label: 'Address', value: address || 'Not entered' },
              { label: 'Tax ID', value: taxId },
            ]}
          />
        )}
      </QueryResult>
    </SectionCard>
  );
}
