import Notice from '../../components/Notice.jsx';
import { formatList } from '../../utils/formatting.js';

export default function PreviewWarnings({
  preview: { customer, otherMatchedFormat, conflicts },
}) {
  return (
    <>
      {otherMatchedFormat && (
        <Notice color="orange" title="Another format reads this label">
          This result comes from “{otherMatchedFormat.name}”, the first of{' '}
          {customer.name}’s formats that matches. The order is in the customer’s
          settings.
        </Notice>
      )}
      {conflicts.map(({ otherCustomer, storeCodes }) => (
        <Notice
          key={otherCustomer.id}
          color="orange"
          title={`Also matches ${otherCustomer.name}`}
        >
          Both customers have {storeCodes.length === 1 ? 'store' : 'stores'}{' '}
          {formatList(storeCodes, 3)}. A longer prefix would tell their labels
          apart.
        </Notice>
      ))}
    </>
  );
}
