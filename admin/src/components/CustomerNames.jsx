import { formatList } from '../utils/formatting.js';
import StatusBadge from './StatusBadge.jsx';

/** The `customers` that use a label format or a document setting. */
export default function CustomerNames({ customers }) {
  return customers.length > 0 ? (
    formatList(
      customers.map(customer => customer.name),
      3,
    )
  ) : (
    <StatusBadge color="orange">No customer</StatusBadge>
  );
}
